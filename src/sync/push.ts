import isEqual from 'lodash/isEqual';

import { type ApiError, hasErrorCode, isApiError } from '@/api/errors';
import type { Session, Stable } from '@/api/types';
import type { Collection, Identified } from '@/storage/collection';

import { throwIfAborted } from './abort';
import { findPrerequisite } from './dependencies';
import { isBatteryReport, isEntryOf, type OutboxEntry } from './outbox-entry';
import { clearHorseConflicts } from './refusals';
import { sendEntry } from './send-entry';
import type { SyncRun } from './sync-engine';

/** Failures that one request can cause: a server fault, or a proxy's filter or size limit. */
const ENTRY_FAILURE_STATUSES = [400, 403, 413, 500];

/**
 * Sends every entry that is neither refused nor waiting for another.
 *
 * @returns The last error that concerned one entry only, which must not hold up the others.
 * @throws When the server cannot be reached or the phone's storage is full.
 */
export async function pushOutbox(run: SyncRun): Promise<ApiError | null> {
    const { repository } = run;
    const deferredEntries = new Set<OutboxEntry>();
    let deferredError: ApiError | null = null;

    const findNextEntry = (): OutboxEntry | undefined =>
        repository.outbox
            .list()
            .find(
                (entry) =>
                    entry.refusal === null &&
                    !deferredEntries.has(entry) &&
                    findPrerequisite(repository, entry) === null,
            );

    for (let entry = findNextEntry(); entry !== undefined; entry = findNextEntry()) {
        try {
            await pushEntry(run, entry);
            if (entry.resource === 'horses') {
                clearHorseConflicts(repository.outbox);
            }
        } catch (error) {
            throwIfAborted(run.signal);
            if (isApiError(error, 'refused')) {
                handleRefusal(run, entry, error);
            } else if (
                isApiError(error, 'server') &&
                ENTRY_FAILURE_STATUSES.includes(error.status ?? 0)
            ) {
                deferredEntries.add(entry);
                deferredError = error;
            } else {
                throw error;
            }
        }
    }
    return deferredError;
}

async function pushEntry(run: SyncRun, entry: OutboxEntry): Promise<void> {
    const record = await sendEntry(run, entry);
    throwIfAborted(run.signal);
    if (record === null) {
        completeDeletion(run, entry);
        return;
    }

    // The phone keeps no server record of a stable that the user has left.
    if (run.canPull()) {
        storeRecord(run, entry, record);
        cacheUploadedDetails(run, entry);
    }
    if (entry.created !== null) {
        completeCreation(run, entry, record);
    } else if (isCurrent(run, entry)) {
        run.repository.outbox.remove(entry);
    }
}

/** False when the user changed the record again while `entry` was in flight. */
function isCurrent({ repository }: SyncRun, entry: OutboxEntry): boolean {
    return repository.outbox.find(entry.resource, entry.recordId) === entry;
}

function storeRecord(run: SyncRun, { resource }: OutboxEntry, record: Identified): void {
    run.repository.updateServerRecords((records) => {
        if (resource === 'stables') {
            records.updateMetadata({ stable: record as Stable });
        } else {
            (records.collections[resource] as Collection<Identified>).put([record]);
        }
    });
    if (resource === 'sessions' && (record as Session).weatherStatus === 'pending') {
        run.onWeatherPending(record.id);
    }
}

function cacheUploadedDetails({ repository }: SyncRun, { recordId, created }: OutboxEntry): void {
    const details = created && repository.outbox.getDetails(recordId);
    if (details !== null) {
        // Cached for the session as it was recorded, so that weather or a trim makes them stale.
        repository.getServerRecords().details.put(created as Session, details);
    }
}

function hasUndeliveredChanges({ changes }: OutboxEntry, record: Identified): boolean {
    return Object.entries(changes ?? {}).some(
        ([field, value]) => !isEqual(value, record[field as keyof Identified]),
    );
}

/** The order of the writes lets a crash at any point end in a repeated, idempotent upload. */
function completeCreation(run: SyncRun, sentEntry: OutboxEntry, record: Identified): void {
    const { outbox } = run.repository;

    const entry = outbox.find(sentEntry.resource, sentEntry.recordId);
    if (entry !== null && (entry.isDeleted || hasUndeliveredChanges(entry, record))) {
        outbox.put({ ...entry, created: null });
    } else {
        outbox.remove(sentEntry);
    }
    releaseRecording(run, sentEntry);
}

function completeDeletion(run: SyncRun, entry: OutboxEntry): void {
    const { resource, recordId } = entry;
    if (resource !== 'stables') {
        run.repository.updateServerRecords((records) => records.remove(resource, [recordId]));
    }
    // The journal goes first: without the entry, a relaunch would upload the session again.
    releaseRecording(run, entry);
    run.repository.outbox.remove(entry);
}

function releaseRecording(run: SyncRun, entry: OutboxEntry): void {
    if (isEntryOf(entry, 'sessions') && entry.created?.entryMethod === 'recorded') {
        run.repository.outbox.removeDetails(entry.recordId);
        run.onRecordingReleased(entry.recordId);
    }
}

function handleRefusal(run: SyncRun, entry: OutboxEntry, error: ApiError): void {
    if (isDeletedOnServer(entry, error)) {
        completeDeletion(run, entry);
    } else if (isCurrent(run, entry) && isBatteryReport(entry)) {
        run.repository.outbox.remove(entry);
    } else if (isCurrent(run, entry)) {
        const { code, fieldErrors } = error;
        run.repository.outbox.put({ ...entry, refusal: { code, fieldErrors } });
    }
}

/** A deletion wins over any other change to the same record. */
function isDeletedOnServer(entry: OutboxEntry, error: ApiError): boolean {
    const isUnsent = entry.created !== null;
    if (isUnsent && !entry.isDeleted) {
        return hasErrorCode(error, 'record_deleted');
    }
    // A former member cannot ask the server, but can delete a record that it never accepted.
    return (
        hasErrorCode(error, 'record_deleted', 'not_found', 'stable_not_found') ||
        (isUnsent && hasErrorCode(error, 'membership_revoked'))
    );
}
