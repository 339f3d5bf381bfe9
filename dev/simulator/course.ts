import sortedIndexBy from 'lodash/sortedIndexBy';

import { applyOffset, getDestination, interpolateCoordinate } from '@/metrics/geo';
import type { Coordinate } from '@/metrics/types';
import {
    createStadium,
    getStadiumPoint,
    rotateOffset,
    type TemplateOutline,
} from '@/tracks/outline';

/** Maps the distance that the horse has run to its true position. */
export type Course = (distanceM: number) => Coordinate;

export interface Waypoint extends Coordinate {
    distanceM: number;
}

/** A track with a bundled outline, centred on `lat` and `lon`. */
export interface TemplateTrack extends Coordinate {
    outline: TemplateOutline;
}

/** Laps an oval anticlockwise, or runs from one end of a straight and on past the other. */
export function createTrackCourse(track: TemplateTrack): Course {
    const { kind, lengthM, headingDeg } = track.outline;
    if (kind === 'straight') {
        return (distanceM) => getDestination(track, headingDeg, distanceM - lengthM / 2);
    }
    const stadium = createStadium(track.outline);
    return (distanceM) => {
        const offset = getStadiumPoint(stadium, (distanceM / lengthM) % 1);
        return applyOffset(track, rotateOffset(offset, (headingDeg * Math.PI) / 180));
    };
}

/** Follows two or more `waypoints` of increasing `distanceM`, and continues straight past the last. */
export function createRecordedCourse(waypoints: Waypoint[]): Course {
    return (distanceM) => {
        const insertionIndex = sortedIndexBy(waypoints, { distanceM, lat: 0, lon: 0 }, 'distanceM');
        const index = Math.min(Math.max(insertionIndex, 1), waypoints.length - 1);
        const from = waypoints[index - 1];
        const to = waypoints[index];
        const ratio = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
        return interpolateCoordinate(from, to, ratio);
    };
}

/** Where the simulated horses work, unless they are given another course. */
export const HOME_TRACK: TemplateTrack = {
    lat: -33.9,
    lon: 151.23,
    outline: { kind: 'oval', lengthM: 1800, headingDeg: 70 },
};
export const HOME_COURSE = createTrackCourse(HOME_TRACK);
