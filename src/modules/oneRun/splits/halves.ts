import type { RunAnalysis } from '../../../interfaces/curve';
import type { Halves, Milestones } from '../../../interfaces/laps';
import { differences } from '../../basics/maths/differences';
import { valuesAt } from '../../basics/maths/valuesAt';
import { markTimesMs } from '../curve/readCurve';
import { climbOf, isHilly, shownLevel } from '../hills/hills';
import { movingTimeMs } from '../workout/movingTime';
import { fadeStartM } from './fade';
import { medianBpms } from './medians';
import { splitsOf } from './splits';

const MIN_DURATION_SEC = 20 * 60;
const EVEN_SHARE = 0.01;

/** With less of the run covered, one half's heart rate may be that of a few minutes. */
const MIN_COVERED_SHARE = 0.8;

/** By distance. Null for a short run, without a curve, and for hills that cannot be allowed for. */
export function halvesOf(analysis: RunAnalysis): Halves | null {
  const { run, curve, heartRate } = analysis;
  if (typeof curve === 'string' || run.durationSec < MIN_DURATION_SEC) return null;
  const boundsMs = [0, ...markTimesMs(curve, curve.distanceM / 2, 1), movingTimeMs(run)];
  const level = shownLevel(analysis);
  // Without its heights, a climb would read as a fade.
  if (!level && isHilly(run, climbOf(run, analysis.hills))) return null;
  const lengthsM = level
    ? differences(valuesAt(level.timeMs, level.distanceM, boundsMs))
    : [curve.distanceM / 2, curve.distanceM / 2];
  const [first, second] = differences(boundsMs).map((spanMs, half) => spanMs / lengthsM[half]);
  const { course } = heartRate;
  const [firstBpm, secondBpm] =
    course && course.coveredShare >= MIN_COVERED_SHARE ? medianBpms(course.moving, boundsMs.slice(1)) : [null, null];
  return {
    slowerSecPerKm: second - first,
    isEven: Math.abs(second - first) <= first * EVEN_SHARE,
    isGradeAdjusted: level !== null,
    higherBpm: firstBpm === null || secondBpm === null ? null : secondBpm - firstBpm,
  };
}

/** A fade is named only where the second half was slower, so that the two never disagree. */
export function milestonesOf(analysis: RunAnalysis, halves: Halves | null): Milestones | null {
  const { run, curve } = analysis;
  const { splits } = splitsOf(analysis, 1000);
  if (typeof curve === 'string' || !splits) return null;
  const [halfwayMs] = markTimesMs(curve, curve.distanceM / 2, 1);
  const hasSlowed = halves !== null && !halves.isEven && halves.slowerSecPerKm > 0;
  return {
    halfwaySec: (halfwayMs * run.durationSec) / movingTimeMs(run),
    fadeStartM: hasSlowed ? fadeStartM(splits) : null,
  };
}
