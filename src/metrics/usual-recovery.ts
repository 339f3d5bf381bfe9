import sortBy from 'lodash/sortBy';
import { median } from 'simple-statistics';

import { isEarlierSession } from './bests';
import { getComparableRecoveryScore } from './recovery';
import type { HistorySession, RecoveryHeartRates, SessionMetrics } from './types';

const MIN_SESSION_COUNT = 3;
const MAX_SESSION_COUNT = 10;

export interface UsualRecovery {
    peakHr: number | null;
    heartRates: RecoveryHeartRates;
    score: number | null;
    sessionCount: number;
}

/** The medians of the last 3 to 10 comparable recoveries before `session`. */
export function getUsualRecovery(
    sessions: readonly HistorySession[],
    session: Pick<HistorySession, 'startedAt'>,
): UsualRecovery | null {
    const comparable = sessions.filter(
        (other) =>
            getComparableRecoveryScore(other.metrics) !== null && isEarlierSession(other, session),
    );
    const recent = sortBy(comparable, ({ startedAt }) => Date.parse(startedAt)).slice(
        -MAX_SESSION_COUNT,
    );
    return recent.length < MIN_SESSION_COUNT ? null : getMedianRecovery(recent);
}

export function getMedianRecovery(sessions: readonly HistorySession[]): UsualRecovery {
    function getMedian(getValue: (metrics: SessionMetrics) => number | null): number | null {
        const values = sessions.flatMap(({ metrics }) => getValue(metrics) ?? []);
        return values.length > 0 ? Math.round(median(values)) : null;
    }
    return {
        peakHr: getMedian(({ peakHr }) => peakHr),
        heartRates: {
            s30: getMedian(({ recoveryHr }) => recoveryHr.s30),
            s60: getMedian(({ recoveryHr }) => recoveryHr.s60),
            s120: getMedian(({ recoveryHr }) => recoveryHr.s120),
            s240: getMedian(({ recoveryHr }) => recoveryHr.s240),
        },
        score: getMedian(({ recoveryScore }) => recoveryScore),
        sessionCount: sessions.length,
    };
}
