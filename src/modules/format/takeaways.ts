import type { PeerComparison, Period, Takeaway } from '../../interfaces/analysis';
import type { Month } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatMonthName, formatShortDate } from './dates';
import { distanceMeasure, formatDistance, formatNumber, measureText, paceMeasure, type Measure } from './measures';
import { secPerUnit } from './units';

const isSamePace = (gainSecPerKm: number, units: Units) => Math.round(secPerUnit(Math.abs(gainSecPerKm), units)) === 0;

const directionOf = (gainSecPerKm: number) => (gainSecPerKm > 0 ? 'faster' : 'slower');

function comparePace(gainSecPerKm: number, units: Units): string {
  if (isSamePace(gainSecPerKm, units)) return 'the same as';
  return `${measureText(paceMeasure(Math.abs(gainSecPerKm), units))} ${directionOf(gainSecPerKm)} than`;
}

const percentApart = (recentM: number, earlierM: number) =>
  recentM === earlierM ? 0 : Math.round(Math.abs(recentM / earlierM - 1) * 100);

function compareDistance(recentM: number, earlierM: number): string {
  const percent = percentApart(recentM, earlierM);
  return percent === 0 ? 'about the same as' : `${formatNumber(percent)}% ${recentM > earlierM ? 'more' : 'less'} than`;
}

const nameMonths = (months: readonly Month[]) =>
  months.length === 3 ? 'the three months before' : months.map((month) => formatMonthName(month, 'MMMM')).join(' and ');

export function formatTakeaway(takeaway: Takeaway, units: Units): string {
  switch (takeaway.kind) {
    case 'monthPace': {
      const earlier = `${takeaway.earlierIsCut ? 'your analysed runs of ' : ''}${nameMonths(takeaway.earlierMonths)}`;
      return `Your median pace this month is ${comparePace(takeaway.gainSecPerKm, units)} in ${earlier}.`;
    }
    case 'distance': {
      const { days, recentM, earlierM } = takeaway;
      const distance = formatDistance(recentM, units, 1);
      return `You ran ${distance} in the last ${days} days, ${compareDistance(recentM, earlierM)} in the ${days} days before.`;
    }
    case 'latestRuns':
      return `Adjusted for length, your latest ${takeaway.runs} runs were ${comparePace(takeaway.gainSecPerKm, units)} the ${takeaway.runs} before.`;
  }
}

/** The figure that a takeaway is about, to be set large. */
export function takeawayMeasure(takeaway: Takeaway, units: Units): Measure {
  if (takeaway.kind === 'distance') return distanceMeasure(takeaway.recentM, units, 1);
  const { gainSecPerKm } = takeaway;
  if (isSamePace(gainSecPerKm, units)) return [{ value: 'Same', unit: 'pace' }];
  const [{ value, unit }] = paceMeasure(Math.abs(gainSecPerKm), units);
  return [{ value, unit: `${unit} ${directionOf(gainSecPerKm)}` }];
}

export const formatPeerComparison = ({ gainSecPerKm, runs, days }: PeerComparison, units: Units): string =>
  `This run’s pace is ${comparePace(gainSecPerKm, units)} the median of your ${runs} runs of about this length in the ${days} days before.`;

/** How the period in progress stands against the one before it. */
export function formatPeriodChange(
  { unit, current, earlier, comparedM, partial }: Period,
  units: Units,
): string | null {
  if (partial) return `Partial: older runs of this ${unit} are locked.`;
  if (!earlier) return null;
  const gapM = comparedM - earlier.distanceM;
  const gap =
    percentApart(comparedM, earlier.distanceM) === 0
      ? 'About the same as'
      : `${formatDistance(Math.abs(gapM), units, 1)} ${gapM > 0 ? 'ahead of' : 'behind'}`;
  const isShorter = comparedM !== current.distanceM;
  return `${gap} last ${unit} ${isShorter ? `over the days up to its end on ${formatShortDate(earlier.to)}` : 'by this day'}.`;
}
