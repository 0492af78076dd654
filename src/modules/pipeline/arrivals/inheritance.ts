import { sortBy } from 'ramda';
import type { CorrectionKind } from '../../../interfaces/corrections';
import type { RememberedRun, RunEntry, RunEntryKind, RunLabel } from '../../../interfaces/entries';
import type { EntriesLog, RecordingLog } from '../../../interfaces/pipeline';
import type { Rivals, RunIdentity } from '../../../interfaces/recording';
import { findRivals, haveSameFigures, sharesEntriesWith } from '../../manyRuns/counting/duplicates';
import { CORRECTION_KINDS, MARK_KINDS } from '../../oneRun/corrections/kinds';

/** What the runner has chosen or typed, and cannot be worked out again. */
export const OWN_KINDS: readonly RunEntryKind[] = [
  ...CORRECTION_KINDS,
  ...MARK_KINDS,
  'chosen',
  'label',
  'assignedRoute',
  'shoe',
];

const isCorrection = (kind: RunEntryKind) => CORRECTION_KINDS.includes(kind as CorrectionKind);

const KINDS: readonly RunEntryKind[] = [...OWN_KINDS, 'arrival', 'matchedRoute'];

/** The workouts that have gone stand beside those that are there, as their duplicates. */
function rivalsWith(gone: readonly RememberedRun[], log: RecordingLog): Rivals {
  if (gone.length === 0) return log.rivals;
  const all = [...log.recordings, ...gone.flatMap(({ identity }) => identity ?? [])];
  return findRivals(all.sort((a, b) => b.startMs - a.startMs));
}

/**
 * Each recording gets a copy of the entries that it lacks and that a duplicate has, so that they outlast the duplicate.
 * A workout that is saved again is the duplicate of the one that has `gone`, the latest of which comes first.
 */
export function inheritedEntries(gone: readonly RememberedRun[], log: RecordingLog, entries: EntriesLog) {
  const rivals = rivalsWith(gone, log);
  const goneById = new Map(gone.map((run, place) => [run.id, { ...run, place }]));
  const placeOf = ({ id }: RunIdentity) => goneById.get(id)?.place ?? -1;
  const runEntries: RunEntry[] = [];
  const labels: RunLabel[] = [];

  function gives(giver: RunIdentity, kind: RunEntryKind, taker: RunIdentity): boolean {
    if (!entries.byRun(kind).has(giver.id)) return false;
    const isSavedAgain = goneById.has(giver.id) && giver.sourceId === taker.sourceId;
    if (kind === 'chosen') return isSavedAgain;
    // One that its own app has cropped meanwhile must not be trimmed twice.
    if (isCorrection(kind)) return isSavedAgain && haveSameFigures(giver, taker);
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
