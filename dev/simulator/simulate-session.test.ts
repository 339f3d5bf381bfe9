import { median } from 'simple-statistics';

import { getDistanceM } from '@/metrics/geo';
import { analyzeHrv } from '@/metrics/hrv';
import { decodeHeartRateMeasurement } from '@/sensors/gatt/heart-rate-measurement';
import { createImuDecoder } from '@/sensors/motion/movesense/codec';

import { createTrackCourse, HOME_COURSE, HOME_TRACK } from './course';
import { simulateSession } from './simulate-session';
import { STANDING_START_GALLOP } from './workouts';

const GRAVITY_MS2 = 9.80665;

function simulateSteadyPace(speedMs, options = {}) {
    return simulateSession({ seed: 3, workout: [{ speedMs, durationS: 40 }], ...options });
}

function getDifferencePercent({ truth: { footfalls } }, measure) {
    const [left, right] = [footfalls.LF, footfalls.RF].map((limbFootfalls) =>
        median(limbFootfalls.slice(10).map((footfall) => footfall[measure])),
    );
    return (200 * (right - left)) / (left + right);
}

function decodeAccelerations(speedMs) {
    const session = simulateSteadyPace(speedMs, { motion: { sampleRateHz: 208, limbs: ['LF'] } });
    const decodePacket = createImuDecoder(1);
    return session.motionNotifications.LF.flatMap(({ payload }) => [
        ...(decodePacket(payload)?.acceleration ?? []),
    ]);
}

test('the same seed gives the same session', () => {
    const options = {
        seed: 5,
        workout: [{ speedMs: 4, durationS: 3 }],
        motion: { sampleRateHz: 104 },
    };

    expect(simulateSession(options)).toEqual(simulateSession(options));
});

test('the standing-start gallop lasts over 60 s and covers five sectionals', () => {
    const workout = [...STANDING_START_GALLOP, { speedMs: 0, durationS: 60 }];
    const { states } = simulateSession({ seed: 1, workout }).truth;

    expect(states.findIndex((state) => state.distanceM >= 1000)).toBeGreaterThan(60);
    expect(states.at(-1).distanceM).toBeLessThan(1150);
});

test('the heart rate falls to about 125 bpm one minute after a gallop', () => {
    const { stopTimeMs, truth } = simulateSession({
        seed: 1,
        workout: STANDING_START_GALLOP,
        recoveryS: 60,
    });

    expect(truth.states[stopTimeMs / 1000].bpm).toBeGreaterThan(200);
    expect(Math.abs(truth.states.at(-1).bpm - 125)).toBeLessThan(15);
});

test('resting R-R intervals have the RMSSD of the profile', () => {
    const { heartRateNotifications } = simulateSession({
        seed: 2,
        profile: { restingRmssdMs: 50 },
        workout: [{ speedMs: 0, durationS: 180 }],
    });
    const intervalsMs = heartRateNotifications.flatMap(
        ({ payload }) => decodeHeartRateMeasurement(payload).rrIntervalsMs,
    );

    expect(Math.abs(analyzeHrv(intervalsMs).rmssdMs - 50)).toBeLessThan(10);
});

test.each([
    ['left', ['RH', 'LH', 'RF', 'LF']],
    ['right', ['LH', 'RH', 'LF', 'RF']],
])('the footfall order on the %s lead is %j', (lead, expectedOrder) => {
    const { footfalls } = simulateSteadyPace(16, { profile: { lead } }).truth;
    const stride = Object.values(footfalls).map((limbFootfalls) => limbFootfalls[50]);

    expect(stride.sort((a, b) => a.timeMs - b.timeMs).map(({ limb }) => limb)).toEqual(
        expectedOrder,
    );
});

test('a sound horse loads its non-lead forelimb about 26% more at canter', () => {
    const session = simulateSteadyPace(6.5, { profile: { lead: 'left' } });

    expect(Math.abs(getDifferencePercent(session, 'peakLoadG') - 26)).toBeLessThan(5);
});

test.each([
    ['load', 'peakLoadG'],
    ['contact', 'contactMs'],
])('an injected %s asymmetry adds its percentage to the difference', (measure, field) => {
    const sound = simulateSteadyPace(3.6);
    const uneven = simulateSteadyPace(3.6, {
        profile: { asymmetry: { limb: 'LF', measure, percent: 20 } },
    });

    expect(getDifferencePercent(uneven, field) - getDifferencePercent(sound, field)).toBeCloseTo(
        20,
        0,
    );
});

test('a sensor on a standing horse measures gravity', () => {
    const [x, y, z] = decodeAccelerations(0);

    expect(Math.hypot(x, y, z) / GRAVITY_MS2).toBeCloseTo(1, 1);
});

test('the accelerometer clips at 8 g in a gallop', () => {
    const peakMs2 = decodeAccelerations(16).reduce((peak, value) =>
        Math.max(peak, Math.abs(value)),
    );

    expect(peakMs2 / GRAVITY_MS2).toBeCloseTo(8, 2);
});

test('an oval course closes after one lap', () => {
    expect(getDistanceM(HOME_COURSE(0), HOME_COURSE(HOME_TRACK.outline.lengthM - 1))).toBeCloseTo(
        1,
        1,
    );
});

test('a straight course covers the distance run', () => {
    const course = createTrackCourse({
        ...HOME_TRACK,
        outline: { kind: 'straight', lengthM: 1000, headingDeg: 30 },
    });

    expect(getDistanceM(course(0), course(1200))).toBeCloseTo(1200, 0);
});
