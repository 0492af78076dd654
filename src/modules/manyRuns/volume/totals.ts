import type { AverageRun, Horizon, PeriodUnit, Totals } from '../../../interfaces/analysis';
import type { NoComparison } from '../../../interfaces/coverage';
import type { Recording } from '../../../interfaces/recording';
import type { Day, DayRange, Interval, Run } from '../../../interfaces/run';
import { addDays, DAY_MS, dayNumberOf } from '../../basics/calendar/days';
import { isLeftRunning } from '../../oneRun/workout/pace';

export function totalsOf(runs: readonly Run[]): Totals {
  let distanceM = 0;
  let durationSec = 0;
  for (let index = 0; index < runs.length; index++) {
    distanceM += runs[index].distanceM;
    if (!isLeftRunning(runs[index])) durationSec += runs[index].durationSec;
  }
  return { runs: runs.length, distanceM, durationSec };
}

/** A workout that was left running has no duration to average. */
export function averageOf(runs: readonly Run[]): AverageRun | null {
  if (runs.length === 0) return null;
  const { distanceM, durationSec } = totalsOf(runs);
  const timedRuns = runs.length - runs.filter(isLeftRunning).length;
  return { distanceM: distanceM / runs.length, durationSec: timedRuns > 0 ? durationSec / timedRuns : null };
}

/** A run's local day lies within this of its start in UTC. */
const ZONE_REACH_MS = DAY_MS;

/** The place of the first run that started before that time. */
function placeBefore(newestFirst: readonly Interval[], atMs: number): number {
  let [low, high] = [0, newestFirst.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (newestFirst[middle].startMs < atMs) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function runsWithin<Each extends Run | Recording>(newestFirst: readonly Each[], { from, to }: DayRange): Each[] {
  const first = placeBefore(newestFirst, (dayNumberOf(to) + 1) * DAY_MS + ZONE_REACH_MS);
  const end = placeBefore(newestFirst, dayNumberOf(from) * DAY_MS - ZONE_REACH_MS);
  return newestFirst.slice(first, end).filter(({ day }) => day >= from && day <= to);
}

/** Whether the free limit hides runs of a window that starts on this day. */
export const isCut = (from: Day, { lastLockedDay }: Horizon): boolean =>
  lastLockedDay !== null && lastLockedDay >= from;

/** Where a comparison ends. Today counts on either side only once it has a run. */
export const lastComparedDay = (runs: readonly Run[], { today }: Horizon): Day =>
  runsWithin(runs, { from: today, to: addDays(today, 2) }).length > 0 ? today : addDays(today, -1);

/** A history that begins later in a window would make any volume after it look like a rise. */
export const LATE_START_DAYS: Record<PeriodUnit, number> = { week: 1, month: 0, year: 7 };

/** Why the distance of these days is not compared with that of later ones. Null if it is. */
export function whyNotCompared({ from, to }: DayRange, horizon: Horizon, lateDays = 0): NoComparison | null {
  const { startDay } = horizon;
  const isLate = startDay > addDays(from, lateDays) || (startDay > to && startDay > from);
  // First, as unlocking would not help.
  if (isLate) return { reason: 'lateStart', startDay };
  return isCut(from, horizon) ? { reason: 'locked' } : null;
}

export const longestOf = (runs: readonly Run[]): Run | null =>
  runs.reduce<Run | null>((found, run) => (found && found.distanceM >= run.distanceM ? found : run), null);
