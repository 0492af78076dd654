import { sortBy } from 'ramda';
import type { RememberedRun, RunEntry, RunEntryKind, RunLabel } from '../../../interfaces/entries';
import type { EntriesLog, RunLog } from '../../../interfaces/pipeline';
import type { CountedRuns, RunIdentity } from '../../../interfaces/run';
import { findRivals, sharesEntriesWith } from '../../manyRuns/counting/duplicates';
import { CORRECTION_KINDS, OF_A_RECORDING } from '../../oneRun/corrections/correctedRun';

/** What the runner has chosen or typed, and cannot be worked out again. */
export const OWN_KINDS: readonly RunEntryKind[] = [
  ...CORRECTION_KINDS,
  'chosen',
  'notCounted',
  'wasARun',
  'leftOut',
  'notIntervals',
  'race',
  'label',
  'assignedRoute',
  'shoe',
];

/** They pass only to the same recording, when it is saved again. */
const OF_ONE_RECORDING: readonly RunEntryKind[] = ['chosen', ...OF_A_RECORDING];

const KINDS: readonly RunEntryKind[] = [...OWN_KINDS, 'arrival', 'matchedRoute'];

/** The workouts that have gone stand beside those that are there, as their duplicates. */
function rivalsWith(gone: readonly RememberedRun[], runs: RunLog): CountedRuns['rivals'] {
  if (gone.length === 0) return runs.rivals;
  const all = [...runs.recordings, ...gone.flatMap(({ identity }) => identity ?? [])];
  return findRivals(all.sort((a, b) => b.startMs - a.startMs));
}

/**
 * Each recording gets a copy of the entries that it lacks and that a duplicate has, so that they outlast the duplicate.
 * A workout that is saved again is the duplicate of the one that has `gone`, the latest of which comes first.
 */
export function inheritedEntries(gone: readonly RememberedRun[], runs: RunLog, entries: EntriesLog) {
  const rivals = rivalsWith(gone, runs);
  const goneById = new Map(gone.map((run, place) => [run.id, { ...run, place }]));
  const placeOf = ({ id }: RunIdentity) => goneById.get(id)?.place ?? -1;
  const runEntries: RunEntry[] = [];
  const labels: RunLabel[] = [];

  function gives(giver: RunIdentity, kind: RunEntryKind, taker: RunIdentity): boolean {
    if (!entries.byRun(kind).has(giver.id)) return false;
    if (OF_ONE_RECORDING.includes(kind)) return goneById.has(giver.id) && giver.sourceId === taker.sourceId;
    return kind === 'arrival' || sharesEntriesWith(giver, taker, rivals);
  }

  for (const [taker, others] of rivals) {
    if (goneById.has(taker.id)) continue;
    for (const kind of KINDS) {
      const values = entries.byRun(kind);
      if (values.size === 0 || values.has(taker.id)) continue;
      const giver = sortBy(
        placeOf,
        others.filter((other) => gives(other, kind, taker)),
      ).at(0);
      if (!giver) continue;
      const expiredLabel = kind === 'label' ? goneById.get(giver.id)?.expired?.label : null;
      if (expiredLabel) labels.push(expiredLabel);
      runEntries.push({ kind, runId: taker.id, value: expiredLabel?.id ?? values.get(giver.id) ?? null });
    }
  }
  return { runEntries, labels };
}
