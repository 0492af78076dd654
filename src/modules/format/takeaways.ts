import type { SpeedTakeaway, Takeaway, VolumeTakeaway } from '../../interfaces/analysis';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatNewBest } from './bests';
import { formatMonthName, formatWeekday } from './dates';
import { fitnessAnswer } from './fitness';
import { formatDistance, formatRoundDistance, paceText } from './measures';
import { percentApart } from './periods';
import { formatDifference, formatThen } from './trends';
import { formatList, sentences, t, type Answer } from './words';

function volumeAnswer({ kind, count, recentM, earlierM, change }: VolumeTakeaway, units: Units): Answer {
  const percent = percentApart(recentM, earlierM);
  if (kind === 'weeks')
    return {
      headline: t('{count, plural, =2 {{distance} in two weeks.} other {{distance} in four weeks.}}', {
        count,
        distance: formatDistance(recentM, units, 0),
      }),
      line: t('{change, select, up {Up {percent, number}%.} down {Down {percent, number}%.} other {Steady.}}', {
        change,
        percent,
      }),
    };
  return {
    headline: t('Your last {count} runs averaged {distance}.', { count, distance: formatDistance(recentM, units, 1) }),
    line: t(
      '{change, select, up {{percent, number}% longer than the {count} before.} down {{percent, number}% shorter than the {count} before.} other {As long as the {count} before.}}',
      { change, percent, count },
    ),
  };
}

function speedAnswer(takeaway: SpeedTakeaway, units: Units, today: Day): Answer {
  const { verdict } = takeaway;
  if (takeaway.kind === 'fitness') return fitnessAnswer(verdict, takeaway.bpm, units, today);
  const difference = formatDifference('pace', verdict, units);
  if (takeaway.kind === 'monthPace') {
    const months = formatList(takeaway.earlierMonths.map((month) => formatMonthName(month, 'long')));
    return verdict.kind === 'steady'
      ? { headline: t('Your pace is steady.'), line: t('This month matches {months}.', { months }) }
      : {
          headline: verdict.amount < 0 ? t('You’re faster this month.') : t('You’re slower this month.'),
          line: t('{difference} than in {months}.', { difference, months }),
        };
  }
  if (verdict.kind === 'change')
    return {
      headline: verdict.amount < 0 ? t('You’ve got faster.') : t('You’ve slowed down.'),
      line: t('{difference} than {then}.', { difference, then: formatThen(verdict, today) }),
    };
  return {
    headline: verdict.kind === 'steady' ? t('Your pace is steady.') : t('No clear trend in your pace.'),
    line: t('A typical run is {pace}.', { pace: paceText(takeaway.typicalSecPerKm, units) }),
  };
}

export function takeawayAnswer(takeaway: Takeaway, units: Units, today: Day): Answer {
  switch (takeaway.kind) {
    case 'weeks':
    case 'lengths':
      return volumeAnswer(takeaway, units);
    case 'best':
      return {
        headline: formatNewBest(takeaway.best, takeaway.coverage),
        line: t('Set on {weekday}.', { weekday: formatWeekday(takeaway.best.run.day) }),
      };
    case 'longRun': {
      const { run, earlierM, days } = takeaway;
      return {
        headline: t('{distance} on {weekday}.', {
          distance: formatRoundDistance(run.distanceM, units),
          weekday: formatWeekday(run.day),
        }),
        line: t('{percent, number}% longer than any run in the {days} days before.', {
          percent: percentApart(run.distanceM, earlierM),
          days,
        }),
      };
    }
    case 'streak':
      return {
        headline: t('{weeks, number} weeks in a row.', { weeks: takeaway.weeks }),
        line: t('You ran in every one of them.'),
      };
    default:
      return speedAnswer(takeaway, units, today);
  }
}

export function formatTakeaway(takeaway: Takeaway, units: Units, today: Day): string {
  const { headline, line } = takeawayAnswer(takeaway, units, today);
  return sentences(headline, line);
}
