import type { RunAnalysis } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import type { Run } from '../../../interfaces/run';
import { applyCorrections } from '../corrections/applyCorrections';
import { heartRateOf, NO_HEART_RATE } from '../heartRate/heartRate';
import { hillsOf } from '../hills/hills';
import { isLeftRunning } from '../workout/pace';

/** Puts each series on the moving clock, and builds the curve, once for all of a run's figures. */
export function analyse(asStored: Run, stored: StoredDetail): RunAnalysis {
  const { run, detail, curve, lostM } = applyCorrections(asStored, stored);
  // Most of a workout that was left running was spent at rest.
  const heartRate = isLeftRunning(run) ? NO_HEART_RATE : heartRateOf(run, detail);
  return { run, detail, heartRate, curve, lostM, hills: hillsOf(detail.track, run, curve) };
}
