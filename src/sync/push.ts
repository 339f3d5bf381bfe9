import { type ApiError, hasErrorCode, isApiError } from '@/api/errors';
import type { ErrorCode, Session, Stable } from '@/api/types';
import type { Collection, Identified } from '@/storage/collection';

import { throwIfAborted } from './abort';
import { findPrerequisite } from './dependencies';
import { isBatteryReport, isEntryOf, type OutboxEntry } from './outbox-entry';
import { sendEntry } from './send-entry';
import type { SyncRun } from './sync-engine';

const STATUS_INTERNAL_ERROR = 500;

/** Refusals that an accepted change to another record can resolve, by freeing a name or the limit. */
const CONFLICT_CODES: ErrorCode[] = ['duplicate_name', 'horse_limit_reached'];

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
            retryConflicts(run, entry);
        } catch (error) {
            throwIfAborted(run.signal);
            if (isApiError(error, 'refused')) {
                handleRefusal(run, entry, error);
            } else if (isApiError(error, 'server') && error.status === STATUS_INTERNAL_ERROR) {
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

    storeRecord(run, entry, record);
    if (entry.created !== null) {
        completeCreation(run, entry);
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

/** The order of the writes lets a crash at any point end in a repeated, idempotent upload. */
function completeCreation(run: SyncRun, sentEntry: OutboxEntry): void {
    const { outbox, getServerRecords } = run.repository;
    const details = outbox.getDetails(sentEntry.recordId);
    if (details !== null) {
        // Cached for the session as it was recorded, so that weather or a trim makes them stale.
        getServerRecords().details.put(sentEntry.created as Session, details);
    }

    const entry = outbox.find(sentEntry.resource, sentEntry.recordId);
    if (entry?.changes || entry?.isDeleted) {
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
    const isCreation = entry.created !== null && !entry.isDeleted;
    return (
        error.code === 'record_deleted' ||
        (!isCreation && hasErrorCode(error, 'not_found', 'stable_not_found'))
    );
}

function retryConflicts({ repository: { outbox } }: SyncRun, acceptedEntry: OutboxEntry): void {
    outbox
        .list()
        .filter(({ resource }) => resource === acceptedEntry.resource)
        .filter(({ refusal }) => CONFLICT_CODES.some((code) => code === refusal?.code))
        .forEach((entry) => outbox.put({ ...entry, refusal: null }));
}
