import { MAX_FIX_INTERVAL_MS } from '../constants';
import { getDistanceM } from '../geo';

import { createDopplerCheck } from './doppler-check';
import type { AcceptedFix } from './fix-filter';
import type { TracePoint } from './trace';

/** Without a Doppler speed, a smaller displacement is not distinguishable from position noise. */
const MIN_DISPLACEMENT_M = 12;
const MIN_DISPLACEMENT_PER_ACCURACY_M = 1.5;
/** A horse that stays within the minimum displacement for this long is standing. */
const STANDING_TIMEOUT_MS = 12_000;
/** Bounds on the ratio of path to chord across a gap. A semicircle has 1.57. */
const MIN_GAP_PATH_RATIO = 0.95;
const MAX_GAP_PATH_RATIO = 1.6;

export interface Odometer {
    addFix(fix: AcceptedFix): void;
    /** Emits the fixes whose distance is still undecided. */
    flush(): void;
    getLastFixTimeMs(): number | null;
    /** The latest speed, provisional while fixes are pending. */
    getCurrentSpeedMs(): number;
}

function getMinDisplacementM(fix: AcceptedFix): number {
    return Math.max(MIN_DISPLACEMENT_M, MIN_DISPLACEMENT_PER_ACCURACY_M * fix.accuracyM);
}

/** The distance across a gap or a position jump, where the path was not observed. */
function estimateDistanceM(from: AcceptedFix, to: AcceptedFix, lastSpeedMs: number): number {
    const intervalMs = to.timeMs - from.timeMs;
    const meanSpeedMs = ((from.speedMs ?? lastSpeedMs) + (to.speedMs ?? lastSpeedMs)) / 2;
    const reckonedM = (meanSpeedMs * intervalMs) / 1000;
    if (to.isJump) {
        return intervalMs <= MAX_FIX_INTERVAL_MS ? reckonedM : 0;
    }
    const chordM = getDistanceM(from, to);
    if (reckonedM >= chordM * MIN_GAP_PATH_RATIO && reckonedM <= chordM * MAX_GAP_PATH_RATIO) {
        return reckonedM;
    }
    return chordM >= getMinDisplacementM(to) ? chordM : 0;
}

/**
 * Assigns a cumulative distance to each fix and passes the result to `onPoint`.
 *
 * Distance is the integral of Doppler speed. Where that is unknown or contradicted, fixes stay
 * pending until their displacement exceeds the position noise, or until they time out as standing.
 */
export function createOdometer(onPoint: (point: TracePoint) => void): Odometer {
    const getDopplerDistanceM = createDopplerCheck();
    const pending: AcceptedFix[] = [];
    /** The last emitted fix. */
    let anchor: AcceptedFix;
    let previous: AcceptedFix | null = null;
    let distanceM = 0;
    let speedMs = 0;
    let gapCount = 0;

    function emitPoint(fix: AcceptedFix, stepSpeedMs: number): void {
        speedMs = stepSpeedMs;
        distanceM += (speedMs * (fix.timeMs - anchor.timeMs)) / 1000;
        anchor = fix;
        onPoint({ timeMs: fix.timeMs, lat: fix.lat, lon: fix.lon, distanceM, speedMs, gapCount });
    }

    function emitStep(fix: AcceptedFix, stepM: number): void {
        emitPoint(fix, (stepM * 1000) / (fix.timeMs - anchor.timeMs));
    }

    /** The mean speed that the displacement of the pending fixes implies, up to `maxSpeedMs`. */
    function getPendingSpeedMs(maxSpeedMs: number): number {
        const last = pending[pending.length - 1];
        const meanSpeedMs = (getDistanceM(anchor, last) * 1000) / (last.timeMs - anchor.timeMs);
        return Math.min(meanSpeedMs, maxSpeedMs);
    }

    function emitPending(maxSpeedMs: number): void {
        if (pending.length === 0) {
            return;
        }
        const meanSpeedMs = getPendingSpeedMs(maxSpeedMs);
        pending.splice(0).forEach((fix) => emitPoint(fix, meanSpeedMs));
    }

    function addPending(fix: AcceptedFix): void {
        pending.push(fix);
        if (getDistanceM(anchor, fix) >= getMinDisplacementM(fix)) {
            emitPending(Infinity);
        } else if (fix.timeMs - anchor.timeMs >= STANDING_TIMEOUT_MS) {
            emitPoint(pending.splice(0, 1)[0], 0);
        }
    }

    function addStep(from: AcceptedFix, to: AcceptedFix): void {
        const intervalMs = to.timeMs - from.timeMs;
        if (to.isJump || intervalMs > MAX_FIX_INTERVAL_MS) {
            emitPending(speedMs);
            gapCount += 1;
            emitStep(to, estimateDistanceM(from, to, speedMs));
            return;
        }
        const chordM = getDistanceM(from, to);
        const stepM =
            getDopplerDistanceM(from, to, chordM) ??
            (chordM >= getMinDisplacementM(to) ? chordM : null);
        if (stepM === null) {
            addPending(to);
            return;
        }
        emitPending(Math.max(speedMs, (stepM * 1000) / intervalMs));
        emitStep(to, stepM);
    }

    return {
        addFix(fix) {
            if (previous) {
                addStep(previous, fix);
            } else {
                anchor = fix;
                emitPoint(fix, 0);
            }
            previous = fix;
        },
        flush: () => emitPending(speedMs),
        getLastFixTimeMs: () => previous?.timeMs ?? null,
        getCurrentSpeedMs: () => (pending.length > 0 ? getPendingSpeedMs(speedMs) : speedMs),
    };
}
