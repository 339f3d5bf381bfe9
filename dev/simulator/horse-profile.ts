import type { Limb } from '@/metrics/types';

import type { Random } from './random';

export type Lead = 'left' | 'right';

/** Lowers one measure of one limb, so that `|L - R| / mean` of its pair rises by `percent`. */
export interface Asymmetry {
    limb: Limb;
    measure: 'contact' | 'load';
    percent: number;
}

interface LimbTraits {
    contactFactor: number;
    loadFactor: number;
    /** Scales how far the cannon bone folds back in swing. */
    flexionFactor: number;
    /** Scales rotation outside the sagittal plane; its sign is the direction of the deviation. */
    offAxisFactor: number;
    /** Natural frequency at which the limb and guard ring after hoof impact. */
    ringingHz: number;
}

/** What distinguishes one horse from another. A factor of 1 is the reference horse. */
export interface HorseProfile {
    restingHr: number;
    maxHr: number;
    /** Above 1, the heart rate is lower at a given speed and recovers faster. */
    fitnessFactor: number;
    restingRmssdMs: number;
    strideRateFactor: number;
    contactFactor: number;
    loadFactor: number;
    impactFactor: number;
    limbLengthM: number;
    /** Retraction rate just before hoof-on, as a fraction of the rate in stance. */
    touchdownRateRatio: number;
    lead: Lead;
    limbs: Record<Limb, LimbTraits>;
    asymmetry: Asymmetry | null;
}

function drawLimbTraits(random: Random): LimbTraits {
    return {
        contactFactor: random.drawNormal(1, 0.008),
        loadFactor: random.drawNormal(1, 0.012),
        flexionFactor: random.drawUniform(0.88, 1.12),
        offAxisFactor: random.drawUniform(0.5, 1.5) * (random.drawBoolean(0.5) ? 1 : -1),
        ringingHz: random.drawUniform(30, 42),
    };
}

export function drawHorseProfile(random: Random): HorseProfile {
    return {
        restingHr: random.drawUniform(28, 38),
        maxHr: Math.round(random.drawUniform(208, 222)),
        fitnessFactor: random.drawUniform(0.94, 1.06),
        restingRmssdMs: random.drawUniform(38, 58),
        strideRateFactor: random.drawUniform(0.95, 1.05),
        contactFactor: random.drawUniform(0.92, 1.08),
        loadFactor: random.drawUniform(0.88, 1.12),
        impactFactor: random.drawUniform(0.7, 1.3),
        limbLengthM: random.drawUniform(1.42, 1.6),
        touchdownRateRatio: random.drawUniform(0.45, 0.75),
        lead: random.drawBoolean(0.5) ? 'left' : 'right',
        limbs: {
            LF: drawLimbTraits(random),
            RF: drawLimbTraits(random),
            LH: drawLimbTraits(random),
            RH: drawLimbTraits(random),
        },
        asymmetry: null,
    };
}
