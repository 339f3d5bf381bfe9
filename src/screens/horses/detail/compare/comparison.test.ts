import { buildGallop, buildTime } from '@dev/testing/history-sessions';

import { createUnitFormat } from '@/locale';

import { createFigureFormat } from '../figure-format';
import { compareClosingTimes, compareRecovery, compareWork, selectSessions } from './comparison';
import { buildOverlay } from './overlay';

const METRIC = createUnitFormat('metric');
const IMPERIAL = createUnitFormat('imperial');

function findRow(sessions, label, isAdjusted = false) {
    return compareWork(sessions, METRIC, isAdjusted).find((row) => row.label === label);
}

describe('selectSessions', () => {
    const sessions = [
        buildGallop(3),
        buildGallop(2),
        buildGallop(1),
        buildGallop(0, { fastWorkDistanceM: 0 }),
    ];

    test.each([
        ['defaults to the latest two fast gallops', [null, null], ['session-1', 'session-2']],
        ['keeps the chosen sessions', ['session-0', 'session-3'], ['session-0', 'session-3']],
        ['replaces a deleted first session', ['deleted', 'session-1'], ['session-2', 'session-1']],
        ['replaces a deleted second session', ['session-3', 'deleted'], ['session-3', 'session-1']],
    ])('%s', (_title, chosenIds, expectedIds) => {
        expect(selectSessions(sessions, chosenIds).map(({ id }) => id)).toEqual(expectedIds);
    });

    test('needs two sessions', () => {
        expect(selectSessions([buildGallop(0)], [null, null])).toBeNull();
    });
});

describe('the judgement', () => {
    const buildTimedGallop = (time, fields) => buildGallop(0, { closingTimes: [time] }, fields);

    test.each([
        ['a shorter time', buildTime(35), 'better'],
        ['a longer time', buildTime(37), 'worse'],
        ['a time within the noise', buildTime(36.1), 'neutral'],
        ['an estimated time', buildTime(35, { isEstimated: true }), 'neutral'],
    ])('of %s', (_title, time, expectedJudgement) => {
        const sessions = [buildTimedGallop(time), buildTimedGallop(buildTime(36))];

        expect(findRow(sessions, 'Last 600 m').judgement).toBe(expectedJudgement);
    });

    test('is withheld between an adjusted and an unadjusted time', () => {
        const sessions = [
            buildTimedGallop(buildTime(36, { adjustedS: 35 })),
            buildTimedGallop(buildTime(36), { weatherStatus: 'pending' }),
        ];

        expect(findRow(sessions, 'Last 600 m', true)).toMatchObject({
            figures: [
                { value: 35, caveat: null },
                { value: 36, caveat: 'unadjusted' },
            ],
            judgement: 'neutral',
        });
    });

    test('does not call a canter slower than a gallop', () => {
        const sessions = [buildGallop(0, { topSpeedMs: 9, fastWorkDistanceM: 0 }), buildGallop(1)];

        expect(findRow(sessions, 'Top speed').judgement).toBe('neutral');
    });

    test('does not call the recovery from easy work better', () => {
        const sessions = [
            buildGallop(0, { peakHr: 130, recoveryScore: 78 }),
            buildGallop(1, { recoveryScore: 70 }),
        ];

        expect(compareRecovery(sessions)[0]).toMatchObject({
            label: 'Score',
            judgement: 'neutral',
        });
    });
});

test('a figure that neither session has gets no row', () => {
    expect(findRow([buildGallop(0), buildGallop(1)], 'Symmetry')).toBeUndefined();
});

test('imperial closing times are the furlong times', () => {
    const times = [buildTime(12, { distanceM: 200 }), buildTime(12.1, { distanceM: 201.168 })];

    const rows = compareClosingTimes(
        [buildGallop(0), buildGallop(1)],
        [times, []],
        IMPERIAL,
        false,
    );

    expect(rows).toMatchObject([{ label: 'Last 1 f', figures: [{ value: 12.1 }, null] }]);
});

test('a difference agrees with the two figures as shown', () => {
    const { formatValue, formatDifference } = createFigureFormat('closingTime', METRIC);

    expect([formatValue(35.84), formatValue(36.06), formatDifference(35.84, 36.06)]).toEqual([
        '35.8 s',
        '36.1 s',
        '−0.3',
    ]);
});

describe('buildOverlay', () => {
    function buildTrace(distancesM, fastestEffort, startTimeMs = 0) {
        const samples = distancesM.map((distanceM, second) => ({
            timeMs: startTimeMs + second * 1000,
            distanceM,
            speedMs: distanceM === null ? null : 16,
            hr: 200,
        }));
        return { samples, fastestEffort, range: { startTimeMs } };
    }
    const effort = { startTimeMs: 1000, finishTimeMs: 3000, startDistanceM: 100, distanceM: 32 };
    const gallop = buildTrace([90, 100, 116, 132, 140], effort);

    test('aligns efforts at the finish', () => {
        expect(buildOverlay([gallop, gallop]).curves[0].map(({ x }) => x)).toEqual([-32, -16, 0]);
    });

    test('keeps a GPS gap as a gap', () => {
        const { curves } = buildOverlay([buildTrace([90, 100, null, 132], effort), gallop]);

        expect(curves[0].map(({ speedMs }) => speedMs)).toEqual([16, null, 16]);
    });

    test('aligns at the trimmed start when a session has no effort', () => {
        const { axis, curves } = buildOverlay([buildTrace([0, 3], null, 5000), gallop]);

        expect([axis, curves[0].map(({ x }) => x)]).toEqual(['time', [0, 1000]]);
    });
});
