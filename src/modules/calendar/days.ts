import moment from 'moment';
import type { Day, Month } from '../../interfaces/run';

export const DAY_FORMAT = 'YYYY-MM-DD';

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const addDays = (day: Day, days: number): Day =>
  moment.utc(day, DAY_FORMAT).add(days, 'days').format(DAY_FORMAT);

// Plain arithmetic, as the monthly chart calls this once for every month of a history.
export function addMonths(month: Month, months: number): Month {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + months;
  return `${String(Math.floor(index / 12)).padStart(4, '0')}-${String((index % 12) + 1).padStart(2, '0')}`;
}
