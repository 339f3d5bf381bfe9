import fc from 'fast-check';

import { applyOffset, getBearingDeg, getCrossingRatio, getDistanceM, getOffset } from './geo';

test('a hundredth of a degree at 55° N has its WGS84 length on both axes', () => {
    expect(getDistanceM({ lat: 54.995, lon: 0 }, { lat: 55.005, lon: 0 })).toBeCloseTo(1113.2, 1);
    expect(getDistanceM({ lat: 55, lon: 0 }, { lat: 55, lon: 0.01 })).toBeCloseTo(639.9, 1);
});

test('distance is short across the antimeridian', () => {
    expect(getDistanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(222.6, 1);
});

test('a bearing is clockwise from north', () => {
    expect(getBearingDeg({ lat: 50, lon: 1 }, { lat: 50, lon: 0.99 })).toBeCloseTo(270);
});

test('applyOffset inverts getOffset', () => {
    const metres = fc.integer({ min: -3000, max: 3000 });
    const createAngleArbitrary = (max) => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
        fc.property(
            createAngleArbitrary(70),
            createAngleArbitrary(180),
            metres,
            metres,
            (lat, lon, eastM, northM) => {
                const offset = getOffset(
                    { lat, lon },
                    applyOffset({ lat, lon }, { eastM, northM }),
                );
                expect(offset.eastM).toBeCloseTo(eastM, 2);
                expect(offset.northM).toBeCloseTo(northM, 2);
            },
        ),
        { seed: 1 },
    );
});

test.each([
    ['crosses the line', 50, 0.25],
    ['passes beside the line', 50.01, null],
])('getCrossingRatio for a segment that %s', (_, lat, expected) => {
    const line = { from: { lat: 49.999, lon: 1 }, to: { lat: 50.001, lon: 1 } };
    const ratio = getCrossingRatio({ lat, lon: 0.999 }, { lat, lon: 1.003 }, line);
    expect(ratio).toEqual(expected && expect.closeTo(expected));
});
