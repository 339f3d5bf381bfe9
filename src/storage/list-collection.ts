import type { KeyValueStore } from '@/services/storage/types';

import type { Collection, Identified } from './collection';
import { readJson, writeJson } from './json';

export interface ListCollection<Item extends Identified> extends Collection<Item> {
    list(): Item[];
}

/** Stores a small resource as one array under `key`. */
export function createListCollection<Item extends Identified>(
    store: KeyValueStore,
    key: string,
): ListCollection<Item> {
    let cachedItems: Item[] | null = null;

    function list(): Item[] {
        cachedItems ??= readJson<Item[]>(store, key) ?? [];
        return cachedItems;
    }

    function replaceItems(removedIds: string[], addedItems: Item[]): void {
        if (removedIds.length === 0) {
            return;
        }
        const removedIdSet = new Set(removedIds);
        const items = [...list().filter(({ id }) => !removedIdSet.has(id)), ...addedItems];
        writeJson(store, key, items);
        cachedItems = items;
    }

    return {
        list,
        get: (id) => list().find((item) => item.id === id) ?? null,
        put: (items) =>
            replaceItems(
                items.map(({ id }) => id),
                items,
            ),
        remove: (ids) => replaceItems(ids, []),
    };
}
