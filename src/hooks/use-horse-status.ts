import { useMemo } from 'react';

import type { Horse } from '@/api/types';
import { getHorseStatus, type HorseStatus } from '@/metrics/horse-status';

import { useIsHistoryComplete, useRecentHistory } from './use-history';
import { usePermissions } from './use-permissions';
import { useToday } from './use-today';

/** Returns `null` while the horse's history is incomplete on this phone or hidden from the user. */
export function useHorseStatus(horse: Horse): HorseStatus | null {
    const history = useRecentHistory(horse.id);
    const today = useToday();
    const isHistoryComplete = useIsHistoryComplete();
    const isKnown = usePermissions().canReadHistory(horse) && isHistoryComplete;
    const { isResting } = horse;
    return useMemo(
        () => (isKnown ? getHorseStatus({ ...history, isResting }, today) : null),
        [history, isKnown, isResting, today],
    );
}
