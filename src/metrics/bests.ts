import { BEST_DISTANCES_M } from './constants';
import { getComparableRecoveryScore } from './recovery';
import { findTimedDistance } from './timed-distances';
import type { HistorySession, TimedDistance, UnitSystem } from './types';

export interface DistanceBest<Session> {
    distanceM: number;
    best: { session: Session; time: TimedDistance } | null;
}

export interface NewBests {
    distancesM: number[];
    isRecoveryBest: boolean;
}

export function isEarlierSession(
    first: Pick<HistorySession, 'startedAt'>,
    second: Pick<HistorySession, 'startedAt'>,
): boolean {
    return Date.parse(first.startedAt) < Date.parse(second.startedAt);
}

/** The session with the lowest value. On a tie, the earlier session holds the best. */
function findLowest<Session extends HistorySession>(
    sessions: readonly Session[],
    getValue: (session: Session) => number | null,
): Session | null {
    let best: Session | null = null;
    let bestValue = Infinity;
    for (const session of sessions) {
        const value = getValue(session) ?? Infinity;
        if (value < bestValue || (value === bestValue && best && isEarlierSession(session, best))) {
            best = session;
            bestValue = value;
        }
    }
    return best;
}

function getBestTime(session: HistorySession, distanceM: number): TimedDistance | null {
    return findTimedDistance(session.metrics.bests, distanceM);
}

/** The fastest raw time over each best distance of `units`. */
export function getBests<Session extends HistorySession>(
    sessions: readonly Session[],
    units: UnitSystem,
): DistanceBest<Session>[] {
    return BEST_DISTANCES_M[units].map((distanceM) => {
        const session = findLowest(sessions, (item) => getBestTime(item, distanceM)?.rawS ?? null);
        const time = session && getBestTime(session, distanceM);
        return { distanceM, best: session && time && { session, time } };
    });
}

export function getBestRecovery<Session extends HistorySession>(
    sessions: readonly Session[],
): Session | null {
    return findLowest(sessions, ({ metrics }) => {
        const score = getComparableRecoveryScore(metrics);
        return score === null ? null : -score;
    });
}

/** The bests of earlier sessions that `session` beat. A first result beats nothing. */
export function getNewBests(
    session: HistorySession,
    sessions: readonly HistorySession[],
    units: UnitSystem,
): NewBests {
    const earlierSessions = sessions.filter((other) => isEarlierSession(other, session));
    const distancesM = getBests(earlierSessions, units).flatMap(({ distanceM, best }) => {
        const time = getBestTime(session, distanceM);
        return time && best && time.rawS < best.time.rawS ? [distanceM] : [];
    });
    const score = getComparableRecoveryScore(session.metrics);
    const bestScore = getBestRecovery(earlierSessions)?.metrics.recoveryScore ?? null;
    return {
        distancesM,
        isRecoveryBest: score !== null && bestScore !== null && score > bestScore,
    };
}
