import type { Horizon, YearLine } from '../../../interfaces/analysis';
import type { Day, Run } from '../../../interfaces/run';
import { yearOf } from '../../basics/calendar/days';
import { isCut } from './totals';

const DATES = 366;
const FIRST_DATE_OF_MONTH = [0, 31, 60, 91, 121, 152, 182, 213, 244, 274, 305, 335];

/** A day's place among the 366 dates, so that years line up by month and day whatever the leap day does. */
export const dateIndexOf = (day: Day): number =>
  FIRST_DATE_OF_MONTH[Number(day.slice(5, 7)) - 1] + Number(day.slice(8)) - 1;

/** A line for this year and each year with a run, oldest first. */
export function yearLines(runs: readonly Run[], horizon: Horizon): YearLine[] {
  const thisYear = yearOf(horizon.today);
  const noDistance = () => new Array<number>(DATES).fill(0);
  const byYear = new Map([[thisYear, noDistance()]]);
  for (const { day, distanceM } of runs) {
    const year = yearOf(day);
    if (year > thisYear) continue;
    let dates = byYear.get(year);
    if (!dates) byYear.set(year, (dates = noDistance()));
    // Far to the east, a run can be dated tomorrow.
    dates[dateIndexOf(day < horizon.today ? day : horizon.today)] += distanceM;
  }
  return [...byYear]
    .sort(([a], [b]) => a - b)
    .map(([year, dates]) => {
      let distanceM = 0;
      const cumulativeM = dates
        .slice(0, year === thisYear ? dateIndexOf(horizon.today) + 1 : DATES)
        .map((dateM) => (distanceM += dateM));
      return { year, distanceM, cumulativeM, partial: isCut(`${year}-01-01`, horizon) };
    });
}

/** How far this year is ahead of another by the end of a date. Null when the free limit cuts either. */
export const leadM = (current: YearLine, other: YearLine, dateIndex: number): number | null =>
  current.partial || other.partial ? null : (current.cumulativeM[dateIndex] ?? 0) - (other.cumulativeM[dateIndex] ?? 0);
