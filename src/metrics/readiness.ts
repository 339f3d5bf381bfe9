import clamp from 'lodash/clamp';
import findLast from 'lodash/findLast';

import { type Acwr, type AcwrBand, type DailyLoads, getAcwrOnDay, getDailyLoads } from './acwr';
import { addDays } from './dates';
import { getComparableRecoveryScore } from './recovery';
import { getSymmetryFlag, type SymmetryFlag } from './strides';
import type { DailyHrv, Limb, WorkloadRow } from './types';

export const READINESS_COMPONENTS = ['hrv', 'load', 'recovery'] as const;
export type ReadinessComponent = (typeof READINESS_COMPONENTS)[number];

const READINESS_WEIGHTS: Record<ReadinessComponent, number> = {
    hrv: 0.5,
    load: 0.3,
    recovery: 0.2,
};
/** The score of a missing component, and of an HRV equal to the horse's mean. */
const NEUTRAL_SCORE = 75;
const HRV_SCORE_SLOPE = 125;
const LOOKBACK_DAY_COUNT = 14;
export const MIN_HRV_BASELINE_COUNT = 3;
const LOAD_SCORES: Record<AcwrBand, number> = { low: 60, inRange: 100, high: 60, veryHigh: 20 };
export const PEAKING_SCORE = 85;
const PEAKING_DAY_COUNT = 3;

export interface ReadinessInput {
    /** Oldest first. */
    workload: readonly WorkloadRow[];
    hrvReadings: readonly DailyHrv[];
    isResting: boolean;
}

export interface HrvStatus {
    todayMs: number | null;
    /** The mean of the previous 14 days; `null` with fewer than 3 readings. */
    meanMs: number | null;
    baselineCount: number;
}

export interface FlaggedSession {
    kind: SymmetryFlag;
    sessionId: string;
    localDate: string;
    indexPercent: number;
    limb: Limb | null;
}

interface DailyReadiness {
    score: number | null;
    components: Record<ReadinessComponent, number | null>;
    /** A score with any missing component is an estimate. */
    missingComponents: ReadinessComponent[];
    hrv: HrvStatus;
    acwr: Acwr;
    /** The session that supplied the recovery component. */
    recoverySession: WorkloadRow | null;
}

export interface Readiness extends DailyReadiness {
    symmetryFlag: FlaggedSession | null;
    isPeaking: boolean;
}

function getHrvStatus(readings: readonly DailyHrv[], date: string): HrvStatus {
    const firstDate = addDays(date, -LOOKBACK_DAY_COUNT);
    let todayMs: number | null = null;
    let totalMs = 0;
    let baselineCount = 0;
    for (const reading of readings) {
        if (reading.date === date) {
            todayMs = reading.rmssdMs;
        } else if (reading.date >= firstDate && reading.date < date) {
            totalMs += reading.rmssdMs;
            baselineCount += 1;
        }
    }
    const meanMs = baselineCount >= MIN_HRV_BASELINE_COUNT ? totalMs / baselineCount : null;
    return { todayMs, meanMs, baselineCount };
}

function getHrvScore({ todayMs, meanMs }: HrvStatus): number | null {
    if (todayMs === null || !meanMs) {
        return null;
    }
    return clamp(NEUTRAL_SCORE + HRV_SCORE_SLOPE * (todayMs / meanMs - 1), 0, 100);
}

function findRecoverySession(workload: readonly WorkloadRow[], date: string): WorkloadRow | null {
    const latest = findLast(
        workload,
        (row) => row.localDate <= date && getComparableRecoveryScore(row) !== null,
    );
    return latest && latest.localDate > addDays(date, -LOOKBACK_DAY_COUNT) ? latest : null;
}

/** The flag of the latest assessed session. `workload` is oldest first. */
export function findSymmetryFlag(workload: readonly WorkloadRow[]): FlaggedSession | null {
    const latest = findLast(workload, (row) => row.symmetryIndex !== null);
    const kind = latest && getSymmetryFlag(workload.map((row) => row.symmetryIndex));
    if (!kind || latest.symmetryIndex === null) {
        return null;
    }
    return {
        kind,
        sessionId: latest.id,
        localDate: latest.localDate,
        indexPercent: latest.symmetryIndex,
        limb: latest.symmetryLimb,
    };
}

function getDailyReadiness(
    { workload, hrvReadings, isResting }: ReadinessInput,
    loads: DailyLoads,
    today: string,
    daysAgo: number,
): DailyReadiness {
    const date = daysAgo === 0 ? today : addDays(today, -daysAgo);
    const hrv = getHrvStatus(hrvReadings, date);
    const acwr = getAcwrOnDay(loads, daysAgo);
    const recoverySession = findRecoverySession(workload, date);
    const components = {
        hrv: getHrvScore(hrv),
        load: acwr.state === 'ready' && !isResting ? LOAD_SCORES[acwr.band] : null,
        recovery: recoverySession?.recoveryScore ?? null,
    };
    const missingComponents = READINESS_COMPONENTS.filter((name) => components[name] === null);
    const weightedSum = READINESS_COMPONENTS.reduce(
        (total, name) => total + READINESS_WEIGHTS[name] * (components[name] ?? NEUTRAL_SCORE),
        0,
    );
    const hasComponent = missingComponents.length < READINESS_COMPONENTS.length;
    const score = hasComponent ? Math.round(weightedSum) : null;
    return { score, components, missingComponents, hrv, acwr, recoverySession };
}

function isPeakDay({ score, missingComponents }: DailyReadiness): boolean {
    return score !== null && score >= PEAKING_SCORE && missingComponents.length === 0;
}

export function getReadiness(input: ReadinessInput, today: string): Readiness {
    const loads = getDailyLoads(input.workload, today, PEAKING_DAY_COUNT);
    const readiness = getDailyReadiness(input, loads, today, 0);
    const symmetryFlag = findSymmetryFlag(input.workload);
    let isPeaking = symmetryFlag === null && isPeakDay(readiness);
    for (let daysAgo = 1; isPeaking && daysAgo < PEAKING_DAY_COUNT; daysAgo += 1) {
        isPeaking = isPeakDay(getDailyReadiness(input, loads, today, daysAgo));
    }
    return { ...readiness, symmetryFlag, isPeaking };
}
