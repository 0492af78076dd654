import type { Correction } from '../../../interfaces/corrections';
import type { RunAnalysis } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import type { Recording } from '../../../interfaces/recording';
import { applyCorrections } from '../corrections/applyCorrections';
import { heartRateOf, NO_HEART_RATE } from '../heartRate/heartRate';
import { hillsOf } from '../hills/hills';
import { isLeftRunning } from '../workout/pace';

/** Puts each series on the moving clock, and builds the curve, once for all of a run's figures. */
export function analyse(recording: Recording, correction: Correction, stored: StoredDetail): RunAnalysis {
  const corrected = applyCorrections(recording, correction, stored);
  const { run, detail, curve } = corrected;
  // Most of a workout that was left running was spent at rest.
  const heartRate = isLeftRunning(run) ? NO_HEART_RATE : heartRateOf(run, detail);
  return { ...corrected, heartRate, hills: hillsOf(detail.track, run, curve) };
}
