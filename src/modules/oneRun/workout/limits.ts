export const MIN_DISTANCE_M = 200;
export const MIN_DURATION_SEC = 60;

/** A workout without any distance is listed from this long, so that the runner can type one. */
export const MIN_UNMEASURED_SEC = 300;

/** Far past any run, and any slip of the finger. Larger values are damage, and would swamp every total. */
export const MAX_DISTANCE_M = 100_000_000;
export const MAX_DURATION_SEC = 365 * 24 * 3600;

/** Faster than any runner holds for a kilometre. */
export const MAX_SPEED_M_PER_SEC = 8.5;

export const FREE_RUNS = 20;

/** Each side of a comparison needs this many. */
export const MIN_RUNS_PER_WINDOW = 4;
