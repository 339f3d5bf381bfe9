import type { BoardSession } from '@/live/board';
import type { Sectional, UnitSystem } from '@/metrics/types';

/** The closing time that trainers ask for first: the last 600 m, or the last 3 furlongs. */
export const MAIN_CLOSING_SECTIONAL_COUNT = 3;

export function getSectionals({ progress }: BoardSession, units: UnitSystem): Sectional[] {
    return units === 'metric' ? progress.sectionals : progress.furlongSectionals;
}
