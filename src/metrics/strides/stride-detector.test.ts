import { median } from 'simple-statistics';

import { createRandom } from '@dev/simulator/random';

import { createStrideDetector } from './stride-detector';

// These closed-form limbs are unlike the simulator's, so the detector cannot depend on its shapes.

const { sin, exp, PI } = Math;
const GRAVITY_MS2 = 9.80665;
const BLOCK_SAMPLE_COUNT = 8;
const TROT = { periodMs: 740, contactMs: 330, sweepDeg: 55, loadG: 3 };
const GALLOP = { periodMs: 420, contactMs: 85, sweepDeg: 60, loadG: 6 };

/** Each gives the rate in stance and in swing, as a multiple of that phase's mean sweep rate. */
const ROTATION_SHAPES = {
    'constant sweep': [() => -1, (phase) => (PI / 2) * sin(PI * phase)],
    'half sines': [(phase) => (-PI / 2) * sin(PI * phase), (phase) => (PI / 2) * sin(PI * phase)],
    'still stance, one swing lobe': [() => 0, (phase) => 3 * sin(PI * phase)],
    'still stance, two swing lobes': [() => 0, (phase) => -4 * sin(2 * PI * phase)],
};

function createLimb({ gait = TROT, shape = 'constant sweep', impactG = 4 } = {}) {
    const { periodMs, contactMs, sweepDeg, loadG } = gait;
    const swingMs = periodMs - contactMs;
    const [getStanceRate, getSwingRate] = ROTATION_SHAPES[shape];
    return (timeMs) => {
        const elapsedMs = timeMs % periodMs;
        if (elapsedMs >= contactMs) {
            const phase = (elapsedMs - contactMs) / swingMs;
            const rate = (1000 * sweepDeg * getSwingRate(phase)) / swingMs;
            return { rate, accelerationG: 1 + 0.5 * sin(2 * PI * phase) };
        }
        const phase = elapsedMs / contactMs;
        return {
            rate: (1000 * sweepDeg * getStanceRate(phase)) / contactMs,
            accelerationG: 1 + (loadG - 1) * sin(PI * phase) + impactG * exp(-elapsedMs / 6),
        };
    };
}

function detectSyntheticStrides(sampleLimb, options = {}) {
    const { rateHz = 208, axis = [0, 1, 0], up = [0, 0, 1], isLost = () => false } = options;
    const random = createRandom(1);
    const samplePeriodMs = 1000 / rateHz;
    const strides = [];
    const detector = createStrideDetector('LF', (stride) => strides.push(stride));
    let missingSampleCount = null;
    for (let timeMs = 0; timeMs < 20_000; timeMs += BLOCK_SAMPLE_COUNT * samplePeriodMs) {
        if (isLost(timeMs)) {
            missingSampleCount += BLOCK_SAMPLE_COUNT;
            continue;
        }
        const samples = Array.from({ length: BLOCK_SAMPLE_COUNT }, (_, index) =>
            sampleLimb(timeMs + index * samplePeriodMs),
        );
        const acceleration = samples
            .flatMap(({ accelerationG }) => up.map((part) => part * accelerationG * GRAVITY_MS2))
            .map((value) => Math.min(8 * GRAVITY_MS2, random.drawNormal(value, 0.15)));
        const angularVelocity = samples
            .flatMap(({ rate }) => axis.map((part) => part * rate))
            .map((value) => random.drawNormal(value, 3));
        detector.addBlock({
            startTimeMs: timeMs,
            samplePeriodMs,
            sampleCount: BLOCK_SAMPLE_COUNT,
            missingSampleCount,
            acceleration: Float32Array.from(acceleration),
            angularVelocity: Float32Array.from(angularVelocity),
            accelerationRangeG: 8,
        });
        missingSampleCount = 0;
    }
    return strides;
}

const getMedian = (strides, field) => median(strides.map((stride) => stride[field]));

describe.each([
    ['trot', TROT, 208],
    ['trot', TROT, 104],
    ['gallop', GALLOP, 208],
    ['gallop', GALLOP, 104],
])('at %s (%j) and %i Hz', (_, gait, rateHz) => {
    const cases = Object.keys(ROTATION_SHAPES).flatMap((shape) => [
        [shape, 4],
        [shape, 0],
    ]);

    test.each(cases)('times the contacts of %s with a %i g impact', (shape, impactG) => {
        const strides = detectSyntheticStrides(createLimb({ gait, shape, impactG }), { rateHz });

        expect(strides.length).toBeGreaterThan(0.8 * (20_000 / gait.periodMs));
        expect(Math.abs(getMedian(strides, 'contactMs') / gait.contactMs - 1)).toBeLessThan(0.08);
    });
});

test.each([
    [
        [0, -1, 0],
        [0, 0, -1],
    ],
    [
        [1, 0, 0],
        [0, -1, 0],
    ],
    [
        [-0.6, 0, 0.8],
        [0.8, 0, 0.6],
    ],
    [
        [0.8, 0, -0.6],
        [0, 1, 0],
    ],
])('measures the same contact and load when mounted with axis %j', (axis, up) => {
    const expected = detectSyntheticStrides(createLimb());

    const strides = detectSyntheticStrides(createLimb(), { axis, up });

    expect(getMedian(strides, 'contactMs')).toBeCloseTo(getMedian(expected, 'contactMs'), -0.5);
    expect(getMedian(strides, 'peakLoadG')).toBeCloseTo(getMedian(expected, 'peakLoadG'), 1);
});

test('reports the hoof-on time on the clock of the blocks', () => {
    const errorsMs = detectSyntheticStrides(createLimb()).map(
        ({ timeMs }) => timeMs - TROT.periodMs * Math.round(timeMs / TROT.periodMs),
    );

    expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThanOrEqual(5);
});

test('takes the peak load from mid-stance, not from a clipped impact', () => {
    const strides = detectSyntheticStrides(createLimb({ impactG: 30 }));

    expect(getMedian(strides, 'peakLoadG')).toBeCloseTo(TROT.loadG, 0.8);
    expect(strides.some((stride) => stride.isSaturated)).toBe(false);
});

test('marks a stride whose mid-stance load clips as saturated', () => {
    const strides = detectSyntheticStrides(createLimb({ gait: { ...GALLOP, loadG: 10 } }));

    expect(new Set(strides.map((stride) => stride.isSaturated))).toEqual(new Set([true]));
});

test('marks a stride as saturated when the sensor clips just below its nominal range', () => {
    const sampleLimb = createLimb({ gait: { ...GALLOP, loadG: 10 } });

    const strides = detectSyntheticStrides((timeMs) => {
        const { rate, accelerationG } = sampleLimb(timeMs);
        return { rate, accelerationG: Math.min(accelerationG, 7.8) };
    });

    expect(new Set(strides.map((stride) => stride.isSaturated))).toEqual(new Set([true]));
});

test('describes the load as 16 percentages of the peak', () => {
    const [{ loadCurve }] = detectSyntheticStrides(createLimb({ impactG: 0 }));

    expect(loadCurve).toHaveLength(16);
    expect(Math.max(...loadCurve.slice(7, 9))).toBe(100);
    expect(Math.max(loadCurve[0], loadCurve[15])).toBeLessThan(50);
});

test('detects no stride while the horse stands and sways', () => {
    const sampleLimb = (timeMs) => ({ rate: 20 * sin(timeMs / 150), accelerationG: 1 });

    expect(detectSyntheticStrides(sampleLimb)).toEqual([]);
});

test('does not report a halt as a long contact', () => {
    const sampleTrot = createLimb();
    const isHalted = (timeMs) => timeMs > 10 * TROT.periodMs && timeMs < 15 * TROT.periodMs;

    const strides = detectSyntheticStrides((timeMs) =>
        isHalted(timeMs) ? { rate: 0, accelerationG: 1 } : sampleTrot(timeMs),
    );

    expect(Math.max(...strides.map((stride) => stride.contactMs))).toBeLessThan(340);
});

test('omits only the stride whose stance lost a packet', () => {
    const hoofOnTimeMs = 10 * TROT.periodMs;
    const isLost = (timeMs) => timeMs > hoofOnTimeMs + 100 && timeMs < hoofOnTimeMs + 140;
    const getStrideNumbers = (strides) =>
        strides.map((stride) => Math.round(stride.timeMs / TROT.periodMs));

    const strideNumbers = getStrideNumbers(detectSyntheticStrides(createLimb(), { isLost }));

    expect(strideNumbers).toEqual(
        getStrideNumbers(detectSyntheticStrides(createLimb())).filter(
            (strideNumber) => strideNumber !== 10,
        ),
    );
});
