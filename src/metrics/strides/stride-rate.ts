import type { StrideEvent } from '@/metrics/types';

import { groupByLimb } from './limbs';

export type Contact = Pick<StrideEvent, 'limb' | 'timeMs' | 'contactMs'>;

/** Returns the stride rate in Hz around `timeMs`. */
export type StrideRateLookup = (timeMs: number) => number | null;

/** 3.1 strides a second, above the rate of any racehorse. */
export const MIN_STRIDE_PERIOD_MS = 320;
/** Swing lasts 300 to 500 ms at every gait, so a longer one contains an undetected stride. */
const MAX_SWING_MS = 650;
/** Periods further than this fraction from their median are stumbles or changes of lead. */
const MAX_PERIOD_DEVIATION = 0.15;
/** A stride rate is the mean over this duration. */
export const STRIDE_RATE_WINDOW_MS = 2500;
const MIN_PERIOD_COUNT = 2;
/** The lookup divides the window into a central bin and this many on each side. */
const BIN_RADIUS = 2;
const BIN_MS = STRIDE_RATE_WINDOW_MS / (2 * BIN_RADIUS + 1);

/** Returns the time between two contacts of one limb, or `null` unless they are successive. */
export function getStridePeriodMs(contact: Contact, nextContact: Contact): number | null {
    const periodMs = nextContact.timeMs - contact.timeMs;
    const maxPeriodMs = contact.contactMs + Math.max(MAX_SWING_MS, contact.contactMs);
    return periodMs >= MIN_STRIDE_PERIOD_MS && periodMs <= maxPeriodMs ? periodMs : null;
}

export function getMeanStrideRateHz(periodsMs: number[]): number | null {
    if (periodsMs.length < MIN_PERIOD_COUNT) return null;
    const sortedPeriodsMs = new Float64Array(periodsMs).sort();
    const medianMs = sortedPeriodsMs[Math.floor(periodsMs.length / 2)];
    const maxDeviationMs = MAX_PERIOD_DEVIATION * medianMs;
    let sumMs = 0;
    let count = 0;
    for (let index = 0; index < periodsMs.length; index++) {
        const deviationMs = periodsMs[index] - medianMs;
        if (deviationMs <= maxDeviationMs && deviationMs >= -maxDeviationMs) {
            sumMs += periodsMs[index];
            count += 1;
        }
    }
    return count < MIN_PERIOD_COUNT ? null : (1000 * count) / sumMs;
}

export function getStrideLengthM(
    speedMs: number | null,
    strideRateHz: number | null,
): number | null {
    return speedMs === null || speedMs <= 0 || strideRateHz === null
        ? null
        : speedMs / strideRateHz;
}

/** @param strides In any order. */
export function createStrideRateLookup(strides: readonly Contact[]): StrideRateLookup {
    const periodsByBin = new Map<number, number[]>();
    for (const contacts of Object.values(groupByLimb(strides))) {
        for (let index = 1; index < contacts.length; index++) {
            const periodMs = getStridePeriodMs(contacts[index - 1], contacts[index]);
            if (periodMs === null) continue;
            const bin = Math.round((contacts[index].timeMs - periodMs / 2) / BIN_MS);
            const periodsMs = periodsByBin.get(bin);
            if (periodsMs) periodsMs.push(periodMs);
            else periodsByBin.set(bin, [periodMs]);
        }
    }

    return (timeMs) => {
        const centerBin = Math.round(timeMs / BIN_MS);
        let periodsMs: number[] = [];
        for (let bin = centerBin - BIN_RADIUS; bin <= centerBin + BIN_RADIUS; bin++) {
            periodsMs = periodsMs.concat(periodsByBin.get(bin) ?? []);
        }
        return getMeanStrideRateHz(periodsMs);
    };
}
