export interface Identified {
    id: string;
}

/** The phone's copy of one resource's server records. A record keeps its identity until it changes. */
export interface Collection<Item extends Identified> {
    get(id: string): Item | null;
    /** Inserts or replaces. */
    put(items: Item[]): void;
    remove(ids: string[]): void;
}
