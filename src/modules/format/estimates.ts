import type { RaceEstimates, RaceTime } from '../../interfaces/bests';
import type { Coverage } from '../../interfaces/coverage';
import type { Units } from '../../interfaces/settings';
import { DISTANCE_NAMES, effortMarks } from './bests';
import { formatDay } from './dates';
import { clockMeasure, formatRoundDistance, timeMeasure, type Measure } from './measures';

interface Rules {
  readonly days: number;
  readonly longRunM: number;
  readonly weeks: number;
}

export const formatEstimateMethod = ({ days, weeks }: Rules): string =>
  `What you could race, by Riegel’s formula, from your strongest effort of 5 km or more in the last ${days} days, outdoors if there is one. ` +
  `The marathon also allows for your distance in the last ${weeks} weeks, after Vickers and Vertosick. On 15 real marathons it was 8% off on average.`;

export const formatNoEstimates = ({ days }: Rules, { isSoFar }: Coverage): string =>
  isSoFar ? 'None so far.' : `They need a run of 5 km or more in the last ${days} days that counts for bests.`;

export function formatNoMarathon({ days, longRunM }: Rules, units: Units): string {
  return `A marathon estimate needs a run of ${formatRoundDistance(longRunM, units)} or more in the last ${days} days.`;
}

/** A marathon cannot be foretold to the second. */
export const raceMeasure = ({ distance, durationSec }: RaceTime): Measure =>
  distance === 'full' ? timeMeasure(durationSec) : clockMeasure(durationSec);

/** The effort that the estimates come from. */
export function describeSource({ from, isPartOfRun }: RaceEstimates, units: Units): { title: string; note: string } {
  const runLength = formatRoundDistance(from.run.distanceM, units);
  const name = from.distance ? DISTANCE_NAMES[from.distance] : `run of ${runLength}`;
  const notes = [formatDay(from.run.day), isPartOfRun && `Part of a run of ${runLength}`, effortMarks(from)];
  return { title: `From your ${name}`, note: notes.filter(Boolean).join(' · ') };
}
