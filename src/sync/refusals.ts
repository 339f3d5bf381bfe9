/** Decides when a refused entry is sent again without the user's Retry. */
import type { ErrorCode, Stable, SyncPage } from '@/api/types';

import type { Outbox } from './outbox';

/** Refusals that a change to another horse or to the plan can resolve. */
const HORSE_CONFLICT_CODES: ErrorCode[] = [
    'duplicate_name',
    'horse_limit_reached',
    'horse_read_only',
];

function clearRefusals(outbox: Outbox, codes: ErrorCode[]): void {
    outbox
        .list()
        .filter(({ refusal }) => codes.some((code) => code === refusal?.code))
        .forEach((entry) => outbox.put({ ...entry, refusal: null }));
}

export function clearHorseConflicts(outbox: Outbox): void {
    clearRefusals(outbox, HORSE_CONFLICT_CODES);
}

/** Clears the refusals whose cause `page` may have removed. */
export function clearResolvedRefusals(
    outbox: Outbox,
    page: SyncPage,
    previousStable: Stable | null,
): void {
    const hasHorseChange =
        page.horses.length > 0 || page.deletions.some(({ collection }) => collection === 'horses');
    const hasLimitChange =
        page.stable.entitlement?.horseLimit !== previousStable?.entitlement?.horseLimit;
    if (hasHorseChange || hasLimitChange) {
        clearHorseConflicts(outbox);
    }
    if (page.isReset) {
        clearRefusals(outbox, ['membership_revoked']);
    }
}
