/** A target speed that is held for a time or over a distance. A speed of 0 is standing. */
export type Phase = { speedMs: number } & ({ durationS: number } | { distanceM: number });

/** The horse runs the phases in order, then pulls up and stands. */
export type Workout = readonly Phase[];

export const WALK_SPEED_MS = 1.5;
export const TROT_SPEED_MS = 3.6;
export const CANTER_SPEED_MS = 6.5;

/** Reaches 1,000 m after about 68 s, and stands at about 1,090 m after 79 s: five sectionals. */
export const STANDING_START_GALLOP: Workout = [
    { speedMs: 0, durationS: 1 },
    { speedMs: 15.2, distanceM: 400 },
    { speedMs: 16.2, distanceM: 400 },
    { speedMs: 16.8, distanceM: 200 },
];

/** Lasts about 245 s, with a trot before and after a 1,200 m gallop. */
export const FULL_WORK: Workout = [
    { speedMs: WALK_SPEED_MS, durationS: 10 },
    { speedMs: TROT_SPEED_MS, durationS: 45 },
    { speedMs: CANTER_SPEED_MS, durationS: 25 },
    { speedMs: 10.5, distanceM: 200 },
    { speedMs: 13.5, distanceM: 400 },
    { speedMs: 15.8, distanceM: 400 },
    { speedMs: 17, distanceM: 200 },
    { speedMs: CANTER_SPEED_MS, durationS: 20 },
    { speedMs: TROT_SPEED_MS, durationS: 40 },
    { speedMs: WALK_SPEED_MS, durationS: 15 },
];

export const COOL_DOWN_WALK: Workout = [{ speedMs: WALK_SPEED_MS, durationS: 300 }];
