import type { NoSplitsReason, Split, Splits, StoredDetail } from '../../interfaces/details';
import type { Effort, Run } from '../../interfaces/run';
import type { Series } from '../../interfaces/samples';
import { movingTimeMs } from '../runs/pauses';
import { onMovingClock } from '../samples/movingClock';
import { buildCurve, markTimesMs } from './distanceCurve';
import { medianInPlace } from './median';
import { isTooFast, paceSecPerKm } from './pace';
import { routeDistances } from './route';

const MAX_TIME_ERROR = 0.02;
const MAX_TIME_ERROR_SEC = 30;

/** A shorter rest is rounding, and stays in the split before it. */
const MIN_SPLIT_M = 0.5;

/** Over a shorter way, pace is only the noise of stopping the watch. */
const MIN_PACE_DISTANCE_M = 50;

interface Cut extends Effort {
  readonly isFull: boolean;
  /** On the moving clock. */
  readonly endMs: number;
}

function cut(distances: Series, run: Run, splitM: number): Cut[] | NoSplitsReason {
  const curve = buildCurve(onMovingClock(distances, 'distance', run), run);
  if (typeof curve === 'string') return curve;
  const movingMs = movingTimeMs(run);
  const toleranceSec = Math.max(run.durationSec * MAX_TIME_ERROR, MAX_TIME_ERROR_SEC);
  if (Math.abs(movingMs / 1000 - run.durationSec) > toleranceSec) return 'timeMismatch';

  const marks = Math.floor((run.distanceM - MIN_SPLIT_M) / splitM);
  const endsMs = [...markTimesMs(curve, run, splitM, marks), movingMs];
  const cuts = endsMs.map((endMs, index) => {
    const distanceM = index < marks ? splitM : run.distanceM - marks * splitM;
    const spanMs = Math.max(0, endMs - (index > 0 ? endsMs[index - 1] : 0));
    // Scaled, so that the splits add up to the workout's own duration.
    return {
      distanceM,
      durationSec: (spanMs * run.durationSec) / movingMs,
      isFull: distanceM > splitM - MIN_SPLIT_M,
      endMs,
    };
  });
  return cuts.some((split) => split.isFull && isTooFast(split)) ? 'tooFast' : cuts;
}

/** For each cut, the median of the samples on the moving clock that overlap it. */
function mediansOf({ startMs, endMs, value }: Series, cuts: readonly Cut[]): (number | null)[] {
  const count = value.length;
  let next = 0;
  let spilling: number[] = [];
  return cuts.map((split, position) => {
    const untilMs = position === cuts.length - 1 ? Infinity : split.endMs;
    const values = spilling.map((index) => value[index]);
    spilling = spilling.filter((index) => endMs[index] > untilMs);
    const first = next;
    let index = first;
    for (; index < count && startMs[index] < untilMs; index++) if (endMs[index] > untilMs) spilling.push(index);
    next = index;
    const overlapping = values.concat(value.slice(first, next));
    return overlapping.length > 0 ? medianInPlace(overlapping) : null;
  });
}

/** From the distance samples, else from the route. `movingHr` is heart rate on the moving clock. */
export function splitsOf(
  run: Run,
  { distance, route }: Pick<StoredDetail, 'distance' | 'route'>,
  movingHr: Series,
  splitM: number,
): Splits {
  const bySamples = cut(distance, run, splitM);
  const cuts = typeof bySamples === 'string' ? cut(routeDistances(route, run), run, splitM) : bySamples;
  if (typeof cuts === 'string') {
    if (run.userEntered) return { reason: 'typedIn' };
    return { reason: typeof bySamples === 'string' && bySamples !== 'noSamples' ? bySamples : cuts };
  }
  const medians = mediansOf(movingHr, cuts);
  const splits = cuts.map(({ distanceM, durationSec, isFull }, index): Split => ({
    distanceM,
    durationSec,
    isFull,
    paceSecPerKm: distanceM < MIN_PACE_DISTANCE_M ? null : paceSecPerKm({ distanceM, durationSec }),
    medianHr: medians[index],
  }));
  return { splits };
}
