import { FakeClock } from './clock';

test('timers fire in order of their due times', () => {
    const clock = new FakeClock();
    const firedTimesMs = [];
    const recordTime = () => firedTimesMs.push(clock.getMonotonicTimeMs());
    clock.setTimeout(recordTime, 250);
    clock.setInterval(recordTime, 100);

    clock.advance(300);

    expect(firedTimesMs).toEqual([100, 200, 250, 300]);
});

test('advanceAsync fires a timer that a promise chain sets on the way', async () => {
    const clock = new FakeClock();
    const callback = jest.fn();
    void new Promise((resolve) => clock.setTimeout(resolve, 100)).then(() =>
        clock.setTimeout(callback, 100),
    );

    await clock.advanceAsync(200);

    expect(callback).toHaveBeenCalledTimes(1);
});

test('setting the wall time leaves the monotonic time unchanged', () => {
    const clock = new FakeClock();
    clock.advance(500);

    clock.setWallTime(0);

    expect([clock.getWallTimeMs(), clock.getMonotonicTimeMs()]).toEqual([0, 500]);
});

test.each([
    ['Australia/Sydney', '2026-10-03T15:59:30Z', 600],
    ['Australia/Sydney', '2026-10-03T16:00:00Z', 660],
    ['America/New_York', '2027-01-10T05:00:00Z', -300],
])('the UTC offset in %s at %s is %d minutes', (timeZone, isoTime, expectedMinutes) => {
    expect(new FakeClock({ timeZone }).getUtcOffsetMinutes(Date.parse(isoTime))).toBe(
        expectedMinutes,
    );
});
