import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import type { KeyValueStorage, KeyValueStore } from '@/services/storage/types';

import type { SessionHeader } from '../types';
import {
    decodeEntry,
    encodeEntry,
    getChunkKey,
    HEADER_KEYS,
    parseChunkKey,
    type JournalChunk,
} from './format';

const INDEX_STORE_NAME = 'journals';

/** `open` until the outbox holds the session, then `enqueued` until the upload is accepted. */
export type JournalStatus = 'open' | 'enqueued' | 'unreadable';

export interface JournalWriter {
    append(chunk: JournalChunk): void;
    /** Writes what is queued, in order. Returns false when storage refuses a write. */
    flush(): boolean;
}

export interface JournalContents {
    /** The valid chunks, in order. */
    chunks: JournalChunk[];
    /** The number of chunks written, including corrupt and missing ones. */
    chunkCount: number;
}

export interface JournalStore {
    getSessionIds(): string[];
    getStatus(sessionId: string): JournalStatus;
    setStatus(sessionId: string, status: JournalStatus): void;
    readHeader(sessionId: string): SessionHeader | null;
    readContents(sessionId: string): JournalContents;
    /** Creates the journal, or continues it after `chunkCount` chunks. */
    openWriter(header: SessionHeader, chunkCount: number): JournalWriter;
    deleteJournal(sessionId: string): void;
}

function getStoreName(sessionId: string): string {
    return `journal-${sessionId}`;
}

function readContents(store: KeyValueStore): JournalContents {
    const chunkIndexes = store
        .getKeys()
        .flatMap((key) => parseChunkKey(key) ?? [])
        .sort((first, second) => first - second);
    return {
        chunks: chunkIndexes.flatMap(
            (chunkIndex) => decodeEntry<JournalChunk>(store.get(getChunkKey(chunkIndex))) ?? [],
        ),
        chunkCount: (chunkIndexes.at(-1) ?? -1) + 1,
    };
}

/** Stores one key-value instance per session, and an index of them. */
export function createJournalStore(storage: KeyValueStorage): JournalStore {
    const index = storage.open(INDEX_STORE_NAME);

    function openJournal(sessionId: string): KeyValueStore {
        return storage.open(getStoreName(sessionId));
    }

    function openWriter(header: SessionHeader, chunkCount: number): JournalWriter {
        let store: KeyValueStore | undefined;
        let nextChunkIndex = chunkCount;

        function createWrite(key: string, value: unknown): () => void {
            const entry = encodeEntry(value);
            return () => (store ??= openJournal(header.id)).set(key, entry);
        }

        // The index entry comes first, so that a crash leaves no instance that cannot be found.
        const queuedWrites = [
            () => index.set(header.id, 'open'),
            ...HEADER_KEYS.map((key) => createWrite(key, header)),
        ];

        return {
            append(chunk) {
                queuedWrites.push(createWrite(getChunkKey(nextChunkIndex), chunk));
                nextChunkIndex += 1;
            },
            flush() {
                const failedIndex = queuedWrites.findIndex((write) => isError(attempt(write)));
                queuedWrites.splice(0, failedIndex === -1 ? queuedWrites.length : failedIndex);
                return failedIndex === -1;
            },
        };
    }

    return {
        getSessionIds: () => index.getKeys(),
        getStatus(sessionId) {
            const status = index.get(sessionId);
            return status === 'enqueued' || status === 'unreadable' ? status : 'open';
        },
        // After a failed write the journal stays `open`, and the next launch repeats the step.
        setStatus: (sessionId, status) => void attempt(() => index.set(sessionId, status)),
        readHeader(sessionId) {
            const store = openJournal(sessionId);
            const headers = HEADER_KEYS.map((key) => decodeEntry<SessionHeader>(store.get(key)));
            return headers.find((header) => header !== null) ?? null;
        },
        readContents: (sessionId) => readContents(openJournal(sessionId)),
        openWriter,
        deleteJournal(sessionId) {
            storage.delete(getStoreName(sessionId));
            index.remove(sessionId);
        },
    };
}
