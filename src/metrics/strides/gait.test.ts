import { classifyGait } from './gait';

// Footfalls are hoof-on times of LF, RF, LH and RH.
test.each([
    ['walk', null, 1250, [0, 640, 910, 300]],
    ['trot', null, 770, [0, 390, 400, 10]],
    ['canter', 'left', 550, [0, 390, 380, 290]],
    ['canter', 'right', 550, [0, 150, 430, 545]],
    ['gallop', 'left', 420, [210, 140, 65, 0]],
    ['gallop', 'right', 420, [140, 210, 0, 65]],
])('classifies a %s with lead %s from four limbs', (gait, lead, periodMs, footfalls) => {
    expect(classifyGait(periodMs, footfalls)).toEqual({ gait, lead });
});

test('tells a fast trot from a canter of the same period by the forelimbs alone', () => {
    expect(classifyGait(600, [0, 300, null, null]).gait).toBe('trot');
    expect(classifyGait(600, [0, 170, null, null]).gait).toBe('canter');
});

test('names no lead from one limb', () => {
    expect(classifyGait(420, [0, null, null, null])).toEqual({ gait: 'gallop', lead: null });
});

test('names no gait when all four hooves land together', () => {
    expect(classifyGait(770, [0, 0, 0, 0])).toBeNull();
});
