import type { Workout } from '../../interfaces/health';
import type { Clock } from '../../interfaces/ports';
import type { StoredRun } from '../../interfaces/run';
import { dayInZone } from '../calendar/timeZones';
import { MAX_DISTANCE_M, MAX_DURATION_SEC, MIN_DISTANCE_M, MIN_DURATION_SEC } from './limits';
import { findPauses } from './pauses';

const LAST_VALID_MS = Date.UTC(9999, 0, 1);

// Written so that NaN fails each comparison.
const canCount = ({ startMs, endMs, durationSec, distanceM }: Workout) =>
  startMs >= 0 &&
  endMs >= startMs &&
  endMs < LAST_VALID_MS &&
  durationSec >= MIN_DURATION_SEC &&
  durationSec <= MAX_DURATION_SEC &&
  (distanceM === null || distanceM === 0 || (distanceM >= MIN_DISTANCE_M && distanceM <= MAX_DISTANCE_M));

/** Null for a workout that can never count. One without a total is kept, as its samples may give a distance. */
export function importWorkout(workout: Workout, clock: Clock): StoredRun | null {
  if (!canCount(workout)) return null;
  const { id, startMs, endMs, durationSec, avgHr, sourceId, sourceName, timeZone, userEntered } = workout;
  // Apps write a total of zero for "unknown".
  const distanceM = workout.distanceM || null;
  return {
    id,
    startMs,
    endMs,
    pauses: findPauses(workout),
    day: (timeZone && dayInZone(startMs, timeZone)) || clock.dayOf(startMs),
    durationSec,
    distanceM,
    distanceIsProvisional: distanceM === null,
    avgHr,
    hasOwnHr: avgHr === null ? null : true,
    sourceId,
    sourceName,
    userEntered,
  };
}
