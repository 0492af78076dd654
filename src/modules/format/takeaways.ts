import type { PeerComparison, Takeaway } from '../../interfaces/analysis';
import type { Units } from '../../interfaces/settings';
import { formatLongMonth, formatMonthName, formatWeekday } from './dates';
import { formatWeather, paceChange } from './fitness';
import { formatDistance, formatRoundDistance, isZero, measureText, paceGapMeasure } from './measures';
import { percentApart } from './periods';
import { formatList, sentences, t } from './words';

export interface Answer {
  readonly headline: string;
  readonly line: string;
}

export function takeawayAnswer(takeaway: Takeaway, units: Units): Answer {
  switch (takeaway.kind) {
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
    case 'fitness': {
      const { bpm, verdict } = takeaway;
      return {
        headline: verdict.changeSecPerKm < 0 ? t('You’re getting fitter.') : t('Your fitness has dipped.'),
        line: sentences(
          t('{change} at {bpm} bpm than in {month}.', {
            change: measureText(paceChange(verdict.changeSecPerKm, units)),
            bpm,
            month: formatLongMonth(verdict.earlier.from),
          }),
          formatWeather(verdict.warmerC),
        ),
      };
    }
    case 'monthPace': {
      const isSame = isZero(paceGapMeasure(takeaway.gainSecPerKm, units));
      const months = formatList(takeaway.earlierMonths.map((month) => formatMonthName(month, 'long')));
      return {
        headline: isSame
          ? t('Your pace is steady.')
          : t('{change} this month.', { change: measureText(paceChange(-takeaway.gainSecPerKm, units)) }),
        line: t('Against {months}.', { months }),
      };
    }
    case 'distance': {
      const { recentM, earlierM } = takeaway;
      const percent = percentApart(recentM, earlierM);
      const change =
        recentM > earlierM ? t('Up {percent, number}%.', { percent }) : t('Down {percent, number}%.', { percent });
      return {
        headline: t('{distance} in four weeks.', { distance: formatDistance(recentM, units, 0) }),
        line: percent === 0 ? t('Steady.') : change,
      };
    }
  }
}

export function formatTakeaway(takeaway: Takeaway, units: Units): string {
  const { headline, line } = takeawayAnswer(takeaway, units);
  return sentences(headline, line);
}

/** Null with too few runs to compare. */
export function formatPeerComparison({ gainSecPerKm }: PeerComparison, units: Units): string | null {
  if (gainSecPerKm === null) return null;
  if (isZero(paceGapMeasure(gainSecPerKm, units))) return t('The same pace as similar recent runs.');
  return t('{change} than similar recent runs.', { change: measureText(paceChange(-gainSecPerKm, units)) });
}
