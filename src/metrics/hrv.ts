import { median, rootMeanSquare, sum } from 'simple-statistics';

import { roundTo } from './rounding';

export const HRV_DURATION_MS = 180_000;

/** Each interval is compared with the median of this many around it. */
const MEDIAN_WINDOW_SIZE = 11;
/** An interval of about twice the median is a dropped beat, which is normal in a fit horse. */
const MIN_DROPPED_BEAT_RATIO = 1.7;
const MAX_DROPPED_BEAT_RATIO = 2.3;
const MAX_NORMAL_DEVIATION_RATIO = 0.25;
const MAX_ARTEFACT_RATIO = 0.1;
const MIN_COVERAGE_MS = 150_000;
const MIN_PAIR_COUNT = 30;
const MIN_SIGNAL_QUALITY_BEAT_COUNT = 5;
const SIGNAL_QUALITY_WINDOW_SIZE = 30;

export type BeatKind = 'normal' | 'dropped' | 'artefact';
export type HrvRejectionReason = 'artefacts' | 'coverage' | 'pairs';
export type SignalQuality = 'good' | 'fair' | 'poor';

export type HrvResult =
    | { isAccepted: true; rmssdMs: number; rejectionReason: null }
    | { isAccepted: false; rmssdMs: null; rejectionReason: HrvRejectionReason };

export function classifyBeats(intervalsMs: readonly number[]): BeatKind[] {
    const lastStartIndex = Math.max(0, intervalsMs.length - MEDIAN_WINDOW_SIZE);
    return intervalsMs.map((intervalMs, index) => {
        const centeredStartIndex = Math.max(0, index - (MEDIAN_WINDOW_SIZE - 1) / 2);
        const startIndex = Math.min(centeredStartIndex, lastStartIndex);
        const window = intervalsMs.slice(startIndex, startIndex + MEDIAN_WINDOW_SIZE);
        const ratio = intervalMs / median(window);
        if (ratio >= MIN_DROPPED_BEAT_RATIO && ratio <= MAX_DROPPED_BEAT_RATIO) {
            return 'dropped';
        }
        return Math.abs(ratio - 1) <= MAX_NORMAL_DEVIATION_RATIO ? 'normal' : 'artefact';
    });
}

function getArtefactRatio(kinds: readonly BeatKind[]): number {
    return kinds.filter((kind) => kind === 'artefact').length / kinds.length;
}

function rejectReading(rejectionReason: HrvRejectionReason): HrvResult {
    return { isAccepted: false, rmssdMs: null, rejectionReason };
}

/**
 * RMSSD of a 3-minute resting reading, over adjacent pairs of normal R-R intervals.
 *
 * @param gapIndexes The intervals that follow lost beats, and so do not pair with their predecessor.
 */
export function analyzeHrv(
    intervalsMs: readonly number[],
    gapIndexes: readonly number[] = [],
): HrvResult {
    const kinds = classifyBeats(intervalsMs);
    if (getArtefactRatio(kinds) > MAX_ARTEFACT_RATIO) {
        return rejectReading('artefacts');
    }
    if (sum([...intervalsMs]) < MIN_COVERAGE_MS) {
        return rejectReading('coverage');
    }
    const differencesMs = intervalsMs.flatMap((intervalMs, index) =>
        kinds[index] === 'normal' && kinds[index - 1] === 'normal' && !gapIndexes.includes(index)
            ? [intervalMs - intervalsMs[index - 1]]
            : [],
    );
    if (differencesMs.length < MIN_PAIR_COUNT) {
        return rejectReading('pairs');
    }
    const rmssdMs = roundTo(rootMeanSquare(differencesMs), 1);
    return { isAccepted: true, rmssdMs, rejectionReason: null };
}

/** The quality of the most recent beats; `poor` means that a reading like them would be rejected. */
export function getSignalQuality(intervalsMs: readonly number[]): SignalQuality | null {
    if (intervalsMs.length < MIN_SIGNAL_QUALITY_BEAT_COUNT) {
        return null;
    }
    const ratio = getArtefactRatio(classifyBeats(intervalsMs.slice(-SIGNAL_QUALITY_WINDOW_SIZE)));
    if (ratio > MAX_ARTEFACT_RATIO) {
        return 'poor';
    }
    return ratio > MAX_ARTEFACT_RATIO / 2 ? 'fair' : 'good';
}
