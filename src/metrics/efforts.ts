import { type EffortRange, MIN_EFFORT_DISTANCE_M } from './effort-detector';
import { getCrossingRatio } from './geo';
import { roundTo } from './rounding';
import { getClosingTimes } from './timed-distances';
import { getDistanceAtTime, isGapStep, type Trace } from './trace/trace';
import type { Effort, FinishLine } from './types';

const FINISH_WINDOW_MS = 10_000;
/** The horse is still being ridden out while it holds both of these shares. */
const FINISH_RECENT_SPEED_RATIO = 0.95;
const FINISH_TOP_SPEED_RATIO = 0.65;

/** The time of the last crossing of `line`, ignoring one made while the horse was jumping off. */
function findLineCrossingMs(trace: Trace, range: EffortRange, line: FinishLine): number | null {
    const minDistanceM = trace[range.startIndex].distanceM + MIN_EFFORT_DISTANCE_M;
    for (let index = range.endIndex; trace[index].distanceM >= minDistanceM; index -= 1) {
        const from = trace[index - 1];
        const to = trace[index];
        const ratio = getCrossingRatio(from, to, line);
        if (ratio !== null) {
            return from.timeMs + (to.timeMs - from.timeMs) * ratio;
        }
    }
    return null;
}

/** The last time at which the horse had not yet been eased. */
function findEasingTimeMs(trace: Trace, range: EffortRange, topSpeedMs: number): number {
    for (let index = range.endIndex; index > range.startIndex; index -= 1) {
        const { timeMs, distanceM, speedMs } = trace[index];
        const recentDistanceM = distanceM - getDistanceAtTime(trace, timeMs - FINISH_WINDOW_MS);
        const recentSpeedMs = (recentDistanceM * 1000) / FINISH_WINDOW_MS;
        if (
            !isGapStep(trace, index) &&
            speedMs >= FINISH_RECENT_SPEED_RATIO * recentSpeedMs &&
            speedMs >= FINISH_TOP_SPEED_RATIO * topSpeedMs
        ) {
            return timeMs;
        }
    }
    return trace[range.endIndex].timeMs;
}

export function measureEffort(
    trace: Trace,
    range: EffortRange,
    finishLine: FinishLine | null,
): Effort {
    const start = trace[range.startIndex];
    const end = trace[range.endIndex];
    const meanSpeedMs = ((end.distanceM - start.distanceM) * 1000) / (end.timeMs - start.timeMs);
    const topSpeedMs = Math.max(range.topSpeedMs, meanSpeedMs);
    const finishTimeMs =
        (finishLine && findLineCrossingMs(trace, range, finishLine)) ??
        findEasingTimeMs(trace, range, topSpeedMs);
    const finishDistanceM = getDistanceAtTime(trace, finishTimeMs);
    return {
        startTimeMs: start.timeMs,
        endTimeMs: end.timeMs,
        finishTimeMs: Math.round(finishTimeMs),
        startDistanceM: roundTo(start.distanceM, 1),
        distanceM: roundTo(finishDistanceM - start.distanceM, 1),
        topSpeedMs: roundTo(topSpeedMs, 2),
        closingTimes: getClosingTimes(trace, start.distanceM, finishDistanceM),
    };
}
