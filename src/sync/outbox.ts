import sortBy from 'lodash/sortBy';

import { decodeDetails, encodeRecording } from '@/api/session-codec';
import type { EncodedSessionDetails, SessionDetails } from '@/api/types';
import type { KeyValueStore } from '@/services/storage/types';
import { readJson, writeJson } from '@/storage/json';

import type { ChangeTypes, OutboxEntry, WritableRecord, WritableResource } from './outbox-entry';

/** The changes that the server has yet to accept. Each method makes at most one storage write. */
export interface Outbox {
    /** Lists the entries in upload order. */
    list(): OutboxEntry[];
    find<Name extends WritableResource>(resource: Name, id: string): OutboxEntry<Name> | null;
    enqueueCreation<Name extends WritableResource>(
        resource: Name,
        record: WritableRecord<Name>,
        horseName?: string,
    ): void;
    enqueueUpdate<Name extends WritableResource>(
        resource: Name,
        id: string,
        changes: ChangeTypes[Name],
    ): void;
    enqueueDeletion(resource: WritableResource, id: string): void;
    put(entry: OutboxEntry): void;
    remove(entry: OutboxEntry): void;
    /** A recording is stored beside its entry, so that listing the outbox does not parse it. */
    putDetails(sessionId: string, details: SessionDetails): void;
    getDetails(sessionId: string): EncodedSessionDetails | null;
    getDecodedDetails(sessionId: string): SessionDetails | null;
    removeDetails(sessionId: string): void;
}

const ENTRY_KEY_PREFIX = 'entry:';
const DETAILS_KEY_PREFIX = 'details:';

export function openOutbox(store: KeyValueStore, onChange: () => void): Outbox {
    const entriesByKey = new Map<string, OutboxEntry>();
    for (const key of store.getKeys().filter((name) => name.startsWith(ENTRY_KEY_PREFIX))) {
        entriesByKey.set(key, readJson(store, key) as OutboxEntry);
    }
    let entries = sortBy([...entriesByKey.values()], 'sequence');
    /** The Summary opens right after `putDetails`, and need not decode what was just encoded. */
    let latestDetails: { sessionId: string; details: SessionDetails } | null = null;
    removeOrphanedDetails(store, entries);

    function publishEntries(): void {
        entries = sortBy([...entriesByKey.values()], 'sequence');
        onChange();
    }

    function put(entry: OutboxEntry): void {
        const key = getEntryKey(entry.resource, entry.recordId);
        writeJson(store, key, entry);
        entriesByKey.set(key, entry);
        publishEntries();
    }

    function find<Name extends WritableResource>(
        resource: Name,
        id: string,
    ): OutboxEntry<Name> | null {
        return (entriesByKey.get(getEntryKey(resource, id)) as OutboxEntry<Name>) ?? null;
    }

    function getDetails(sessionId: string): EncodedSessionDetails | null {
        return readJson(store, getDetailsKey(sessionId));
    }

    function createEntry(resource: WritableResource, recordId: string): OutboxEntry {
        return {
            resource,
            recordId,
            sequence: (entries.at(-1)?.sequence ?? 0) + 1,
            created: null,
            changes: null,
            isDeleted: false,
            refusal: null,
        };
    }

    return {
        list: () => entries,
        find,
        put,
        enqueueCreation: (resource, record, horseName) =>
            put({ ...createEntry(resource, record.id), created: record, horseName }),
        enqueueUpdate(resource, id, changes) {
            const entry: OutboxEntry = find(resource, id) ?? createEntry(resource, id);
            put({
                ...entry,
                changes: { ...entry.changes, ...changes },
                // Only a record whose deletion was refused is still on screen to be edited.
                isDeleted: entry.isDeleted && entry.refusal === null,
                refusal: null,
            });
        },
        // A deletion takes a new sequence number: it must follow every change made before it.
        enqueueDeletion: (resource, id) =>
            put({
                ...createEntry(resource, id),
                created: find(resource, id)?.created ?? null,
                isDeleted: true,
            }),
        remove(entry) {
            const key = getEntryKey(entry.resource, entry.recordId);
            store.remove(key);
            entriesByKey.delete(key);
            publishEntries();
        },
        putDetails(sessionId, details) {
            const encoded = { ...encodeRecording(details.recording), breakdown: details.breakdown };
            writeJson(store, getDetailsKey(sessionId), encoded);
            latestDetails = { sessionId, details };
        },
        getDetails,
        getDecodedDetails: (sessionId) =>
            latestDetails?.sessionId === sessionId
                ? latestDetails.details
                : decodeDetails(getDetails(sessionId)),
        removeDetails(sessionId) {
            store.remove(getDetailsKey(sessionId));
            if (latestDetails?.sessionId === sessionId) {
                latestDetails = null;
            }
        },
    };
}

/** A crash leaves details behind that were never committed, or whose upload was accepted. */
function removeOrphanedDetails(store: KeyValueStore, entries: OutboxEntry[]): void {
    const creations = entries.filter(({ created }) => created !== null);
    const usedKeys = new Set(creations.map(({ recordId }) => getDetailsKey(recordId)));
    store
        .getKeys()
        .filter((key) => key.startsWith(DETAILS_KEY_PREFIX) && !usedKeys.has(key))
        .forEach((key) => store.remove(key));
}

function getEntryKey(resource: WritableResource, recordId: string): string {
    return `${ENTRY_KEY_PREFIX}${resource}:${recordId}`;
}

function getDetailsKey(sessionId: string): string {
    return DETAILS_KEY_PREFIX + sessionId;
}
