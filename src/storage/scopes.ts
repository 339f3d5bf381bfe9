import isEqual from 'lodash/isEqual';

import type { KeyValueStorage, KeyValueStore } from '@/services/storage/types';

import { readJson, writeJsonIfPossible } from './json';

/** Local data is separate for each user and stable. */
export interface Scope {
    userId: string;
    stableId: string;
}

/** Large and small values are in separate instances, because opening one reads its whole file. */
const SCOPED_STORE_NAMES = [
    'outbox',
    'choices',
    'records',
    'sessions',
    'sessionIndex',
    'hrvReadings',
    'hrvReadingIndex',
    'details',
] as const;

export type ScopedStoreName = (typeof SCOPED_STORE_NAMES)[number];

export interface ScopedStorage {
    /** Opens the instance on first use. */
    getStore(name: ScopedStoreName): KeyValueStore;
    deleteStore(name: ScopedStoreName): void;
}

const REGISTRY_STORE_NAME = 'scopes';
const REGISTRY_KEY = 'scopes';

/** Lists every scope that has data on this phone. */
export function listScopes(storage: KeyValueStorage): Scope[] {
    return readJson<Scope[]>(storage.open(REGISTRY_STORE_NAME), REGISTRY_KEY) ?? [];
}

export function openScopedStorage(storage: KeyValueStorage, scope: Scope): ScopedStorage {
    const scopes = listScopes(storage);
    // On a full disk the stable still opens, and the next launch registers it.
    if (!scopes.some((other) => isEqual(other, scope))) {
        writeJsonIfPossible(storage.open(REGISTRY_STORE_NAME), REGISTRY_KEY, [...scopes, scope]);
    }

    const stores = new Map<ScopedStoreName, KeyValueStore>();
    return {
        getStore(name) {
            const store = stores.get(name) ?? storage.open(getInstanceName(scope, name));
            stores.set(name, store);
            return store;
        },
        deleteStore(name) {
            stores.delete(name);
            storage.delete(getInstanceName(scope, name));
        },
    };
}

/** Deletes all data of `scope`, its outbox included. */
export function deleteScope(storage: KeyValueStorage, scope: Scope): void {
    SCOPED_STORE_NAMES.forEach((name) => storage.delete(getInstanceName(scope, name)));
    const otherScopes = listScopes(storage).filter((other) => !isEqual(other, scope));
    writeJsonIfPossible(storage.open(REGISTRY_STORE_NAME), REGISTRY_KEY, otherScopes);
}

function getInstanceName({ userId, stableId }: Scope, name: ScopedStoreName): string {
    return `${name}.${userId}.${stableId}`;
}
