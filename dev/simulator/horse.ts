import type { Coordinate, Limb } from '@/metrics/types';

import { HOME_COURSE, type Course } from './course';
import { FootfallPlanner, type Footfall } from './footfalls';
import { Heart, type Beat } from './heart';
import { drawHorseProfile, type HorseProfile } from './horse-profile';
import { createRandom, type Random } from './random';
import type { Workout } from './workouts';

const STEP_MS = 100;
const STEP_S = STEP_MS / 1000;
/** A swing depends on the footfall that ends it, so the model runs this far ahead of its readers. */
export const LOOKAHEAD_MS = 1000;
const RETAINED_STEP_COUNT = 600;
const MAX_ACCELERATION_MS2 = 2.4;
const MAX_DECELERATION_MS2 = 1.6;
/** The horse holds its target speed only approximately: a first-order random process. */
const SPEED_VARIATION = { deviation: 0.008, timeConstantS: 4 };

export interface HorseState {
    speedMs: number;
    distanceM: number;
    bpm: number;
}

export interface HorseOptions {
    seed: number;
    /** Overrides traits that are otherwise drawn from `seed`. */
    profile?: Partial<HorseProfile>;
    course?: Course;
}

/** The body that the simulated sensors measure. Times are milliseconds since its creation. */
export class Horse {
    readonly profile: HorseProfile;
    private readonly random: Random;
    private readonly heart: Heart;
    private readonly planner: FootfallPlanner;
    private readonly recentStates: HorseState[] = [];
    private course: Course;
    private courseOriginM = 0;
    private stepCount = 0;
    private speedMs = 0;
    private distanceM = 0;
    private speedError = 0;
    private workout: Workout = [];
    private phaseIndex = 0;
    private phaseStart = { stepCount: 0, distanceM: 0 };

    constructor({ seed, profile, course = HOME_COURSE }: HorseOptions) {
        this.random = createRandom(seed);
        this.profile = { ...drawHorseProfile(this.random), ...profile };
        this.heart = new Heart(this.profile, this.random.fork());
        this.planner = new FootfallPlanner(this.profile, this.random.fork());
        this.course = course;
        this.recentStates[0] = { speedMs: 0, distanceM: 0, bpm: this.heart.bpm };
    }

    get beats(): readonly Beat[] {
        return this.heart.beats;
    }

    get footfalls(): Record<Limb, readonly Footfall[]> {
        return this.planner.footfalls;
    }

    get isWorkoutFinished(): boolean {
        return this.phaseIndex >= this.workout.length;
    }

    /** Takes effect `LOOKAHEAD_MS` after the latest time that was read. */
    startWorkout(workout: Workout): void {
        this.workout = workout;
        this.beginPhase(0);
    }

    /** Moves the horse to the beginning of `course`. */
    setCourse(course: Course): void {
        this.course = course;
        this.courseOriginM = this.distanceM;
    }

    advanceTo(timeMs: number): void {
        while (this.stepCount * STEP_MS < timeMs + LOOKAHEAD_MS) {
            this.step();
        }
    }

    /** `timeMs` may be up to a minute before the latest time that was read. */
    getState(timeMs: number): HorseState {
        this.advanceTo(timeMs);
        return this.recentStates[Math.round(timeMs / STEP_MS) % RETAINED_STEP_COUNT];
    }

    getPosition(timeMs: number): Coordinate {
        return this.course(Math.max(0, this.getState(timeMs).distanceM - this.courseOriginM));
    }

    private step(): void {
        const { deviation, timeConstantS } = SPEED_VARIATION;
        const decay = STEP_S / timeConstantS;
        this.speedError +=
            this.random.drawNormal(0, deviation * Math.sqrt(2 * decay)) - this.speedError * decay;

        const targetSpeedMs = (this.workout[this.phaseIndex]?.speedMs ?? 0) * (1 + this.speedError);
        const previousSpeedMs = this.speedMs;
        this.speedMs = Math.min(
            Math.max(targetSpeedMs, previousSpeedMs - MAX_DECELERATION_MS2 * STEP_S),
            previousSpeedMs + MAX_ACCELERATION_MS2 * STEP_S,
        );
        this.distanceM += ((previousSpeedMs + this.speedMs) / 2) * STEP_S;
        this.stepCount += 1;

        const timeMs = this.stepCount * STEP_MS;
        this.heart.step(timeMs, STEP_S, this.speedMs);
        this.planner.planUntil(timeMs, this.speedMs);
        this.recentStates[this.stepCount % RETAINED_STEP_COUNT] = {
            speedMs: this.speedMs,
            distanceM: this.distanceM,
            bpm: this.heart.bpm,
        };
        if (this.isPhaseComplete()) this.beginPhase(this.phaseIndex + 1);
    }

    private isPhaseComplete(): boolean {
        if (this.isWorkoutFinished) return false;
        const phase = this.workout[this.phaseIndex];
        return 'durationS' in phase
            ? (this.stepCount - this.phaseStart.stepCount) * STEP_MS >= phase.durationS * 1000
            : this.distanceM - this.phaseStart.distanceM >= phase.distanceM;
    }

    private beginPhase(phaseIndex: number): void {
        this.phaseIndex = phaseIndex;
        this.phaseStart = { stepCount: this.stepCount, distanceM: this.distanceM };
    }
}
