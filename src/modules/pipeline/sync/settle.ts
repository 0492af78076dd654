import { equals, sum } from 'ramda';
import type { Failure, WorkoutReader } from '../../../interfaces/health';
import type { Recording } from '../../../interfaces/recording';
import type { SourceSeries } from '../../../interfaces/samples';
import { Attempts } from '../../basics/failures/readEach';
import { contestedRecordings } from '../../manyRuns/counting/winners';
import { hasHeartRate } from '../../oneRun/heartRate/heartRate';
import { cleanSamples, windowOf } from '../../oneRun/samples/cleanSamples';
import { onMovingClock } from '../../oneRun/samples/movingClock';
import { MAX_DISTANCE_M } from '../../oneRun/workout/limits';
import { isWaitOver, isYoung, readTimeAfter, readTimesOf, type ReadTimes } from '../schedule';
import type { Sources } from '../sources';

// The only sample reads of a sync: for runs without a total, and for duplicates without a heart rate statistic.

const ALL = 0;

/** With a reading this often, a first short read covers enough of the run to settle it. */
const USUAL_READING_SEC = 5;

async function sampledDistanceM(run: Recording, reader: WorkoutReader): Promise<number> {
  const ownM = sum(cleanSamples('distance', await reader.ownSamples('distance', ALL), run, 'own').value);
  if (ownM > 0) return ownM;
  const inWindow = await reader.samplesInWindow('distance', windowOf(run), ALL);
  const ofItsSource = inWindow.filter(({ sourceId }) => sourceId === run.sourceId);
  return sum(onMovingClock(cleanSamples('distance', ofItsSource, run, 'window'), 'distance', run).value);
}

/** More than strays. */
async function readHasOwnHr(run: Recording, reader: WorkoutReader): Promise<boolean> {
  const isEnough = (sources: SourceSeries[]) => hasHeartRate(cleanSamples('heartRate', sources, run, 'own'), run);
  const limit = Math.ceil(run.durationSec / USUAL_READING_SEC / 4);
  const first = await reader.ownSamples('heartRate', limit);
  const count = sum(first.map(({ series }) => series.value.length));
  // Health may only be hiding what it showed before.
  if (count === 0) return run.hasOwnHr;
  return isEnough(first) || (count === limit && isEnough(await reader.ownSamples('heartRate', ALL)));
}

async function settled(run: Recording, reader: WorkoutReader, times: ReadTimes): Promise<Recording> {
  const sampledM = run.hasTotal ? 0 : await sampledDistanceM(run, reader);
  return {
    ...run,
    distanceM: sampledM > 0 && sampledM <= MAX_DISTANCE_M ? sampledM : run.distanceM,
    hasOwnHr: run.avgHr !== null || (await readHasOwnHr(run, reader)),
    settledAtMs: readTimeAfter(run, run.settledAtMs, times),
  };
}

/** Resolves to why one of the runs is not settled, also if it failed in an earlier sync. */
export async function settle(runs: readonly Recording[], sources: Sources): Promise<Failure | null> {
  const { health, clock, cache, failedReads } = sources;
  const times = await readTimesOf(cache, clock);
  const attempts = new Attempts();
  const changed: Recording[] = [];
  for (const run of runs) {
    if (attempts.stoppedBy || failedReads.byRun.has(run.id)) continue;
    const read = async (reader: WorkoutReader) => {
      const fresh = await settled(run, reader, times);
      if (!equals(fresh, run)) changed.push(fresh);
    };
    attempts.note(await failedReads.attempt(run.id, () => health.withWorkout(run.id, read)));
  }
  await cache.runs.commit({ runs: changed });
  return attempts.stoppedBy ?? runs.flatMap(({ id }) => failedReads.byRun.get(id) ?? []).at(0) ?? null;
}

/** Duplicates come second, as a run without a total may turn out to be the duplicate of another. */
export async function settleDue(sources: Sources): Promise<Failure | null> {
  const { cache, clock } = sources;
  const times = await readTimesOf(cache, clock);
  const isDue = (run: Recording) => {
    if (run.settledAtMs === null || isYoung(run, times)) return true;
    return (run.distanceM === null || !run.hasOwnHr) && isWaitOver(run, run.settledAtMs, times);
  };
  const withoutTotal = (await cache.runs.all()).filter((run) => !run.hasTotal);
  const failure = await settle(withoutTotal.filter(isDue), sources);
  const duplicates = contestedRecordings(await cache.runs.all()).filter((run) => run.hasTotal && run.avgHr === null);
  return (await settle(duplicates.filter(isDue), sources)) ?? failure;
}
