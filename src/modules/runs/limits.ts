export const MIN_DISTANCE_M = 200;
export const MIN_DURATION_SEC = 60;

/** Far past any run, and any slip of the finger. Larger values are damage, and would swamp every total. */
export const MAX_DISTANCE_M = 100_000_000;
export const MAX_DURATION_SEC = 365 * 24 * 3600;

/** Faster than any runner holds for a kilometre. */
export const MAX_SPEED_M_PER_SEC = 8.5;

export const FREE_RUNS = 20;

/** Samples and routes can reach Health this long after their workout. */
const ARRIVAL_TIME_MS = 3 * 24 * 3600 * 1000;

export const mayStillArrive = (run: { readonly endMs: number }, nowMs: number): boolean =>
  nowMs < run.endMs + ARRIVAL_TIME_MS;
