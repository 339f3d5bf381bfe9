import sumBy from 'lodash/sumBy';

import { LIMBS, type Gait, type LimbPair } from '@/metrics/types';

import { classifyGait, type Footfalls, type Lead } from './gait';
import { LIMB_PAIRS, mapLimbs, PAIR_LIMBS } from './limbs';
import { pairStrides } from './paired-strides';
import {
    getMeanStrideRateHz,
    getStrideLengthM,
    getStridePeriodMs,
    STRIDE_RATE_WINDOW_MS,
    type Contact,
} from './stride-rate';

interface StrideBalance {
    pair: LimbPair;
    leftPercent: number;
    rightPercent: number;
}

export interface LiveStrideMetrics {
    strideRateHz: number | null;
    strideLenM: number | null;
    gait: Gait | null;
    lead: Lead | null;
    balance: StrideBalance | null;
}

interface StrideTracker {
    /** Strides must be in time order within each limb. */
    addStride(stride: Contact): void;
    getLiveMetrics(timeMs: number, speedMs: number | null): LiveStrideMetrics;
}

const BALANCE_STRIDE_COUNT = 10;
const MIN_BALANCE_STRIDE_COUNT = 3;
/** Twice the balance window, because contacts without a partner do not count. */
const RETAINED_STRIDE_COUNT = 2 * BALANCE_STRIDE_COUNT;
/** A limb without a hoof-on for this long is standing or lost. A walk stride arrives 1.5 s late. */
const STALE_AFTER_MS = 3500;
/** Gait uses the limbs whose latest hoof-on is within this many strides of the newest. */
const MAX_FOOTFALL_AGE_STRIDES = 2;

const NO_METRICS: LiveStrideMetrics = {
    strideRateHz: null,
    strideLenM: null,
    gait: null,
    lead: null,
    balance: null,
};

function getLatestTimeMs(contacts: Contact[]): number {
    return contacts.length === 0 ? -Infinity : contacts[contacts.length - 1].timeMs;
}

function getPeriodsSince(contacts: Contact[], startTimeMs: number): number[] {
    const periodsMs: number[] = [];
    for (let index = contacts.length - 1; index > 0; index--) {
        if (contacts[index].timeMs < startTimeMs) break;
        const periodMs = getStridePeriodMs(contacts[index - 1], contacts[index]);
        if (periodMs !== null) periodsMs.push(periodMs);
    }
    return periodsMs;
}

/** Keeps the last strides of each limb, so that time and memory are constant per call. */
export function createStrideTracker(): StrideTracker {
    const contactsByLimb = mapLimbs((): Contact[] => []);

    function getBalance(pair: LimbPair): StrideBalance | null {
        const strides = pairStrides(contactsByLimb, pair).slice(-BALANCE_STRIDE_COUNT);
        if (strides.length < MIN_BALANCE_STRIDE_COUNT) return null;
        const leftMs = sumBy(strides, (stride) => stride.left.contactMs);
        const rightMs = sumBy(strides, (stride) => stride.right.contactMs);
        const leftPercent = (100 * leftMs) / (leftMs + rightMs);
        return { pair, leftPercent, rightPercent: 100 - leftPercent };
    }

    function getFootfallsSince(startTimeMs: number): Footfalls {
        return LIMBS.map((limb) => {
            const timeMs = getLatestTimeMs(contactsByLimb[limb]);
            return timeMs >= startTimeMs ? timeMs : null;
        });
    }

    return {
        addStride(stride) {
            const contacts = contactsByLimb[stride.limb];
            contacts.push(stride);
            if (contacts.length > RETAINED_STRIDE_COUNT) contacts.shift();
        },

        getLiveMetrics(timeMs, speedMs) {
            const activeLimbs = LIMBS.filter(
                (limb) => timeMs - getLatestTimeMs(contactsByLimb[limb]) <= STALE_AFTER_MS,
            );
            if (activeLimbs.length === 0) return NO_METRICS;
            const newestTimeMs = Math.max(
                ...activeLimbs.map((limb) => getLatestTimeMs(contactsByLimb[limb])),
            );

            const strideRateHz = getMeanStrideRateHz(
                activeLimbs.flatMap((limb) =>
                    getPeriodsSince(contactsByLimb[limb], newestTimeMs - STRIDE_RATE_WINDOW_MS),
                ),
            );
            if (strideRateHz === null) return NO_METRICS;

            const periodMs = 1000 / strideRateHz;
            const classification = classifyGait(
                periodMs,
                getFootfallsSince(newestTimeMs - MAX_FOOTFALL_AGE_STRIDES * periodMs),
            );
            const balancePair = LIMB_PAIRS.find((pair) =>
                Object.values(PAIR_LIMBS[pair]).every((limb) => activeLimbs.includes(limb)),
            );
            return {
                strideRateHz,
                strideLenM: getStrideLengthM(speedMs, strideRateHz),
                gait: classification?.gait ?? null,
                lead: classification?.lead ?? null,
                balance: balancePair ? getBalance(balancePair) : null,
            };
        },
    };
}
