import { partition } from 'ramda';
import type { RunListItem, RunOrder } from '../../../interfaces/analysis';
import type { Recording } from '../../../interfaces/recording';
import type { DayRange, Month, Run } from '../../../interfaces/run';
import { addDays, monthOf } from '../../basics/calendar/days';
import { addTo } from '../../basics/maths/addTo';
import { comparablePaceOf } from '../../oneRun/workout/pace';
import { mayEnter, onlyFor } from '../counting/standing';
import { totalsOf } from '../volume/totals';

const SHORTEST_MONTH_DAYS = 28;

const isRun = (each: Run | Recording): each is Run => 'standing' in each;

/** Each month's heading, with the totals of its visible runs, and then its runs. A list of fewer `days` has one heading. */
export function byMonth(
  newestFirst: readonly (Run | Recording)[],
  isVisible: (run: Run) => boolean,
  days?: DayRange,
): RunListItem[] {
  const fewDays = days && days.to < addDays(days.from, SHORTEST_MONTH_DAYS - 1) ? days : null;
  const months = new Map<Month, (Run | Recording)[]>();
  for (const each of newestFirst) addTo(months, monthOf(fewDays?.from ?? each.day), each);
  const itemOf = (each: Run | Recording): RunListItem =>
    isRun(each) ? { key: each.id, run: each, isLocked: !isVisible(each) } : { key: each.id, unmeasured: each };
  return [...months].flatMap(([month, listed]) => {
    const [visible, locked] = partition(isVisible, listed.filter(isRun));
    const totals = totalsOf(onlyFor('totals', visible));
    return [{ key: month, heads: fewDays ?? month, totals, lockedCount: locked.length }, ...listed.map(itemOf)];
  });
}

/** A run without a pace comes last among the fastest. */
export function sorted(runs: readonly Run[], order: Exclude<RunOrder, 'newest'>): RunListItem[] {
  const paceOf = (run: Run) => (mayEnter(run, 'trends') ? comparablePaceOf(run) : null);
  const valueOf = (run: Run) => (order === 'longest' ? -run.distanceM : (paceOf(run) ?? Number.MAX_VALUE));
  return runs
    .map((run) => ({ key: run.id, run, isLocked: false, value: valueOf(run) }))
    .sort((a, b) => a.value - b.value);
}
