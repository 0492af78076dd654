import type { RaceEstimates, RaceTime } from '../../interfaces/bests';
import type { Coverage } from '../../interfaces/coverage';
import type { Units } from '../../interfaces/settings';
import { distanceName, effortMarks } from './bests';
import { formatDay } from './dates';
import { clockMeasure, formatRoundDistance, timeMeasure, type Measure } from './measures';
import { dotted, t } from './words';

interface Rules {
  readonly days: number;
  readonly longRunM: number;
  readonly weeks: number;
}

export const formatEstimateMethod = ({ days, weeks }: Rules): string =>
  t(
    'What you could race, from your strongest effort of 5 km or more in the last {days} days, by Riegel’s formula. The marathon also allows for your last {weeks} weeks, after Vickers and Vertosick.',
    { days, weeks },
  );

export function formatNoEstimates({ days }: Rules, { isSoFar }: Coverage, isLocked: boolean): string {
  if (isSoFar) return t('None so far');
  return isLocked
    ? t('Your recent runs of 5 km or more are locked.')
    : t('Needs a run of 5 km or more in the last {days} days.', { days });
}

export function formatNoMarathon({ days, longRunM }: Rules, units: Units, isLocked: boolean): string {
  if (isLocked) return t('No marathon estimate: your long runs are locked.');
  return t('A marathon estimate needs a run of {distance} in the last {days} days.', {
    distance: formatRoundDistance(longRunM, units),
    days,
  });
}

/** A marathon cannot be foretold to the second. */
export const raceMeasure = ({ distance, durationSec }: RaceTime): Measure =>
  distance === 'full' ? timeMeasure(durationSec) : clockMeasure(durationSec);

/** The effort that the estimates come from. */
export function describeSource({ from, isPartOfRun }: RaceEstimates, units: Units): { title: string; note: string } {
  const runLength = formatRoundDistance(from.run.distanceM, units);
  return {
    title: t('From your {distance}', { distance: from.distance ? distanceName(from.distance) : runLength }),
    note: dotted(
      formatDay(from.run.day),
      isPartOfRun && t('Part of a {distance} run', { distance: runLength }),
      effortMarks(from),
    ),
  };
}
