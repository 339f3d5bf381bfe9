import { nanoid } from 'nanoid';

import { unwrapResponse } from '@/api/client';
import { encodeRecording } from '@/api/session-codec';
import type { HrvReading, Schemas, Session } from '@/api/types';
import { uploadSession } from '@/api/upload-session';
import { getLocalDate } from '@/locale';
import { analyzeRecording, createManualMetrics } from '@/metrics/analyze-recording';
import { RECOVERY_DURATION_MS } from '@/metrics/constants';
import { addDays, MS_PER_MINUTE } from '@/metrics/dates';
import type { Intensity, Recording } from '@/metrics/types';
import { decodeHeartRateMeasurement } from '@/sensors/gatt/heart-rate-measurement';

import { simulateSession, type SessionOptions } from '../../simulator/simulate-session';
import { FULL_WORK } from '../../simulator/workouts';
import { detectStrides } from '../../validate/strides-pipeline';
import type { SeedStable } from './stables';

const DEFAULT_MINUTE_OF_DAY = { session: 6 * 60, hrvReading: 4 * 60 + 45 };

interface HorseTiming {
    horseId: string;
    /** Defaults to 0, which is today. */
    daysAgo?: number;
    /** Local time. A time that lies in the future is moved back to the present. */
    minuteOfDay?: number;
}

type SessionInput = HorseTiming &
    Partial<
        Pick<
            Schemas['SessionCreate'],
            'riderId' | 'trackId' | 'workType' | 'trackCondition' | 'notes'
        >
    >;
type SessionTimes = Pick<Session, 'startedAt' | 'endedAt' | 'localDate' | 'utcOffsetMinutes'>;

function getTimes(
    { clock }: SeedStable,
    daysAgo: number,
    minuteOfDay: number,
    durationMs: number,
): SessionTimes {
    const nowMs = clock.getWallTimeMs();
    const localDate = addDays(getLocalDate(clock), -daysAgo);
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(Date.parse(localDate));
    const midnightMs = Date.parse(localDate) - utcOffsetMinutes * MS_PER_MINUTE;
    const latestStartMs = Math.max(midnightMs, nowMs - durationMs);
    const startMs = Math.min(midnightMs + minuteOfDay * MS_PER_MINUTE, latestStartMs);
    return {
        startedAt: new Date(startMs).toISOString(),
        endedAt: new Date(startMs + durationMs).toISOString(),
        localDate,
        utcOffsetMinutes,
    };
}

function getSessionFields(
    stable: SeedStable,
    { daysAgo = 0, minuteOfDay = DEFAULT_MINUTE_OF_DAY.session, ...fields }: SessionInput,
    durationMs: number,
): SessionInput & SessionTimes & { id: string } {
    return { id: nanoid(), ...getTimes(stable, daysAgo, minuteOfDay, durationMs), ...fields };
}

/** Runs the simulator's output through the real heart rate codec and stride detector. */
async function simulateRecording(options: Partial<SessionOptions>): Promise<Recording> {
    const recoveryS = RECOVERY_DURATION_MS / 1000;
    const session = simulateSession({ seed: 1, workout: FULL_WORK, recoveryS, ...options });
    return {
        stopTimeMs: session.stopTimeMs,
        locations: session.locations,
        heartRates: session.heartRateNotifications.flatMap(({ timeMs, payload }) => {
            const measurement = decodeHeartRateMeasurement(payload);
            return measurement ? [{ timeMs, bpm: measurement.bpm }] : [];
        }),
        strides: options.motion ? await detectStrides(session) : [],
        dropouts: [],
    };
}

/** Uploads a simulated session: by default `FULL_WORK` with a full recovery and no strides. */
export async function addRecordedSession(
    stable: SeedStable,
    input: SessionInput,
    simulation: Partial<SessionOptions> = {},
): Promise<Session> {
    const recording = await simulateRecording(simulation);
    return uploadSession(stable.api, stable.id, {
        entryMethod: 'recorded',
        workType: 'gallop',
        trackId: stable.trackId,
        riderId: stable.trainer.membershipId,
        ...getSessionFields(stable, input, recording.stopTimeMs),
        ...analyzeRecording(recording, { finishLine: null, trim: null }),
        ...encodeRecording(recording),
    });
}

/** Logs work without sensors. Its load is `minutes` times `intensity`. */
export function addManualSession(
    stable: SeedStable,
    { minutes, intensity, ...input }: SessionInput & { minutes: number; intensity: Intensity },
): Promise<Session> {
    return uploadSession(stable.api, stable.id, {
        entryMethod: 'manual',
        workType: 'canter',
        gapIntensity: intensity,
        metrics: createManualMetrics(minutes * MS_PER_MINUTE),
        ...getSessionFields(stable, input, minutes * MS_PER_MINUTE),
    });
}

/** Logs one session a day with each of the integer `loads`, oldest first and ending today. */
export async function addDailyLoads(
    stable: SeedStable,
    horseId: string,
    loads: number[],
): Promise<void> {
    for (const [index, minutes] of loads.entries()) {
        const daysAgo = loads.length - 1 - index;
        await addManualSession(stable, { horseId, daysAgo, minutes, intensity: 1 });
    }
}

export function addHrvReading(
    stable: SeedStable,
    input: HorseTiming & Pick<Schemas['HrvReadingCreate'], 'rmssdMs' | 'meanHr'>,
): Promise<HrvReading> {
    const { daysAgo = 0, minuteOfDay = DEFAULT_MINUTE_OF_DAY.hrvReading, ...fields } = input;
    const { localDate, startedAt } = getTimes(stable, daysAgo, minuteOfDay, 0);
    const body = { id: nanoid(), date: localDate, measuredAt: startedAt, ...fields };
    return unwrapResponse(stable.api.POST('/hrv-readings', { params: stable.params, body }));
}
