import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';

import { applyOffset, getOffset, type Offset } from '@/metrics/geo';
import type { Coordinate } from '@/metrics/types';
import { rotateOffset } from '@/tracks/outline';

/** Keeps a standing horse's GPS noise from filling the map. */
const MIN_EXTENT_M = 120;

export interface Point {
    x: number;
    y: number;
}

export interface Projection {
    project: (coordinate: Coordinate) => Point;
    invert: (point: Point) => Coordinate;
}

interface Viewport {
    width: number;
    height: number;
    padding: number;
}

/** The clockwise rotation that makes the principal axis of `offsets` horizontal. */
function getLevellingRotationRad(offsets: Offset[]): number {
    const meanEastM = meanBy(offsets, 'eastM');
    const meanNorthM = meanBy(offsets, 'northM');
    const covariance = sumBy(
        offsets,
        ({ eastM, northM }) => (eastM - meanEastM) * (northM - meanNorthM),
    );
    const varianceDifference = sumBy(
        offsets,
        ({ eastM, northM }) => (eastM - meanEastM) ** 2 - (northM - meanNorthM) ** 2,
    );
    return Math.atan2(2 * covariance, varianceDifference) / 2;
}

function getSpan(values: number[]): { middleM: number; extentM: number } {
    const min = Math.min(...values);
    const max = Math.max(...values);
    return { middleM: (min + max) / 2, extentM: max - min };
}

/**
 * Fits the non-empty `coordinates` into `viewport` at one scale for both axes. The view is rotated
 * so that the long axis of `levelledCoordinates` is horizontal; with none, north is up.
 */
export function createProjection(
    coordinates: Coordinate[],
    levelledCoordinates: Coordinate[],
    { width, height, padding }: Viewport,
): Projection {
    const [origin] = coordinates;
    const rotationRad = getLevellingRotationRad(
        levelledCoordinates.map((coordinate) => getOffset(origin, coordinate)),
    );
    const getRotatedOffset = (coordinate: Coordinate): Offset =>
        rotateOffset(getOffset(origin, coordinate), rotationRad);
    const offsets = coordinates.map(getRotatedOffset);
    const horizontal = getSpan(offsets.map((offset) => offset.eastM));
    const vertical = getSpan(offsets.map((offset) => offset.northM));
    const scale = Math.min(
        (width - 2 * padding) / horizontal.extentM,
        (height - 2 * padding) / vertical.extentM,
        width / MIN_EXTENT_M,
    );

    return {
        project(coordinate) {
            const { eastM, northM } = getRotatedOffset(coordinate);
            return {
                x: width / 2 + (eastM - horizontal.middleM) * scale,
                y: height / 2 - (northM - vertical.middleM) * scale,
            };
        },
        invert({ x, y }) {
            const offset = {
                eastM: (x - width / 2) / scale + horizontal.middleM,
                northM: (height / 2 - y) / scale + vertical.middleM,
            };
            return applyOffset(origin, rotateOffset(offset, -rotationRad));
        },
    };
}
