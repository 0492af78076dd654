import type { NoCurveReason, Split, Splits } from '../../../interfaces/details';
import type { Run } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import type { UsableCurve } from '../curve/chooseCurve';
import { markTimesMs } from '../curve/distanceCurve';
import { movingTimeMs } from '../workout/movingTime';
import { paceSecPerKm } from '../workout/pace';
import { medianBpms } from './medians';

const MAX_TIME_ERROR = 0.02;
const MAX_TIME_ERROR_SEC = 30;

/** A shorter rest is rounding, and stays in the split before it. */
const MIN_SPLIT_M = 0.5;

/** A last split this near to a whole one is shown as whole, as the run's distance is. */
const FULL_SHARE = 0.995;

/** Over a shorter way, pace is only the noise of stopping the watch. */
const MIN_PACE_DISTANCE_M = 50;

/** Cuts the run at every `splitM`. `movingHr` is heart rate on the moving clock. */
export function splitsOf(
  run: Run,
  curve: UsableCurve | NoCurveReason,
  movingHr: Series | null,
  splitM: number,
): Splits {
  if (typeof curve === 'string') return { reason: curve };
  const movingMs = movingTimeMs(run);
  const toleranceSec = Math.max(run.durationSec * MAX_TIME_ERROR, MAX_TIME_ERROR_SEC);
  if (Math.abs(movingMs / 1000 - run.durationSec) > toleranceSec) return { reason: 'timeMismatch' };

  const marks = Math.floor((run.distanceM - MIN_SPLIT_M) / splitM);
  const marksMs = splitM === 1000 ? curve.kmTimesMs.slice(0, marks) : markTimesMs(curve, run, splitM, marks);
  const endsMs = [...marksMs, movingMs];
  const medians = movingHr && medianBpms(movingHr, endsMs);
  const splits = endsMs.map((endMs, index): Split => {
    const distanceM = index < marks ? splitM : run.distanceM - marks * splitM;
    // Scaled, so that the splits add up to the workout's own duration.
    const durationSec = (Math.max(0, endMs - (endsMs[index - 1] ?? 0)) * run.durationSec) / movingMs;
    return {
      distanceM,
      durationSec,
      isFull: distanceM >= splitM * FULL_SHARE,
      paceSecPerKm: distanceM < MIN_PACE_DISTANCE_M ? null : paceSecPerKm({ distanceM, durationSec }),
      medianHr: medians?.[index] ?? null,
    };
  });
  return { splits, basis: curve.basis };
}
