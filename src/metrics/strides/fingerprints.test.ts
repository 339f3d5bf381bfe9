import { createStrides } from '@dev/testing/synthetic-strides';

import { buildFingerprint, getUsualCurves } from './fingerprints';

const MID_STANCE_POINT = 8;

const createLeftFore = (strideCount, peakLoadG) =>
    createStrides('trot', strideCount, { limbs: ['LF'], overrides: { LF: { peakLoadG } } });

const createAssessment = (basis, peakLoadG) => ({
    basis,
    fingerprints: [buildFingerprint(createLeftFore(20, peakLoadG))],
});

test('each ring is the curve in g of a successive group of strides', () => {
    const { rings } = buildFingerprint([...createLeftFore(30, 4), ...createLeftFore(30, 3)]);

    expect(rings.map((ring) => ring[MID_STANCE_POINT])).toEqual([4, 4, 4, 3, 3, 3]);
});

test('the usual curve is the median of earlier sessions at the same gait', () => {
    const earlier = [
        createAssessment('trot', 3),
        createAssessment('gallop', 7),
        createAssessment('trotAfterEffort', 3.2),
        createAssessment('trotBeforeEffort', 3.9),
    ];

    const curves = getUsualCurves(createAssessment('trot', 2), earlier);

    expect(curves.LF[MID_STANCE_POINT]).toBe(3.2);
});

test('two earlier sessions do not make a usual curve', () => {
    const assessment = createAssessment('trot', 3);

    expect(getUsualCurves(assessment, [assessment, assessment])).toEqual({});
});
