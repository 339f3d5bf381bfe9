import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import type { Session, Track } from '@/api/types';
import { HEADLINE_DISTANCE_M } from '@/metrics/constants';
import { addDays, DAYS_PER_WEEK, getDayNumber } from '@/metrics/dates';
import { isFastGallop } from '@/metrics/gallops';
import { assessTrend } from '@/metrics/report/assess-trend';
import { CONSECUTIVE_SESSION_THRESHOLD_PERCENT } from '@/metrics/strides/symmetry-flag';
import { findTimedDistance } from '@/metrics/timed-distances';
import {
    fitTrendLine,
    getSessionTrendValue,
    type TrendLine,
    type TrendMetric,
    type TrendOptions,
} from '@/metrics/trends';
import type { DailyHrv } from '@/metrics/types';

import {
    createFigure,
    FIGURE_MEANINGS,
    getTimeFigure,
    judgeChange,
    type Figure,
    type Judgement,
} from '../figures';
import { sumLoads } from '../history/weeks';

/** What one entry of each metric's trend is. */
export const TREND_SOURCES = {
    topSpeed: 'gallops',
    closingTime: 'gallops',
    recovery: 'sessions',
    v200: 'sessions',
    strideLength: 'sessions',
    symmetry: 'sessions',
    load: 'weeks',
    fastWork: 'weeks',
    hrv: 'readings',
} as const satisfies Record<TrendMetric, string>;

export interface TrendHistory {
    /** Oldest first. */
    sessions: readonly Session[];
    /** Oldest first. */
    hrvReadings: readonly DailyHrv[];
    tracks: readonly Track[];
}

export interface TrendQuery extends TrendOptions {
    metric: TrendMetric;
    dayCount: number;
    /** `null` selects every surface. */
    surface: Track['surface'] | null;
    today: string;
}

export interface TrendEntry extends Figure {
    /** The last date of a weekly total. */
    date: string;
    session: Session | null;
}

export interface Trend {
    /** Oldest first. */
    entries: TrendEntry[];
    line: TrendLine | null;
    /** `level` is a change within the noise; `neutral` is a clear change of a neutral metric. */
    verdict: Judgement | 'level' | 'insufficient' | 'elevated';
}

export function getStartDate({ today, dayCount }: Pick<TrendQuery, 'today' | 'dayCount'>): string {
    return addDays(today, 1 - dayCount);
}

function getSessionFigure(
    session: Session,
    metric: Exclude<TrendMetric, 'hrv'>,
    options: TrendOptions,
): Figure | null {
    if (TREND_SOURCES[metric] === 'gallops' && !isFastGallop(session)) return null;
    if (metric !== 'closingTime')
        return createFigure(getSessionTrendValue(session, metric, options));
    const time = findTimedDistance(
        session.metrics.closingTimes,
        HEADLINE_DISTANCE_M[options.units],
    );
    return getTimeFigure(time, session, options.isAdjusted);
}

/** Returns 0 without `sessions`, and `null` when none of them measured speed. */
function sumFastWork(sessions: readonly Session[]): Figure | null {
    const distancesM = sessions.map(({ metrics }) => metrics.fastWorkDistanceM);
    if (distancesM.length > 0 && distancesM.every((distanceM) => distanceM === null)) return null;
    return createFigure(sumBy(distancesM, (distanceM) => distanceM ?? 0));
}

/**
 * Totals of 7 days, counted back from today, or from yesterday while today has no session: an
 * unfinished day or week would read as a fall.
 */
function listWeekEntries(
    sessions: readonly Session[],
    allSessions: readonly Session[],
    { metric, dayCount, today }: TrendQuery,
): TrendEntry[] {
    if (sessions.length === 0) return [];
    const hasWorkedToday = allSessions.some(({ localDate }) => localDate === today);
    const endDate = hasWorkedToday ? today : addDays(today, -1);
    const endDay = getDayNumber(endDate);
    const historyDayCount = endDay - getDayNumber(allSessions[0].localDate) + 1;
    const weekCount = Math.min(
        Math.floor(dayCount / DAYS_PER_WEEK),
        Math.ceil(historyDayCount / DAYS_PER_WEEK),
    );
    const weeks = times(weekCount, (): Session[] => []);
    for (const session of sessions) {
        weeks[Math.floor((endDay - getDayNumber(session.localDate)) / DAYS_PER_WEEK)]?.push(
            session,
        );
    }
    const entries = weeks.flatMap((weekSessions, index): TrendEntry[] => {
        const figure = metric === 'load' ? sumLoads(weekSessions) : sumFastWork(weekSessions);
        if (figure === null) return [];
        const isPartial = (index + 1) * DAYS_PER_WEEK > historyDayCount;
        const date = addDays(endDate, -index * DAYS_PER_WEEK);
        const caveat = isPartial ? 'partialWeek' : figure.caveat;
        return [{ value: figure.value, caveat, date, session: null }];
    });
    return entries.reverse();
}

function listEntries(history: TrendHistory, query: TrendQuery): TrendEntry[] {
    const { metric, surface, today } = query;
    const startDate = getStartDate(query);
    const isInPeriod = (date: string): boolean => date >= startDate && date <= today;
    if (metric === 'hrv') {
        return history.hrvReadings
            .filter(({ date }) => isInPeriod(date))
            .map(({ date, rmssdMs }) => ({ date, value: rmssdMs, caveat: null, session: null }));
    }

    const trackIds = new Set<string | null>(
        history.tracks.filter((track) => track.surface === surface).map(({ id }) => id),
    );
    const sessions = history.sessions.filter(
        ({ localDate, trackId }) =>
            isInPeriod(localDate) && (surface === null || trackIds.has(trackId)),
    );
    if (TREND_SOURCES[metric] === 'weeks')
        return listWeekEntries(sessions, history.sessions, query);
    return sessions.flatMap((session) => {
        const figure = getSessionFigure(session, metric, query);
        return figure === null ? [] : { ...figure, date: session.localDate, session };
    });
}

function fitEntries(entries: TrendEntry[], metric: TrendMetric): Omit<Trend, 'entries'> {
    const points = entries.filter(
        ({ caveat }) => caveat !== 'estimated' && caveat !== 'partialWeek',
    );
    const { verdict, line } = assessTrend(points, FIGURE_MEANINGS[metric].minChange);
    if (line === null) return { line: fitTrendLine(points), verdict: 'insufficient' };
    return { line, verdict: verdict === 'level' ? verdict : judgeChange(metric, line.change) };
}

export function buildTrend(history: TrendHistory, query: TrendQuery): Trend {
    const entries = listEntries(history, query);
    const { line, verdict } = fitEntries(entries, query.metric);
    // A sudden or constant asymmetry has no clear slope, and must not read as reassuring.
    const isElevated =
        query.metric === 'symmetry' &&
        verdict !== 'worse' &&
        (entries.at(-1)?.value ?? 0) > CONSECUTIVE_SESSION_THRESHOLD_PERCENT;
    return { entries, line, verdict: isElevated ? 'elevated' : verdict };
}

/** The distinct surfaces that `sessions` were worked on. */
export function listSurfaces(
    sessions: readonly (Session | null)[],
    tracks: readonly Track[],
): Track['surface'][] {
    const trackIds = new Set(sessions.map((session) => session?.trackId));
    return [...new Set(tracks.filter(({ id }) => trackIds.has(id)).map(({ surface }) => surface))];
}
