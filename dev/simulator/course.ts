import sortedIndexBy from 'lodash/sortedIndexBy';

import { getDestination, interpolateCoordinate } from '@/metrics/geo';
import type { Coordinate } from '@/metrics/types';

/** The share of an oval's length that its two straights take. */
const OVAL_STRAIGHT_SHARE = 0.5;

/** Maps the distance that the horse has run to its true position. */
export type Course = (distanceM: number) => Coordinate;

export interface Waypoint extends Coordinate {
    distanceM: number;
}

export function createStraightCourse(start: Coordinate, headingDeg: number): Course {
    return (distanceM) => getDestination(start, headingDeg, distanceM);
}

/** Runs anticlockwise, from the beginning of the straight that points along `headingDeg`. */
export function createOvalCourse(center: Coordinate, lengthM: number, headingDeg: number): Course {
    const halfLapM = lengthM / 2;
    const straightM = halfLapM * OVAL_STRAIGHT_SHARE;
    const radiusM = (halfLapM - straightM) / Math.PI;

    return (distanceM) => {
        // The second half of a lap is the first half, rotated by 180 degrees.
        const halfLapHeadingDeg = headingDeg + 180 * Math.floor(distanceM / halfLapM);
        const progressM = distanceM % halfLapM;
        const turnAngle = Math.max(0, progressM - straightM) / radiusM;
        const forwardM =
            Math.min(progressM, straightM) - straightM / 2 + radiusM * Math.sin(turnAngle);
        const centerLinePoint = getDestination(center, halfLapHeadingDeg, forwardM);
        return getDestination(
            centerLinePoint,
            halfLapHeadingDeg + 90,
            radiusM * Math.cos(turnAngle),
        );
    };
}

/** Follows two or more `waypoints` of increasing `distanceM`, and continues straight past the last. */
export function createRecordedCourse(waypoints: Waypoint[]): Course {
    return (distanceM) => {
        const insertionIndex = sortedIndexBy(waypoints, { distanceM, lat: 0, lon: 0 }, 'distanceM');
        const index = Math.min(Math.max(insertionIndex, 1), waypoints.length - 1);
        const from = waypoints[index - 1];
        const to = waypoints[index];
        const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
        return interpolateCoordinate(from, to, fraction);
    };
}

export const HOME_TRACK = { lat: -33.9, lon: 151.23, lengthM: 1800, headingDeg: 70 };
export const HOME_COURSE = createOvalCourse(HOME_TRACK, HOME_TRACK.lengthM, HOME_TRACK.headingDeg);
