import range from 'lodash/range';

import {
    createClock,
    createFix,
    createHeartRates,
    createPacket,
    createTrace,
    expectBaseTrace,
    replayLines,
    replaySession,
    STOP,
    WALL_TIME_MS,
} from '../testing/event-logs';

describe('location faults', () => {
    test('discards a cached first fix', async () => {
        const cachedFix = { ...createFix(0, -2000), timestamp: WALL_TIME_MS - 600_000 };

        expectBaseTrace(await replaySession(cachedFix, createTrace(), STOP));
    });

    test('discards a cached fix that is repeated during the session', async () => {
        const cachedFixes = [20_200, 20_400, 20_600, 20_800].map((t) => ({
            ...createFix(0, -2000),
            t,
            timestamp: WALL_TIME_MS - 600_000,
        }));

        expectBaseTrace(await replaySession(cachedFixes, createTrace(), STOP));
    });

    test('discards a run of cached fixes before the first fresh one', async () => {
        const cachedFixes = range(5).map((second) => ({
            ...createFix(second, -2000 + 16 * second),
            timestamp: WALL_TIME_MS - 600_000 + second * 1000,
        }));
        const trace = range(64).map((second) => createFix(second + 5, 16 * second));

        expectBaseTrace(await replaySession(cachedFixes, trace, { t: 68_000, type: 'stop' }));
    });

    test('rejects a fix at latitude 0, longitude 0', async () => {
        const trace = createTrace();
        trace[30] = { ...trace[30], lat: 0, lon: 0 };

        expectBaseTrace(await replaySession(trace, STOP));
    });

    test('rejects one fix with a timestamp in the future', async () => {
        const trace = createTrace();
        trace[30].timestamp += 86_400_000;

        expectBaseTrace(await replaySession(trace, STOP));
    });

    test('adds under 10 m in two minutes of standing', async () => {
        const fixes = range(121).map((second) => createFix(second, (second % 2) * 3, 0));

        const output = await replaySession(fixes, { t: 120_000, type: 'stop' });

        expect(output.distanceM).toBeLessThan(10);
    });

    test('times late batches by their timestamps, also after Stop', async () => {
        const batchedFixes = createTrace()
            .map((fix) => ({ ...fix, t: Math.ceil(fix.t / 10_000) * 10_000 + 2000 }))
            .reverse();

        expectBaseTrace(await replaySession(batchedFixes, STOP));
    });

    test('counts a repeated fix once', async () => {
        const repeatedFixes = createTrace().map((fix) => ({ ...fix, t: fix.t + 2500 }));

        expectBaseTrace(await replaySession(createTrace(), repeatedFixes, STOP));
    });

    test.each([-600_000, -20_000, -5000, -2000, -300, 1500, 3_600_000])(
        'accepts a receiver clock that is %d ms from the wall clock',
        async (skewMs) => {
            const trace = createTrace().map((fix) => ({
                ...fix,
                timestamp: fix.timestamp + skewMs,
            }));

            expectBaseTrace(await replaySession(trace, STOP));
        },
    );
});

describe('heart rate faults', () => {
    test('records one dropout and no load while packets stop', async () => {
        const packets = createHeartRates().filter(({ t }) => t <= 20_000 || t >= 60_000);

        const output = await replaySession(createTrace(), packets, STOP);

        expect(output.dropouts).toEqual([{ sensorId: 'heart_rate', from: 20_000, to: 60_000 }]);
        expect(output.load).toBeCloseTo((23 / 60) * 4, 0);
    });

    test('ends at Stop a dropout that never ends', async () => {
        const output = await replaySession(createTrace(), createHeartRates(20), STOP);

        expect(output.dropouts).toEqual([{ sensorId: 'heart_rate', from: 20_000, to: 63_000 }]);
    });

    test('treats 0 bpm as a gap and not as a dropout', async () => {
        const packets = range(64).map((second) => createPacket(second * 1000, [4, 0]));

        const output = await replaySession(packets, STOP);

        expect(output).toMatchObject({ load: null, peakHr: null, dropouts: [] });
    });
});

test('a gallop after Stop interrupts the recovery', async () => {
    const fixes = range(64, 200).map((second) =>
        second < 150 ? createFix(second, 1008, 0) : createFix(second, 1008 + 16 * (second - 149)),
    );

    const output = await replaySession(createTrace(), fixes, createHeartRates(303), STOP);

    expectBaseTrace(output);
    expect(output.recoveryHr).toEqual({ s30: 195, s60: 180, s120: null, s240: null });
});

describe('clock faults', () => {
    describe.each([-3_600_000, -60_000, -2000, 2000, 60_000])(
        'a wall clock step of %d ms',
        (stepMs) => {
            const step = createClock(30_500, WALL_TIME_MS + 30_500 + stepMs);

            test('changes nothing when fixes keep satellite time', async () => {
                const output = await replaySession(step, createTrace(), createHeartRates(), STOP);

                expectBaseTrace(output);
                expect(output).toMatchObject({ durationMs: 63_000, dropouts: [] });
            });

            test('changes nothing when fixes follow the wall clock', async () => {
                const trace = createTrace().map((fix) =>
                    fix.t > step.t ? { ...fix, timestamp: fix.timestamp + stepMs } : fix,
                );

                expectBaseTrace(await replaySession(step, trace, STOP));
            });

            test('does not disturb a later relaunch', async () => {
                const relaunch = { t: 40_200, type: 'relaunch' };

                const output = await replaySession(
                    step,
                    relaunch,
                    createTrace(),
                    createHeartRates(),
                    STOP,
                );

                expectBaseTrace(output);
                expect(output).toMatchObject({ durationMs: 63_000, dropouts: [] });
            });
        },
    );

    test('dates a session by the time zone on a daylight-saving date', async () => {
        const clock = createClock(0, Date.parse('2026-10-03T19:30:00Z'));

        const output = await replayLines([clock, { t: 0, type: 'start' }, STOP]);

        expect(output).toMatchObject({ localDate: '2026-10-04', localTime: '06:30' });
    });
});
