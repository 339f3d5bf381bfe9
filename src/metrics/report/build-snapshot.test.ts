import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import {
    createFinishBreakdown,
    createReportSession,
    createSnapshotInput,
    createTimedDistance,
} from '@dev/testing/report-history';

import { addDays } from '../dates';
import { buildSnapshot, hasSectionData } from './build-snapshot';
import { SECTION_KINDS } from './types';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 50 };

function buildSection(kind, sessions, fields = {}) {
    return buildSnapshot(createSnapshotInput({ sections: [kind], sessions, ...fields }))
        .contents[0];
}

function createWeeklyGallops(speedsMs) {
    return speedsMs.map((topSpeedMs, index) => createReportSession(index * 7, { topSpeedMs }));
}

test('a snapshot holds exactly the sections that are on', () => {
    fc.assert(
        fc.property(fc.subarray([...SECTION_KINDS]), (sections) => {
            const { contents } = buildSnapshot(createSnapshotInput({ sections }));

            expect(contents.map(({ kind }) => kind)).toEqual(sections);
        }),
        PROPERTY_OPTIONS,
    );
});

test('no id, rider, owner, coordinate or horse note is copied', () => {
    const input = createSnapshotInput({ sections: SECTION_KINDS });
    const horse = { ...input.horse, ownerIds: ['private'], notes: 'private' };
    const session = {
        ...createReportSession(1, { topSpeedMs: 17, symmetryIndex: 2, notes: 'Keen' }),
        id: 'private',
        riderName: 'private',
        lat: 'private',
    };

    const snapshot = buildSnapshot({ ...input, horse, sessions: [session] });

    expect(JSON.stringify(snapshot)).not.toContain('private');
});

test('a session after the range reaches no section', () => {
    const session = createReportSession(60, {
        topSpeedMs: 17,
        peakHr: 210,
        recoveryScore: 70,
        symmetryIndex: 2,
        bests: [createTimedDistance(200, 11.5)],
        notes: 'Keen',
    });

    const { contents } = buildSnapshot(
        createSnapshotInput({ sections: SECTION_KINDS, sessions: [session] }),
    );

    expect(contents.filter(hasSectionData)).toEqual([]);
});

describe('speed', () => {
    const steadyGallops = createWeeklyGallops([17, 17, 17, 17]);

    test.each([
        ['a canter', { workType: 'canter', topSpeedMs: 7 }],
        ['a gallop without fast work', { topSpeedMs: 11, fastWorkDistanceM: 0 }],
        ['a gallop on another surface', { surface: 'sand', topSpeedMs: 15 }],
        ['a race', { workType: 'race', topSpeedMs: 19 }],
    ])('%s is not compared with the gallops', (_name, fields) => {
        const section = buildSection('speed', [...steadyGallops, createReportSession(40, fields)]);

        expect(section).toEqual(buildSection('speed', steadyGallops));
    });

    test('a rise within the scatter is level', () => {
        const section = buildSection('speed', createWeeklyGallops([16, 18, 15.5, 18, 16, 17.8]));

        expect(section).toMatchObject({ verdict: 'level' });
    });

    test('gallops within one week show no trend', () => {
        const sessions = [0, 1, 2, 3].map((day) =>
            createReportSession(day, { topSpeedMs: 15 + day }),
        );

        expect(buildSection('speed', sessions)).toMatchObject({ verdict: 'insufficient' });
    });
});

test('an easy canter is not a better recovery', () => {
    const canter = createReportSession(5, { peakHr: 130, recoveryScore: 78 });

    expect(buildSection('recovery', [canter])).toMatchObject({ sessionCount: 0, latest: null });
});

test('a gain that is invisible in tenths is not a new best', () => {
    const sessions = [
        createReportSession(-5, { bests: [createTimedDistance(200, 11.52)] }),
        createReportSession(5, { bests: [createTimedDistance(200, 11.49)] }),
    ];

    expect(buildSection('bests', sessions)).toMatchObject({ verdict: 'unimproved' });
});

describe('sectionals', () => {
    const sessions = [
        createReportSession(3, { closingTimes: [createTimedDistance(600, 35.84)] }),
        createReportSession(9, { closingTimes: [createTimedDistance(600, 37)] }),
    ];

    test('the splits of the fastest finish add up to its closing time', () => {
        const finishBreakdown = createFinishBreakdown([11.54, 23.48, 35.84]);

        expect(buildSection('sectionals', sessions, { finishBreakdown })).toMatchObject({
            finish: { date: '2026-11-04', splitsS: [12.3, 12, 11.5] },
        });
    });

    test('a split across a GPS gap is left out', () => {
        const finishBreakdown = createFinishBreakdown([11.5, 23.5, 35.8, 50]);
        finishBreakdown.efforts[0].closingTimes[3].isEstimated = true;

        expect(buildSection('sectionals', sessions, { finishBreakdown })).toMatchObject({
            finish: { splitsS: [12.3, 12, 11.5] },
        });
    });
});

describe('load', () => {
    test('two sessions on one date are one day in training', () => {
        const section = buildSection('load', [createReportSession(1), createReportSession(1)]);

        expect(section).toMatchObject({ sessionCount: 2, trainingDayCount: 1 });
    });

    test('work without GPS has no distance', () => {
        expect(buildSection('load', [createReportSession(1)])).toMatchObject({ distanceM: null });
    });

    test('the intervals cover each day of the range once', () => {
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 366 }), (dayCount) => {
                const sessions = [createReportSession(0), createReportSession(dayCount - 1)];
                const range = { from: '2026-11-01', to: addDays('2026-11-01', dayCount - 1) };

                const { intervals } = buildSection('load', sessions, { range });

                expect(sumBy(intervals, 'dayCount')).toBe(dayCount);
                expect(sumBy(intervals, 'durationMs')).toBe(600_000);
            }),
            PROPERTY_OPTIONS,
        );
    });
});

test('a symmetry sequence that began before the range is flagged', () => {
    const sessions = [-14, -7, 0].map((day) => createReportSession(day, { symmetryIndex: 12 }));

    expect(buildSection('symmetry', sessions)).toMatchObject({ verdict: 'flagged' });
});
