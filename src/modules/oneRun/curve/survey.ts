import type { CurveBasis } from '../../../interfaces/curve';
import type { Interval } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { MAX_GAP_MS } from '../samples/limits';
import { MAX_SPEED_M_PER_MS, MIN_JUMP_GAIN_M } from './limits';
import { flatten } from './steps';

const MAX_FINE_STEP_M = 250;
const MAX_FINE_STEP_MS = 60_000;
const MIN_FINE_SHARE = 0.5;

/** Time without a sample, before the step at `index`; or without a GPS point, during that step. */
export interface Hole extends Interval {
  readonly index: number;
  readonly isStep: boolean;
}

/** Steps on the moving clock, with all that one pass over them finds. */
export interface Survey {
  readonly steps: Series;
  readonly lengthM: number;
  /** Steps of at most 250 m or 60 s carry at least half of it. */
  readonly isFine: boolean;
  /** It has a jump, or a sample that is stamped late and so looks too fast. */
  readonly needsTaming: boolean;
  readonly holes: readonly Hole[];
}

/** Steps that overlap are recut first. */
export function survey(steps: Series, movingMs: number, basis: CurveBasis): Survey {
  const { startMs, endMs, value } = steps;
  // Copied, as a module's constant costs a lookup in each turn on Hermes.
  const [maxGapMs, maxSpeed, minGainM] = [MAX_GAP_MS, MAX_SPEED_M_PER_MS, MIN_JUMP_GAIN_M];
  const holes: Hole[] = [];
  let lengthM = 0;
  let coarseM = 0;
  let gainM = 0;
  let needsTaming = false;
  let reachedMs = 0;
  for (let index = 0, count = value.length; index < count; index++) {
    const start = startMs[index];
    const stepM = value[index];
    if (start !== reachedMs) {
      if (start < reachedMs) return survey(flatten(steps), movingMs, basis);
      if (start - reachedMs > maxGapMs) holes.push({ index, startMs: reachedMs, endMs: start, isStep: false });
      else if (stepM > (endMs[index] - start) * maxSpeed) needsTaming = true;
      gainM = Math.max(0, gainM - (start - reachedMs) * maxSpeed);
    }
    reachedMs = endMs[index];
    lengthM += stepM;
    const spanMs = reachedMs - start;
    gainM += stepM - spanMs * maxSpeed;
    if (gainM < 0) gainM = 0;
    else if (gainM >= minGainM) needsTaming = true;
    if (spanMs <= maxGapMs) continue;
    if (stepM > MAX_FINE_STEP_M && spanMs > MAX_FINE_STEP_MS) coarseM += stepM;
    if (basis === 'track') holes.push({ index, startMs: start, endMs: reachedMs, isStep: true });
  }
  if (movingMs - reachedMs > maxGapMs)
    holes.push({ index: value.length, startMs: reachedMs, endMs: movingMs, isStep: false });
  return { steps, lengthM, isFine: lengthM - coarseM >= lengthM * MIN_FINE_SHARE, needsTaming, holes };
}
