import type { Horizon, VolumeTakeaway } from '../../../interfaces/analysis';
import type { Run } from '../../../interfaces/run';
import type { TrendRange } from '../../../interfaces/trends';
import { addDays } from '../../basics/calendar/days';
import { percentApart } from '../../format/periods';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { mayEnter } from '../counting/standing';
import { inShortestRange, rangeStart } from '../trends/ranges';
import { lastComparedDay, runsWithin, totalsOf, whyNotCompared } from '../volume/totals';
import { ifUndoubted, type TakeawaySources } from './sources';

/** A change in volume of under this is none. */
const STEADY_PERCENT = 2;

function changeOf(recentM: number, earlierM: number): 'up' | 'down' | 'steady' {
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

/** From the first run of a range on. It begins after the last locked or doubtful run, so that it agrees with the totals. */
function habitOf(range: TrendRange, { visible, horizon }: TakeawaySources): VolumeTakeaway | null {
  const { today, lastLockedDay } = horizon;
  const start = rangeStart(range, today);
  const lastBarredDay = visible.find((run) => !mayEnter(run, 'trends'))?.day ?? lastLockedDay ?? '';
  const inRange = visible.filter(({ day }) => day >= start && day > lastBarredDay);
  if (inRange.length < MIN_RUNS_PER_WINDOW) return null;
  const from = inRange.reduce((first, { day }) => (day < first ? day : first), today);
  if (from === today) return null;
  return { kind: 'habit', from, runs: inRange.length, distanceM: totalsOf(inRange).distanceM };
}

/** Running less is the plan while the runner `isResting`, and no news after a break. */
export function volumeTakeaway(sources: TakeawaySources, isResting: boolean): VolumeTakeaway | null {
  const maySayLess = !isResting && !sources.horizon.comeback;
  for (const count of [4, 2]) {
    const told = ifUndoubted(sources, (runs, horizon) => lastWeeks(count, runs, horizon));
    if (told?.kind === 'weeks' && (maySayLess || told.change !== 'down')) return told;
  }
  return inShortestRange((range) => habitOf(range, sources));
}
