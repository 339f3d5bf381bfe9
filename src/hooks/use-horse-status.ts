import { useMemo } from 'react';

import type { Horse } from '@/api/types';
import { getHorseStatus, type HorseStatus } from '@/metrics/horse-status';

import { useRecentHistory } from './use-history';
import { useHistoryAccess } from './use-history-access';
import { useToday } from './use-today';

/** Returns `null` while the horse's history is incomplete on this phone or hidden from the user. */
export function useHorseStatus(horse: Horse): HorseStatus | null {
    const history = useRecentHistory(horse.id);
    const today = useToday();
    const isKnown = useHistoryAccess(horse) === 'complete';
    const { isResting } = horse;
    return useMemo(
        () => (isKnown ? getHorseStatus({ ...history, isResting }, today) : null),
        [history, isKnown, isResting, today],
    );
}
