import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, KeyValueStore } from './types';

function openStore(name: string): KeyValueStore {
    // The default strategy discards the whole file after a checksum error.
    const mmkv = createMMKV({ id: name, recoveryStrategy: 'recover-on-error' });

    return {
        get: (key) => mmkv.getString(key) ?? null,
        set: (key, value) => mmkv.set(key, value),
        remove: (key) => void mmkv.remove(key),
        getKeys: () => mmkv.getAllKeys(),
    };
}

export function createDeviceStorage(): KeyValueStorage {
    const openStores = new Map<string, KeyValueStore>();

    return {
        open: (name) => {
            const store = openStores.get(name) ?? openStore(name);
            openStores.set(name, store);
            return store;
        },
        delete: (name) => {
            openStores.delete(name);
            deleteMMKV(name);
        },
    };
}
