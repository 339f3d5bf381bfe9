import { median } from 'simple-statistics';

import { getDistanceM } from '../geo';

import type { AcceptedFix } from './fix-filter';

/** Doppler and position speeds that differ by less agree, given a fix of good accuracy. */
const MIN_TOLERANCE_MS = 2.5;
const TOLERANCE_MS_PER_ACCURACY_M = 0.5;
const RESIDUAL_WINDOW_SIZE = 9;
/** With fewer residuals than this, their median is noisy and the tolerance is widened. */
const MIN_RESIDUAL_COUNT = 5;
const SHORT_WINDOW_TOLERANCE_FACTOR = 3;
/** A horse's speed changes no faster, so a larger Doppler change is a glitch. */
const MAX_ACCELERATION_MS2 = 5;
/**
 * The share of a step that positions supply. It is the inverse-variance weight over 200 m, where
 * 0.3 m/s of Doppler noise sums to 1.4 m² and the noise of a good fix gives 12 m².
 */
const POSITION_WEIGHT = 0.1;
const GOOD_ACCURACY_M = 6;
/** Sideways position noise lengthens a short chord, so the blend needs speed and several steps. */
const MIN_BLEND_SPEED_MS = 5;
const BLEND_STEP_COUNT = 3;
const MAX_BLEND_RESIDUAL_MS = 2;

interface Step {
    from: AcceptedFix;
    to: AcceptedFix;
    dopplerM: number;
}

/** Returns the Doppler distance of one step, or `null` when positions must supply it. */
export type DopplerCheck = (from: AcceptedFix, to: AcceptedFix, chordM: number) => number | null;

/** The speed that positions add to the Doppler speed, from a run of successive steps. */
function getSpeedCorrectionMs(steps: readonly Step[]): number {
    const { from } = steps[0];
    const { to } = steps[steps.length - 1];
    const durationS = (to.timeMs - from.timeMs) / 1000;
    const dopplerM = steps.reduce((total, step) => total + step.dopplerM, 0);
    if (
        steps.length < BLEND_STEP_COUNT ||
        dopplerM < MIN_BLEND_SPEED_MS * durationS ||
        to.accuracyM > GOOD_ACCURACY_M
    ) {
        return 0;
    }
    const residualMs = (getDistanceM(from, to) - dopplerM) / durationS;
    return Math.abs(residualMs) <= MAX_BLEND_RESIDUAL_MS ? POSITION_WEIGHT * residualMs : 0;
}

/** Compares the Doppler speed of successive steps with the speed that their positions imply. */
export function createDopplerCheck(): DopplerCheck {
    const residualsMs: number[] = [];
    let steps: Step[] = [];
    let wasContradicted = false;

    function isContradicted(residualMs: number, accuracyM: number): boolean {
        const isWindowShort = residualsMs.length < MIN_RESIDUAL_COUNT;
        const toleranceMs =
            Math.max(MIN_TOLERANCE_MS, TOLERANCE_MS_PER_ACCURACY_M * accuracyM) *
            (isWindowShort && !wasContradicted ? SHORT_WINDOW_TOLERANCE_FACTOR : 1);
        // One large residual is a position error; only a persistent one discredits the Doppler speed.
        return (
            Math.abs(residualMs) > toleranceMs &&
            (wasContradicted || Math.abs(median(residualsMs)) > toleranceMs)
        );
    }

    return (from, to, chordM) => {
        if (from.speedMs === null || to.speedMs === null) {
            return null;
        }
        const intervalS = (to.timeMs - from.timeMs) / 1000;
        const dopplerSpeedMs = (from.speedMs + to.speedMs) / 2;
        const residualMs = chordM / intervalS - dopplerSpeedMs;
        residualsMs.push(residualMs);
        if (residualsMs.length > RESIDUAL_WINDOW_SIZE) {
            residualsMs.shift();
        }
        const maxChangeMs = MAX_ACCELERATION_MS2 * Math.max(1, intervalS);
        const isGlitch = Math.abs(to.speedMs - from.speedMs) > maxChangeMs;
        wasContradicted = isGlitch || isContradicted(residualMs, to.accuracyM);
        if (wasContradicted) {
            return null;
        }
        const step = { from, to, dopplerM: dopplerSpeedMs * intervalS };
        steps = steps.at(-1)?.to === from ? [...steps.slice(1 - BLEND_STEP_COUNT), step] : [step];
        return step.dopplerM + getSpeedCorrectionMs(steps) * intervalS;
    };
}
