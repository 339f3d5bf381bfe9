/**
 * A receipt is stored when an owner opens a report, and sent after each pull until the server's
 * record shows the report as read. It is not an outbox entry, because its loss needs no warning.
 */

import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

import type { ApiClient } from '@/api/client';
import type { Report } from '@/api/types';

import { observeSyncedStables } from './observe-stables';
import type { StableContext } from './stable-context';
import type { StableManager } from './stable-manager';

const RECEIPTS_KEY = 'readReceipts';

/** The ISO time of opening, by report id. */
type ReadReceipts = Record<string, string>;

function getReceipts({ choices }: StableContext): ReadReceipts {
    return (choices.getState()[RECEIPTS_KEY] as ReadReceipts | undefined) ?? {};
}

export function isReportUnread(context: StableContext, report: Report): boolean {
    return report.isUnread && !(report.id in getReceipts(context));
}

export function markReportRead(context: StableContext, reportId: string, nowMs: number): void {
    const receipts = { ...getReceipts(context), [reportId]: new Date(nowMs).toISOString() };
    context.choices.setState({ [RECEIPTS_KEY]: receipts });
    context.syncEngine.requestSync();
}

function sendReceipts(api: ApiClient, context: StableContext): void {
    const { stableId, repository, choices } = context;
    const receipts = getReceipts(context);
    const pendingReceipts = pickBy(receipts, (_, id) => repository.get('reports', id)?.isUnread);
    if (!isEqual(pendingReceipts, receipts)) {
        choices.setState({ [RECEIPTS_KEY]: pendingReceipts });
    }
    for (const [id, openedAt] of Object.entries(pendingReceipts)) {
        // The request is idempotent, and a failed one is repeated after the next pull.
        api.PUT('/reports/{id}/read-receipt', {
            params: { path: { id }, query: { stableId } },
            body: { openedAt },
        }).catch(() => undefined);
    }
}

export function startReadReceipts(api: ApiClient, stables: Pick<StableManager, 'store'>): void {
    observeSyncedStables(stables, (context) => sendReceipts(api, context));
}
