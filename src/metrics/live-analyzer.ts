import {
    FURLONG_M,
    MAX_FIX_INTERVAL_MS,
    MAX_HEART_RATE_INTERVAL_MS,
    SECTIONAL_LENGTH_M,
} from './constants';
import { createEffortDetector, type EffortRange } from './effort-detector';
import { measureEffort } from './efforts';
import { getDistanceM } from './geo';
import { createHeartRateSeries } from './heart-rate-series';
import { findRecoveryOrigin, measureRecovery, type Recovery } from './recovery';
import { extendSectionals } from './sectionals';
import { getSustainedSpeedMs } from './speed';
import { createStrideTracker, type LiveStrideMetrics } from './strides';
import { createTraceBuilder } from './trace/build-trace';
import { createDisplayTrace } from './trace/display-trace';
import type { Trace, TracePoint } from './trace/trace';
import type {
    HeartRateSample,
    LocationSample,
    Sectional,
    StrideEvent,
    TimedDistance,
} from './types';

/** A horse within this radius is stationary: position drift and shuffling stay inside it. */
const STATIONARY_RADIUS_M = 30;

export interface LiveMetrics extends LiveStrideMetrics {
    distanceM: number | null;
    speedMs: number | null;
    topSpeedMs: number | null;
    heartRate: number | null;
    peakHr: number | null;
    sectionals: Sectional[];
    furlongSectionals: Sectional[];
    isInEffort: boolean;
    /** Of the latest effort, rolling until the horse is eased. They ignore the finish line. */
    closingTimes: TimedDistance[];
    /** Time spent within 30 m of one position, up to the last fix; 0 without GPS. */
    stationaryMs: number;
    /** A bounded subset of the trace, for the map. */
    trace: Trace;
    /** Set after `stop`. */
    recovery: Recovery | null;
}

export interface LiveAnalyzer {
    /** Takes every fix unfiltered. `timeMs` is the time of the fix, not of its delivery. */
    addLocation(location: LocationSample): void;
    addHeartRate(sample: HeartRateSample): void;
    addStride(stride: StrideEvent): void;
    stop(stopTimeMs: number): void;
    /** Arrays in the result keep their identity until their content changes. */
    getMetrics(nowMs: number): LiveMetrics;
}

/** Computes live figures at constant cost per event, with the functions of `analyzeRecording`. */
export function createLiveAnalyzer(): LiveAnalyzer {
    const builder = createTraceBuilder(0, handlePoint);
    const { trace } = builder;
    const displayTrace = createDisplayTrace();
    const effortDetector = createEffortDetector(trace);
    const series = createHeartRateSeries(0);
    const strideTracker = createStrideTracker();
    let sectionals: Sectional[] = [];
    let furlongSectionals: Sectional[] = [];
    let closingTimes: TimedDistance[] = [];
    let measuredRange: EffortRange | null = null;
    let topSpeedMs: number | null = null;
    let stationaryOrigin: TracePoint | null = null;
    let stopTimeMs: number | null = null;
    let recovery: Recovery | null = null;

    function updateSectionals(isFinal: boolean): void {
        sectionals = extendSectionals(sectionals, trace, SECTIONAL_LENGTH_M.metric, isFinal);
        furlongSectionals = extendSectionals(furlongSectionals, trace, FURLONG_M, isFinal);
    }

    function handlePoint(point: TracePoint): void {
        displayTrace.addPoint(point);
        effortDetector.update();
        updateSectionals(false);
        const sustainedSpeedMs = getSustainedSpeedMs(trace, trace.length - 1);
        if (sustainedSpeedMs !== null) {
            topSpeedMs = Math.max(topSpeedMs ?? 0, sustainedSpeedMs);
        }
        if (!stationaryOrigin || getDistanceM(stationaryOrigin, point) > STATIONARY_RADIUS_M) {
            stationaryOrigin = point;
        }
    }

    /** The origin's search is linear, and is repeated only while the peak can still change. */
    function updateRecovery(stoppedAtMs: number, hasNewMedian: boolean): void {
        const efforts = effortDetector.getRanges();
        const origin =
            recovery && !hasNewMedian
                ? recovery
                : findRecoveryOrigin(series, trace, efforts, stoppedAtMs);
        const startTimesMs = efforts.map(({ startIndex }) => trace[startIndex].timeMs);
        recovery = measureRecovery(series, origin, stoppedAtMs, startTimesMs);
    }

    function getClosingTimes(): TimedDistance[] {
        const range = effortDetector.getLatestRange();
        if (range && range !== measuredRange) {
            closingTimes = measureEffort(trace, range, null).closingTimes;
            measuredRange = range;
        }
        return closingTimes;
    }

    function getSpeedMs(nowMs: number): number | null {
        const fixTimeMs = builder.getLastFixTimeMs();
        const isCurrent = fixTimeMs !== null && nowMs - fixTimeMs <= MAX_FIX_INTERVAL_MS;
        return isCurrent && stopTimeMs === null ? builder.getCurrentSpeedMs() : null;
    }

    function getHeartRate(nowMs: number): number | null {
        const sample = series.samples.at(-1);
        return sample && nowMs - sample.timeMs <= MAX_HEART_RATE_INTERVAL_MS ? sample.bpm : null;
    }

    return {
        addLocation(location) {
            if (stopTimeMs === null) {
                builder.addLocation(location);
            }
        },
        addHeartRate(sample) {
            const medianCount = series.medians.length;
            series.addSample(sample);
            if (stopTimeMs !== null) {
                updateRecovery(stopTimeMs, series.medians.length > medianCount);
            }
        },
        addStride: (stride) => strideTracker.addStride(stride),
        stop(timeMs) {
            builder.flush();
            updateSectionals(true);
            stopTimeMs = timeMs;
            series.setStopTime(timeMs);
            updateRecovery(timeMs, true);
        },
        getMetrics(nowMs) {
            const speedMs = getSpeedMs(nowMs);
            return {
                ...strideTracker.getLiveMetrics(nowMs, speedMs),
                distanceM: trace.at(-1)?.distanceM ?? null,
                speedMs,
                topSpeedMs,
                heartRate: getHeartRate(nowMs),
                peakHr: series.getPeakBpm(),
                sectionals,
                furlongSectionals,
                isInEffort: stopTimeMs === null && effortDetector.isInEffort(),
                closingTimes: getClosingTimes(),
                stationaryMs: (builder.getLastFixTimeMs() ?? 0) - (stationaryOrigin?.timeMs ?? 0),
                trace: displayTrace.getPoints(),
                recovery,
            };
        },
    };
}
