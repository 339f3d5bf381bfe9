/** The sections that follow a figure over time. Each takes its sessions oldest first. */

import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';

import { isFastGallop } from '../gallops';
import { getComparableRecoveryScore } from '../recovery';
import { roundTo } from '../rounding';
import { getSymmetryFlag } from '../strides';
import {
    MIN_HEART_RATE_CHANGE_BPM,
    MIN_RECOVERY_SCORE_CHANGE,
    MIN_SPEED_CHANGE_MS,
    type TrendPoint,
} from '../trends';
import { getMedianRecovery } from '../usual-recovery';
import { assessTrend, classifyGain } from './assess-trend';
import type {
    RecoveryCurve,
    RecoverySection,
    ReportSession,
    SpeedSection,
    SymmetrySection,
} from './types';

const MAX_CURVE_SESSION_COUNT = 3;

function listPoints(
    sessions: readonly ReportSession[],
    getValue: (metrics: ReportSession['metrics']) => number | null,
): TrendPoint[] {
    return sessions.flatMap(({ localDate, metrics }) => {
        const value = getValue(metrics);
        return value === null ? [] : [{ date: localDate, value }];
    });
}

function roundPoint({ date, value }: TrendPoint): TrendPoint {
    return { date, value: roundTo(value, 2) };
}

/** Compares fast gallops on the surface that has the most of them, and no trial or race. */
export function buildSpeedSection(sessions: readonly ReportSession[]): SpeedSection {
    const gallops = sessions.filter((item) => item.workType === 'gallop' && isFastGallop(item));
    const comparable = maxBy(Object.values(groupBy(gallops, 'surface')), 'length') ?? [];
    const points = listPoints(comparable, ({ topSpeedMs }) => topSpeedMs);
    const { verdict, line } = assessTrend(points, MIN_SPEED_CHANGE_MS);
    return {
        kind: 'speed',
        verdict,
        surface: comparable.at(0)?.surface ?? null,
        points,
        line: line && { from: roundPoint(line.from), to: roundPoint(line.to) },
    };
}

function getRecoveryCurve(sessions: readonly ReportSession[]): RecoveryCurve {
    const { peakHr, heartRates } = getMedianRecovery(sessions);
    return { peakHr, heartRates };
}

/**
 * The score allows for how hard the work was, and the heart rate at 240 s is what the owner reads.
 * A change is claimed only when both show it.
 */
export function buildRecoverySection(sessions: readonly ReportSession[]): RecoverySection {
    const comparable = sessions.filter(
        ({ metrics }) => getComparableRecoveryScore(metrics) !== null,
    );
    const sessionCount = comparable.length;
    const scores = listPoints(comparable, getComparableRecoveryScore);
    const { verdict } = assessTrend(scores, MIN_RECOVERY_SCORE_CHANGE);
    if (verdict === 'insufficient') {
        const latest = sessionCount > 0 ? getRecoveryCurve(comparable.slice(-1)) : null;
        return { kind: 'recovery', verdict, sessionCount, earliest: null, latest };
    }

    const curveSessionCount = Math.min(Math.floor(sessionCount / 2), MAX_CURVE_SESSION_COUNT);
    const earliest = getRecoveryCurve(comparable.slice(0, curveSessionCount));
    const latest = getRecoveryCurve(comparable.slice(-curveSessionCount));
    const [earliestBpm, latestBpm] = [earliest.heartRates.s240, latest.heartRates.s240];
    const isConfirmed =
        earliestBpm !== null &&
        latestBpm !== null &&
        classifyGain(earliestBpm - latestBpm, MIN_HEART_RATE_CHANGE_BPM) === verdict;
    return {
        kind: 'recovery',
        verdict: isConfirmed ? verdict : 'level',
        sessionCount,
        earliest,
        latest,
    };
}

function getSymmetryVerdict(flags: readonly boolean[]): SymmetrySection['verdict'] {
    if (flags.length === 0) return 'insufficient';
    if (flags.at(-1)) return 'flagged';
    return flags.includes(true) ? 'flaggedEarlier' : 'unflagged';
}

/** `earlierSessions` precede the range, and can begin a sequence that is flagged within it. */
export function buildSymmetrySection(
    sessions: readonly ReportSession[],
    earlierSessions: readonly ReportSession[],
): SymmetrySection {
    const points = listPoints(sessions, ({ symmetryIndex }) => symmetryIndex);
    const indexHistory = earlierSessions.map(({ metrics }) => metrics.symmetryIndex);
    const flags: boolean[] = [];
    for (const { value } of points) {
        indexHistory.push(value);
        flags.push(getSymmetryFlag(indexHistory) !== null);
    }
    return {
        kind: 'symmetry',
        verdict: getSymmetryVerdict(flags),
        flaggedCount: flags.filter(Boolean).length,
        points,
    };
}
