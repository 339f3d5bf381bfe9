import type { Clock } from './types';

export function createDeviceClock(): Clock {
    return {
        getWallTimeMs: () => Date.now(),
        getMonotonicTimeMs: () => performance.now(),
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
