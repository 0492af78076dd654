import type { Horizon, YearLead, YearLine } from '../../../interfaces/analysis';
import type { Day, Run } from '../../../interfaces/run';
import { daysOfYear, isDay, yearOf } from '../../basics/calendar/days';
import { isCut, LATE_START_DAYS, whyNotCompared } from './totals';

const DATES = 366;
const FIRST_DATE_OF_MONTH = [0, 31, 60, 91, 121, 152, 182, 213, 244, 274, 305, 335];

/** A day's place among the 366 dates, so that years line up by month and day whatever the leap day does. */
export const dateIndexOf = (day: Day): number =>
  FIRST_DATE_OF_MONTH[Number(day.slice(5, 7)) - 1] + Number(day.slice(8)) - 1;

const isFirstOrCut = (year: number, horizon: Horizon) =>
  yearOf(horizon.startDay) === year || isCut(`${year}-01-01`, horizon);

/** A line for each year with a run, for this year, and for last year if it had none. Oldest first. */
export function yearLines(runs: readonly Run[], horizon: Horizon): YearLine[] {
  const thisYear = yearOf(horizon.today);
  const noDistance = () => new Array<number>(DATES).fill(0);
  const byYear = new Map([[thisYear, noDistance()]]);
  const lastNewYear = `${thisYear - 1}-01-01`;
  if (horizon.startDay < lastNewYear && !isCut(lastNewYear, horizon)) byYear.set(thisYear - 1, noDistance());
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
      const firstDate =
        yearOf(horizon.firstDay) === year && isFirstOrCut(year, horizon) ? dateIndexOf(horizon.firstDay) : 0;
      return {
        year,
        distanceM,
        cumulativeM,
        firstDate: Math.min(firstDate, cumulativeM.length - 1),
        partial: isCut(`${year}-01-01`, horizon),
      };
    });
}

const LEAP_DATE = 59;
const isLeapYear = ({ year }: YearLine) => isDay(`${year}-02-29`);

/** Two years by the end of a date. Without another, it says why there is none. */
export function yearLead(current: YearLine, other: YearLine | null, chosenDate: number, horizon: Horizon): YearLead {
  const hasLeapDay = isLeapYear(current) || (other !== null && isLeapYear(other));
  const date = chosenDate === LEAP_DATE && !hasLeapDay ? LEAP_DATE - 1 : chosenDate;
  const year = Math.min(current.year, other?.year ?? current.year - 1);
  const whyNot = whyNotCompared(daysOfYear(year), horizon, LATE_START_DAYS.year);
  const isCompared =
    other !== null && whyNot === null && [current, other].every((line) => date < line.cumulativeM.length);
  return {
    date,
    current,
    other,
    whyNot,
    distancesM: isCompared ? [current.cumulativeM[date], other.cumulativeM[date]] : null,
  };
}
