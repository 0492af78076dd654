import { findLast } from 'ramda';
import type { EntriesChange, RememberedRun } from '../../../interfaces/entries';
import type { EntriesLog, RecordingLog } from '../../../interfaces/pipeline';
import { ARRIVAL, arrivalRows, isNews } from './arrivalStates';
import { inheritedEntries } from './inheritance';

/** Runs from before this are history that is still arriving, newest first. */
function historyEndMs(log: RecordingLog, entries: EntriesLog): number {
  const noted = entries.byRun('arrival');
  // With no notes at all, there is no telling what has been announced.
  if (noted.size === 0) return Infinity;
  return findLast(({ id }) => noted.has(id), log.winners)?.startMs ?? 0;
}

/** While each sync reaches further back, the true bests may be yet to come. */
export function reachesFurtherBack(log: RecordingLog): boolean {
  const oldest = log.winners.at(-1);
  return oldest !== undefined && oldest.arrivedAtMs !== null && log.entryOf('arrival', oldest) === undefined;
}

/** The second step: it notes each run when it is first seen. The note is an entry, so a run read again does not arrive again. */
export function arrivalEntries(
  log: RecordingLog,
  entries: EntriesLog,
  remembered: readonly RememberedRun[],
  nowMs: number,
): EntriesChange {
  const gone = remembered.filter(({ id }) => !log.winnerFor(id));
  const { runEntries, labels } = inheritedEntries(gone, log, entries);
  const savedAgain = new Set(runEntries.filter(({ kind }) => kind === 'arrival').map(({ runId }) => runId));
  const noted = entries.byRun('arrival');
  const newsFromMs = historyEndMs(log, entries);
  for (const run of log.winners) {
    if (noted.has(run.id) || savedAgain.has(run.id)) continue;
    const state = isNews(run, nowMs) && run.startMs > newsFromMs ? ARRIVAL.new : ARRIVAL.done;
    runEntries.push(...arrivalRows(log.recordingsOf(run), state));
  }
  return { runEntries, labels };
}
