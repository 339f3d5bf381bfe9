import { median, sumSimple } from 'simple-statistics';

import { getDistanceM, interpolateCoordinate } from '../geo';

import type { AcceptedFix } from './fix-filter';

const MIN_DISPLACEMENT_M = 12;
const MIN_DISPLACEMENT_PER_ACCURACY_M = 1.5;
/** With white noise, two positions are this many mean deviations apart once in 10,000 fixes. */
const NOISE_BOUND_DEVIATION_COUNT = 4.4;
const DEVIATION_WINDOW_SIZE = 16;
/** A mean over fewer deviations would take the horse's first acceleration for noise. */
const MIN_MEAN_DEVIATION_COUNT = 4;
/** One wrong position raises three deviations, which must not reach the median. */
const MIN_MEDIAN_DEVIATION_COUNT = 7;

export interface PositionNoise {
    addFix(fix: AcceptedFix): void;
    /** A smaller displacement up to `fix` is not distinguishable from position noise. */
    getMinDisplacementM(fix: AcceptedFix): number;
    /** The bound of the speed error that noise gives a 1 s step; 0 until enough fixes are seen. */
    getSpeedNoiseMs(): number;
}

/** The distance of `middle` from uniform motion between its neighbours, scaled to 1 Hz fixes. */
function getDeviationM(first: AcceptedFix, middle: AcceptedFix, last: AcceptedFix): number {
    const beforeS = (middle.timeMs - first.timeMs) / 1000;
    const afterS = (last.timeMs - middle.timeMs) / 1000;
    const expected = interpolateCoordinate(first, last, beforeS / (beforeS + afterS));
    return getDistanceM(expected, middle) / Math.max(1, beforeS * afterS);
}

/** Measures the scatter of recent positions, which a receiver's reported accuracy can understate. */
export function createPositionNoise(): PositionNoise {
    const deviationsM: number[] = [];
    let first: AcceptedFix | null = null;
    let middle: AcceptedFix | null = null;

    return {
        addFix(fix) {
            if (first && middle && !middle.isJump && !fix.isJump) {
                deviationsM.push(getDeviationM(first, middle, fix));
                if (deviationsM.length > DEVIATION_WINDOW_SIZE) {
                    deviationsM.shift();
                }
            }
            first = middle;
            middle = fix;
        },
        getMinDisplacementM({ accuracyM }) {
            const deviationM =
                sumSimple(deviationsM) / Math.max(deviationsM.length, MIN_MEAN_DEVIATION_COUNT);
            return Math.max(
                MIN_DISPLACEMENT_M,
                MIN_DISPLACEMENT_PER_ACCURACY_M * accuracyM,
                NOISE_BOUND_DEVIATION_COUNT * deviationM,
            );
        },
        getSpeedNoiseMs: () =>
            deviationsM.length < MIN_MEDIAN_DEVIATION_COUNT
                ? 0
                : NOISE_BOUND_DEVIATION_COUNT * median(deviationsM),
    };
}
