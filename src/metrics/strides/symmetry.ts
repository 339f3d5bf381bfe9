import mapValues from 'lodash/mapValues';
import round from 'lodash/round';

import type {
    Limb,
    LimbPair,
    StrideEvent,
    SymmetryAssessment,
    SymmetryComparison,
    TimeRange,
} from '@/metrics/types';

import { buildFingerprint, isLoadSaturated } from './fingerprints';
import { groupByLimb, LIMB_PAIRS, PAIR_LIMBS } from './limbs';
import { classifyStrides, type ClassifiedStride } from './paired-strides';

interface SymmetryInput {
    /** In any order. */
    strides: readonly StrideEvent[];
    getSpeedMs: (timeMs: number) => number | null;
    fastestEffort: TimeRange | null;
}

/** What was compared for a pair of limbs, or why it was not. */
export type PairCoverage = 'assessed' | 'loadSaturated' | 'missingSensor' | 'needsTrot';

type Stride = ClassifiedStride<StrideEvent>;
type StridesByPair = Record<LimbPair, Stride[]>;

const MIN_STRIDE_COUNT = 20;
/** Above this speed, a sound horse's lead and non-lead forelimbs differ by about 3%. */
const MIN_GALLOP_SPEED_MS = 11;

function compareSides(
    pair: LimbPair,
    measure: SymmetryComparison['measure'],
    left: number,
    right: number,
): SymmetryComparison {
    const indexPercent = round((100 * Math.abs(left - right)) / ((left + right) / 2), 1);
    return { pair, measure, left, right, indexPercent };
}

function assessPair(
    pair: LimbPair,
    strides: Stride[],
): Pick<SymmetryAssessment, 'comparisons' | 'fingerprints'> {
    const leftStrides = strides.map((stride) => stride.left);
    const rightStrides = strides.map((stride) => stride.right);
    const left = buildFingerprint(leftStrides);
    const right = buildFingerprint(rightStrides);
    const comparisons = [compareSides(pair, 'contact', left.contactMs, right.contactMs)];
    const hasLoad = left.peakLoadG + right.peakLoadG > 0;
    if (hasLoad && !isLoadSaturated([...leftStrides, ...rightStrides])) {
        comparisons.push(compareSides(pair, 'load', left.peakLoadG, right.peakLoadG));
    }
    return { comparisons, fingerprints: [left, right] };
}

function selectLargestIndex<Item extends { indexPercent: number }>(items: Item[]): Item {
    return items.reduce((largest, item) =>
        item.indexPercent > largest.indexPercent ? item : largest,
    );
}

function assessBasis(
    basis: SymmetryAssessment['basis'],
    stridesByPair: StridesByPair,
): SymmetryAssessment | null {
    const results = LIMB_PAIRS.filter((pair) => stridesByPair[pair].length >= MIN_STRIDE_COUNT).map(
        (pair) => assessPair(pair, stridesByPair[pair]),
    );
    if (results.length === 0) return null;
    const comparisons = results.flatMap((result) => result.comparisons);
    const { pair, left, right, indexPercent } = selectLargestIndex(comparisons);
    return {
        basis,
        strideCount: stridesByPair[pair].length,
        indexPercent,
        affectedLimb: left <= right ? PAIR_LIMBS[pair].left : PAIR_LIMBS[pair].right,
        comparisons,
        fingerprints: results.flatMap((result) => result.fingerprints),
    };
}

function filterStrides(
    stridesByPair: StridesByPair,
    isIncluded: (stride: Stride) => boolean,
): StridesByPair {
    return mapValues(stridesByPair, (strides) => strides.filter(isIncluded));
}

/** A long sound warm-up would hide a horse that pulls up lame, so the worse trot counts. */
function assessTrotAroundEffort(trot: StridesByPair, effort: TimeRange): SymmetryAssessment | null {
    const before = filterStrides(trot, (stride) => stride.left.timeMs < effort.startTimeMs);
    const after = filterStrides(trot, (stride) => stride.left.timeMs > effort.endTimeMs);
    const assessments = [
        assessBasis('trotBeforeEffort', before),
        assessBasis('trotAfterEffort', after),
    ].filter((assessment) => assessment !== null);
    return assessments.length === 0 ? null : selectLargestIndex(assessments);
}

/**
 * Compares left with right over the strides at which a sound horse is symmetric: the trot, or
 * without one the forelimbs at a fast gallop. Returns `null` when there are too few of either.
 */
export function assessSymmetry({
    strides,
    getSpeedMs,
    fastestEffort,
}: SymmetryInput): SymmetryAssessment | null {
    const stridesByLimb = groupByLimb(strides);
    const fore = classifyStrides(stridesByLimb, 'fore');
    const hind = classifyStrides(stridesByLimb, 'hind');
    const trot = filterStrides({ fore, hind }, (stride) => stride.gait === 'trot');
    const isFastGallop = ({ gait, left }: Stride): boolean =>
        gait !== 'walk' && gait !== 'trot' && (getSpeedMs(left.timeMs) ?? 0) > MIN_GALLOP_SPEED_MS;

    return (
        (fastestEffort && assessTrotAroundEffort(trot, fastestEffort)) ??
        assessBasis('trot', trot) ??
        assessBasis('gallop', { fore: fore.filter(isFastGallop), hind: [] })
    );
}

/** Returns the comparison that set the assessment's index. */
export function getDecidingComparison(assessment: SymmetryAssessment): SymmetryComparison {
    return selectLargestIndex(assessment.comparisons);
}

/** @param recordedLimbs The limbs that have a stride in the session. */
export function getSymmetryCoverage(
    assessment: SymmetryAssessment | null,
    recordedLimbs: readonly Limb[],
): Record<LimbPair, PairCoverage> {
    function getPairCoverage(pair: LimbPair): PairCoverage {
        const measures = (assessment?.comparisons ?? [])
            .filter((comparison) => comparison.pair === pair)
            .map((comparison) => comparison.measure);
        if (measures.length > 0) return measures.includes('load') ? 'assessed' : 'loadSaturated';
        const { left, right } = PAIR_LIMBS[pair];
        const hasBothSensors = recordedLimbs.includes(left) && recordedLimbs.includes(right);
        return hasBothSensors ? 'needsTrot' : 'missingSensor';
    }
    return { fore: getPairCoverage('fore'), hind: getPairCoverage('hind') };
}
