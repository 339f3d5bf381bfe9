import { MAX_HEART_RATE_INTERVAL_MS } from './constants';
import { MS_PER_MINUTE } from './dates';
import { roundTo } from './rounding';
import { sliceByTime } from './time-series';
import type { HeartRateSample, Intensity, SessionMetrics, TimeRange } from './types';

const ZONE_2_MIN_BPM = 120;
const ZONE_3_MIN_BPM = 160;
const ZONE_3_MAX_BPM = 200;
/** The load of a session with less heart rate coverage is incomplete. */
const MIN_COVERAGE_RATIO = 0.8;

export function getHeartRateZone(bpm: number): Intensity {
    if (bpm < ZONE_2_MIN_BPM) {
        return 1;
    }
    if (bpm < ZONE_3_MIN_BPM) {
        return 2;
    }
    return bpm <= ZONE_3_MAX_BPM ? 3 : 4;
}

/** Each sample holds until the next one or the end of `range`, unless that interval is a gap. */
export function measureLoad(
    heartRates: readonly HeartRateSample[],
    { startTimeMs, endTimeMs }: TimeRange,
): Pick<SessionMetrics, 'load' | 'heartRateGapMs' | 'isLoadIncomplete'> {
    const samples = sliceByTime(heartRates, startTimeMs, endTimeMs);
    let coveredMs = 0;
    let weightedMs = 0;
    function addInterval(intervalMs: number, bpm: number): void {
        if (intervalMs <= MAX_HEART_RATE_INTERVAL_MS) {
            coveredMs += intervalMs;
            weightedMs += intervalMs * getHeartRateZone(bpm);
        }
    }

    if (samples.length > 0) {
        addInterval(samples[0].timeMs - startTimeMs, samples[0].bpm);
    }
    samples.forEach(({ timeMs, bpm }, index) => {
        addInterval((samples[index + 1]?.timeMs ?? endTimeMs) - timeMs, bpm);
    });
    const durationMs = endTimeMs - startTimeMs;
    return {
        load: coveredMs > 0 ? roundTo(weightedMs / MS_PER_MINUTE, 2) : null,
        heartRateGapMs: durationMs - coveredMs,
        isLoadIncomplete: coveredMs < MIN_COVERAGE_RATIO * durationMs,
    };
}

/** The measured load, plus the heart rate gap at `gapIntensity` when one was chosen. */
export function getSessionLoad({
    metrics,
    gapIntensity,
}: {
    metrics: Pick<SessionMetrics, 'load' | 'heartRateGapMs'>;
    gapIntensity: number | null;
}): number | null {
    if (gapIntensity === null) {
        return metrics.load;
    }
    const gapLoad = (metrics.heartRateGapMs / MS_PER_MINUTE) * gapIntensity;
    return roundTo((metrics.load ?? 0) + gapLoad, 2);
}

/** True when a heart rate gap lowers the load, and no intensity was chosen to fill it. */
export function isLoadIncomplete({
    metrics,
    gapIntensity,
}: {
    metrics: Pick<SessionMetrics, 'isLoadIncomplete'>;
    gapIntensity: number | null;
}): boolean {
    return metrics.isLoadIncomplete && gapIntensity === null;
}
