import type { RunEntry } from '../../../interfaces/entries';
import type { EntriesLog, Readings, RunLog } from '../../../interfaces/pipeline';
import type { DeletedRun, Run } from '../../../interfaces/run';
import type { Summary } from '../../../interfaces/summary';
import { leadersOf } from '../../manyRuns/bests/rankings';
import { ARRIVAL_TIME_MS, type ReadTimes } from '../../oneRun/workout/rereading';

/** How a run that holds a best was timed. */
const HELD = { no: 0, asWhole: 1, fromCurve: 2 } as const;

/** What a new best is judged by. */
export interface Judging {
  readonly runs: RunLog;
  readonly entries: EntriesLog;
  readonly readings: Readings;
  readonly deleted: readonly DeletedRun[];
  readonly times: ReadTimes;
}

export interface TimedRun {
  readonly run: Run;
  readonly summary: Summary;
}

export function notedHolders(entries: EntriesLog): { id: string; hadCurve: boolean }[] {
  const holders = [...entries.byRun('heldBest')].filter(([, value]) => value !== HELD.no);
  return holders.map(([id, value]) => ({ id, hadCurve: value === HELD.fromCurve }));
}

/** Whether a run that held a best, or its samples, may still be on the way to this phone. The true bests are then unknown. */
export function awaitsHolder({ runs, entries, readings, deleted, times }: Judging): boolean {
  return notedHolders(entries).some(({ id, hadCurve }) => {
    const run = runs.countedFor(id);
    if (!run) return times.nowMs < times.firstSyncMs + ARRIVAL_TIME_MS && !deleted.some((old) => old.id === id);
    if (readings.isGivenUp(run.id)) return false;
    const record = readings.records.get(run.id);
    if (!record?.summary) return true;
    const mayGainCurve = record.nextReadMs !== null || record.state === 'due';
    return hadCurve && record.summary.effortBasis === null && mayGainCurve;
  });
}

/** The rows that bring the notes of who holds a best up to date. */
export function holderChanges(timed: readonly TimedRun[], { runs, entries, readings }: Judging): RunEntry[] {
  const held = new Map<string, number>(notedHolders(entries).map(({ id }) => [id, HELD.no]));
  for (const leader of leadersOf(
    timed.map(({ run }) => run),
    readings.records,
  ).values()) {
    const value = readings.records.get(leader.id)?.summary?.effortBasis ? HELD.fromCurve : HELD.asWhole;
    for (const { id } of runs.recordingsOf(leader)) held.set(id, value);
  }
  const noted = entries.byRun('heldBest');
  return [...held]
    .filter(([id, value]) => noted.get(id) !== value)
    .map(([runId, value]) => ({ kind: 'heldBest', runId, value }));
}
