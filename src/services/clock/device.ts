import type { LifecycleService } from '../lifecycle/types';
import type { Clock } from './types';

/** A smaller decrease of the wall clock against the uptime is jitter between the two readings. */
const MIN_BACKWARD_STEP_MS = 250;

type ForegroundState = Pick<LifecycleService, 'isForeground' | 'onForegroundChange'>;

/**
 * `performance.now()` stops while the phone sleeps, which a locked phone can do between sensor
 * events. The time that the wall clock gains on it in the background is therefore added as sleep.
 */
function createMonotonicTimeSource(lifecycle: ForegroundState): () => number {
    let isForeground = lifecycle.isForeground();
    let wallOffsetMs = Date.now() - performance.now();
    let totalSleepMs = 0;

    function readTimeMs(): number {
        const uptimeMs = performance.now();
        const stepMs = Date.now() - uptimeMs - wallOffsetMs;
        if (stepMs > 0 && !isForeground) totalSleepMs += stepMs;
        if (stepMs > 0 || stepMs <= -MIN_BACKWARD_STEP_MS) wallOffsetMs += stepMs;
        return uptimeMs + totalSleepMs;
    }

    lifecycle.onForegroundChange((isNowForeground) => {
        // Attributes any step so far to the state that is ending.
        readTimeMs();
        isForeground = isNowForeground;
    });
    return readTimeMs;
}

export function createDeviceClock(lifecycle: ForegroundState): Clock {
    return {
        getWallTimeMs: () => Date.now(),
        getMonotonicTimeMs: createMonotonicTimeSource(lifecycle),
        getUtcOffsetMinutes: (wallTimeMs) => 0 - new Date(wallTimeMs).getTimezoneOffset(),
        setTimeout: (callback, delayMs) => {
            const timer = setTimeout(callback, delayMs);
            return () => clearTimeout(timer);
        },
        setInterval: (callback, intervalMs) => {
            const timer = setInterval(callback, intervalMs);
            return () => clearInterval(timer);
        },
    };
}
