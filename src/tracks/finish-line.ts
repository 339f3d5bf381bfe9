import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { getBearingDeg, getDestination, getDistanceM, interpolateCoordinate } from '@/metrics/geo';
import type { Coordinate, FinishLine } from '@/metrics/types';

import { getPointAlong, type MeasuredPath } from './path';

/** Covers a track's width plus GPS error, on each side of the path. */
const HALF_WIDTH_M = 25;
/** The running direction is taken over this distance on each side, which averages GPS noise. */
const DIRECTION_SPAN_M = 20;
export const FINISH_LINE_STEP_M = 5;

/** A line across `path` at `distanceM` from its start. */
export function createFinishLine(path: MeasuredPath, distanceM: number): FinishLine {
    const centre = getPointAlong(path, distanceM);
    const bearingDeg = getBearingDeg(
        getPointAlong(path, distanceM - DIRECTION_SPAN_M),
        getPointAlong(path, distanceM + DIRECTION_SPAN_M),
    );
    return {
        from: getDestination(centre, bearingDeg - 90, HALF_WIDTH_M),
        to: getDestination(centre, bearingDeg + 90, HALF_WIDTH_M),
    };
}

export function getFinishLineCentre({ from, to }: FinishLine): Coordinate {
    return interpolateCoordinate(from, to, 0.5);
}

/** The distance along `path`, in steps of `FINISH_LINE_STEP_M`, of its point nearest to `target`. */
export function findNearestDistanceM(path: MeasuredPath, target: Coordinate): number {
    const distancesM = range(0, path.lengthM, FINISH_LINE_STEP_M);
    return (
        minBy(distancesM, (distanceM) => getDistanceM(getPointAlong(path, distanceM), target)) ?? 0
    );
}
