import type { RunListItem, RunOrder } from '../../../interfaces/analysis';
import type { Month, Run } from '../../../interfaces/run';
import { monthOf } from '../../basics/calendar/days';
import { addTo } from '../../basics/maths/addTo';
import { totalsOf } from '../volume/totals';

/** Each month's heading, with the totals of its visible runs, and then its runs. */
export function byMonth(newestFirst: readonly Run[], isVisible: (run: Run) => boolean): RunListItem[] {
  const months = new Map<Month, Run[]>();
  for (const run of newestFirst) addTo(months, monthOf(run.day), run);
  return [...months].flatMap(([month, runs]) => {
    const visible = runs.filter(isVisible);
    return [
      { key: month, month, totals: totalsOf(visible), lockedCount: runs.length - visible.length },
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
