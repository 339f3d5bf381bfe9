import type { HrvReading, Session } from '@/api/types';
import type { RecentHistory } from '@/storage/recent-history';

import { NO_RECORDS, useRecord } from './use-records';
import { useRepositorySelector } from './use-stable-context';

const EMPTY_HISTORY: RecentHistory = { workload: [], hrvReadings: [] };
const NO_HISTORIES: ReadonlyMap<string, RecentHistory> = new Map();

/** False until the first sync ends. Figures computed from part of a history would be wrong. */
export function useIsHistoryComplete(): boolean {
    return useRepositorySelector(
        (repository) => repository.getServerRecords().getMetadata().isHistoryComplete,
        false,
    );
}

export function useSession(id: string | null | undefined): Session | null {
    return useRecord('sessions', id);
}

/** Lists the horse's sessions, oldest first. */
export function useHorseSessions(horseId: string): Session[] {
    return useRepositorySelector((repository) => repository.getHorseSessions(horseId), NO_RECORDS);
}

/** Lists every horse's sessions of `localDate`, oldest first. */
export function useSessionsOfDate(localDate: string): Session[] {
    return useRepositorySelector(
        (repository) => repository.getSessionsOfDate(localDate),
        NO_RECORDS,
    );
}

/** Lists the horse's readings, oldest first. */
export function useHrvReadings(horseId: string): HrvReading[] {
    return useRepositorySelector((repository) => repository.getHrvReadings(horseId), NO_RECORDS);
}

export function useRecentHistory(horseId: string): RecentHistory {
    return useRepositorySelector(
        (repository) => repository.getRecentHistory(horseId),
        EMPTY_HISTORY,
    );
}

/**
 * Maps each horse's id to its recent history. The map is empty during the first sync, whose every page
 * would otherwise rebuild all of them.
 */
export function useRecentHistories(): ReadonlyMap<string, RecentHistory> {
    const isHistoryComplete = useIsHistoryComplete();
    return useRepositorySelector(
        (repository) => (isHistoryComplete ? repository.getRecentHistories() : NO_HISTORIES),
        NO_HISTORIES,
    );
}
