import type { Session, Track } from '@/api/types';
import { i18n, type UnitFormat } from '@/locale';
import { BEST_DISTANCES_M, HEADLINE_DISTANCE_M, RECOVERY_KEYS } from '@/metrics/constants';
import { REFERENCE_SPEED_MS } from '@/metrics/fitness';
import { getSessionLoad, isLoadIncomplete } from '@/metrics/load';
import { roundTo } from '@/metrics/rounding';
import { findTimedDistance } from '@/metrics/timed-distances';
import type { TimedDistance } from '@/metrics/types';
import type { TextFile } from '@/services/sharing/types';

import { createCsvFile, createCsvUnits, formatLocalTime, type Column } from './csv';

interface HistoryExport {
    horseName: string;
    sessions: readonly Session[];
    tracks: readonly Track[];
    today: string;
}

const t = i18n.getFixedT(null, 'history', 'export');

function formatBoolean(value: boolean): string {
    return t(value ? 'yes' : 'no');
}

/** Times are in tenths, as on screen: the measurement does not support hundredths. */
function roundTime(timeS: number | undefined): number | null {
    return roundTo(timeS ?? null, 1);
}

function createDescriptionColumns({ horseName, tracks }: HistoryExport): Column<Session>[] {
    const findTrack = ({ trackId }: Session): Track | undefined =>
        tracks.find(({ id }) => id === trackId);
    return [
        [t('column.horse'), () => horseName],
        [
            t('column.start'),
            ({ startedAt, trim, utcOffsetMinutes }) =>
                formatLocalTime(Date.parse(startedAt) + (trim?.startTimeMs ?? 0), utcOffsetMinutes),
        ],
        [t('column.workType'), ({ workType }) => i18n.t(`workType.${workType}`)],
        [t('column.entryMethod'), ({ entryMethod }) => t(`entryMethod.${entryMethod}`)],
        [t('column.rider'), ({ riderName }) => riderName],
        [t('column.track'), (session) => findTrack(session)?.name],
        [
            t('column.surface'),
            (session) => {
                const track = findTrack(session);
                return track && i18n.t(`surface.${track.surface}`);
            },
        ],
        [
            t('column.going'),
            ({ trackCondition }) => trackCondition && i18n.t(`going.${trackCondition}`),
        ],
    ];
}

function createTimeColumns(format: UnitFormat): Column<Session>[] {
    const closingDistanceM = HEADLINE_DISTANCE_M[format.units];
    const distance = format.formatDistance(closingDistanceM);
    const findClosingTime = ({ metrics }: Session): TimedDistance | null =>
        findTimedDistance(metrics.closingTimes, closingDistanceM);
    return [
        [
            t('column.closingTime', { distance }),
            (session) => roundTime(findClosingTime(session)?.rawS),
        ],
        [
            t('column.adjustedClosingTime', { distance }),
            (session) =>
                session.weatherStatus === 'adjusted'
                    ? roundTime(findClosingTime(session)?.adjustedS)
                    : null,
        ],
        [
            t('column.isEstimated', { distance }),
            (session) => {
                const time = findClosingTime(session);
                return time && formatBoolean(time.isEstimated);
            },
        ],
        ...BEST_DISTANCES_M[format.units].map((distanceM): Column<Session> => [
            t('column.best', { distance: format.formatDistance(distanceM) }),
            ({ metrics }) => roundTime(findTimedDistance(metrics.bests, distanceM)?.rawS),
        ]),
    ];
}

function createFigureColumns(format: UnitFormat): Column<Session>[] {
    const { labels, convertDistance, convertSpeed, convertLength, convertTemperature } =
        createCsvUnits(format);
    return [
        [t('column.duration'), ({ metrics }) => Math.round(metrics.durationMs / 1000)],
        [t('column.distance', labels), ({ metrics }) => convertDistance(metrics.distanceM)],
        [t('column.fastWork', labels), ({ metrics }) => convertDistance(metrics.fastWorkDistanceM)],
        [t('column.topSpeed', labels), ({ metrics }) => convertSpeed(metrics.topSpeedMs)],
        ...createTimeColumns(format),
        [t('column.peakHr'), ({ metrics }) => metrics.peakHr],
        ...RECOVERY_KEYS.map((key): Column<Session> => [
            t('column.recoveryHr', { time: i18n.t(`recoveryChart.${key}`) }),
            ({ metrics }) => metrics.recoveryHr[key],
        ]),
        [t('column.recoveryScore'), ({ metrics }) => metrics.recoveryScore],
        [t('column.v200', labels), ({ metrics }) => convertSpeed(metrics.v200Ms)],
        [
            t('column.referenceStride', {
                ...labels,
                speed: format.formatSpeed(REFERENCE_SPEED_MS),
            }),
            ({ metrics }) => convertLength(metrics.strideLengthAt15M),
        ],
        [t('column.symmetry'), ({ metrics }) => roundTo(metrics.symmetryIndex, 1)],
        [t('column.load'), (session) => roundTo(getSessionLoad(session), 1)],
        [t('column.isLoadIncomplete'), (session) => formatBoolean(isLoadIncomplete(session))],
        [
            t('column.temperature', labels),
            ({ weather }) => convertTemperature(weather?.tempC ?? null),
        ],
        [t('column.windSpeed', labels), ({ weather }) => convertSpeed(weather?.windMs ?? null)],
        [t('column.windDirection'), ({ weather }) => weather?.windDeg],
    ];
}

/** One row for each of `sessions`, in their order. */
export function createHistoryCsv(historyExport: HistoryExport, format: UnitFormat): TextFile {
    const { horseName, sessions, today } = historyExport;
    const columns: Column<Session>[] = [
        ...createDescriptionColumns(historyExport),
        ...createFigureColumns(format),
        [t('column.notes'), ({ notes }) => notes || null],
    ];
    return createCsvFile(
        `${today} ${t('historyFileName', { name: horseName })}`,
        columns,
        sessions,
    );
}
