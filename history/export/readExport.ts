import { splitEvery } from 'ramda';
import type { History } from '../types';
import type { ExportFiles } from './exportFiles';
import { readTrack } from './gpx';
import { readRecords } from './records';
import type { ByteSource, ExportedRun, HealthExport, OnProgress } from './types';
import { readRuns } from './workouts';

/** The parts of the time that each step takes, roughly. */
const SHARES = { workouts: 0.2, records: 0.6, tracks: 0.2 };

async function* withProgress(
  source: ByteSource,
  from: number,
  share: number,
  onProgress: OnProgress,
): AsyncGenerator<Uint8Array> {
  let doneBytes = 0;
  for await (const chunk of source.chunks()) {
    yield chunk;
    doneBytes += chunk.length;
    await onProgress(from + (share * doneBytes) / source.sizeBytes);
  }
}

/** Records come before the workouts, so the file is read twice. Then only the records of runs need be kept. */
export async function readExport(files: ExportFiles, onProgress: OnProgress): Promise<HealthExport> {
  const skipped = { values: 0, tracks: 0 };
  const found = await readRuns(withProgress(files.data, 0, SHARES.workouts, onProgress), skipped);
  if (found.length === 0) throw new Error('this Health export holds no runs.');

  const runs: ExportedRun[] = [];
  for (const { workout, paths } of found) {
    runs.push({ workout, samples: {}, track: await readTrack([...paths].map(files.routeFile), skipped) });
    await onProgress(SHARES.workouts + (SHARES.tracks * runs.length) / found.length);
  }
  const records = withProgress(files.data, SHARES.workouts + SHARES.tracks, SHARES.records, onProgress);
  return { runs, ...(await readRecords(records, runs, skipped)), skipped };
}

export const historyOfExport = ({ runs, looseSamples, daily, skipped }: HealthExport): History => ({
  entries: runs.map(({ workout, samples, track }) => ({
    workout,
    samples: (kind) =>
      splitEvery(3, samples[kind] ?? []).map(([startMs, endMs, value]) => [startMs, endMs, value, workout.source]),
    route: () =>
      splitEvery(6, track).map(([timeMs, latitude, longitude, altitudeM, accuracyM, verticalM]) => [
        timeMs,
        latitude,
        longitude,
        Number.isNaN(altitudeM) ? null : altitudeM,
        accuracyM,
        verticalM,
      ]),
  })),
  looseSamples,
  daily,
  skipped,
});
