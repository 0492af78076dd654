import { uniq } from 'ramda';
import type { CurveBasis, HeartRateCourse, NoCurveReason } from '../../interfaces/curve';
import type { Split } from '../../interfaces/details';
import type { NoPaceReason, Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatCount, formatDistance, formatList, measureText, timeMeasure } from './measures';

export const NO_SPLITS_MESSAGES: Record<NoCurveReason, string> = {
  typedIn: 'This run was typed in, so it has no splits.',
  noSamples: 'No splits, because Health has no distance samples or track for this run.',
  skipped: 'No splits, because what they are made from is left out.',
  tooCoarse: 'No splits, because this run’s distance was saved in too few pieces.',
  distanceMismatch: 'No splits, because the distance recorded along the way does not add up to this run’s total.',
  tooManyHoles: 'No splits, because too much of this run has no recorded distance.',
  timeMismatch: 'No splits, because the recorded start, end and pauses do not match this run’s duration.',
  tooFast: 'No splits, because nearly all of the recorded distance is faster than anyone can run.',
  leftRunning: 'No splits, because the workout went on long after the run.',
};

export const NO_PACE_MESSAGES: Record<NoPaceReason, string> = {
  tooFast: 'No pace is shown, because nobody runs this far in this time. It may be a typing error.',
  leftRunning:
    'This workout seems to have been left running. Its distance counts, but not its time, pace or heart rate.',
};

/** Before the pace of a split that is an estimate, among measured ones. */
export const ESTIMATE_SIGN = '≈';

/** What the splits rest on, where that is not all measured. */
export function splitsNotes(splits: readonly Split[], basis: CurveBasis, lostM: number, units: Units): string | null {
  const notes = [
    basis === 'minutes' && 'These are estimates, from distance by the minute.',
    basis === 'track' && 'These are estimates, from the GPS track.',
    basis === 'samples' &&
      splits.some(({ isEstimate }) => isEstimate) &&
      `${ESTIMATE_SIGN} is an estimate, across a gap or jump in the recording.`,
    splits.some(({ climbM }) => climbM !== null) &&
      '“Level” is the grade-adjusted pace: the same effort on flat ground.',
    lostM > 0 && `The splits leave out ${formatDistance(lostM, units)} that jumps added to the run.`,
  ];
  return notes.filter(Boolean).join(' ') || null;
}

/** The mark of a run of whose distance jumps make up over a tenth. */
export const INFLATED_MARK = 'Distance jumps';

export const formatInflated = (lostM: number, units: Units): string =>
  `Jumps in the recording added about ${formatDistance(lostM, units, 1)}, so this pace is too fast. It is left out of pace charts, comparisons and route ranks.`;

const FULL_COVERAGE = 0.9;

/** Null for heart rate that covers the run. */
export function formatHeartRateCoverage(
  { coveredShare }: HeartRateCourse,
  run: Run,
  hasAverage: boolean,
): string | null {
  if (coveredShare >= FULL_COVERAGE) return null;
  const [covered, whole] = [coveredShare, 1].map((share) => measureText(timeMeasure(run.durationSec * share)));
  return `Heart rate readings cover ${covered} of ${whole}${hasAverage ? '' : ', too little for an average'}.`;
}

export const ESTIMATED_ZONES = 'These are estimates, from averages of a minute or more.';

export const formatEstimatedZones = (estimatedRuns: number, runs: number): string =>
  estimatedRuns === runs
    ? ESTIMATED_ZONES
    : `Estimated for ${formatCount(estimatedRuns, 'run')}, from averages of a minute or more.`;

export function formatCopies(copies: readonly Run[]): string {
  const sources = uniq(copies.map(({ sourceName }) => sourceName));
  return `Also recorded by ${formatList(sources)}${copies.length > sources.length ? ` (${copies.length} copies)` : ''}`;
}
