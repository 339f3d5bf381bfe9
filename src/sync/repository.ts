import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

import type { HrvReading, Session, Stable } from '@/api/types';
import { addDays } from '@/metrics/dates';
import type { WorkloadRow } from '@/metrics/types';
import { createEmitter } from '@/services/emitter';
import type { Unsubscribe } from '@/services/types';
import { getMonth } from '@/storage/history-collection';
import { RECENT_HRV_DAYS, type RecentHistory, selectWorkloadRows } from '@/storage/recent-history';
import {
    HISTORY_SORT_KEYS,
    type HistoryResource,
    type ListResource,
    type RecordTypes,
    type Resource,
} from '@/storage/resources';
import type { ScopedStorage } from '@/storage/scopes';
import {
    deleteServerRecords,
    openServerRecords,
    type ServerRecords,
} from '@/storage/server-records';

import { openOutbox, type Outbox } from './outbox';
import type { OutboxEntry } from './outbox-entry';
import { applyEntry } from './overlay';
import { createSelectorCache } from './selector-cache';

/**
 * One stable's data as the user sees it: the server's records with the outbox applied on top. Each
 * result keeps its reference until its content changes, and must not be mutated.
 */
export interface Repository {
    subscribe(listener: () => void): Unsubscribe;
    getStable(): Stable | null;
    get<Name extends Resource>(resource: Name, id: string): RecordTypes[Name] | null;
    /** Lists the records by name, where they have one. */
    list<Name extends ListResource>(resource: Name): RecordTypes[Name][];
    getHorseSessions(horseId: string): Session[];
    getSessionsOfDate(localDate: string): Session[];
    getHrvReadings(horseId: string): HrvReading[];
    getRecentHistory(horseId: string): RecentHistory;
    getRecentHistories(): ReadonlyMap<string, RecentHistory>;

    outbox: Outbox;
    getServerRecords(): ServerRecords;
    /** Runs `update`, then notifies the subscribers, also when it throws after a partial write. */
    updateServerRecords(update: (records: ServerRecords) => void): void;
    /** Removes the server records and cached details, never the outbox. */
    clearServerRecords(): void;
}

export function openRepository(storage: ScopedStorage, getToday: () => string): Repository {
    const changeEmitter = createEmitter();
    const { select, invalidate } = createSelectorCache();
    const outbox = openOutbox(storage.getStore('outbox'), notifyChange);
    let records = openServerRecords(storage, getToday);

    function notifyChange(): void {
        invalidate();
        changeEmitter.emit();
    }

    function getEntriesById(resource: Resource): Map<string, OutboxEntry> {
        return select(`entries:${resource}`, () => {
            const entries = outbox.list().filter((entry) => entry.resource === resource);
            return new Map(entries.map((entry) => [entry.recordId, entry]));
        });
    }

    function get<Name extends Resource>(resource: Name, id: string): RecordTypes[Name] | null {
        const entry = getEntriesById(resource).get(id) ?? null;
        return applyEntry(records.collections[resource].get(id), entry);
    }

    function listPending<Name extends Resource>(resource: Name): RecordTypes[Name][] {
        return select(`pending:${resource}`, () =>
            compact([...getEntriesById(resource).keys()].map((id) => get(resource, id))),
        );
    }

    function list<Name extends ListResource>(resource: Name): RecordTypes[Name][] {
        return select(resource, () => {
            const entries = getEntriesById(resource);
            const unchanged = records.lists[resource].list().filter(({ id }) => !entries.has(id));
            return sortBy([...unchanged, ...listPending(resource)], getSortName, 'id');
        });
    }

    /** Lists the horse's server records of `months`, followed by all of its pending records. */
    function listHistory<Name extends HistoryResource>(
        resource: Name,
        horseId: string,
        isMonthIncluded: (month: string) => boolean = () => true,
    ): RecordTypes[Name][] {
        const collection = records.histories[resource];
        const entries = getEntriesById(resource);
        const unchanged = collection
            .listMonths(horseId)
            .filter(isMonthIncluded)
            .flatMap((month) => collection.listByMonth(horseId, month))
            .filter(({ id }) => !entries.has(id));
        return [...unchanged, ...listPending(resource).filter((item) => item.horseId === horseId)];
    }

    function getHorseSessions(horseId: string): Session[] {
        return select(`sessions:${horseId}`, () =>
            sortBy(listHistory('sessions', horseId), HISTORY_SORT_KEYS.sessions),
        );
    }

    function listHrvReadings(horseId: string, firstMonth: string): HrvReading[] {
        return select(`hrvReadings:${horseId}:${firstMonth}`, () => {
            // A pending reading comes last, and so replaces the reading of its date.
            const readings = listHistory('hrvReadings', horseId, (month) => month >= firstMonth);
            const readingsByDate = keyBy(readings, 'date');
            return Object.keys(readingsByDate)
                .sort()
                .map((date) => readingsByDate[date]);
        });
    }

    function getWorkload(horseId: string): WorkloadRow[] {
        const hasPendingSession =
            listPending('sessions').some((session) => session.horseId === horseId) ||
            [...getEntriesById('sessions').keys()].some(
                (id) => records.histories.sessions.get(id)?.horseId === horseId,
            );
        return hasPendingSession
            ? selectWorkloadRows(getHorseSessions(horseId), getToday())
            : records.workloads.get(horseId);
    }

    function getRecentHistory(horseId: string): RecentHistory {
        const firstMonth = select('hrvMonth', () =>
            getMonth(addDays(getToday(), -RECENT_HRV_DAYS)),
        );
        return select(`recentHistory:${horseId}`, () => ({
            workload: getWorkload(horseId),
            hrvReadings: listHrvReadings(horseId, firstMonth),
        }));
    }

    return {
        subscribe: changeEmitter.subscribe,
        get,
        list,
        getHorseSessions,
        getRecentHistory,
        getStable: () =>
            select('stable', () => {
                const { stable } = records.getMetadata();
                return stable && applyEntry(stable, outbox.find('stables', stable.id));
            }),
        getSessionsOfDate: (localDate) =>
            select(`sessionsOfDate:${localDate}`, () => {
                const sessions = list('horses').flatMap(({ id }) =>
                    listHistory('sessions', id, (month) => month === getMonth(localDate)),
                );
                const sessionsOfDate = sessions.filter((item) => item.localDate === localDate);
                return sortBy(sessionsOfDate, HISTORY_SORT_KEYS.sessions);
            }),
        getHrvReadings: (horseId) => listHrvReadings(horseId, ''),
        getRecentHistories: () =>
            select(
                'recentHistories',
                () => new Map(list('horses').map(({ id }) => [id, getRecentHistory(id)])),
            ),

        outbox,
        getServerRecords: () => records,
        updateServerRecords(update) {
            try {
                update(records);
            } finally {
                notifyChange();
            }
        },
        clearServerRecords() {
            deleteServerRecords(storage);
            records = openServerRecords(storage, getToday);
            notifyChange();
        },
    };
}

function getSortName(record: object): string {
    return 'name' in record ? String(record.name).toLowerCase() : '';
}
