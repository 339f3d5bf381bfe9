import type { SessionMetrics } from './types';

/** Less fast work than this is not a test of speed. */
const MIN_FAST_WORK_DISTANCE_M = 200;
const FAST_WORK_TYPES = ['gallop', 'trial', 'race'];

/** True when the horse was asked for speed, so that its times compare with other such sessions. */
export function isFastGallop({
    workType,
    metrics,
}: {
    workType: string;
    metrics: Pick<SessionMetrics, 'fastWorkDistanceM'>;
}): boolean {
    return (
        FAST_WORK_TYPES.includes(workType) &&
        (metrics.fastWorkDistanceM ?? 0) >= MIN_FAST_WORK_DISTANCE_M
    );
}
