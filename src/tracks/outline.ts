import times from 'lodash/times';

import { applyOffset, type Offset } from '@/metrics/geo';
import type { Coordinate, FinishLine } from '@/metrics/types';

/** Share of an oval's length that its two straights take. */
const OVAL_STRAIGHT_SHARE = 0.5;
const OVAL_POINT_COUNT = 96;

export interface TemplateOutline {
    kind: 'oval' | 'straight';
    lengthM: number;
    /** Bearing of the straights. */
    headingDeg: number;
}

export type TrackOutline = TemplateOutline | { kind: 'recorded'; points: Coordinate[] };

/** The fields of a track that describe its ground. `lat` and `lon` are a template's centre. */
export interface TrackGeometry {
    lat: number | null;
    lon: number | null;
    outline: TrackOutline | null;
    finishLine: FinishLine | null;
}

/** All points at `radiusM` from a north-south segment centred on the origin. A straight has radius 0. */
export interface Stadium {
    halfStraightM: number;
    radiusM: number;
}

/** Places a stadium on the local plane: a clockwise rotation, then a translation. */
export interface Pose extends Offset {
    headingRad: number;
}

export function createStadium({ kind, lengthM }: TemplateOutline): Stadium {
    if (kind === 'straight') return { halfStraightM: lengthM / 2, radiusM: 0 };
    return {
        halfStraightM: (lengthM * OVAL_STRAIGHT_SHARE) / 4,
        radiusM: (lengthM * (1 - OVAL_STRAIGHT_SHARE)) / (2 * Math.PI),
    };
}

export function rotateOffset({ eastM, northM }: Offset, clockwiseRad: number): Offset {
    const sine = Math.sin(clockwiseRad);
    const cosine = Math.cos(clockwiseRad);
    return { eastM: eastM * cosine + northM * sine, northM: northM * cosine - eastM * sine };
}

/** The point at `lapRatio` (0 to 1) of an anticlockwise lap from the start of the east straight. */
export function getStadiumPoint({ halfStraightM, radiusM }: Stadium, lapRatio: number): Offset {
    const halfLapM = 2 * halfStraightM + Math.PI * radiusM;
    const sign = lapRatio < 0.5 ? 1 : -1;
    const distanceM = (lapRatio < 0.5 ? lapRatio : lapRatio - 0.5) * 2 * halfLapM;
    if (distanceM <= 2 * halfStraightM || radiusM === 0) {
        return { eastM: sign * radiusM, northM: sign * (distanceM - halfStraightM) };
    }
    const angleRad = (distanceM - 2 * halfStraightM) / radiusM;
    return {
        eastM: sign * radiusM * Math.cos(angleRad),
        northM: sign * (halfStraightM + radiusM * Math.sin(angleRad)),
    };
}

/** The polyline of `stadium` at `pose`, which is relative to `origin`. An oval's is closed. */
export function getStadiumCoordinates(
    stadium: Stadium,
    pose: Pose,
    origin: Coordinate,
): Coordinate[] {
    const lapRatios =
        stadium.radiusM === 0
            ? [0, 0.5]
            : times(OVAL_POINT_COUNT + 1, (index) => index / OVAL_POINT_COUNT);
    return lapRatios.map((lapRatio) => {
        const { eastM, northM } = rotateOffset(getStadiumPoint(stadium, lapRatio), pose.headingRad);
        return applyOffset(origin, { eastM: eastM + pose.eastM, northM: northM + pose.northM });
    });
}
