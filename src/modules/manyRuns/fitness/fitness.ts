import { sortBy } from 'ramda';
import type { Horizon } from '../../../interfaces/analysis';
import type { Fitness, FitnessGroup } from '../../../interfaces/fitness';
import type { Run } from '../../../interfaces/run';
import type { TrendRange } from '../../../interfaces/trends';
import { rangeStart } from '../trends/ranges';
import { pointOfRun, trendOf } from '../trends/trend';
import { metresPerBeatOf, type FitnessRun } from './fitnessRuns';

function groupOf({ run, steady }: FitnessRun): FitnessGroup {
  if (steady === null) return 'wholeRuns';
  return run.isIndoor ? 'indoor' : 'outdoor';
}

/** From the group with the most runs in the range. Null where no run has a figure. */
export function fitnessOf(
  newestFirst: readonly FitnessRun[],
  bpm: number,
  range: TrendRange,
  horizon: Horizon,
): Fitness | null {
  const from = rangeStart(range, horizon.today);
  const figures: Record<FitnessGroup, Map<Run, number>> = {
    outdoor: new Map(),
    indoor: new Map(),
    wholeRuns: new Map(),
  };
  for (const each of newestFirst) {
    const metres = each.run.day >= from ? metresPerBeatOf(each, bpm) : null;
    if (metres !== null) figures[groupOf(each)].set(each.run, metres);
  }
  const [group] = sortBy((name) => -figures[name].size, ['outdoor', 'indoor', 'wholeRuns'] as const);
  const metresPerBeat = figures[group];
  const points = [...metresPerBeat].reverse().map(([run, metres]) => pointOfRun(run, 60_000 / (metres * bpm)));
  const trend = trendOf(points, range, horizon, { isPace: true });
  return trend && { bpm, group, metresPerBeat, trend };
}
