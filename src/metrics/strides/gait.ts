import type { Gait } from '@/metrics/types';

export type Lead = 'left' | 'right';

interface GaitClassification {
    gait: Gait;
    /** `null` at walk and trot, and without a left and a right limb of one pair. */
    lead: Lead | null;
}

/** Hoof-on times of LF, RF, LH and RH from the same or adjacent strides; `null` if unobserved. */
export type Footfalls = readonly (number | null)[];

interface GaitPattern extends GaitClassification {
    periodMs: number;
    /** Hoof-on of LF, RF, LH and RH as fractions of the stride. */
    phases: number[];
}

const GAIT_PATTERNS: GaitPattern[] = [
    { gait: 'walk', lead: null, periodMs: 1200, phases: [0.25, 0.75, 0, 0.5] },
    { gait: 'trot', lead: null, periodMs: 730, phases: [0, 0.5, 0.5, 0] },
    { gait: 'canter', lead: 'left', periodMs: 560, phases: [0.5, 0.24, 0.22, 0] },
    { gait: 'canter', lead: 'right', periodMs: 560, phases: [0.24, 0.5, 0, 0.22] },
    { gait: 'gallop', lead: 'left', periodMs: 440, phases: [0.5, 0.32, 0.16, 0] },
    { gait: 'gallop', lead: 'right', periodMs: 440, phases: [0.32, 0.5, 0, 0.16] },
];

const LOG_PERIODS = GAIT_PATTERNS.map(({ periodMs }) => Math.log(periodMs));

/** Variance of a limb's phase within one gait. */
const PHASE_VARIANCE = 0.06 ** 2;
/** Variance of the logarithm of the stride period within one gait. */
const LOG_PERIOD_VARIANCE = 0.12 ** 2;
/** Squared standard deviations from the nearest pattern beyond which the gait is unknown. */
const MAX_PATTERN_DISTANCE = 25;

function getPhaseDistance({ phases }: GaitPattern, periodMs: number, footfalls: Footfalls): number {
    let referencePhase: number | null = null;
    let errorSum = 0;
    let squaredErrorSum = 0;
    let limbCount = 0;
    for (let index = 0; index < phases.length; index++) {
        const timeMs = footfalls[index];
        if (timeMs === null) continue;
        const phase = timeMs / periodMs - phases[index];
        referencePhase ??= phase;
        const error = phase - referencePhase - Math.round(phase - referencePhase);
        errorSum += error;
        squaredErrorSum += error * error;
        limbCount += 1;
    }
    // The stride has no fixed origin, so only the errors around their mean count.
    return (squaredErrorSum - (errorSum * errorSum) / limbCount) / PHASE_VARIANCE;
}

/**
 * Returns the gait whose footfall pattern and stride period are nearest, or `null` when none is
 * near. With one limb in `footfalls`, the period alone decides.
 */
export function classifyGait(periodMs: number, footfalls: Footfalls): GaitClassification | null {
    let nearest: GaitPattern | null = null;
    let nearestDistance = MAX_PATTERN_DISTANCE;
    const logPeriod = Math.log(periodMs);
    for (let index = 0; index < GAIT_PATTERNS.length; index++) {
        const pattern = GAIT_PATTERNS[index];
        const periodError = logPeriod - LOG_PERIODS[index];
        const periodDistance = (periodError * periodError) / LOG_PERIOD_VARIANCE;
        if (periodDistance >= nearestDistance) continue;
        const distance = periodDistance + getPhaseDistance(pattern, periodMs, footfalls);
        if (distance < nearestDistance) {
            nearest = pattern;
            nearestDistance = distance;
        }
    }
    if (nearest === null) return null;
    const hasForePair = footfalls[0] !== null && footfalls[1] !== null;
    const hasHindPair = footfalls[2] !== null && footfalls[3] !== null;
    return { gait: nearest.gait, lead: hasForePair || hasHindPair ? nearest.lead : null };
}
