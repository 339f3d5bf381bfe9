import {
    formatMeasurement,
    formatNumber,
    formatSignedNumber,
    i18n,
    measureTime,
    type Measurement,
    type UnitFormat,
} from '@/locale';
import { FURLONG_M, HEADLINE_DISTANCE_M } from '@/metrics/constants';
import { roundTo } from '@/metrics/rounding';
import type { TrendMetric } from '@/metrics/trends';

import type { FigureKind } from './figures';

interface FigureScale {
    /** From SI units to `unit`. */
    factor: number;
    fractionDigits: number;
    unit?: string;
}

/** Every `value` and `change` parameter is in SI units. */
export interface FigureFormat extends FigureScale {
    measureValue: (value: number) => Measurement;
    formatValue: (value: number) => string;
    formatChange: (change: number) => string;
    /** Subtracts the values as they are shown, so that the three figures agree. */
    formatDifference: (value: number, otherValue: number) => string;
}

function getScale(kind: FigureKind, format: UnitFormat): FigureScale {
    const isMetric = format.units === 'metric';
    switch (kind) {
        case 'topSpeed':
        case 'v200':
            return { factor: format.convertSpeed(1), fractionDigits: 1, unit: format.speedUnit };
        case 'closingTime':
            return { factor: 1, fractionDigits: 1, unit: i18n.t('units.seconds') };
        case 'strideLength':
            return {
                factor: format.convertLength(1),
                fractionDigits: isMetric ? 2 : 1,
                unit: format.lengthUnit,
            };
        case 'fastWork':
        case 'distance':
            return isMetric
                ? { factor: 1, fractionDigits: 0, unit: i18n.t('units.metres') }
                : { factor: 1 / FURLONG_M, fractionDigits: 1, unit: i18n.t('units.furlongs') };
        case 'symmetry':
            return { factor: 1, fractionDigits: 1, unit: '%' };
        case 'hrv':
            return { factor: 1, fractionDigits: 0, unit: i18n.t('readiness:milliseconds') };
        case 'heartRate':
            return { factor: 1, fractionDigits: 0, unit: i18n.t('units.beatsPerMinute') };
        case 'recovery':
        case 'load':
            return { factor: 1, fractionDigits: 0 };
    }
}

export function createFigureFormat(kind: FigureKind, format: UnitFormat): FigureFormat {
    const scale = getScale(kind, format);
    const { factor, fractionDigits, unit } = scale;
    const isTime = kind === 'closingTime';

    function measureValue(value: number): Measurement {
        if (isTime) return measureTime(value);
        return { value: formatNumber(value * factor, fractionDigits), unit };
    }

    function getShownValue(value: number): number {
        if (isTime) return roundTo(value, 1);
        return Number((value * factor).toFixed(fractionDigits));
    }

    return {
        ...scale,
        measureValue,
        formatValue: (value) => formatMeasurement(measureValue(value)),
        formatChange: (change) =>
            formatMeasurement({ value: formatSignedNumber(change * factor, fractionDigits), unit }),
        formatDifference: (value, otherValue) =>
            formatSignedNumber(getShownValue(value) - getShownValue(otherValue), fractionDigits),
    };
}

export function getMetricLabel(metric: TrendMetric, format: UnitFormat): string {
    const distance = format.formatDistance(HEADLINE_DISTANCE_M[format.units]);
    return i18n.t(`history:figure.${metric}`, { distance });
}
