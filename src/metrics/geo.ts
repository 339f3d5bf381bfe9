import type { Coordinate, FinishLine } from './types';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 6.69437999014e-3;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A displacement on the local tangent plane. */
export interface Offset {
    eastM: number;
    northM: number;
}

/** Metres per degree of longitude and of latitude, from the WGS84 radii of curvature at `lat`. */
function getDegreeLengths(lat: number): Offset {
    const sine = Math.sin(lat * RADIANS_PER_DEGREE);
    const divisor = 1 - WGS84_ECCENTRICITY_SQUARED * sine * sine;
    const primeVerticalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(divisor);
    const meridionalRadiusM = (primeVerticalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / divisor;
    return {
        eastM: primeVerticalRadiusM * Math.cos(lat * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE,
        northM: meridionalRadiusM * RADIANS_PER_DEGREE,
    };
}

function wrapLongitude(lon: number): number {
    return lon - 360 * Math.round(lon / 360);
}

/** The offset of `point` from `origin`. Intended for separations of up to a few kilometres. */
export function getOffset(origin: Coordinate, point: Coordinate): Offset {
    const degree = getDegreeLengths((origin.lat + point.lat) / 2);
    return {
        eastM: wrapLongitude(point.lon - origin.lon) * degree.eastM,
        northM: (point.lat - origin.lat) * degree.northM,
    };
}

/** The inverse of `getOffset`. */
export function applyOffset(origin: Coordinate, { eastM, northM }: Offset): Coordinate {
    const middleLat = origin.lat + northM / getDegreeLengths(origin.lat).northM / 2;
    const degree = getDegreeLengths(middleLat);
    return {
        lat: origin.lat + northM / degree.northM,
        lon: wrapLongitude(origin.lon + eastM / degree.eastM),
    };
}

export function getDistanceM(from: Coordinate, to: Coordinate): number {
    const { eastM, northM } = getOffset(from, to);
    return Math.sqrt(eastM * eastM + northM * northM);
}

/** Degrees clockwise from north, in [0, 360). */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
    const { eastM, northM } = getOffset(from, to);
    return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getDestination(
    from: Coordinate,
    bearingDeg: number,
    distanceM: number,
): Coordinate {
    const bearing = bearingDeg * RADIANS_PER_DEGREE;
    return applyOffset(from, {
        eastM: distanceM * Math.sin(bearing),
        northM: distanceM * Math.cos(bearing),
    });
}

export function interpolateCoordinate(from: Coordinate, to: Coordinate, ratio: number): Coordinate {
    return {
        lat: from.lat + (to.lat - from.lat) * ratio,
        lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * ratio),
    };
}

/** The position in [0, 1] at which the segment `from`-`to` crosses `line`, or `null`. */
export function getCrossingRatio(
    from: Coordinate,
    to: Coordinate,
    line: FinishLine,
): number | null {
    const segment = getOffset(from, to);
    const lineStart = getOffset(from, line.from);
    const lineDirection = getOffset(line.from, line.to);
    const divisor = getCrossProduct(segment, lineDirection);
    const segmentRatio = getCrossProduct(lineStart, lineDirection) / divisor;
    const lineRatio = getCrossProduct(lineStart, segment) / divisor;
    const isCrossing = segmentRatio >= 0 && segmentRatio <= 1 && lineRatio >= 0 && lineRatio <= 1;
    return isCrossing ? segmentRatio : null;
}

function getCrossProduct(first: Offset, second: Offset): number {
    return first.eastM * second.northM - first.northM * second.eastM;
}
