import { clamp, sum } from 'ramda';
import type { CurveBasis, CurveResult, RunSpan } from '../../../interfaces/curve';
import type { Interval } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { emptySeries } from '../samples/series';
import { movingTimeMs, runningTimeMs } from '../workout/movingTime';
import { isTooFast } from '../workout/pace';
import { NO_PATCH, patchFrom, roomOf, withGuesses, withPatch, type TrackPatch } from './holes';
import type { HoleKind } from './indoorHoles';
import { tameJumps, type Tamed } from './jumps';
import { survey, type Survey } from './survey';

const MAX_SCALING: Record<CurveBasis, number> = { samples: 0.15, minutes: 0.15, track: 0.05 };
const MAX_GUESSED_SHARE = 0.15;

/** A wait at a crossing leaves a hole too. If the curve lacks next to nothing, of the run or of what its holes could hold, the runner stood. */
const STANDSTILL_LACK = { ofRun: 0.01, ofRoom: 0.2 };

/** A smaller loss is the error of judging a jump, and is left to the scaling. */
const MIN_LOST_M = 10;

/** Up to this many samples that are too fast are totals, each stamped with one instant. More are a recording that jumps. */
const MOST_TOTALS = 10;

const speedOf = (distanceM: number, run: RunSpan) => distanceM / (run.durationSec * 1000);

const roomIn = ({ steps, holes }: Survey, speed: number) => sum(holes.map((hole) => roomOf(hole, steps, speed)));

/** Some devices leave a jump out of their total, and some do not. The length that fits better tells which. */
function lostFromTotal({ surveyed, lostM }: Tamed, run: RunSpan): number {
  if (lostM < MIN_LOST_M || lostM >= run.distanceM) return 0;
  function misfitM(distanceM: number) {
    const lackM = distanceM - surveyed.lengthM;
    const roomM = roomIn(surveyed, speedOf(distanceM, run));
    // Prefer holes that were run through: that guess is marked as an estimate, and a standstill is not.
    return Math.min(Math.abs(lackM) + roomM * STANDSTILL_LACK.ofRoom, Math.abs(lackM - roomM));
  }
  return misfitM(run.distanceM - lostM) < misfitM(run.distanceM) ? lostM : 0;
}

/** Distance that the curve lacks goes into its holes: first as the track shows it, then at up to the average speed. */
function fillHoles(measured: Survey, run: RunSpan, basis: CurveBasis, distanceM: number, patch: TrackPatch) {
  const patchShare = clamp(0, 1, (distanceM - measured.lengthM) / patch.lengthM || 0);
  const surveyed =
    patch === NO_PATCH ? measured : survey(withPatch(measured.steps, patch, patchShare), movingTimeMs(run), basis);
  const speed = speedOf(distanceM, run);
  const roomM = roomIn(surveyed, speed);
  const fillM = clamp(0, roomM, distanceM - surveyed.lengthM);
  const isGuess = fillM > distanceM * STANDSTILL_LACK.ofRun || fillM > roomM * STANDSTILL_LACK.ofRoom;
  return {
    steps: fillM > 0 ? withGuesses(surveyed, speed, fillM / roomM) : surveyed.steps,
    lengthM: surveyed.lengthM + fillM,
    guesses: isGuess ? surveyed.holes.map(({ startMs, endMs }) => ({ startMs, endMs })) : [],
    guessedMs: isGuess ? roomM / speed : 0,
  };
}

/** What else can tell of a curve's holes. Each is asked only should there be any. */
interface Witnesses {
  /** The track's steps, on the moving clock. */
  readonly trackOf: () => Series;
  readonly kindOf: (indoorHole: Interval) => HoleKind;
}

const NO_WITNESSES: Witnesses = { trackOf: emptySeries, kindOf: () => 'unknown' };

/** Steps of distance as a curve. A distance that `isTyped` is the truth, so they are scaled to it by any amount. */
export function buildCurve(
  moving: Series,
  run: RunSpan,
  basis: CurveBasis,
  { trackOf, kindOf } = NO_WITNESSES,
  isTyped = false,
): CurveResult {
  const movingMs = movingTimeMs(run);
  const asGiven = survey(moving, movingMs, basis);
  if (asGiven.lengthM === 0) return { curve: 'noSamples', lostM: 0 };
  if (!asGiven.isFine) return { curve: 'tooCoarse', lostM: 0 };
  const tamed = tameJumps(asGiven, movingMs, basis);
  if (!tamed)
    return { curve: isTooFast(run) || asGiven.steps.value.length > MOST_TOTALS ? 'tooFast' : 'tooCoarse', lostM: 0 };
  const { surveyed, jumps } = tamed;
  if (!surveyed.isFine || surveyed.lengthM === 0) return { curve: 'tooCoarse', lostM: 0 };

  const lostM = isTyped ? 0 : lostFromTotal(tamed, run);
  const distanceM = run.distanceM - lostM;
  // A treadmill's total is calibrated, so what its samples lack need not lie in a hole.
  const kinds = run.isIndoor ? surveyed.holes.map(kindOf) : null;
  const wasRun = (kind: HoleKind) => kind === 'ran' || (kind === 'unknown' && isTyped);
  const measured = kinds ? { ...surveyed, holes: surveyed.holes.filter((_, index) => wasRun(kinds[index])) } : surveyed;
  const patch = basis !== 'track' && measured.holes.length > 0 ? patchFrom(trackOf(), measured.holes) : NO_PATCH;
  const { steps, lengthM, guesses, guessedMs } = fillHoles(measured, run, basis, distanceM, patch);
  if (!isTyped && Math.abs(lengthM - distanceM) > distanceM * MAX_SCALING[basis])
    return { curve: 'distanceMismatch', lostM };
  if (guessedMs > runningTimeMs(run) * MAX_GUESSED_SHARE) return { curve: 'tooManyHoles', lostM };
  const isInDoubt = Boolean(kinds?.includes('unknown')) && distanceM - lengthM > distanceM * STANDSTILL_LACK.ofRun;
  return {
    curve: { basis, steps, lengthM, distanceM, guesses: [...jumps, ...guesses], fromTrack: patch.holes, isInDoubt },
    lostM,
  };
}
