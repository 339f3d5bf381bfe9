import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';

import type { KeyValueStore } from '@/services/storage/types';

import type { Collection, Identified } from './collection';
import { readJson, writeJson } from './json';

export interface HorseRecord extends Identified {
    horseId: string;
}

export interface HistoryCollection<Item extends HorseRecord> extends Collection<Item> {
    /** Lists the months (`YYYY-MM`) that hold records of the horse, oldest first. */
    listMonths(horseId: string): string[];
    /** Lists one month's records, oldest first, and keeps them in memory. */
    listByMonth(horseId: string, month: string): Item[];
    /** Like `listByMonth`, for a single pass over records that need not stay in memory. */
    scanMonth(horseId: string, month: string): Item[];
    /** Removes all records of the horse and returns their ids. */
    removeByHorse(horseId: string): string[];
}

interface HistoryCollectionOptions<Item> {
    getPartitionStore(): KeyValueStore;
    /** The store that maps each record's id to the key of its partition. */
    getIndexStore(): KeyValueStore;
    /** Returns the record's `YYYY-MM-DD` date. */
    getDate(item: Item): string;
    sortKeys: (keyof Item)[];
    /** Runs before any record of the horse is written or removed. */
    onBeforeChange?(horseId: string): void;
}

const KEY_SEPARATOR = ':';

export function getMonth(date: string): string {
    return date.slice(0, 'YYYY-MM'.length);
}

function getPartitionKey(horseId: string, month: string): string {
    return horseId + KEY_SEPARATOR + month;
}

/**
 * Stores a large resource in one partition per horse and month, each parsed on first use.
 *
 * Writes are ordered so that a record is never in two partitions, nor in one that the index does not
 * name. An interrupted write can therefore be repeated.
 */
export function createHistoryCollection<Item extends HorseRecord>(
    options: HistoryCollectionOptions<Item>,
): HistoryCollection<Item> {
    const { getPartitionStore, getIndexStore } = options;
    const cachedPartitions = new Map<string, Item[]>();
    const cachedMonths = new Map<string, Set<string>>();
    let initialKeys: string[] | null = null;

    function getMonthSet(horseId: string): Set<string> {
        initialKeys ??= getPartitionStore().getKeys().sort();
        const months = cachedMonths.get(horseId) ?? new Set(findMonths(initialKeys, horseId));
        cachedMonths.set(horseId, months);
        return months;
    }

    function readPartition(key: string): Item[] {
        return cachedPartitions.get(key) ?? readJson<Item[]>(getPartitionStore(), key) ?? [];
    }

    function loadPartition(key: string): Item[] {
        const items = readPartition(key);
        cachedPartitions.set(key, items);
        return items;
    }

    function updatePartition(key: string, removedIds: string[], addedItems: Item[]): void {
        const [horseId, month] = key.split(KEY_SEPARATOR);
        const keptItems = readPartition(key).filter(({ id }) => !removedIds.includes(id));
        const items = sortBy([...keptItems, ...addedItems], options.sortKeys);

        options.onBeforeChange?.(horseId);
        if (items.length === 0) {
            getPartitionStore().remove(key);
            getMonthSet(horseId).delete(month);
        } else {
            writeJson(getPartitionStore(), key, items);
            getMonthSet(horseId).add(month);
        }
        if (cachedPartitions.has(key)) {
            cachedPartitions.set(key, items);
        }
    }

    function findPartitionKey(id: string): string | null {
        return readJson<string>(getIndexStore(), id);
    }

    function remove(ids: string[]): void {
        const storedIds = ids.filter((id) => findPartitionKey(id) !== null);
        for (const [key, partitionIds] of Object.entries(groupBy(storedIds, findPartitionKey))) {
            updatePartition(key, partitionIds, []);
            partitionIds.forEach((id) => getIndexStore().remove(id));
        }
    }

    function put(items: Item[]): void {
        const itemsByKey = groupBy(items, (item) =>
            getPartitionKey(item.horseId, getMonth(options.getDate(item))),
        );
        for (const [key, partitionItems] of Object.entries(itemsByKey)) {
            const ids = partitionItems.map(({ id }) => id);
            const newOrMovedIds = ids.filter((id) => findPartitionKey(id) !== key);
            remove(newOrMovedIds);
            newOrMovedIds.forEach((id) => writeJson(getIndexStore(), id, key));
            updatePartition(key, ids, partitionItems);
        }
    }

    function listMonths(horseId: string): string[] {
        return [...getMonthSet(horseId)].sort();
    }

    function scanMonth(horseId: string, month: string): Item[] {
        return readPartition(getPartitionKey(horseId, month));
    }

    return {
        put,
        remove,
        listMonths,
        scanMonth,
        listByMonth: (horseId, month) => loadPartition(getPartitionKey(horseId, month)),
        get(id) {
            const key = findPartitionKey(id);
            return key === null
                ? null
                : (loadPartition(key).find((item) => item.id === id) ?? null);
        },
        removeByHorse(horseId) {
            const items = listMonths(horseId).flatMap((month) => scanMonth(horseId, month));
            const ids = items.map(({ id }) => id);
            remove(ids);
            return ids;
        },
    };
}

/** Finds the horse's months by binary search, which reads no other horse's keys. */
function findMonths(sortedKeys: string[], horseId: string): string[] {
    const prefix = getPartitionKey(horseId, '');
    return sortedKeys
        .slice(sortedIndex(sortedKeys, prefix), sortedIndex(sortedKeys, `${prefix}\uffff`))
        .map((key) => key.slice(prefix.length));
}
