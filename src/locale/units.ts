import { FURLONG_M, SECTIONAL_LENGTH_M } from '@/metrics/constants';
import type { UnitSystem } from '@/metrics/types';

import { i18n } from './i18n';
import { createMeasurement, formatMeasurement, MISSING_VALUE, type Measurement } from './numbers';

const METRES_PER_MILE = 1609.344;

const METRES_PER_FOOT = 0.3048;
/** From this distance on, kilometres or miles replace metres or furlongs. */
const LONG_DISTANCE_M = 10_000;
/** Below this speed, pace is undefined. */
const MIN_PACE_SPEED_MS = 1;
const MAX_CALM_WIND_MS = 0.5;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

const UNIT_DEFINITIONS = {
    metric: {
        sectionalLengthM: SECTIONAL_LENGTH_M.metric,
        speed: { factor: 3.6, key: 'units.kilometresPerHour' },
        distance: { factor: 1, fractionDigits: 0, key: 'units.metres' },
        longDistance: { factor: 1 / 1000, key: 'units.kilometres' },
        length: { factor: 1, fractionDigits: 2, key: 'units.metres' },
        temperature: { factor: 1, offset: 0, key: 'units.celsius' },
        paceKey: 'units.secondsPer200Metres',
    },
    imperial: {
        sectionalLengthM: SECTIONAL_LENGTH_M.imperial,
        speed: { factor: 3600 / METRES_PER_MILE, key: 'units.milesPerHour' },
        distance: { factor: 1 / FURLONG_M, fractionDigits: 1, key: 'units.furlongs' },
        longDistance: { factor: 1 / METRES_PER_MILE, key: 'units.miles' },
        length: { factor: 1 / METRES_PER_FOOT, fractionDigits: 1, key: 'units.feet' },
        temperature: { factor: 1.8, offset: 32, key: 'units.fahrenheit' },
        paceKey: 'units.secondsPerFurlong',
    },
} as const;

/** Converts SI values to one unit system. `measure*` keeps figure and unit apart; `format*` joins them. */
export interface UnitFormat {
    units: UnitSystem;
    /** 200, or one furlong. */
    sectionalLengthM: number;
    speedUnit: string;
    lengthUnit: string;
    /** m/s to km/h or mph, for chart axes. */
    convertSpeed: (speedMs: number) => number;
    /** Metres to metres or feet, for chart axes. */
    convertLength: (lengthM: number) => number;
    convertTemperature: (tempC: number) => number;
    measureSpeed: (speedMs: number | null) => Measurement;
    measureDistance: (distanceM: number | null) => Measurement;
    measurePace: (speedMs: number | null) => Measurement;
    measureStrideLength: (lengthM: number | null) => Measurement;
    formatSpeed: (speedMs: number | null) => string;
    formatDistance: (distanceM: number | null) => string;
    formatPace: (speedMs: number | null) => string;
    formatStrideLength: (lengthM: number | null) => string;
    /** Whole metres or feet, as for GPS accuracy. */
    formatLength: (lengthM: number | null) => string;
    formatTemperature: (tempC: number | null) => string;
    formatWind: (windMs: number | null, windDeg: number | null) => string;
}

export function formatCompassPoint(bearingDeg: number): string {
    const pointIndex = ((Math.round(bearingDeg / 45) % 8) + 8) % 8;
    return i18n.t(`compass.${COMPASS_POINTS[pointIndex]}`);
}

function measureScaled(
    value: number | null,
    scale: { factor: number; offset?: number },
    fractionDigits: number,
    unit: string,
): Measurement {
    const scaledValue = value === null ? null : value * scale.factor + (scale.offset ?? 0);
    return createMeasurement(scaledValue, fractionDigits, unit);
}

export function createUnitFormat(units: UnitSystem): UnitFormat {
    const { sectionalLengthM, speed, distance, longDistance, length, temperature, paceKey } =
        UNIT_DEFINITIONS[units];
    const speedUnit = i18n.t(speed.key);
    const lengthUnit = i18n.t(length.key);

    function measureSpeed(speedMs: number | null): Measurement {
        return measureScaled(speedMs, speed, 1, speedUnit);
    }

    function measureDistance(distanceM: number | null): Measurement {
        if (distanceM !== null && distanceM >= LONG_DISTANCE_M) {
            return measureScaled(distanceM, longDistance, 1, i18n.t(longDistance.key));
        }
        const measurement = measureScaled(
            distanceM,
            distance,
            distance.fractionDigits,
            i18n.t(distance.key),
        );
        return { ...measurement, value: measurement.value.replace(/\.0$/, '') };
    }

    function measurePace(speedMs: number | null): Measurement {
        const isMoving = speedMs !== null && speedMs >= MIN_PACE_SPEED_MS;
        return createMeasurement(isMoving ? sectionalLengthM / speedMs : null, 1, i18n.t(paceKey));
    }

    function measureStrideLength(lengthM: number | null): Measurement {
        return measureScaled(lengthM, length, length.fractionDigits, lengthUnit);
    }

    function formatWind(windMs: number | null, windDeg: number | null): string {
        if (windMs === null) return MISSING_VALUE;
        if (windMs < MAX_CALM_WIND_MS) return i18n.t('calm');
        const windSpeed = formatMeasurement(measureScaled(windMs, speed, 0, speedUnit));
        return windDeg === null ? windSpeed : `${windSpeed} ${formatCompassPoint(windDeg)}`;
    }

    return {
        units,
        sectionalLengthM,
        speedUnit,
        lengthUnit,
        convertSpeed: (speedMs) => speedMs * speed.factor,
        convertLength: (lengthM) => lengthM * length.factor,
        convertTemperature: (tempC) => tempC * temperature.factor + temperature.offset,
        measureSpeed,
        measureDistance,
        measurePace,
        measureStrideLength,
        formatSpeed: (speedMs) => formatMeasurement(measureSpeed(speedMs)),
        formatDistance: (distanceM) => formatMeasurement(measureDistance(distanceM)),
        formatPace: (speedMs) => formatMeasurement(measurePace(speedMs)),
        formatStrideLength: (lengthM) => formatMeasurement(measureStrideLength(lengthM)),
        formatLength: (lengthM) => formatMeasurement(measureScaled(lengthM, length, 0, lengthUnit)),
        formatTemperature: (tempC) =>
            formatMeasurement(measureScaled(tempC, temperature, 0, i18n.t(temperature.key))),
        formatWind,
    };
}
