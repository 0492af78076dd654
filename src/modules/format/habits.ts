import { sum } from 'ramda';
import type { Coverage } from '../../interfaces/coverage';
import type { CalendarYear, Frequency, UsualTimes } from '../../interfaces/habits';
import type { Units } from '../../interfaces/settings';
import { formatHourSpan, weekdayName } from './dates';
import { formatDistance, formatNumber, measure, type Measure } from './measures';

export const usualWeekdaysText = ({ weekdays }: UsualTimes): string =>
  weekdays.map((weekday) => `${weekdayName(weekday + 1)}s`).join(' and ') || 'None stands out';

export const usualHoursText = ({ hours }: UsualTimes, uses24Hours: boolean): string =>
  hours.map((hour) => formatHourSpan(hour, uses24Hours)).join(' and ') || 'None stands out';

function weeksMeasure(weeks: number, mayBeLonger: boolean): Measure {
  if (mayBeLonger) return [{ value: `${formatNumber(weeks)}+`, unit: 'weeks' }];
  return measure(weeks, weeks === 1 ? 'week' : 'weeks');
}

export const streakMeasures = (frequency: Frequency, { latestRuns }: Coverage) => ({
  current: weeksMeasure(frequency.streakWeeks, frequency.isStreakCut),
  longest: weeksMeasure(frequency.longestStreakWeeks, latestRuns !== null),
});

export const formatAverageScope = ({ latestRuns }: Coverage): string =>
  latestRuns === null ? 'On average' : 'On average, without the locked weeks';

export function calendarHeadline({ days }: CalendarYear, units: Units): { measure: Measure; note: string } {
  const runDays = days.filter(({ state }) => state === 'run');
  const hasLocked = days[0].state === 'locked';
  if (hasLocked && runDays.length === 0)
    return { measure: [{ value: 'Locked' }], note: 'Unlock all runs to see this year.' };
  const distance = formatDistance(sum(runDays.map(({ distanceM }) => distanceM)), units, 1);
  return {
    measure: measure(runDays.length, runDays.length === 1 ? 'day with a run' : 'days with a run'),
    note: hasLocked ? `${distance}, without the locked days` : distance,
  };
}
