import { uniq } from 'ramda';
import type { CurveBasis, HeartRateCourse, NoCurveReason } from '../../interfaces/curve';
import type { Split } from '../../interfaces/details';
import type { NoPaceReason, Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatDistance, measureText, paceText, timeMeasure } from './measures';
import { formatList, sentences, t } from './words';

export const formatNoSplits = (reason: NoCurveReason): string =>
  ({
    typedIn: t('No splits: this run was typed in.'),
    noSamples: t('No splits in Health for this run.'),
    skipped: t('No splits: the recording is too large or unreadable.'),
    tooCoarse: t('No splits: the distance was saved in too few pieces.'),
    poorTrack: t('No splits: the GPS track jumps about, or misses too much.'),
    distanceMismatch: t('No splits: the recording doesn’t add up to the run’s distance.'),
    tooManyHoles: t('No splits: too much of the recording is missing.'),
    timeMismatch: t('No splits: the recording doesn’t add up to the run’s time.'),
    tooFast: t('No splits: the recorded distance jumps about.'),
    leftRunning: t('No splits: the workout went on long after the run.'),
  })[reason];

export const formatNoPace = (reason: NoPaceReason): string =>
  reason === 'tooFast'
    ? t('No pace: nobody runs this far in this time. It may be a typing error.')
    : t('This workout seems to have been left running. Only its distance counts.');

/** Before the pace of a split that is an estimate, among measured ones. */
export const ESTIMATE_SIGN = '≈';

export const formatWithoutJumps = (lostM: number, units: Units): string =>
  t('Without {distance} that jumps added.', { distance: formatDistance(lostM, units) });

/** What the splits rest on, where that is not all measured. */
export const splitsNotes = (splits: readonly Split[], basis: CurveBasis, lostM: number, units: Units): string =>
  sentences(
    basis === 'minutes' && t('Estimated from distance by the minute.'),
    basis === 'track' && t('Estimated from GPS.'),
    basis === 'samples' &&
      splits.some(({ isEstimate }) => isEstimate) &&
      t('≈ is an estimate, across a gap or jump in the recording.'),
    lostM > 0 && formatWithoutJumps(lostM, units),
  );

export const formatJumps = ({ distanceM, durationSec }: Run, lostM: number, units: Units): string =>
  t('Jumps in the recording added about {distance}. Without them, your pace was {pace}.', {
    distance: formatDistance(lostM, units, 1),
    pace: paceText((durationSec * 1000) / (distanceM - lostM), units),
  });

/** Null for heart rate that covers the run. */
export function formatHeartRateCoverage(
  { coveredShare, isWhole }: HeartRateCourse,
  run: Run,
  hasAverage: boolean,
): string | null {
  if (isWhole) return null;
  const [covered, whole] = [coveredShare, 1].map((share) => measureText(timeMeasure(run.durationSec * share)));
  return hasAverage
    ? t('Heart rate covers {covered} of {whole}.', { covered, whole })
    : t('Heart rate covers {covered} of {whole}, too little for an average.', { covered, whole });
}

export const formatEstimatedZones = (estimatedRuns: number, runs: number): string =>
  estimatedRuns === runs
    ? t('Estimated from averages of a minute or more.')
    : t('Estimated for {count, plural, one {# run} other {# runs}}, from averages of a minute or more.', {
        count: estimatedRuns,
      });

export function formatCopies(copies: readonly Run[]): string {
  const names = uniq(copies.map(({ recording }) => recording.sourceName));
  const sources = formatList(names);
  return copies.length > names.length
    ? t('Also recorded by {sources} ({count} copies)', { sources, count: copies.length })
    : t('Also recorded by {sources}', { sources });
}
