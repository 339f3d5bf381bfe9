import { createManualMetrics } from '@/metrics/analyze-recording';
import { addDays } from '@/metrics/dates';
import type { SnapshotInput } from '@/metrics/report/build-snapshot';
import type { ReportSession } from '@/metrics/report/types';
import type { SessionBreakdown, SessionMetrics, TimedDistance } from '@/metrics/types';

const RANGE = { from: '2026-11-01', to: '2026-12-30' };
const SESSION_DURATION_MS = 300_000;
const SECTIONAL_M = 200;

type SessionFields = Partial<SessionMetrics> &
    Partial<Pick<ReportSession, 'workType' | 'surface' | 'notes'>>;

/** A fast gallop on turf. `dayIndex` counts from the first day of a 60-day range. */
export function createReportSession(
    dayIndex: number,
    { workType = 'gallop', surface = 'turf', notes = '', ...metrics }: SessionFields = {},
): ReportSession {
    const localDate = addDays(RANGE.from, dayIndex);
    return {
        id: `session-${dayIndex}`,
        localDate,
        startedAt: `${localDate}T06:00:00Z`,
        gapIntensity: null,
        workType,
        surface,
        notes,
        metrics: {
            ...createManualMetrics(SESSION_DURATION_MS),
            fastWorkDistanceM: 600,
            ...metrics,
        },
    };
}

export function createTimedDistance(distanceM: number, rawS: number): TimedDistance {
    return { distanceM, rawS, adjustedS: rawS, bearingsDeg: [], isEstimated: false };
}

/** `closingTimesS` are the last 200 m, the last 400 m, and so on. */
export function createFinishBreakdown(closingTimesS: number[]): SessionBreakdown {
    const effort = {
        startTimeMs: 0,
        endTimeMs: SESSION_DURATION_MS,
        finishTimeMs: SESSION_DURATION_MS,
        startDistanceM: 0,
        distanceM: closingTimesS.length * SECTIONAL_M,
        topSpeedMs: 17,
        closingTimes: closingTimesS.map((timeS, index) =>
            createTimedDistance((index + 1) * SECTIONAL_M, timeS),
        ),
    };
    return {
        sectionals: [],
        furlongSectionals: [],
        efforts: [effort],
        fastestEffortIndex: 0,
        recoveryOriginTimeMs: null,
        recoveryHrAfterStop: null,
        symmetry: null,
    };
}

export function createSnapshotInput(fields: Partial<SnapshotInput>): SnapshotInput {
    return {
        stableName: 'Demo Stable',
        horse: {
            name: 'Harbour Light',
            foalYear: 2023,
            foalingHemisphere: 'southern',
            sex: 'filly',
            colour: 'bay',
        },
        units: 'metric',
        range: RANGE,
        sections: [],
        sessions: [],
        finishBreakdown: null,
        ...fields,
    };
}
