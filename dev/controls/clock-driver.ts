import type { FakeServices } from '../fakes';
import type { DevStateStore } from './dev-state';

const TICK_INTERVAL_MS = 40;
/** Promises settle and React renders once per slice, instead of once per timer. */
const SLICE_MS = 1000;
/** A machine that cannot keep up with `clockSpeed` runs slower instead of building a backlog. */
const MAX_ACCELERATED_TICK_MS = 3000;
const WALL_OFFSET_TOLERANCE_MS = 200;

export interface ClockDriver {
    advance(durationMs: number): Promise<void>;
    setWallTime(wallTimeMs: number): void;
}

/** Advances the fake clock with real time, multiplied by the `clockSpeed` setting. */
export function startClockDriver(
    { clock, settings }: FakeServices,
    devState: DevStateStore,
): ClockDriver {
    let lastTickTimeMs = Date.now();
    clock.setWallTime(lastTickTimeMs + devState.getState().wallOffsetMs);

    function saveWallOffset(): void {
        const wallOffsetMs = clock.getWallTimeMs() - lastTickTimeMs;
        if (Math.abs(wallOffsetMs - devState.getState().wallOffsetMs) > WALL_OFFSET_TOLERANCE_MS) {
            devState.setState({ wallOffsetMs });
        }
    }

    async function advance(durationMs: number): Promise<void> {
        for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SLICE_MS) {
            clock.advance(Math.min(remainingMs, SLICE_MS));
            await clock.advanceAsync(0);
        }
        saveWallOffset();
    }

    setInterval(() => {
        const realElapsedMs = Date.now() - lastTickTimeMs;
        lastTickTimeMs += realElapsedMs;
        const maxElapsedMs = Math.max(realElapsedMs, MAX_ACCELERATED_TICK_MS);
        void advance(Math.min(realElapsedMs * settings.getState().clockSpeed, maxElapsedMs));
    }, TICK_INTERVAL_MS);

    return {
        advance,
        setWallTime: (wallTimeMs) => {
            clock.setWallTime(wallTimeMs);
            saveWallOffset();
        },
    };
}
