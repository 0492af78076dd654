import type { Correction, CorrectionKind } from '../../interfaces/corrections';
import type { EntriesChange, RunEntry } from '../../interfaces/entries';
import type { Saving } from '../../interfaces/problems';
import type { Run } from '../../interfaces/run';
import { CORRECTION_KINDS, OF_A_RECORDING } from '../../modules/oneRun/corrections/correctedRun';
import type { RunsStore } from '../history/RunsStore';
import type { Pipeline } from '../pipeline/Pipeline';
import type { EntriesStore } from './EntriesStore';

/** Null takes a correction back. */
export type CorrectionChange = { readonly [Kind in CorrectionKind]?: Correction[Kind] | null };

/** These change the ground that a run covers. */
const RESHAPING: readonly CorrectionKind[] = ['fromMs', 'toMs', 'distanceMm', 'keepsEnd'];

/** The runner's ways to put a run right. */
export class CorrectionsStore {
  constructor(
    private readonly runs: RunsStore,
    private readonly entries: EntriesStore,
    private readonly pipeline: Pick<Pipeline, 'open'>,
  ) {}

  /** Keeping a run's end leaves it as recorded, and is no correction to show. */
  isCorrected({ correction = {} }: Run): boolean {
    return Object.keys(correction).some((kind) => kind !== 'keepsEnd');
  }

  /** Resolves once the run's figures have followed. `more` is saved with it. */
  async save(run: Run, change: CorrectionChange, more: (counted: Run) => EntriesChange = () => ({})): Saving {
    const { runs, entries } = this;
    const kinds = CORRECTION_KINDS.filter(
      (kind) => kind in change && (change[kind] || null) !== (run.correction?.[kind] ?? null),
    );
    const failure = await entries.save(() => {
      // A duplicate may have taken its place while the runner typed.
      const counted = runs.countedFor(run.id) ?? run;
      const rows = kinds.flatMap((kind): RunEntry[] => {
        const value = change[kind] || null;
        return OF_A_RECORDING.includes(kind) ? [{ kind, runId: run.id, value }] : runs.entriesFor(kind, counted, value);
      });
      const rematching = kinds.some((kind) => RESHAPING.includes(kind)) ? this.rematching(counted) : [];
      const others = more(counted);
      return { ...others, runEntries: [...rows, ...rematching, ...(others.runEntries ?? [])] };
    });
    if (!failure && kinds.length > 0) await this.pipeline.open(run);
    return failure;
  }

  putBack(run: Run): Saving {
    const kinds = CORRECTION_KINDS.filter((kind) => kind !== 'keepsEnd');
    return this.save(run, Object.fromEntries(kinds.map((kind) => [kind, null])));
  }

  setKeepsEnd(run: Run, keepsEnd: boolean): Saving {
    return this.save(run, { keepsEnd: keepsEnd ? 1 : null });
  }

  setCounted(run: Run, isCounted: boolean): Saving {
    return this.entries.save(() => ({ runEntries: this.runs.entriesFor('notCounted', run, Number(!isCounted)) }));
  }

  vouchFor(run: Run): Saving {
    return this.entries.save(() => ({ runEntries: this.runs.entriesFor('wasARun', run, 1) }));
  }

  /** Frees the run to be matched again, unless its route was founded on it. */
  private rematching(run: Run): RunEntry[] {
    const isFounder = this.entries.routes.some(({ firstRunId }) => firstRunId === run.id);
    return isFounder || !this.runs.entryOf('matchedRoute', run) ? [] : this.runs.entriesFor('matchedRoute', run, null);
  }
}
