import type { SpeedTakeaway, Takeaway, VolumeTakeaway } from '../../interfaces/analysis';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { addDays } from '../basics/calendar/days';
import { formatDate, formatMonthName, formatShortDate, formatSpan } from './dates';
import { fitnessAnswer } from './fitness';
import { formatDistance, formatRuns, paceText } from './measures';
import { newsAnswer } from './news';
import { percentApart } from './periods';
import { formatDifference, formatEnds } from './trends';
import { formatList, sentences, t, type Answer } from './words';

function volumeAnswer(takeaway: VolumeTakeaway, units: Units, today: Day): Answer {
  if (takeaway.kind === 'habit') {
    const { from, runs, distanceM } = takeaway;
    const date = from > addDays(today, -300) ? formatShortDate(from) : formatDate(from);
    return {
      headline: t('{runs} since {date}.', { runs: formatRuns(runs), date }),
      line: t('{distance} in all.', { distance: formatDistance(distanceM, units, 0) }),
    };
  }
  const { count, recentM, earlierM, change } = takeaway;
  return {
    headline: t('{count, plural, =2 {{distance} in two weeks.} other {{distance} in four weeks.}}', {
      count,
      distance: formatDistance(recentM, units, 0),
    }),
    line: t('{change, select, up {Up {percent, number}%.} down {Down {percent, number}%.} other {Steady.}}', {
      change,
      percent: percentApart(recentM, earlierM),
    }),
  };
}

function speedAnswer(takeaway: SpeedTakeaway, units: Units, today: Day): Answer {
  if (takeaway.kind === 'typical') {
    const { latest, isPast, isSteady } = takeaway;
    const pace = paceText(latest.value, units);
    if (isSteady) return { headline: t('Your pace is steady.'), line: t('A typical run is {pace}.', { pace }) };
    return {
      headline: isPast ? t('A typical run was {pace}.', { pace }) : t('A typical run is {pace}.', { pace }),
      line: t('From {runs}, {days}.', { runs: formatRuns(latest.count), days: formatSpan(latest) }),
    };
  }
  const { verdict } = takeaway;
  if (takeaway.kind === 'fitness') return fitnessAnswer(verdict, takeaway.bpm, units, today);
  const difference = formatDifference('pace', verdict, units);
  if (takeaway.kind === 'pace') {
    const { then } = formatEnds(verdict, today);
    return {
      headline: verdict.amount < 0 ? t('Faster than {then}.', { then }) : t('Slower than {then}.', { then }),
      line: t('A typical run is {difference}.', { difference }),
    };
  }
  const months = formatList(takeaway.earlierMonths.map((month) => formatMonthName(month, 'long')));
  return verdict.kind === 'steady'
    ? { headline: t('Your pace is steady.'), line: t('This month matches {months}.', { months }) }
    : {
        headline: verdict.amount < 0 ? t('You’re faster this month.') : t('You’re slower this month.'),
        line: t('{difference} than in {months}.', { difference, months }),
      };
}

export function takeawayAnswer(takeaway: Takeaway, units: Units, today: Day): Answer {
  switch (takeaway.kind) {
    case 'weeks':
    case 'habit':
      return volumeAnswer(takeaway, units, today);
    case 'fitness':
    case 'monthPace':
    case 'pace':
    case 'typical':
      return speedAnswer(takeaway, units, today);
    default:
      return newsAnswer(takeaway, units, today);
  }
}

export function formatTakeaway(takeaway: Takeaway, units: Units, today: Day): string {
  const { headline, line } = takeawayAnswer(takeaway, units, today);
  return sentences(headline, line);
}
