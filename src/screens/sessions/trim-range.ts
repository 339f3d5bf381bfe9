import clamp from 'lodash/clamp';

import type { TimeRange } from '@/metrics/types';
import { MIN_SESSION_DURATION_MS } from '@/recording/constants';

/** Moves the start to `timeMs`, as far as leaves a session of the minimum duration. */
export function moveTrimStart(range: TimeRange, timeMs: number): TimeRange {
    return {
        ...range,
        startTimeMs: clamp(timeMs, 0, Math.max(0, range.endTimeMs - MIN_SESSION_DURATION_MS)),
    };
}

/** Moves the end to `timeMs`, as far as leaves a session of the minimum duration. */
export function moveTrimEnd(range: TimeRange, timeMs: number, stopTimeMs: number): TimeRange {
    return {
        ...range,
        endTimeMs: Math.min(
            Math.max(timeMs, range.startTimeMs + MIN_SESSION_DURATION_MS),
            stopTimeMs,
        ),
    };
}

/** A `range` that covers the whole recording is no trim. */
export function toTrim(range: TimeRange, stopTimeMs: number): TimeRange | null {
    return range.startTimeMs === 0 && range.endTimeMs === stopTimeMs ? null : range;
}
