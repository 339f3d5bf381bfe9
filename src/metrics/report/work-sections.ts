/** The sections that list what was done. Each takes its sessions oldest first. */

import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { addDays, DAYS_PER_WEEK, getDayNumber } from '../dates';
import type { DateRange, LoadSection, NotesSection, ReportSession } from './types';

/** A longer range is charted by week. */
const MAX_DAILY_INTERVAL_COUNT = 31;
const MAX_NOTE_COUNT = 10;

export function countDays({ from, to }: DateRange): number {
    return getDayNumber(to) - getDayNumber(from) + 1;
}

/** Weeks count back from the last day, so that only the first one can be short. */
function listIntervalDates(range: DateRange): string[][] {
    const dates = times(countDays(range), (index) => addDays(range.to, -index));
    const dayCount = dates.length > MAX_DAILY_INTERVAL_COUNT ? DAYS_PER_WEEK : 1;
    return chunk(dates, dayCount)
        .map((intervalDates) => intervalDates.reverse())
        .reverse();
}

export function buildLoadSection(
    sessions: readonly ReportSession[],
    range: DateRange,
): LoadSection {
    const sessionsByDate = groupBy(sessions, 'localDate');
    const distancesM = sessions.flatMap(({ metrics }) => metrics.distanceM ?? []);
    return {
        kind: 'load',
        sessionCount: sessions.length,
        measuredSessionCount: distancesM.length,
        trainingDayCount: Object.keys(sessionsByDate).length,
        distanceM: distancesM.length > 0 ? Math.round(sum(distancesM)) : null,
        intervals: listIntervalDates(range).map((dates) => ({
            startDate: dates[0],
            dayCount: dates.length,
            durationMs: sumBy(
                dates.flatMap((date) => sessionsByDate[date] ?? []),
                ({ metrics }) => metrics.durationMs,
            ),
        })),
    };
}

export function buildNotesSection(sessions: readonly ReportSession[]): NotesSection {
    const notes = sessions
        .map(({ localDate, notes: text }) => ({ date: localDate, text: text.trim() }))
        .filter(({ text }) => text !== '');
    return {
        kind: 'notes',
        totalCount: notes.length,
        notes: notes.slice(-MAX_NOTE_COUNT).reverse(),
    };
}
