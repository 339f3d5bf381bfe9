import round from 'lodash/round';

import type { Session } from '@/api/types';
import { i18n, type UnitFormat } from '@/locale';
import { HEADLINE_DISTANCE_M, RECOVERY_KEYS } from '@/metrics/constants';
import { isFastGallop } from '@/metrics/gallops';
import { getComparableRecoveryScore } from '@/metrics/recovery';
import { findTimedDistance } from '@/metrics/timed-distances';
import type { SessionMetrics, TimedDistance } from '@/metrics/types';

import { getMetricLabel } from '../figure-format';
import {
    createFigure,
    getLoadFigure,
    getTimeFigure,
    judgeChange,
    type Figure,
    type FigureKind,
    type Judgement,
} from '../figures';

const CLOSING_SECTIONAL_COUNTS = [5, 4, 3, 2, 1];

export type Pair<Item> = [Item, Item];

export interface ComparisonRow {
    label: string;
    kind: FigureKind;
    figures: Pair<Figure | null>;
    /** Of the first figure against the second. `neutral` when either is missing or has a caveat. */
    judgement: Judgement;
}

export function mapPair<Item, Result>(
    pair: Pair<Item>,
    mapItem: (item: Item, index: number) => Result,
): Pair<Result> {
    return [mapItem(pair[0], 0), mapItem(pair[1], 1)];
}

/**
 * Resolves `chosenIds` to two distinct sessions. An id that is unset or no longer exists falls back
 * to the latest fast gallop, then to the latest session. `sessions` are oldest first.
 */
export function selectSessions(
    sessions: readonly Session[],
    chosenIds: Pair<string | null>,
): Pair<Session> | null {
    if (sessions.length < 2) return null;
    const chosen = mapPair(chosenIds, (id) => sessions.find((session) => session.id === id));
    const defaults = [
        ...new Set([...sessions.filter(isFastGallop).reverse(), ...[...sessions].reverse()]),
    ];
    const [latest, previous] = defaults.filter((session) => !chosen.includes(session));
    return [chosen[0] ?? latest, chosen[1] ?? (chosen[0] ? latest : previous)];
}

/** Returns no row when neither session has the figure. */
function createRows(
    label: string,
    kind: FigureKind,
    figures: Pair<Figure | null>,
): ComparisonRow[] {
    const [first, second] = figures;
    if (first === null && second === null) return [];
    const isComparable = first && second && first.caveat === null && second.caveat === null;
    const judgement = isComparable ? judgeChange(kind, first.value - second.value) : 'neutral';
    return [{ label, kind, figures, judgement }];
}

/** Marks `figure` when `session` was not a test of speed. */
function markEasyWork(figure: Figure | null, session: Session): Figure | null {
    return figure?.caveat === null && !isFastGallop(session)
        ? { ...figure, caveat: 'easy' }
        : figure;
}

function getFigures(
    sessions: Pair<Session>,
    getValue: (metrics: SessionMetrics) => number | null,
): Pair<Figure | null> {
    return mapPair(sessions, ({ metrics }) => createFigure(getValue(metrics)));
}

/** The distance of the fastest effort, or else of the session, to the nearest 10 m. */
function getWorkDistanceM({ fastestEffortDistanceM, distanceM }: SessionMetrics): number | null {
    const workDistanceM = fastestEffortDistanceM ?? distanceM;
    return workDistanceM === null ? null : round(workDistanceM, -1);
}

export function compareWork(
    sessions: Pair<Session>,
    format: UnitFormat,
    isAdjusted: boolean,
): ComparisonRow[] {
    const topSpeeds = mapPair(sessions, (session) =>
        markEasyWork(createFigure(session.metrics.topSpeedMs), session),
    );
    const closingTimes = mapPair(sessions, (session) => {
        const time = findTimedDistance(
            session.metrics.closingTimes,
            HEADLINE_DISTANCE_M[format.units],
        );
        return markEasyWork(getTimeFigure(time, session, isAdjusted), session);
    });
    const figuresByMetric = [
        ['topSpeed', topSpeeds],
        ['closingTime', closingTimes],
        ['fastWork', getFigures(sessions, (metrics) => metrics.fastWorkDistanceM)],
        ['v200', getFigures(sessions, (metrics) => metrics.v200Ms)],
        ['strideLength', getFigures(sessions, (metrics) => metrics.strideLengthAt15M)],
        ['symmetry', getFigures(sessions, (metrics) => metrics.symmetryIndex)],
        ['load', mapPair(sessions, getLoadFigure)],
    ] as const;
    return [
        ...createRows(
            i18n.t('history:compare.effortDistance'),
            'distance',
            getFigures(sessions, getWorkDistanceM),
        ),
        ...figuresByMetric.flatMap(([metric, figures]) =>
            createRows(getMetricLabel(metric, format), metric, figures),
        ),
    ];
}

export function compareRecovery(sessions: Pair<Session>): ComparisonRow[] {
    const scores = mapPair(sessions, ({ metrics }) =>
        createFigure(
            metrics.recoveryScore,
            getComparableRecoveryScore(metrics) === null ? 'easy' : null,
        ),
    );
    return [
        ...createRows(i18n.t('history:compare.recoveryScore'), 'recovery', scores),
        ...createRows(
            i18n.t('history:compare.peakHr'),
            'heartRate',
            getFigures(sessions, (metrics) => metrics.peakHr),
        ),
        ...RECOVERY_KEYS.flatMap((key) =>
            createRows(
                i18n.t('history:compare.heartRateAfter', { time: i18n.t(`recoveryChart.${key}`) }),
                'heartRate',
                getFigures(sessions, (metrics) => metrics.recoveryHr[key]),
            ),
        ),
    ];
}

/** `closingTimes` are those of each session's fastest effort. */
export function compareClosingTimes(
    sessions: Pair<Session>,
    closingTimes: Pair<TimedDistance[]>,
    format: UnitFormat,
    isAdjusted: boolean,
): ComparisonRow[] {
    return CLOSING_SECTIONAL_COUNTS.flatMap((sectionalCount) => {
        const distanceM = sectionalCount * format.sectionalLengthM;
        const figures = mapPair(sessions, (session, index) => {
            const time = findTimedDistance(closingTimes[index], distanceM);
            return markEasyWork(getTimeFigure(time, session, isAdjusted), session);
        });
        const distance = format.formatDistance(distanceM);
        return createRows(
            i18n.t('history:figure.closingTime', { distance }),
            'closingTime',
            figures,
        );
    });
}
