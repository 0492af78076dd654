import type { BusiestHour } from '../../../interfaces/habits';
import type { Run } from '../../../interfaces/run';
import { dayNumberOf, weekdayOf } from '../../basics/calendar/days';

/** How many runs started in each hour of each weekday, from Monday, in each run's local time. */
export function weekdayHours(runs: readonly Run[]): number[][] {
  const grid = Array.from({ length: 7 }, () => new Array<number>(24).fill(0));
  for (const { day, startMinute } of runs) {
    if (startMinute !== null) grid[(weekdayOf(dayNumberOf(day)) + 6) % 7][Math.floor(startMinute / 60)]++;
  }
  return grid;
}

export function busiestHour(grid: readonly (readonly number[])[]): BusiestHour {
  const counts = grid.flat();
  const index = counts.indexOf(Math.max(...counts));
  return { weekday: Math.floor(index / 24), hour: index % 24, runs: counts[index] };
}
