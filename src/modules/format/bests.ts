import type { Effort } from '../../interfaces/bests';
import type { BestDistance } from '../../interfaces/summary';
import { formatClock, formatNumber } from './measures';

/** As within a sentence. Race distances keep their names in miles too. */
export const DISTANCE_NAMES: Record<BestDistance, string> = {
  '1k': '1 km',
  '5k': '5 km',
  '10k': '10 km',
  half: 'half marathon',
  full: 'marathon',
};

const capitalised = (text: string): string => text[0].toUpperCase() + text.slice(1);

export const distanceTitle = (distance: BestDistance): string => capitalised(DISTANCE_NAMES[distance]);

export function ordinal(rank: number): string {
  const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
  return `${rank}${(!isTeen && ['', 'st', 'nd', 'rd'][rank % 10]) || 'th'}`;
}

export const formatRank = (rank: number, of: number): string =>
  of === 1 ? 'The only one so far' : `${rank === 1 ? 'Fastest' : `${ordinal(rank)} fastest`} of ${formatNumber(of)}`;

/** Why an effort may be less exact than it looks. */
export function effortMarks({ run, isEstimate }: Effort): string[] {
  if (run.userEntered) return ['Typed in'];
  return [...(run.isIndoor ? ['Treadmill'] : []), ...(isEstimate ? ['Estimated'] : [])];
}

/** `latestRuns` is set while older runs are locked, when the true best is not known. */
export function formatNewBests([longest, ...others]: readonly Effort[], latestRuns: number | null): string {
  const name = DISTANCE_NAMES[longest.distance];
  const head = latestRuns === null ? `New ${name} best` : `Best ${name} of your latest ${latestRuns} runs`;
  const also = others.map(({ distance, durationSec }) => `${DISTANCE_NAMES[distance]} in ${formatClock(durationSec)}`);
  return `${head}: ${formatClock(longest.durationSec)}.${also.length > 0 ? ` Also ${also.join(' and ')}.` : ''}`;
}

export const formatHeldBests = (distances: readonly BestDistance[]): string =>
  `Best ${distances.map((distance) => DISTANCE_NAMES[distance]).join(', ')}`;
