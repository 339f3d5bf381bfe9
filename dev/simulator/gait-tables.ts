/**
 * Gait parameters of the reference horse, as curves over speed in m/s.
 *
 * Gallop timing follows Witte et al. 2006 (J Exp Biol 209:4389), and the load difference between
 * the lead and non-lead limb follows J Exp Biol 207:3639 and 222:jeb204107. Loads, impacts and
 * angles at the fetlock are assumptions: no raw recording was available.
 */
import type { Gait, Limb, LimbPair } from '@/metrics/types';

import type { Curve } from './interpolate';

// prettier-ignore
export const STRIDE_RATE_HZ: Record<Gait, Curve> = {
    walk: [[0.3, 0.7], [1.5, 0.8], [2.2, 0.95]],
    trot: [[2.2, 1.18], [3.6, 1.3], [5, 1.45]],
    canter: [[5, 1.7], [6.5, 1.8], [8, 1.92]],
    gallop: [[8, 1.97], [9, 2.02], [17, 2.39], [20, 2.52]],
};

// prettier-ignore
export const CONTACT_MS: Record<Gait, Record<LimbPair, Curve>> = {
    walk: {
        fore: [[0.3, 950], [1.5, 810], [2.2, 650]],
        hind: [[0.3, 950], [1.5, 810], [2.2, 650]],
    },
    trot: {
        fore: [[2.2, 440], [3.6, 390], [5, 300]],
        hind: [[2.2, 390], [3.6, 340], [5, 270]],
    },
    canter: {
        fore: [[5, 275], [6.5, 240], [8, 185]],
        hind: [[5, 275], [6.5, 240], [8, 190]],
    },
    gallop: {
        fore: [[8, 150], [9, 131], [13, 98], [17, 77], [20, 68]],
        hind: [[8, 160], [9, 143], [13, 113], [17, 94], [20, 84]],
    },
};

/** Hoof-on times as fractions of the stride, on the left lead. The right lead mirrors them. */
export const FOOTFALL_PHASES: Record<Gait, Record<Limb, number>> = {
    walk: { RH: 0, RF: 0.24, LH: 0.5, LF: 0.74 },
    trot: { RH: 0, LF: 0.015, LH: 0.5, RF: 0.515 },
    canter: { RH: 0, LH: 0.24, RF: 0.27, LF: 0.51 },
    gallop: { RH: 0, LH: 0.16, RF: 0.33, LF: 0.51 },
};

/** Acceleration along the cannon bone at mid-stance, gravity included. */
// prettier-ignore
export const PEAK_LOAD_G: Record<LimbPair, Curve> = {
    fore: [[0.3, 1.2], [1.5, 1.7], [3.6, 3.4], [6.5, 4.4], [11, 5.6], [17, 7.2]],
    hind: [[0.3, 1.15], [1.5, 1.5], [3.6, 2.9], [6.5, 3.8], [11, 4.7], [17, 5.8]],
};

/** Amplitude of the oscillation that follows hoof impact. */
// prettier-ignore
export const IMPACT_G: Curve = [[0.3, 1], [1.5, 4], [3.6, 14], [6.5, 22], [17, 50]];

/** How far the cannon bone folds back after toe-off. */
// prettier-ignore
export const SWING_FLEXION_DEG: Record<LimbPair, Curve> = {
    fore: [[0.3, 20], [1.5, 32], [3.6, 46], [17, 72]],
    hind: [[0.3, 12], [1.5, 18], [3.6, 28], [17, 52]],
};

/** `(non-lead - lead) / mean` at canter and gallop. */
// prettier-ignore
export const LEAD_DIFFERENCES: Record<'contact' | 'load', Record<LimbPair, Curve>> = {
    contact: {
        fore: [[6.5, -0.08], [11.4, -0.02]],
        hind: [[6.5, 0.12], [11.4, 0.03]],
    },
    load: {
        fore: [[6.5, 0.26], [11.4, 0.03]],
        hind: [[6.5, -0.14], [11.4, -0.1]],
    },
};

/** Returns `null` for a standing horse. */
export function selectGait(speedMs: number): Gait | null {
    if (speedMs < 0.3) return null;
    if (speedMs < 2.2) return 'walk';
    if (speedMs < 5) return 'trot';
    return speedMs < 8 ? 'canter' : 'gallop';
}
