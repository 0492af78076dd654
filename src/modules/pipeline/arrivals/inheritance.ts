import type { RunEntry, RunEntryKind } from '../../../interfaces/entries';
import type { EntriesLog } from '../../../interfaces/pipeline';
import type { DeletedRun, Run, RunIdentity } from '../../../interfaces/run';
import { areSameRun } from '../../manyRuns/counting/duplicates';

/** All but the choice between duplicates, which belongs to one recording. */
const SHARED_KINDS: readonly RunEntryKind[] = [
  'leftOut',
  'notIntervals',
  'race',
  'label',
  'arrival',
  'heldBest',
  'matchedRoute',
  'assignedRoute',
  'defaultShoe',
  'shoe',
];

function copies(kind: RunEntryKind, from: readonly RunIdentity[], to: readonly Run[], entries: EntriesLog): RunEntry[] {
  const values = entries.byRun(kind);
  const holder = from.find(({ id }) => values.has(id));
  if (!holder) return [];
  const value = values.get(holder.id) ?? null;
  return to.filter(({ id }) => !values.has(id)).map(({ id }) => ({ kind, runId: id, value }));
}

/**
 * Each recording of a run gets a copy of the entries that it lacks, so that they outlast the others. A workout that is
 * seen for the first time also takes over those of the `deleted` one that it replaces.
 */
export function inheritedEntries(
  recordings: readonly Run[],
  deleted: readonly DeletedRun[],
  entries: EntriesLog,
): RunEntry[] {
  const noted = entries.byRun('arrival');
  const unseen = recordings.filter(({ id }) => !noted.has(id));
  const replaced = deleted.filter((old) => unseen.some((run) => areSameRun(old, run)));
  const ofItsSource = (run: Run) => replaced.filter(({ sourceId }) => sourceId === run.sourceId);
  const donors = [...recordings, ...replaced];
  if (donors.length === 1) return [];
  return [
    ...SHARED_KINDS.flatMap((kind) => copies(kind, donors, recordings, entries)),
    ...unseen.flatMap((run) => copies('chosen', ofItsSource(run), [run], entries)),
  ];
}
