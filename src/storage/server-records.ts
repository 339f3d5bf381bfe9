import type { Membership, Stable } from '@/api/types';

import type { Collection } from './collection';
import { createDetailsCache, type DetailsCache } from './details-cache';
import { createHistoryCollection, type HistoryCollection } from './history-collection';
import { readJson, writeJson } from './json';
import { createListCollection, type ListCollection } from './list-collection';
import { createWorkloadCache, type WorkloadCache } from './recent-history';
import {
    HISTORY_SORT_KEYS,
    type HistoryResource,
    LIST_RESOURCES,
    type ListResource,
    type RecordTypes,
    type Resource,
} from './resources';
import type { ScopedStorage, ScopedStoreName } from './scopes';

export interface SyncMetadata {
    cursor: string | null;
    /** True once a first sync has reached its last page. */
    isHistoryComplete: boolean;
    lastSyncedAtMs: number | null;
    stable: Stable | null;
    /** The user's own membership. */
    membership: Membership | null;
}

type ListCollections = { [Name in ListResource]: ListCollection<RecordTypes[Name]> };
type HistoryCollections = { [Name in HistoryResource]: HistoryCollection<RecordTypes[Name]> };

/** The phone's copy of a stable's server data. All of it can be downloaded again. */
export interface ServerRecords {
    lists: ListCollections;
    histories: HistoryCollections;
    collections: { [Name in Resource]: Collection<RecordTypes[Name]> };
    workloads: WorkloadCache;
    details: DetailsCache;
    getMetadata(): SyncMetadata;
    updateMetadata(changes: Partial<SyncMetadata>): void;
    /** Removes records, together with the history and details that belong to them. */
    remove(resource: Resource, ids: string[]): void;
}

const METADATA_KEY = 'metadata';

const INITIAL_METADATA: SyncMetadata = {
    cursor: null,
    isHistoryComplete: false,
    lastSyncedAtMs: null,
    stable: null,
    membership: null,
};

/** `records` holds the cursor and goes first, so that an interrupted deletion causes a first sync. */
const SERVER_STORE_NAMES: ScopedStoreName[] = [
    'records',
    'sessions',
    'sessionIndex',
    'hrvReadings',
    'hrvReadingIndex',
    'details',
];

export function openServerRecords(storage: ScopedStorage, getToday: () => string): ServerRecords {
    const store = storage.getStore('records');
    let metadata = readJson<SyncMetadata>(store, METADATA_KEY) ?? INITIAL_METADATA;

    const lists = Object.fromEntries(
        LIST_RESOURCES.map((resource) => [resource, createListCollection(store, resource)]),
    ) as ListCollections;
    const histories: HistoryCollections = {
        sessions: createHistoryCollection({
            getPartitionStore: () => storage.getStore('sessions'),
            getIndexStore: () => storage.getStore('sessionIndex'),
            getDate: (session) => session.localDate,
            onBeforeChange: (horseId) => workloads.invalidate(horseId),
            sortKeys: HISTORY_SORT_KEYS.sessions,
        }),
        hrvReadings: createHistoryCollection({
            getPartitionStore: () => storage.getStore('hrvReadings'),
            getIndexStore: () => storage.getStore('hrvReadingIndex'),
            getDate: (reading) => reading.date,
            sortKeys: HISTORY_SORT_KEYS.hrvReadings,
        }),
    };
    const collections = { ...lists, ...histories };
    const workloads = createWorkloadCache(store, histories.sessions, getToday);
    const details = createDetailsCache(() => storage.getStore('details'));

    return {
        lists,
        histories,
        collections,
        workloads,
        details,
        getMetadata: () => metadata,
        updateMetadata(changes) {
            const updatedMetadata = { ...metadata, ...changes };
            writeJson(store, METADATA_KEY, updatedMetadata);
            metadata = updatedMetadata;
        },
        remove(resource, ids) {
            if (resource === 'horses') {
                for (const horseId of ids) {
                    details.remove(histories.sessions.removeByHorse(horseId));
                    histories.hrvReadings.removeByHorse(horseId);
                }
            } else if (resource === 'sessions') {
                details.remove(ids);
            }
            collections[resource].remove(ids);
        },
    };
}

/** Deletes the server records. A `ServerRecords` opened earlier must not be used afterwards. */
export function deleteServerRecords(storage: ScopedStorage): void {
    SERVER_STORE_NAMES.forEach((name) => storage.deleteStore(name));
}
