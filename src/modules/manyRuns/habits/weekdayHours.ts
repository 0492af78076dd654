import { range, sum } from 'ramda';
import type { BusiestHour, UsualTimes } from '../../../interfaces/habits';
import type { Run } from '../../../interfaces/run';
import { dayNumberOf, weekdayOf } from '../../basics/calendar/days';

/** How many runs started in each hour of each weekday, from Monday, in each run's local time. */
export function weekdayHours(runs: readonly Run[]): number[][] {
  const grid = Array.from({ length: 7 }, () => new Array<number>(24).fill(0));
  for (const { day, startMinute } of runs) {
    grid[(weekdayOf(dayNumberOf(day)) + 6) % 7][Math.floor(startMinute / 60)]++;
  }
  return grid;
}

export function busiestHour(grid: readonly (readonly number[])[]): BusiestHour {
  const counts = grid.flat();
  const index = counts.indexOf(Math.max(...counts));
  return { weekday: Math.floor(index / 24), hour: index % 24, runs: counts[index] };
}

/** A count within a tenth of the highest is as usual. */
const RIVAL_SHARE = 0.9;
const MOST_NAMED = 2;

function usualAmong(counts: readonly number[]): number[] {
  const most = Math.max(...counts);
  const rivals = counts.flatMap((count, index) => (count >= most * RIVAL_SHARE ? [index] : []));
  return most > 1 && rivals.length <= MOST_NAMED ? rivals : [];
}

export const usualTimes = (grid: readonly (readonly number[])[]): UsualTimes => ({
  weekdays: usualAmong(grid.map(sum)),
  hours: usualAmong(range(0, 24).map((hour) => sum(grid.map((hours) => hours[hour])))),
});
