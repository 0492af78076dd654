import { makeObservable } from 'mobx';
import type { EntriesChange, RunEdit, RunLabel } from '../../interfaces/entries';
import type { Saving } from '../../interfaces/problems';
import type { Run } from '../../interfaces/run';
import { nextNumber } from '../../modules/basics/maths/nextNumber';
import { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';
import { EntriesStore } from './EntriesStore';

/** What the runner has written about their runs. */
export class LabelsStore {
  constructor(
    private readonly runs: RunsStore,
    private readonly entries: EntriesStore,
  ) {
    makeObservable<this, 'byId'>(this, { byId: cached });
  }

  private get byId(): ReadonlyMap<number, RunLabel> {
    return new Map(this.entries.labels.map((label) => [label.id, label]));
  }

  of(run: Run): RunLabel | null {
    return this.byId.get(this.runs.entryOf('label', run) ?? -1) ?? null;
  }

  editOf(run: Run): RunEdit {
    const { name = '', note = '' } = this.of(run) ?? {};
    return { name, note, isRace: Boolean(this.runs.entryOf('race', run)) };
  }

  save(run: Run, edit: RunEdit): Saving {
    // A duplicate may have taken its place while the runner typed.
    return this.entries.save(() => this.changeFor(this.runs.countedFor(run.id) ?? run, edit));
  }

  changeFor(run: Run, { name, note, isRace }: RunEdit): EntriesChange {
    const { runs, entries } = this;
    const id = this.of(run)?.id ?? nextNumber(this.byId.keys(), entries.byRun('label').values());
    const raceMark = isRace === this.editOf(run).isRace ? [] : runs.entriesFor('race', run, Number(isRace));
    return { labels: [{ id, name, note }], runEntries: [...runs.entriesFor('label', run, id), ...raceMark] };
  }
}
