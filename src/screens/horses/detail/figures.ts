/** What each figure of a session means, and when it cannot be taken at face value. */

import type { Session } from '@/api/types';
import { getSessionLoad, isLoadIncomplete } from '@/metrics/load';
import {
    MIN_HEART_RATE_CHANGE_BPM,
    MIN_RECOVERY_SCORE_CHANGE,
    MIN_SPEED_CHANGE_MS,
    type TrendMetric,
} from '@/metrics/trends';
import type { TimedDistance } from '@/metrics/types';

export type FigureKind = TrendMetric | 'heartRate' | 'distance';
export type Caveat = 'estimated' | 'unadjusted' | 'incomplete' | 'partialWeek' | 'easy';
export type Judgement = 'better' | 'worse' | 'neutral';

/** A value in SI units. */
export interface Figure {
    value: number;
    caveat: Caveat | null;
}

interface FigureMeaning {
    /** 1 when higher is better, -1 when lower is better, and 0 when neither is. */
    direction: 1 | -1 | 0;
    /** In SI units. A smaller difference is within the measurement's noise. */
    minChange: number;
}

export const FIGURE_MEANINGS: Record<FigureKind, FigureMeaning> = {
    topSpeed: { direction: 1, minChange: MIN_SPEED_CHANGE_MS },
    closingTime: { direction: -1, minChange: 0.3 },
    recovery: { direction: 1, minChange: MIN_RECOVERY_SCORE_CHANGE },
    v200: { direction: 1, minChange: MIN_SPEED_CHANGE_MS },
    strideLength: { direction: 1, minChange: 0.05 },
    symmetry: { direction: -1, minChange: 2 },
    hrv: { direction: 1, minChange: 3 },
    load: { direction: 0, minChange: 5 },
    fastWork: { direction: 0, minChange: 100 },
    heartRate: { direction: 0, minChange: MIN_HEART_RATE_CHANGE_BPM },
    distance: { direction: 0, minChange: 100 },
};

export function judgeChange(kind: FigureKind, change: number): Judgement {
    const { direction, minChange } = FIGURE_MEANINGS[kind];
    if (direction === 0 || Math.abs(change) < minChange) return 'neutral';
    return change * direction > 0 ? 'better' : 'worse';
}

export function createFigure(value: number | null, caveat: Caveat | null = null): Figure | null {
    return value === null ? null : { value, caveat };
}

export function getTimeFigure(
    time: TimedDistance | null,
    { weatherStatus }: Pick<Session, 'weatherStatus'>,
    isAdjusted: boolean,
): Figure | null {
    if (time === null) return null;
    const value = isAdjusted ? time.adjustedS : time.rawS;
    if (time.isEstimated) return { value, caveat: 'estimated' };
    return { value, caveat: isAdjusted && weatherStatus !== 'adjusted' ? 'unadjusted' : null };
}

export function getLoadFigure(session: Session): Figure | null {
    return createFigure(getSessionLoad(session), isLoadIncomplete(session) ? 'incomplete' : null);
}
