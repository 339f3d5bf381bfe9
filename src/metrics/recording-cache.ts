import isEqual from 'lodash/isEqual';

import type { Recording, StrideEvent } from './types';

/** `dependencies` lists everything that `compute` reads, other than `recording.strides`. */
type RecordingCache<Result> = (
    recording: Recording,
    dependencies: unknown[],
    compute: () => Result,
) => Result;

/**
 * Caches the latest result of one costly computation for each session.
 *
 * The key is `recording.strides`, which must not be mutated. The recordings that a session yields
 * after Stop share that array, so a result from the recovery countdown serves the final recording.
 */
export function createRecordingCache<Result>(): RecordingCache<Result> {
    const entries = new WeakMap<StrideEvent[], { dependencies: unknown[]; result: Result }>();

    return (recording, dependencies, compute) => {
        const entry = entries.get(recording.strides);
        if (entry && isEqual(entry.dependencies, dependencies)) {
            return entry.result;
        }
        const result = compute();
        entries.set(recording.strides, { dependencies, result });
        return result;
    };
}
