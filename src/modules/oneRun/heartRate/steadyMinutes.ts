import { range, sum } from 'ramda';
import type { RunAnalysis } from '../../../interfaces/curve';
import type { SteadyMinutes } from '../../../interfaces/fitness';
import { addTo } from '../../basics/maths/addTo';
import { differences } from '../../basics/maths/differences';
import { valuesAt } from '../../basics/maths/valuesAt';
import { distancesAtM } from '../curve/readCurve';
import { medianBpms } from '../splits/medians';
import { movingTimeMs } from '../workout/movingTime';

const MINUTE_MS = 60_000;
/** Before the first the heart is still catching up, and after the last it drifts. */
const FIRST_MINUTE = 6;
const LAST_MINUTE = 60;
/** A minute is judged together with this many before it. */
const LEAD_IN_MINUTES = 2;
/** Slower is a walk, in which a heartbeat covers far less. */
export const MIN_RUNNING_M_PER_SEC = 1.7;
const MIN_METRES_A_MINUTE = MIN_RUNNING_M_PER_SEC * 60;
/** Of the slowest minute against the fastest. */
const MIN_SPEED_SHARE = 0.85;
const MAX_GRADE = 0.03;

function gathered(found: readonly { bpm: number; distanceM: number }[]): SteadyMinutes {
  const byBpm = new Map<number, number[]>();
  for (const { bpm, distanceM } of found) addTo(byBpm, Math.round(bpm), distanceM);
  const groups = [...byBpm].sort(([a], [b]) => a - b);
  return {
    bpm: groups.map(([bpm]) => bpm),
    minutes: groups.map(([, lengthsM]) => lengthsM.length),
    distanceM: groups.map(([, lengthsM]) => Math.round(sum(lengthsM) * 10) / 10),
  };
}

/** The minutes of even, level running, in which heart rate answers to pace alone. */
export function steadyMinutesOf({ run, curve, heartRate: { course }, hills }: RunAnalysis): SteadyMinutes | null {
  if (typeof curve === 'string' || !course) return null;
  const count = Math.min(LAST_MINUTE, Math.floor(movingTimeMs(run) / MINUTE_MS));
  const boundsMs = range(0, count + 1).map((minute) => minute * MINUTE_MS);
  const lengthsM = differences(distancesAtM(curve, boundsMs));
  const risesM = hills && differences(valuesAt(hills.timeMs, hills.heightM, boundsMs));
  // The last median takes all that is left of the run.
  const bpms = medianBpms(course.moving, [...boundsMs.slice(1), Infinity]);
  const isLevelRunning = lengthsM.map(
    (lengthM, index) =>
      lengthM > MIN_METRES_A_MINUTE &&
      Math.abs(risesM?.[index] ?? 0) <= lengthM * MAX_GRADE &&
      !curve.guesses.some(({ startMs, endMs }) => startMs < boundsMs[index + 1] && endMs > boundsMs[index]),
  );

  const found = [];
  for (let index = FIRST_MINUTE - 1; index < count; index++) {
    const bpm = bpms[index];
    const from = index - LEAD_IN_MINUTES;
    if (bpm === null || isLevelRunning.slice(from, index + 1).includes(false)) continue;
    const recentM = lengthsM.slice(from, index + 1);
    if (Math.min(...recentM) >= Math.max(...recentM) * MIN_SPEED_SHARE) found.push({ bpm, distanceM: lengthsM[index] });
  }
  return gathered(found);
}
