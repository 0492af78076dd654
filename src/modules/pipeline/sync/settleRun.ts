import { sum } from 'ramda';
import type { WorkoutReader } from '../../../interfaces/health';
import type { StoredRun } from '../../../interfaces/run';
import type { SourceSeries } from '../../../interfaces/samples';
import { hasHeartRate } from '../../oneRun/heartRate/heartRate';
import { cleanSamples, windowOf } from '../../oneRun/samples/cleanSamples';
import { onMovingClock } from '../../oneRun/samples/movingClock';
import { MAX_DISTANCE_M } from '../../oneRun/workout/limits';
import { nextReadAfter, type ReadTimes } from '../../oneRun/workout/rereading';

const ALL = 0;

/** With a reading this often, a first short read covers enough of the run to settle it. */
const USUAL_READING_SEC = 5;

async function sampledDistanceM(run: StoredRun, reader: WorkoutReader): Promise<number> {
  const ownM = sum(cleanSamples('distance', await reader.ownSamples('distance', ALL), run, 'own').value);
  if (ownM > 0) return ownM;
  const inWindow = await reader.samplesInWindow('distance', windowOf(run), ALL);
  const ofItsSource = inWindow.filter(({ sourceId }) => sourceId === run.sourceId);
  return sum(onMovingClock(cleanSamples('distance', ofItsSource, run, 'window'), 'distance', run).value);
}

/** The distance of a run that came without a total. */
export async function settleDistance(
  run: StoredRun,
  reader: WorkoutReader,
  times: ReadTimes,
): Promise<Partial<StoredRun>> {
  const sampledM = await sampledDistanceM(run, reader);
  return {
    distanceM: sampledM > 0 && sampledM <= MAX_DISTANCE_M ? sampledM : run.distanceM,
    nextDistanceReadMs: nextReadAfter(run, run.nextDistanceReadMs, times, sampledM === 0),
  };
}

/** Whether a run without a heart rate statistic has heart rate of its own, and more than strays. */
export async function settleOwnHr(
  run: StoredRun,
  reader: WorkoutReader,
  times: ReadTimes,
): Promise<Partial<StoredRun>> {
  const isEnough = (sources: SourceSeries[]) => hasHeartRate(cleanSamples('heartRate', sources, run, 'own'), run);
  const limit = Math.ceil(run.durationSec / USUAL_READING_SEC / 4);
  const first = await reader.ownSamples('heartRate', limit);
  const count = sum(first.map(({ series }) => series.value.length));
  // Health may only be hiding what it showed before.
  const hasOwnHr =
    count === 0
      ? run.hasOwnHr
      : isEnough(first) || (count === limit && isEnough(await reader.ownSamples('heartRate', ALL)));
  return { hasOwnHr, nextOwnHrReadMs: hasOwnHr ? null : nextReadAfter(run, run.nextOwnHrReadMs, times, true) };
}
