import { roundTo } from './rounding';
import { DISTANCE_EPSILON_M, measureSpan, type Trace } from './trace/trace';
import type { Sectional, SessionBreakdown, UnitSystem } from './types';

/** A remainder of at least this share of a sectional counts at Stop: 190 of 200 m. */
const MIN_REMAINDER_RATIO = 0.95;

function measureSectional(trace: Trace, index: number, lengthM: number): Sectional {
    const startDistanceM = index * lengthM;
    const endDistanceM = Math.min(startDistanceM + lengthM, trace[trace.length - 1].distanceM);
    const span = measureSpan(trace, startDistanceM, endDistanceM);
    const rawS = roundTo((span.durationS * lengthM) / (endDistanceM - startDistanceM), 2);
    return {
        index,
        distanceM: roundTo(startDistanceM + lengthM, 3),
        endTimeMs: span.endTimeMs,
        rawS,
        adjustedS: rawS,
        bearingDeg: span.bearingDeg,
        isEstimated: span.isEstimated,
    };
}

/**
 * Appends the sectionals that `trace` has completed since `sectionals` was computed, and with
 * `isFinal` the remainder. Returns the same array when there are none.
 */
export function extendSectionals(
    sectionals: Sectional[],
    trace: Trace,
    lengthM: number,
    isFinal: boolean,
): Sectional[] {
    const distanceM = (trace.at(-1)?.distanceM ?? 0) + DISTANCE_EPSILON_M;
    const count = Math.floor(distanceM / lengthM + (isFinal ? 1 - MIN_REMAINDER_RATIO : 0));
    if (count <= sectionals.length) {
        return sectionals;
    }
    const extended = [...sectionals];
    while (extended.length < count) {
        extended.push(measureSectional(trace, extended.length, lengthM));
    }
    return extended;
}

export function getSectionals(trace: Trace, lengthM: number): Sectional[] {
    return extendSectionals([], trace, lengthM, true);
}

/** The sectionals of 200 m or of one furlong, as `units` requires. */
export function selectSectionals(
    { sectionals, furlongSectionals }: Pick<SessionBreakdown, 'sectionals' | 'furlongSectionals'>,
    units: UnitSystem,
): Sectional[] {
    return units === 'metric' ? sectionals : furlongSectionals;
}
