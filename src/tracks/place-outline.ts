import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';
import times from 'lodash/times';

import { getDistanceM, getOffset, type Offset } from '@/metrics/geo';
import type { Coordinate } from '@/metrics/types';

import {
    createStadium,
    getStadiumCoordinates,
    getStadiumPoint,
    rotateOffset,
    type Pose,
    type Stadium,
    type TrackGeometry,
} from './outline';
import { resamplePath } from './path';

/** Largest mean distance between trace and template at which they look like the same ground. */
const MAX_FIT_ERROR_M = 15;
/** A later candidate must improve on the best by this much, which keeps a live map steady. */
const MIN_FIT_IMPROVEMENT_M = 2;
/** A recorded outline farther than this from the whole trace is of other ground. */
const MAX_RECORDED_OUTLINE_DISTANCE_M = 300;
const FIT_POINT_COUNT = 20;
const FIT_START_COUNT = 8;
const FIT_ITERATION_COUNT = 16;

interface Fit {
    pose: Pose;
    errorM: number;
}

function getNearestPoint({ halfStraightM, radiusM }: Stadium, pose: Pose, point: Offset): Offset {
    const local = rotateOffset(
        { eastM: point.eastM - pose.eastM, northM: point.northM - pose.northM },
        -pose.headingRad,
    );
    const axisNorthM = clamp(local.northM, -halfStraightM, halfStraightM);
    const angleRad = Math.atan2(local.northM - axisNorthM, local.eastM);
    return {
        eastM: radiusM * Math.cos(angleRad),
        northM: axisNorthM + radiusM * Math.sin(angleRad),
    };
}

function getFitErrorM(stadium: Stadium, pose: Pose, points: Offset[]): number {
    return meanBy(points, (point) => {
        const nearest = rotateOffset(getNearestPoint(stadium, pose, point), pose.headingRad);
        return Math.hypot(
            nearest.eastM + pose.eastM - point.eastM,
            nearest.northM + pose.northM - point.northM,
        );
    });
}

function getCentroid(points: Offset[]): Offset {
    return { eastM: meanBy(points, 'eastM'), northM: meanBy(points, 'northM') };
}

/** The least-squares pose that maps each of `sources` onto the target with the same index. */
function solvePose(sources: Offset[], targets: Offset[]): Pose {
    const sourceCentroid = getCentroid(sources);
    const targetCentroid = getCentroid(targets);
    let dotProductSum = 0;
    let crossProductSum = 0;
    sources.forEach((source, index) => {
        const sourceEastM = source.eastM - sourceCentroid.eastM;
        const sourceNorthM = source.northM - sourceCentroid.northM;
        const targetEastM = targets[index].eastM - targetCentroid.eastM;
        const targetNorthM = targets[index].northM - targetCentroid.northM;
        dotProductSum += sourceEastM * targetEastM + sourceNorthM * targetNorthM;
        crossProductSum += sourceNorthM * targetEastM - sourceEastM * targetNorthM;
    });
    const headingRad = Math.atan2(crossProductSum, dotProductSum);
    const rotatedCentroid = rotateOffset(sourceCentroid, headingRad);
    return {
        headingRad,
        eastM: targetCentroid.eastM - rotatedCentroid.eastM,
        northM: targetCentroid.northM - rotatedCentroid.northM,
    };
}

/** Iterative closest point, from a start that lays `points` along the lap from `startRatio`. */
function fitFromStart(
    stadium: Stadium,
    points: Offset[],
    startRatio: number,
    stepRatio: number,
): Fit {
    const lapPoints = points.map((_point, index) =>
        getStadiumPoint(stadium, (((startRatio + index * stepRatio) % 1) + 1) % 1),
    );
    let pose = solvePose(lapPoints, points);
    for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
        pose = solvePose(
            points.map((point) => getNearestPoint(stadium, pose, point)),
            points,
        );
    }
    return { pose, errorM: getFitErrorM(stadium, pose, points) };
}

function fitStadium(stadium: Stadium, points: Offset[], stepM: number): Fit {
    const stepRatio = stepM / (4 * stadium.halfStraightM + 2 * Math.PI * stadium.radiusM);
    // A stadium is point-symmetric, so half a lap holds every distinct start.
    return times(FIT_START_COUNT, (index) => index / FIT_START_COUNT / 2)
        .flatMap((startRatio) =>
            [stepRatio, -stepRatio].map((step) => fitFromStart(stadium, points, startRatio, step)),
        )
        .reduce((best, fit) => (fit.errorM < best.errorM - MIN_FIT_IMPROVEMENT_M ? fit : best));
}

/**
 * The outline to draw under `trace`, or `null` when it would misrepresent the ground.
 *
 * A template stays at the track's position and heading when the trace follows it there. Otherwise
 * it is moved and turned onto the trace, because both values are only the user's estimate.
 */
export function placeOutline(
    { lat, lon, outline }: TrackGeometry,
    trace: Coordinate[],
): Coordinate[] | null {
    if (outline === null) return null;
    const { points: tracePoints, stepM } = resamplePath(trace, FIT_POINT_COUNT);
    if (outline.kind === 'recorded') {
        const outlinePoints = resamplePath(outline.points, FIT_POINT_COUNT).points;
        const isNearby = tracePoints.some((tracePoint) =>
            outlinePoints.some(
                (point) => getDistanceM(point, tracePoint) < MAX_RECORDED_OUTLINE_DISTANCE_M,
            ),
        );
        return trace.length === 0 || isNearby ? outline.points : null;
    }

    const stadium = createStadium(outline);
    const origin = lat !== null && lon !== null ? { lat, lon } : (trace[0] ?? { lat: 0, lon: 0 });
    const configuredPose = {
        eastM: 0,
        northM: 0,
        headingRad: (outline.headingDeg * Math.PI) / 180,
    };
    const points = tracePoints.map((point) => getOffset(origin, point));
    if (points.length === 0 || getFitErrorM(stadium, configuredPose, points) <= MAX_FIT_ERROR_M) {
        return getStadiumCoordinates(stadium, configuredPose, origin);
    }
    // The fit uses the trace's own origin, since the track's position can be any distance away.
    const fit = fitStadium(
        stadium,
        tracePoints.map((point) => getOffset(trace[0], point)),
        stepM,
    );
    return fit.errorM <= MAX_FIT_ERROR_M
        ? getStadiumCoordinates(stadium, fit.pose, trace[0])
        : null;
}
