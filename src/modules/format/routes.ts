import type { Coverage } from '../../interfaces/coverage';
import type { NoRankReason, Route } from '../../interfaces/routes';
import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatRank } from './bests';
import { soFar } from './coverage';
import { formatClock, paceText } from './measures';
import { secPerKmOf } from './units';
import { sentences, t } from './words';

export const numberedRoute = (number: number): string => t('Route {number}', { number });

const formatNoRank = (reason: NoRankReason) =>
  ({
    doubtful: t('No rank: it may not be a run'),
    leftOut: t('No rank: left out of bests'),
    notCounted: t('Not counted'),
    indoor: t('No rank: run indoors'),
    noPace: t('No rank: it has no pace'),
    jumps: t('No rank: its distance jumps'),

    otherLength: t('No rank: a different length'),
    noLength: t('No rank: the route’s first runs are gone'),
  })[reason];

export function formatRouteBest(best: Run, { isBestAsLong }: Route, units: Units): string {
  return t('Best {figure}', {
    figure: isBestAsLong ? formatClock(best.durationSec) : paceText(secPerKmOf(best), units),
  });
}

export const formatMergeEffect = (into: Route, ranksLost: number): string =>
  sentences(
    t('“{name}” keeps its name and gets the runs of both.', { name: into.name }),
    ranksLost > 0 &&
      t('{count, plural, one {# run} other {# runs}} of another length will have no rank.', { count: ranksLost }),
    t('This can’t be undone.'),
  );

export const formatPlace = (place: number | NoRankReason | null, { ranked }: Route, coverage: Coverage): string => {
  if (typeof place === 'string') return formatNoRank(place);
  if (place === 1 && ranked.length === 1) return soFar(t('The only one with a rank'), coverage);
  return place === null ? '' : formatRank(place, ranked.length, coverage);
};
