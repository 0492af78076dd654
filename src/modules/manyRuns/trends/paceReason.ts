import type { PaceReason, Trend } from '../../../interfaces/trends';
import { directionOf } from './verdict';

/** Why the pace has changed and fitness has not gone with it. Null where they agree. */
export function paceReasonOf(pace: Trend | null, fitness: Trend | null, heartRate: Trend | null): PaceReason | null {
  const [ofPace, ofFitness] = [pace, fitness].map((trend) => directionOf(trend?.verdict));
  if (ofPace === 0 || !fitness?.verdict || ofFitness === ofPace) return null;
  const higherBpm = heartRate?.earlier ? Math.round(heartRate.latest.value) - Math.round(heartRate.earlier.value) : 0;
  if (Math.sign(higherBpm) !== -ofPace) return ofFitness === 0 ? null : 'otherRuns';
  return higherBpm < 0 ? 'lowerHeartRate' : 'higherHeartRate';
}
