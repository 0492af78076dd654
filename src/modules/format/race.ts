import type { BuildUp, Race, RaceProgress } from '../../interfaces/race';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import type { BestDistance } from '../../interfaces/summary';
import { yearOf } from '../basics/calendar/days';
import { distanceTitle } from './bests';
import { formatTimeGap } from './comparison';
import { formatDate, formatMonthName, formatShortDate } from './dates';
import { formatClock, formatDistance, formatRoundDistance } from './measures';
import { sentences, t, type Answer } from './words';

export const raceName = ({ name, distanceM }: Race, distance: BestDistance | null, units: Units): string =>
  name || (distance ? distanceTitle(distance) : formatRoundDistance(distanceM, units));

/** The year, or within this year the month. */
export const formatEarlierRace = (day: Day, raceDay: Day): string =>
  yearOf(day) === yearOf(raceDay) ? formatMonthName(day, 'long') : String(yearOf(day));

function formatStage({ weeklyM, earlier }: RaceProgress, raceDay: Day, units: Units): string {
  if (weeklyM === null) return '';
  const now = formatDistance(weeklyM, units, 0);
  if (!earlier?.weeklyM) return t('{now} a week now.', { now });
  const [before, when] = [formatDistance(earlier.weeklyM, units, 0), formatEarlierRace(earlier.run.day, raceDay)];
  return yearOf(earlier.run.day) === yearOf(raceDay)
    ? t('{now} a week now, {before} at this stage for {when}’s race.', { now, before, when })
    : t('{now} a week now, {before} at this stage in {when}.', { now, before, when });
}

export function countdownAnswer(race: Race, name: string, progress: RaceProgress, units: Units): Answer {
  const { daysToGo: days, weeksToGo: weeks } = progress;
  if (days < 0)
    return { headline: name, line: t('No run of this distance on {date}.', { date: formatShortDate(race.day) }) };
  const headline = progress.isNear
    ? t('{days, plural, =0 {{name} today} =1 {{name} tomorrow} other {{name} in # days}}', { days, name })
    : t('{name} in {weeks, plural, one {# week} other {# weeks}}', { name, weeks });
  const starts =
    weeks >= progress.weeks.length && t('The build-up starts on {date}.', { date: formatDate(progress.weeks[0].from) });
  return { headline, line: sentences(formatStage(progress, race.day, units), starts) };
}

export function resultAnswer({ goalSec }: Race, name: string, resultSec: number): Answer {
  const headline = t('{name} in {time}', { name, time: formatClock(resultSec) });
  if (goalSec === null) return { headline, line: '' };
  const underSec = goalSec - Math.round(resultSec);
  const line = t(
    '{side, select, under {{gap} under your goal of {goal}.} over {{gap} over your goal of {goal}.} other {Exactly your goal of {goal}.}}',
    {
      side: underSec === 0 ? 'on' : underSec > 0 ? 'under' : 'over',
      gap: formatTimeGap(underSec),
      goal: formatClock(goalSec),
    },
  );
  return { headline, line };
}

export function buildUpAnswer({ training }: BuildUp, units: Units): Answer {
  if (!training) return { headline: t('Race week'), line: '' };
  return {
    headline: t('{distance} a week', { distance: formatDistance(training.meanM, units, 0) }),
    line: t('Over the {weeks, plural, one {week} other {# weeks}} before race week. The biggest had {distance}.', {
      weeks: training.weeks,
      distance: formatDistance(training.biggestM, units, 0),
    }),
  };
}
