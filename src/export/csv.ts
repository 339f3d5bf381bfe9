import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { unparse } from 'papaparse';

import { i18n, type UnitFormat } from '@/locale';
import { FURLONG_M } from '@/metrics/constants';
import { roundTo } from '@/metrics/rounding';
import type { TextFile } from '@/services/sharing/types';

import { createFileName } from './file-name';

dayjs.extend(utc);

/** Without a byte order mark, Excel reads UTF-8 as the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/**
 * Text that a spreadsheet would evaluate as a formula, or convert to a number or date (`007`, `3/4`).
 * The values of `formatLocalTime` are meant to be converted, and do not match.
 */
const CONVERTIBLE_TEXT = /^[\t\r]|^\s*[=+\-@]|^(?!\d{4}-\d\d-\d\d )[\d\s.,:/%-]+$/;

/** A missing value is `null` or `undefined`, and becomes an empty cell. */
export type Column<Row> = [
    header: string,
    getCell: (row: Row) => string | number | null | undefined,
];

/** Converts SI values to the numbers of one unit system, and names its units for the headers. */
export interface CsvUnits {
    labels: Record<'speedUnit' | 'distanceUnit' | 'lengthUnit' | 'temperatureUnit', string>;
    convertSpeed: (speedMs: number | null) => number | null;
    convertDistance: (distanceM: number | null) => number | null;
    convertLength: (lengthM: number | null) => number | null;
    convertTemperature: (tempC: number | null) => number | null;
}

function createConverter(
    convertValue: (value: number) => number,
    fractionDigits: number,
): (value: number | null) => number | null {
    return (value) => (value === null ? null : roundTo(convertValue(value), fractionDigits));
}

export function createCsvUnits(format: UnitFormat): CsvUnits {
    const isMetric = format.units === 'metric';
    return {
        labels: {
            speedUnit: format.speedUnit,
            lengthUnit: format.lengthUnit,
            distanceUnit: i18n.t(isMetric ? 'units.metres' : 'units.furlongs'),
            temperatureUnit: i18n.t(isMetric ? 'units.celsius' : 'units.fahrenheit'),
        },
        convertSpeed: createConverter(format.convertSpeed, 1),
        convertLength: createConverter(format.convertLength, 2),
        convertDistance: isMetric
            ? createConverter((distanceM) => distanceM, 1)
            : createConverter((distanceM) => distanceM / FURLONG_M, 3),
        convertTemperature: createConverter(format.convertTemperature, 1),
    };
}

/** `2027-01-10 06:04:00` at `utcOffsetMinutes`, which spreadsheets read as a date and time. */
export function formatLocalTime(instant: string | number, utcOffsetMinutes: number): string {
    return dayjs.utc(instant).add(utcOffsetMinutes, 'minute').format('YYYY-MM-DD HH:mm:ss');
}

export function createCsvFile<Row>(
    fileNameStem: string,
    columns: Column<Row>[],
    rows: readonly Row[],
): TextFile {
    const csv = unparse(
        {
            fields: columns.map(([header]) => header),
            data: rows.map((row) => columns.map(([, getCell]) => getCell(row))),
        },
        { escapeFormulae: CONVERTIBLE_TEXT, quotes: (cell) => typeof cell === 'string' },
    );
    return {
        fileName: createFileName(fileNameStem, 'csv'),
        mimeType: 'text/csv',
        content: BYTE_ORDER_MARK + csv,
    };
}
