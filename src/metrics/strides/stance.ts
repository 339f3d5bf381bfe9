import { SIGNAL_CAPACITY, type LimbSignal } from './limb-signal';

/** Fractional sample indexes. */
export interface Stance {
    hoofOnIndex: number;
    hoofOffIndex: number;
}

/** The shortest contact of a racehorse is about 60 ms. */
const MIN_CONTACT_MS = 42;
/** Stance takes at least this fraction of the time between two forward swings. */
const MIN_CONTACT_FRACTION = 0.2;
/** An event's response peaks within this many difference lags of its onset. */
const RESPONSE_LAG_COUNT = 3;
/** An event begins where its response reaches this fraction of its peak. */
const ONSET_FRACTION = 0.25;
/** Noise levels, which keep one silent instrument from cancelling the other. */
const SQUARED_RATE_NOISE = 20 ** 2;
const SHOCK_NOISE = 1;
/** Where no event scores above this, the nearest reversal of rotation is used instead. */
const MIN_EVENT_SCORE = 10 * SQUARED_RATE_NOISE * SHOCK_NOISE;

/** Returns how many samples `findStance` reads on each side of its range. */
export function getStanceMargin({ lag }: LimbSignal): number {
    return (RESPONSE_LAG_COUNT + 1) * lag;
}

/** Returns how far the rate departs from the parabola through its three preceding values. */
function getRateError({ rate, lag, mask }: LimbSignal, index: number): number {
    return Math.abs(
        rate[index & mask] -
            3 * (rate[(index - lag) & mask] - rate[(index - 2 * lag) & mask]) -
            rate[(index - 3 * lag) & mask],
    );
}

const eventScores = new Float32Array(SIGNAL_CAPACITY);

/** Scores each sample by how abruptly both rotation and acceleration change at it. */
function scoreEvents(
    { rate, shock, lag, mask }: LimbSignal,
    startIndex: number,
    endIndex: number,
): void {
    for (let index = startIndex; index < endIndex; index++) {
        // `getRateError`, inlined because this loop runs for most samples.
        const error =
            rate[index & mask] -
            3 * (rate[(index - lag) & mask] - rate[(index - 2 * lag) & mask]) -
            rate[(index - 3 * lag) & mask];
        eventScores[index & mask] =
            (error * error + SQUARED_RATE_NOISE) * (shock[index & mask] + SHOCK_NOISE);
    }
}

/** Raises the scores where the limb stops and resumes rotating forward. */
function scoreReversals({ rate, mask }: LimbSignal, startIndex: number, endIndex: number): void {
    let stopIndex = startIndex;
    while (stopIndex < endIndex && rate[stopIndex & mask] > 0) stopIndex += 1;
    let resumeIndex = endIndex;
    while (resumeIndex > stopIndex && rate[(resumeIndex - 1) & mask] > 0) resumeIndex -= 1;
    eventScores[stopIndex & mask] += MIN_EVENT_SCORE;
    eventScores[resumeIndex & mask] += MIN_EVENT_SCORE;
}

function findPeak(
    { mask }: LimbSignal,
    startIndex: number,
    endIndex: number,
): { index: number; score: number } {
    let peakIndex = startIndex;
    let peakScore = 0;
    for (let index = startIndex; index < endIndex; index++) {
        const score = eventScores[index & mask];
        if (score > peakScore) {
            peakIndex = index;
            peakScore = score;
        }
    }
    return { index: peakIndex, score: peakScore };
}

/** Interpolates the moment at which the gyroscope began the response that peaks at `peakIndex`. */
function findOnset(signal: LimbSignal, peakIndex: number): number {
    const startIndex = peakIndex - RESPONSE_LAG_COUNT * signal.lag;
    const errors: number[] = [];
    for (let index = startIndex; index <= peakIndex + signal.lag; index++) {
        errors.push(getRateError(signal, index));
    }
    const threshold = ONSET_FRACTION * Math.max(...errors);
    const offset = errors.findIndex((error) => error >= threshold);
    if (offset === 0) return startIndex;
    return (
        startIndex + offset - (errors[offset] - threshold) / (errors[offset] - errors[offset - 1])
    );
}

/**
 * Finds the stance between the forward swings that end at `startIndex` and begin at `endIndex`.
 *
 * A free limb moves smoothly, and so does one that vaults over a planted hoof. The two changes
 * between those states are the most abrupt events of the range.
 */
export function findStance(
    signal: LimbSignal,
    startIndex: number,
    endIndex: number,
): Stance | null {
    const minContactSamples = Math.round(
        Math.max(
            MIN_CONTACT_MS / signal.samplePeriodMs,
            MIN_CONTACT_FRACTION * (endIndex - startIndex),
        ),
    );
    const searchEndIndex = endIndex + RESPONSE_LAG_COUNT * signal.lag;
    scoreEvents(signal, startIndex, searchEndIndex);
    scoreReversals(signal, startIndex, endIndex);
    const strongest = findPeak(signal, startIndex, searchEndIndex);
    const earlier = findPeak(signal, startIndex, strongest.index - minContactSamples + 1);
    const later = findPeak(signal, strongest.index + minContactSamples, searchEndIndex);
    if (earlier.score === 0 && later.score === 0) return null;

    const [hoofOn, hoofOff] =
        later.score >= earlier.score ? [strongest, later] : [earlier, strongest];
    const hoofOnIndex = findOnset(signal, hoofOn.index);
    const hoofOffIndex = findOnset(signal, hoofOff.index);
    return hoofOffIndex - hoofOnIndex < minContactSamples ? null : { hoofOnIndex, hoofOffIndex };
}
