import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Session, SessionDetails } from '@/api/types';
import { useSessionDetails } from '@/hooks/use-session-details';
import { buildSamples, getCountedRange } from '@/metrics/samples';
import type { Effort, Sample, TimeRange } from '@/metrics/types';

export interface SessionTrace extends SessionDetails {
    /** From Start to Stop, or the trim. */
    range: TimeRange;
    /** Within `range`. */
    samples: Sample[];
    /** Continues through recovery. */
    allSamples: Sample[];
    fastestEffort: Effort | null;
}

export function filterByTime<Item extends { timeMs: number }>(
    items: Item[],
    range: TimeRange,
): Item[] {
    return items.filter(({ timeMs }) => timeMs >= range.startTimeMs && timeMs <= range.endTimeMs);
}

/** Loads a session's details and derives its samples. `trace` is `null` until they have loaded. */
export function useSessionTrace(session: Session | null): {
    query: UseQueryResult;
    trace: SessionTrace | null;
} {
    const query = useSessionDetails(session?.id);
    const details = query.data;
    const trim = session?.trim ?? null;
    const trace = useMemo(() => {
        if (!details) return null;
        const { efforts, fastestEffortIndex } = details.breakdown;
        const range = getCountedRange(details.recording, trim);
        const allSamples = buildSamples(details.recording, trim);
        const fastestEffort = fastestEffortIndex === null ? null : efforts[fastestEffortIndex];
        return {
            ...details,
            range,
            allSamples,
            samples: filterByTime(allSamples, range),
            fastestEffort,
        };
    }, [details, trim]);
    return { query, trace };
}
