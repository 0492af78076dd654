import type { NoEstimatesReason, RaceEstimates, RaceTime } from '../../interfaces/bests';
import type { Coverage } from '../../interfaces/coverage';
import type { Units } from '../../interfaces/settings';
import { distanceName, effortMarks } from './bests';
import { formatDay } from './dates';
import { clockMeasure, formatClock, formatRoundDistance, timeMeasure, type Measure } from './measures';
import { dotted, t } from './words';

interface Rules {
  readonly days: number;
  readonly longRunM: number;
  readonly weeks: number;
}

export const formatEstimateMethod = ({ days, weeks }: Rules): string =>
  t(
    'From your strongest effort of 5 km or more in the last {days} days, as if on level ground, by Riegel’s formula (1981). The marathon blends Vickers and Vertosick (2016), Tanda (2011) on your last {weeks} weeks, and your fastest marathon of the last 18 months. A little over half of real marathons fall in its range.',
    { days, weeks },
  );

export function formatNoEstimates({ days }: Rules, { isSoFar }: Coverage, reason: NoEstimatesReason): string {
  if (isSoFar) return t('None so far');
  return {
    locked: t('Your recent runs of 5 km or more are locked.'),
    noRun: t('Needs a run of 5 km or more in the last {days} days.', { days }),
    barred: t('Your recent runs of 5 km or more are left out of bests, in doubt or not counted.'),
    hilly: t('Your recent runs of 5 km or more are hilly, and lack the heights to allow for that.'),
    untimed: t('None of your recent runs of 5 km or more gives a time to go by.'),
  }[reason];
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
export function describeSource(
  { from, isPartOfRun, levelSec }: RaceEstimates,
  units: Units,
): { title: string; note: string } {
  const runLength = formatRoundDistance(from.run.distanceM, units);
  return {
    title: t('From your {distance}', { distance: from.distance ? distanceName(from.distance) : runLength }),
    note: dotted(
      formatDay(from.run.day),
      isPartOfRun && t('Part of a {distance} run', { distance: runLength }),
      effortMarks(from),
      levelSec !== null && t('{time} on the flat', { time: formatClock(levelSec) }),
    ),
  };
}

const hoursAndMinutes = (durationSec: number) => formatClock(Math.round(durationSec / 60) * 60).slice(0, -3);

export const formatMarathonRange = ([fastestSec, slowestSec]: readonly [number, number]): string =>
  t('Likely {from} to {to}', { from: hoursAndMinutes(fastestSec), to: hoursAndMinutes(slowestSec) });
