import { createSampleClock } from './sample-clock';

const SAMPLE_COUNT = 8;

/** Packets of a sensor whose clock reads `offsetMs` more than the phone's. */
function createPackets(
    count,
    { rateHz = 208, startTimeMs = 0, offsetMs = 5000, clockRate = 1 } = {},
) {
    const samplePeriodMs = 1000 / rateHz;
    return Array.from({ length: count }, (_, index) => {
        const timeMs = startTimeMs + index * SAMPLE_COUNT * samplePeriodMs;
        const latencyMs = (index * 17) % 40;
        return {
            timeMs,
            timestampMs: (offsetMs + timeMs * clockRate) >>> 0,
            sampleCount: SAMPLE_COUNT,
            receivedTimeMs: timeMs + (SAMPLE_COUNT - 1) * samplePeriodMs + latencyMs,
        };
    });
}

function timePackets(packets) {
    const clock = createSampleClock();
    return packets.map(({ timeMs, timestampMs, sampleCount, receivedTimeMs }) => {
        const timing = {};
        const isTimed = clock.timePacket(timestampMs, sampleCount, receivedTimeMs, timing);
        return isTimed ? { ...timing, errorMs: Math.abs(timing.startTimeMs - timeMs) } : null;
    });
}

test.each([52, 104, 200, 214.3, 416])('measures a true rate of %s Hz', (rateHz) => {
    const { samplePeriodMs } = timePackets(createPackets(300, { rateHz })).at(-1);

    expect(1000 / samplePeriodMs).toBeCloseTo(rateHz, 0);
});

test('removes the variation in latency', () => {
    const errorsMs = timePackets(createPackets(300))
        .slice(50)
        .map((timing) => timing.errorMs);

    expect(Math.max(...errorsMs)).toBeLessThan(3);
});

test.each([0.9998, 1.0002])('follows a clock that runs at %s times real time', (clockRate) => {
    expect(timePackets(createPackets(20_000, { clockRate })).at(-1).errorMs).toBeLessThan(3);
});

test('continues without a gap across the wrap of the timestamp', () => {
    const timings = timePackets(createPackets(100, { offsetMs: 2 ** 32 - 2000 })).slice(2);

    expect(new Set(timings.map((timing) => timing.missingSampleCount))).toEqual(new Set([0]));
    expect(timings.at(-1).errorMs).toBeLessThan(3);
});

test('restarts on the phone clock after a reboot', () => {
    const timings = timePackets([
        ...createPackets(50),
        ...createPackets(100, { startTimeMs: 4000, offsetMs: -3900 }),
    ]);

    expect(timings[51].missingSampleCount).toBeNull();
    expect(timings.at(-1).errorMs).toBeLessThan(3);
});

test('counts the samples of lost packets', () => {
    const timings = timePackets(createPackets(50).toSpliced(20, 3));

    expect(timings[20].missingSampleCount).toBe(3 * SAMPLE_COUNT);
});

test('discards a duplicate packet', () => {
    const packets = createPackets(10);

    expect(timePackets([...packets, packets.at(-1)]).at(-1)).toBeNull();
});

test.each([
    [208, 104],
    [104, 208],
])('follows a change from %i to %i Hz', (fromRateHz, rateHz) => {
    const packets = createPackets(50, { rateHz: fromRateHz });
    const startTimeMs = packets.at(-1).timeMs + 80;

    const timing = timePackets([...packets, ...createPackets(50, { rateHz, startTimeMs })]).at(-1);

    expect(timing.missingSampleCount).toBe(0);
    expect(1000 / timing.samplePeriodMs).toBeCloseTo(rateHz, 0);
});
