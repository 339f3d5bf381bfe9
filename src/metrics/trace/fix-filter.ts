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
/** A position that freezes after a step this long may be stale, for up to the timeout. */
const MIN_STEP_BEFORE_FREEZE_M = 5;
const FREEZE_TIMEOUT_MS = 60_000;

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

function isSamePosition(first: AcceptedFix, second: AcceptedFix): boolean {
    return first.lat === second.lat && first.lon === second.lon;
}

/** A receiver that has lost its solution repeats the last position and speed with new timestamps. */
function isRepeated(previous: AcceptedFix, fix: AcceptedFix): boolean {
    return previous.speedMs !== null && fix.speedMs !== null && isSamePosition(previous, fix);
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
 * until later fixes confirm it, so that a single wrong position never becomes the reference. A
 * position that freezes at speed is held too, until the next one shows whether the horse halted.
 */
export function createFixFilter(startTimeMs: number, onFix: (fix: AcceptedFix) => void): FixFilter {
    let lastAccepted: AcceptedFix | null = null;
    let lastReceived: AcceptedFix | null = null;
    let beforeLastAccepted: AcceptedFix | null = null;
    let candidates: AcceptedFix[] = [];
    const frozenFixes: AcceptedFix[] = [];

    function acceptFixes(fixes: AcceptedFix[]): void {
        for (const fix of fixes) {
            beforeLastAccepted = lastAccepted;
            lastAccepted = fix;
            candidates = [];
            onFix(fix);
        }
    }

    function isFrozenAtSpeed(fix: AcceptedFix): boolean {
        return (
            lastAccepted !== null &&
            beforeLastAccepted !== null &&
            isSamePosition(lastAccepted, fix) &&
            fix.timeMs - lastAccepted.timeMs <= FREEZE_TIMEOUT_MS &&
            getDistanceM(beforeLastAccepted, lastAccepted) >= MIN_STEP_BEFORE_FREEZE_M
        );
    }

    /** Accepts the frozen fixes if `fix` can be reached from them. Otherwise they were stale. */
    function resolveFrozenFixes(fix: AcceptedFix): void {
        const fixes = frozenFixes.splice(0);
        if (fixes.length > 0 && isReachable(fixes[fixes.length - 1], fix)) {
            acceptFixes(fixes);
        }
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
            const latest = frozenFixes.at(-1) ?? lastAccepted;
            const minTimeMs = latest ? latest.timeMs + 1 : startTimeMs;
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
            if (isFrozenAtSpeed(fix)) {
                frozenFixes.push(fix);
                return;
            }
            resolveFrozenFixes(fix);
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
            acceptFixes(frozenFixes.splice(0));
            if (candidates.length > 0) {
                // A fix within reach of the trace needs no other fix to agree with it.
                const minCount = lastAccepted ? 1 : CONFIRMATION_FIX_COUNT - 1;
                confirmCandidates(candidates[candidates.length - 1], minCount);
            }
        },
    };
}
