export type CancelTimer = () => void;

export interface Clock {
    /** Epoch milliseconds. Jumps when the phone's time is set. */
    getWallTimeMs(): number;
    /** Never decreases, includes the time that the phone sleeps, and restarts with the process. */
    getMonotonicTimeMs(): number;
    /** Minutes east of UTC at `wallTimeMs`, for example 660 in Sydney's summer. */
    getUtcOffsetMinutes(wallTimeMs: number): number;
    /** Android stops timers in the background, so deadlines must also be checked on events. */
    setTimeout(callback: () => void, delayMs: number): CancelTimer;
    setInterval(callback: () => void, intervalMs: number): CancelTimer;
}
