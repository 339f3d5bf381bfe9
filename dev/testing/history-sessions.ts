import type { Session, Track } from '@/api/types';
import { createManualMetrics } from '@/metrics/analyze-recording';
import { addDays } from '@/metrics/dates';
import type { SessionMetrics, TimedDistance } from '@/metrics/types';

import { buildSession } from '../in-memory-server/records';

/** A Sunday. */
export const TODAY = '2027-01-10';

export function buildTrack(surface: Track['surface']): Track {
    const position = { lat: null, lon: null, outline: null, finishLine: null };
    return { id: surface, revision: 1, name: `Main ${surface}`, surface, ...position };
}

/** A time over 600 m, unless `fields` say otherwise. */
export function buildTime(rawS: number, fields: Partial<TimedDistance> = {}): TimedDistance {
    return {
        distanceM: 600,
        rawS,
        adjustedS: rawS,
        bearingsDeg: [],
        isEstimated: false,
        ...fields,
    };
}

/** A recorded fast gallop on the track `turf`, `daysAgo` before `TODAY`. */
export function buildGallop(
    daysAgo: number,
    metrics: Partial<SessionMetrics> = {},
    fields: Partial<Session> = {},
): Session {
    return buildSession({
        id: `session-${daysAgo}`,
        horseId: 'horse',
        trackId: 'turf',
        localDate: addDays(TODAY, -daysAgo),
        entryMethod: 'recorded',
        workType: 'gallop',
        gapIntensity: null,
        weatherStatus: 'adjusted',
        metrics: {
            ...createManualMetrics(240_000),
            distanceM: 2000,
            topSpeedMs: 17,
            fastWorkDistanceM: 800,
            peakHr: 210,
            load: 10,
            heartRateGapMs: 0,
            isLoadIncomplete: false,
            ...metrics,
        },
        ...fields,
    });
}
