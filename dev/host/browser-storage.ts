import { createStore, entries, promisifyRequest, type UseStore } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/storage/types';

import { createMemoryStorage } from '../fakes/storage';

const UNCOMMITTED_CHANGES_KEY = 'firstlot-uncommitted-changes';

/** A `null` value removes the key. */
type Change = [name: string, key: string, value: string | null];

function commitChanges(database: UseStore, changes: Change[]): Promise<void> {
    return database('readwrite', (store) => {
        for (const [name, key, value] of changes) {
            if (value === null) store.delete([name, key]);
            else store.put(value, [name, key]);
        }
        return promisifyRequest(store.transaction);
    });
}

/**
 * Loads IndexedDB into a synchronous in-memory storage, and writes changes back. An unload aborts
 * open transactions, so changes that are still uncommitted then pass through `localStorage`.
 */
export async function loadBrowserStorage(): Promise<KeyValueStorage> {
    const database = createStore('firstlot', 'entries');
    await commitChanges(
        database,
        JSON.parse(localStorage.getItem(UNCOMMITTED_CHANGES_KEY) ?? '[]'),
    );
    localStorage.removeItem(UNCOMMITTED_CHANGES_KEY);

    const uncommittedChanges: Change[] = [];
    async function commitUntilEmpty(): Promise<void> {
        while (uncommittedChanges.length > 0) {
            const changes = [...uncommittedChanges];
            await commitChanges(database, changes);
            uncommittedChanges.splice(0, changes.length);
        }
    }
    window.addEventListener('pagehide', () => {
        localStorage.setItem(UNCOMMITTED_CHANGES_KEY, JSON.stringify(uncommittedChanges));
    });

    const storedEntries = await entries<[string, string], string>(database);
    return createMemoryStorage(
        storedEntries.map(([[name, key], value]) => [name, key, value]),
        (...change) => {
            uncommittedChanges.push(change);
            if (uncommittedChanges.length === 1) void commitUntilEmpty();
        },
    );
}
