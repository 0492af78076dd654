import type { Correction } from '../../../interfaces/corrections';
import type { EntriesLog } from '../../../interfaces/pipeline';
import type { StoredRun } from '../../../interfaces/run';
import { CORRECTION_KINDS } from '../../oneRun/corrections/correctedRun';

/** Hands each recording its correction. Its own figures stay as recorded. */
export function withCorrections(
  stored: readonly StoredRun[],
  entries: Pick<EntriesLog, 'byRun'>,
): readonly StoredRun[] {
  const byId = new Map<string, Correction>();
  for (const kind of CORRECTION_KINDS) {
    for (const [id, value] of entries.byRun(kind)) if (value) byId.set(id, { ...byId.get(id), [kind]: value });
  }
  return byId.size === 0
    ? stored
    : stored.map((run) => (byId.has(run.id) ? { ...run, correction: byId.get(run.id) } : run));
}
