/** Whether one session or several consecutive ones raised the flag. */
export type SymmetryFlag = 'single' | 'consecutive';

const SINGLE_SESSION_THRESHOLD_PERCENT = 15;
export const CONSECUTIVE_SESSION_THRESHOLD_PERCENT = 10;
export const CONSECUTIVE_SESSION_COUNT = 3;

/**
 * Returns the flag of the latest assessed session in `indexHistory`.
 *
 * @param indexHistory A horse's symmetry indexes in percent, oldest first. `null` is a session
 * that was not assessed: it neither extends nor ends a sequence.
 */
export function getSymmetryFlag(indexHistory: readonly (number | null)[]): SymmetryFlag | null {
    const recentIndexes = indexHistory
        .filter((indexPercent) => indexPercent !== null)
        .slice(-CONSECUTIVE_SESSION_COUNT);
    if (recentIndexes.length === 0) return null;
    if (recentIndexes[recentIndexes.length - 1] > SINGLE_SESSION_THRESHOLD_PERCENT) return 'single';
    const isConsecutive =
        recentIndexes.length === CONSECUTIVE_SESSION_COUNT &&
        recentIndexes.every((indexPercent) => indexPercent > CONSECUTIVE_SESSION_THRESHOLD_PERCENT);
    return isConsecutive ? 'consecutive' : null;
}
