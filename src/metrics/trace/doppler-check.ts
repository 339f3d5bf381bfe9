import sumBy from 'lodash/sumBy';
import { max, median, min } from 'simple-statistics';

import { getDistanceM } from '../geo';

import type { AcceptedFix } from './fix-filter';

/** Doppler and position speeds that differ by less agree, given a fix of good accuracy. */
const MIN_TOLERANCE_MS = 2.5;
const TOLERANCE_MS_PER_ACCURACY_M = 0.5;
const RESIDUAL_WINDOW_SIZE = 9;
/** The median of fewer residuals is noisy, so each of them must exceed the tolerance instead. */
const MIN_RESIDUAL_COUNT = 5;
/** The first residual has no other to agree with, so its tolerance is wider. */
const FIRST_TOLERANCE_FACTOR = 3;
/** Positions that stay within this share of the recent Doppler distance show a standing horse. */
const MAX_STANDING_EXTENT_RATIO = 0.4;
const MIN_STANDING_DOPPLER_M = 6;
const STANDING_WINDOW_SIZE = 12;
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

interface DopplerStep {
    from: AcceptedFix;
    to: AcceptedFix;
    dopplerM: number;
}

/** Returns the Doppler distance of one step, or `null` when positions must supply it. */
export type DopplerCheck = (from: AcceptedFix, to: AcceptedFix, chordM: number) => number | null;

/** Whether the Doppler speed of `fix` agrees with the speed that its position implies. */
export function isSpeedVerified({ speedMs }: AcceptedFix, positionSpeedMs: number): boolean {
    return speedMs !== null && Math.abs(speedMs - positionSpeedMs) <= MIN_TOLERANCE_MS;
}

function isPersistent(residualsMs: number[], toleranceMs: number): boolean {
    if (residualsMs.length >= MIN_RESIDUAL_COUNT) {
        return Math.abs(median(residualsMs)) > toleranceMs;
    }
    const limitMs = toleranceMs * (residualsMs.length === 1 ? FIRST_TOLERANCE_FACTOR : 1);
    return min(residualsMs) > limitMs || max(residualsMs) < -limitMs;
}

/** A receiver that derives its speed from position jitter reports movement while standing. */
function isStanding(steps: readonly DopplerStep[]): boolean {
    const { to } = steps[steps.length - 1];
    const dopplerM = sumBy(steps, (step) => step.dopplerM);
    const maxExtentM = MAX_STANDING_EXTENT_RATIO * dopplerM;
    return (
        dopplerM >= MIN_STANDING_DOPPLER_M &&
        steps.every(({ from }) => getDistanceM(from, to) <= maxExtentM)
    );
}

/** The speed that positions add to the Doppler speed, from a run of successive steps. */
function getSpeedCorrectionMs(steps: readonly DopplerStep[]): number {
    const { from } = steps[0];
    const { to } = steps[steps.length - 1];
    const durationS = (to.timeMs - from.timeMs) / 1000;
    const dopplerM = sumBy(steps, (step) => step.dopplerM);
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
    const recentSteps: DopplerStep[] = [];
    let trustedSteps: DopplerStep[] = [];
    let wasContradicted = false;

    function isContradicted(residualMs: number, accuracyM: number): boolean {
        const toleranceMs = Math.max(MIN_TOLERANCE_MS, TOLERANCE_MS_PER_ACCURACY_M * accuracyM);
        // One large residual is a position error; only a persistent one discredits the Doppler speed.
        return (
            Math.abs(residualMs) > toleranceMs &&
            (wasContradicted || isPersistent(residualsMs, toleranceMs))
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
        const step = { from, to, dopplerM: dopplerSpeedMs * intervalS };
        recentSteps.push(step);
        if (recentSteps.length > STANDING_WINDOW_SIZE) {
            recentSteps.shift();
        }
        if (wasContradicted || isStanding(recentSteps)) {
            return null;
        }
        trustedSteps =
            trustedSteps.at(-1)?.to === from
                ? [...trustedSteps.slice(1 - BLEND_STEP_COUNT), step]
                : [step];
        return step.dopplerM + getSpeedCorrectionMs(trustedSteps) * intervalS;
    };
}
