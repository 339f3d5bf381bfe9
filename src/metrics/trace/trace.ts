import { getBearingDeg, interpolateCoordinate } from '../geo';
import { findLowerBound } from '../time-series';
import type { Coordinate } from '../types';

export interface TracePoint extends Coordinate {
    timeMs: number;
    /** Cumulative, and never decreasing. */
    distanceM: number;
    /** Mean speed of the step that ends at this point; 0 for the first point. */
    speedMs: number;
    /** GPS gaps up to this point. A span whose ends differ in `gapCount` is estimated. */
    gapCount: number;
}

/** Points in increasing time. */
export type Trace = readonly TracePoint[];

/** The timing of a stretch of the trace. */
interface Span {
    endTimeMs: number;
    durationS: number;
    bearingDeg: number;
    isEstimated: boolean;
}

/** Absorbs the floating-point error of summed steps, so that 1000 m of trace reaches 1000 m. */
export const DISTANCE_EPSILON_M = 0.01;

/** Whether the step that ends at `index` crosses a GPS gap. */
export function isGapStep(trace: Trace, index: number): boolean {
    return index > 0 && trace[index].gapCount > trace[index - 1].gapCount;
}

/** The index of the step that contains `value`, clamped to the trace. Needs two points. */
export function findStepIndex(trace: Trace, key: 'timeMs' | 'distanceM', value: number): number {
    return Math.max(1, Math.min(findLowerBound(trace, key, value), trace.length - 1));
}

/** The point at which `key` equals `value`, within the step that ends at `index`. */
function interpolateStep(
    trace: Trace,
    index: number,
    key: 'timeMs' | 'distanceM',
    value: number,
): TracePoint {
    const from = trace[index - 1];
    const to = trace[index];
    if (value >= to[key]) {
        return to;
    }
    const ratio = value <= from[key] ? 0 : (value - from[key]) / (to[key] - from[key]);
    const { lat, lon } = interpolateCoordinate(from, to, ratio);
    return {
        timeMs: from.timeMs + (to.timeMs - from.timeMs) * ratio,
        distanceM: from.distanceM + (to.distanceM - from.distanceM) * ratio,
        lat,
        lon,
        speedMs: to.speedMs,
        gapCount: to.gapCount,
    };
}

/** The cumulative distance at `timeMs`, clamped to the trace. */
export function getDistanceAtTime(trace: Trace, timeMs: number): number {
    const to = trace[findStepIndex(trace, 'timeMs', timeMs)];
    const remainingM = (to.speedMs * Math.max(0, to.timeMs - timeMs)) / 1000;
    return Math.max(0, to.distanceM - remainingM);
}

/** The index of the step that contains `timeMs`, or `null` outside the trace and inside a gap. */
function findObservedStepIndex(trace: Trace, timeMs: number): number | null {
    if (trace.length < 2 || timeMs < trace[0].timeMs || timeMs > trace[trace.length - 1].timeMs) {
        return null;
    }
    const index = findStepIndex(trace, 'timeMs', timeMs);
    return isGapStep(trace, index) ? null : index;
}

export function getPointAtTime(trace: Trace, timeMs: number): TracePoint | null {
    const index = findObservedStepIndex(trace, timeMs);
    return index === null ? null : interpolateStep(trace, index, 'timeMs', timeMs);
}

export function getSpeedAtTime(trace: Trace, timeMs: number): number | null {
    const index = findObservedStepIndex(trace, timeMs);
    return index === null ? null : trace[index].speedMs;
}

/** Times the stretch between two distances. One that starts at 0 includes any initial standing. */
export function measureSpan(trace: Trace, startDistanceM: number, endDistanceM: number): Span {
    const startIndex = findStepIndex(trace, 'distanceM', startDistanceM);
    const endIndex = findStepIndex(trace, 'distanceM', endDistanceM - DISTANCE_EPSILON_M);
    const start =
        startDistanceM > 0
            ? interpolateStep(trace, startIndex, 'distanceM', startDistanceM)
            : trace[0];
    const end = interpolateStep(trace, endIndex, 'distanceM', endDistanceM);
    const firstInnerIndex = findStepIndex(trace, 'distanceM', startDistanceM + DISTANCE_EPSILON_M);
    return {
        endTimeMs: Math.round(end.timeMs),
        durationS: (end.timeMs - start.timeMs) / 1000,
        bearingDeg: Math.round(getBearingDeg(start, end)) % 360,
        isEstimated: end.gapCount > trace[firstInnerIndex - 1].gapCount,
    };
}
