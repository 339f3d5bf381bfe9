import omit from 'lodash/omit';

import type { Identified } from '@/storage/collection';

import { isEntryOf, type OutboxEntry } from './outbox-entry';

/** Keeps an overlaid record's identity for as long as its entry and its server record are the same. */
const resultsByEntry = new WeakMap<OutboxEntry, { base: Identified; result: Identified }>();

/** Returns the record as the user sees it: `serverRecord` with the pending `entry` applied. */
export function applyEntry<Item extends Identified>(
    serverRecord: Item | null,
    entry: OutboxEntry | null,
): Item | null {
    if (entry === null) {
        return serverRecord;
    }
    if (entry.isDeleted) {
        return entry.refusal === null ? null : serverRecord;
    }
    const base = serverRecord ?? (entry.created as Item | null);
    if (base === null || entry.changes === null) {
        return base;
    }

    const cached = resultsByEntry.get(entry);
    if (cached?.base === base) {
        return cached.result as Item;
    }
    const result = { ...base, ...getVisibleChanges(entry) };
    resultsByEntry.set(entry, { base, result });
    return result;
}

function getVisibleChanges(entry: OutboxEntry): object | null {
    if (isEntryOf(entry, 'sessions') && entry.changes?.metrics) {
        // A new analysis has raw times until the server applies the weather again.
        return { ...omit(entry.changes, 'breakdown'), weatherStatus: 'pending' };
    }
    return entry.changes;
}
