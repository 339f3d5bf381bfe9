import { downsamplePoints, getPaddedDomain } from './chart-data';

const points = Array.from({ length: 14_400 }, (_, x) => ({ x, y: 100 + (x % 7) }));

test('downsampling bounds the point count of a four-hour series', () => {
    expect(downsamplePoints(points).length).toBeLessThanOrEqual(240);
});

test.each([
    ['peak', 218],
    ['gap', null],
])('downsampling keeps a one-point %s', (_name, y) => {
    expect(downsamplePoints(points.with(5000, { x: 5000, y }))).toContainEqual({ x: 5000, y });
});

test('the domain of a constant series has a length', () => {
    const [min, max] = getPaddedDomain([60, 60]);
    expect(max).toBeGreaterThan(min);
});

test('the domain of non-negative values does not go below zero', () => {
    expect(getPaddedDomain([0, 50])[0]).toBe(0);
});
