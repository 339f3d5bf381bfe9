import { str as getCrc32 } from 'crc-32';

import type { Recording } from '@/metrics/types';
import type { PacketTimes } from '@/sensors/dropout-tracker';

const JOURNAL_VERSION = 1;
const CHUNK_KEY_PREFIX = 'chunk:';

/** A journal is useless without its header, so the header is stored twice. */
export const HEADER_KEYS = ['header', 'header-copy'];

export type SessionEvents = Omit<Recording, 'stopTimeMs'>;

/** The recorder's state when a chunk was written. Any one chunk's checkpoint suffices to resume. */
export interface Checkpoint {
    timeMs: number;
    /** The wall clock at `timeMs`, from which a new process measures the time since. */
    wallTimeMs: number;
    lastSampleTimeMs: number;
    stopTimeMs: number | null;
    /** A fix's timestamp minus its time from Start. */
    receiverOffsetMs: number;
    packetTimesMs: PacketTimes;
}

export interface JournalChunk {
    checkpoint: Checkpoint;
    /** What was recorded since the previous chunk. */
    events: SessionEvents;
}

export function createSessionEvents(): SessionEvents {
    return { locations: [], heartRates: [], strides: [], dropouts: [] };
}

export function appendEvents(target: SessionEvents, events: Partial<SessionEvents>): void {
    target.locations.push(...(events.locations ?? []));
    target.heartRates.push(...(events.heartRates ?? []));
    target.strides.push(...(events.strides ?? []));
    target.dropouts.push(...(events.dropouts ?? []));
}

export function getChunkKey(chunkIndex: number): string {
    return `${CHUNK_KEY_PREFIX}${chunkIndex}`;
}

/** Returns `null` when `key` is not a chunk's. */
export function parseChunkKey(key: string): number | null {
    const chunkIndex = Number(key.slice(CHUNK_KEY_PREFIX.length));
    return key.startsWith(CHUNK_KEY_PREFIX) && Number.isInteger(chunkIndex) ? chunkIndex : null;
}

function getPrefix(json: string): string {
    return `${JOURNAL_VERSION}:${getCrc32(json)}\n`;
}

/** Encodes `value` as a line of `version:checksum` followed by its JSON. */
export function encodeEntry(value: unknown): string {
    const json = JSON.stringify(value);
    return getPrefix(json) + json;
}

/** Returns `null` when `entry` is missing, is corrupt or has another version. */
export function decodeEntry<Value>(entry: string | null): Value | null {
    if (entry === null) {
        return null;
    }
    const json = entry.slice(entry.indexOf('\n') + 1);
    return entry === getPrefix(json) + json ? (JSON.parse(json) as Value) : null;
}
