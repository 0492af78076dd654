import { sum } from 'ramda';
import type { CurveBasis, NoCurveReason } from '../../../interfaces/details';
import type { Run } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { MAX_GAP_MS } from '../samples/limits';
import { append, emptySeries } from '../samples/series';
import { movingTimeMs, runningTimeMs } from '../workout/movingTime';
import { flatten } from './steps';

const MAX_SCALING: Record<CurveBasis, number> = { samples: 0.15, minutes: 0.15, track: 0.05 };
const MAX_HOLE_SHARE = 0.15;

/** Lacking no more of its distance, a curve has standstills and not holes. */
const NEGLIGIBLE_LACK = 0.01;

const MAX_FINE_STEP_M = 250;
const MAX_FINE_STEP_MS = 60_000;
const MIN_FINE_SHARE = 0.5;

/** Rounding in a long sum must not push a mark past the standstill that follows it. */
const ROUNDING_M = 1e-6;

/** Steps of distance on the moving clock, one after another, and their sum before scaling. */
export interface Curve {
  readonly basis: CurveBasis;
  readonly steps: Series;
  readonly lengthM: number;
}

/** Time without a sample, before the step at `index`; or without a GPS point, during that step. */
interface Hole {
  readonly index: number;
  readonly startMs: number;
  readonly endMs: number;
  readonly isStep: boolean;
  /** The distance that the run's average speed would add to it. */
  readonly roomM: number;
}

function survey({ startMs, endMs, value }: Series, run: Run, basis: CurveBasis) {
  const speed = run.distanceM / (run.durationSec * 1000);
  const maxGapMs = MAX_GAP_MS;
  const holes: Hole[] = [];
  const addGap = (index: number, fromMs: number, toMs: number) =>
    holes.push({ index, startMs: fromMs, endMs: toMs, isStep: false, roomM: (toMs - fromMs) * speed });
  let lengthM = 0;
  let coarseM = 0;
  let reachedMs = 0;
  let overlaps = false;
  for (let index = 0, count = value.length; index < count; index++) {
    const start = startMs[index];
    const stepM = value[index];
    if (start !== reachedMs) {
      if (start < reachedMs) overlaps = true;
      else if (start - reachedMs > maxGapMs) addGap(index, reachedMs, start);
    }
    reachedMs = endMs[index];
    lengthM += stepM;
    if (reachedMs - start <= maxGapMs) continue;
    const spanMs = reachedMs - start;
    if (stepM > MAX_FINE_STEP_M && spanMs > MAX_FINE_STEP_MS) coarseM += stepM;
    const roomM = spanMs * speed - stepM;
    if (basis === 'track' && roomM > 0) holes.push({ index, startMs: start, endMs: reachedMs, isStep: true, roomM });
  }
  const movingMs = movingTimeMs(run);
  if (movingMs - reachedMs > maxGapMs) addGap(value.length, reachedMs, movingMs);
  return { lengthM, coarseM, overlaps, holes, speed };
}

/** Gives each hole the same share of its room. At the run's ends, what is not needed is a standstill. */
function fill(steps: Series, holes: readonly Hole[], share: number): Series {
  const filled = emptySeries();
  const count = steps.value.length;
  for (let index = 0, next = 0; index <= count; index++) {
    let addedM = 0;
    for (; holes[next]?.index === index; next++) {
      const { startMs, endMs, isStep, roomM } = holes[next];
      const idleMs = (endMs - startMs) * (1 - share);
      if (isStep) addedM = roomM * share;
      else
        append(
          filled,
          index === 0 ? startMs + idleMs : startMs,
          index === count ? endMs - idleMs : endMs,
          roomM * share,
        );
    }
    if (index < count) append(filled, steps.startMs[index], steps.endMs[index], steps.value[index] + addedM);
  }
  return filled;
}

/** `moving` is on the moving clock. Distance that it lacks goes first into its holes, and only the rest is scaled. */
export function buildCurve(moving: Series, run: Run, basis: CurveBasis): Curve | NoCurveReason {
  const { lengthM, coarseM, overlaps, ...asGiven } = survey(moving, run, basis);
  if (lengthM === 0) return 'noSamples';
  if (lengthM - coarseM < lengthM * MIN_FINE_SHARE) return 'tooCoarse';
  const steps = overlaps ? flatten(moving) : moving;
  const { holes, speed } = overlaps ? survey(steps, run, basis) : asGiven;

  const roomM = sum(holes.map((hole) => hole.roomM));
  const fillM = Math.min(Math.max(0, run.distanceM - lengthM), roomM);
  if (Math.abs(lengthM + fillM - run.distanceM) > run.distanceM * MAX_SCALING[basis]) return 'distanceMismatch';
  if (fillM > run.distanceM * NEGLIGIBLE_LACK && roomM / speed > runningTimeMs(run) * MAX_HOLE_SHARE) {
    return 'tooManyHoles';
  }
  return { basis, steps: fillM > 0 ? fill(steps, holes, fillM / roomM) : steps, lengthM: lengthM + fillM };
}

/** The moving time at which the curve, scaled to the run's distance, passes each of the first `marks` marks. */
export function markTimesMs({ steps, lengthM }: Curve, run: Run, markM: number, marks: number): number[] {
  const { startMs, endMs, value } = steps;
  const last = value.length - 1;
  const timesMs: number[] = [];
  for (let mark = 1, index = 0, reachedM = value[0]; mark <= marks; mark++) {
    const targetM = (mark * markM * lengthM) / run.distanceM;
    const nearlyM = targetM - ROUNDING_M;
    while (reachedM < nearlyM && index < last) reachedM += value[++index];
    const overshoot = reachedM > targetM ? (reachedM - targetM) / value[index] : 0;
    timesMs.push(endMs[index] - overshoot * (endMs[index] - startMs[index]));
  }
  return timesMs;
}
