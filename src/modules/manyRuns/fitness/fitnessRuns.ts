import { sum } from 'ramda';
import type { SteadyMinutes } from '../../../interfaces/fitness';
import type { Day, Run } from '../../../interfaces/run';
import { medianInPlace } from '../../basics/maths/median';
import { MIN_RUNNING_M_PER_SEC } from '../../oneRun/heartRate/steadyMinutes';
import { VALID } from '../../oneRun/samples/limits';
import { medianOfCounts } from '../../oneRun/splits/medians';
import { lastMovementMs } from '../../oneRun/workout/movingTime';
import { comparablePaceOf, isLeftRunning } from '../../oneRun/workout/pace';
import { mayEnter, onlyFor } from '../counting/standing';
import { rangeStart } from '../trends/ranges';

/** A run that starts sooner after another starts with a raised pulse. */
const MIN_REST_MS = 3600_000;
/** Heart rate lags behind effort, which flatters the average of a shorter run. */
const MIN_WHOLE_RUN_SEC = 20 * 60;
const USUAL_STEP_BPM = 5;
const NEAR_USUAL_BPM = 15;
const MIN_STEADY_MINUTES = 8;

/** A run that can tell of fitness: by its steady minutes, or without a curve by its average. */
export type FitnessRun = { readonly run: Run } & (
  { readonly steady: SteadyMinutes } | { readonly steady: null; readonly avgHr: number }
);

/** Those of that day and later, newest first. `all` has the locked runs too, which follow the visible ones. */
export function fitnessRunsSince(from: Day, all: readonly Run[], isVisible: (run: Run) => boolean): FitnessRun[] {
  const found: FitnessRun[] = [];
  const counted = onlyFor('totals', all);
  for (let index = 0; index < counted.length && counted[index].day >= from && isVisible(counted[index]); index++) {
    const run = counted[index];
    const { summary, kinds } = run;
    if (!summary || !mayEnter(run, 'trends') || comparablePaceOf(run) === null) continue;
    const before = counted.at(index + 1);
    if (before && !isLeftRunning(before) && run.startMs - lastMovementMs(before) <= MIN_REST_MS) continue;
    if (kinds.includes('intervals') || (kinds.includes('hilly') && summary.levelDistanceM === null)) continue;
    const { steady, avgHr } = summary;
    if (steady) found.push({ run, steady });
    else if (
      avgHr !== null &&
      run.durationSec >= MIN_WHOLE_RUN_SEC &&
      run.distanceM > run.durationSec * MIN_RUNNING_M_PER_SEC
    )
      found.push({ run, steady, avgHr });
  }
  return found;
}

/** The median of the steady minutes, else of the averages, in the year up to the latest of these runs. */
export function usualBpmOf(newestFirst: readonly FitnessRun[]): number | null {
  const telling = newestFirst.filter(({ steady }) => steady === null || steady.bpm.length > 0);
  if (telling.length === 0) return null;
  const from = rangeStart('year', telling[0].run.day);
  const minutesByBpm = new Array<number>(VALID.heartRate.max + 1).fill(0);
  const averages: number[] = [];
  for (const each of telling) {
    if (each.run.day < from) break;
    if (each.steady === null) averages.push(each.avgHr);
    else each.steady.minutes.forEach((minutes, index) => (minutesByBpm[each.steady.bpm[index]] += minutes));
  }
  const minutes = sum(minutesByBpm);
  const medianBpm = minutes > 0 ? medianOfCounts(minutesByBpm, minutes) : medianInPlace(averages);
  return Math.round(medianBpm / USUAL_STEP_BPM) * USUAL_STEP_BPM;
}

/** Null with too few steady minutes near the usual heart rate. */
export function metresPerBeatOf(each: FitnessRun, usualBpm: number): number | null {
  if (each.steady === null) return each.run.distanceM / ((each.avgHr * each.run.durationSec) / 60);
  const { bpm, minutes, distanceM } = each.steady;
  const total = { minutes: 0, beats: 0, distanceM: 0 };
  for (let index = 0; index < bpm.length; index++) {
    if (Math.abs(bpm[index] - usualBpm) > NEAR_USUAL_BPM) continue;
    total.minutes += minutes[index];
    total.beats += minutes[index] * bpm[index];
    total.distanceM += distanceM[index];
  }
  return total.minutes >= MIN_STEADY_MINUTES ? total.distanceM / total.beats : null;
}
