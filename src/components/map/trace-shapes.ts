import clamp from 'lodash/clamp';
import sortedIndexBy from 'lodash/sortedIndexBy';

import { interpolateCoordinate } from '@/metrics/geo';
import type { Coordinate, Sectional } from '@/metrics/types';
import { filterPositioned } from '@/tracks/path';

import type { Point, Projection } from './projection';

export const SHADE_COUNT = 12;
const MAX_POINT_COUNT = 600;
/** Speeds up to this share of the top speed get the slowest shade. */
const SLOWEST_SHADE_SPEED_SHARE = 0.4;
/** A lower top speed is shaded against this one, so that a walk never looks fast. */
const MIN_TOP_SPEED_MS = 10;
const MIN_WORK_SPEED_MS = 5;
const MIN_WORK_VERTEX_COUNT = 20;
const NEIGHBOUR_WEIGHT = 2 / 3;
const MIN_MARK_SPACING = 24;

/** A `Sample`, or a point of the live analyzer's trace. */
export interface MapPoint {
    timeMs: number;
    lat: number | null;
    lon: number | null;
    speedMs: number | null;
    /** The line breaks where this changes, as it does at a `null` position. */
    gapCount?: number;
}

export interface TraceVertex extends Coordinate {
    timeMs: number;
    speedMs: number | null;
    /** Vertices are joined only within one run. */
    runIndex: number;
}

export type MapSectional = Pick<Sectional, 'index' | 'endTimeMs'>;

export interface Mark extends Point {
    label: string;
}

/** Averages each position with its neighbours in the same run, which hides GPS jitter. */
function smoothVertices(vertices: TraceVertex[]): TraceVertex[] {
    return vertices.map((vertex, index) => {
        const [previous, next] = [vertices[index - 1], vertices[index + 1]];
        if (previous?.runIndex !== vertex.runIndex || next?.runIndex !== vertex.runIndex)
            return vertex;
        const midpoint = interpolateCoordinate(previous, next, 0.5);
        return { ...vertex, ...interpolateCoordinate(vertex, midpoint, NEIGHBOUR_WEIGHT) };
    });
}

/** Drops points without a position, and thins the rest to a bounded count that keeps the last. */
export function createVertices(trace: readonly MapPoint[]): TraceVertex[] {
    let runIndex = 0;
    const points = trace.map(({ timeMs, lat, lon, speedMs, gapCount }, index) => {
        if (lat === null || gapCount !== trace[Math.max(0, index - 1)].gapCount) runIndex++;
        return { timeMs, lat, lon, speedMs, runIndex };
    });
    const vertices = smoothVertices(filterPositioned(points));
    const step = Math.ceil(vertices.length / MAX_POINT_COUNT);
    return vertices.filter((_vertex, index) => index % step === 0 || index === vertices.length - 1);
}

/** Leaves out the walk to and from the track, when enough faster work remains. */
export function selectWorkVertices(vertices: TraceVertex[]): TraceVertex[] {
    const workVertices = vertices.filter((vertex) => (vertex.speedMs ?? 0) >= MIN_WORK_SPEED_MS);
    return workVertices.length >= MIN_WORK_VERTEX_COUNT ? workVertices : vertices;
}

function formatPoint({ x, y }: Point): string {
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createPolylinePath(coordinates: Coordinate[], { project }: Projection): string {
    return `M${coordinates.map((coordinate) => formatPoint(project(coordinate))).join('L')}`;
}

/** One SVG path per shade, slowest first; empty for an unused shade. */
export function createShadePaths(vertices: TraceVertex[], { project }: Projection): string[] {
    const topSpeedMs = Math.max(MIN_TOP_SPEED_MS, ...vertices.map((vertex) => vertex.speedMs ?? 0));
    const points = vertices.map((vertex) => formatPoint(project(vertex)));
    const paths = new Array<string>(SHADE_COUNT).fill('');
    for (let index = 1; index < vertices.length; index++) {
        if (vertices[index].runIndex !== vertices[index - 1].runIndex) continue;
        const speedShare = (vertices[index].speedMs ?? 0) / topSpeedMs;
        const shade = (speedShare - SLOWEST_SHADE_SPEED_SHARE) / (1 - SLOWEST_SHADE_SPEED_SHARE);
        paths[Math.round(clamp(shade, 0, 1) * (SHADE_COUNT - 1))] +=
            `M${points[index - 1]}L${points[index]}`;
    }
    return paths;
}

/** The position at `timeMs`, clamped to the non-empty `vertices`. */
export function getPositionAt(vertices: TraceVertex[], timeMs: number): Coordinate {
    const index = sortedIndexBy<{ timeMs: number }>(vertices, { timeMs }, 'timeMs');
    if (index === 0 || index === vertices.length) return vertices[Math.max(0, index - 1)];
    const [before, after] = [vertices[index - 1], vertices[index]];
    return interpolateCoordinate(
        before,
        after,
        (timeMs - before.timeMs) / (after.timeMs - before.timeMs),
    );
}

/** Numbers the end of each sectional. A mark that would overlap a later one or `position` is omitted. */
export function createMarks(
    vertices: TraceVertex[],
    sectionals: MapSectional[],
    { project }: Projection,
    position: Point | null,
): Mark[] {
    const marks: Mark[] = [];
    for (const { index, endTimeMs } of [...sectionals].reverse()) {
        const point = project(getPositionAt(vertices, endTimeMs));
        const isClear = (position ? [position, ...marks] : marks).every(
            ({ x, y }) => Math.hypot(x - point.x, y - point.y) >= MIN_MARK_SPACING,
        );
        if (isClear) {
            marks.push({ ...point, label: String(index + 1) });
        }
    }
    return marks;
}
