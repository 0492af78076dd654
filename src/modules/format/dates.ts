import moment from 'moment';
import type { Day, Month } from '../../interfaces/run';

export const formatDay = (day: Day): string => moment.utc(day).format('ddd D MMM YYYY');

export const formatLongDay = (day: Day): string => moment.utc(day).format('dddd D MMMM YYYY');

export const formatMonth = (month: Month): string => moment.utc(month).format('MMM YYYY');

export const formatMonthName = (month: Month): string => moment.utc(month).format('MMM');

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
  const { unit, step, format } = choices.find(fits) ?? choices[choices.length - 1];
  const tick = moment(fromMs).startOf(unit);
  if (tick.valueOf() < fromMs) tick.add(1, unit);
  const ticks = [];
  for (; tick.valueOf() <= toMs; tick.add(step, unit))
    ticks.push({ timeMs: tick.valueOf(), label: tick.format(format) });
  return ticks;
}
