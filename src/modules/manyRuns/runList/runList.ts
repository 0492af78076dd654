import type { RunListItem, RunOrder } from '../../../interfaces/analysis';
import type { DayRange, Month, Run } from '../../../interfaces/run';
import { addDays, monthOf } from '../../basics/calendar/days';
import { addTo } from '../../basics/maths/addTo';
import { totalsOf } from '../volume/totals';

const SHORTEST_MONTH_DAYS = 28;

/** Each month's heading, with the totals of its visible runs, and then its runs. A list of fewer `days` has one heading. */
export function byMonth(
  newestFirst: readonly Run[],
  isVisible: (run: Run) => boolean,
  isCounted: (run: Run) => boolean,
  days?: DayRange,
): RunListItem[] {
  const fewDays = days && days.to < addDays(days.from, SHORTEST_MONTH_DAYS - 1) ? days : null;
  const months = new Map<Month, Run[]>();
  for (const run of newestFirst) addTo(months, monthOf(fewDays?.from ?? run.day), run);
  return [...months].flatMap(([month, runs]) => {
    const visible = runs.filter(isVisible);
    return [
      {
        key: month,
        heads: fewDays ?? month,
        totals: totalsOf(visible.filter(isCounted)),
        lockedCount: runs.length - visible.length,
      },
      ...runs.map((run) => ({ key: run.id, run, isLocked: visible.length < runs.length && !isVisible(run) })),
    ];
  });
}

/** A run without a pace comes last among the fastest. */
export function sorted(
  runs: readonly Run[],
  order: Exclude<RunOrder, 'newest'>,
  paceOf: (run: Run) => number | null,
): RunListItem[] {
  const valueOf = (run: Run) => (order === 'longest' ? -run.distanceM : (paceOf(run) ?? Number.MAX_VALUE));
  return runs
    .map((run) => ({ key: run.id, run, isLocked: false, value: valueOf(run) }))
    .sort((a, b) => a.value - b.value);
}
