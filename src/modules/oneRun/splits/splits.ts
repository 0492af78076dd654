import type { RunAnalysis } from '../../../interfaces/curve';
import type { Split, Splits } from '../../../interfaces/details';
import { differences } from '../../basics/maths/differences';
import { valuesAt } from '../../basics/maths/valuesAt';
import { isEstimated, markTimesMs } from '../curve/readCurve';
import { climbedShares, climbOf, isHeightKnown, shownHills } from '../hills/hills';
import { movingTimeMs, timeToleranceMs } from '../workout/movingTime';
import { isLeftRunning, paceSecPerKm } from '../workout/pace';
import { coveredBpms } from './medians';

/** A shorter rest is rounding, and stays in the split before it. */
const MIN_SPLIT_M = 0.5;

/** A last split this near to a whole one is shown as whole, as the run's distance is. */
const FULL_SHARE = 0.995;

/** Over a shorter way, pace is only the noise of stopping the watch. */
const MIN_PACE_DISTANCE_M = 50;

/** A shorter rest would be the tallest or the lowest column by chance. */
const MIN_COLUMN_M = 300;

/** From this many splits on, the columns show them by five. */
const GROUPED = { from: 15, by: 5 };

/** Each split's share of the climb, and its level distance. Null where the run is too flat to show them. */
function hillsBySplit(analysis: RunAnalysis, endsMs: readonly number[]) {
  const hills = shownHills(analysis);
  if (!hills) return null;
  const { level } = hills;
  // The workout's total also holds what was climbed where the track has no height.
  const climbM = (hills.isWhole ? climbOf(analysis.run, hills) : null) ?? hills.climbM;
  return {
    climbsM: differences([0, ...climbedShares(hills, endsMs)]).map((share, index) =>
      isHeightKnown(hills, { startMs: endsMs[index - 1] ?? 0, endMs: endsMs[index] }) ? share * climbM : null,
    ),
    levelM: level && differences([0, ...valuesAt(level.timeMs, level.distanceM, endsMs)]),
  };
}

/** Cuts the run at every `splitM`. */
export function splitsOf(analysis: RunAnalysis, splitM: number): Splits {
  const {
    run,
    curve,
    heartRate: { course },
  } = analysis;
  if (isLeftRunning(run)) return { reason: 'leftRunning' };
  if (typeof curve === 'string') return { reason: curve };
  const movingMs = movingTimeMs(run);
  if (Math.abs(movingMs - run.durationSec * 1000) > timeToleranceMs(run)) return { reason: 'timeMismatch' };

  const marks = Math.floor((curve.distanceM - MIN_SPLIT_M) / splitM);
  const endsMs = [...markTimesMs(curve, splitM, marks), movingMs];
  const medians = course && coveredBpms(course.moving, endsMs);
  const hills = hillsBySplit(analysis, endsMs);
  const splits = endsMs.map((endMs, index): Split => {
    const startMs = endsMs[index - 1] ?? 0;
    const distanceM = index < marks ? splitM : curve.distanceM - marks * splitM;
    // Scaled, so that the splits add up to the workout's own duration.
    const durationSec = (Math.max(0, endMs - startMs) * run.durationSec) / movingMs;
    const paceOver = (overM: number) =>
      distanceM < MIN_PACE_DISTANCE_M ? null : paceSecPerKm({ distanceM: overM, durationSec });
    return {
      distanceM,
      durationSec,
      isFull: distanceM >= splitM * FULL_SHARE,
      hasColumn: distanceM >= MIN_COLUMN_M,
      paceSecPerKm: paceOver(distanceM),
      climbM: hills && hills.climbsM[index],
      levelPaceSecPerKm: hills?.levelM ? paceOver(hills.levelM[index]) : null,
      medianHr: medians?.[index] ?? null,
      isEstimate: isEstimated(curve, { startMs, endMs }),
    };
  });
  return { splits, basis: curve.basis };
}

export function splitGroupsOf(
  analysis: RunAnalysis,
  splits: readonly Split[],
  splitM: number,
): readonly Split[] | null {
  if (splits.filter(({ isFull }) => isFull).length < GROUPED.from) return splits;
  return splitsOf(analysis, GROUPED.by * splitM).splits ?? null;
}
