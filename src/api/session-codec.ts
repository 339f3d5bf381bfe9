import times from 'lodash/times';

import { createRecordingCache } from '@/metrics/recording-cache';
import { sortByTime } from '@/metrics/time-series';
import {
    type HeartRateSample,
    type Limb,
    LIMBS,
    type LocationSample,
    type Recording,
    type StrideEvent,
} from '@/metrics/types';

import type { EncodedRecording, EncodedSessionDetails, Schemas, SessionDetails } from './types';

const COORDINATE_SCALE = 1e7;
const SPEED_SCALE = 100;
const ACCURACY_SCALE = 10;
const CONTACT_SCALE = 10;
const PEAK_LOAD_SCALE = 100;
const MISSING_SPEED = -1;
const LOAD_CURVE_POINT_COUNT = 16;

// The server's limits. The encoder enforces them, so that no value can get a recording refused.
const MAX_INTEGER = 2 ** 31 - 1;
const MAX_ROW_COUNT = 200_000;
const MAX_DROPOUT_COUNT = 20_000;

const getCachedStrideEvents = createRecordingCache<Schemas['StrideColumns'][]>();

/** Fixes with impossible coordinates are dropped, and other out-of-range values are clamped. */
export function encodeRecording(recording: Recording): EncodedRecording {
    const locations = recording.locations.filter(hasValidCoordinate).slice(0, MAX_ROW_COUNT);
    const heartRates = recording.heartRates.slice(0, MAX_ROW_COUNT);

    return {
        stopTimeMs: Math.max(0, toInteger(recording.stopTimeMs)),
        dropouts: recording.dropouts.slice(0, MAX_DROPOUT_COUNT).map((dropout) => ({
            ...dropout,
            from: toInteger(dropout.from),
            to: toInteger(dropout.to),
        })),
        samples: {
            locations: {
                timeMs: encodeColumn(locations, 'timeMs'),
                latE7: encodeColumn(locations, 'lat', COORDINATE_SCALE),
                lonE7: encodeColumn(locations, 'lon', COORDINATE_SCALE),
                speedMsE2: encodeColumn(locations.map(scaleSpeed), 'speedMsE2'),
                accuracyME1: encodeColumn(locations, 'accuracyM', ACCURACY_SCALE),
            },
            heartRates: {
                timeMs: encodeColumn(heartRates, 'timeMs'),
                bpm: encodeColumn(heartRates, 'bpm'),
            },
        },
        strideEvents: encodeStrideEvents(recording),
    };
}

/** Returns the columns of each limb that has a stride. */
export function encodeStrideEvents(recording: Recording): Schemas['StrideColumns'][] {
    return getCachedStrideEvents(recording, [], () =>
        LIMBS.map((limb) => encodeStrides(limb, recording.strides)).filter(
            (columns) => columns.timeMs !== '',
        ),
    );
}

/** The decoded strides are in order of time. */
export function decodeRecording(encoded: EncodedRecording): Recording {
    return {
        stopTimeMs: encoded.stopTimeMs,
        dropouts: encoded.dropouts,
        locations: decodeLocations(encoded.samples.locations),
        heartRates: decodeHeartRates(encoded.samples.heartRates),
        strides: sortByTime(encoded.strideEvents.flatMap(decodeStrides)),
    };
}

export function decodeDetails(details: EncodedSessionDetails | null): SessionDetails | null {
    return details && { breakdown: details.breakdown, recording: decodeRecording(details) };
}

function hasValidCoordinate({ lat, lon }: LocationSample): boolean {
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

function scaleSpeed({ speedMs }: LocationSample): { speedMsE2: number } {
    return { speedMsE2: speedMs !== null && speedMs >= 0 ? speedMs * SPEED_SCALE : MISSING_SPEED };
}

function encodeStrides(limb: Limb, allStrides: StrideEvent[]): Schemas['StrideColumns'] {
    const strides = allStrides.filter((stride) => stride.limb === limb).slice(0, MAX_ROW_COUNT);
    const loadCurves = strides.map((stride) => stride.loadCurve);
    return {
        limb,
        timeMs: encodeColumn(strides, 'timeMs'),
        contactMsE1: encodeColumn(strides, 'contactMs', CONTACT_SCALE),
        peakLoadGE2: encodeColumn(strides, 'peakLoadG', PEAK_LOAD_SCALE),
        isSaturated: encodeColumn(strides, 'isSaturated'),
        loadCurve: times(LOAD_CURVE_POINT_COUNT, (pointIndex) =>
            encodeColumn(loadCurves, pointIndex),
        ),
    };
}

function decodeLocations(columns: Schemas['LocationColumns']): LocationSample[] {
    const lats = decodeColumn(columns.latE7);
    const lons = decodeColumn(columns.lonE7);
    const speeds = decodeColumn(columns.speedMsE2);
    const accuracies = decodeColumn(columns.accuracyME1);
    return decodeColumn(columns.timeMs).map((timeMs, index) => ({
        timeMs,
        lat: lats[index] / COORDINATE_SCALE,
        lon: lons[index] / COORDINATE_SCALE,
        speedMs: speeds[index] === MISSING_SPEED ? null : speeds[index] / SPEED_SCALE,
        accuracyM: accuracies[index] / ACCURACY_SCALE,
    }));
}

function decodeHeartRates(columns: Schemas['HeartRateColumns']): HeartRateSample[] {
    const bpms = decodeColumn(columns.bpm);
    return decodeColumn(columns.timeMs).map((timeMs, index) => ({ timeMs, bpm: bpms[index] }));
}

function decodeStrides(columns: Schemas['StrideColumns']): StrideEvent[] {
    const contacts = decodeColumn(columns.contactMsE1);
    const peakLoads = decodeColumn(columns.peakLoadGE2);
    const saturations = decodeColumn(columns.isSaturated);
    const loadCurves = transposeColumns(columns.loadCurve.map(decodeColumn));
    return decodeColumn(columns.timeMs).map((timeMs, index) => ({
        timeMs,
        limb: columns.limb,
        contactMs: contacts[index] / CONTACT_SCALE,
        peakLoadG: peakLoads[index] / PEAK_LOAD_SCALE,
        loadCurve: loadCurves[index],
        isSaturated: saturations[index] === 1,
    }));
}

function transposeColumns(columns: number[][]): number[][] {
    return columns[0].map((_value, rowIndex) => {
        const row = new Array<number>(columns.length);
        for (let columnIndex = 0; columnIndex < columns.length; columnIndex += 1) {
            row[columnIndex] = columns[columnIndex][rowIndex];
        }
        return row;
    });
}

/** Takes a key rather than a callback, because a call per value is costly without a JIT. */
function encodeColumn<Key extends string | number>(
    rows: Record<Key, number | boolean>[],
    key: Key,
    scale = 1,
): string {
    const deltas = new Array<number>(rows.length);
    let previousValue = 0;
    for (let index = 0; index < rows.length; index += 1) {
        const rawValue = +rows[index][key] * scale;
        // Most values are small integers already.
        const value = (rawValue | 0) === rawValue ? rawValue : toInteger(rawValue);
        deltas[index] = value - previousValue;
        previousValue = value;
    }
    return deltas.join(',');
}

function decodeColumn(column: string): number[] {
    const values = JSON.parse(`[${column}]`) as number[];
    for (let index = 1; index < values.length; index += 1) {
        values[index] += values[index - 1];
    }
    return values;
}

/** `NaN` fails both comparisons and becomes `MAX_INTEGER`, so that an unknown accuracy stays poor. */
function toInteger(value: number): number {
    if (value < -MAX_INTEGER) {
        return -MAX_INTEGER;
    }
    return value <= MAX_INTEGER ? Math.round(value) : MAX_INTEGER;
}
