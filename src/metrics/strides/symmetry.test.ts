import fc from 'fast-check';

import { LIMBS } from '@/metrics/types';
import { createStrides } from '@dev/testing/synthetic-strides';

import { assessSymmetry, getDecidingComparison, getSymmetryCoverage } from './symmetry';

const EFFORT = { startTimeMs: 100_000, endTimeMs: 160_000 };
const LIGHT_LEFT_FORE = { LF: { peakLoadG: 3.6 }, RF: { peakLoadG: 4.4 } };
const SHORT_RIGHT_FORE = { LF: { contactMs: 88 }, RF: { contactMs: 72 } };

function assessStrides(strides, { speedMs = 4, fastestEffort = null } = {}) {
    return assessSymmetry({ strides, getSpeedMs: () => speedMs, fastestEffort });
}

test('the index is the largest comparison, not the average', () => {
    const assessment = assessStrides(createStrides('trot', 30, { overrides: LIGHT_LEFT_FORE }));

    expect(assessment).toMatchObject({
        basis: 'trot',
        strideCount: 30,
        indexPercent: 20,
        affectedLimb: 'LF',
    });
    expect(getDecidingComparison(assessment)).toMatchObject({ pair: 'fore', measure: 'load' });
});

test('names a hind limb with the shorter contact', () => {
    const overrides = { LH: { contactMs: 385 }, RH: { contactMs: 315 } };

    expect(assessStrides(createStrides('trot', 30, { overrides }))).toMatchObject({
        indexPercent: 20,
        affectedLimb: 'RH',
    });
});

test('needs 20 trot strides', () => {
    expect(assessStrides(createStrides('trot', 19))).toBeNull();
    expect(assessStrides(createStrides('trot', 20)).strideCount).toBe(20);
});

test.each([
    ['walk', 1.5],
    ['canter', 6.5],
    ['gallop', 11],
    ['gallop', null],
])('does not assess a %s at %s m/s', (gait, speedMs) => {
    expect(assessStrides(createStrides(gait, 100), { speedMs })).toBeNull();
});

test('without a trot, compares only the forelimbs above 11 m/s', () => {
    const overrides = { ...SHORT_RIGHT_FORE, LH: { contactMs: 50 } };

    const assessment = assessStrides(createStrides('gallop', 60, { overrides }), { speedMs: 15 });

    expect(assessment).toMatchObject({ basis: 'gallop', indexPercent: 20, affectedLimb: 'RF' });
    expect(assessment.fingerprints.map(({ limb }) => limb)).toEqual(['LF', 'RF']);
});

test('prefers a trot to the gallop', () => {
    const strides = [
        ...createStrides('trot', 20),
        ...createStrides('gallop', 150, { startTimeMs: 100_000, overrides: SHORT_RIGHT_FORE }),
    ];

    expect(assessStrides(strides, { speedMs: 15, fastestEffort: EFFORT })).toMatchObject({
        basis: 'trotBeforeEffort',
        indexPercent: 0,
    });
});

test('a long sound warm-up does not hide a horse that pulls up lame', () => {
    const strides = [
        ...createStrides('trot', 120),
        ...createStrides('trot', 25, { startTimeMs: 170_000, overrides: LIGHT_LEFT_FORE }),
    ];

    expect(assessStrides(strides, { fastestEffort: EFFORT })).toMatchObject({
        basis: 'trotAfterEffort',
        strideCount: 25,
        indexPercent: 20,
    });
});

test('combines the trots around the effort when each is too short', () => {
    const strides = [
        ...createStrides('trot', 12),
        ...createStrides('trot', 12, { startTimeMs: 170_000 }),
    ];

    expect(assessStrides(strides, { fastestEffort: EFFORT })).toMatchObject({
        basis: 'trot',
        strideCount: 24,
    });
});

test('a dropout on one side does not compare a slow trot with a fast one', () => {
    const strides = [
        ...createStrides('trot', 25),
        ...createStrides('trot', 60, {
            startTimeMs: 30_000,
            limbs: ['LF'],
            overrides: { LF: { contactMs: 280 } },
        }),
    ];

    expect(assessStrides(strides).indexPercent).toBe(0);
});

test.each([
    [12, 'assessed'],
    [13, 'loadSaturated'],
])('with %i of 60 fore strides saturated, the pair is %s', (saturatedCount, expected) => {
    const strides = createStrides('trot', 30);
    strides
        .filter(({ limb }) => limb === 'LF')
        .slice(0, saturatedCount)
        .forEach((stride) => (stride.isSaturated = true));

    expect(getSymmetryCoverage(assessStrides(strides), LIMBS)).toEqual({
        fore: expected,
        hind: 'assessed',
    });
});

test('assesses the one complete pair of three sensors', () => {
    const limbs = ['LF', 'LH', 'RH'];

    expect(getSymmetryCoverage(assessStrides(createStrides('trot', 30, { limbs })), limbs)).toEqual(
        {
            fore: 'missingSensor',
            hind: 'assessed',
        },
    );
});

test('asks for a trot when four sensors recorded only a canter', () => {
    expect(getSymmetryCoverage(assessStrides(createStrides('canter', 60)), LIMBS)).toEqual({
        fore: 'needsTrot',
        hind: 'needsTrot',
    });
});

test('swapping the sides keeps the index', () => {
    const measures = fc.record({
        contactMs: fc.integer({ min: 250, max: 450 }),
        peakLoadG: fc.integer({ min: 1, max: 7 }),
    });
    const getIndex = (overrides) =>
        assessStrides(createStrides('trot', 20, { overrides })).indexPercent;

    fc.assert(
        fc.property(measures, measures, (first, second) => {
            expect(getIndex({ LF: first, RF: second })).toBe(getIndex({ LF: second, RF: first }));
        }),
        { seed: 1, numRuns: 30 },
    );
});
