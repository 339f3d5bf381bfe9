import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { Clock } from '@/services/clock/types';

import { i18n } from './i18n';

dayjs.extend(utc);

/** A date at most this old is unambiguous without its year, also across New Year. */
const MAX_RECENT_AGE_DAYS = 120;

/** Format of every `date` and `today` parameter in this module. */
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export interface SessionStart {
    startedAt: string;
    localDate: string;
    utcOffsetMinutes: number;
}

export function toLocalDate(instant: string | number, utcOffsetMinutes: number): string {
    return dayjs.utc(instant).add(utcOffsetMinutes, 'minute').format(ISO_DATE_FORMAT);
}

/** The date in the phone's time zone at `instant`, which defaults to now. */
export function getLocalDate(
    clock: Pick<Clock, 'getWallTimeMs' | 'getUtcOffsetMinutes'>,
    instant: string | number = clock.getWallTimeMs(),
): string {
    return toLocalDate(instant, clock.getUtcOffsetMinutes(dayjs(instant).valueOf()));
}

/** `14 Dec`. */
export function formatShortDate(date: string): string {
    return dayjs(date).format('D MMM');
}

/** `14 Dec 2026`. */
export function formatFullDate(date: string): string {
    return dayjs(date).format('D MMM YYYY');
}

function isYearImplied(date: string, today: string): boolean {
    const ageDays = dayjs.utc(today).diff(dayjs.utc(date), 'day');
    return dayjs(date).isSame(today, 'year') || (ageDays > 0 && ageDays <= MAX_RECENT_AGE_DAYS);
}

/** `Today`, `Yesterday`, `Thu 7 Jan`, or `7 Jan 2026` when the year is not implied. */
export function formatDay(date: string, today: string): string {
    const ageDays = dayjs.utc(today).diff(dayjs.utc(date), 'day');
    if (ageDays === 0) return i18n.t('dates.today');
    if (ageDays === 1) return i18n.t('dates.yesterday');
    return isYearImplied(date, today) ? dayjs(date).format('ddd D MMM') : formatFullDate(date);
}

/** `12 Oct to 10 Jan`, with years once the range is a year long or its year is not implied. */
export function formatDateRange(from: string, to: string, today: string): string {
    const isUnambiguous = isYearImplied(to, today) && dayjs(to).diff(from, 'month') < 11;
    const formatBound = isUnambiguous ? formatShortDate : formatFullDate;
    return i18n.t('dates.range', { from: formatBound(from), to: formatBound(to) });
}

/** `6:04`, at `utcOffsetMinutes` and not in the phone's time zone. */
export function formatTimeOfDay(instant: string | number, utcOffsetMinutes: number): string {
    return dayjs.utc(instant).add(utcOffsetMinutes, 'minute').format('H:mm');
}

/** `Today 6:04`, as the clock read where the session was recorded. */
export function formatSessionStart(session: SessionStart, today: string): string {
    const timeOfDay = formatTimeOfDay(session.startedAt, session.utcOffsetMinutes);
    return `${formatDay(session.localDate, today)} ${timeOfDay}`;
}
