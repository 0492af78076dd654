import type { Horizon, Totals } from '../../../interfaces/analysis';
import type { NoComparison } from '../../../interfaces/coverage';
import type { Day, DayRange, Run } from '../../../interfaces/run';
import { addDays } from '../../basics/calendar/days';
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

export const runsWithin = (runs: readonly Run[], { from, to }: DayRange): Run[] =>
  runs.filter(({ day }) => day >= from && day <= to);

/** Whether the free limit hides runs of a window that starts on this day. */
export const isCut = (from: Day, { lastLockedDay }: Horizon): boolean =>
  lastLockedDay !== null && lastLockedDay >= from;

/** Where a comparison ends. Today counts on either side only once it has a run. */
export const lastComparedDay = (runs: readonly Run[], { today }: Horizon): Day =>
  runs.some(({ day }) => day >= today) ? today : addDays(today, -1);

/** A history that begins later in a window would make any volume after it look like a rise. */
const LATE_START_DAYS = 7;

/** Why the distance of these days is not compared with that of later ones. Null if it is. */
export function whyNotCompared({ from, to }: DayRange, horizon: Horizon): NoComparison | null {
  if (isCut(from, horizon)) return { reason: 'locked' };
  const { startDay } = horizon;
  const isLate = startDay > addDays(from, LATE_START_DAYS) || (startDay > to && startDay > from);
  return isLate ? { reason: 'lateStart', startDay } : null;
}

export const longestOf = (runs: readonly Run[]): Run | null =>
  runs.reduce<Run | null>((found, run) => (found && found.distanceM >= run.distanceM ? found : run), null);
