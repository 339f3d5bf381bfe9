import type { UseQueryResult } from '@tanstack/react-query';

import { useHorseSessions } from '@/hooks/use-history';
import { useUnitSystem } from '@/hooks/use-preferences';
import { useHorse, useStable, useTracks } from '@/hooks/use-records';
import { useSessionDetails } from '@/hooks/use-session-details';
import { selectSessionsInRange, type SnapshotInput } from '@/metrics/report/build-snapshot';
import { findFastestFinish } from '@/metrics/report/time-sections';
import type { DateRange } from '@/metrics/report/types';

import { createRecordInput } from './record-input';

export interface SnapshotSource {
    /** `null` until a horse is chosen. */
    input: Omit<SnapshotInput, 'sections'> | null;
    /** The download of the sectionals, which are not part of a session's summary. */
    detailsQuery: Pick<UseQueryResult, 'status' | 'refetch'>;
}

export function useSnapshotSource(horseId: string, range: DateRange): SnapshotSource {
    const units = useUnitSystem();
    const sessions = useHorseSessions(horseId);
    const records = {
        stable: useStable(),
        horse: useHorse(horseId),
        tracks: useTracks(),
        sessions,
    };
    const finishSession = findFastestFinish(selectSessionsInRange(sessions, range), units);
    const { data: details, status, refetch } = useSessionDetails(finishSession?.id);
    const recordInput = createRecordInput(records);
    const finishBreakdown = details?.breakdown ?? null;
    return {
        input: recordInput && { ...recordInput, units, range, finishBreakdown },
        detailsQuery: { status, refetch },
    };
}
