/** Synchronous and persistent. Each call is atomic; there are no transactions. */
export interface KeyValueStore {
    get(key: string): string | null;
    /** Throws when the value cannot be written, for example on a full disk. */
    set(key: string, value: string): void;
    remove(key: string): void;
    getKeys(): string[];
}

export interface KeyValueStorage {
    /** Opens or creates an instance. `name` is a file name: letters, digits, `.`, `_` and `-`. */
    open(name: string): KeyValueStore;
    /** Deletes an instance. Stores that were opened under `name` must not be used afterwards. */
    delete(name: string): void;
}
