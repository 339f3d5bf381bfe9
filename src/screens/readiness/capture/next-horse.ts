import type { Horse } from '@/api/types';
import type { RecentHistory } from '@/storage/recent-history';

/** The first horse after `horseId`, wrapping around, that is in work and has no reading today. */
export function findNextHorse(
    horses: readonly Horse[],
    histories: ReadonlyMap<string, RecentHistory>,
    horseId: string,
    today: string,
): Horse | null {
    const index = horses.findIndex(({ id }) => id === horseId);
    const isDue = ({ id, archived, isReadOnly, isResting, isHistoryVisible }: Horse): boolean =>
        isHistoryVisible &&
        !(archived || isReadOnly || isResting) &&
        !histories.get(id)?.hrvReadings.some(({ date }) => date === today);
    return [...horses.slice(index + 1), ...horses.slice(0, index)].find(isDue) ?? null;
}
