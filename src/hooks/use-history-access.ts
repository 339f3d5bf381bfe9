import type { Horse } from '@/api/types';

import { useIsHistoryComplete } from './use-history';
import { usePermissions } from './use-permissions';

/** Only a `complete` history gives correct totals, trends, bests and usual values. */
export type HistoryAccess = 'complete' | 'syncing' | 'hidden';

export function useHistoryAccess(horse: Horse | null): HistoryAccess {
    const isHistoryComplete = useIsHistoryComplete();
    const { canReadHistory } = usePermissions();
    if (horse === null || !canReadHistory(horse)) return 'hidden';
    return isHistoryComplete ? 'complete' : 'syncing';
}
