import { once } from 'ramda';
import type { CurveResult } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import type { Run } from '../../../interfaces/run';
import type { Track } from '../../../interfaces/samples';
import { onMovingClock } from '../samples/movingClock';
import { emptySeries } from '../samples/series';
import { movingTimeMs } from '../workout/movingTime';
import { buildCurve } from './buildCurve';
import { holeJudge } from './indoorHoles';
import { tameJumps } from './jumps';
import { trackSteps } from './steps';
import { survey } from './survey';

const movingSteps = (track: Track, run: Run) => onMovingClock(trackSteps(track, run), 'distance', run);

/** The run's one curve: from the distance samples, else from the track. */
export function chooseCurve(run: Run, detail: StoredDetail): CurveResult {
  const { distance, track, records } = detail;
  const judge = once(() => holeJudge(run, detail));
  const movingTrack = once(() => movingSteps(track, run));
  function tamedTrack() {
    const movingMs = movingTimeMs(run);
    return tameJumps(survey(movingTrack(), movingMs, 'track'), movingMs, 'track')?.surveyed.steps ?? emptySeries();
  }
  const basis = records.distance?.isByMinute ? 'minutes' : 'samples';
  const bySamples = buildCurve(onMovingClock(distance, 'distance', run), run, basis, {
    trackOf: tamedTrack,
    kindOf: (hole) => judge()(hole),
  });
  if (typeof bySamples.curve !== 'string') return bySamples;
  const byTrack = buildCurve(movingTrack(), run, 'track');
  if (typeof byTrack.curve !== 'string') return byTrack;
  if (run.userEntered) return { curve: 'typedIn', lostM: 0 };
  const hasOnlyTrack = bySamples.curve === 'noSamples' || bySamples.curve === 'tooCoarse';
  if (hasOnlyTrack && byTrack.curve !== 'noSamples')
    return byTrack.curve === 'tooManyHoles' ? byTrack : { curve: 'poorTrack', lostM: byTrack.lostM };
  if (bySamples.curve !== 'noSamples') return bySamples;
  return records.distance?.isSkipped || records.track?.isSkipped ? { curve: 'skipped', lostM: 0 } : byTrack;
}

/** For what minutes are too long to measure. */
export const trackCurveOf = (run: Run, track: Track): CurveResult['curve'] =>
  buildCurve(movingSteps(track, run), run, 'track').curve;
