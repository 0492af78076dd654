import { sortBy } from 'ramda';
import type { Horizon, Takeaway } from '../../../interfaces/analysis';
import type { Run } from '../../../interfaces/run';
import { addDays } from '../../basics/calendar/days';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { isCut, longestOf, runsWithin } from '../volume/totals';

const RECENT_DAYS = 7;
const EARLIER_DAYS = 30;
const MIN_RATIO = 1.1;

/** The longest run of the last 7 days that is much longer than any of the 30 days before it. `paced` are the runs whose distance is sound. */
export function longRunTakeaway(runs: readonly Run[], paced: readonly Run[], horizon: Horizon): Takeaway | null {
  const recent = runsWithin(paced, { from: addDays(horizon.today, 1 - RECENT_DAYS), to: horizon.today });
  for (const run of sortBy(({ distanceM }) => -distanceM, recent)) {
    const from = addDays(run.day, -EARLIER_DAYS);
    const earlier = runsWithin(runs, { from, to: run.day }).filter(({ startMs }) => startMs < run.startMs);
    const earlierM = longestOf(earlier)?.distanceM ?? 0;
    const isComparable = earlier.length >= MIN_RUNS_PER_WINDOW && !isCut(from, horizon);
    if (isComparable && run.distanceM > earlierM * MIN_RATIO)
      return { kind: 'longRun', run, earlierM, days: EARLIER_DAYS };
  }
  return null;
}
