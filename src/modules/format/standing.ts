import type { Cut } from '../../interfaces/corrections';
import type { Recording } from '../../interfaces/recording';
import type { Doubt, Run, Standing } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatClock, formatDistance, measureText, timeMeasure } from './measures';
import { t } from './words';

/** What a run's row says of its standing. */
export const standingMark = (standing: Standing): string | null =>
  ({ sound: null, leftOut: t('Left out of bests'), doubtful: t('Was this a run?'), notCounted: t('Not counted') })[
    standing
  ];

export const formatDoubt = (doubt: Doubt): string =>
  doubt === 'impossible'
    ? t('It is faster than anyone has run, so it counts only in your totals.')
    : t('It is far faster than your other runs, so for now it counts only in your totals.');

export function formatCut({ ending, durationSec }: Cut): string {
  const time = measureText(timeMeasure(durationSec));
  return ending === 'ride'
    ? t('Cut from the end: a ride or a drive, {time} in all.', { time })
    : t('Cut from the end: {time} after you had stopped.', { time });
}

export const formatAsRecorded = ({ distanceM, durationSec }: Recording, units: Units): string =>
  distanceM === null
    ? t('Health recorded {time}, and no distance.', { time: formatClock(durationSec) })
    : t('Health recorded {distance} in {time}.', {
        distance: formatDistance(distanceM, units),
        time: formatClock(durationSec),
      });

export const officialMark = ({ official }: Run): string | null =>
  official && t('Official {time}', { time: formatClock(official.durationSec) });
