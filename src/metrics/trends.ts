import { linearRegression, linearRegressionLine } from 'simple-statistics';

import { HEADLINE_DISTANCE_M } from './constants';
import { addDays, getDayNumber } from './dates';
import { getSessionLoad } from './load';
import { getComparableRecoveryScore } from './recovery';
import { findTimedDistance } from './timed-distances';
import type { HistorySession, UnitSystem } from './types';

export const TREND_METRICS = [
    'topSpeed',
    'closingTime',
    'recovery',
    'v200',
    'strideLength',
    'symmetry',
    'load',
    'fastWork',
    'hrv',
] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

// A smaller change is within the measurement's noise, in Trends, Compare and reports alike.
export const MIN_SPEED_CHANGE_MS = 0.3;
export const MIN_RECOVERY_SCORE_CHANGE = 2;
export const MIN_HEART_RATE_CHANGE_BPM = 3;

const MIN_TREND_POINT_COUNT = 3;

export interface TrendOptions {
    units: UnitSystem;
    isAdjusted: boolean;
}

export interface TrendPoint {
    date: string;
    value: number;
}

export interface TrendLine {
    from: TrendPoint;
    to: TrendPoint;
    /** `to.value - from.value`. */
    change: number;
}

/** The value of `metric` in SI units. HRV comes from readings, not from sessions. */
export function getSessionTrendValue(
    session: HistorySession,
    metric: Exclude<TrendMetric, 'hrv'>,
    { units, isAdjusted }: TrendOptions,
): number | null {
    const { metrics } = session;
    switch (metric) {
        case 'topSpeed':
            return metrics.topSpeedMs;
        case 'closingTime': {
            const time = findTimedDistance(metrics.closingTimes, HEADLINE_DISTANCE_M[units]);
            return time && !time.isEstimated ? time[isAdjusted ? 'adjustedS' : 'rawS'] : null;
        }
        case 'recovery':
            return getComparableRecoveryScore(metrics);
        case 'v200':
            return metrics.v200Ms;
        case 'strideLength':
            return metrics.strideLengthAt15M;
        case 'symmetry':
            return metrics.symmetryIndex;
        case 'load':
            return getSessionLoad(session);
        case 'fastWork':
            return metrics.fastWorkDistanceM;
    }
}

/** The least-squares line from the first to the last date. Needs 3 points on at least 2 dates. */
export function fitTrendLine(points: readonly TrendPoint[]): TrendLine | null {
    if (points.length < MIN_TREND_POINT_COUNT) {
        return null;
    }
    const originDate = points[0].date;
    const originDay = getDayNumber(originDate);
    const pairs = points.map(({ date, value }) => [getDayNumber(date) - originDay, value]);
    const days = pairs.map(([day]) => day);
    const firstDay = Math.min(...days);
    const lastDay = Math.max(...days);
    if (firstDay === lastDay) {
        return null;
    }
    const getValue = linearRegressionLine(linearRegression(pairs));
    const from = { date: addDays(originDate, firstDay), value: getValue(firstDay) };
    const to = { date: addDays(originDate, lastDay), value: getValue(lastDay) };
    return { from, to, change: to.value - from.value };
}
