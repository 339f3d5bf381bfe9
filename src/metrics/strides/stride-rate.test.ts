import { createStrides } from '@dev/testing/synthetic-strides';

import { createStrideRateLookup, getStrideLengthM } from './stride-rate';

test('measures the stride rate from one limb', () => {
    const getRateHz = createStrideRateLookup(createStrides('gallop', 30, { limbs: ['RH'] }));

    expect(getRateHz(5000)).toBeCloseTo(2.5);
});

test('accepts strides in any order', () => {
    expect(createStrideRateLookup(createStrides('walk', 30).reverse())(9000)).toBeCloseTo(0.8);
});

test.each(['walk', 'trot', 'canter', 'gallop'])(
    'gives no rate, instead of half of it, when every second stride of a %s is missed',
    (gait) => {
        const strides = createStrides(gait, 40, { limbs: ['LF'] });

        const getRateHz = createStrideRateLookup(strides.filter((_, index) => index % 2 === 0));

        expect(getRateHz(8000)).toBeNull();
    },
);

test('gives no rate within a dropout', () => {
    const strides = createStrides('trot', 40).filter(
        ({ timeMs }) => timeMs < 10_000 || timeMs > 20_000,
    );

    expect(createStrideRateLookup(strides)(15_000)).toBeNull();
});

test.each([
    [17, 2.5, 6.8],
    [null, 2.5, null],
    [17, null, null],
    [0, 1.3, null],
])('stride length at %s m/s and %s Hz is %s', (speedMs, rateHz, expected) => {
    expect(getStrideLengthM(speedMs, rateHz)).toBe(expected);
});
