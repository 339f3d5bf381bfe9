/** The sections that show times. They use raw times, as a stopwatch does. */

import minBy from 'lodash/minBy';

import { getBests } from '../bests';
import { SECTIONAL_LENGTH_M } from '../constants';
import { roundTo } from '../rounding';
import { findTimedDistance } from '../timed-distances';
import { getSessionTrendValue } from '../trends';
import type { HistorySession, SessionBreakdown, UnitSystem } from '../types';
import { classifyGain } from './assess-trend';
import type { BestsSection, ReportBest, SectionalsSection } from './types';

const MAX_SPLIT_COUNT = 5;
/** Twice the 95th percentile of a sectional's error, rounded. */
const MIN_SPLIT_CHANGE_S = 0.3;

/** The difference of two times as they are shown, in tenths. */
function getGainS(earlierS: number, laterS: number): number {
    return roundTo(roundTo(earlierS, 1) - roundTo(laterS, 1), 1);
}

function getBestsVerdict(bests: ReportBest[], hasEarlierBest: boolean): BestsSection['verdict'] {
    if (bests.length === 0) return 'insufficient';
    if (!hasEarlierBest) return 'first';
    return bests.some(({ gainS }) => gainS !== null) ? 'improved' : 'unimproved';
}

/** The horse's bests at the end of the range. `earlierSessions` precede the range. */
export function buildBestsSection(
    sessions: readonly HistorySession[],
    earlierSessions: readonly HistorySession[],
    units: UnitSystem,
): BestsSection {
    const earlierBests = getBests(earlierSessions, units).map(({ best }) => best);
    const bests = getBests([...earlierSessions, ...sessions], units).flatMap(
        ({ distanceM, best }, index) => {
            if (best === null) return [];
            const timeS = best.time.rawS;
            const gainS = getGainS(earlierBests[index]?.time.rawS ?? timeS, timeS);
            return { distanceM, timeS, date: best.session.localDate, gainS: gainS || null };
        },
    );
    return { kind: 'bests', verdict: getBestsVerdict(bests, earlierBests.some(Boolean)), bests };
}

function getClosingTimeS(session: HistorySession, units: UnitSystem): number | null {
    return getSessionTrendValue(session, 'closingTime', { units, isAdjusted: false });
}

/** The session with the fastest last 600 m or 3 furlongs. */
export function findFastestFinish<Session extends HistorySession>(
    sessions: readonly Session[],
    units: UnitSystem,
): Session | null {
    return minBy(sessions, (session) => getClosingTimeS(session, units)) ?? null;
}

/** Counts back from the finish of the fastest effort, and stops at a GPS gap. */
function listSplitsS(breakdown: SessionBreakdown, units: UnitSystem): number[] {
    const effort = breakdown.efforts.find((_, index) => index === breakdown.fastestEffortIndex);
    const splitsS: number[] = [];
    let previousS = 0;
    for (let count = 1; count <= MAX_SPLIT_COUNT; count += 1) {
        const distanceM = count * SECTIONAL_LENGTH_M[units];
        const time = findTimedDistance(effort?.closingTimes ?? [], distanceM);
        if (time === null || time.isEstimated) break;
        // Differences of rounded times add up to the closing time that is shown.
        splitsS.unshift(getGainS(time.rawS, previousS));
        previousS = time.rawS;
    }
    return splitsS;
}

/** `breakdown` belongs to the result of `findFastestFinish`. */
export function buildSectionalsSection(
    sessions: readonly HistorySession[],
    breakdown: SessionBreakdown | null,
    units: UnitSystem,
): SectionalsSection {
    const session = findFastestFinish(sessions, units);
    const closingTimeS = session && getClosingTimeS(session, units);
    const splitsS = breakdown ? listSplitsS(breakdown, units) : [];
    if (session === null || closingTimeS === null || splitsS.length < 2) {
        return { kind: 'sectionals', verdict: 'insufficient', finish: null };
    }
    const [previousS, lastS] = splitsS.slice(-2);
    return {
        kind: 'sectionals',
        verdict: classifyGain(getGainS(previousS, lastS), MIN_SPLIT_CHANGE_S),
        finish: { date: session.localDate, closingTimeS, splitsS },
    };
}
