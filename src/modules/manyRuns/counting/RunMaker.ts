import type { Correction, RunMarks } from '../../../interfaces/corrections';
import type { Recording } from '../../../interfaces/recording';
import type { Run } from '../../../interfaces/run';
import type { SummaryRecords } from '../../../interfaces/summary';
import { NO_CORRECTION } from '../../oneRun/corrections/kinds';
import { unusuallyFast } from './doubtful';
import { makeRun, NO_MARKS, type Ingredients } from './makeRun';
import { onlyFor } from './standing';

interface Made extends Ingredients {
  readonly run: Run | null;
  asUnusual?: Run | null;
}

export interface RunSources {
  readonly records: SummaryRecords;
  /** By id, of the few that have any. */
  readonly corrections: ReadonlyMap<string, Correction>;
  readonly marks: ReadonlyMap<string, RunMarks>;
}

/** Makes the list of runs. A run stays the very same object until something that it is made of changes. */
export class RunMaker {
  private readonly made = new WeakMap<Recording, Made>();

  /** As it would be if it counted, whatever the others are like. */
  one(recording: Recording, sources: RunSources): Run | null {
    return this.madeOf(recording, sources).run;
  }

  /** Newest first, as `winners` are. */
  all(winners: readonly Recording[], sources: RunSources): Run[] {
    const runs: Run[] = [];
    for (let index = 0; index < winners.length; index++) {
      const { run } = this.madeOf(winners[index], sources);
      if (run) runs.push(run);
    }
    const unusual = unusuallyFast(onlyFor('totals', runs));
    return unusual.size === 0 ? runs : runs.map((run) => (unusual.has(run) ? this.asUnusual(run, sources) : run));
  }

  private asUnusual(run: Run, sources: RunSources): Run {
    const made = this.madeOf(run.recording, sources);
    made.asUnusual ??= makeRun(run.recording, made, true);
    return made.asUnusual ?? run;
  }

  private madeOf(recording: Recording, sources: RunSources): Made {
    const record = sources.records.get(recording.id);
    const correction = sources.corrections.get(recording.id) ?? NO_CORRECTION;
    const marks = sources.marks.get(recording.id) ?? NO_MARKS;
    const known = this.made.get(recording);
    if (known && known.record === record && known.correction === correction && known.marks === marks) return known;
    const made = { record, correction, marks, run: makeRun(recording, { record, correction, marks }) };
    this.made.set(recording, made);
    return made;
  }
}
