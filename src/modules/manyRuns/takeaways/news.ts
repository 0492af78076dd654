import { sortBy } from 'ramda';
import type { Horizon, NewsTakeaway } from '../../../interfaces/analysis';
import type { DayRange, Run } from '../../../interfaces/run';
import { addDays, dayNumberOf, dayOfNumber, weekStartOf } from '../../basics/calendar/days';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { comparablePaceOf } from '../../oneRun/workout/pace';
import { isRace } from '../counting/kinds';
import { mayEnter } from '../counting/standing';
import { isCut, longestOf, runsWithin } from '../volume/totals';

const EARLIER_DAYS = 30;
const MIN_RATIO = 1.1;

export const lastSevenDays = ({ today }: Horizon): DayRange => ({ from: addDays(today, -6), to: today });

/** For the week that began with it. */
export function backAfterBreak({ comeback, today }: Horizon): NewsTakeaway | null {
  const isNews = comeback && comeback.run.day >= addDays(today, -7) && mayEnter(comeback.run, 'trends');
  return isNews ? { kind: 'comeback', ...comeback } : null;
}

/** The longest run of the last 7 days, races aside, that is much longer than any of the 30 days before it. */
export function muchLongerRun(runs: readonly Run[], horizon: Horizon): NewsTakeaway | null {
  const recent = runsWithin(runs, lastSevenDays(horizon)).filter(
    (run) => mayEnter(run, 'records') && comparablePaceOf(run) !== null && !isRace(run),
  );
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

/** Tens, a quarter of a hundred, and whole years. */
const isRound = (weeks: number) => weeks % 10 === 0 || weeks % 25 === 0 || weeks % 52 === 0;

/** A streak whose latest week began to count in the last 7 days. One that reaches a locked week has no known length. */
export function roundStreak(newestFirst: readonly Run[], horizon: Horizon): NewsTakeaway | null {
  const weekOf = (run: Run) => weekStartOf(dayNumberOf(run.day), horizon.firstWeekday);
  const { from } = lastSevenDays(horizon);
  if (newestFirst.length === 0 || newestFirst[0].day < from) return null;
  let [week, weeks] = [weekOf(newestFirst[0]), 1];
  for (let index = 1; index < newestFirst.length; index++) {
    const earlier = weekOf(newestFirst[index]);
    if (weeks === 1 && earlier === week && newestFirst[index].day < from) return null;
    if (earlier < week - 7) break;
    if (earlier < week) weeks++;
    week = Math.min(week, earlier);
  }
  return isRound(weeks) && !isCut(dayOfNumber(week - 7), horizon) ? { kind: 'streak', weeks } : null;
}
