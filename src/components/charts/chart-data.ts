import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

const MAX_DRAWN_POINT_COUNT = 240;
/** Share of the value range added above and below it. */
const DOMAIN_PADDING_SHARE = 0.12;

export type Domain = [min: number, max: number];

/** A `null` y is a gap in the line. */
export interface ChartPoint {
    x: number;
    y: number | null;
}

export interface DefinedPoint extends ChartPoint {
    y: number;
}

export function filterDefined(points: ChartPoint[]): DefinedPoint[] {
    return points.filter((point): point is DefinedPoint => point.y !== null);
}

/** The range of `values`, never of zero length. */
export function getExtent(values: number[]): Domain {
    if (values.length === 0) return [0, 1];
    const min = values.reduce((lowest, value) => Math.min(lowest, value));
    const max = values.reduce((highest, value) => Math.max(highest, value));
    return min === max ? [min - 1, max + 1] : [min, max];
}

/** The range of `values` with a margin, which stops at 0 for non-negative values. */
export function getPaddedDomain(values: number[]): Domain {
    const [min, max] = getExtent(values);
    const padding = (max - min) * DOMAIN_PADDING_SHARE;
    const isNonNegative = values.every((value) => value >= 0);
    return [isNonNegative ? Math.max(0, min - padding) : min - padding, max + padding];
}

/** Bounds the point count by keeping each bucket's lowest point, highest point and first gap. */
export function downsamplePoints(points: ChartPoint[]): ChartPoint[] {
    if (points.length <= MAX_DRAWN_POINT_COUNT) return points;
    const bucketSize = Math.ceil((2 * points.length) / MAX_DRAWN_POINT_COUNT);
    return chunk(points, bucketSize).flatMap((bucket) => {
        const keptPoints = [
            minBy(bucket, 'y'),
            maxBy(bucket, 'y'),
            bucket.find((point) => point.y === null),
        ];
        return sortBy(uniq(keptPoints.filter((point) => point !== undefined)), 'x');
    });
}

export function findNearestPoint<Point extends ChartPoint>(
    points: Point[],
    x: number,
): Point | undefined {
    return minBy(points, (point) => Math.abs(point.x - x));
}
