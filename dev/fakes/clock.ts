import type { CancelTimer, Clock } from '@/services/clock/types';

export interface FakeClockOptions {
    /** Defaults to 06:30 on 10 January 2027 in Sydney. */
    wallTimeMs?: number;
    /** An IANA name. Defaults to `Australia/Sydney`. */
    timeZone?: string;
}

interface Timer {
    dueTimeMs: number;
    intervalMs: number | null;
    callback: () => void;
}

const DEFAULT_WALL_TIME_MS = Date.parse('2027-01-09T19:30:00Z');

/** A clock that moves only when it is advanced. */
export class FakeClock implements Clock {
    private readonly timers = new Set<Timer>();
    private timeMs = 0;
    private wallOffsetMs: number;
    private dateFormat: Intl.DateTimeFormat;

    constructor(options: FakeClockOptions = {}) {
        this.wallOffsetMs = options.wallTimeMs ?? DEFAULT_WALL_TIME_MS;
        this.dateFormat = createDateFormat(options.timeZone ?? 'Australia/Sydney');
    }

    getWallTimeMs = (): number => this.wallOffsetMs + this.timeMs;

    getMonotonicTimeMs = (): number => this.timeMs;

    getUtcOffsetMinutes = (wallTimeMs: number): number => {
        const fields = this.dateFormat.format(wallTimeMs).match(/\d+/g) ?? [];
        const [month, day, year, hour, minute] = fields.map(Number);
        return (
            Date.UTC(year, month - 1, day, hour, minute) / 60_000 - Math.floor(wallTimeMs / 60_000)
        );
    };

    setTimeout = (callback: () => void, delayMs: number): CancelTimer =>
        this.addTimer({
            dueTimeMs: this.timeMs + Math.max(0, delayMs),
            intervalMs: null,
            callback,
        });

    setInterval = (callback: () => void, intervalMs: number): CancelTimer =>
        this.addTimer({ dueTimeMs: this.timeMs + intervalMs, intervalMs, callback });

    /** Steps the wall clock, as when the phone's time is set. Timers are not affected. */
    setWallTime(wallTimeMs: number): void {
        this.wallOffsetMs = wallTimeMs - this.timeMs;
    }

    setTimeZone(timeZone: string): void {
        this.dateFormat = createDateFormat(timeZone);
    }

    /** Fires the timers that fall due, in order, without letting promises settle between them. */
    advance(durationMs: number): void {
        const endTimeMs = this.timeMs + durationMs;
        while (this.fireNextTimer(endTimeMs));
        this.timeMs = Math.max(this.timeMs, endTimeMs);
    }

    /** Like `advance`, but lets promise chains, such as a reconnection, settle after each timer. */
    async advanceAsync(durationMs: number): Promise<void> {
        const endTimeMs = this.timeMs + durationMs;
        do {
            await flushMicrotasks();
        } while (this.fireNextTimer(endTimeMs));
        this.timeMs = Math.max(this.timeMs, endTimeMs);
    }

    private addTimer(timer: Timer): CancelTimer {
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
    }

    private fireNextTimer(endTimeMs: number): boolean {
        let next: Timer | null = null;
        for (const timer of this.timers) {
            if (next === null || timer.dueTimeMs < next.dueTimeMs) next = timer;
        }
        if (next === null || next.dueTimeMs > endTimeMs) return false;

        this.timeMs = Math.max(this.timeMs, next.dueTimeMs);
        if (next.intervalMs === null) this.timers.delete(next);
        else next.dueTimeMs += next.intervalMs;
        next.callback();
        return true;
    }
}

/** Longer than the longest promise chain of the app that involves no timer and no I/O. */
const MICROTASK_FLUSH_DEPTH = 40;

async function flushMicrotasks(): Promise<void> {
    for (let depth = 0; depth < MICROTASK_FLUSH_DEPTH; depth++) await undefined;
}

function createDateFormat(timeZone: string): Intl.DateTimeFormat {
    return new Intl.DateTimeFormat('en-US', {
        timeZone,
        hourCycle: 'h23',
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
    });
}
