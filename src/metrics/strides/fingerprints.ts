import round from 'lodash/round';
import times from 'lodash/times';
import unzip from 'lodash/unzip';
import { median } from 'simple-statistics';

import {
    LIMBS,
    type Limb,
    type LimbFingerprint,
    type StrideEvent,
    type SymmetryAssessment,
} from '@/metrics/types';

import { getMedianContactMs } from './median-contact';

const MAX_RING_COUNT = 6;
const MIN_RING_STRIDE_COUNT = 5;
/** A larger group is sampled evenly, which bounds the time from Stop to Summary. */
const MAX_RING_STRIDE_COUNT = 15;
/** Above this fraction of saturated strides, a median load is only a lower bound. */
const MAX_SATURATED_FRACTION = 0.2;
const USUAL_SESSION_COUNT = 10;
const MIN_USUAL_SESSION_COUNT = 3;

function getMedianCurve(curves: number[][]): number[] {
    return unzip(curves).map((values) => round(median(values), 2));
}

function buildRing(strides: StrideEvent[]): number[] {
    const step = Math.ceil(strides.length / MAX_RING_STRIDE_COUNT);
    return getMedianCurve(
        strides
            .filter((_, index) => index % step === 0)
            .map(({ loadCurve, peakLoadG }) =>
                loadCurve.map((percent) => (percent * peakLoadG) / 100),
            ),
    );
}

export function isLoadSaturated(strides: StrideEvent[]): boolean {
    const saturatedCount = strides.filter((stride) => stride.isSaturated).length;
    return saturatedCount / strides.length > MAX_SATURATED_FRACTION;
}

/** @param strides At least `MIN_RING_STRIDE_COUNT` strides of one limb, in time order. */
export function buildFingerprint(strides: StrideEvent[]): LimbFingerprint {
    const ringCount = Math.min(MAX_RING_COUNT, Math.floor(strides.length / MIN_RING_STRIDE_COUNT));
    const getRingStart = (ringIndex: number): number =>
        Math.round((ringIndex * strides.length) / ringCount);
    return {
        limb: strides[0].limb,
        contactMs: round(getMedianContactMs(strides.map((stride) => stride.contactMs)), 2),
        peakLoadG: round(median(strides.map((stride) => stride.peakLoadG)), 3),
        isSaturated: isLoadSaturated(strides),
        rings: times(ringCount, (ringIndex) =>
            buildRing(strides.slice(getRingStart(ringIndex), getRingStart(ringIndex + 1))),
        ),
    };
}

/** Returns the limb's median load curve in g. */
function getFingerprintCurve(fingerprint: LimbFingerprint): number[] {
    return getMedianCurve(fingerprint.rings);
}

/**
 * Returns the horse's usual load curve in g for each limb with enough history. Only assessments
 * at the gait of `current` count, because load at gallop is not comparable with load at trot.
 *
 * @param earlier The horse's earlier assessments, oldest first.
 */
export function getUsualCurves(
    current: SymmetryAssessment,
    earlier: readonly SymmetryAssessment[],
): Partial<Record<Limb, number[]>> {
    const fingerprints = earlier
        .filter((assessment) => (assessment.basis === 'gallop') === (current.basis === 'gallop'))
        .flatMap((assessment) => assessment.fingerprints);
    const usualCurves: Partial<Record<Limb, number[]>> = {};
    for (const limb of LIMBS) {
        const curves = fingerprints
            .filter((fingerprint) => fingerprint.limb === limb)
            .slice(-USUAL_SESSION_COUNT)
            .map(getFingerprintCurve);
        if (curves.length >= MIN_USUAL_SESSION_COUNT) usualCurves[limb] = getMedianCurve(curves);
    }
    return usualCurves;
}
