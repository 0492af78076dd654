import type { MonthDistance, Totals } from '../../interfaces/analysis';
import type { Day, Month, Run } from '../../interfaces/run';
import { addMonths, monthOf } from '../calendar/days';

export function totalsOf(runs: readonly Run[]): Totals {
  let distanceM = 0;
  let durationSec = 0;
  for (let index = 0; index < runs.length; index++) {
    distanceM += runs[index].distanceM;
    durationSec += runs[index].durationSec;
  }
  return { runs: runs.length, distanceM, durationSec };
}

/** Every month from the first run's to the last's, oldest first. */
export function monthlyDistances(runs: readonly Run[], lastLockedDay: Day | null): MonthDistance[] {
  const distances = new Map<Month, number>();
  for (let index = 0; index < runs.length; index++) {
    const month = monthOf(runs[index].day);
    distances.set(month, (distances.get(month) ?? 0) + runs[index].distanceM);
  }
  if (distances.size === 0) return [];

  const withRuns = [...distances.keys()];
  const last = withRuns.reduce((a, b) => (a > b ? a : b));
  const months: MonthDistance[] = [];
  for (let month = withRuns.reduce((a, b) => (a < b ? a : b)); month <= last; month = addMonths(month, 1)) {
    const partial = lastLockedDay !== null && month <= monthOf(lastLockedDay);
    months.push({ month, distanceM: distances.get(month) ?? 0, partial });
  }
  return months;
}
