import { linearRegression, linearRegressionLine, max, mean, min } from 'simple-statistics';

import { sliceByTime } from './time-series';
import { getDistanceAtTime, getSpeedAtTime, type Trace } from './trace/trace';
import type { HeartRateSample } from './types';

const SEGMENT_MS = 10_000;
/** Heart rate lags speed, so a segment is steady only after this many others at the same speed. */
const SETTLING_SEGMENT_COUNT = 2;
const STEADY_SPEED_TOLERANCE_RATIO = 0.1;
/** At a walk, excitement rather than speed sets the heart rate. */
const MIN_STEADY_SPEED_MS = 2.5;
const MIN_SEGMENT_SAMPLE_COUNT = 5;
const MIN_V200_SPEED_RANGE_MS = 3;
/** Limits how far the line is extrapolated to reach 200 bpm. */
const MIN_V200_TOP_BPM = 160;
const V200_BPM = 200;
const MAX_V200_MS = 25;

export const REFERENCE_SPEED_MS = 15;
const MIN_STRIDE_SPEED_RANGE_MS = 1;
const MIN_STRIDE_SAMPLE_COUNT = 8;

/** `[speedMs, value]`. */
export type SpeedPair = [number, number];

function getSpeedRangeMs(pairs: readonly SpeedPair[]): number {
    const speedsMs = pairs.map(([speedMs]) => speedMs);
    return speedsMs.length > 0 ? max(speedsMs) - min(speedsMs) : 0;
}

function findSteadySegments(
    trace: Trace,
    heartRates: readonly HeartRateSample[],
    endTimeMs: number,
): SpeedPair[] {
    const pairs: SpeedPair[] = [];
    const speedsMs: number[] = [];
    for (let toMs = trace[0].timeMs + SEGMENT_MS; toMs <= endTimeMs; toMs += SEGMENT_MS) {
        const fromMs = toMs - SEGMENT_MS;
        const distanceM = getDistanceAtTime(trace, toMs) - getDistanceAtTime(trace, fromMs);
        const speedMs = (distanceM * 1000) / SEGMENT_MS;
        const toleranceMs = speedMs * STEADY_SPEED_TOLERANCE_RATIO;
        const isSteady =
            speedMs >= MIN_STEADY_SPEED_MS &&
            speedsMs.length >= SETTLING_SEGMENT_COUNT &&
            speedsMs
                .slice(-SETTLING_SEGMENT_COUNT)
                .every((earlierMs) => Math.abs(earlierMs - speedMs) <= toleranceMs);
        speedsMs.push(speedMs);
        if (isSteady && getSpeedAtTime(trace, toMs) !== null) {
            const samples = sliceByTime(heartRates, fromMs, toMs);
            if (samples.length >= MIN_SEGMENT_SAMPLE_COUNT) {
                pairs.push([speedMs, mean(samples.map(({ bpm }) => bpm))]);
            }
        }
    }
    return pairs;
}

/**
 * The speed at 200 bpm, from a line through the steady segments up to `endTimeMs`. The caller ends
 * the range with the fastest effort, because heart rate stays raised after it.
 */
export function getV200Ms(
    trace: Trace,
    heartRates: readonly HeartRateSample[],
    endTimeMs: number,
): number | null {
    const pairs = trace.length > 1 ? findSteadySegments(trace, heartRates, endTimeMs) : [];
    if (
        getSpeedRangeMs(pairs) < MIN_V200_SPEED_RANGE_MS ||
        pairs.every(([, bpm]) => bpm < MIN_V200_TOP_BPM)
    ) {
        return null;
    }
    const { m: slope, b: intercept } = linearRegression(pairs);
    const speedMs = (V200_BPM - intercept) / slope;
    return slope > 0 && speedMs > 0 && speedMs <= MAX_V200_MS ? speedMs : null;
}

/** The stride length at 15 m/s, from a line through an effort's `[speedMs, strideLenM]` pairs. */
export function getStrideLengthAt15M(pairs: SpeedPair[]): number | null {
    if (
        pairs.length < MIN_STRIDE_SAMPLE_COUNT ||
        pairs.every(([speedMs]) => speedMs < REFERENCE_SPEED_MS) ||
        getSpeedRangeMs(pairs) < MIN_STRIDE_SPEED_RANGE_MS
    ) {
        return null;
    }
    return linearRegressionLine(linearRegression(pairs))(REFERENCE_SPEED_MS);
}
