import { once } from 'ramda';
import type { CurveBasis, CurveResult, RunSpan } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import type { Interval } from '../../../interfaces/run';
import type { Track } from '../../../interfaces/samples';
import { onMovingClock } from '../samples/movingClock';
import { emptySeries } from '../samples/series';
import { movingTimeMs } from '../workout/movingTime';
import { buildCurve } from './buildCurve';
import { holeJudge } from './indoorHoles';
import { tameJumps } from './jumps';
import { trackSteps } from './steps';
import { survey } from './survey';

const movingSteps = (track: Track, run: RunSpan) => onMovingClock(trackSteps(track, run), 'distance', run);

function curveFromSamples(run: RunSpan, detail: StoredDetail, isTyped = false): CurveResult {
  const judge = once(() => holeJudge(run, detail));
  function tamedTrack() {
    const movingMs = movingTimeMs(run);
    const surveyed = survey(movingSteps(detail.track, run), movingMs, 'track');
    return tameJumps(surveyed, movingMs, 'track')?.surveyed.steps ?? emptySeries();
  }
  const basis = detail.records.distance?.isByMinute ? 'minutes' : 'samples';
  const witnesses = { trackOf: tamedTrack, kindOf: (hole: Interval) => judge()(hole) };
  return buildCurve(onMovingClock(detail.distance, 'distance', run), run, basis, witnesses, isTyped);
}

export const curveFromTrack = (run: RunSpan, { track }: StoredDetail, isTyped = false): CurveResult =>
  buildCurve(movingSteps(track, run), run, 'track', undefined, isTyped);

/** The run's one curve: from the distance samples, else from the track. */
export function chooseCurve(run: RunSpan, detail: StoredDetail, isTyped = false): CurveResult {
  const { records } = detail;
  const bySamples = curveFromSamples(run, detail, isTyped);
  if (typeof bySamples.curve !== 'string') return bySamples;
  const byTrack = curveFromTrack(run, detail, isTyped);
  if (typeof byTrack.curve !== 'string') return byTrack;
  if (run.userEntered) return { curve: 'typedIn', lostM: 0 };
  const hasOnlyTrack = bySamples.curve === 'noSamples' || bySamples.curve === 'tooCoarse';
  if (hasOnlyTrack && byTrack.curve !== 'noSamples')
    return byTrack.curve === 'tooManyHoles' ? byTrack : { curve: 'poorTrack', lostM: byTrack.lostM };
  if (bySamples.curve !== 'noSamples') return bySamples;
  return records.distance?.isSkipped || records.track?.isSkipped ? { curve: 'skipped', lostM: 0 } : byTrack;
}

/** For a typed distance. Samples that were passed over for the track do not come back by being scaled. */
export const typedCurve = (run: RunSpan, detail: StoredDetail, basis?: CurveBasis): CurveResult =>
  (basis === 'track' ? curveFromTrack : chooseCurve)(run, detail, true);
