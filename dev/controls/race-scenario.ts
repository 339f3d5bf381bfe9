import { createRecordedCourse, type Course, type Waypoint } from '../simulator/course';
import type { Phase, Workout } from '../simulator/workouts';
import type { Runner } from '../validate/race-file';

/** Makes the simulated horse run a real runner's path at that runner's speed. */
export function createRaceScenario({ points }: Runner): { workout: Workout; course: Course } {
    const phases: Phase[] = [];
    const waypoints: Waypoint[] = [{ ...points[0], distanceM: 0 }];
    let distanceM = 0;

    points.slice(1).forEach((point, previousIndex) => {
        const durationS = (point.timeMs - points[previousIndex].timeMs) / 1000;
        const stepM = point.speedMs * durationS;
        distanceM += stepM;
        phases.push({ speedMs: point.speedMs, durationS });
        if (stepM > 0) waypoints.push({ ...point, distanceM });
    });
    return { workout: phases, course: createRecordedCourse(waypoints) };
}
