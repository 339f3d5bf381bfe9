import { median } from 'simple-statistics';

import type { AcceptedFix } from './fix-filter';

/** Doppler and position speeds that differ by less agree, given a fix of good accuracy. */
const MIN_TOLERANCE_MS = 2;
const TOLERANCE_MS_PER_ACCURACY_M = 0.4;
const RESIDUAL_WINDOW_SIZE = 9;
/** With fewer residuals than this, their median is noisy and the tolerance is widened. */
const MIN_RESIDUAL_COUNT = 5;
const SHORT_WINDOW_TOLERANCE_FACTOR = 3;
/** A horse's speed changes no faster, so a larger Doppler change is a glitch. */
const MAX_ACCELERATION_MS2 = 4;

/** Returns the Doppler distance of one step, or `null` when positions must supply it. */
export type DopplerCheck = (from: AcceptedFix, to: AcceptedFix, chordM: number) => number | null;

/** Compares the Doppler speed of successive steps with the speed that their positions imply. */
export function createDopplerCheck(): DopplerCheck {
    const residualsMs: number[] = [];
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
        return wasContradicted ? null : dopplerSpeedMs * intervalS;
    };
}
