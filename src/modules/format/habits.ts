import { sum } from 'ramda';
import type { Coverage } from '../../interfaces/coverage';
import type { CalendarYear, Frequency, UsualTimes } from '../../interfaces/habits';
import type { Units } from '../../interfaces/settings';
import { formatHourSpan } from './dates';
import { formatDistance, inWords, measure, type Measure } from './measures';
import { formatNumber } from './numbers';
import { formatList, t } from './words';

/** 0 is Sunday. */
export const everyWeekday = (weekday: number): string =>
  [t('Sundays'), t('Mondays'), t('Tuesdays'), t('Wednesdays'), t('Thursdays'), t('Fridays'), t('Saturdays')][
    weekday % 7
  ];

export const usualWeekdaysText = ({ weekdays }: UsualTimes): string =>
  formatList(weekdays.map((weekday) => everyWeekday(weekday + 1))) || t('None stands out');

export const usualHoursText = ({ hours }: UsualTimes, uses24Hours: boolean): string =>
  formatList(hours.map((hour) => formatHourSpan(hour, uses24Hours))) || t('None stands out');

export const weeksMeasure = (weeks: number, mayBeLonger = false): Measure =>
  inWords([{ value: formatNumber(weeks) + (mayBeLonger ? '+' : '') }], (figure) =>
    t('{figure} {weeks, plural, one {week} other {weeks}}', { figure, weeks: mayBeLonger ? weeks + 1 : weeks }),
  );

export const streakMeasures = (frequency: Frequency, { latestRuns }: Coverage) => ({
  current: weeksMeasure(frequency.streakWeeks, frequency.isStreakCut),
  longest: weeksMeasure(frequency.longestStreakWeeks, latestRuns !== null),
});

export const runsPerWeekMeasure = (runsPerWeek: number): Measure =>
  inWords(measure(runsPerWeek, undefined, 1), (figure) => t('{figure} runs a week', { figure }));

export function calendarHeadline({ days }: CalendarYear, units: Units): { measure: Measure; note: string } {
  const runDays = days.filter(({ state }) => state === 'run');
  const hasLocked = days.some(({ state }) => state === 'locked');
  if (hasLocked && runDays.length === 0)
    return { measure: [{ value: t('Locked') }], note: t('Unlock all runs to see this year.') };
  const distance = formatDistance(sum(runDays.map(({ distanceM }) => distanceM)), units, 1);
  return {
    measure: inWords(measure(runDays.length), (figure) =>
      t('{figure} {days, plural, one {day} other {days}} with a run', { figure, days: runDays.length }),
    ),
    note: hasLocked ? t('{distance}, without the locked days', { distance }) : distance,
  };
}
