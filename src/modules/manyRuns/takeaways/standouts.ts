import type { Horizon, NewsTakeaway, Reach } from '../../../interfaces/analysis';
import type { Day, Run } from '../../../interfaces/run';
import { addDays, dayNumberOf, weekStartOf } from '../../basics/calendar/days';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { comparablePaceOf } from '../../oneRun/workout/pace';
import { periodAround } from '../volume/periods';
import { longestOf, runsWithin, totalsOf } from '../volume/totals';
import { lastSevenDays } from './news';

// The longest run, the biggest week or the fastest run of its length, since 8 weeks ago or more.

const LEAST_DAYS = 56;

/** An earlier one that is this near was as good, to a runner. */
const AS_GOOD_SHARE = 0.01;

/** "About 6 km" must hold for whatever a runner would call so. */
const SAME_LENGTH = { share: 0.1, leastM: 1000 };

/** `matchDay` is that of the latest that was as good, if any visible one was. `between` counts those that were not. */
function reachOf(day: Day, matchDay: Day | undefined, between: number, horizon: Horizon): Reach | null {
  const days = dayNumberOf(day) - dayNumberOf(matchDay ?? horizon.firstDay);
  if (days < LEAST_DAYS || between < MIN_RUNS_PER_WINDOW) return null;
  if (matchDay) return { since: matchDay };
  return horizon.lastLockedDay === null ? 'ever' : { atLeastWeeks: Math.floor(days / 7) };
}

/** `runs` are newest first, so one that came later and was as good ends the news too. */
function reachOfRun(
  run: Run,
  runs: readonly Run[],
  horizon: Horizon,
  isAlike: (other: Run) => boolean,
  isAsGood: (other: Run) => boolean,
) {
  let between = 0;
  for (const other of runs) {
    if (other === run) continue;
    if (isAsGood(other)) return reachOf(run.day, other.day, between, horizon);
    if (isAlike(other)) between++;
  }
  return reachOf(run.day, undefined, between, horizon);
}

/** `runs` may set a record. */
export function longestRun(runs: readonly Run[], horizon: Horizon): NewsTakeaway | null {
  const run = longestOf(runsWithin(runs, lastSevenDays(horizon)));
  if (!run) return null;
  const isAsLong = (other: Run) => other.distanceM >= run.distanceM * (1 - AS_GOOD_SHARE);
  const reach = reachOfRun(run, runs, horizon, () => true, isAsLong);
  return reach && { kind: 'longest', run, reach };
}

/** `runs` may set a record. A treadmill's pace is no news, but it has to be beaten, and so has a longer run's. */
export function fastestRun(runs: readonly Run[], horizon: Horizon): NewsTakeaway | null {
  for (const run of runsWithin(runs, lastSevenDays(horizon))) {
    const pace = comparablePaceOf(run);
    if (pace === null || run.isIndoor || run.distanceM < SAME_LENGTH.leastM) continue;
    const slackM = Math.max(SAME_LENGTH.leastM, run.distanceM * SAME_LENGTH.share);
    const isAsLong = (other: Run) => Math.abs(other.distanceM - run.distanceM) <= slackM;
    const isAsFast = (other: Run) =>
      other.distanceM >= run.distanceM - slackM && (comparablePaceOf(other) ?? Infinity) <= pace * (1 + AS_GOOD_SHARE);
    const reach = reachOfRun(run, runs, horizon, isAsLong, isAsFast);
    if (reach) return { kind: 'fastest', run, reach };
  }
  return null;
}

/** The bigger of this week so far and the last, if it has a run in the last 7 days. */
export function biggestWeek(runs: readonly Run[], horizon: Horizon): NewsTakeaway | null {
  const recent = runsWithin(runs, lastSevenDays(horizon));
  const weeks = [0, -7]
    .map((days) => periodAround(addDays(horizon.today, days), 'week', horizon.firstWeekday))
    .filter((week) => runsWithin(recent, week).length > 0)
    .map((week) => ({ week, distanceM: totalsOf(runsWithin(runs, week)).distanceM }));
  if (weeks.length === 0) return null;
  const [{ week, distanceM }] = weeks.sort((a, b) => b.distanceM - a.distanceM);

  const totalsM = new Map<number, number>();
  const asBig = runs.find(({ day, distanceM: runM }) => {
    if (day >= week.from) return false;
    const start = weekStartOf(dayNumberOf(day), horizon.firstWeekday);
    const totalM = (totalsM.get(start) ?? 0) + runM;
    totalsM.set(start, totalM);
    return totalM >= distanceM * (1 - AS_GOOD_SHARE);
  });
  const reach = reachOf(week.from, asBig?.day, totalsM.size - Number(Boolean(asBig)), horizon);
  return reach && { kind: 'biggestWeek', week, isThisWeek: week.to >= horizon.today, distanceM, reach };
}
