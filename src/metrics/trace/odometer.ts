import { MAX_FIX_INTERVAL_MS } from '../constants';
import { getDistanceM } from '../geo';

import { createDopplerCheck, isSpeedVerified } from './doppler-check';
import type { AcceptedFix } from './fix-filter';
import { createPositionNoise } from './position-noise';
import { createSpikeFilter, type Step } from './spike-filter';
import type { TracePoint } from './trace';

/** Without a Doppler speed, a horse whose position changes more slowly is standing. */
const MIN_MOVING_SPEED_MS = 1;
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

function getIntervalS(from: AcceptedFix, to: AcceptedFix): number {
    return (to.timeMs - from.timeMs) / 1000;
}

function getStepKind(fix: AcceptedFix, positionSpeedMs: number): Step['kind'] {
    return isSpeedVerified(fix, positionSpeedMs) ? 'verified' : 'unverified';
}

/**
 * Assigns a cumulative distance to each fix and passes the result to `onPoint`.
 *
 * Distance is the integral of Doppler speed. Where that is unknown or contradicted, fixes stay
 * pending until their displacement exceeds the position noise, or until they time out as standing.
 */
export function createOdometer(onPoint: (point: TracePoint) => void): Odometer {
    const getDopplerDistanceM = createDopplerCheck();
    const noise = createPositionNoise();
    const spikeFilter = createSpikeFilter(noise.getSpeedNoiseMs, emitPoint);
    const pending: AcceptedFix[] = [];
    /** The fix before the pending ones. */
    let anchor: AcceptedFix;
    let previous: AcceptedFix | null = null;
    let lastPoint: TracePoint;

    function emitPoint({ timeMs, lat, lon, speedMs, kind }: Step): void {
        const distanceM = lastPoint.distanceM + (speedMs * (timeMs - lastPoint.timeMs)) / 1000;
        const gapCount = lastPoint.gapCount + (kind === 'gap' ? 1 : 0);
        lastPoint = { timeMs, lat, lon, distanceM, speedMs, gapCount };
        onPoint(lastPoint);
    }

    function resolveFix(fix: AcceptedFix, speedMs: number, kind: Step['kind']): void {
        anchor = fix;
        spikeFilter.addStep({ timeMs: fix.timeMs, lat: fix.lat, lon: fix.lon, speedMs, kind });
    }

    /** The mean speed that the displacement of the pending fixes implies, up to `maxSpeedMs`. */
    function getPendingSpeedMs(maxSpeedMs: number): number {
        const last = pending[pending.length - 1];
        const meanSpeedMs = getDistanceM(anchor, last) / getIntervalS(anchor, last);
        return meanSpeedMs < MIN_MOVING_SPEED_MS ? 0 : Math.min(meanSpeedMs, maxSpeedMs);
    }

    function resolvePending(maxSpeedMs: number): void {
        if (pending.length > 0) {
            const meanSpeedMs = getPendingSpeedMs(maxSpeedMs);
            pending
                .splice(0)
                .forEach((fix) => resolveFix(fix, meanSpeedMs, getStepKind(fix, meanSpeedMs)));
        }
    }

    function addPending(fix: AcceptedFix): void {
        const minDisplacementM = noise.getMinDisplacementM(fix);
        pending.push(fix);
        if (getDistanceM(anchor, fix) >= minDisplacementM) {
            resolvePending(Infinity);
        } else if (getIntervalS(anchor, fix) >= minDisplacementM / MIN_MOVING_SPEED_MS) {
            resolveFix(pending.splice(0, 1)[0], 0, 'unverified');
        }
    }

    function flush(): void {
        resolvePending(lastPoint.speedMs);
        spikeFilter.flush();
    }

    /** The mean speed across a gap or a position jump, where the path was not observed. */
    function estimateGapSpeedMs(from: AcceptedFix, to: AcceptedFix): number {
        const reckonedMs =
            ((from.speedMs ?? lastPoint.speedMs) + (to.speedMs ?? lastPoint.speedMs)) / 2;
        if (to.isJump) {
            return to.timeMs - from.timeMs <= MAX_FIX_INTERVAL_MS ? reckonedMs : 0;
        }
        const chordM = getDistanceM(from, to);
        const pathRatio = (reckonedMs * getIntervalS(from, to)) / chordM;
        if (pathRatio >= MIN_GAP_PATH_RATIO && pathRatio <= MAX_GAP_PATH_RATIO) {
            return reckonedMs;
        }
        return chordM >= noise.getMinDisplacementM(to) ? chordM / getIntervalS(from, to) : 0;
    }

    function addStep(from: AcceptedFix, to: AcceptedFix): void {
        if (to.isJump || to.timeMs - from.timeMs > MAX_FIX_INTERVAL_MS) {
            flush();
            resolveFix(to, estimateGapSpeedMs(from, to), 'gap');
            return;
        }
        const chordM = getDistanceM(from, to);
        const stepM =
            getDopplerDistanceM(from, to, chordM) ??
            (chordM >= noise.getMinDisplacementM(to) ? chordM : null);
        if (stepM === null) {
            addPending(to);
            return;
        }
        const intervalS = getIntervalS(from, to);
        const speedMs = stepM / intervalS;
        resolvePending(Math.max(lastPoint.speedMs, speedMs));
        resolveFix(to, speedMs, getStepKind(to, chordM / intervalS));
    }

    return {
        addFix(fix) {
            noise.addFix(fix);
            if (previous) {
                addStep(previous, fix);
            } else {
                const { timeMs, lat, lon } = fix;
                anchor = fix;
                lastPoint = { timeMs, lat, lon, distanceM: 0, speedMs: 0, gapCount: 0 };
                onPoint(lastPoint);
            }
            previous = fix;
        },
        flush() {
            if (previous) {
                flush();
            }
        },
        getLastFixTimeMs: () => previous?.timeMs ?? null,
        getCurrentSpeedMs() {
            const speedMs = previous ? lastPoint.speedMs : 0;
            return pending.length > 0 ? getPendingSpeedMs(speedMs) : speedMs;
        },
    };
}
