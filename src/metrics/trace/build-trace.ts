import { sliceByTime, sortByTime } from '../time-series';
import type { LocationSample, TimeRange } from '../types';

import { createFixFilter } from './fix-filter';
import { createOdometer, type Odometer } from './odometer';
import type { Trace, TracePoint } from './trace';

export interface TraceBuilder extends Pick<Odometer, 'getLastFixTimeMs' | 'getCurrentSpeedMs'> {
    /** Grows in place. */
    readonly trace: Trace;
    addLocation(location: LocationSample): void;
    /** Resolves the fixes that are still held. Call once, after the last location. */
    flush(): void;
}

/** Filters fixes and measures distance. `onPoint` runs after each point is appended. */
export function createTraceBuilder(
    startTimeMs: number,
    onPoint?: (point: TracePoint) => void,
): TraceBuilder {
    const trace: TracePoint[] = [];
    const odometer = createOdometer((point) => {
        trace.push(point);
        onPoint?.(point);
    });
    const filter = createFixFilter(startTimeMs, odometer.addFix);
    return {
        trace,
        addLocation: filter.addFix,
        getLastFixTimeMs: odometer.getLastFixTimeMs,
        getCurrentSpeedMs: odometer.getCurrentSpeedMs,
        flush() {
            filter.flush();
            odometer.flush();
        },
    };
}

/** The trace of the `locations` within `range`. `locations` may be in any order. */
export function buildTrace(locations: readonly LocationSample[], range: TimeRange): Trace {
    const builder = createTraceBuilder(range.startTimeMs);
    sliceByTime(sortByTime(locations), range.startTimeMs, range.endTimeMs).forEach((location) =>
        builder.addLocation(location),
    );
    builder.flush();
    return builder.trace;
}
