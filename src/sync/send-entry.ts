import { ApiError } from '@/api/errors';
import type { Identified } from '@/storage/collection';

import { createEndpoints, type ResourceEndpoints } from './endpoints';
import type { OutboxEntry, WritableRecord, WritableResource } from './outbox-entry';
import type { SyncRun } from './sync-engine';

/** Makes the one request that `entry` needs next. Resolves to the record, or `null` once deleted. */
export async function sendEntry(run: SyncRun, entry: OutboxEntry): Promise<Identified | null> {
    const { resource, recordId, created, changes, isDeleted } = entry;
    const endpoints = createEndpoints(run)[resource] as ResourceEndpoints<WritableResource>;

    if (isDeleted && endpoints.delete) {
        await endpoints.delete(recordId);
        return null;
    }
    if (created && endpoints.create) {
        const details = run.repository.outbox.getDetails(recordId);
        const body = { ...created, ...details, ...changes };
        return requireRecord(await endpoints.create(body as WritableRecord<WritableResource>));
    }
    if (changes && endpoints.update) {
        return requireRecord(await endpoints.update(recordId, changes));
    }
    throw new Error(`No endpoint delivers the outbox entry of ${resource} ${recordId}`);
}

/** A Wi-Fi login page can answer 200 with JSON of its own, which must not count as acceptance. */
function requireRecord(body: Identified | null): Identified {
    if (typeof body?.id !== 'string') {
        throw new ApiError('server', 'The response body is not a record');
    }
    return body;
}
