import type { PeerComparison, Takeaway } from '../../interfaces/analysis';
import type { Month } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { analysed, isWhole } from './coverage';
import { formatMonthName, formatWeekday } from './dates';
import { fitnessChange, formatVerdictPeriods } from './fitness';
import { formatSetAside } from './kinds';
import { capitalised, formatDistance, formatList, formatNumber, isZero, measureText, paceMeasure } from './measures';
import { percentApart } from './periods';

/** A sentence, with the figure that it is about set apart. */
export type Sentence = readonly [before: string, figure: string, after: string];

/** The difference, and the word that leads to what it is compared with. */
function comparePace(gainSecPerKm: number, units: Units): [string, string] {
  const gain = paceMeasure(Math.abs(gainSecPerKm), units);
  return isZero(gain)
    ? ['about the same', 'as']
    : [`${measureText(gain)} ${gainSecPerKm > 0 ? 'faster' : 'slower'}`, 'than'];
}

function compareDistance(recentM: number, earlierM: number): string {
  const percent = percentApart(recentM, earlierM);
  return percent === 0 ? 'about the same as' : `${formatNumber(percent)}% ${recentM > earlierM ? 'more' : 'less'} than`;
}

const nameMonths = (months: readonly Month[]) =>
  months.length === 3 ? 'the three months before' : formatList(months.map((month) => formatMonthName(month, 'MMMM')));

export function takeawaySentence(takeaway: Takeaway, units: Units): Sentence {
  switch (takeaway.kind) {
    case 'longRun': {
      const { run, earlierM, days } = takeaway;
      return [
        'Your ',
        formatDistance(run.distanceM, units, 1),
        ` on ${formatWeekday(run.day)} was ${formatNumber(percentApart(run.distanceM, earlierM))}% longer than any run in the ${days} days before it.`,
      ];
    }
    case 'fitness': {
      const { bpm, verdict } = takeaway;
      return [
        `At ${bpm} bpm you ran `,
        measureText(fitnessChange(verdict, units)),
        ` ${formatVerdictPeriods(verdict)}.`,
      ];
    }
    case 'monthPace': {
      const [gain, than] = comparePace(takeaway.gainSecPerKm, units);
      const earlier = `${isWhole(takeaway.coverage) ? '' : 'your analysed runs of '}${nameMonths(takeaway.earlierMonths)}`;
      const without = takeaway.setAside.length > 0 ? `, without ${formatSetAside(takeaway.setAside)}` : '';
      return ['Your median pace this month is ', gain, ` ${than} in ${earlier}${without}.`];
    }
    case 'distance': {
      const { days, endsToday, recentM, earlierM } = takeaway;
      const recent = `the last ${days} days${endsToday ? '' : ' up to yesterday'}`;
      return [
        'You ran ',
        formatDistance(recentM, units, 1),
        ` in ${recent}, ${compareDistance(recentM, earlierM)} in the ${days} days before.`,
      ];
    }
  }
}

export const formatTakeaway = (takeaway: Takeaway, units: Units): string => takeawaySentence(takeaway, units).join('');

export function formatPeerComparison({ gainSecPerKm, runs, days, coverage }: PeerComparison, units: Units): string {
  const peers = `${analysed('runs', coverage)} of about this length and kind in the ${days} days before`;
  if (gainSecPerKm === null)
    return `Too few ${peers} to compare.${coverage.latestRuns === null ? '' : ' Older runs are locked.'}`;
  return `${capitalised(comparePace(gainSecPerKm, units).join(' '))} is typical of your ${runs} ${peers}.`;
}
