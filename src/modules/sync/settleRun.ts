import { sum } from 'ramda';
import type { WorkoutReader } from '../../interfaces/health';
import type { StoredRun } from '../../interfaces/run';
import { MAX_DISTANCE_M, mayStillArrive } from '../runs/limits';
import { cleanSamples } from '../samples/cleanSamples';

const ALL = 0;

/** The distance of a run that came without a total. */
export async function settleDistance(run: StoredRun, reader: WorkoutReader, nowMs: number): Promise<StoredRun> {
  const { distanceM: totalM } = await reader.workout();
  if (totalM !== null && totalM > 0 && totalM <= MAX_DISTANCE_M)
    return { ...run, distanceM: totalM, distanceIsProvisional: false };
  const samples = cleanSamples('distance', await reader.ownSamples('distance', ALL), run, 'own');
  const distanceM = sum(samples.value) || run.distanceM;
  return { ...run, distanceM, distanceIsProvisional: distanceM === null || mayStillArrive(run, nowMs) };
}

/** Whether a run without a heart rate statistic has heart rate of its own. */
export async function settleOwnHr(run: StoredRun, reader: WorkoutReader): Promise<StoredRun> {
  const first = await reader.ownSamples('heartRate', 1);
  const isReading = (sources: typeof first) => cleanSamples('heartRate', sources, run, 'own').value.length > 0;
  // One sample settles it, unless that one is a dropout.
  const hasOwnHr = first.length > 0 && (isReading(first) || isReading(await reader.ownSamples('heartRate', ALL)));
  return { ...run, hasOwnHr };
}
