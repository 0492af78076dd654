import type { Run } from '../../../interfaces/run';
import type { EffortsSec } from '../../../interfaces/summary';
import type { Curve } from '../curve/distanceCurve';
import { withoutJumps } from '../curve/jumps';
import { lastMovementMs } from '../workout/movingTime';
import { isTooFast } from '../workout/pace';
import { BEST_DISTANCES } from './distances';
import { fastestStretchMs, onWallClock } from './fastestStretch';

/** A curve this much too short, such as 3.1 miles for 5 km, counts whole. */
const MAX_SHORTFALL = 0.005;

/** Without a curve, a whole run counts for a distance this near to its own. */
const WHOLE_RUN_TOLERANCE = 0.02;

type Timer = (targetM: number) => number | null;

function curveTimer(run: Run, curve: Curve): Timer {
  const { steps, lengthM } = withoutJumps(curve.steps, curve.lengthM);
  // Some devices leave a jump out of their total, and some do not. The nearer length tells which.
  const isLeftOutOfTotal = Math.abs(lengthM - run.distanceM) < Math.abs(curve.lengthM - run.distanceM);
  const scale = run.distanceM / (isLeftOutOfTotal ? lengthM : curve.lengthM);
  const clockCurve = onWallClock(steps, run);
  const totalM = clockCurve.distanceM[clockCurve.distanceM.length - 1];
  return (targetM) => {
    const wantedM = targetM / scale;
    if (totalM < wantedM * (1 - MAX_SHORTFALL)) return null;
    const coveredM = Math.min(wantedM, totalM);
    return (fastestStretchMs(clockCurve, coveredM) * wantedM) / coveredM / 1000;
  };
}

function wholeRunTimer(run: Run): Timer {
  const timeSec = Math.max(run.durationSec, (lastMovementMs(run) - run.startMs) / 1000);
  return (targetM) =>
    Math.abs(run.distanceM - targetM) <= targetM * WHOLE_RUN_TOLERANCE ? (timeSec * targetM) / run.distanceM : null;
}

/** The run's fastest time, by the clock, over each distance that it covers. */
export function effortsOf(run: Run, curve: Curve | null): EffortsSec {
  if (isTooFast(run)) return {};
  const timeOver = curve ? curveTimer(run, curve) : wholeRunTimer(run);
  const effortsSec: EffortsSec = {};
  for (const { key, distanceM, worldBestSec } of BEST_DISTANCES) {
    const timeSec = timeOver(distanceM);
    if (timeSec === null) continue;
    if (timeSec < worldBestSec) return {};
    // To the millisecond, as the samples are, so that equal efforts are equal.
    effortsSec[key] = Math.round(timeSec * 1000) / 1000;
  }
  return effortsSec;
}
