import { MAX_ACCURACY_M, MAX_FIX_INTERVAL_MS } from '../constants';
import { getDistanceM } from '../geo';
import type { LocationSample } from '../types';

/** No horse is faster. */
const MAX_SPEED_MS = 25;
/** A lower Doppler speed is receiver noise while standing, or Android's 0 for unknown. */
const MIN_DOPPLER_SPEED_MS = 0.8;
/** Receivers without a solution report latitude 0, longitude 0. */
const NULL_ISLAND_RADIUS_DEG = 0.01;
/** Mutually consistent fixes needed to start the trace, or to resume it after a gap. */
const CONFIRMATION_FIX_COUNT = 3;
/** Mutually consistent fixes needed to overrule the last accepted position. */
const JUMP_CONFIRMATION_FIX_COUNT = 6;

export interface AcceptedFix extends LocationSample {
    /** The position is unreachable from the previous fix, so their separation is not travel. */
    isJump: boolean;
}

export interface FixFilter {
    addFix(fix: LocationSample): void;
    /** Emits the unconfirmed fixes that are plausible. Call once, after the last fix. */
    flush(): void;
}

function isValid({ lat, lon, accuracyM }: LocationSample): boolean {
    const isNullIsland =
        Math.abs(lat) < NULL_ISLAND_RADIUS_DEG && Math.abs(lon) < NULL_ISLAND_RADIUS_DEG;
    const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    return isOnEarth && !isNullIsland && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

function getDopplerSpeedMs({ speedMs }: LocationSample): number | null {
    const isKnown = speedMs !== null && speedMs >= MIN_DOPPLER_SPEED_MS && speedMs <= MAX_SPEED_MS;
    return isKnown ? speedMs : null;
}

/** A receiver that has lost its solution repeats the last position and speed with new timestamps. */
function isRepeated(previous: AcceptedFix, fix: AcceptedFix): boolean {
    const hasSpeed = previous.speedMs !== null && fix.speedMs !== null;
    return hasSpeed && fix.lat === previous.lat && fix.lon === previous.lon;
}

function isReachable(from: AcceptedFix, to: AcceptedFix): boolean {
    const intervalS = Math.max(1, (to.timeMs - from.timeMs) / 1000);
    // Position error is tolerated only when a Doppler speed supplies the distance.
    const toleranceM = to.speedMs === null ? 0 : to.accuracyM;
    return getDistanceM(from, to) <= MAX_SPEED_MS * intervalS + toleranceM;
}

/**
 * Passes plausible fixes to `onFix` in increasing time, with `speedMs` set to `null` when unknown.
 *
 * A fix that does not continue the trace (the first, one after a gap, or one out of reach) is held
 * until later fixes confirm it, so that a single wrong position never becomes the reference.
 */
export function createFixFilter(startTimeMs: number, onFix: (fix: AcceptedFix) => void): FixFilter {
    let lastAccepted: AcceptedFix | null = null;
    let lastReceived: AcceptedFix | null = null;
    let candidates: AcceptedFix[] = [];

    function acceptFixes(fixes: AcceptedFix[]): void {
        fixes.forEach((fix) => onFix(fix));
        lastAccepted = fixes[fixes.length - 1];
        candidates = [];
    }

    function isContinuation(fix: AcceptedFix): boolean {
        return (
            lastAccepted !== null &&
            fix.timeMs - lastAccepted.timeMs <= MAX_FIX_INTERVAL_MS &&
            isReachable(lastAccepted, fix)
        );
    }

    /** Accepts the candidates that lead to `fix`, if there are at least `minCount` with it. */
    function confirmCandidates(fix: AcceptedFix, minCount: number): void {
        const chain = candidates.filter((candidate) => isReachable(candidate, fix));
        const isJump = lastAccepted !== null && !isReachable(lastAccepted, chain[0]);
        if (chain.length >= (isJump ? JUMP_CONFIRMATION_FIX_COUNT : minCount)) {
            chain[0].isJump = isJump;
            acceptFixes(chain);
        }
    }

    return {
        addFix(sample) {
            const minTimeMs = lastAccepted ? lastAccepted.timeMs + 1 : startTimeMs;
            if (!(sample.timeMs >= minTimeMs) || !isValid(sample)) {
                return;
            }
            const { timeMs, lat, lon, accuracyM } = sample;
            const speedMs = getDopplerSpeedMs(sample);
            const fix = { timeMs, lat, lon, accuracyM, speedMs, isJump: false };
            if (lastReceived && isRepeated(lastReceived, fix)) {
                return;
            }
            lastReceived = fix;
            if (isContinuation(fix)) {
                acceptFixes([fix]);
            } else {
                // Dropping later candidates also drops a fix whose timestamp is in the future.
                const earlier = candidates.filter((candidate) => candidate.timeMs < timeMs);
                candidates = [...earlier.slice(-JUMP_CONFIRMATION_FIX_COUNT), fix];
                confirmCandidates(fix, CONFIRMATION_FIX_COUNT);
            }
        },
        flush() {
            if (candidates.length > 0) {
                confirmCandidates(candidates[candidates.length - 1], CONFIRMATION_FIX_COUNT - 1);
            }
        },
    };
}
