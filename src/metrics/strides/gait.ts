import { LIMBS, type Gait, type Limb } from '@/metrics/types';

export type Lead = 'left' | 'right';

export interface GaitClassification {
    gait: Gait;
    /** `null` at walk and trot, and without a left and a right limb of one pair. */
    lead: Lead | null;
}

/** One hoof-on time per observed limb, all from the same or adjacent strides. */
export type Footfalls = Partial<Record<Limb, number>>;

interface GaitPattern extends GaitClassification {
    periodMs: number;
    /** Hoof-on of each limb as a fraction of the stride. */
    phases: Record<Limb, number>;
}

const GAIT_PATTERNS: GaitPattern[] = [
    { gait: 'walk', lead: null, periodMs: 1200, phases: { LH: 0, LF: 0.25, RH: 0.5, RF: 0.75 } },
    { gait: 'trot', lead: null, periodMs: 730, phases: { LF: 0, RH: 0, RF: 0.5, LH: 0.5 } },
    { gait: 'canter', lead: 'left', periodMs: 560, phases: { RH: 0, LH: 0.22, RF: 0.24, LF: 0.5 } },
    {
        gait: 'canter',
        lead: 'right',
        periodMs: 560,
        phases: { LH: 0, RH: 0.22, LF: 0.24, RF: 0.5 },
    },
    { gait: 'gallop', lead: 'left', periodMs: 440, phases: { RH: 0, LH: 0.16, RF: 0.32, LF: 0.5 } },
    {
        gait: 'gallop',
        lead: 'right',
        periodMs: 440,
        phases: { LH: 0, RH: 0.16, LF: 0.32, RF: 0.5 },
    },
];

/** Standard deviation of a limb's phase within one gait, as a fraction of the stride. */
const PHASE_DEVIATION = 0.06;
/** Standard deviation of the logarithm of the stride period within one gait. */
const LOG_PERIOD_DEVIATION = 0.12;
/** Squared standard deviations from the nearest pattern beyond which the gait is unknown. */
const MAX_PATTERN_DISTANCE = 25;

function getPatternDistance(pattern: GaitPattern, periodMs: number, footfalls: Footfalls): number {
    let referencePhase: number | null = null;
    let errorSum = 0;
    let squaredErrorSum = 0;
    let limbCount = 0;
    for (const limb of LIMBS) {
        const timeMs = footfalls[limb];
        if (timeMs === undefined) continue;
        const phase = timeMs / periodMs - pattern.phases[limb];
        referencePhase ??= phase;
        const error = phase - referencePhase - Math.round(phase - referencePhase);
        errorSum += error;
        squaredErrorSum += error * error;
        limbCount += 1;
    }
    // The stride has no fixed origin, so only the errors around their mean count.
    const phaseDistance = (squaredErrorSum - errorSum ** 2 / limbCount) / PHASE_DEVIATION ** 2;
    return phaseDistance + (Math.log(periodMs / pattern.periodMs) / LOG_PERIOD_DEVIATION) ** 2;
}

/**
 * Returns the gait whose footfall pattern and stride period are nearest, or `null` when none is
 * near. With one limb in `footfalls`, the period alone decides.
 */
export function classifyGait(periodMs: number, footfalls: Footfalls): GaitClassification | null {
    let nearest: GaitPattern | null = null;
    let nearestDistance = MAX_PATTERN_DISTANCE;
    for (const pattern of GAIT_PATTERNS) {
        const distance = getPatternDistance(pattern, periodMs, footfalls);
        if (distance < nearestDistance) {
            nearest = pattern;
            nearestDistance = distance;
        }
    }
    if (nearest === null) return null;
    const hasForePair = footfalls.LF !== undefined && footfalls.RF !== undefined;
    const hasHindPair = footfalls.LH !== undefined && footfalls.RH !== undefined;
    return { gait: nearest.gait, lead: hasForePair || hasHindPair ? nearest.lead : null };
}
