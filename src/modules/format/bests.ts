import { partition } from 'ramda';
import type { Effort, NoBestReason, Performance } from '../../interfaces/bests';
import type { Coverage } from '../../interfaces/coverage';
import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import type { BestDistance } from '../../interfaces/summary';
import type { Trend } from '../../interfaces/trends';
import { covered, isWhole, scopeOf } from './coverage';
import { formatDate } from './dates';
import {
  capitalised,
  formatClock,
  formatList,
  formatNumber,
  formatRoundDistance,
  measureText,
  paceMeasure,
} from './measures';

/** As within a sentence. Race distances keep their names in miles too. */
export const DISTANCE_NAMES: Record<BestDistance, string> = {
  '1k': '1 km',
  mile: 'mile',
  '5k': '5 km',
  '10k': '10 km',
  half: 'half marathon',
  full: 'marathon',
};

export const distanceTitle = (distance: BestDistance): string => capitalised(DISTANCE_NAMES[distance]);

export function ordinal(rank: number): string {
  const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
  return `${rank}${(!isTeen && ['', 'st', 'nd', 'rd'][rank % 10]) || 'th'}`;
}

/** The place, and among what. */
export function rankLines(rank: number, of: number, coverage: Coverage): string[] {
  if (of === 1) return ['The only one timed', scopeOf(coverage)].filter(Boolean);
  const among = coverage.latestRuns === null ? covered(`of ${formatNumber(of)}`, coverage) : scopeOf(coverage);
  return [rank === 1 ? 'Fastest' : `${ordinal(rank)} fastest`, among];
}

/** Why an effort may be less exact, or slower, than it looks. */
export function effortMarks({ run, isEstimate, hasPause }: Performance): string {
  if (run.userEntered) return 'Typed in';
  return [run.isIndoor && 'Treadmill', isEstimate && 'Estimated', hasPause && 'Stops count']
    .filter(Boolean)
    .join(' · ');
}

const listTimes = (efforts: readonly Effort[]) =>
  formatList(efforts.map(({ distance, durationSec }) => `${DISTANCE_NAMES[distance]} in ${formatClock(durationSec)}`));

export function formatNewBests([longest, ...others]: readonly Effort[], { latestRuns }: Coverage): string {
  const name = DISTANCE_NAMES[longest.distance];
  const head = latestRuns === null ? `New ${name} best` : `Best ${name} of your latest ${latestRuns} runs`;
  const [own, elsewhere] = partition(({ run }) => run.id === longest.run.id, others);
  const otherRuns = new Set(elsewhere.map(({ run }) => run.id)).size > 1 ? 'other runs' : 'another run';
  return [
    `${head}: ${formatClock(longest.durationSec)}.`,
    own.length > 0 && `Also ${listTimes(own)}.`,
    elsewhere.length > 0 && `In ${otherRuns}: ${listTimes(elsewhere)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const formatHeldBests = (distances: readonly BestDistance[], coverage: Coverage): string =>
  covered(`Best ${distances.map((distance) => DISTANCE_NAMES[distance]).join(', ')}`, coverage);

/** Under a title that says what the bests cover. */
export const NO_BEST_MESSAGES: Record<NoBestReason, string> = {
  pending: 'None so far',
  leftOut: 'Left out of bests',
  noSamples: 'No distance samples to time',
  noRun: 'No run this long can be timed',
  locked: 'Only in locked runs',
  notRun: 'Not run yet',
};

export const formatUntimed = ({ distanceM, durationSec }: Run, units: Units): string =>
  `Your ${formatRoundDistance(distanceM, units)} averaged ${measureText(paceMeasure((durationSec * 1000) / distanceM, units))}`;

/** How the best has fallen. Null where the first is not known. */
export function formatProgress({ points }: Trend, efforts: number, coverage: Coverage): string | null {
  if (!isWhole(coverage)) return null;
  if (points.length === 1) return efforts === 1 ? 'The only one timed' : 'The first one timed is still your best';
  const gainSec = Math.round(points[0].value) - Math.round(points[points.length - 1].value);
  return `${formatClock(gainSec)} faster than the first one timed, on ${formatDate(points[0].day)}`;
}
