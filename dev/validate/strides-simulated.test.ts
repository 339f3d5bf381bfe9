import { createStrideTracker, getSymmetryFlag } from '@/metrics/strides';
import { FULL_WORK, simulateSession, STANDING_START_GALLOP } from '@dev/simulator';

import { assessSimulatedSymmetry, detectStrides } from './strides-pipeline';
import { validateSimulatedStrides } from './strides-simulated';

async function assessSession(options) {
    const session = simulateSession({ seed: 11, motion: { sampleRateHz: 208 }, ...options });
    return assessSimulatedSymmetry(session, await detectStrides(session));
}

test('four simulated horses meet every criterion', async () => {
    const checks = await validateSimulatedStrides(4, 9000);

    expect(checks).toHaveLength(16);
    expect(checks.filter((check) => !check.isPassed)).toEqual([]);
});

test('a trot and gallop with 20% load asymmetry is flagged on its limb', async () => {
    const asymmetry = { limb: 'LF', measure: 'load', percent: 20 };

    const assessment = await assessSession({ workout: FULL_WORK, profile: { asymmetry } });

    expect(assessment).toMatchObject({ basis: expect.stringMatching(/^trot/), affectedLimb: 'LF' });
    expect(getSymmetryFlag([assessment.indexPercent])).toBe('single');
});

test('a gallop alone with 20% fore contact asymmetry is flagged on its limb', async () => {
    const asymmetry = { limb: 'RF', measure: 'contact', percent: 20 };

    const assessment = await assessSession({
        workout: STANDING_START_GALLOP,
        profile: { asymmetry },
    });

    expect(assessment).toMatchObject({ basis: 'gallop', affectedLimb: 'RF' });
    expect(getSymmetryFlag([assessment.indexPercent])).toBe('single');
});

test('a canter alone is not assessed', async () => {
    expect(await assessSession({ workout: [{ speedMs: 6.5, durationS: 40 }] })).toBeNull();
});

test('a sound horse stays below both thresholds when 2% of notifications are lost', async () => {
    const motion = { sampleRateHz: 104, lossProbability: 0.02 };

    expect((await assessSession({ workout: FULL_WORK, motion })).indexPercent).toBeLessThan(10);
});

test.each([
    ['walk', 1.5, null],
    ['trot', 3.6, null],
    ['canter', 6.5, 'right'],
    ['gallop', 16, 'right'],
])('the live gait at a %s matches the simulated one', async (gait, speedMs, lead) => {
    const session = simulateSession({
        seed: 12,
        workout: [{ speedMs, durationS: 25 }],
        profile: { lead: 'right' },
        motion: { sampleRateHz: 104 },
    });
    const tracker = createStrideTracker();

    (await detectStrides(session))
        .filter(({ timeMs }) => timeMs < 20_000)
        .forEach(tracker.addStride);

    expect(tracker.getLiveMetrics(20_000, speedMs)).toMatchObject({ gait, lead });
});
