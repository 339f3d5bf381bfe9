import { i18n, type UnitFormat } from '@/locale';
import { roundTo } from '@/metrics/rounding';
import type { Sample } from '@/metrics/types';
import type { TextFile } from '@/services/sharing/types';

import { createCsvFile, createCsvUnits, formatLocalTime, type Column } from './csv';
import { COORDINATE_FRACTION_DIGITS, getFileNameStem, type SessionExport } from './session-export';

/** One row for each second of the work and its recovery. */
export function createSessionCsv(sessionExport: SessionExport, format: UnitFormat): TextFile {
    const { session, horseName, range, samples } = sessionExport;
    const t = i18n.getFixedT(null, 'history', 'export');
    const { labels, convertDistance, convertSpeed, convertLength } = createCsvUnits(format);
    const startEpochMs = Date.parse(session.startedAt);
    const phases = { work: t('phase.work'), recovery: t('phase.recovery') };
    const columns: Column<Sample>[] = [
        [t('column.horse'), () => horseName],
        [
            t('column.time'),
            ({ timeMs }) => formatLocalTime(startEpochMs + timeMs, session.utcOffsetMinutes),
        ],
        [t('column.elapsed'), ({ timeMs }) => (timeMs - range.startTimeMs) / 1000],
        [
            t('column.phase'),
            ({ timeMs }) => (timeMs <= range.endTimeMs ? phases.work : phases.recovery),
        ],
        [t('column.latitude'), ({ lat }) => roundTo(lat, COORDINATE_FRACTION_DIGITS)],
        [t('column.longitude'), ({ lon }) => roundTo(lon, COORDINATE_FRACTION_DIGITS)],
        [t('column.distance', labels), ({ distanceM }) => convertDistance(distanceM)],
        [t('column.speed', labels), ({ speedMs }) => convertSpeed(speedMs)],
        [t('column.heartRate'), ({ hr }) => hr],
        [t('column.strideLength', labels), ({ strideLenM }) => convertLength(strideLenM)],
        [t('column.strideRate'), ({ strideRateHz }) => strideRateHz],
    ];
    return createCsvFile(getFileNameStem(sessionExport), columns, samples);
}
