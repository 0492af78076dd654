import moment from 'moment';
import { findLastIndex } from 'ramda';
import type { PeriodUnit } from '../../interfaces/analysis';
import type { Day, DayRange, Month } from '../../interfaces/run';
import { dayNumberOf } from '../basics/calendar/days';

const format = (day: Day | Month, pattern: string) => moment.utc(day).format(pattern);

export const formatDay = (day: Day): string => format(day, 'ddd D MMM YYYY');

export const formatDate = (day: Day): string => format(day, 'D MMM YYYY');

export const formatShortDate = (day: Day): string => format(day, 'D MMM');

export const formatLongDay = (day: Day): string => format(day, 'dddd D MMMM YYYY');

export const formatShortMonth = (month: Month | Day): string => format(month, 'MMM YYYY');

export const formatLongMonth = (month: Month | Day): string => format(month, 'MMMM YYYY');

export const formatMonthName = (month: Month | Day, pattern: 'MMM' | 'MMMM' = 'MMM'): string => format(month, pattern);

/** One of the 366 dates of a year, from 0. */
export const formatDateIndex = (index: number): string => moment.utc('2024-01-01').add(index, 'days').format('D MMM');

/** 0 is Sunday. */
export const weekdayName = (weekday: number): string => moment.weekdays(weekday % 7);

export function formatTimeOfDay(minute: number, uses24Hours: boolean): string {
  const [hour, minutes] = [Math.floor(minute / 60), String(minute % 60).padStart(2, '0')];
  return uses24Hours ? `${hour}:${minutes}` : `${hour % 12 || 12}:${minutes}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
}

export const formatHour = (hour: number, uses24Hours: boolean): string =>
  formatTimeOfDay(hour * 60, uses24Hours).replace(uses24Hours ? /^$/ : ':00', '');

export const formatHourSpan = (hour: number, uses24Hours: boolean): string =>
  [hour, (hour + 1) % 24].map((each) => formatHour(each, uses24Hours)).join('–');

/** A longer span is named by its months. */
const MOST_DAYS_NAMED = 62;

/** Without what its two ends share: 4–10 May 2026, or Mar–Sep 2022. */
export function formatSpan({ from, to }: DayRange): string {
  const parts = dayNumberOf(to) - dayNumberOf(from) > MOST_DAYS_NAMED ? ['MMM', 'YYYY'] : ['D', 'MMM', 'YYYY'];
  const differing = parts.slice(0, findLastIndex((part) => format(from, part) !== format(to, part), parts) + 1);
  const end = format(to, parts.join(' '));
  return differing.length === 0
    ? end
    : `${format(from, differing.join(' '))}${differing.length > 1 ? ' – ' : '–'}${end}`;
}

export const formatDayOfMonth = (day: Day): string => format(day, '[the] Do');

export const formatWeekday = (day: Day): string => format(day, 'dddd');

/** The day, and the time where it is known. */
export const formatStart = (run: { day: Day; startMinute: number }, uses24Hours: boolean): string =>
  `${formatDay(run.day)}, ${formatTimeOfDay(run.startMinute, uses24Hours)}`;

export function formatPeriod({ from }: DayRange, unit: PeriodUnit): string {
  if (unit === 'week') return `Week of ${formatDate(from)}`;
  return unit === 'month' ? formatLongMonth(from) : from.slice(0, 4);
}

const TICK_UNITS = [
  { unit: 'day', steps: [1, 2, 4, 7, 14], format: 'D MMM' },
  { unit: 'month', steps: [1, 2, 3, 6], format: 'MMM ’YY' },
  { unit: 'year', steps: [1, 2, 3, 5, 10, 20, 50, 10_000], format: 'YYYY' },
] as const;

/** At most `most` labels for a time axis, on the starts of days, months or years. */
export function timeTicks(fromMs: number, toMs: number, most: number): { timeMs: number; label: string }[] {
  const choices = TICK_UNITS.flatMap(({ unit, steps, format }) => steps.map((step) => ({ unit, step, format })));
  const fits = ({ unit, step }: (typeof choices)[number]) =>
    moment.duration(step * most, unit).asMilliseconds() > toMs - fromMs;
  const { unit, step, format: pattern } = choices.find(fits) ?? choices[choices.length - 1];
  const tick = moment.utc(fromMs).startOf(unit);
  if (tick.valueOf() < fromMs) tick.add(1, unit);
  const ticks = [];
  for (; tick.valueOf() <= toMs; tick.add(step, unit))
    ticks.push({ timeMs: tick.valueOf(), label: tick.format(pattern) });
  return ticks;
}
