import { findLast } from 'ramda';
import type { RunEntry } from '../../../interfaces/entries';
import type { EntriesLog, RunLog } from '../../../interfaces/pipeline';
import type { DeletedRun } from '../../../interfaces/run';
import { defaultOn } from '../../manyRuns/shoes/defaults';
import { ARRIVAL, isNews } from './arrivalStates';
import { inheritedEntries } from './inheritance';

interface Input {
  readonly runs: RunLog;
  readonly entries: EntriesLog;
  readonly deleted: readonly DeletedRun[];
  readonly nowMs: number;
}

/** The second step: it notes each run when it is first seen. The note is an entry, so a run read again does not arrive again. */
export function noteArrivals({ runs, entries, deleted, nowMs }: Input): RunEntry[] {
  const noted = entries.byRun('arrival');
  // With no notes at all, there is no telling what has been announced.
  const oldestKnownMs = findLast(({ id }) => noted.has(id), runs.counted)?.startMs ?? (noted.size > 0 ? 0 : Infinity);
  const rows: RunEntry[] = [];
  for (const run of runs.counted) {
    const recordings = runs.recordingsOf(run);
    if (recordings.length === 1 && noted.has(run.id)) continue;
    const inherited = inheritedEntries(recordings, deleted, entries);
    rows.push(...inherited);
    if (noted.has(run.id) || inherited.some(({ kind }) => kind === 'arrival')) continue;

    // A run from before every known one is history that is still arriving, newest first.
    const mayAnnounce = isNews(run, nowMs) && run.startMs > oldestKnownMs;
    rows.push(...runs.entriesFor('arrival', run, mayAnnounce ? ARRIVAL.new : ARRIVAL.done));
    const shoe = defaultOn(run.day, entries.shoes);
    if (shoe) rows.push(...runs.entriesFor('defaultShoe', run, shoe.id));
  }
  return rows;
}
