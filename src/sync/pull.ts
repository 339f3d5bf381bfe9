import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';

import { unwrapResponse } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { SyncPage } from '@/api/types';
import { type RecordTypes, type Resource, RESOURCES } from '@/storage/resources';
import type { ServerRecords } from '@/storage/server-records';

import { throwIfAborted } from './abort';
import { clearResolvedRefusals } from './refusals';
import { downloadDetails } from './session-details';
import type { SyncRun } from './sync-engine';

/** Downloads and stores the next page of changes. */
export async function pullPage(run: SyncRun): Promise<{ hasMore: boolean }> {
    const { repository } = run;
    const { cursor, stable } = repository.getServerRecords().getMetadata();
    const page = await fetchPage(run, cursor);
    throwIfAborted(run.signal);

    if (page === null) {
        repository.clearServerRecords();
        run.onAccessChange();
        return { hasMore: false };
    }

    if (page.isReset) {
        // No `await` separates this from `storePage`, so that no screen renders an empty stable.
        repository.clearServerRecords();
    } else {
        await refreshStaleDetails(run, page);
    }
    const nowMs = run.services.clock.getWallTimeMs();
    repository.updateServerRecords((records) => storePage(records, page, nowMs));

    if (page.isReset && cursor !== null) {
        run.onAccessChange();
    }
    clearResolvedRefusals(repository.outbox, page, stable);
    return { hasMore: page.hasMore };
}

/** Resolves to `null` when the user no longer belongs to the stable. */
async function fetchPage(run: SyncRun, cursor: string | null): Promise<SyncPage | null> {
    const query = { stableId: run.stableId, since: cursor ?? undefined };
    try {
        return await unwrapResponse(run.api.GET('/sync', { params: { query } }));
    } catch (error) {
        if (hasErrorCode(error, 'membership_revoked', 'stable_not_found')) {
            return null;
        }
        throw error;
    }
}

/** Keeps cached sessions readable offline after the weather or a trim has changed them. */
async function refreshStaleDetails(run: SyncRun, page: SyncPage): Promise<void> {
    const staleSessions = page.sessions.filter(run.repository.getServerRecords().details.isStale);
    if (staleSessions.length > 0) {
        // Details that fail here are downloaded when their session is opened.
        await Promise.allSettled(staleSessions.map(({ id }) => downloadDetails(run, id)));
        throwIfAborted(run.signal);
    }
}

/** The cursor is written last, so that a page that was interrupted is downloaded again. */
function storePage(records: ServerRecords, page: SyncPage, nowMs: number): void {
    const deletionsByResource = groupBy(page.deletions, 'collection');
    RESOURCES.forEach((resource) => storeRecords(records, resource, page));
    for (const resource of RESOURCES) {
        records.remove(resource, deletionsByResource[resource]?.map(({ id }) => id) ?? []);
    }

    if (!page.hasMore) {
        // Rebuilds the invalidated rows now, so that the next launch finds them stored.
        records.lists.horses.list().forEach(({ id }) => records.workloads.get(id));
    }
    const { stable, membership } = records.getMetadata();
    records.updateMetadata({
        cursor: page.cursor,
        stable: isEqual(stable, page.stable) ? stable : page.stable,
        membership: isEqual(membership, page.membership) ? membership : page.membership,
        ...(page.hasMore ? {} : { isHistoryComplete: true, lastSyncedAtMs: nowMs }),
    });
}

function storeRecords<Name extends Resource>(
    records: ServerRecords,
    resource: Name,
    recordsByResource: { [Key in Resource]: RecordTypes[Key][] },
): void {
    records.collections[resource].put(recordsByResource[resource]);
}
