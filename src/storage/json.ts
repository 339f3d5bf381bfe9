import type { KeyValueStore } from '@/services/storage/types';

/** The phone's storage refused a write, which in practice means that it is full. */
export class StorageWriteError extends Error {
    constructor(key: string, cause: unknown) {
        super(`Cannot write storage key "${key}"`, { cause });
        this.name = 'StorageWriteError';
    }
}

export function readJson<Value>(store: KeyValueStore, key: string): Value | null {
    const text = store.get(key);
    return text === null ? null : (JSON.parse(text) as Value);
}

/** @throws StorageWriteError */
export function writeJson(store: KeyValueStore, key: string, value: unknown): void {
    const text = JSON.stringify(value);
    try {
        store.set(key, text);
    } catch (error) {
        throw new StorageWriteError(key, error);
    }
}

/** For values that may be lost without harm, such as preferences: a full disk is not an error. */
export function writeJsonIfPossible(store: KeyValueStore, key: string, value: unknown): void {
    try {
        writeJson(store, key, value);
    } catch (error) {
        if (!(error instanceof StorageWriteError)) {
            throw error;
        }
    }
}
