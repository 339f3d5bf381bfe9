import { getLoadSeries, type LoadDay } from '@/metrics/acwr';
import { addDays } from '@/metrics/dates';
import { getSessionLoad } from '@/metrics/load';
import type { DailyHrv, HistorySession } from '@/metrics/types';

const CHART_DAY_COUNT = 28;

export interface ReadinessDay extends LoadDay {
    rmssdMs: number | null;
}

/** The last four weeks, oldest first. The charts use a day's index as its x. */
export function buildReadinessDays(
    sessions: readonly HistorySession[],
    readings: readonly DailyHrv[],
    today: string,
): ReadinessDay[] {
    const firstDate = addDays(today, 1 - CHART_DAY_COUNT);
    const rmssdByDate = new Map(
        readings
            .filter(({ date }) => date >= firstDate)
            .map(({ date, rmssdMs }) => [date, rmssdMs]),
    );
    const loads = sessions.map((session) => ({
        localDate: session.localDate,
        load: getSessionLoad(session),
    }));
    return getLoadSeries(loads, today, CHART_DAY_COUNT).map((day) => ({
        ...day,
        rmssdMs: rmssdByDate.get(day.date) ?? null,
    }));
}
