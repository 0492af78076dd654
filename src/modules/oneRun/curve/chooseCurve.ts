import type { CurveBasis, NoCurveReason, StoredDetail } from '../../../interfaces/details';
import type { Run } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { onMovingClock } from '../samples/movingClock';
import { isTooFast } from '../workout/pace';
import { buildCurve, markTimesMs, type Curve } from './distanceCurve';
import { trackSteps } from './steps';

const KM = 1000;

export interface UsableCurve extends Curve {
  /** The moving time at each full kilometre. */
  readonly kmTimesMs: readonly number[];
}

function usableCurve(distances: Series, run: Run, basis: CurveBasis): UsableCurve | NoCurveReason {
  const curve = buildCurve(onMovingClock(distances, 'distance', run), run, basis);
  if (typeof curve === 'string') return curve;
  // Judged by the kilometre whatever the units, so that a run has the same curve in both.
  const kmTimesMs = markTimesMs(curve, run, KM, Math.floor(run.distanceM / KM));
  const leaps = kmTimesMs.some((atMs, index) =>
    isTooFast({ distanceM: KM, durationSec: (atMs - (kmTimesMs[index - 1] ?? 0)) / 1000 }),
  );
  return leaps ? 'tooFast' : { ...curve, kmTimesMs };
}

/** The one curve that splits and efforts read: from the distance samples, else from the track. */
export function chooseCurve(run: Run, { distance, track, records }: StoredDetail): UsableCurve | NoCurveReason {
  const bySamples = usableCurve(distance, run, records.distance?.isByMinute ? 'minutes' : 'samples');
  if (typeof bySamples !== 'string') return bySamples;
  const byTrack = usableCurve(trackSteps(track, run), run, 'track');
  if (typeof byTrack !== 'string') return byTrack;
  if (run.userEntered) return 'typedIn';
  if (bySamples !== 'noSamples') return bySamples;
  return records.distance?.isLeftOut || records.track?.isLeftOut ? 'leftOut' : byTrack;
}
