export interface RandomService {
    /** Returns a nanoid: 21 characters of `[A-Za-z0-9_-]`. */
    createId(): string;
}
