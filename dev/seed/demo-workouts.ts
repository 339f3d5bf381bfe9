import type { Random } from '../simulator/random';
import { CANTER_SPEED_MS, TROT_SPEED_MS, WALK_SPEED_MS, type Workout } from '../simulator/workouts';

/** Trots and canters to the start, quickens over 1,000 or 1,200 m, and trots home. */
export function drawGallopWorkout(random: Random, finishSpeedMs: number): Workout {
    return [
        { speedMs: WALK_SPEED_MS, durationS: random.drawUniform(20, 40) },
        { speedMs: TROT_SPEED_MS, durationS: random.drawUniform(70, 100) },
        { speedMs: CANTER_SPEED_MS, durationS: random.drawUniform(50, 70) },
        { speedMs: 0.68 * finishSpeedMs, distanceM: random.drawBoolean(0.5) ? 200 : 400 },
        { speedMs: 0.82 * finishSpeedMs, distanceM: 400 },
        { speedMs: 0.94 * finishSpeedMs, distanceM: 200 },
        { speedMs: finishSpeedMs, distanceM: 200 },
        { speedMs: CANTER_SPEED_MS, durationS: 20 },
        { speedMs: TROT_SPEED_MS, durationS: random.drawUniform(35, 50) },
        { speedMs: WALK_SPEED_MS, durationS: 15 },
    ];
}

export function drawCanterWorkout(random: Random): Workout {
    return [
        { speedMs: WALK_SPEED_MS, durationS: random.drawUniform(20, 40) },
        { speedMs: TROT_SPEED_MS, durationS: random.drawUniform(100, 140) },
        { speedMs: random.drawUniform(6, 7.5), distanceM: 1800 },
        { speedMs: TROT_SPEED_MS, durationS: 30 },
    ];
}
