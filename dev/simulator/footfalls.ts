import { LIMBS, type Gait, type Limb, type LimbPair } from '@/metrics/types';

import {
    CONTACT_MS,
    FOOTFALL_PHASES,
    IMPACT_G,
    LEAD_DIFFERENCES,
    PEAK_LOAD_G,
    selectGait,
    STRIDE_RATE_HZ,
    SWING_FLEXION_DEG,
} from './gait-tables';
import type { Asymmetry, HorseProfile, Lead } from './horse-profile';
import { interpolateCurve } from './interpolate';
import type { Random } from './random';

/** A change of gait shifts the footfall phases; no swing is shortened below this. */
const MIN_SWING_MS = 220;
const OPPOSITE_LIMBS: Record<Limb, Limb> = { LF: 'RF', RF: 'LF', LH: 'RH', RH: 'LH' };

/** Ground truth of one stance phase. */
export interface Footfall {
    limb: Limb;
    /** Hoof-on time. */
    timeMs: number;
    contactMs: number;
    /** Acceleration along the cannon bone at mid-stance, gravity included. */
    peakLoadG: number;
    impactG: number;
    swingFlexionDeg: number;
    gait: Gait;
    /** `null` at walk and trot. */
    lead: Lead | null;
    speedMs: number;
    strideRateHz: number;
}

type Stride = Pick<Footfall, 'timeMs' | 'gait' | 'lead' | 'speedMs' | 'strideRateHz'>;

/** Turns the horse's speed into footfalls, one stride at a time. */
export class FootfallPlanner {
    readonly footfalls: Record<Limb, Footfall[]> = { LF: [], RF: [], LH: [], RH: [] };
    private nextStrideTimeMs = 0;

    constructor(
        private readonly profile: HorseProfile,
        private readonly random: Random,
    ) {}

    /** Plans every stride that begins before `timeMs`. */
    planUntil(timeMs: number, speedMs: number): void {
        const gait = selectGait(speedMs);
        if (gait === null) {
            this.nextStrideTimeMs = Math.max(this.nextStrideTimeMs, timeMs);
            return;
        }
        while (this.nextStrideTimeMs < timeMs) {
            const strideRateHz =
                interpolateCurve(STRIDE_RATE_HZ[gait], speedMs) *
                this.profile.strideRateFactor *
                this.random.drawNormal(1, 0.012);
            const lead = gait === 'canter' || gait === 'gallop' ? this.profile.lead : null;
            const stride = { timeMs: this.nextStrideTimeMs, gait, lead, speedMs, strideRateHz };
            for (const limb of LIMBS) {
                this.footfalls[limb].push(this.planFootfall(limb, stride));
            }
            this.nextStrideTimeMs += 1000 / strideRateHz;
        }
    }

    private planFootfall(limb: Limb, stride: Stride): Footfall {
        const { profile, random } = this;
        const { gait, lead, speedMs, strideRateHz } = stride;
        const pair = getPair(limb);
        const traits = profile.limbs[limb];
        const phase = FOOTFALL_PHASES[gait][profile.lead === 'left' ? limb : OPPOSITE_LIMBS[limb]];
        const plannedTimeMs =
            stride.timeMs + (1000 * random.drawNormal(phase, 0.006)) / strideRateHz;
        const previous = this.footfalls[limb].at(-1);
        const earliestTimeMs = previous ? previous.timeMs + previous.contactMs + MIN_SWING_MS : 0;
        const loadFactor =
            profile.loadFactor * traits.loadFactor * this.getSideFactor(limb, 'load', stride);
        const contactFactor =
            (profile.contactFactor / profile.strideRateFactor) *
            traits.contactFactor *
            this.getSideFactor(limb, 'contact', stride);

        return {
            limb,
            timeMs: Math.max(plannedTimeMs, earliestTimeMs),
            contactMs:
                interpolateCurve(CONTACT_MS[gait][pair], speedMs) *
                contactFactor *
                random.drawNormal(1, 0.025),
            peakLoadG:
                interpolateCurve(PEAK_LOAD_G[pair], speedMs) *
                loadFactor *
                random.drawNormal(1, 0.04),
            impactG:
                interpolateCurve(IMPACT_G, speedMs) *
                profile.impactFactor *
                loadFactor *
                random.drawUniform(0.7, 1.3),
            swingFlexionDeg:
                interpolateCurve(SWING_FLEXION_DEG[pair], speedMs) *
                traits.flexionFactor *
                random.drawNormal(1, 0.04),
            gait,
            lead,
            speedMs,
            strideRateHz,
        };
    }

    /** Combines the difference between lead and non-lead limbs with any injected asymmetry. */
    private getSideFactor(limb: Limb, measure: Asymmetry['measure'], stride: Stride): number {
        const { asymmetry } = this.profile;
        const isAffected = asymmetry?.limb === limb && asymmetry.measure === measure;
        const asymmetryFactor = isAffected
            ? (200 - asymmetry.percent) / (200 + asymmetry.percent)
            : 1;
        if (stride.lead === null) return asymmetryFactor;

        const isLeadLimb = limb.startsWith('L') === (stride.lead === 'left');
        const curve = LEAD_DIFFERENCES[measure][getPair(limb)];
        const halfDifference = interpolateCurve(curve, stride.speedMs) / 2;
        return asymmetryFactor * (isLeadLimb ? 1 - halfDifference : 1 + halfDifference);
    }
}

function getPair(limb: Limb): LimbPair {
    return limb.endsWith('F') ? 'fore' : 'hind';
}
