/** Calendar arithmetic on `YYYY-MM-DD` strings. It uses UTC, so daylight saving has no effect. */

export const DAYS_PER_WEEK = 7;
export const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. */
export function getDayNumber(date: string): number {
    return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
    return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}
