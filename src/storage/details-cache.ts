import partition from 'lodash/partition';

import type { EncodedSessionDetails, Session } from '@/api/types';
import type { KeyValueStore } from '@/services/storage/types';

import { readJson, writeJsonIfPossible } from './json';

interface CacheEntry {
    sessionId: string;
    version: string;
}

/** The details of the sessions that were most recently uploaded or downloaded. */
export interface DetailsCache {
    /** Returns `null` when the details are absent, or older than `session`. */
    get(session: Session): EncodedSessionDetails | null;
    put(session: Session, details: EncodedSessionDetails): void;
    remove(sessionIds: string[]): void;
    /** True when the cache holds details that are older than `session`. */
    isStale(session: Session): boolean;
}

/** A 30-minute session with four fetlock sensors takes about 0.7 MB. */
export const MAX_CACHED_DETAILS = 30;

const ENTRIES_KEY = 'entries';

/** Identifies the state of a session's details: a trim, the finish line or the weather changes them. */
export function getDetailsVersion({ trim, weather, metrics }: Session): string {
    return JSON.stringify([
        trim?.startTimeMs,
        trim?.endTimeMs,
        metrics.closingTimes.map(({ rawS }) => rawS),
        weather,
        metrics.metricsVersion,
    ]);
}

export function createDetailsCache(getStore: () => KeyValueStore): DetailsCache {
    function readEntries(): CacheEntry[] {
        return readJson<CacheEntry[]>(getStore(), ENTRIES_KEY) ?? [];
    }

    function findVersion(sessionId: string): string | null {
        return readEntries().find((entry) => entry.sessionId === sessionId)?.version ?? null;
    }

    function remove(sessionIds: string[]): void {
        if (sessionIds.length === 0) {
            return;
        }
        const [removedEntries, keptEntries] = partition(readEntries(), ({ sessionId }) =>
            sessionIds.includes(sessionId),
        );
        if (removedEntries.length > 0) {
            removedEntries.forEach(({ sessionId }) => getStore().remove(sessionId));
            writeJsonIfPossible(getStore(), ENTRIES_KEY, keptEntries);
        }
    }

    return {
        remove,
        get: (session) =>
            findVersion(session.id) === getDetailsVersion(session)
                ? readJson<EncodedSessionDetails>(getStore(), session.id)
                : null,
        isStale(session) {
            const version = findVersion(session.id);
            return version !== null && version !== getDetailsVersion(session);
        },
        put(session, details) {
            remove([session.id]);
            const evictedEntries = readEntries().slice(MAX_CACHED_DETAILS - 1);
            remove(evictedEntries.map(({ sessionId }) => sessionId));

            // The entry is written first, so that every stored value can be found for eviction.
            const entry = { sessionId: session.id, version: getDetailsVersion(session) };
            writeJsonIfPossible(getStore(), ENTRIES_KEY, [entry, ...readEntries()]);
            writeJsonIfPossible(getStore(), session.id, details);
        },
    };
}
