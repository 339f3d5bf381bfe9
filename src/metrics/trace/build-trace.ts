import compact from 'lodash/compact';

import { MAX_FIX_INTERVAL_MS } from '../constants';
import { interpolateCoordinate } from '../geo';
import { findLowerBound, sliceByTime, sortByTime } from '../time-series';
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

/** The fix at `timeMs`, if that falls between two successive fixes of the sorted `locations`. */
function interpolateFix(
    locations: readonly LocationSample[],
    timeMs: number,
): LocationSample | null {
    const index = findLowerBound(locations, 'timeMs', timeMs);
    if (index === 0 || index === locations.length) {
        return null;
    }
    const from = locations[index - 1];
    const to = locations[index];
    const intervalMs = to.timeMs - from.timeMs;
    if (to.timeMs === timeMs || intervalMs > MAX_FIX_INTERVAL_MS) {
        return null;
    }
    const ratio = (timeMs - from.timeMs) / intervalMs;
    return {
        ...interpolateCoordinate(from, to, ratio),
        timeMs,
        speedMs: (ratio < 0.5 ? from : to).speedMs,
        accuracyM: Math.max(from.accuracyM, to.accuracyM),
    };
}

/** The fixes within `range` in time order, and one interpolated at each end of it. */
export function selectFixes(
    locations: readonly LocationSample[],
    range: TimeRange,
): LocationSample[] {
    const sortedLocations = sortByTime(locations);
    return compact([
        interpolateFix(sortedLocations, range.startTimeMs),
        ...sliceByTime(sortedLocations, range.startTimeMs, range.endTimeMs),
        interpolateFix(sortedLocations, range.endTimeMs),
    ]);
}

/** The trace of the `locations` within `range`. `locations` may be in any order. */
export function buildTrace(locations: readonly LocationSample[], range: TimeRange): Trace {
    const builder = createTraceBuilder(range.startTimeMs);
    selectFixes(locations, range).forEach((location) => builder.addLocation(location));
    builder.flush();
    return builder.trace;
}
