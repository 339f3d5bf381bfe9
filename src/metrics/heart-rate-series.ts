import type { HeartRateSample } from './types';

const MEDIAN_WINDOW_MS = 5000;
/** A median of samples that span less of the window does not remove a spike. */
const MIN_MEDIAN_SPAN_MS = MEDIAN_WINDOW_MS / 2;
/** Heart rate peaks shortly after the work ends. */
export const PEAK_DELAY_MS = 15_000;

export interface HeartRateSeries {
    /** In increasing time. Grows in place. */
    readonly samples: readonly HeartRateSample[];
    /** The 5 s medians up to 15 s after Stop, each at the middle of its window. Grows in place. */
    readonly medians: readonly HeartRateSample[];
    addSample(sample: HeartRateSample): void;
    setStopTime(stopTimeMs: number): void;
    getPeakBpm(): number | null;
}

function compareNumbers(first: number, second: number): number {
    return first - second;
}

export function createHeartRateSeries(startTimeMs: number): HeartRateSeries {
    const samples: HeartRateSample[] = [];
    const medians: HeartRateSample[] = [];
    let windowStartIndex = 0;
    let peakEndTimeMs = Infinity;
    let peakBpm: number | null = null;

    function addMedian(endTimeMs: number): void {
        while (samples[windowStartIndex].timeMs <= endTimeMs - MEDIAN_WINDOW_MS) {
            windowStartIndex += 1;
        }
        const window = samples.slice(windowStartIndex);
        if (endTimeMs - window[0].timeMs < MIN_MEDIAN_SPAN_MS) {
            return;
        }
        // The lower median, so that the peak is a value that the sensor reported.
        const middleIndex = (window.length - 1) >> 1;
        const bpm = window.map((sample) => sample.bpm).sort(compareNumbers)[middleIndex];
        medians.push({ timeMs: window[middleIndex].timeMs, bpm });
        peakBpm = Math.max(peakBpm ?? bpm, bpm);
    }

    return {
        samples,
        medians,
        addSample(sample) {
            if (sample.bpm <= 0 || sample.timeMs < (samples.at(-1)?.timeMs ?? startTimeMs)) {
                return;
            }
            samples.push(sample);
            if (sample.timeMs <= peakEndTimeMs) {
                addMedian(sample.timeMs);
            }
        },
        setStopTime(stopTimeMs) {
            peakEndTimeMs = stopTimeMs + PEAK_DELAY_MS;
        },
        getPeakBpm: () => peakBpm,
    };
}
