import type { RunAnalysis } from '../../../interfaces/curve';
import type { Split, Splits } from '../../../interfaces/details';
import { isEstimated, markTimesMs } from '../curve/readCurve';
import { movingTimeMs, timeToleranceMs } from '../workout/movingTime';
import { isLeftRunning, paceSecPerKm } from '../workout/pace';
import { medianBpms } from './medians';

/** A shorter rest is rounding, and stays in the split before it. */
const MIN_SPLIT_M = 0.5;

/** A last split this near to a whole one is shown as whole, as the run's distance is. */
const FULL_SHARE = 0.995;

/** Over a shorter way, pace is only the noise of stopping the watch. */
const MIN_PACE_DISTANCE_M = 50;

/** Cuts the run at every `splitM`. */
export function splitsOf({ run, curve, heartRate: { course } }: RunAnalysis, splitM: number): Splits {
  if (isLeftRunning(run)) return { reason: 'leftRunning' };
  if (typeof curve === 'string') return { reason: curve };
  const movingMs = movingTimeMs(run);
  if (Math.abs(movingMs - run.durationSec * 1000) > timeToleranceMs(run)) return { reason: 'timeMismatch' };

  const marks = Math.floor((curve.distanceM - MIN_SPLIT_M) / splitM);
  const endsMs = [...markTimesMs(curve, splitM, marks), movingMs];
  const medians = course && medianBpms(course.moving, endsMs);
  const splits = endsMs.map((endMs, index): Split => {
    const startMs = endsMs[index - 1] ?? 0;
    const distanceM = index < marks ? splitM : curve.distanceM - marks * splitM;
    // Scaled, so that the splits add up to the workout's own duration.
    const durationSec = (Math.max(0, endMs - startMs) * run.durationSec) / movingMs;
    return {
      distanceM,
      durationSec,
      isFull: distanceM >= splitM * FULL_SHARE,
      paceSecPerKm: distanceM < MIN_PACE_DISTANCE_M ? null : paceSecPerKm({ distanceM, durationSec }),
      medianHr: medians?.[index] ?? null,
      isEstimate: isEstimated(curve, { startMs, endMs }),
    };
  });
  return { splits, basis: curve.basis };
}
