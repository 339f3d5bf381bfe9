import { buildGallop } from '@dev/testing/history-sessions';

import { findUnevenSessionIds, groupByWeek, sumLoads } from './weeks';

test('weeks run from Monday to Sunday, newest first', () => {
    const weeks = groupByWeek([7, 6, 0].map((daysAgo) => buildGallop(daysAgo)));

    expect(
        weeks.map(({ startDate, sessions }) => [startDate, sessions.map(({ id }) => id)]),
    ).toEqual([
        ['2027-01-04', ['session-0', 'session-6']],
        ['2026-12-28', ['session-7']],
    ]);
});

describe('sumLoads', () => {
    test('marks a total that lacks the load of a session', () => {
        const total = sumLoads([buildGallop(1), buildGallop(0, { load: null })]);

        expect(total).toEqual({ value: 10, caveat: 'incomplete' });
    });

    test('is missing, not 0, when no session has a load', () => {
        expect(sumLoads([buildGallop(0, { load: null })])).toBeNull();
    });

    test('counts a filled heart rate gap as complete', () => {
        const metrics = { isLoadIncomplete: true, heartRateGapMs: 120_000 };

        expect(sumLoads([buildGallop(0, metrics, { gapIntensity: 3 })])).toEqual({
            value: 16,
            caveat: null,
        });
    });
});

describe('findUnevenSessionIds', () => {
    const sessions = [3, 2, 1].map((daysAgo) => buildGallop(daysAgo, { symmetryIndex: 12 }));

    test('flags the third mild asymmetry in a row', () => {
        expect([...findUnevenSessionIds(sessions, true)]).toEqual(['session-1']);
    });

    test('assesses each session of an incomplete history alone', () => {
        const partialHistory = [...sessions, buildGallop(0, { symmetryIndex: 18 })];

        expect([...findUnevenSessionIds(partialHistory, false)]).toEqual(['session-0']);
    });
});
