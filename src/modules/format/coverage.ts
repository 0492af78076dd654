import type { Absence, Coverage } from '../../interfaces/coverage';
import type { Day } from '../../interfaces/run';
import { formatDate } from './dates';
import { t } from './words';

export const isWhole = ({ latestRuns, isSoFar }: Coverage): boolean => latestRuns === null && !isSoFar;

/** For a claim that the pass may still change. */
export const soFar = (claim: string, { isSoFar }: Coverage): string =>
  isSoFar ? t('{claim} so far', { claim }) : claim;

export const latestOf = ({ latestRuns }: Coverage): number => latestRuns ?? 0;

export const totalsTitle = ({ latestRuns: latest }: Coverage): string =>
  latest === null ? t('All time') : t('Latest {latest} runs', { latest });

export function formatAbsence(absence: Absence, coverage: Coverage): string {
  return {
    pending: t('None so far'),
    locked: t('Only from before your latest {latest} runs. Unlock to see it.', { latest: latestOf(coverage) }),
    notInLatest: t('None in your latest {latest} runs', { latest: latestOf(coverage) }),
    notCounted: t('None of these runs is counted.'),
    doubtful: t('These runs look too fast, and count only in your totals.'),
    none: t('No data recorded'),
  }[absence];
}

export const formatLateStart = (startDay: Day): string =>
  t('Nothing to compare with: your runs start on {date}.', { date: formatDate(startDay) });
