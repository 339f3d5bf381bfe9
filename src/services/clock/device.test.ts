import { createEmitter } from '../emitter';
import { createDeviceClock } from './device';

const HOUR_MS = 3_600_000;

function createClock(isForegroundAtLaunch) {
    const times = { wallMs: 1_800_000_000_000, uptimeMs: 0 };
    jest.spyOn(Date, 'now').mockImplementation(() => times.wallMs);
    jest.spyOn(performance, 'now').mockImplementation(() => times.uptimeMs);
    const foregroundChanges = createEmitter();
    const clock = createDeviceClock({
        isForeground: () => isForegroundAtLaunch,
        onForegroundChange: foregroundChanges.subscribe,
    });

    return {
        clock,
        setForeground: foregroundChanges.emit,
        advanceWallTime: (durationMs) => (times.wallMs += durationMs),
        advanceBothTimes: (durationMs) => {
            times.wallMs += durationMs;
            times.uptimeMs += durationMs;
        },
    };
}

afterEach(() => jest.restoreAllMocks());

describe('getMonotonicTimeMs', () => {
    it('counts the time that a locked phone sleeps between events', () => {
        const { clock, setForeground, advanceWallTime, advanceBothTimes } = createClock(true);
        setForeground(false);

        const timesMs = [1, 2, 3].map(() => {
            advanceWallTime(900);
            advanceBothTimes(100);
            return clock.getMonotonicTimeMs();
        });

        expect(timesMs).toEqual([1000, 2000, 3000]);
    });

    it('counts a sleep that ends with the return to the foreground', () => {
        const { clock, setForeground, advanceWallTime } = createClock(false);

        advanceWallTime(60_000);
        setForeground(true);

        expect(clock.getMonotonicTimeMs()).toBe(60_000);
    });

    it('ignores a forward step of the wall clock in the foreground', () => {
        const { clock, setForeground, advanceWallTime } = createClock(true);

        advanceWallTime(HOUR_MS);
        setForeground(false);

        expect(clock.getMonotonicTimeMs()).toBe(0);
    });

    it('keeps counting sleep after a backward step of the wall clock', () => {
        const { clock, advanceWallTime } = createClock(false);
        advanceWallTime(-HOUR_MS);
        clock.getMonotonicTimeMs();

        advanceWallTime(900);

        expect(clock.getMonotonicTimeMs()).toBe(900);
    });

    it('does not accumulate the rounding of the wall clock', () => {
        const { clock, advanceWallTime } = createClock(false);

        for (const errorMs of [1, -1, 1, -1, 1, -1]) {
            advanceWallTime(errorMs);
            clock.getMonotonicTimeMs();
        }

        expect(clock.getMonotonicTimeMs()).toBe(1);
    });
});
