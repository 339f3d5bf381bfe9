import { z } from 'zod';

import type { WorkType } from '@/api/types';
import { getLocalDate, i18n, parseNumber } from '@/locale';
import { createManualMetrics } from '@/metrics/analyze-recording';
import { MS_PER_MINUTE } from '@/metrics/dates';
import type { Intensity } from '@/metrics/types';
import type { Clock } from '@/services/clock/types';
import type { ManualSessionInput } from '@/sync/actions';

const MIN_MINUTES = 1;
const MAX_MINUTES = 240;
/** Work logged for an earlier date starts at this local time. */
const DEFAULT_START_MINUTE_OF_DAY = 6 * 60;

/** What each kind of work usually amounts to; the form starts from it. */
export const TYPICAL_WORK: Record<WorkType, { minutes: number; intensity: Intensity }> = {
    canter: { minutes: 15, intensity: 2 },
    trot: { minutes: 20, intensity: 1 },
    gallop: { minutes: 10, intensity: 3 },
    swim: { minutes: 5, intensity: 3 },
    treadmill: { minutes: 15, intensity: 2 },
    trial: { minutes: 10, intensity: 4 },
    race: { minutes: 15, intensity: 4 },
    other: { minutes: 20, intensity: 1 },
};

export const minutesSchema = z
    .string()
    .transform((text) => parseNumber(text) ?? 0)
    .refine(
        (minutes) => minutes >= MIN_MINUTES && minutes <= MAX_MINUTES,
        i18n.t('horses:logWork.minutesInvalid', { min: MIN_MINUTES, max: MAX_MINUTES }),
    );

export const workEntrySchema = z.object({
    horseIds: z.array(z.string()).min(1, i18n.t('horses:logWork.horsesRequired')),
    date: z.string(),
    workType: z.custom<WorkType>(),
    minutes: minutesSchema,
    intensity: z.custom<Intensity>(),
    notes: z.string().trim(),
});

export type WorkEntryValues = z.input<typeof workEntrySchema>;
type WorkEntry = z.output<typeof workEntrySchema>;

/** Today's work ends now, unless it would then start before midnight. */
export function createSessionInput(
    { date, workType, minutes, intensity, notes }: Omit<WorkEntry, 'horseIds'>,
    clock: Pick<Clock, 'getWallTimeMs' | 'getUtcOffsetMinutes'>,
): Omit<ManualSessionInput, 'horseId'> {
    const nowMs = clock.getWallTimeMs();
    const durationMs = Math.round(minutes * MS_PER_MINUTE);
    const isToday = date === getLocalDate(clock, nowMs);
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(isToday ? nowMs : Date.parse(date));
    const midnightMs = Date.parse(date) - utcOffsetMinutes * MS_PER_MINUTE;
    const startMs = isToday
        ? Math.max(midnightMs, nowMs - durationMs)
        : midnightMs + DEFAULT_START_MINUTE_OF_DAY * MS_PER_MINUTE;
    return {
        workType,
        notes,
        startedAt: new Date(startMs).toISOString(),
        endedAt: new Date(startMs + durationMs).toISOString(),
        localDate: date,
        utcOffsetMinutes,
        gapIntensity: intensity,
        metrics: createManualMetrics(durationMs),
    };
}
