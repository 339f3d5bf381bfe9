import { analyzeRecording } from '@/metrics/analyze-recording';
import { getDestination } from '@/metrics/geo';
import type {
    AnalysisOptions,
    HeartRateSample,
    LocationSample,
    Recording,
    SessionAnalysis,
} from '@/metrics/types';

export const ORIGIN = { lat: -33.9, lon: 151.23 };

/** `[value, durationS]`. */
type Phase = readonly [number, number];

function expandPhases(phases: readonly Phase[]): number[] {
    return phases.flatMap(([value, durationS]) => new Array<number>(durationS).fill(value));
}

/** Noise-free fixes at 1 Hz, heading east from `ORIGIN` at each phase's speed in m/s. */
export function createFixes(...phases: Phase[]): LocationSample[] {
    const speedsMs = expandPhases(phases);
    let distanceM = 0;
    return [speedsMs[0], ...speedsMs].map((speedMs, second) => {
        distanceM += second === 0 ? 0 : speedMs;
        const { lat, lon } = getDestination(ORIGIN, 90, distanceM);
        return { timeMs: second * 1000, lat, lon, speedMs, accuracyM: 5 };
    });
}

/** Heart rates at 1 Hz from time 0. A phase of 0 bpm is a gap. */
export function createHeartRates(...phases: Phase[]): HeartRateSample[] {
    return expandPhases(phases)
        .map((bpm, second) => ({ timeMs: second * 1000, bpm }))
        .filter(({ bpm }) => bpm > 0);
}

/** Stop defaults to the time of the latest fix. */
export function createRecording(parts: Partial<Recording>): Recording {
    const stopTimeMs = Math.max(0, ...(parts.locations ?? []).map(({ timeMs }) => timeMs));
    return { stopTimeMs, locations: [], heartRates: [], strides: [], dropouts: [], ...parts };
}

export function analyzeParts(
    parts: Partial<Recording>,
    options: Partial<AnalysisOptions> = {},
): SessionAnalysis {
    return analyzeRecording(createRecording(parts), { finishLine: null, trim: null, ...options });
}
