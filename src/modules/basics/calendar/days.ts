import type { Day, DayRange, Month } from '../../../interfaces/run';

// Plain arithmetic, as these run for every run of a history, and moment takes fifty times as long.

export const DAY_MS = 24 * 3600 * 1000;

const twoDigits = (value: number) => (value < 10 ? `0${value}` : String(value));

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const yearOf = (day: Day | Month): number => Number(day.slice(0, 4));

/** Days since 1 January 1970. */
export const dayNumberOf = (day: Day): number =>
  Date.UTC(yearOf(day), Number(day.slice(5, 7)) - 1, Number(day.slice(8))) / DAY_MS;

export const dayOfNumber = (dayNumber: number): Day => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

/** Whether the text names a day that exists. */
export const isDay = (text: unknown): text is Day =>
  typeof text === 'string' && /^[1-9]\d{3}-\d\d-\d\d$/.test(text) && dayOfNumber(dayNumberOf(text)) === text;

export const addDays = (day: Day, days: number): Day => dayOfNumber(dayNumberOf(day) + days);

export function addMonths(month: Month, months: number): Month {
  const index = yearOf(month) * 12 + Number(month.slice(5, 7)) - 1 + months;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

export const daysOfYear = (year: number): DayRange => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export const lastDayOf = (month: Month): Day => addDays(`${addMonths(month, 1)}-01`, -1);

/** The same day of another month, or that month's last. */
export function sameDayIn(month: Month, day: Day): Day {
  const [same, last] = [`${month}-${day.slice(8)}`, lastDayOf(month)];
  return same < last ? same : last;
}

/** 0 is Sunday. */
export const weekdayOf = (dayNumber: number): number => (((dayNumber + 4) % 7) + 7) % 7;

export const weekStartOf = (dayNumber: number, firstWeekday: number): number =>
  dayNumber - ((weekdayOf(dayNumber) - firstWeekday + 7) % 7);
