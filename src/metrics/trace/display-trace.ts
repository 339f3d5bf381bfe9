import type { Trace, TracePoint } from './trace';

const MAX_POINT_COUNT = 600;
const INITIAL_SPACING_M = 5;

export interface DisplayTrace {
    addPoint(point: TracePoint): void;
    /** Ends with the latest point. The array keeps its identity until the horse moves. */
    getPoints(): Trace;
}

/** Keeps at most 600 points of a growing trace, by doubling their spacing whenever it is full. */
export function createDisplayTrace(): DisplayTrace {
    let retained: TracePoint[] = [];
    let latest: TracePoint | null = null;
    let snapshot: Trace | null = null;
    let spacingM = INITIAL_SPACING_M;

    function retainIfSpaced(point: TracePoint): void {
        const previous = retained.at(-1);
        if (!previous || point.distanceM - previous.distanceM >= spacingM) {
            retained.push(point);
        }
    }

    return {
        addPoint(point) {
            if (point.distanceM === latest?.distanceM) {
                return;
            }
            if (latest) {
                retainIfSpaced(latest);
            }
            while (retained.length >= MAX_POINT_COUNT) {
                const points = retained;
                retained = [];
                spacingM *= 2;
                points.forEach(retainIfSpaced);
            }
            latest = point;
            snapshot = null;
        },
        getPoints() {
            snapshot ??= latest ? [...retained, latest] : [];
            return snapshot;
        },
    };
}
