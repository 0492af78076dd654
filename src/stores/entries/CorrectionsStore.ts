import type { CorrectionChange, RunMarks } from '../../interfaces/corrections';
import type { EntriesChange, RunEntry } from '../../interfaces/entries';
import type { Saving } from '../../interfaces/problems';
import type { Recording } from '../../interfaces/recording';
import type { Run } from '../../interfaces/run';
import { CORRECTION_KINDS, MARK_KINDS } from '../../modules/oneRun/corrections/kinds';
import type { RecordingsStore } from '../history/RecordingsStore';
import type { Pipeline } from '../pipeline/Pipeline';
import type { EntriesStore } from './EntriesStore';

interface Dependencies {
  readonly recordings: RecordingsStore;
  readonly entries: EntriesStore;
  readonly pipeline: Pick<Pipeline, 'correct'>;
}

/** Keeping a run's end leaves it as recorded, and is no correction to show. */
const OWN_CORRECTIONS = CORRECTION_KINDS.filter((kind) => kind !== 'keepsEnd');

/** The runner's ways to put a run right, and to say what it was. */
export class CorrectionsStore {
  constructor(private readonly dependencies: Dependencies) {}

  isCorrected({ correction }: Run): boolean {
    return OWN_CORRECTIONS.some((kind) => kind in correction);
  }

  /** A typed distance, or a trim, was meant for the run as it was then cut. */
  mayChangeCut({ correction }: Run): boolean {
    return !correction.distanceMm && !correction.fromMs && !correction.toMs;
  }

  /** Resolves once the run's figures have followed. `more` is saved with it. */
  save(recording: Recording, change: CorrectionChange, more = (): EntriesChange => ({})): Saving {
    const { recordings, entries, pipeline } = this.dependencies;
    const plan = () => {
      const before = recordings.correctionOf(recording);
      const rows = CORRECTION_KINDS.filter(
        (kind) => kind in change && (change[kind] || undefined) !== before[kind],
      ).map((kind) => ({ kind, runId: recording.id, value: change[kind] || null }));
      const others = more();
      return { ...others, runEntries: [...rows, ...(others.runEntries ?? [])] };
    };
    return pipeline.correct(recording, () => entries.save(plan));
  }

  putBack({ recording }: Run): Saving {
    return this.save(recording, Object.fromEntries(OWN_CORRECTIONS.map((kind) => [kind, null])));
  }

  setKeepsEnd({ recording }: Run, keepsEnd: boolean): Saving {
    return this.save(recording, { keepsEnd: keepsEnd ? 1 : null });
  }

  mark(run: Run, kind: 'leftOut' | 'notCounted' | 'wasARun' | 'notIntervals', isOn: boolean): Saving {
    return this.dependencies.entries.save(() => ({ runEntries: this.rowsFor(run, { [kind]: Number(isOn) }) }));
  }

  hasMark(run: Run, kind: keyof RunMarks): boolean {
    return Boolean(this.dependencies.recordings.entryOf(kind, run));
  }

  /** For the marks that differ from the run's. */
  rowsFor(run: Run, marks: RunMarks): RunEntry[] {
    const { recordings } = this.dependencies;
    const changed = MARK_KINDS.filter((kind) => kind in marks && marks[kind] !== (recordings.entryOf(kind, run) ?? 0));
    return changed.flatMap((kind) => recordings.entriesFor(kind, run, marks[kind] ?? 0));
  }
}
