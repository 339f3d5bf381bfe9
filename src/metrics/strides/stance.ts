import clamp from 'lodash/clamp';

import { MIN_EVENT_SCORE, type LimbSignal } from './limb-signal';

/** Fractional sample indexes. */
export interface Stance {
    hoofOnIndex: number;
    hoofOffIndex: number;
}

interface Peak {
    index: number;
    score: number;
}

/** The shortest contact of a racehorse is about 60 ms. */
const MIN_CONTACT_MS = 38;
/** Stance takes at least this fraction of the time between two forward swings. */
const MIN_CONTACT_FRACTION = 0.15;
/** The third difference responds to an event for this many lags. */
const RESPONSE_LAG_COUNT = 3;
/** An event begins where its response reaches this fraction of its peak. */
const ONSET_FRACTION = 0.25;
/** A weak response must also leave the noise, or else reach this larger fraction of its peak. */
const RATE_ERROR_NOISE_DEG_PER_S = 35;
const WEAK_ONSET_FRACTION = 0.7;

/** Returns how many samples `findStance` reads on each side of its range. */
export function getStanceMargin({ lag }: LimbSignal): number {
    return (RESPONSE_LAG_COUNT + 2) * lag;
}

/** Returns the indexes at which the limb stops and resumes rotating forward. */
function findReversals({ rate, mask }: LimbSignal, startIndex: number, endIndex: number): number[] {
    let stopIndex = startIndex;
    while (stopIndex < endIndex && rate[stopIndex & mask] > 0) stopIndex += 1;
    let resumeIndex = endIndex;
    while (resumeIndex > stopIndex && rate[(resumeIndex - 1) & mask] > 0) resumeIndex -= 1;
    return [stopIndex, resumeIndex];
}

/** Returns the strongest event of a range or, where there is only noise, a reversal within it. */
function findPeak(
    { eventScore, mask }: LimbSignal,
    startIndex: number,
    endIndex: number,
    reversalIndexes: number[],
): Peak | null {
    let peakIndex = reversalIndexes.find((index) => index >= startIndex && index < endIndex);
    let peakScore = MIN_EVENT_SCORE;
    for (let index = startIndex; index < endIndex; index++) {
        const score = eventScore[index & mask];
        if (score > peakScore) {
            peakIndex = index;
            peakScore = score;
        }
    }
    return peakIndex === undefined ? null : { index: peakIndex, score: peakScore };
}

/** Interpolates where the gyroscope's response begins, because impact leaves the limb ringing. */
function timeHoofOn({ rateError, lag, mask }: LimbSignal, peak: Peak): number {
    const startIndex = peak.index - RESPONSE_LAG_COUNT * lag;
    let maxError = 0;
    for (let index = startIndex; index <= peak.index + lag; index++) {
        maxError = Math.max(maxError, rateError[index & mask]);
    }
    const threshold = clamp(
        RATE_ERROR_NOISE_DEG_PER_S,
        ONSET_FRACTION * maxError,
        WEAK_ONSET_FRACTION * maxError,
    );
    let index = startIndex;
    while (rateError[index & mask] < threshold) index += 1;
    if (index === startIndex) return index;
    const error = rateError[index & mask];
    return index - (error - threshold) / (error - rateError[(index - 1) & mask]);
}

/** Takes the centroid of the gyroscope's response, less the delay of the third difference. */
function timeHoofOff({ rateError, lag, mask }: LimbSignal, peak: Peak): number {
    let centerIndex = peak.index;
    for (let index = peak.index - lag; index <= peak.index + lag; index++) {
        if (rateError[index & mask] > rateError[centerIndex & mask]) centerIndex = index;
    }
    const delay = (RESPONSE_LAG_COUNT * lag) / 2;
    let errorSum = 0;
    let momentSum = 0;
    for (let offset = -Math.floor(delay); offset <= delay; offset++) {
        const error = rateError[(centerIndex + offset) & mask];
        errorSum += error;
        momentSum += error * offset;
    }
    return centerIndex + (errorSum === 0 ? 0 : momentSum / errorSum) - delay;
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
    const minContactSampleCount = Math.round(
        Math.max(
            MIN_CONTACT_MS / signal.samplePeriodMs,
            MIN_CONTACT_FRACTION * (endIndex - startIndex),
        ),
    );
    const searchEndIndex = endIndex + 2 * signal.lag;
    const reversals = findReversals(signal, startIndex, endIndex);
    const strongest = findPeak(signal, startIndex, searchEndIndex, reversals);
    if (strongest === null) return null;
    const earlier = findPeak(
        signal,
        startIndex,
        strongest.index - minContactSampleCount + 1,
        reversals,
    );
    const later = findPeak(
        signal,
        strongest.index + minContactSampleCount,
        searchEndIndex,
        reversals,
    );
    const isHoofOnStrongest = (later?.score ?? 0) >= (earlier?.score ?? 0);
    const hoofOn = isHoofOnStrongest ? strongest : earlier;
    const hoofOff = isHoofOnStrongest ? later : strongest;
    if (hoofOn === null || hoofOff === null) return null;

    const hoofOnIndex = timeHoofOn(signal, hoofOn);
    const hoofOffIndex = timeHoofOff(signal, hoofOff);
    return hoofOffIndex - hoofOnIndex < minContactSampleCount
        ? null
        : { hoofOnIndex, hoofOffIndex };
}
