import { addDays } from './dates';
import { getReadiness } from './readiness';

const TODAY = '2027-01-10';

const createRow = (daysAgo, fields = {}) => ({
    id: `session-${daysAgo}`,
    localDate: addDays(TODAY, -daysAgo),
    load: 30,
    peakHr: 210,
    recoveryScore: 71,
    symmetryIndex: null,
    symmetryLimb: null,
    ...fields,
});
const STEADY_WORKLOAD = Array.from({ length: 30 }, (_, index) => createRow(29 - index));
/** Daily readings that end today. */
const createReadings = (...valuesMs) =>
    valuesMs.map((rmssdMs, index) => ({
        date: addDays(TODAY, index + 1 - valuesMs.length),
        rmssdMs,
    }));
const PEAKING_READINGS = createReadings(50, 50, 50, 50, 60, 60, 60);

const getReadinessOf = (input) =>
    getReadiness({ workload: [], hrvReadings: [], isResting: false, ...input }, TODAY);

test('HRV 10% above the mean, a green ratio and recovery 71 give 88', () => {
    const hrvReadings = createReadings(50, 50, 50, 55);

    expect(getReadinessOf({ workload: STEADY_WORKLOAD, hrvReadings })).toMatchObject({
        score: 88,
        missingComponents: [],
    });
});

test('a missing component counts as 75 and is named', () => {
    expect(getReadinessOf({ workload: STEADY_WORKLOAD })).toMatchObject({
        score: 82,
        missingComponents: ['hrv'],
    });
});

test('there is no score without any component', () => {
    expect(getReadinessOf({}).score).toBeNull();
});

test('the HRV mean needs three earlier readings', () => {
    expect(getReadinessOf({ hrvReadings: createReadings(50, 50, 55) }).components.hrv).toBeNull();
});

test('the HRV mean covers the previous 14 days only', () => {
    const hrvReadings = createReadings(500, ...new Array(14).fill(50), 40);

    expect(getReadinessOf({ hrvReadings }).hrv).toEqual({
        todayMs: 40,
        meanMs: 50,
        baselineCount: 14,
    });
});

test.each([
    ['an easy session', createRow(1, { peakHr: 130 })],
    ['a session 14 days ago', createRow(14)],
])('the recovery of %s does not count', (_, row) => {
    expect(getReadinessOf({ workload: [row] }).components.recovery).toBeNull();
});

test('a resting horse has no load component', () => {
    expect(
        getReadinessOf({ workload: STEADY_WORKLOAD, isResting: true }).components.load,
    ).toBeNull();
});

test('three complete days at 85 or more are peaking', () => {
    const input = { workload: STEADY_WORKLOAD, hrvReadings: PEAKING_READINGS };

    expect(getReadinessOf(input).isPeaking).toBe(true);
});

test('two such days are not peaking', () => {
    const hrvReadings = createReadings(50, 50, 50, 50, 45, 60, 60);

    expect(getReadinessOf({ workload: STEADY_WORKLOAD, hrvReadings }).isPeaking).toBe(false);
});

test('a horse whose latest assessed session is flagged is not peaking', () => {
    const workload = [createRow(40, { symmetryIndex: 20, symmetryLimb: 'LF' }), ...STEADY_WORKLOAD];

    expect(getReadinessOf({ workload, hrvReadings: PEAKING_READINGS })).toMatchObject({
        isPeaking: false,
        symmetryFlag: { kind: 'single', sessionId: 'session-40', limb: 'LF' },
    });
});
