import { sum, uniq } from 'ramda';
import type { NoFitnessReason, SteadyMinutes } from '../../../interfaces/fitness';
import type { Day, Run } from '../../../interfaces/run';
import { medianInPlace } from '../../basics/maths/median';
import { MIN_RUNNING_M_PER_SEC } from '../../oneRun/heartRate/steadyMinutes';
import { VALID } from '../../oneRun/samples/limits';
import { medianOfCounts } from '../../oneRun/splits/medians';
import { lastMovementMs } from '../../oneRun/workout/movingTime';
import { comparablePaceOf, isLeftRunning } from '../../oneRun/workout/pace';
import { mayEnter } from '../counting/standing';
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

/** The run as it tells of fitness, or the step that drops it. `before` is the run that came before it. */
function asFitnessRun(run: Run, before: Run | undefined): FitnessRun | NoFitnessReason {
  const { summary, kinds } = run;
  if (!mayEnter(run, 'trends')) return 'doubtful';
  if (!summary || comparablePaceOf(run) === null) return 'notSteady';
  const { steady, avgHr } = summary;
  if (!steady && avgHr === null) return 'noHeartRate';
  if (kinds.includes('intervals')) return 'intervals';
  const isHilly = kinds.includes('hilly');
  if (isHilly && summary.levelDistanceM === null) return 'hilly';
  if (before && !isLeftRunning(before) && run.startMs - lastMovementMs(before) <= MIN_REST_MS) return 'afterAnother';
  if (steady) return { run, steady };
  const isRun = run.durationSec >= MIN_WHOLE_RUN_SEC && run.distanceM > run.durationSec * MIN_RUNNING_M_PER_SEC;
  return isRun && avgHr !== null ? { run, steady, avgHr } : 'notSteady';
}

/** What becomes of each visible run of that day and later, newest first. `counted` goes on with the locked ones. */
export function siftForFitness(from: Day, counted: readonly Run[], visibleCount: number) {
  const sifted: (FitnessRun | NoFitnessReason)[] = [];
  for (let index = 0; index < visibleCount && counted[index].day >= from; index++)
    sifted.push(asFitnessRun(counted[index], counted[index + 1]));
  return sifted;
}

/** Why none of these gives a figure: the reason that they all share, if there is one. Null without a run. */
export function whyNoFitness(sifted: readonly (FitnessRun | NoFitnessReason)[]): NoFitnessReason | null {
  function reasonOf(each: FitnessRun | NoFitnessReason): NoFitnessReason {
    if (typeof each === 'string') return each;
    if (sum(each.steady?.minutes ?? []) >= MIN_STEADY_MINUTES) return 'otherHeartRate';
    return each.run.kinds.includes('hilly') ? 'hilly' : 'notSteady';
  }
  const [reason = null, other] = uniq(sifted.map(reasonOf));
  return other ? 'notSteady' : reason;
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
