import type { NoSplitsReason } from '../../interfaces/details';
import type { Run } from '../../interfaces/run';
import type { Series } from '../../interfaces/samples';
import { append, emptySeries } from '../samples/series';

const MAX_LENGTH_ERROR = 0.15;
const MAX_FINE_STEP_M = 250;
const MIN_FINE_SHARE = 0.5;

/** Rounding in a long sum must not push a mark past the standstill that follows it. */
const ROUNDING_M = 1e-6;

/** Distance samples on the moving clock, one after another. */
interface Curve {
  readonly steps: Series;
  readonly lengthM: number;
}

/** Samples that overlap, recut into steps that do not. Each sample still spreads evenly over its own time. */
function flatten({ startMs, endMs, value }: Series): Series {
  const changes = value.flatMap((amountM, index) => {
    const spanMs = endMs[index] - startMs[index];
    if (spanMs === 0) return [{ atMs: startMs[index], speed: 0, jumpM: amountM }];
    return [
      { atMs: startMs[index], speed: amountM / spanMs, jumpM: 0 },
      { atMs: endMs[index], speed: -amountM / spanMs, jumpM: 0 },
    ];
  });
  const steps = emptySeries();
  let speed = 0;
  let reachedMs = 0;
  for (const change of changes.sort((a, b) => a.atMs - b.atMs)) {
    append(steps, reachedMs, change.atMs, Math.max(0, speed) * (change.atMs - reachedMs));
    if (change.jumpM > 0) append(steps, change.atMs, change.atMs, change.jumpM);
    speed += change.speed;
    reachedMs = change.atMs;
  }
  return steps;
}

export function buildCurve(moving: Series, run: Run): Curve | NoSplitsReason {
  const { startMs, endMs, value } = moving;
  const count = value.length;
  const maxFineStepM = MAX_FINE_STEP_M;
  let lengthM = 0;
  let coarseM = 0;
  let overlaps = false;
  for (let index = 0, reachedMs = 0; index < count; index++) {
    const stepM = value[index];
    lengthM += stepM;
    if (stepM > maxFineStepM) coarseM += stepM;
    if (startMs[index] < reachedMs) overlaps = true;
    reachedMs = endMs[index];
  }
  if (lengthM === 0) return 'noSamples';
  if (lengthM - coarseM < lengthM * MIN_FINE_SHARE) return 'tooCoarse';
  if (Math.abs(lengthM - run.distanceM) > run.distanceM * MAX_LENGTH_ERROR) return 'distanceMismatch';
  return { steps: overlaps ? flatten(moving) : moving, lengthM };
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
