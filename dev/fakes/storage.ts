import type { SecureStorage } from '@/services/secure-storage/types';
import type { KeyValueStorage, KeyValueStore } from '@/services/storage/types';

/** Called after every change, with `null` for a removal. */
type ChangeListener = (name: string, key: string, value: string | null) => void;

export function createMemoryStorage(
    initialEntries: [name: string, key: string, value: string][] = [],
    onChange: ChangeListener = () => {},
): KeyValueStorage {
    const instances = new Map<string, Map<string, string>>();
    const getInstance = (name: string): Map<string, string> => {
        const instance = instances.get(name) ?? new Map<string, string>();
        instances.set(name, instance);
        return instance;
    };
    for (const [name, key, value] of initialEntries) getInstance(name).set(key, value);

    return {
        open: (name): KeyValueStore => ({
            get: (key) => getInstance(name).get(key) ?? null,
            getKeys: () => [...getInstance(name).keys()],
            set: (key, value) => {
                getInstance(name).set(key, value);
                onChange(name, key, value);
            },
            remove: (key) => {
                getInstance(name).delete(key);
                onChange(name, key, null);
            },
        }),
        delete: (name) => {
            for (const key of getInstance(name).keys()) onChange(name, key, null);
            instances.delete(name);
        },
    };
}

/** Wraps `storage` so that writes throw while `isFull()` is true. */
export function limitStorage(storage: KeyValueStorage, isFull: () => boolean): KeyValueStorage {
    return {
        delete: (name) => storage.delete(name),
        open: (name) => {
            const store = storage.open(name);
            return {
                ...store,
                set: (key, value) => {
                    if (isFull()) throw new Error(`Cannot write "${key}" to "${name}": disk full`);
                    store.set(key, value);
                },
            };
        },
    };
}

export function createFakeSecureStorage(storage = createMemoryStorage()): SecureStorage {
    const store = storage.open('fake-keychain');
    return {
        get: async (key) => store.get(key),
        set: async (key, value) => store.set(key, value),
        remove: async (key) => store.remove(key),
    };
}
