import { makeObservable } from 'mobx';
import type { EntriesChange, RunEdit, RunLabel } from '../../interfaces/entries';
import type { Saving } from '../../interfaces/problems';
import type { Run } from '../../interfaces/run';
import { nextNumber } from '../../modules/basics/maths/nextNumber';
import type { RecordingsStore } from '../history/RecordingsStore';
import { cached } from '../cached';
import { EntriesStore } from './EntriesStore';

/** What the runner has written about their runs. */
export class LabelsStore {
  constructor(
    private readonly recordings: RecordingsStore,
    private readonly entries: EntriesStore,
  ) {
    makeObservable<this, 'byId'>(this, { byId: cached });
  }

  private get byId(): ReadonlyMap<number, RunLabel> {
    return new Map(this.entries.labels.map((label) => [label.id, label]));
  }

  of(run: Run): RunLabel | null {
    return this.byId.get(this.recordings.entryOf('label', run) ?? -1) ?? null;
  }

  editOf(run: Run): RunEdit {
    const { name = '', note = '' } = this.of(run) ?? {};
    return { name, note, isRace: Boolean(this.recordings.entryOf('race', run)) };
  }

  save(run: Run, edit: RunEdit): Saving {
    return this.entries.save(() => this.changeFor(run, edit));
  }

  changeFor(run: Run, { name, note, isRace }: RunEdit): EntriesChange {
    const { recordings, entries } = this;
    const id = this.of(run)?.id ?? nextNumber(this.byId.keys(), entries.byRun('label').values());
    const raceMark = isRace === this.editOf(run).isRace ? [] : recordings.entriesFor('race', run, Number(isRace));
    return { labels: [{ id, name, note }], runEntries: [...recordings.entriesFor('label', run, id), ...raceMark] };
  }
}
