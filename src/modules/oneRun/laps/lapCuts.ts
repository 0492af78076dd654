import type { Workout } from '../../../interfaces/health';
import type { Recording } from '../../../interfaces/recording';

/** A shorter lap is a button pressed twice, or the way to the stop button. */
export const MIN_LAP_MS = 5000;

/** A day on a 400 m track has under 800. */
const MOST_LAPS = 2000;

function cutsAt(instantsMs: readonly number[], { startMs, endMs }: Workout): number[] {
  const inside = instantsMs.filter((atMs) => atMs >= startMs + MIN_LAP_MS && atMs <= endMs - MIN_LAP_MS);
  const cutsMs = [...new Set(inside.map((atMs) => Math.round(atMs - startMs)))].sort((a, b) => a - b);
  return cutsMs.length < 2 * MOST_LAPS ? cutsMs : [];
}

/** Laps are the workout's activities if it has several, else its lap events. */
export function cutsOf(workout: Workout): Pick<Recording, 'lapCutsMs' | 'markerCutsMs'> {
  const { activities, lapBoundsMs, markersMs } = workout;
  const boundsMs = activities.length > 1 ? activities.flatMap(({ startMs, endMs }) => [startMs, endMs]) : lapBoundsMs;
  return { lapCutsMs: cutsAt(boundsMs, workout), markerCutsMs: cutsAt(markersMs, workout) };
}
