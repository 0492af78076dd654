import type { Absence, Coverage, NoComparison } from '../../interfaces/coverage';
import { formatDate } from './dates';

/** The words that say what a claim rests on. Empty where that is the whole history. */
export const scopeOf = ({ latestRuns, isSoFar }: Coverage): string =>
  [latestRuns !== null && `of your latest ${latestRuns}`, isSoFar && 'so far'].filter(Boolean).join(' ');

/** "Best 5 km", "Best 5 km of your latest 20", or "Best 5 km so far". */
export const covered = (claim: string, coverage: Coverage): string => `${claim} ${scopeOf(coverage)}`.trim();

export const isWhole = ({ latestRuns, isSoFar }: Coverage): boolean => latestRuns === null && !isSoFar;

/** Runs of which more may be locked, or still to be read. */
export const analysed = (noun: string, coverage: Coverage): string => (isWhole(coverage) ? noun : `analysed ${noun}`);

export const totalsTitle = ({ latestRuns }: Coverage): string =>
  latestRuns === null ? 'All time' : `Latest ${latestRuns} runs`;

export function formatAbsence(absence: Absence, { latestRuns }: Coverage): string {
  if (absence === 'locked') return `None with your latest ${latestRuns} runs. Older data is locked.`;
  return absence === 'pending' ? 'None so far' : 'No data recorded';
}

/** `what` is the earlier period, as within a sentence. */
export const formatNoComparison = (whyNot: NoComparison, what: string): string =>
  whyNot.reason === 'locked'
    ? `Not compared, as ${what} has locked days.`
    : `Not compared, as your history starts on ${formatDate(whyNot.startDay)}.`;
