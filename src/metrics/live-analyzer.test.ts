import { FULL_WORK, simulateSession } from '@dev/simulator';
import { analyzeParts, createFixes, createHeartRates } from '@dev/testing/synthetic-recording';

import { createLiveAnalyzer } from './live-analyzer';

function createAnalyzerWith(locations) {
    const analyzer = createLiveAnalyzer();
    locations.forEach((location) => analyzer.addLocation(location));
    return analyzer;
}

test.each([1, 2, 3])('live figures equal those of the summary for seed %p', (seed) => {
    const { locations, stopTimeMs } = simulateSession({ seed, workout: FULL_WORK });
    const analyzer = createAnalyzerWith(locations.filter(({ timeMs }) => timeMs <= stopTimeMs));
    analyzer.stop(stopTimeMs);

    const live = analyzer.getMetrics(stopTimeMs);
    const { metrics, breakdown } = analyzeParts({ locations, stopTimeMs });
    expect(live.sectionals).toEqual(breakdown.sectionals);
    expect(live.closingTimes).toEqual(breakdown.efforts.at(-1).closingTimes);
    expect(live.distanceM).toBeCloseTo(metrics.distanceM, 0);
    expect(live.topSpeedMs).toBeCloseTo(metrics.topSpeedMs, 1);
});

test('a sectional appears with the fix that completes it', () => {
    expect(createAnalyzerWith(createFixes([16, 12])).getMetrics(12_000).sectionals).toHaveLength(0);
    expect(createAnalyzerWith(createFixes([16, 13])).getMetrics(13_000).sectionals).toHaveLength(1);
});

test('arrays keep their identity across a heart rate packet', () => {
    const analyzer = createAnalyzerWith(createFixes([16, 20]));
    const before = analyzer.getMetrics(20_000);
    analyzer.addHeartRate({ timeMs: 20_400, bpm: 200 });

    const after = analyzer.getMetrics(20_400);
    expect(after.trace).toBe(before.trace);
    expect(after.sectionals).toBe(before.sectionals);
    expect(after.closingTimes).toBe(before.closingTimes);
});

test('speed and heart rate become null when their data stops', () => {
    const analyzer = createAnalyzerWith(createFixes([16, 20]));
    analyzer.addHeartRate({ timeMs: 20_000, bpm: 200 });

    expect(analyzer.getMetrics(21_000)).toMatchObject({
        speedMs: expect.closeTo(16),
        heartRate: 200,
    });
    expect(analyzer.getMetrics(26_000)).toMatchObject({ speedMs: null, heartRate: null });
});

test('a late fix is ignored', () => {
    const fixes = createFixes([16, 20]);

    expect(createAnalyzerWith([...fixes, fixes[10]]).getMetrics(20_000).distanceM).toBeCloseTo(320);
});

test('a fix dated in the future does not block later fixes', () => {
    const fixes = createFixes([16, 20]);
    fixes.splice(10, 0, { ...fixes[10], timeMs: 600_000 });

    expect(createAnalyzerWith(fixes).getMetrics(20_000).distanceM).toBeCloseTo(320);
});

test('an effort lasts until the horse has been slow for 5 s', () => {
    expect(createAnalyzerWith(createFixes([16, 20], [3, 4])).getMetrics(24_000).isInEffort).toBe(
        true,
    );
    expect(createAnalyzerWith(createFixes([16, 20], [3, 5])).getMetrics(25_000).isInEffort).toBe(
        false,
    );
});

test('stationary time counts from the last movement', () => {
    const analyzer = createAnalyzerWith(createFixes([4, 64], [0, 900]));

    expect(analyzer.getMetrics(964_000).stationaryMs).toBe(900_000);
});

test.each([1, 2, 3])('position drift does not reset stationary time for seed %p', (seed) => {
    const { locations } = simulateSession({ seed, workout: [{ speedMs: 0, durationS: 1200 }] });

    const { stationaryMs } = createAnalyzerWith(locations).getMetrics(1_200_000);
    expect(stationaryMs).toBeGreaterThan(1_190_000);
});

test('the trace of a 4-hour session is bounded and keeps both ends', () => {
    const { trace } = createAnalyzerWith(createFixes([4, 14_400])).getMetrics(14_400_000);

    expect(trace.length).toBeLessThanOrEqual(600);
    expect([trace[0].timeMs, trace.at(-1).timeMs]).toEqual([0, 14_400_000]);
});

test('recovery values appear as their times pass', () => {
    const analyzer = createAnalyzerWith(createFixes([16, 60]));
    const heartRates = createHeartRates([210, 60], [160, 40]);
    heartRates.slice(0, 60).forEach((sample) => analyzer.addHeartRate(sample));
    analyzer.stop(60_000);
    heartRates.slice(60).forEach((sample) => analyzer.addHeartRate(sample));

    expect(analyzer.getMetrics(100_000).recovery).toMatchObject({
        origin: 'stop',
        heartRates: { s30: 160, s60: null },
        score: null,
    });
});
