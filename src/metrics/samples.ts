import { MAX_HEART_RATE_INTERVAL_MS, RECOVERY_DURATION_MS } from './constants';
import { createRecordingCache } from './recording-cache';
import { roundTo } from './rounding';
import { createStrideRateLookup, getStrideLengthM, type StrideRateLookup } from './strides';
import { findNearest, sortByTime } from './time-series';
import { buildTrace, selectFixes } from './trace/build-trace';
import { getPointAtTime, type Trace } from './trace/trace';
import type { Recording, Sample, TimeRange } from './types';

const SAMPLE_INTERVAL_MS = 1000;

const getCachedTrace = createRecordingCache<Trace>();
const getCachedStrideRateLookup = createRecordingCache<StrideRateLookup>();

/** The part of `recording` that counts: `trim` within Start and Stop, or all of it. */
export function getCountedRange(recording: Recording, trim: TimeRange | null): TimeRange {
    const endTimeMs = Math.min(trim?.endTimeMs ?? Infinity, recording.stopTimeMs);
    return { startTimeMs: Math.min(Math.max(trim?.startTimeMs ?? 0, 0), endTimeMs), endTimeMs };
}

/** The trace of `recording` within `range`. It keeps its identity until its fixes change. */
export function getRecordingTrace(recording: Recording, range: TimeRange): Trace {
    const { locations } = recording;
    return getCachedTrace(recording, [range, selectFixes(locations, range)], () =>
        buildTrace(locations, range),
    );
}

export function getStrideRateLookup(recording: Recording): StrideRateLookup {
    return getCachedStrideRateLookup(recording, [], () =>
        createStrideRateLookup(recording.strides),
    );
}

/**
 * One sample a second, from the start of the counted range to the end of recovery. Times stay on
 * the recording's timeline; distance counts from the start of the range.
 */
export function buildSamples(recording: Recording, trim: TimeRange | null): Sample[] {
    const range = getCountedRange(recording, trim);
    const trace = getRecordingTrace(recording, range);
    const heartRates = sortByTime(recording.heartRates);
    const getStrideRateHz = getStrideRateLookup(recording);
    const recoveryEndMs = Math.min(
        heartRates.at(-1)?.timeMs ?? 0,
        range.endTimeMs + RECOVERY_DURATION_MS,
    );
    const lastTimeMs = Math.max(range.endTimeMs, recoveryEndMs);

    const samples: Sample[] = [];
    for (let timeMs = range.startTimeMs; timeMs <= lastTimeMs; timeMs += SAMPLE_INTERVAL_MS) {
        const point = getPointAtTime(trace, timeMs);
        const speedMs = point?.speedMs ?? null;
        const strideRateHz = timeMs <= range.endTimeMs ? getStrideRateHz(timeMs) : null;
        samples.push({
            timeMs,
            distanceM: roundTo(point?.distanceM ?? null, 1),
            lat: point?.lat ?? null,
            lon: point?.lon ?? null,
            speedMs: roundTo(speedMs, 2),
            hr: findNearest(heartRates, timeMs, MAX_HEART_RATE_INTERVAL_MS / 2)?.bpm ?? null,
            strideLenM: roundTo(getStrideLengthM(speedMs, strideRateHz), 2),
            strideRateHz: roundTo(strideRateHz, 2),
        });
    }
    return samples;
}
