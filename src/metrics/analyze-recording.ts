import maxBy from 'lodash/maxBy';

import {
    FURLONG_M,
    HEADLINE_DISTANCE_M,
    METRICS_VERSION,
    RECOVERY_DURATION_MS,
    SECTIONAL_LENGTH_M,
} from './constants';
import { detectEffortRanges, type EffortRange } from './effort-detector';
import { measureEffort } from './efforts';
import { getStrideLengthAt15M, getV200Ms, type SpeedPair } from './fitness';
import { createHeartRateSeries, type HeartRateSeries } from './heart-rate-series';
import { measureLoad } from './load';
import { createRecordingCache } from './recording-cache';
import { findRecoveryOrigin, measureRecovery } from './recovery';
import { roundTo } from './rounding';
import { getCountedRange, getRecordingTrace } from './samples';
import { getSectionals } from './sectionals';
import { getFastWorkDistanceM, getSustainedSpeedMs, getTopSpeedMs } from './speed';
import { assessSymmetry, createStrideRateLookup, getStrideLengthM } from './strides';
import { sortByTime } from './time-series';
import { findTimedDistance, getRollingBests } from './timed-distances';
import { buildTrace } from './trace/build-trace';
import { findStepIndex, getSpeedAtTime, type Trace } from './trace/trace';
import type {
    AnalysisOptions,
    Effort,
    FinishLine,
    Recording,
    SessionAnalysis,
    SessionBreakdown,
    SessionMetrics,
    StrideEvent,
    TimeRange,
} from './types';

/** Strides this long before an effort are kept, so that the rate is known from its first point. */
const STRIDE_LOOKUP_MARGIN_MS = 5000;

/** The part of an analysis that does not depend on heart rate or on anything after Stop. */
interface WorkAnalysis {
    trace: Trace;
    effortRanges: EffortRange[];
    fastestEffort: Effort | null;
    metrics: Partial<SessionMetrics>;
    breakdown: Omit<SessionBreakdown, 'recoveryOriginTimeMs' | 'recoveryHrAfterStop'>;
}

const getCachedWork = createRecordingCache<WorkAnalysis>();

/** The metrics of work that was logged without sensors: its whole duration is a heart rate gap. */
export function createManualMetrics(durationMs: number): SessionMetrics {
    return {
        metricsVersion: METRICS_VERSION,
        durationMs,
        distanceM: null,
        topSpeedMs: null,
        fastWorkDistanceM: null,
        peakHr: null,
        load: null,
        heartRateGapMs: durationMs,
        isLoadIncomplete: false,
        recoveryHr: { s30: null, s60: null, s120: null, s240: null },
        recoveryScore: null,
        recoveryOrigin: null,
        symmetryIndex: null,
        symmetryLimb: null,
        v200Ms: null,
        strideLengthAt15M: null,
        longestStrideM: null,
        fastestEffortDistanceM: null,
        fastestEffortDurationS: null,
        closingTimes: [],
        bests: [],
    };
}

function buildHeartRateSeries(recording: Recording, range: TimeRange): HeartRateSeries {
    const series = createHeartRateSeries(range.startTimeMs);
    series.setStopTime(range.endTimeMs);
    sortByTime(recording.heartRates).forEach((sample) => series.addSample(sample));
    return series;
}

/** The start times of efforts that a trim cut off, and that interrupt the recovery. */
function findLaterEffortStartsMs(recording: Recording, startTimeMs: number): number[] {
    const endTimeMs = startTimeMs + RECOVERY_DURATION_MS;
    const trace = buildTrace(recording.locations, { startTimeMs, endTimeMs });
    return detectEffortRanges(trace)
        .filter(({ startIndex }) => startIndex > 0)
        .map(({ startIndex }) => trace[startIndex].timeMs);
}

function filterStrides(strides: StrideEvent[], fromMs: number, toMs: number): StrideEvent[] {
    return strides.filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs);
}

/** `[speedMs, strideLenM]` at each point of `effort`, from the 3 s mean speed. */
function getStridePairs(trace: Trace, strides: StrideEvent[], effort: Effort): SpeedPair[] {
    const getStrideRateHz = createStrideRateLookup(
        filterStrides(strides, effort.startTimeMs - STRIDE_LOOKUP_MARGIN_MS, effort.endTimeMs),
    );
    const pairs: SpeedPair[] = [];
    const endIndex = findStepIndex(trace, 'timeMs', effort.finishTimeMs);
    const startIndex = findStepIndex(trace, 'timeMs', effort.startTimeMs);
    for (let index = startIndex + 1; index <= endIndex; index += 1) {
        const speedMs = getSustainedSpeedMs(trace, index);
        const strideLenM = getStrideLengthM(speedMs, getStrideRateHz(trace[index].timeMs));
        if (speedMs !== null && strideLenM !== null) {
            pairs.push([speedMs, strideLenM]);
        }
    }
    return pairs;
}

function getEffortMetrics(
    trace: Trace,
    strides: StrideEvent[],
    effort: Effort,
): Partial<SessionMetrics> {
    const stridePairs = getStridePairs(trace, strides, effort);
    return {
        fastestEffortDistanceM: effort.distanceM,
        fastestEffortDurationS: roundTo((effort.finishTimeMs - effort.startTimeMs) / 1000, 2),
        closingTimes: Object.values(HEADLINE_DISTANCE_M).flatMap(
            (distanceM) => findTimedDistance(effort.closingTimes, distanceM) ?? [],
        ),
        strideLengthAt15M: roundTo(getStrideLengthAt15M(stridePairs), 2),
        longestStrideM: roundTo(maxBy(stridePairs, ([, lengthM]) => lengthM)?.[1] ?? null, 2),
    };
}

function getTraceMetrics(trace: Trace): Partial<SessionMetrics> {
    return {
        distanceM: roundTo(trace[trace.length - 1].distanceM, 1),
        topSpeedMs: roundTo(getTopSpeedMs(trace), 2),
        fastWorkDistanceM: roundTo(getFastWorkDistanceM(trace), 1),
        bests: getRollingBests(trace),
    };
}

function measureWork(
    trace: Trace,
    strides: StrideEvent[],
    finishLine: FinishLine | null,
): WorkAnalysis {
    const effortRanges = detectEffortRanges(trace);
    const efforts = effortRanges.map((effort) => measureEffort(trace, effort, finishLine));
    const fastestEffort = maxBy(efforts, (effort) => effort.topSpeedMs) ?? null;
    const symmetry = assessSymmetry({
        strides,
        getSpeedMs: (timeMs) => getSpeedAtTime(trace, timeMs),
        fastestEffort,
    });

    return {
        trace,
        effortRanges,
        fastestEffort,
        metrics: {
            ...(trace.length > 1 && getTraceMetrics(trace)),
            ...(fastestEffort && getEffortMetrics(trace, strides, fastestEffort)),
            symmetryIndex: symmetry?.indexPercent ?? null,
            symmetryLimb: symmetry?.affectedLimb ?? null,
        },
        breakdown: {
            sectionals: getSectionals(trace, SECTIONAL_LENGTH_M.metric),
            furlongSectionals: getSectionals(trace, FURLONG_M),
            efforts,
            fastestEffortIndex: fastestEffort && efforts.indexOf(fastestEffort),
            symmetry,
        },
    };
}

export function analyzeWork(
    recording: Recording,
    { trim, finishLine }: AnalysisOptions,
): WorkAnalysis {
    const range = getCountedRange(recording, trim);
    const trace = getRecordingTrace(recording, range);
    return getCachedWork(recording, [range, trace, finishLine], () => {
        const strides = filterStrides(recording.strides, range.startTimeMs, range.endTimeMs);
        return measureWork(trace, strides, finishLine);
    });
}

/** Computes every figure of a session. With a trim, times stay on the recording's timeline. */
export function analyzeRecording(recording: Recording, options: AnalysisOptions): SessionAnalysis {
    const range = getCountedRange(recording, options.trim);
    const { trace, effortRanges, fastestEffort, metrics, breakdown } = analyzeWork(
        recording,
        options,
    );

    const series = buildHeartRateSeries(recording, range);
    const peakHr = series.getPeakBpm();
    const recovery = measureRecovery(
        series,
        findRecoveryOrigin(series, trace, effortRanges, range.endTimeMs),
        range.endTimeMs,
        [
            ...breakdown.efforts.map((effort) => effort.startTimeMs),
            ...findLaterEffortStartsMs(recording, range.endTimeMs),
        ],
    );
    const v200Ms = getV200Ms(trace, series.samples, fastestEffort?.finishTimeMs ?? range.endTimeMs);

    return {
        metrics: {
            ...createManualMetrics(range.endTimeMs - range.startTimeMs),
            ...metrics,
            ...measureLoad(series.samples, range),
            peakHr,
            recoveryHr: recovery.heartRates,
            recoveryScore: recovery.score,
            recoveryOrigin: peakHr === null ? null : recovery.origin,
            v200Ms: roundTo(v200Ms, 2),
        },
        breakdown: {
            ...breakdown,
            recoveryOriginTimeMs: peakHr === null ? null : recovery.originTimeMs,
            recoveryHrAfterStop: recovery.heartRatesAfterStop,
        },
    };
}
