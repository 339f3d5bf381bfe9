import { getDestination, getDistanceM } from '@/metrics/geo';

import { createProjection } from './projection';
import { createShadePaths, createVertices } from './trace-shapes';

const ORIGIN = { lat: 52.2, lon: 0.4 };
const VIEWPORT = { width: 300, height: 150, padding: 20 };

function createTrace(pointCount) {
    return Array.from({ length: pointCount }, (_, index) => ({
        ...getDestination(ORIGIN, 10, index * 15),
        timeMs: index * 1000,
        speedMs: 15,
    }));
}

test('a northward trace is rotated to fill the width', () => {
    const trace = createTrace(60);
    const { project } = createProjection(trace, trace, VIEWPORT);
    expect(Math.abs(project(trace.at(-1)).x - project(trace[0]).x)).toBeCloseTo(260, 0);
});

test('inverting a projected coordinate returns it', () => {
    const trace = createTrace(60);
    const { project, invert } = createProjection(trace, trace, VIEWPORT);
    expect(getDistanceM(invert(project(trace[25])), trace[25])).toBeLessThan(0.01);
});

test('a four-hour trace has a bounded vertex count', () => {
    expect(createVertices(createTrace(14_400)).length).toBeLessThanOrEqual(601);
});

test('no segment is drawn across a point without a position', () => {
    const vertices = createVertices(
        createTrace(5).with(2, { timeMs: 2000, lat: null, lon: null, speedMs: null }),
    );
    const paths = createShadePaths(vertices, createProjection(vertices, vertices, VIEWPORT));
    expect(paths.join('').match(/L/g)).toHaveLength(2);
});
