import range from 'lodash/range';

import { BEST_DISTANCES_M, FURLONG_M, SECTIONAL_LENGTH_M } from './constants';
import { roundTo } from './rounding';
import { DISTANCE_EPSILON_M, measureSpan, type Trace } from './trace/trace';
import type { TimedDistance } from './types';

const CLOSING_SECTIONAL_COUNT = 5;
const CLOSING_DISTANCES_M = [SECTIONAL_LENGTH_M.metric, FURLONG_M].flatMap((lengthM) =>
    range(1, CLOSING_SECTIONAL_COUNT + 1).map((count) => roundTo(count * lengthM, 3)),
);
/** Smaller than the 1.168 m between 200 m and a furlong. */
const DISTANCE_MATCH_TOLERANCE_M = 0.5;

function measureTimedDistance(
    trace: Trace,
    endDistanceM: number,
    distanceM: number,
): TimedDistance {
    // Starting just above 0 leaves out any time spent standing before the horse moved off.
    const startDistanceM = Math.max(endDistanceM - distanceM, DISTANCE_EPSILON_M);
    const span = measureSpan(trace, startDistanceM, endDistanceM);
    const sectionalCount = Math.round(distanceM / SECTIONAL_LENGTH_M.metric);
    const lengthM = distanceM / sectionalCount;
    const bearingsDeg = range(sectionalCount).map((index) => {
        const fromM = startDistanceM + index * lengthM;
        return measureSpan(trace, fromM, fromM + lengthM).bearingDeg;
    });
    const rawS = roundTo(span.durationS, 2);
    return { distanceM, rawS, adjustedS: rawS, bearingsDeg, isEstimated: span.isEstimated };
}

/** The closing times counted back from `finishDistanceM`, as far as `startDistanceM`. */
export function getClosingTimes(
    trace: Trace,
    startDistanceM: number,
    finishDistanceM: number,
): TimedDistance[] {
    const availableM = finishDistanceM - startDistanceM + DISTANCE_EPSILON_M;
    return CLOSING_DISTANCES_M.filter((distanceM) => distanceM <= availableM).map((distanceM) =>
        measureTimedDistance(trace, finishDistanceM, distanceM),
    );
}

/** The cumulative distance at which the fastest gap-free `distanceM` ends, or `null`. */
function findFastestEndM(trace: Trace, distanceM: number): number | null {
    let fastestEndM: number | null = null;
    let fastestDurationMs = Infinity;
    let startIndex = 1;
    for (let endIndex = 1; endIndex < trace.length; endIndex += 1) {
        const end = trace[endIndex];
        const startM = end.distanceM - distanceM + DISTANCE_EPSILON_M;
        while (trace[startIndex].distanceM <= startM) {
            startIndex += 1;
        }
        if (startM < 0 || trace[startIndex - 1].gapCount < end.gapCount) {
            continue;
        }
        const first = trace[startIndex];
        const partialStepMs = ((first.distanceM - startM) * 1000) / first.speedMs;
        const durationMs = end.timeMs - first.timeMs + partialStepMs;
        if (durationMs < fastestDurationMs) {
            fastestDurationMs = durationMs;
            fastestEndM = end.distanceM;
        }
    }
    return fastestEndM;
}

/** The fastest rolling time over each best distance of both unit systems. */
export function getRollingBests(trace: Trace): TimedDistance[] {
    return [...BEST_DISTANCES_M.metric, ...BEST_DISTANCES_M.imperial].flatMap((distanceM) => {
        const endDistanceM = findFastestEndM(trace, distanceM);
        return endDistanceM === null ? [] : [measureTimedDistance(trace, endDistanceM, distanceM)];
    });
}

export function findTimedDistance<Time extends Pick<TimedDistance, 'distanceM'>>(
    times: readonly Time[],
    distanceM: number,
): Time | null {
    const isMatch = (time: Time): boolean =>
        Math.abs(time.distanceM - distanceM) < DISTANCE_MATCH_TOLERANCE_M;
    return times.find(isMatch) ?? null;
}
