import range from 'lodash/range';

import { buildGallop, buildTime, buildTrack, TODAY } from '@dev/testing/history-sessions';

import { buildTrend } from './build-trend';

const TRACKS = [buildTrack('turf'), buildTrack('sand')];
const QUERY = {
    metric: 'topSpeed',
    dayCount: 90,
    surface: null,
    units: 'metric',
    isAdjusted: false,
    today: TODAY,
};

function getTrend(sessions, query = {}, hrvReadings = []) {
    return buildTrend({ sessions, hrvReadings, tracks: TRACKS }, { ...QUERY, ...query });
}

function getValues(...parameters) {
    return getTrend(...parameters).entries.map(({ value }) => value);
}

/** One gallop a week, ending today. */
function buildWeeklyGallops(values, getMetrics) {
    return values.map((value, index) =>
        buildGallop(7 * (values.length - 1 - index), getMetrics(value)),
    );
}

describe('the sessions of a trend', () => {
    test('exclude work without a fast stretch from top speed', () => {
        const sessions = [buildGallop(2), buildGallop(1, { topSpeedMs: 9, fastWorkDistanceM: 0 })];

        expect(getValues(sessions)).toEqual([17]);
    });

    test('exclude a canter that was briefly fast from closing times', () => {
        const canter = buildGallop(1, { closingTimes: [buildTime(48)] }, { workType: 'canter' });

        expect(getValues([canter], { metric: 'closingTime' })).toEqual([]);
    });

    test('exclude a peak under 180 bpm from recovery', () => {
        const sessions = [
            buildGallop(2, { recoveryScore: 70 }),
            buildGallop(1, { recoveryScore: 78, peakHr: 130 }),
        ];

        expect(getValues(sessions, { metric: 'recovery' })).toEqual([70]);
    });

    test('span exactly dayCount days, ending today', () => {
        const sessions = [30, 29, 0, -1].map((daysAgo) => buildGallop(daysAgo));

        const { entries } = getTrend(sessions, { dayCount: 30 });

        expect(entries.map(({ date }) => date)).toEqual(['2026-12-12', TODAY]);
    });

    test('are limited to the chosen surface', () => {
        const sessions = [buildGallop(2), buildGallop(1, { topSpeedMs: 15 }, { trackId: 'sand' })];

        expect(getValues(sessions, { surface: 'sand' })).toEqual([15]);
    });

    test('are replaced by morning readings for HRV', () => {
        expect(
            getValues([buildGallop(0)], { metric: 'hrv' }, [{ date: TODAY, rmssdMs: 52 }]),
        ).toEqual([52]);
    });
});

describe('closing times', () => {
    const closingTimes = [
        buildTime(36, { adjustedS: 35.5 }),
        buildTime(36.2, { distanceM: 603.504 }),
    ];

    test.each([
        [{}, 36],
        [{ isAdjusted: true }, 35.5],
        [{ units: 'imperial' }, 36.2],
    ])('with %j read %d s', (query, expectedS) => {
        const sessions = [buildGallop(0, { closingTimes })];

        expect(getValues(sessions, { metric: 'closingTime', ...query })).toEqual([expectedS]);
    });

    test('without weather are marked unadjusted', () => {
        const sessions = [buildGallop(0, { closingTimes }, { weatherStatus: 'unavailable' })];

        const { entries } = getTrend(sessions, { metric: 'closingTime', isAdjusted: true });

        expect(entries[0].caveat).toBe('unadjusted');
    });

    test('that are estimated are marked, and do not move the line', () => {
        const sessions = buildWeeklyGallops([36, 36, 36, 36, 30], (rawS) => ({
            closingTimes: [buildTime(rawS, { isEstimated: rawS === 30 })],
        }));

        const { entries, line } = getTrend(sessions, { metric: 'closingTime' });

        expect(entries.at(-1).caveat).toBe('estimated');
        expect(line.change).toBeCloseTo(0);
    });
});

describe('the verdict', () => {
    test.each([
        ['topSpeed', (value) => ({ topSpeedMs: value }), 'better'],
        ['closingTime', (value) => ({ closingTimes: [buildTime(value)] }), 'worse'],
        ['symmetry', (value) => ({ symmetryIndex: value }), 'worse'],
        ['load', (value) => ({ load: value }), 'neutral'],
    ])('judges a rising %s by its meaning', (metric, getMetrics, expectedVerdict) => {
        const sessions = buildWeeklyGallops([10, 12, 14, 16, 18], getMetrics);

        expect(getTrend(sessions, { metric }).verdict).toBe(expectedVerdict);
    });

    test('claims no change within the scatter', () => {
        const sessions = buildWeeklyGallops([15, 17, 15, 17, 15, 17], (topSpeedMs) => ({
            topSpeedMs,
        }));

        expect(getTrend(sessions).verdict).toBe('level');
    });

    test.each([[[3, 3, 3, 19]], [[18, 18, 18, 18]], [[24, 20, 16, 12]]])(
        'does not reassure about the symmetry indexes %j',
        (indexes) => {
            const sessions = buildWeeklyGallops(indexes, (symmetryIndex) => ({ symmetryIndex }));

            expect(getTrend(sessions, { metric: 'symmetry' }).verdict).toBe('elevated');
        },
    );

    test('is withheld for three gallops, which still get a line', () => {
        const trend = getTrend(buildWeeklyGallops([15, 16, 17], (topSpeedMs) => ({ topSpeedMs })));

        expect(trend.verdict).toBe('insufficient');
        expect(trend.line.change).toBeCloseTo(2);
    });
});

describe('weekly totals', () => {
    const buildDailyGallops = (fromDaysAgo, toDaysAgo) =>
        range(fromDaysAgo, toDaysAgo - 1, -1).map((daysAgo) => buildGallop(daysAgo));

    test('stay level for a steady horse that has not worked yet today', () => {
        expect(getValues(buildDailyGallops(60, 1), { metric: 'load', dayCount: 30 })).toEqual([
            70, 70, 70, 70,
        ]);
    });

    test('count a week of rest as 0', () => {
        const sessions = [buildGallop(20), buildGallop(0)];

        expect(getValues(sessions, { metric: 'fastWork' })).toEqual([800, 0, 800]);
    });

    test('start with the history, whose part week does not tilt the line', () => {
        const { entries, line } = getTrend(buildDailyGallops(22, 0), { metric: 'load' });

        expect(entries.map(({ caveat }) => caveat)).toEqual(['partialWeek', null, null, null]);
        expect(line.change).toBeCloseTo(0);
    });

    test('omit the fast work of a week in which speed was never measured', () => {
        const sessions = [buildGallop(7), buildGallop(0, { fastWorkDistanceM: null })];

        expect(getValues(sessions, { metric: 'fastWork' })).toEqual([800]);
    });
});
