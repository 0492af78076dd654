import type { Workout } from '../../../interfaces/health';
import type { Recording } from '../../../interfaces/recording';
import type { LocalTime } from '../../../interfaces/run';
import { localTimeInZone, localTimeOnPhone } from '../../basics/calendar/timeZones';
import { cutsOf } from '../laps/lapCuts';
import { MAX_DISTANCE_M, MAX_DURATION_SEC, MIN_DISTANCE_M, MIN_DURATION_SEC } from './limits';
import { findPauses } from './pauses';

const LAST_VALID_MS = Date.UTC(9999, 0, 1);
const MAX_ELEVATION_GAIN_M = 100_000;
const MAX_TEMPERATURE_C = 60;

type Measures = Pick<Workout, 'startMs' | 'endMs' | 'durationSec' | 'distanceM'>;

// Written so that NaN fails each comparison.
export const isPossible = (run: Measures): boolean =>
  run.startMs >= 0 &&
  run.endMs >= run.startMs &&
  run.endMs < LAST_VALID_MS &&
  run.durationSec >= MIN_DURATION_SEC &&
  run.durationSec <= MAX_DURATION_SEC &&
  (run.distanceM === null || (run.distanceM >= 0 && run.distanceM <= MAX_DISTANCE_M));

/** One without a total may, as its samples can give it a distance. Apps write a total of zero for "unknown". */
export const canCount = (workout: Measures): boolean =>
  isPossible(workout) && (!workout.distanceM || workout.distanceM >= MIN_DISTANCE_M);

/** Some apps save a workout that ends as it starts, or too soon for any run. Its duration then gives its extent. */
const reachMs = ({ startMs, endMs, durationSec }: Workout) =>
  endMs - startMs < MIN_DURATION_SEC * 1000 ? startMs + Math.round(durationSec * 1000) : endMs;

/** Without a zone of its own, a run keeps the time that the phone's zone gave it at first. */
function localStart(
  { startMs, timeZone }: Workout,
  stored: Recording | undefined,
  phoneZone: string | null,
): LocalTime {
  const inZone = timeZone ? localTimeInZone(startMs, timeZone) : null;
  if (inZone) return inZone;
  const onPhone = localTimeOnPhone(startMs, phoneZone);
  return { day: stored?.day ?? onPhone.day, minute: stored?.startMinute ?? onPhone.minute };
}

/** Null for a workout that can never count. What Health no longer shows of a `stored` run is kept. */
export function importWorkout(
  workout: Workout,
  stored: Recording | undefined,
  { phoneZone, arrivedAtMs }: { phoneZone: string | null; arrivedAtMs: Recording['arrivedAtMs'] },
): Recording | null {
  if (!canCount(workout)) return null;
  const totalM = workout.distanceM || null;
  const { id, startMs, durationSec, avgHr, elevationGainM, isIndoor, sourceId, sourceName, userEntered } = workout;
  const { temperatureC } = workout;
  const endMs = reachMs(workout);
  const { day, minute } = localStart(workout, stored, phoneZone);
  return {
    id,
    startMs,
    endMs,
    pauses: findPauses({ ...workout, endMs }),
    day,
    startMinute: minute,
    durationSec,
    distanceM: totalM ?? stored?.distanceM ?? null,
    hasTotal: totalM !== null,
    avgHr,
    hasOwnHr: avgHr !== null || (stored?.hasOwnHr ?? false),
    settledAtMs: null,
    elevationGainM:
      elevationGainM && elevationGainM > 0 && elevationGainM <= MAX_ELEVATION_GAIN_M ? elevationGainM : null,
    temperatureC: temperatureC !== null && Math.abs(temperatureC) <= MAX_TEMPERATURE_C ? temperatureC : null,
    ...cutsOf({ ...workout, endMs }),
    isIndoor,
    sourceId,
    sourceName,
    userEntered,

    arrivedAtMs: stored ? stored.arrivedAtMs : arrivedAtMs,
  };
}
