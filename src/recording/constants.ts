/** A shorter session is aborted and not uploaded. */
export const MIN_SESSION_DURATION_MS = 60_000;

/** A session ends by itself at this length, which keeps its upload within the server's limits. */
export const MAX_SESSION_DURATION_MS = 6 * 60 * 60_000;

/** After a relaunch, a live session resumes when its last sample is younger than this. */
export const MAX_RESUME_AGE_MS = 5 * 60_000;

/** The rider is asked whether to stop after standing for this long. */
export const STATIONARY_PROMPT_MS = 15 * 60_000;

/** How often deadlines are evaluated, the journal is written and live state is published. */
export const TICK_INTERVAL_MS = 500;
