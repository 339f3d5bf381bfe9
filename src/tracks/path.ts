import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';
import sortedIndex from 'lodash/sortedIndex';
import times from 'lodash/times';

import { applyOffset, getDistanceM, getOffset, interpolateCoordinate } from '@/metrics/geo';
import type { Coordinate } from '@/metrics/types';

/** A polyline with the distance from its start to each of its points. */
export interface MeasuredPath {
    points: Coordinate[];
    distancesM: number[];
    lengthM: number;
}

export function measurePath(points: Coordinate[]): MeasuredPath {
    let lengthM = 0;
    const distancesM = points.map((point, index) => {
        if (index > 0) lengthM += getDistanceM(points[index - 1], point);
        return lengthM;
    });
    return { points, distancesM, lengthM };
}

/** `distanceM` is clamped to the path, which must have at least one point. */
export function getPointAlong(
    { points, distancesM, lengthM }: MeasuredPath,
    distanceM: number,
): Coordinate {
    const clampedDistanceM = clamp(distanceM, 0, lengthM);
    const index = sortedIndex(distancesM, clampedDistanceM);
    if (index === 0) return { lat: points[0].lat, lon: points[0].lon };
    const ratio =
        (clampedDistanceM - distancesM[index - 1]) / (distancesM[index] - distancesM[index - 1]);
    return interpolateCoordinate(points[index - 1], points[index], ratio);
}

/** `pointCount` evenly spaced points that include both ends; none for empty `points`. */
export function resamplePath(
    points: Coordinate[],
    pointCount: number,
): { points: Coordinate[]; stepM: number } {
    if (points.length === 0) return { points, stepM: 0 };
    const path = measurePath(points);
    const stepM = path.lengthM / (pointCount - 1);
    return { points: times(pointCount, (index) => getPointAlong(path, index * stepM)), stepM };
}

/** The items of `samples` that have a position. */
export function filterPositioned<Item extends { lat: number | null; lon: number | null }>(
    samples: Item[],
): (Item & Coordinate)[] {
    return samples.filter(
        (sample): sample is Item & Coordinate => sample.lat !== null && sample.lon !== null,
    );
}

/** The mean of the non-empty `points`. */
export function getCentre(points: Coordinate[]): Coordinate {
    const offsets = points.map((point) => getOffset(points[0], point));
    return applyOffset(points[0], {
        eastM: meanBy(offsets, 'eastM'),
        northM: meanBy(offsets, 'northM'),
    });
}
