import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import { getDistanceM, getOffset } from '@/metrics/geo';
import type { Coordinate, TimeRange } from '@/metrics/types';

import { measurePath, resamplePath } from './path';

const MIN_OUTLINE_LENGTH_M = 200;
const MIN_LAP_LENGTH_M = 400;
/** A lap is closed when it returns this near to its start. */
const MAX_CLOSING_DISTANCE_M = 25;
/** Enclosed area relative to a circle of equal length. Below this, the path ran out and back. */
const MIN_ROUNDNESS = 0.2;
const MIN_POINT_SPACING_M = 10;
/** Bounds the quadratic search in a long session. */
const MAX_SEARCH_POINT_COUNT = 500;
const OUTLINE_POINT_COUNT = 120;

export interface TimedCoordinate extends Coordinate {
    timeMs: number;
}

function downsampleByDistance(trace: TimedCoordinate[]): TimedCoordinate[] {
    const spacingM = Math.max(
        MIN_POINT_SPACING_M,
        measurePath(trace).lengthM / MAX_SEARCH_POINT_COUNT,
    );
    const points = trace.slice(0, 1);
    for (const point of trace) {
        if (getDistanceM(points[points.length - 1], point) >= spacingM) points.push(point);
    }
    return points;
}

function getRoundness(lap: Coordinate[], lengthM: number): number {
    const offsets = lap.map((point) => getOffset(lap[0], point));
    const doubledAreaM2 = sumBy(
        offsets
            .slice(1)
            .map(
                (offset, index) =>
                    offsets[index].eastM * offset.northM - offsets[index].northM * offset.eastM,
            ),
    );
    return (2 * Math.PI * Math.abs(doubledAreaM2)) / lengthM ** 2;
}

function findFastestLap(trace: TimedCoordinate[]): Coordinate[] | null {
    const points = downsampleByDistance(trace);
    const { distancesM } = measurePath(points);
    const laps = points.flatMap((start, startIndex) => {
        const endIndex = points.findIndex(
            (end, index) =>
                distancesM[index] - distancesM[startIndex] >= MIN_LAP_LENGTH_M &&
                getDistanceM(start, end) <= MAX_CLOSING_DISTANCE_M,
        );
        if (endIndex === -1) return [];
        const lap = points.slice(startIndex, endIndex + 1);
        const lengthM = distancesM[endIndex] - distancesM[startIndex];
        if (getRoundness(lap, lengthM) < MIN_ROUNDNESS) return [];
        return [{ lap, msPerMetre: (points[endIndex].timeMs - start.timeMs) / lengthM }];
    });
    const lap = minBy(laps, 'msPerMetre')?.lap;
    return lap ? [...lap, lap[0]] : null;
}

/**
 * The points of a recorded outline: the fastest closed lap of `trace`, otherwise its part within
 * `effort`, otherwise all of it. Returns `null` when that is shorter than 200 m.
 */
export function createOutlinePoints(
    trace: TimedCoordinate[],
    effort: TimeRange | null,
): Coordinate[] | null {
    const points =
        findFastestLap(trace) ??
        downsampleByDistance(
            trace.filter(
                ({ timeMs }) =>
                    !effort || (timeMs >= effort.startTimeMs && timeMs <= effort.endTimeMs),
            ),
        );
    if (measurePath(points).lengthM < MIN_OUTLINE_LENGTH_M) return null;
    return resamplePath(points, OUTLINE_POINT_COUNT).points;
}
