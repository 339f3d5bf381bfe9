import sortedIndexBy from 'lodash/sortedIndexBy';

import { RECOVERY_DURATION_MS } from '@/metrics/constants';
import type { HeartRateSample } from '@/metrics/types';

import type { ActiveSession } from './active-session';
import type { LiveState } from './types';

/** The last recovery value may come from a sample this long after the countdown. */
const RECOVERY_OVERRUN_MS = 2000;

export type SessionProgress = Pick<
    LiveState,
    'elapsedS' | 'recoveryRemainingS' | 'recoverySamples' | 'metrics'
>;

export const NO_PROGRESS: SessionProgress = {
    elapsedS: 0,
    recoveryRemainingS: null,
    recoverySamples: [],
    metrics: null,
};

function getRecoverySamples(
    heartRates: readonly HeartRateSample[],
    originTimeMs: number,
): HeartRateSample[] {
    const [startIndex, endIndex] = [originTimeMs, originTimeMs + RECOVERY_DURATION_MS].map(
        (timeMs) => sortedIndexBy(heartRates, { timeMs, bpm: 0 }, 'timeMs'),
    );
    return heartRates.slice(startIndex, endIndex);
}

export function getSessionProgress(session: ActiveSession): SessionProgress {
    const timeMs = session.getTimeMs();
    const stopTimeMs = session.getStopTimeMs();
    const metrics = session.getMetrics();
    const progress = { ...NO_PROGRESS, elapsedS: Math.floor(timeMs / 1000), metrics };
    if (stopTimeMs === null) {
        return progress;
    }
    const remainingMs = Math.max(0, stopTimeMs + RECOVERY_DURATION_MS - timeMs);
    const originTimeMs = metrics.recovery?.originTimeMs ?? stopTimeMs;
    return {
        ...progress,
        recoveryRemainingS: Math.ceil(remainingMs / 1000),
        recoverySamples: getRecoverySamples(session.getHeartRates(), originTimeMs),
    };
}

/** True once no later sample could be nearer to 240 s after Stop. */
export function isRecoveryOver(session: ActiveSession, stopTimeMs: number): boolean {
    const endTimeMs = stopTimeMs + RECOVERY_DURATION_MS;
    const lastHeartRateTimeMs = session.getHeartRates().at(-1)?.timeMs ?? 0;
    return (
        lastHeartRateTimeMs >= endTimeMs || session.getTimeMs() > endTimeMs + RECOVERY_OVERRUN_MS
    );
}
