import type { HrvReading, Session } from '@/api/types';
import { addDays } from '@/metrics/dates';
import { getSessionLoad } from '@/metrics/load';
import type { WorkloadRow } from '@/metrics/types';
import type { KeyValueStore } from '@/services/storage/types';

import { getMonth, type HistoryCollection } from './history-collection';
import { readJson, writeJsonIfPossible } from './json';

/** All that a horse's present state depends on, oldest first. Its size does not grow with history. */
export interface RecentHistory {
    workload: WorkloadRow[];
    hrvReadings: HrvReading[];
}

/** Covers the three days of peaking, their chronic windows, and the 28 days that restart a baseline. */
const RECENT_SESSION_DAYS = 60;
/** The symmetry flag depends on this many assessed sessions, however old they are. */
const ASSESSED_SESSION_COUNT = 3;
/** Covers the 14-day mean of each of the three days that make a horse peaking. */
export const RECENT_HRV_DAYS = 20;

export interface WorkloadCache {
    get(horseId: string): WorkloadRow[];
    /** Must run before the horse's sessions change, so that a crash cannot leave stale rows. */
    invalidate(horseId: string): void;
}

/** Keeps each horse's recent workload rows in `store`, and rebuilds them when they are absent. */
export function createWorkloadCache(
    store: KeyValueStore,
    sessions: Pick<HistoryCollection<Session>, 'listMonths' | 'scanMonth'>,
    getToday: () => string,
): WorkloadCache {
    const rowsByHorse = new Map<string, WorkloadRow[]>();

    function rebuildRows(horseId: string): WorkloadRow[] {
        const today = getToday();
        const firstMonth = getMonth(addDays(today, -RECENT_SESSION_DAYS));
        let scannedSessions: Session[] = [];
        for (const month of sessions.listMonths(horseId).reverse()) {
            const assessedCount = scannedSessions.filter(isAssessed).length;
            if (month < firstMonth && assessedCount >= ASSESSED_SESSION_COUNT) {
                break;
            }
            scannedSessions = [...sessions.scanMonth(horseId, month), ...scannedSessions];
        }
        const rows = selectWorkloadRows(scannedSessions, today);
        writeJsonIfPossible(store, getWorkloadKey(horseId), rows);
        return rows;
    }

    return {
        get(horseId) {
            const rows =
                rowsByHorse.get(horseId) ??
                readJson<WorkloadRow[]>(store, getWorkloadKey(horseId)) ??
                rebuildRows(horseId);
            rowsByHorse.set(horseId, rows);
            return rows;
        },
        invalidate(horseId) {
            store.remove(getWorkloadKey(horseId));
            rowsByHorse.delete(horseId);
        },
    };
}

/** Selects the recent rows from one horse's `sessions`, which are ordered oldest first. */
export function selectWorkloadRows(sessions: Session[], today: string): WorkloadRow[] {
    const firstDate = addDays(today, -RECENT_SESSION_DAYS);
    const lastAssessed = sessions.filter(isAssessed).slice(-ASSESSED_SESSION_COUNT);
    return sessions
        .filter((session) => session.localDate >= firstDate || lastAssessed.includes(session))
        .map((session) => ({
            id: session.id,
            localDate: session.localDate,
            load: getSessionLoad(session),
            peakHr: session.metrics.peakHr,
            recoveryScore: session.metrics.recoveryScore,
            symmetryIndex: session.metrics.symmetryIndex,
            symmetryLimb: session.metrics.symmetryLimb,
        }));
}

function isAssessed(session: Session): boolean {
    return session.metrics.symmetryIndex !== null;
}

function getWorkloadKey(horseId: string): string {
    return `workload:${horseId}`;
}
