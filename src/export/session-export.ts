import type { Session } from '@/api/types';
import { formatTimeOfDay } from '@/locale';
import type { Sample, TimeRange } from '@/metrics/types';

export interface SessionExport {
    session: Pick<Session, 'startedAt' | 'localDate' | 'utcOffsetMinutes' | 'notes'>;
    horseName: string;
    /** From Start to Stop, or the trim. */
    range: TimeRange;
    /** The result of `buildSamples`: `range`, and the recovery after it. */
    samples: readonly Sample[];
}

/** Decimal places of a coordinate: about 1 cm. */
export const COORDINATE_FRACTION_DIGITS = 7;

/** `2027-01-10 0604 Harbour Light`. */
export function getFileNameStem({ session, horseName }: SessionExport): string {
    const timeOfDay = formatTimeOfDay(session.startedAt, session.utcOffsetMinutes);
    return `${session.localDate} ${timeOfDay.replace(':', '').padStart(4, '0')} ${horseName}`;
}
