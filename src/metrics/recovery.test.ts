import { analyzeParts, createFixes, createHeartRates } from '@dev/testing/synthetic-recording';

import { getComparableRecoveryScore, getRecoveryScore } from './recovery';

/** Starts at the end of the work, and gives 160, 128, 106 and 91 at 30, 60, 120 and 240 s. */
const RECOVERY_PHASES = [
    [160, 45],
    [128, 45],
    [106, 90],
    [91, 70],
] as const;
const EXPECTED_HEART_RATES = { s30: 160, s60: 128, s120: 106, s240: 91 };
const HEART_RATES = createHeartRates([210, 60], ...RECOVERY_PHASES, [50, 600]);

test.each([
    [210, 91, 70],
    [130, 60, 78],
    [210, 30, 100],
    [150, 160, 0],
    [210, null, null],
    [40, 38, null],
])('peak %p and %p at 240 s score %p', (peakBpm, bpm, expected) => {
    expect(getRecoveryScore(peakBpm, bpm)).toBe(expected);
});

test('only a session with a peak of 180 or more has a comparable score', () => {
    expect(getComparableRecoveryScore({ peakHr: 179, recoveryScore: 78 })).toBeNull();
    expect(getComparableRecoveryScore({ peakHr: 180, recoveryScore: 70 })).toBe(70);
});

test('recovery is timed from a prompt Stop', () => {
    const { metrics } = analyzeParts({ locations: createFixes([16, 60]), heartRates: HEART_RATES });

    expect(metrics).toMatchObject({
        peakHr: 210,
        recoveryOrigin: 'stop',
        recoveryHr: EXPECTED_HEART_RATES,
        recoveryScore: 70,
    });
});

test('recovery is timed from the end of the hard work when Stop is late', () => {
    const locations = createFixes([16, 60], [2, 400]);
    const { metrics, breakdown } = analyzeParts({ locations, heartRates: HEART_RATES });

    expect(metrics).toMatchObject({ recoveryOrigin: 'hardWorkEnd', recoveryScore: 70 });
    expect(breakdown).toMatchObject({
        recoveryOriginTimeMs: 60_000,
        recoveryHrAfterStop: { s240: 50 },
    });
});

test('without GPS the hard work ends at the last sample within 5% of the peak', () => {
    const { breakdown } = analyzeParts({ stopTimeMs: 400_000, heartRates: HEART_RATES });

    expect(breakdown.recoveryOriginTimeMs).toBe(59_000);
});

test('losing GPS at speed does not end the hard work early', () => {
    const parts = { stopTimeMs: 60_000, locations: createFixes([16, 30]), heartRates: HEART_RATES };

    expect(analyzeParts(parts).metrics.recoveryOrigin).toBe('stop');
});

describe('a canter home 100 s after the gallop', () => {
    const locations = createFixes([16, 60], [2, 100], [9, 40], [2, 200]);

    test('is not hard work', () => {
        const { breakdown } = analyzeParts({ locations, heartRates: HEART_RATES });

        expect(breakdown.recoveryOriginTimeMs).toBe(60_000);
    });

    test.each([null, { startTimeMs: 0, endTimeMs: 60_000 }])(
        'nulls later values with trim %j',
        (trim) => {
            const { metrics } = analyzeParts({ locations, heartRates: HEART_RATES }, { trim });

            expect(metrics.recoveryHr).toEqual({ s30: 160, s60: 128, s120: null, s240: null });
        },
    );
});

test('a recovery that ends after 70 s keeps its earlier values and has no score', () => {
    const heartRates = HEART_RATES.slice(0, 130);
    const { metrics } = analyzeParts({ stopTimeMs: 60_000, heartRates });

    expect(metrics.recoveryHr).toEqual({ s30: 160, s60: 128, s120: null, s240: null });
    expect(metrics.recoveryScore).toBeNull();
});

test.each([
    [2000, 160],
    [2001, null],
])('a sample %p ms from the 30 s mark gives %p', (offsetMs, expected) => {
    const heartRates = [...createHeartRates([210, 60]), { timeMs: 90_000 + offsetMs, bpm: 160 }];

    expect(analyzeParts({ stopTimeMs: 60_000, heartRates }).metrics.recoveryHr.s30).toBe(expected);
});

test.each([
    [
        'ignores a two-second spike',
        [
            [200, 30],
            [250, 2],
            [200, 60],
        ],
        200,
    ],
    [
        'includes the 15 s after Stop',
        [
            [200, 65],
            [212, 10],
        ],
        212,
    ],
    [
        'excludes later samples',
        [
            [200, 76],
            [212, 10],
        ],
        200,
    ],
])('peak heart rate %s', (_, phases, expected) => {
    const heartRates = createHeartRates(...phases);

    expect(analyzeParts({ stopTimeMs: 60_000, heartRates }).metrics.peakHr).toBe(expected);
});

test('peak heart rate ignores a spike in the first two samples', () => {
    const heartRates = createHeartRates([255, 2], [200, 60]);

    expect(analyzeParts({ stopTimeMs: 60_000, heartRates }).metrics.peakHr).toBe(200);
});

test('peak heart rate is measured from a sensor that notifies every 3 s', () => {
    const heartRates = HEART_RATES.filter(({ timeMs }) => timeMs % 3000 === 0);

    expect(analyzeParts({ stopTimeMs: 60_000, heartRates }).metrics.peakHr).toBe(210);
});

test.each([30, 240])('a spike of %d bpm at 240 s does not set the score', (bpm) => {
    const heartRates = HEART_RATES.map((sample) =>
        sample.timeMs === 300_000 ? { ...sample, bpm } : sample,
    );

    expect(analyzeParts({ stopTimeMs: 60_000, heartRates }).metrics.recoveryScore).toBe(70);
});
