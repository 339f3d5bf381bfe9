/** The keychain or keystore. A key consists of letters, digits, `.`, `_` and `-`. */
export interface SecureStorage {
    get(key: string): Promise<string | null>;
    set(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
}
