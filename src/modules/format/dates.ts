import moment from 'moment';
import type { PeriodUnit } from '../../interfaces/analysis';
import type { Day, DayRange, Month } from '../../interfaces/run';
import { addDays, yearOf } from '../basics/calendar/days';
import { conventions, madeOnce } from './conventions';
import { t } from './words';

const [numeric, short, long] = ['numeric', 'short', 'long'] as const;

const STYLES = {
  day: { weekday: short, day: numeric, month: short, year: numeric },
  date: { day: numeric, month: short, year: numeric },
  shortDate: { day: numeric, month: short },
  shortMonth: { month: short, year: numeric },
  longMonth: { month: long, year: numeric },
  narrowMonthName: { month: 'narrow' },
  shortMonthName: { month: short },
  longMonthName: { month: long },
  narrowWeekday: { weekday: 'narrow' },
  shortWeekday: { weekday: short },
  longWeekday: { weekday: long },
  time24: { hour: numeric, minute: '2-digit', hourCycle: 'h23' },
  time12: { hour: numeric, minute: '2-digit', hourCycle: 'h12' },
  hour12: { hour: numeric, hourCycle: 'h12' },
} as const;

type Width = 'narrow' | 'short' | 'long';

/** English that Intl does not know for a region would fall back to American dates. */
const knownLocale = madeOnce((wanted: string) =>
  !wanted.startsWith('en') || new Intl.DateTimeFormat(wanted).resolvedOptions().locale === wanted ? wanted : 'en-IE',
);

const dateLocale = () => knownLocale(`${conventions().language}-${conventions().region ?? 'IE'}`);

const formatter = madeOnce(
  (style: keyof typeof STYLES) => new Intl.DateTimeFormat(dateLocale(), { ...STYLES[style], timeZone: 'UTC' }),
);

const inStyle = (style: keyof typeof STYLES) => (day: Day | Month) => formatter(style).format(Date.parse(day));

export const formatDay = inStyle('day');
export const formatDate = inStyle('date');
export const formatShortDate = inStyle('shortDate');
export const formatShortMonth = inStyle('shortMonth');
export const formatLongMonth = inStyle('longMonth');
export const formatNarrowWeekday = inStyle('narrowWeekday');
export const formatWeekday = inStyle('longWeekday');

export const formatMonthName = (month: Month | Day, width: Width = 'short'): string =>
  inStyle(`${width}MonthName`)(month);

/** One of the 366 dates of a year, from 0, as a day of a leap year. */
export const dayOfDateIndex = (index: number): Day => addDays('2024-01-01', index);

export const formatDateIndex = (index: number): string => formatShortDate(dayOfDateIndex(index));

/** 0 is Sunday. */
export const weekdayName = (weekday: number, width: Width = 'long'): string =>
  inStyle(`${width}Weekday`)(addDays('2024-01-07', weekday % 7));

export const formatTimeOfDay = (minute: number, uses24Hours: boolean): string =>
  formatter(uses24Hours ? 'time24' : 'time12').format(minute * 60_000);

export const formatHour = (hour: number, uses24Hours: boolean): string =>
  formatter(uses24Hours ? 'time24' : 'hour12').format(hour * 3600_000);

export const formatHourSpan = (hour: number, uses24Hours: boolean): string =>
  t('{from}–{to}', { from: formatHour(hour, uses24Hours), to: formatHour(hour + 1, uses24Hours) });

export function formatSpan({ from, to }: DayRange): string {
  if (from === to) return formatDate(to);
  return t('{from} – {to}', {
    from: yearOf(from) === yearOf(to) ? formatShortDate(from) : formatDate(from),
    to: formatDate(to),
  });
}

export const formatStart = (run: { day: Day; startMinute: number }, uses24Hours: boolean): string =>
  t('{day}, {time}', { day: formatDay(run.day), time: formatTimeOfDay(run.startMinute, uses24Hours) });

export function formatPeriod({ from }: DayRange, unit: PeriodUnit): string {
  if (unit === 'week') return t('Week of {date}', { date: formatDate(from) });
  return unit === 'month' ? formatLongMonth(from) : from.slice(0, 4);
}

const TICK_STEPS = [
  ...[1, 2, 4, 7, 14].map((step) => ({ unit: 'day', step }) as const),
  ...[1, 2, 3, 6].map((step) => ({ unit: 'month', step }) as const),
  ...[1, 2, 3, 5, 10, 20, 50, 10_000].map((step) => ({ unit: 'year', step }) as const),
];

/** At most `most` labels for a time axis, on the starts of days, months or years. January is named by its year. */
export function timeTicks(fromMs: number, toMs: number, most: number): { timeMs: number; label: string }[] {
  const fits = ({ unit, step }: (typeof TICK_STEPS)[number]) =>
    moment.duration(step * most, unit).asMilliseconds() > toMs - fromMs;
  const { unit, step } = TICK_STEPS.find(fits) ?? TICK_STEPS[TICK_STEPS.length - 1];
  const tick = moment.utc(fromMs).startOf(unit);
  while (tick.valueOf() < fromMs || (unit === 'month' && tick.month() % step !== 0)) tick.add(1, unit);
  const ticks = [];
  for (; tick.valueOf() <= toMs; tick.add(step, unit)) {
    const day = tick.format('YYYY-MM-DD');
    const monthLabel = tick.month() === 0 ? day.slice(0, 4) : formatMonthName(day);
    ticks.push({ timeMs: tick.valueOf(), label: unit === 'day' ? formatShortDate(day) : monthLabel });
  }
  return ticks;
}
