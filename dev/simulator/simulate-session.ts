import mapValues from 'lodash/mapValues';

import { LIMBS, type Limb, type LocationSample } from '@/metrics/types';

import type { Footfall } from './footfalls';
import { GpsReceiver } from './gps-receiver';
import { HeartRateSensor } from './heart-rate-sensor';
import { Horse, LOOKAHEAD_MS, type HorseOptions, type HorseState } from './horse';
import type { HorseProfile } from './horse-profile';
import { MotionSensor, type MotionOptions } from './motion-sensor';
import type { Notification } from './notification';
import { createRandom } from './random';
import { WALK_SPEED_MS, type Workout } from './workouts';

const READ_PERIOD_MS = 1000;

export interface SessionOptions extends HorseOptions {
    workout: Workout;
    /** How long the horse walks after Stop. Defaults to 0. */
    recoveryS?: number;
    /** Without it there are no motion notifications, which take most of the computation. */
    motion?: MotionOptions & { limbs?: readonly Limb[] };
    /** Seeds sensor mounting, clocks and noise. Defaults to a value derived from `seed`. */
    sensorSeed?: number;
}

/** What the phone receives in one session, and the ground truth. Times count from Start. */
export interface SimulatedSession {
    /** The first whole second after the workout's last phase. */
    stopTimeMs: number;
    locations: LocationSample[];
    heartRateNotifications: Notification[];
    motionNotifications: Record<Limb, Notification[]>;
    truth: {
        profile: HorseProfile;
        /** One per second, from time 0. */
        states: HorseState[];
        /** Up to `stopTimeMs`. */
        footfalls: Record<Limb, Footfall[]>;
    };
}

export function simulateSession(options: SessionOptions): SimulatedSession {
    const { seed, sensorSeed = ~seed, workout, recoveryS = 0, motion } = options;
    const horse = new Horse(options);
    const random = createRandom(sensorSeed);
    const receiver = new GpsReceiver(horse, random.fork());
    const girthSensor = new HeartRateSensor(horse, random.fork());
    const motionSensors = motion
        ? (motion.limbs ?? LIMBS).map((limb) => ({
              limb,
              sensor: new MotionSensor(horse, limb, random.fork(), motion),
          }))
        : [];

    const locations: LocationSample[] = [];
    const heartRateNotifications: Notification[] = [];
    const motionNotifications: Record<Limb, Notification[]> = { LF: [], RF: [], LH: [], RH: [] };
    const states: HorseState[] = [];
    let stopTimeMs = Infinity;

    horse.startWorkout(workout);
    for (let timeMs = 0; timeMs <= stopTimeMs + recoveryS * 1000; timeMs += READ_PERIOD_MS) {
        states.push(horse.getState(timeMs));
        heartRateNotifications.push(...girthSensor.readUntil(timeMs));
        if (timeMs > stopTimeMs) continue;

        locations.push(...receiver.readUntil(timeMs));
        for (const { limb, sensor } of motionSensors) {
            motionNotifications[limb].push(...sensor.readUntil(timeMs));
        }
        if (stopTimeMs === Infinity && horse.isWorkoutFinished) {
            stopTimeMs = timeMs + LOOKAHEAD_MS;
            horse.startWorkout([{ speedMs: WALK_SPEED_MS, durationS: recoveryS }]);
        }
    }

    const footfalls = mapValues(horse.footfalls, (limbFootfalls) =>
        limbFootfalls.filter((footfall) => footfall.timeMs <= stopTimeMs),
    );
    const truth = { profile: horse.profile, states, footfalls };
    return { stopTimeMs, locations, heartRateNotifications, motionNotifications, truth };
}
