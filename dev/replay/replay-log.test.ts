import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { getDestination } from '@/metrics/geo';
import { LIMBS } from '@/metrics/types';

import { FULL_WORK, simulateSession } from '../simulator';
import { parseEventLog } from './event-log';
import { formatResult } from './format-result';
import { replayLog } from './replay-log';

const WALL_TIME_MS = Date.parse('2027-01-09T19:30:00Z');
const ORIGIN = { lat: -33.9, lon: 151.23 };
const STOP = { t: 63_000, type: 'stop' };

function createClock(t, wallTimeMs) {
    const wallTime = new Date(wallTimeMs).toISOString();
    return { t, type: 'clock', wallTime, timeZone: 'Australia/Sydney' };
}

function createFix(second, distanceM = 16 * second, speedMs = 16) {
    const t = second * 1000;
    const position = getDestination(ORIGIN, 0, distanceM);
    return { t, type: 'location', timestamp: WALL_TIME_MS + t, ...position, speedMs, accuracyM: 5 };
}

/** A straight 1,008 m at 16 m/s. */
function createTrace() {
    return range(64).map((second) => createFix(second));
}

function createPacket(t, bytes) {
    return { t, type: 'heart_rate', payloadHex: Buffer.from(bytes).toString('hex') };
}

/** 210 bpm until Stop, then falling linearly to 91 over 240 s. */
function createHeartRates(lastSecond = 63) {
    return range(lastSecond + 1).map((second) =>
        createPacket(second * 1000, [0, Math.round(210 - (119 * Math.max(0, second - 63)) / 240)]),
    );
}

async function replayLines(lines) {
    const text = sortBy(lines, 't')
        .map((line) => JSON.stringify(line))
        .join('\n');
    return formatResult(await replayLog(parseEventLog(text)));
}

function replaySession(...lines) {
    return replayLines([createClock(0, WALL_TIME_MS), { t: 0, type: 'start' }, ...lines.flat()]);
}

function expectBaseTrace(output) {
    expect(output.state).toBe('complete');
    expect(output.distanceM).toBeCloseTo(1008, 0);
    expect(output.topSpeedMs).toBeCloseTo(16, 1);
    expect(output.sectionals.map(({ rawS }) => rawS)).toEqual(
        Array(5).fill(expect.closeTo(12.5, 1)),
    );
}

describe('a session without faults', () => {
    test('has its distance, sectionals, load and recovery', async () => {
        const output = await replaySession(createTrace(), createHeartRates(303), STOP);

        expectBaseTrace(output);
        expect(output).toMatchObject({
            localDate: '2027-01-10',
            load: expect.closeTo(4.2, 1),
            recoveryHr: { s30: 195, s60: 180, s120: 151, s240: 91 },
            recoveryScore: 70,
            symmetryIndex: null,
            dropouts: [],
        });
    });

    test('has no load and no dropout without heart rate', async () => {
        const output = await replaySession(createTrace(), STOP);

        expectBaseTrace(output);
        expect(output).toMatchObject({ load: null, recoveryScore: null, dropouts: [] });
    });

    test('has no distance without location', async () => {
        const output = await replaySession(createHeartRates(), STOP);

        expect(output).toMatchObject({ state: 'complete', distanceM: null, sectionals: [] });
    });

    test('ends at its last sample when the log has no stop', async () => {
        const output = await replaySession(createTrace(), createHeartRates());

        expectBaseTrace(output);
        expect(output).toMatchObject({ durationMs: 63_000, dropouts: [] });
    });

    test('is aborted when stopped under 60 s', async () => {
        const output = await replaySession(createTrace(), { t: 59_999, type: 'stop' });

        expect(output).toMatchObject({ state: 'aborted', distanceM: null });
    });

    test('finds an injected asymmetry in motion lines', async () => {
        const simulated = simulateSession({
            seed: 3,
            workout: FULL_WORK.slice(0, 2).concat({ speedMs: 3.6, durationS: 10 }),
            motion: { sampleRateHz: 104 },
            profile: { asymmetry: { limb: 'LF', measure: 'contact', percent: 20 } },
        });
        const motionLines = LIMBS.flatMap((limb) =>
            simulated.motionNotifications[limb].map(({ timeMs, payload }) => ({
                ...createPacket(timeMs, payload),
                type: 'motion',
                limb,
            })),
        );

        const output = await replaySession(motionLines, { t: simulated.stopTimeMs, type: 'stop' });

        expect(output).toMatchObject({ symmetryLimb: 'LF', dropouts: [] });
        expect(output.symmetryIndex).toBeGreaterThan(15);
    });
});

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

describe('relaunches', () => {
    test('resumes a live session', async () => {
        const relaunch = { t: 30_400, type: 'relaunch' };

        const output = await replaySession(relaunch, createTrace(), createHeartRates(303), STOP);

        expectBaseTrace(output);
        expect(output).toMatchObject({ recoveryScore: 70, dropouts: [] });
    });

    test('records the gap of a resumed session', async () => {
        const packets = createHeartRates().filter(({ t }) => t <= 20_000 || t >= 50_000);

        const output = await replaySession(packets, { t: 49_000, type: 'relaunch' }, STOP);

        expect(output.dropouts).toEqual([{ sensorId: 'heart_rate', from: 20_000, to: 50_000 }]);
    });

    test('completes a live session whose last sample is over 5 minutes old', async () => {
        const output = await replaySession(
            createTrace(),
            { t: 364_000, type: 'relaunch' },
            { t: 400_000, type: 'stop' },
        );

        expectBaseTrace(output);
        expect(output.durationMs).toBe(63_000);
    });

    test('completes without a score 70 s after Stop', async () => {
        const relaunch = { t: 133_000, type: 'relaunch' };

        const output = await replaySession(relaunch, createTrace(), createHeartRates(303), STOP);

        expectBaseTrace(output);
        expect(output).toMatchObject({
            recoveryHr: { s30: 195, s60: 180, s120: null, s240: null },
            recoveryScore: null,
        });
    });
});

describe('a resting reading', () => {
    /** Four intervals per notification, alternating between 1,500 and 1,562.5 ms. */
    const packets = range(1, 30).map((index) =>
        createPacket(index * 6125, [0x10, 39, 0x00, 0x06, 0x40, 0x06, 0x00, 0x06, 0x40, 0x06]),
    );
    const startLines = [createClock(0, WALL_TIME_MS), { t: 0, type: 'start_hrv' }];

    test('uses all four intervals of a notification', async () => {
        const output = await replayLines([...startLines, ...packets]);

        expect(output).toMatchObject({ isAccepted: true, rmssdMs: expect.closeTo(62.5, 1) });
    });

    test('does not pair the intervals on either side of a dropout', async () => {
        const slowerPackets = range(18, 30).map((index) =>
            createPacket(index * 6125, [0x10, 34, 0x00, 0x07, 0x40, 0x07, 0x00, 0x07, 0x40, 0x07]),
        );

        const output = await replayLines([
            ...startLines,
            ...packets.slice(0, 15),
            ...slowerPackets,
        ]);

        expect(output.rmssdMs).toBe(62.5);
    });

    test('uses the intervals of packets that report 0 bpm', async () => {
        const zeroPackets = packets.map((packet) => ({
            ...packet,
            payloadHex: `1000${packet.payloadHex.slice(4)}`,
        }));

        expect(await replayLines([...startLines, ...zeroPackets])).toMatchObject({ rmssdMs: 62.5 });
    });

    test('is rejected when the packets end early', async () => {
        const output = await replayLines([...startLines, ...packets.slice(0, 15)]);

        expect(output).toMatchObject({ isAccepted: false, rmssdMs: null });
    });

    test('is rejected when the process dies', async () => {
        const output = await replayLines([
            ...startLines,
            ...packets,
            { t: 90_000, type: 'relaunch' },
        ]);

        expect(output).toMatchObject({ isAccepted: false, rmssdMs: null });
    });
});
