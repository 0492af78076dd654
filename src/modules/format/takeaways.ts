import type { Takeaway } from '../../interfaces/analysis';
import type { Units } from '../../interfaces/settings';
import { distanceMeasure, formatNumber, measureText, paceMeasure } from './measures';
import { secPerUnit } from './units';

function comparePace(gainSecPerKm: number, units: Units): string {
  const sizeSecPerKm = Math.abs(gainSecPerKm);
  if (Math.round(secPerUnit(sizeSecPerKm, units)) === 0) return 'the same as';
  return `${measureText(paceMeasure(sizeSecPerKm, units))} ${gainSecPerKm > 0 ? 'faster' : 'slower'} than`;
}

function compareDistance(recentM: number, earlierM: number): string {
  const percent = Math.round(Math.abs(recentM / earlierM - 1) * 100);
  return percent === 0 ? 'about the same as' : `${formatNumber(percent)}% ${recentM > earlierM ? 'more' : 'less'} than`;
}

export function formatTakeaway(takeaway: Takeaway, units: Units): string {
  switch (takeaway.kind) {
    case 'monthPace': {
      const earlier = takeaway.earlierIsCut
        ? 'your analysed runs of the three months before'
        : 'the three months before';
      return `Your median pace this month is ${comparePace(takeaway.gainSecPerKm, units)} in ${earlier}.`;
    }
    case 'distance': {
      const { days, recentM, earlierM } = takeaway;
      const distance = measureText(distanceMeasure(recentM, units, 1));
      return `You ran ${distance} in the last ${days} days, ${compareDistance(recentM, earlierM)} in the ${days} days before.`;
    }
    case 'latestRuns':
      return `Adjusted for length, your latest ${takeaway.runs} runs were ${comparePace(takeaway.gainSecPerKm, units)} the ${takeaway.runs} before.`;
  }
}
