import type { Horizon, VolumeTakeaway } from '../../../interfaces/analysis';
import type { Run } from '../../../interfaces/run';
import { addDays } from '../../basics/calendar/days';
import { percentApart } from '../../format/periods';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { lastComparedDay, runsWithin, totalsOf, whyNotCompared } from '../volume/totals';
import { ifUndoubted, type TakeawaySources } from './sources';

const MOST_LATEST_RUNS = 5;

/** A change in volume of under this is none. */
const STEADY_PERCENT = 2;

function changeOf(recentM: number, earlierM: number): VolumeTakeaway['change'] {
  if (percentApart(recentM, earlierM) < STEADY_PERCENT) return 'steady';
  return recentM > earlierM ? 'up' : 'down';
}

function lastWeeks(count: number, runs: readonly Run[], horizon: Horizon): VolumeTakeaway | null {
  const lastDay = lastComparedDay(runs, horizon);
  const [recent, earlier] = [0, 1].map((back) => {
    const to = addDays(lastDay, -back * count * 7);
    const days = { from: addDays(to, 1 - count * 7), to };
    return { ...days, ...totalsOf(runsWithin(runs, days)) };
  });
  if (whyNotCompared(earlier, horizon) || Math.min(recent.runs, earlier.runs) < MIN_RUNS_PER_WINDOW) return null;
  const [recentM, earlierM] = [recent.distanceM, earlier.distanceM];
  return { kind: 'weeks', count, recentM, earlierM, change: changeOf(recentM, earlierM) };
}

function latestLengths(runs: readonly Run[]): VolumeTakeaway | null {
  const count = Math.min(MOST_LATEST_RUNS, runs.length >> 1);
  const [recentM, earlierM] = [0, count].map((from) => totalsOf(runs.slice(from, from + count)).distanceM / count);
  if (count < MIN_RUNS_PER_WINDOW) return null;
  return { kind: 'lengths', count, recentM, earlierM, change: changeOf(recentM, earlierM) };
}

export const volumeTakeaway = (sources: TakeawaySources): VolumeTakeaway | null =>
  ifUndoubted(sources, (runs, horizon) => lastWeeks(4, runs, horizon)) ??
  ifUndoubted(sources, (runs, horizon) => lastWeeks(2, runs, horizon)) ??
  latestLengths(sources.inTrends);
