import type { Session } from '@/api/types';
import { useRepositorySelector } from '@/hooks/use-stable-context';
import { useToday } from '@/hooks/use-today';
import { addDays } from '@/metrics/dates';

const MAX_AGE_DAYS = 28;

/** The latest recent session on the track that has a fast effort, and so a trace of the track. */
export function useLatestTrackSession(trackId: string | null): Session | null {
    const today = useToday();
    return useRepositorySelector((repository) => {
        if (trackId === null) return null;
        for (let ageDays = 0; ageDays <= MAX_AGE_DAYS; ageDays++) {
            const session = repository
                .getSessionsOfDate(addDays(today, -ageDays))
                .findLast(
                    (other) =>
                        other.trackId === trackId && other.metrics.fastestEffortDistanceM !== null,
                );
            if (session) return session;
        }
        return null;
    }, null);
}
