import round from 'lodash/round';

import type { LiveMetrics } from '@/metrics/live-analyzer';
import type { LiveState, RecorderState } from '@/recording/types';

import type { LivePoint, LiveProgress, LiveReadings } from './messages';

/** The server refuses longer lists; see `live/schemas.py`. */
const MAX_TRACE_POINTS = 250;
const MAX_SECTIONALS = 30;
/** About one metre. */
const COORDINATE_DIGITS = 5;
const TIME_DIGITS = 3;

function roundPoint(point: LivePoint): LivePoint {
    return {
        timeMs: Math.round(point.timeMs),
        lat: round(point.lat, COORDINATE_DIGITS),
        lon: round(point.lon, COORDINATE_DIGITS),
        speedMs: round(point.speedMs, 1),
        gapCount: point.gapCount,
    };
}

/** Keeps evenly spaced points, counted from the newest. */
function downsampleTrace<Point>(trace: readonly Point[]): Point[] {
    const step = Math.ceil(trace.length / MAX_TRACE_POINTS);
    return trace.filter((_, index) => (trace.length - 1 - index) % step === 0);
}

export function buildReadings(state: RecorderState, liveState: LiveState): LiveReadings {
    const { metrics } = liveState;
    const position = metrics?.trace.at(-1);
    return {
        phase: state.phase === 'recovering' ? 'recovering' : 'live',
        elapsedS: liveState.elapsedS,
        recoveryRemainingS: liveState.recoveryRemainingS,
        heartRate: liveState.heartRateBpm,
        peakHr: metrics?.peakHr ?? null,
        distanceM: metrics?.distanceM ?? null,
        speedMs: metrics?.speedMs ?? null,
        topSpeedMs: metrics?.topSpeedMs ?? null,
        recoveryHr: metrics?.recovery?.heartRates ?? null,
        position: position ? roundPoint(position) : null,
        closingTimes: (metrics?.closingTimes ?? []).map(({ distanceM, rawS, isEstimated }) => ({
            distanceM,
            rawS: round(rawS, TIME_DIGITS),
            isEstimated,
        })),
        lostSensors: state.lostSensors.map(({ limb, sinceTimeMs }) => ({
            limb,
            sinceTimeMs: Math.round(sinceTimeMs),
        })),
    };
}

export function buildProgress(metrics: LiveMetrics): LiveProgress {
    return {
        trace: downsampleTrace(metrics.trace).map(roundPoint),
        sectionals: metrics.sectionals.slice(-MAX_SECTIONALS),
        furlongSectionals: metrics.furlongSectionals.slice(-MAX_SECTIONALS),
    };
}
