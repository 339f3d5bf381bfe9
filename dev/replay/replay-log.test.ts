import range from 'lodash/range';

import { LIMBS } from '@/metrics/types';

import { FULL_WORK, simulateSession } from '../simulator';
import {
    createClock,
    createHeartRates,
    createPacket,
    createTrace,
    expectBaseTrace,
    replayLines,
    replaySession,
    STOP,
    WALL_TIME_MS,
} from '../testing/event-logs';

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
