import { i18n } from './i18n';

export const MISSING_VALUE = '–';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** A figure and its unit, kept apart so that they can be set in different type. */
export interface Measurement {
    value: string;
    unit?: string;
}

export function formatNumber(value: number | null, fractionDigits = 0): string {
    if (value === null || !Number.isFinite(value)) return MISSING_VALUE;
    const magnitude = Math.abs(value).toFixed(fractionDigits);
    return value < 0 && Number(magnitude) !== 0 ? `−${magnitude}` : magnitude;
}

/** Prefixes `+` or `−`, unless `value` rounds to zero. */
export function formatSignedNumber(value: number | null, fractionDigits = 0): string {
    const text = formatNumber(value, fractionDigits);
    return Number(text) > 0 ? `+${text}` : text;
}

/** A missing `value` has no unit. */
export function createMeasurement(
    value: number | null,
    fractionDigits: number,
    unit: string,
): Measurement {
    const text = formatNumber(value, fractionDigits);
    return text === MISSING_VALUE ? { value: text } : { value: text, unit };
}

export function formatMeasurement({ value, unit }: Measurement): string {
    return unit ? `${value} ${unit}` : value;
}

function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

function formatWholeSeconds(totalSeconds: number): string {
    const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
    const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
    const seconds = padTwoDigits(totalSeconds % SECONDS_PER_MINUTE);
    return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `11.9` or `1:03.9`. Rounds before splitting, so that 59.96 carries to `1:00.0`. */
export function formatTime(seconds: number | null): string {
    if (seconds === null || !Number.isFinite(seconds)) return MISSING_VALUE;
    const tenths = Math.round(seconds * 10);
    if (tenths < SECONDS_PER_MINUTE * 10) return formatNumber(tenths / 10, 1);
    return `${formatWholeSeconds(Math.floor(tenths / 10))}.${tenths % 10}`;
}

/** `formatTime` of `rawS`, prefixed with `~` when the time spans a GPS gap. */
export function formatMeasuredTime(
    time: { rawS: number; isEstimated: boolean } | null | undefined,
): string {
    return (time?.isEstimated ? '~' : '') + formatTime(time?.rawS ?? null);
}

/** `formatTime`, with the unit `s` for a time under one minute. */
export function measureTime(seconds: number | null): Measurement {
    const value = formatTime(seconds);
    const hasUnit = value !== MISSING_VALUE && !value.includes(':');
    return hasUnit ? { value, unit: i18n.t('units.seconds') } : { value };
}

/** A stopwatch reading, rounded down: `00:58` or `1:02:05`. */
export function formatElapsed(durationMs: number | null): string {
    if (durationMs === null) return MISSING_VALUE;
    return formatWholeSeconds(Math.floor(Math.max(0, durationMs) / 1000)).padStart(5, '0');
}

/** Remaining time, rounded up: `1:41`. */
export function formatCountdown(remainingMs: number): string {
    return formatWholeSeconds(Math.ceil(Math.max(0, remainingMs) / 1000));
}

/** An approximate duration: `45 s`, `32 min` or `1 h 5 min`. */
export function formatDuration(durationMs: number | null): string {
    if (durationMs === null) return MISSING_VALUE;
    const totalSeconds = Math.round(durationMs / 1000);
    if (totalSeconds < SECONDS_PER_MINUTE) return `${totalSeconds} ${i18n.t('units.seconds')}`;
    const totalMinutes = Math.round(totalSeconds / SECONDS_PER_MINUTE);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [
        hours > 0 && `${hours} ${i18n.t('units.hours')}`,
        minutes > 0 && `${minutes} ${i18n.t('units.minutes')}`,
    ]
        .filter(Boolean)
        .join(' ');
}

export function measureHeartRate(bpm: number | null): Measurement {
    return createMeasurement(bpm, 0, i18n.t('units.beatsPerMinute'));
}

export function measureStrideRate(strideRateHz: number | null): Measurement {
    return createMeasurement(strideRateHz, 2, i18n.t('units.perSecond'));
}

/** Accepts a decimal point or comma and surrounding spaces. Returns `null` for any other `text`. */
export function parseNumber(text: string): number | null {
    const trimmedText = text.trim();
    return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Joins the non-empty `facts` with a middle dot. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
    return facts.filter(Boolean).join(' · ');
}
