import type { Profile } from '../../../interfaces/details';
import type { Run } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { spanWithoutOutliers } from '../../basics/maths/outliers';
import type { UsableCurve } from '../curve/chooseCurve';
import { markTimesMs } from '../curve/distanceCurve';
import { movingTimeMs } from '../workout/movingTime';
import { paceSecPerKm } from '../workout/pace';
import { medianBpms } from './medians';

/** About one for every three points of a phone's width. */
const MOST_STEPS = 100;

/** Over a shorter way, pace is mostly the noise of GPS. */
const MIN_STEP_M = 100;

/** Pace and heart rate along the distance, in even steps. Null for a run that has too few. */
export function profileOf(run: Run, curve: UsableCurve, movingHr: Series | null): Profile | null {
  const count = Math.min(MOST_STEPS, Math.floor(run.distanceM / MIN_STEP_M));
  const stepM = run.distanceM / count;
  const endsMs = [...markTimesMs(curve, run, stepM, count - 1), movingTimeMs(run)];
  const medians = movingHr && medianBpms(movingHr, endsMs);
  const steps = endsMs.map((endMs, index) => ({
    endM: (index + 1) * stepM,
    endMs,
    paceSecPerKm: paceSecPerKm({ distanceM: stepM, durationSec: (endMs - (endsMs[index - 1] ?? 0)) / 1000 }),
    bpm: medians?.[index] ?? null,
  }));
  const paces = steps.map((step) => step.paceSecPerKm).filter((pace) => pace !== null);
  if (paces.length < 3) return null;
  const { low, high } = spanWithoutOutliers(paces);
  return { steps, fastestSecPerKm: low, slowestSecPerKm: high };
}
