import type { Workout } from '../../../interfaces/health';

/** A shorter lap is a button pressed twice, or the way to the stop button. */
export const MIN_LAP_MS = 5000;

/** A day on a 400 m track has under 800. */
const MOST_LAPS = 2000;

function instantsOf({ activities, lapEndsMs, markersMs }: Workout): readonly number[] {
  if (activities.length > 1) return activities.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  return lapEndsMs.length > 0 ? lapEndsMs : markersMs;
}

/** From the workout's activities if it has several, else its lap events, else its markers. */
export function lapCutsOf(workout: Workout): number[] {
  const { startMs, endMs } = workout;
  const inside = instantsOf(workout).filter((atMs) => atMs >= startMs + MIN_LAP_MS && atMs <= endMs - MIN_LAP_MS);
  const cutsMs = [...new Set(inside.map((atMs) => Math.round(atMs - startMs)))].sort((a, b) => a - b);
  return cutsMs.length < 2 * MOST_LAPS ? cutsMs : [];
}
