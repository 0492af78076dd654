import type { NewsTakeaway, Reach } from '../../interfaces/analysis';
import type { Day, Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatNewBest } from './bests';
import { formatShortDate, formatWeekday } from './dates';
import { formatDistance, formatRoundDistance, paceText } from './measures';
import { percentApart } from './periods';
import { formatMonthOf } from './trends';
import { secPerKmOf } from './units';
import { t, type Answer } from './words';

function formatBreak(days: number): string {
  const months = Math.floor(days / 30.44);
  if (months >= 24) return t('Back after {years, number} years.', { years: Math.floor(months / 12) });
  if (months >= 4) return t('Back after {months, number} months.', { months });
  return t('Back after {weeks, number} weeks.', { weeks: Math.floor(days / 7) });
}

/** `length` is that of a fastest run. */
function formatStandout(what: string, reach: Reach, today: Day, length = ''): string {
  if (reach === 'ever')
    return t(
      '{what, select, longest {Your longest run yet.} fastest {Your fastest run of about {length} yet.} other {Your biggest week yet.}}',
      { what, length },
    );
  if ('since' in reach)
    return t(
      '{what, select, longest {Your longest run since {month}.} fastest {Your fastest run of about {length} since {month}.} other {Your biggest week since {month}.}}',
      { what, length, month: formatMonthOf(reach.since, today) },
    );
  return t(
    '{what, select, longest {Your longest run in at least {weeks} weeks.} fastest {Your fastest run of about {length} in at least {weeks} weeks.} other {Your biggest week in at least {weeks} weeks.}}',
    { what, length, weeks: reach.atLeastWeeks },
  );
}

export function newsAnswer(news: NewsTakeaway, units: Units, today: Day): Answer {
  const onDay = (figure: string, { day }: Run) => t('{figure} on {weekday}.', { figure, weekday: formatWeekday(day) });
  const lengthOf = ({ distanceM }: { distanceM: number }) => formatDistance(distanceM, units, 1);
  switch (news.kind) {
    case 'best':
      return {
        headline: formatNewBest(news.best, news.coverage),
        line: t('Set on {weekday}.', { weekday: formatWeekday(news.best.run.day) }),
      };
    case 'comeback':
      return {
        headline: formatBreak(news.breakDays),
        line: t('You began with {distance} on {date}.', {
          distance: lengthOf(news.run),
          date: formatShortDate(news.run.day),
        }),
      };
    case 'longest':
      return { headline: formatStandout(news.kind, news.reach, today), line: onDay(lengthOf(news.run), news.run) };
    case 'fastest':
      return {
        headline: formatStandout(news.kind, news.reach, today, formatDistance(news.run.distanceM, units, 0)),
        line: onDay(paceText(secPerKmOf(news.run), units), news.run),
      };
    case 'biggestWeek': {
      const distance = lengthOf(news);
      return {
        headline: formatStandout(news.kind, news.reach, today),
        line: news.isThisWeek ? t('{distance} this week.', { distance }) : t('{distance} last week.', { distance }),
      };
    }
    case 'longRun': {
      const { run, earlierM, days } = news;
      return {
        headline: onDay(formatRoundDistance(run.distanceM, units), run),
        line: t('{percent, number}% longer than any run in the {days} days before.', {
          percent: percentApart(run.distanceM, earlierM),
          days,
        }),
      };
    }
    case 'streak':
      return {
        headline: t('{weeks, number} weeks in a row.', { weeks: news.weeks }),
        line: t('You ran in every one of them.'),
      };
  }
}
