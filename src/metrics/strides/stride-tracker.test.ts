import { createStrides } from '@dev/testing/synthetic-strides';

import { createStrideTracker } from './stride-tracker';

function trackStrides(strides) {
    const tracker = createStrideTracker();
    strides.forEach(tracker.addStride);
    return tracker;
}

test('reports rate, length, gait, lead and balance with four sensors', () => {
    expect(trackStrides(createStrides('gallop', 30)).getLiveMetrics(12_000, 17)).toEqual({
        strideRateHz: 2.5,
        strideLenM: 6.8,
        gait: 'gallop',
        lead: 'left',
        balance: { pair: 'fore', leftPercent: 50, rightPercent: 50 },
    });
});

test('reports the rate but no balance with one sensor', () => {
    const tracker = trackStrides(createStrides('gallop', 30, { limbs: ['LH'] }));

    expect(tracker.getLiveMetrics(12_000, 17)).toMatchObject({ strideRateHz: 2.5, balance: null });
});

test('takes the balance from the last 10 strides', () => {
    const tracker = trackStrides([
        ...createStrides('trot', 20),
        ...createStrides('trot', 10, {
            startTimeMs: 15_000,
            overrides: { LF: { contactMs: 315 }, RF: { contactMs: 385 } },
        }),
    ]);

    expect(tracker.getLiveMetrics(22_500, 4).balance).toEqual({
        pair: 'fore',
        leftPercent: 45,
        rightPercent: 55,
    });
});

test('changes to the hind limbs when a fore sensor drops out', () => {
    const strides = createStrides('trot', 30).filter(
        ({ limb, timeMs }) => limb !== 'RF' || timeMs < 15_000,
    );

    expect(trackStrides(strides).getLiveMetrics(22_500, 4).balance.pair).toBe('hind');
});

test('reports nothing once the horse stands', () => {
    const metrics = trackStrides(createStrides('trot', 20)).getLiveMetrics(20_000, 0);

    expect(Object.values(metrics)).toEqual([null, null, null, null, null]);
});
