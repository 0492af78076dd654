import type { Coverage } from '../../interfaces/coverage';
import type { NoRankReason, Route } from '../../interfaces/routes';
import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { rankLines } from './bests';
import { formatClock, formatCount, formatDistance, measureText, paceMeasure } from './measures';

const NO_RANK_MESSAGES: Record<NoRankReason, string> = {
  leftOut: 'No rank: left out of bests',
  indoor: 'No rank: run indoors',
  noPace: 'No rank: it has no pace',
  jumps: 'No rank: its distance jumps',
  notRun: 'No rank: faster than anyone can run',
  otherLength: 'No rank: over 10% off the route’s length',
  noGround: 'No rank: the runs that this route came from are gone',
};

/** Beyond this, a best time would not be one over the route's length. */
const SAME_LENGTH_SHARE = 0.02;

export function formatRouteBest(best: Run, { lengthM }: Route, units: Units): string {
  const isAsLong = lengthM !== null && Math.abs(best.distanceM - lengthM) <= lengthM * SAME_LENGTH_SHARE;
  return `Best ${isAsLong ? formatClock(best.durationSec) : measureText(paceMeasure((best.durationSec * 1000) / best.distanceM, units))}`;
}

export const formatNameTaken = (name: string, canMerge: boolean): string =>
  canMerge
    ? `Another route has the name “${name}”. Choose a new one, or merge the two.`
    : `“${name}” is kept for the route with that number.`;

export function formatMergeEffect(from: Route, into: Route, ranksLost: number, units: Units): string {
  const lengths =
    from.lengthM !== null && into.lengthM !== null
      ? ` (${formatDistance(from.lengthM, units, 1)} against ${formatDistance(into.lengthM, units, 1)})`
      : '';
  return [
    `“${into.name}” keeps its name, and takes in the runs of both from now on.`,
    ranksLost > 0 && `${formatCount(ranksLost, 'run')} of another length${lengths} will have no rank.`,
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

export const formatPlace = (place: number | NoRankReason, { ranked }: Route, coverage: Coverage): string =>
  typeof place === 'string' ? NO_RANK_MESSAGES[place] : rankLines(place, ranked.length, coverage).join(' ');
