import { once } from 'ramda';
import type { EntriesChange, RememberedRun, RunLabel } from '../../../interfaces/entries';
import type { EntriesLog, RecordingLog } from '../../../interfaces/pipeline';
import type { Departure } from '../../../interfaces/recording';
import { DAY_MS } from '../../basics/calendar/days';
import { identityOf } from '../../manyRuns/counting/duplicates';
import { OWN_KINDS } from './inheritance';

/** A deleted run's name and note leave the entries after this time, and the phone after as long again. */
const REMEMBERED_MS = 30 * DAY_MS;

interface Input {
  readonly log: RecordingLog;
  readonly entries: EntriesLog;
  readonly departures: readonly Departure[];
  readonly nowMs: number;
}

function aged(run: RememberedRun, labelOf: (runId: string) => RunLabel | null, nowMs: number): RememberedRun[] {
  if (run.expired) return nowMs > run.expired.atMs + REMEMBERED_MS ? [] : [run];
  if (run.deletedAtMs === null) return [run];
  if (run.deletedAtMs > nowMs) return [{ ...run, deletedAtMs: nowMs }];
  return nowMs > run.deletedAtMs + REMEMBERED_MS
    ? [{ ...run, expired: { atMs: nowMs, label: labelOf(run.id) } }]
    : [run];
}

/** The runs that have gone, and those with entries of the runner's own, which a purged cache would forget. */
export function runsToRemember(before: readonly RememberedRun[], { log, entries, departures, nowMs }: Input) {
  const known = new Map(before.map((run) => [run.id, run]));
  const departed = departures
    .filter(({ id }) => entries.byRun('arrival').has(id) && !known.get(id)?.deletedAtMs)
    .map((run) => ({ ...run, identity: run.identity ?? known.get(run.id)?.identity ?? null, expired: null }));
  const own = OWN_KINDS.map((kind) => entries.byRun(kind)).filter(({ size }) => size > 0);
  const touched = log.recordings
    .filter(({ id }) => !known.has(id) && own.some((values) => values.has(id)))
    .map((run) => ({ id: run.id, identity: identityOf(run), deletedAtMs: null, expired: null }));
  const departedIds = new Set(departed.map(({ id }) => id));
  const labels = once(() => new Map(entries.labels.map((label) => [label.id, label])));
  const labelOf = (runId: string) => labels().get(entries.byRun('label').get(runId) ?? 0) ?? null;
  const all = [...departed, ...before.filter(({ id }) => !departedIds.has(id)), ...touched];
  const after = all.flatMap((run) => aged(run, labelOf, nowMs));
  return after.length === before.length && after.every((run, index) => run === before[index]) ? before : after;
}

/** Takes the name and note off each run whose time is up, and erases those that no other recording has. */
export function erasedLabels(remembered: readonly RememberedRun[], entries: EntriesLog): EntriesChange {
  const labelIds = entries.byRun('label');
  const expiredIds = new Set(remembered.filter(({ id, expired }) => expired && labelIds.get(id)).map(({ id }) => id));
  if (expiredIds.size === 0) return {};
  const inUse = new Set([...labelIds].filter(([runId]) => !expiredIds.has(runId)).map(([, labelId]) => labelId));
  return {
    runEntries: [...expiredIds].map((runId) => ({ kind: 'label', runId, value: null })),
    labels: entries.labels.filter(({ id }) => !inUse.has(id)).map(({ id }) => ({ id, name: '', note: '' })),
  };
}
