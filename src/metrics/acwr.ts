import { addDays, getDayNumber } from './dates';
import { roundTo } from './rounding';
import type { WorkloadRow } from './types';

export const ACUTE_DAY_COUNT = 7;
const CHRONIC_DAY_COUNT = 28;
export const BASELINE_DAY_COUNT = 14;
/** The upper bound of each band; only that of `low` is exclusive. */
export const ACWR_BAND_LIMITS = { low: 0.8, inRange: 1.3, high: 1.5 } as const;

export type AcwrBand = 'low' | 'inRange' | 'high' | 'veryHigh';

export type Acwr =
    | {
          state: 'building';
          /** The days from the baseline's first session to the windows' end; 0 without one. */
          dayCount: number;
      }
    | {
          state: 'ready';
          ratio: number;
          band: AcwrBand;
          /** Mean daily load of each window. */
          acuteLoad: number;
          chronicLoad: number;
      };

export interface LoadDay {
    date: string;
    load: number;
    ratio: number | null;
}

type LoadRow = Pick<WorkloadRow, 'localDate' | 'load'>;

/** Total load by days before a reference date; `undefined` for a day without a session. */
export type DailyLoads = readonly (number | undefined)[];

export function getAcwrBand(ratio: number): AcwrBand {
    if (ratio < ACWR_BAND_LIMITS.low) {
        return 'low';
    }
    if (ratio <= ACWR_BAND_LIMITS.inRange) {
        return 'inRange';
    }
    return ratio <= ACWR_BAND_LIMITS.high ? 'high' : 'veryHigh';
}

/** The daily loads that the ACWR of the last `dayCount` days depends on. */
export function getDailyLoads(
    rows: readonly LoadRow[],
    today: string,
    dayCount: number,
): DailyLoads {
    // A baseline that began within the chronic window is found by the 28 empty days before it.
    const length = dayCount + 2 * CHRONIC_DAY_COUNT + 1;
    const firstDate = addDays(today, 1 - length);
    const todayNumber = getDayNumber(today);
    const loads = new Array<number | undefined>(length).fill(undefined);
    for (const { localDate, load } of rows) {
        if (localDate >= firstDate && localDate <= today) {
            const daysAgo = todayNumber - getDayNumber(localDate);
            loads[daysAgo] = (loads[daysAgo] ?? 0) + (load ?? 0);
        }
    }
    return loads;
}

/** The index of the baseline's first session, as seen from `dayIndex`; `null` without one. */
function findBaselineStart(loads: DailyLoads, dayIndex: number): number | null {
    let startIndex: number | null = null;
    for (let index = dayIndex; index <= (startIndex ?? dayIndex) + CHRONIC_DAY_COUNT; index += 1) {
        if (loads[index] !== undefined) {
            startIndex = index;
            if (index > dayIndex + CHRONIC_DAY_COUNT) {
                break;
            }
        }
    }
    return startIndex;
}

function getMeanLoad(loads: DailyLoads, endIndex: number, dayCount: number): number {
    let total = 0;
    for (let index = endIndex; index < endIndex + dayCount; index += 1) {
        total += loads[index] ?? 0;
    }
    return total / dayCount;
}

/** The ACWR that was shown `daysAgo` days before the reference date of `loads`. */
export function getAcwrOnDay(loads: DailyLoads, daysAgo: number): Acwr {
    const startIndex = findBaselineStart(loads, daysAgo);
    const endIndex = loads[daysAgo] === undefined ? daysAgo + 1 : daysAgo;
    const dayCount = startIndex === null ? 0 : startIndex - endIndex + 1;
    if (dayCount < BASELINE_DAY_COUNT) {
        return { state: 'building', dayCount };
    }
    const acuteLoad = getMeanLoad(loads, endIndex, ACUTE_DAY_COUNT);
    const chronicLoad = getMeanLoad(loads, endIndex, Math.min(dayCount, CHRONIC_DAY_COUNT));
    if (chronicLoad === 0) {
        return { state: 'building', dayCount: 0 };
    }
    const ratio = roundTo(acuteLoad / chronicLoad, 2);
    return { state: 'ready', ratio, band: getAcwrBand(ratio), acuteLoad, chronicLoad };
}

/** The acute:chronic workload ratio. `rows` may be in any order. */
export function getAcwr(rows: readonly LoadRow[], today: string): Acwr {
    return getAcwrOnDay(getDailyLoads(rows, today, 1), 0);
}

/** The load and the ratio of each of the last `dayCount` days, oldest first. */
export function getLoadSeries(
    rows: readonly LoadRow[],
    today: string,
    dayCount: number,
): LoadDay[] {
    const loads = getDailyLoads(rows, today, dayCount);
    return Array.from({ length: dayCount }, (_, index) => {
        const daysAgo = dayCount - 1 - index;
        const acwr = getAcwrOnDay(loads, daysAgo);
        return {
            date: addDays(today, -daysAgo),
            load: roundTo(loads[daysAgo] ?? 0, 2),
            ratio: acwr.state === 'ready' ? acwr.ratio : null,
        };
    });
}
