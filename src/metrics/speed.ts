import type { Trace } from './trace/trace';

const TOP_SPEED_WINDOW_MS = 3000;
/** 15 s per 200 m. */
export const FAST_WORK_SPEED_MS = 13.3;

/** The mean speed of the 3 s that end at point `index`, or `null` if they were not all observed. */
export function getSustainedSpeedMs(trace: Trace, index: number): number | null {
    const end = trace[index];
    const startTimeMs = end.timeMs - TOP_SPEED_WINDOW_MS;
    let startIndex = index;
    while (startIndex > 0 && trace[startIndex - 1].timeMs > startTimeMs) {
        startIndex -= 1;
    }
    if (startIndex === 0 || trace[startIndex - 1].gapCount < end.gapCount) {
        return null;
    }
    const first = trace[startIndex];
    const partialStepM = (first.speedMs * (first.timeMs - startTimeMs)) / 1000;
    return ((end.distanceM - first.distanceM + partialStepM) * 1000) / TOP_SPEED_WINDOW_MS;
}

/** The highest 3 s mean. */
export function getTopSpeedMs(trace: Trace): number | null {
    let topSpeedMs: number | null = null;
    for (let index = 1; index < trace.length; index += 1) {
        const speedMs = getSustainedSpeedMs(trace, index);
        if (speedMs !== null && (topSpeedMs === null || speedMs > topSpeedMs)) {
            topSpeedMs = speedMs;
        }
    }
    return topSpeedMs;
}

export function getFastWorkDistanceM(trace: Trace): number {
    let distanceM = 0;
    for (let index = 1; index < trace.length; index += 1) {
        if (trace[index].speedMs >= FAST_WORK_SPEED_MS) {
            distanceM += trace[index].distanceM - trace[index - 1].distanceM;
        }
    }
    return distanceM;
}
