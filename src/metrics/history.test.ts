import { createManualMetrics } from './analyze-recording';
import { getBestRecovery, getBests, getNewBests } from './bests';
import { getHorseAge } from './horse-age';
import { fitTrendLine, getSessionTrendValue } from './trends';
import { getUsualRecovery } from './usual-recovery';

const createSession = (day, metrics) => ({
    id: `session-${day}`,
    localDate: `2027-01-0${day}`,
    startedAt: `2027-01-0${day}T06:00:00Z`,
    gapIntensity: null,
    metrics: { ...createManualMetrics(60_000), ...metrics },
});
const createTimed = (day, rawS) => createSession(day, { bests: [{ distanceM: 200, rawS }] });
const createRecovered = (day, peakHr, recoveryScore) =>
    createSession(day, { peakHr, recoveryScore });

describe('bests', () => {
    test('belong to the fastest session, and to the earlier one on a tie', () => {
        const sessions = [createTimed(3, 11.5), createTimed(2, 11.5), createTimed(1, 12)];

        expect(getBests(sessions, 'metric')[0].best.session.id).toBe('session-2');
    });

    test('in furlongs are not taken from metric distances', () => {
        expect(getBests([createTimed(1, 12)], 'imperial')[0].best).toBeNull();
    });

    test('ignore the recovery of an easy canter', () => {
        const sessions = [createRecovered(1, 210, 70), createRecovered(2, 130, 78)];

        expect(getBestRecovery(sessions).id).toBe('session-1');
    });

    test('are new when they beat every earlier session', () => {
        const sessions = [createTimed(1, 12), createTimed(2, 11.8), createTimed(3, 11.5)];

        expect(getNewBests(sessions[1], sessions, 'metric').distancesM).toEqual([200]);
    });

    test('are not new in a first session', () => {
        const session = createTimed(1, 12);

        expect(getNewBests(session, [session], 'metric').distancesM).toEqual([]);
    });
});

describe('usual recovery', () => {
    const sessions = [60, 72, 64, 90].map((score, index) => createRecovered(index + 1, 210, score));

    test('is the median of earlier sessions', () => {
        expect(getUsualRecovery(sessions, sessions[3])).toMatchObject({
            score: 64,
            sessionCount: 3,
        });
    });

    test('needs three sessions', () => {
        expect(getUsualRecovery(sessions, sessions[2])).toBeNull();
    });
});

describe('trends', () => {
    const getClosingTime = (isEstimated, isAdjusted) => {
        const closingTimes = [{ distanceM: 600, rawS: 36, adjustedS: 35.5, isEstimated }];
        const session = createSession(1, { closingTimes });
        return getSessionTrendValue(session, 'closingTime', { units: 'metric', isAdjusted });
    };

    test('switch between raw and adjusted times', () => {
        expect([getClosingTime(false, false), getClosingTime(false, true)]).toEqual([36, 35.5]);
    });

    test('omit an estimated time', () => {
        expect(getClosingTime(true, false)).toBeNull();
    });

    test('are fitted against dates, not indexes', () => {
        const points = [1, 2, 9].map((day) => ({ date: `2027-01-0${day}`, value: 2 * day }));

        expect(fitTrendLine(points).change).toBeCloseTo(16);
    });

    test('have no line on a single date', () => {
        expect(fitTrendLine([1, 2, 3].map((value) => ({ date: '2027-01-01', value })))).toBeNull();
    });
});

test.each([
    ['southern', '2027-07-31', 3],
    ['southern', '2027-08-01', 4],
    ['northern', '2026-12-31', 3],
    ['northern', '2027-01-01', 4],
])('a %s foal of 2023 on %s is %p', (hemisphere, today, expected) => {
    expect(getHorseAge(2023, hemisphere, today)).toBe(expected);
});
