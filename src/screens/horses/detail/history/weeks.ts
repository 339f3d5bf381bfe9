import sumBy from 'lodash/sumBy';

import type { Session } from '@/api/types';
import { addDays, DAYS_PER_WEEK, getDayNumber } from '@/metrics/dates';
import { getSessionLoad, isLoadIncomplete } from '@/metrics/load';
import { CONSECUTIVE_SESSION_COUNT, getSymmetryFlag } from '@/metrics/strides/symmetry-flag';

import type { Figure } from '../figures';

/** Day number 0, 1970-01-01, is a Thursday. */
const EPOCH_DAYS_AFTER_MONDAY = 3;

export interface Week {
    /** The date of its Monday. */
    startDate: string;
    /** Newest first. */
    sessions: Session[];
}

export function getWeekStartDate(date: string): string {
    return addDays(date, -((getDayNumber(date) + EPOCH_DAYS_AFTER_MONDAY) % DAYS_PER_WEEK));
}

/** `sessions` are oldest first, and the result is newest first. */
export function groupByWeek(sessions: readonly Session[]): Week[] {
    const weeks = new Map<string, Week>();
    for (const session of sessions) {
        const startDate = getWeekStartDate(session.localDate);
        const week = weeks.get(startDate) ?? { startDate, sessions: [] };
        week.sessions.unshift(session);
        weeks.set(startDate, week);
    }
    return [...weeks.values()].sort((a, b) => (a.startDate < b.startDate ? 1 : -1));
}

/** Returns 0 without `sessions`, and `null` when none of them has a load. */
export function sumLoads(sessions: readonly Session[]): Figure | null {
    const loads = sessions.map(getSessionLoad);
    if (loads.length > 0 && loads.every((load) => load === null)) return null;
    const isIncomplete = loads.includes(null) || sessions.some(isLoadIncomplete);
    return { value: sumBy(loads, (load) => load ?? 0), caveat: isIncomplete ? 'incomplete' : null };
}

/**
 * The ids of the sessions that raised a symmetry flag. `sessions` are oldest first. In an incomplete
 * history, adjacent sessions need not be consecutive, so each is assessed alone.
 */
export function findUnevenSessionIds(
    sessions: readonly Session[],
    isHistoryComplete: boolean,
): Set<string> {
    const sequenceLength = isHistoryComplete ? CONSECUTIVE_SESSION_COUNT : 1;
    const ids = new Set<string>();
    const indexHistory: number[] = [];
    for (const { id, metrics } of sessions) {
        if (metrics.symmetryIndex === null) continue;
        indexHistory.push(metrics.symmetryIndex);
        if (getSymmetryFlag(indexHistory.slice(-sequenceLength))) ids.add(id);
    }
    return ids;
}
