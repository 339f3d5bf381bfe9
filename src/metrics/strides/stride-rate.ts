import sortedIndex from 'lodash/sortedIndex';
import { mean, median } from 'simple-statistics';

import type { StrideEvent } from '@/metrics/types';

import { groupByLimb } from './limbs';

export type Contact = Pick<StrideEvent, 'limb' | 'timeMs' | 'contactMs'>;

/** 3.1 strides a second, above the rate of any racehorse. */
export const MIN_STRIDE_PERIOD_MS = 320;
/** Swing lasts 300 to 500 ms at every gait, so a longer one contains an undetected stride. */
const MAX_SWING_MS = 650;
/** Periods further than this fraction from their median are stumbles or changes of lead. */
const MAX_PERIOD_DEVIATION = 0.15;
/** A stride rate is the mean over this duration. */
export const STRIDE_RATE_WINDOW_MS = 2500;
const MIN_PERIOD_COUNT = 2;

/** Returns the time between two contacts of one limb, or `null` unless they are successive. */
export function getStridePeriodMs(contact: Contact, nextContact: Contact): number | null {
    const periodMs = nextContact.timeMs - contact.timeMs;
    const maxPeriodMs = contact.contactMs + Math.max(MAX_SWING_MS, contact.contactMs);
    return periodMs >= MIN_STRIDE_PERIOD_MS && periodMs <= maxPeriodMs ? periodMs : null;
}

export function getMeanStrideRateHz(periodsMs: number[]): number | null {
    if (periodsMs.length < MIN_PERIOD_COUNT) return null;
    const medianMs = median(periodsMs);
    const regularPeriodsMs = periodsMs.filter(
        (periodMs) => Math.abs(periodMs - medianMs) <= MAX_PERIOD_DEVIATION * medianMs,
    );
    return regularPeriodsMs.length < MIN_PERIOD_COUNT ? null : 1000 / mean(regularPeriodsMs);
}

export function getStrideLengthM(
    speedMs: number | null,
    strideRateHz: number | null,
): number | null {
    return speedMs === null || speedMs <= 0 || strideRateHz === null
        ? null
        : speedMs / strideRateHz;
}

/** Returns a function that gives the stride rate in Hz around a time. `strides` has any order. */
export function createStrideRateLookup(
    strides: readonly Contact[],
): (timeMs: number) => number | null {
    const periods: { midTimeMs: number; periodMs: number }[] = [];
    for (const contacts of Object.values(groupByLimb(strides))) {
        for (let index = 1; index < contacts.length; index++) {
            const periodMs = getStridePeriodMs(contacts[index - 1], contacts[index]);
            if (periodMs !== null) {
                periods.push({ midTimeMs: contacts[index].timeMs - periodMs / 2, periodMs });
            }
        }
    }
    periods.sort((a, b) => a.midTimeMs - b.midTimeMs);
    const midTimesMs = periods.map((period) => period.midTimeMs);
    const periodsMs = periods.map((period) => period.periodMs);

    return (timeMs) =>
        getMeanStrideRateHz(
            periodsMs.slice(
                sortedIndex(midTimesMs, timeMs - STRIDE_RATE_WINDOW_MS / 2),
                sortedIndex(midTimesMs, timeMs + STRIDE_RATE_WINDOW_MS / 2),
            ),
        );
}
