import fc from 'fast-check';

import { getCrossingRatio, getDestination, getDistanceM } from '@/metrics/geo';

import { createFinishLine, findNearestDistanceM } from './finish-line';
import { createOutlinePoints } from './lap';
import { createStadium, getStadiumCoordinates } from './outline';
import { getCentre, getPointAlong, measurePath, resamplePath } from './path';
import { placeOutline } from './place-outline';

const CENTRE = { lat: -33.905, lon: 151.228 };
const OVAL = { kind: 'oval', lengthM: 1800, headingDeg: 0 };
const UNPLACED_TRACK = { lat: null, lon: null, outline: OVAL, finishLine: null };

function createLap(headingDeg = 0) {
    const pose = { eastM: 0, northM: 0, headingRad: (headingDeg * Math.PI) / 180 };
    return resamplePath(getStadiumCoordinates(createStadium(OVAL), pose, CENTRE), 181).points;
}

function createStraight(lengthM) {
    return resamplePath([CENTRE, getDestination(CENTRE, 40, lengthM)], 101).points;
}

function addTimes(points) {
    return points.map((point, index) => ({ ...point, timeMs: index * 1000 }));
}

function getLargestDistanceM(trace, outline) {
    const outlinePoints = resamplePath(outline, 400).points;
    return Math.max(
        ...trace.map((point) =>
            Math.min(...outlinePoints.map((other) => getDistanceM(point, other))),
        ),
    );
}

describe('template outline', () => {
    test.each(['oval', 'straight'])('the %s has its configured length', (kind) => {
        const outline = placeOutline({ ...UNPLACED_TRACK, outline: { ...OVAL, kind } }, []);
        expect(measurePath(outline).lengthM).toBeCloseTo(1800, -1);
    });

    test('it stays at the position where the trace follows it', () => {
        const outline = placeOutline({ ...UNPLACED_TRACK, ...CENTRE }, createLap().slice(0, 10));
        expect(getDistanceM(getCentre(outline.slice(1)), CENTRE)).toBeLessThan(1);
    });

    test('it is fitted to a partial lap whatever its position and heading', () => {
        fc.assert(
            fc.property(
                fc.nat(359),
                fc.nat(80),
                fc.boolean(),
                (headingDeg, startIndex, isClockwise) => {
                    const trace = createLap(headingDeg).slice(startIndex, startIndex + 100);
                    if (isClockwise) trace.reverse();
                    const outline = placeOutline({ ...UNPLACED_TRACK, lat: 52.2, lon: 0.4 }, trace);
                    expect(getLargestDistanceM(trace, outline)).toBeLessThan(15);
                },
            ),
            { seed: 1, numRuns: 25 },
        );
    });

    test('it is omitted when the trace has another shape', () => {
        expect(placeOutline(UNPLACED_TRACK, createStraight(2000))).toBeNull();
    });

    test('it has finite coordinates for a trace of one point', () => {
        expect(measurePath(placeOutline(UNPLACED_TRACK, [CENTRE])).lengthM).toBeCloseTo(1800, -1);
    });
});

describe('recorded outline', () => {
    test('it is omitted under a trace on other ground', () => {
        const track = { ...UNPLACED_TRACK, outline: { kind: 'recorded', points: createLap() } };
        expect(placeOutline(track, [getDestination(CENTRE, 0, 5000)])).toBeNull();
    });

    test('two laps and the walk to the track give one closed lap', () => {
        const lap = createLap();
        const walk = resamplePath([getDestination(lap[0], 90, 500), lap[0]], 50).points;
        const points = createOutlinePoints(addTimes([...walk, ...lap, ...lap]), null);
        expect(measurePath(points).lengthM).toBeCloseTo(1800, -2);
        expect(getDistanceM(points[0], points.at(-1))).toBeLessThan(1);
    });

    test('a run out and back gives only the effort', () => {
        const straight = createStraight(1200);
        const trace = addTimes([...straight, ...straight.toReversed()]);
        const points = createOutlinePoints(trace, { startTimeMs: 0, endTimeMs: 100_000 });
        expect(measurePath(points).lengthM).toBeCloseTo(1200, -1);
    });

    test.each([[[]], [createStraight(150)]])('a trace under 200 m gives none', (points) => {
        expect(createOutlinePoints(addTimes(points), null)).toBeNull();
    });
});

describe('finish line', () => {
    const path = measurePath(createLap(30));

    test('a lap crosses it once', () => {
        const line = createFinishLine(path, 1005);
        const crossings = path.points
            .slice(1)
            .filter((point, index) => getCrossingRatio(path.points[index], point, line) !== null);
        expect(crossings).toHaveLength(1);
    });

    test('a tap beside the path selects the nearest distance along it', () => {
        const tap = getDestination(getPointAlong(path, 200), 120, 30);
        expect(findNearestDistanceM(path, tap)).toBe(200);
    });
});
