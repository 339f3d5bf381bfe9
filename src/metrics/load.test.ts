import { createHeartRates } from '@dev/testing/synthetic-recording';

import { createManualMetrics } from './analyze-recording';
import { getHeartRateZone, getSessionLoad, measureLoad } from './load';

const measureUntil = (endS, ...phases) =>
    measureLoad(createHeartRates(...phases), { startTimeMs: 0, endTimeMs: endS * 1000 });

test.each([
    [119, 1],
    [120, 2],
    [159, 2],
    [160, 3],
    [200, 3],
    [201, 4],
])('%p bpm is zone %p', (bpm, zone) => {
    expect(getHeartRateZone(bpm)).toBe(zone);
});

test('10 min at 100, 5 at 140, 2 at 180 and 1 at 210 give 30', () => {
    expect(measureUntil(1080, [100, 600], [140, 300], [180, 120], [210, 60]).load).toBe(30);
});

test('heart rate after Stop adds no load', () => {
    expect(measureUntil(60, [210, 300]).load).toBe(4);
});

test('a gap adds no load and marks coverage under 80% as incomplete', () => {
    expect(measureUntil(100, [210, 21], [0, 39], [210, 40])).toEqual({
        load: 4,
        heartRateGapMs: 40_000,
        isLoadIncomplete: true,
    });
});

test('a session without heart rate has no load', () => {
    expect(measureUntil(100).load).toBeNull();
});

test('a chosen intensity fills the gap', () => {
    const metrics = { load: 4, heartRateGapMs: 120_000 };

    expect(getSessionLoad({ metrics, gapIntensity: 3 })).toBe(10);
});

test('work logged without sensors is minutes times the weight', () => {
    expect(getSessionLoad({ metrics: createManualMetrics(900_000), gapIntensity: 2 })).toBe(30);
});
