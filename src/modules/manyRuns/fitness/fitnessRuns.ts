import { sum } from 'ramda';
import type { SteadyMinutes } from '../../../interfaces/fitness';
import type { Day, KindsOf, Run } from '../../../interfaces/run';
import type { SummaryRecords } from '../../../interfaces/summary';
import { medianInPlace } from '../../basics/maths/median';
import { MIN_RUNNING_M_PER_SEC } from '../../oneRun/heartRate/steadyMinutes';
import { VALID } from '../../oneRun/samples/limits';
import { medianOfCounts } from '../../oneRun/splits/medians';
import { lastMovementMs } from '../../oneRun/workout/movingTime';
import { hasPace, isInflated, isLeftRunning } from '../../oneRun/workout/pace';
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

export interface FitnessSources {
  /** Newest first. The locked runs follow the visible ones. */
  readonly counted: readonly Run[];
  readonly visibleCount: number;
  readonly records: SummaryRecords;
  readonly kindsOf: KindsOf;
}

/** Those of that day and later, newest first. */
export function fitnessRunsSince(from: Day, { counted, visibleCount, records, kindsOf }: FitnessSources): FitnessRun[] {
  const found: FitnessRun[] = [];
  for (let index = 0; index < visibleCount && counted[index].day >= from; index++) {
    const run = counted[index];
    const summary = records.get(run.id)?.summary;
    if (!summary || summary.beatsWorldBest || !hasPace(run) || isInflated(run, summary.lostM)) continue;
    const before = counted.at(index + 1);
    if (before && !isLeftRunning(before) && run.startMs - lastMovementMs(before) <= MIN_REST_MS) continue;
    const kinds = kindsOf(run);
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
