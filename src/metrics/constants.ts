import type { UnitSystem } from './types';

/** Increment when a change alters the figures computed from an existing recording. */
export const METRICS_VERSION = 1;

export const FURLONG_M = 201.168;
export const SECTIONAL_LENGTH_M: Record<UnitSystem, number> = { metric: 200, imperial: FURLONG_M };

/** The distance that trainers quote: the last 600 m, or the last 3 furlongs. */
export const HEADLINE_DISTANCE_M: Record<UnitSystem, number> = { metric: 600, imperial: 603.504 };

export const BEST_DISTANCES_M: Record<UnitSystem, readonly number[]> = {
    metric: [200, 400, 600, 1000],
    imperial: [FURLONG_M, 402.336, 603.504, 1005.84],
};

export const RECOVERY_DURATION_MS = 240_000;
export const RECOVERY_TIMES_S = { s30: 30, s60: 60, s120: 120, s240: 240 } as const;
export const RECOVERY_KEYS = ['s30', 's60', 's120', 's240'] as const;

/** A fix with a larger accuracy radius is rejected. */
export const MAX_ACCURACY_M = 30;

/** A longer interval between fixes is a GPS gap. */
export const MAX_FIX_INTERVAL_MS = 5000;

/** A longer interval between heart rate samples is a gap. */
export const MAX_HEART_RATE_INTERVAL_MS = 3000;
