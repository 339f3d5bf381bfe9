import clamp from 'lodash/clamp';
import findLast from 'lodash/findLast';
import { median } from 'simple-statistics';

import type { EffortRange } from './effort-detector';
import { type HeartRateSeries, PEAK_DELAY_MS } from './heart-rate-series';
import { findNearest, sliceByTime } from './time-series';
import { isGapStep, type Trace } from './trace/trace';
import type { HeartRateSample, RecoveryHeartRates, SessionMetrics } from './types';

const RESTING_BPM = 40;
const SAMPLE_TOLERANCE_MS = 2000;
/** A sample this far from the median of those within the tolerance is a sensor fault. */
const MIN_SPIKE_BPM = 40;
/** Recovery is timed from Stop when Stop follows the hard work within this time. */
const MAX_STOP_DELAY_MS = 10_000;
/** An effort is hard work when its heart rate came this close to the peak. */
const HARD_EFFORT_MARGIN_BPM = 10;
/** Without a hard effort, the hard work lasts while heart rate is at this share of the peak. */
const HARD_WORK_PEAK_RATIO = 0.95;
/** An easy canter outscores a gallop, so scores of sessions with a lower peak are not compared. */
const MIN_COMPARABLE_PEAK_BPM = 180;

export interface RecoveryOrigin {
    origin: 'stop' | 'hardWorkEnd';
    originTimeMs: number;
}

export interface Recovery extends RecoveryOrigin {
    heartRates: RecoveryHeartRates;
    /** Set when `origin` is `hardWorkEnd`. */
    heartRatesAfterStop: RecoveryHeartRates | null;
    score: number | null;
}

export function getRecoveryScore(peakBpm: number | null, bpmAt240S: number | null): number | null {
    if (peakBpm === null || bpmAt240S === null || peakBpm <= RESTING_BPM) {
        return null;
    }
    return Math.round(clamp((100 * (peakBpm - bpmAt240S)) / (peakBpm - RESTING_BPM), 0, 100));
}

/** The recovery score, if the session was hard enough for bests, trends and readiness. */
export function getComparableRecoveryScore({
    peakHr,
    recoveryScore,
}: Pick<SessionMetrics, 'peakHr' | 'recoveryScore'>): number | null {
    return peakHr !== null && peakHr >= MIN_COMPARABLE_PEAK_BPM ? recoveryScore : null;
}

function findHardWorkEndMs(
    series: HeartRateSeries,
    trace: Trace,
    efforts: readonly EffortRange[],
): number | null {
    const peakBpm = series.getPeakBpm();
    if (peakBpm === null) {
        return null;
    }
    const hardEffort = findLast(efforts, ({ startIndex, endIndex }) =>
        sliceByTime(
            series.medians,
            trace[startIndex].timeMs,
            trace[endIndex].timeMs + PEAK_DELAY_MS,
        ).some(({ bpm }) => bpm >= peakBpm - HARD_EFFORT_MARGIN_BPM),
    );
    const lastNearPeakMs =
        findLast(series.medians, ({ bpm }) => bpm >= peakBpm * HARD_WORK_PEAK_RATIO)?.timeMs ?? 0;
    if (!hardEffort) {
        return lastNearPeakMs;
    }
    const { endIndex } = hardEffort;
    const effortEndMs = trace[endIndex].timeMs;
    // When GPS was lost at speed, the effort's real end is unknown and heart rate is the evidence.
    const isEndObserved = endIndex + 1 < trace.length && !isGapStep(trace, endIndex + 1);
    return isEndObserved ? effortEndMs : Math.max(effortEndMs, lastNearPeakMs);
}

export function findRecoveryOrigin(
    series: HeartRateSeries,
    trace: Trace,
    efforts: readonly EffortRange[],
    stopTimeMs: number,
): RecoveryOrigin {
    const hardWorkEndMs = findHardWorkEndMs(series, trace, efforts) ?? stopTimeMs;
    return stopTimeMs - hardWorkEndMs > MAX_STOP_DELAY_MS
        ? { origin: 'hardWorkEnd', originTimeMs: hardWorkEndMs }
        : { origin: 'stop', originTimeMs: stopTimeMs };
}

/** The nearest sample that is not a spike, which would otherwise set the score alone. */
function findRecoverySample(
    samples: readonly HeartRateSample[],
    timeMs: number,
): HeartRateSample | null {
    const window = sliceByTime(samples, timeMs - SAMPLE_TOLERANCE_MS, timeMs + SAMPLE_TOLERANCE_MS);
    if (window.length === 0) {
        return null;
    }
    const medianBpm = median(window.map(({ bpm }) => bpm));
    const validSamples = window.filter(({ bpm }) => Math.abs(bpm - medianBpm) < MIN_SPIKE_BPM);
    return findNearest(validSamples, timeMs, SAMPLE_TOLERANCE_MS);
}

function getHeartRatesAfter(
    samples: readonly HeartRateSample[],
    originTimeMs: number,
    effortStartTimesMs: readonly number[],
): RecoveryHeartRates {
    const nextEffortMs = effortStartTimesMs.find((timeMs) => timeMs >= originTimeMs) ?? Infinity;
    function getBpm(delayS: number): number | null {
        const timeMs = originTimeMs + delayS * 1000;
        const sample = findRecoverySample(samples, timeMs);
        return sample && timeMs <= nextEffortMs ? sample.bpm : null;
    }
    return { s30: getBpm(30), s60: getBpm(60), s120: getBpm(120), s240: getBpm(240) };
}

/** `effortStartTimesMs` is in increasing order; a value after another effort has begun is `null`. */
export function measureRecovery(
    series: HeartRateSeries,
    { origin, originTimeMs }: RecoveryOrigin,
    stopTimeMs: number,
    effortStartTimesMs: readonly number[],
): Recovery {
    const heartRates = getHeartRatesAfter(series.samples, originTimeMs, effortStartTimesMs);
    return {
        origin,
        originTimeMs,
        heartRates,
        heartRatesAfterStop:
            origin === 'stop'
                ? null
                : getHeartRatesAfter(series.samples, stopTimeMs, effortStartTimesMs),
        score: getRecoveryScore(series.getPeakBpm(), heartRates.s240),
    };
}
