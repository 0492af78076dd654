import type { Comeback } from '../../../interfaces/analysis';
import type { Day, Run } from '../../../interfaces/run';
import { dayNumberOf } from '../../basics/calendar/days';

const BREAK_DAYS = 21;
const COMEBACK_DAYS = 28;

/** The first run after a break of over 3 weeks, if it was in the last 4. */
export function comebackOf(newestFirst: readonly Run[], today: Day): Comeback | null {
  for (let index = 0; index + 1 < newestFirst.length; index++) {
    const run = newestFirst[index];
    if (dayNumberOf(today) - dayNumberOf(run.day) > COMEBACK_DAYS) break;
    const breakDays = dayNumberOf(run.day) - dayNumberOf(newestFirst[index + 1].day);
    if (breakDays > BREAK_DAYS) return { run, breakDays };
  }
  return null;
}
