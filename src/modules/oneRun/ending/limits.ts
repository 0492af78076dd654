/** A run's end is judged in half-minutes. */
export const CELL_MS = 30_000;

// Speeds are in m/s.

/** Slower is the drift of GPS, if steps or heart rate can tell that from a steep climb. */
export const STILL_SPEED = { witnessed: 0.75, alone: 0.4 };

export const LEAST_RUNNING_SPEED = 1.7;

/** Nobody holds more for ten seconds at the end of a run. */
export const DRIVING_SPEED = 7;

export const LEAST_RIDE_MS = 120_000;
export const LEAST_STAND_MS = 300_000;
