import fc from 'fast-check';

import { createRandom } from '@dev/simulator/random';
import { analyzeParts, createFixes, ORIGIN } from '@dev/testing/synthetic-recording';

import { applyOffset, getDestination } from '../geo';
import { buildTrace } from './build-trace';

const BASE_FIXES = createFixes([16, 63]);
const NULL_ISLAND = { lat: 0, lon: 0 };

const moveNorth = (fix, distanceM) => ({ ...fix, ...getDestination(fix, 0, distanceM) });
const mapRange = (from, to, change) =>
    BASE_FIXES.map((fix, index) => (index >= from && index <= to ? change(fix) : fix));
const setSpeed = (from, to, speedMs) => mapRange(from, to, (fix) => ({ ...fix, speedMs }));
const removeSpeeds = (fixes) => fixes.map((fix) => ({ ...fix, speedMs: null }));
const freezePosition = (from, to) =>
    mapRange(from, to, ({ timeMs }) => ({ ...BASE_FIXES[from - 1], timeMs, speedMs: 0 }));
const getMetrics = (locations) => analyzeParts({ locations }).metrics;

describe('a straight 1,008 m at 16 m/s is unchanged by', () => {
    test.each([
        ['no fault', BASE_FIXES],
        [
            'a cached first fix',
            [{ ...moveNorth(BASE_FIXES[0], 2000), timeMs: -600_000 }, ...BASE_FIXES],
        ],
        [
            'a distant first fix with a current time',
            [moveNorth(BASE_FIXES[0], 2000), ...BASE_FIXES],
        ],
        ['null island as the first fix', [{ ...BASE_FIXES[0], ...NULL_ISLAND }, ...BASE_FIXES]],
        ['null island in mid-trace', mapRange(30, 30, (fix) => ({ ...fix, ...NULL_ISLAND }))],
        ['one distant outlier', mapRange(30, 30, (fix) => moveNorth(fix, 500))],
        ['one outlier within reach', mapRange(30, 30, (fix) => moveNorth(fix, 20))],
        ['an outlier within reach as the first fix', mapRange(0, 0, (fix) => moveNorth(fix, 18))],
        [
            'an outlier within reach, without speeds',
            removeSpeeds(mapRange(30, 30, (fix) => moveNorth(fix, 18))),
        ],
        [
            'offset positions within reach, without speeds',
            removeSpeeds(mapRange(30, 36, (fix) => moveNorth(fix, 18))),
        ],
        ['an outlier as the second fix', mapRange(1, 1, (fix) => moveNorth(fix, 500))],
        ['three outliers in a row', mapRange(30, 32, (fix) => moveNorth(fix, 500))],
        ['inaccurate fixes', mapRange(30, 32, (fix) => ({ ...moveNorth(fix, 15), accuracyM: 65 }))],
        ['a frozen position', mapRange(30, 32, ({ timeMs }) => ({ ...BASE_FIXES[29], timeMs }))],
        ['a position that freezes for 2 s with speed 0', freezePosition(30, 31)],
        ['duplicate fixes', BASE_FIXES.flatMap((fix) => [fix, fix])],
        ['fixes in reverse order', [...BASE_FIXES].reverse()],
        ['speed null', setSpeed(0, 63, null)],
        ['speed -1', setSpeed(0, 63, -1)],
        ['speed 0 while moving', setSpeed(0, 63, 0)],
        ['speed 0 for ten seconds', setSpeed(20, 29, 0)],
        ['one speed spike', setSpeed(30, 30, 24)],
        ['an impossible speed', setSpeed(30, 35, 60)],
        ['a speed that is too low throughout', setSpeed(0, 63, 5)],
        ['a speed that is too high throughout', setSpeed(0, 63, 22)],
        ['a speed that is too high for twenty seconds', setSpeed(20, 39, 23)],
    ])('%s', (_, locations) => {
        const { metrics, breakdown } = analyzeParts({ locations });

        expect(metrics.distanceM).toBeCloseTo(1008, -0.5);
        expect(metrics.topSpeedMs).toBeCloseTo(16, 0.5);
        expect(breakdown.sectionals.map(({ rawS }) => rawS)).toEqual(
            new Array(5).fill(expect.closeTo(12.5, 1)),
        );
        expect(metrics.bests.find(({ distanceM }) => distanceM === 1000).rawS).toBeCloseTo(
            62.5,
            0.5,
        );
    });
});

test('the trace recovers from several wrong first fixes without counting the jump', () => {
    const metrics = getMetrics(mapRange(0, 9, (fix) => moveNorth(fix, 2000)));

    expect(metrics.distanceM).toBeCloseTo(1008, 0);
    expect(metrics.topSpeedMs).toBeCloseTo(16, 1);
});

test('an outlier that ends a gap adds no distance', () => {
    const locations = mapRange(40, 40, (fix) => moveNorth(fix, 300)).filter(
        ({ timeMs }) => timeMs <= 20_000 || timeMs >= 40_000,
    );

    expect(getMetrics(locations).distanceM).toBeCloseTo(1008, 0);
});

test('a position that freezes for 9 s with speed 0 loses no distance', () => {
    expect(getMetrics(freezePosition(20, 28)).distanceM).toBeCloseTo(1008, 0);
});

test('a halt at one exact position is observed standing', () => {
    const trace = buildTrace(createFixes([16, 20], [0, 20]), { startTimeMs: 0, endTimeMs: 40_000 });

    expect(trace.at(-1)).toMatchObject({ timeMs: 40_000, speedMs: 0, gapCount: 0 });
});

test('a single last fix after a gap counts', () => {
    const locations = BASE_FIXES.filter(({ timeMs }) => timeMs <= 50_000 || timeMs === 63_000);

    expect(getMetrics(locations).distanceM).toBeCloseTo(1008, 0);
});

test('a short change of speed that Doppler and positions agree on is kept', () => {
    expect(getMetrics(createFixes([16, 30], [5, 2], [16, 30])).distanceM).toBeCloseTo(970, 0);
});

test.each([
    ['start', createFixes([0, 2], [16, 63])],
    ['end', createFixes([16, 63], [0, 2])],
])('two seconds of standing at the %s of the trace are not a spike', (_, locations) => {
    expect(getMetrics(locations).distanceM).toBeCloseTo(1008, 0);
});

test('the ends of a range between fixes are interpolated', () => {
    const trace = buildTrace(BASE_FIXES, { startTimeMs: 250, endTimeMs: 62_750 });

    expect(trace.at(-1).distanceM).toBeCloseTo(1000, 0);
});

test('a drive at motorway speed sets no top speed', () => {
    expect(getMetrics(createFixes([16, 30], [31, 60])).topSpeedMs).toBeCloseTo(16, 1);
});

describe.each([0, null, -1, 0.4, 16])('two minutes standing with speed %p', (speedMs) => {
    const createStandingFixes = (getPosition) =>
        createFixes([0, 120]).map((fix, index) => ({ ...fix, ...getPosition(index), speedMs }));

    test.each([3, 20])('adds under 10 m when positions alternate %d m apart', (jitterM) => {
        const locations = createStandingFixes((index) => moveNorth(ORIGIN, (index % 2) * jitterM));

        expect(getMetrics(locations).distanceM).toBeLessThan(10);
    });

    test('adds under 10 m when positions scatter', () => {
        const random = createRandom(1);
        const locations = createStandingFixes(() =>
            applyOffset(ORIGIN, {
                eastM: random.drawNormal(0, 2),
                northM: random.drawNormal(0, 2),
            }),
        );

        expect(getMetrics(locations).distanceM).toBeLessThan(10);
    });
});

test('standing adds under 10 m when the receiver derives its speed from the jitter', () => {
    const locations = createFixes([0, 120]).map((fix, index) => ({
        ...moveNorth(fix, (index % 2) * 3),
        speedMs: 3,
    }));

    expect(getMetrics(locations).distanceM).toBeLessThan(10);
});

test('a walk is measured from positions of poor accuracy', () => {
    const locations = createFixes([1.5, 200]).map((fix) => ({ ...fix, accuracyM: 20 }));

    expect(getMetrics(removeSpeeds(locations)).distanceM).toBeCloseTo(300, -1);
});

test('a walk without Doppler speed is measured from positions', () => {
    const metrics = getMetrics(createFixes([1.5, 200]).map((fix) => ({ ...fix, speedMs: null })));

    expect(metrics.distanceM).toBeCloseTo(300, 0);
    expect(metrics.topSpeedMs).toBeCloseTo(1.5, 1);
});

test('any fixes give increasing times and finite, non-decreasing distances', () => {
    const fixArbitrary = fc.record({
        timeMs: fc.integer({ min: -5000, max: 90_000 }),
        lat: fc.oneof(fc.double({ min: 50, max: 50.001 }), fc.double()),
        lon: fc.double({ min: 1, max: 1.001 }),
        speedMs: fc.option(fc.double({ min: -1, max: 40 })),
        accuracyM: fc.integer({ min: -1, max: 35 }),
    });
    fc.assert(
        fc.property(fc.array(fixArbitrary, { minLength: 30, maxLength: 90 }), (locations) => {
            const trace = buildTrace(locations, { startTimeMs: 0, endTimeMs: 90_000 });
            return trace.every(
                (point, index) =>
                    Number.isFinite(point.distanceM) &&
                    (index === 0 ||
                        (point.timeMs > trace[index - 1].timeMs &&
                            point.distanceM >= trace[index - 1].distanceM)),
            );
        }),
        { seed: 1 },
    );
});
