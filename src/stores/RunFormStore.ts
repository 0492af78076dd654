import { action, makeObservable } from 'mobx';
import type { RunEdit } from '../interfaces/entries';
import type { Parsed } from '../interfaces/problems';
import type { Run } from '../interfaces/run';
import { parseName, parseNote } from '../modules/basics/input/names';
import { DraftForm } from './DraftForm';
import { LabelsStore } from './LabelsStore';

/** One open form for a run's name, note and race mark. */
export class RunFormStore extends DraftForm<RunEdit> {
  constructor(
    private readonly labels: LabelsStore,
    private readonly run: Run,
  ) {
    super(labels.editOf(run));
    makeObservable(this, { submit: action });
  }

  async submit(): Promise<void> {
    const { draft } = this;
    const name: Parsed<string> = draft.name.trim() === '' ? { value: '' } : parseName(draft.name);
    const note = parseNote(draft.note);
    this.errors = { name: name.error, note: note.error };
    if (name.error !== undefined || note.error !== undefined) return;
    await this.finish(() => this.labels.save(this.run, { name: name.value, note: note.value, isRace: draft.isRace }));
  }
}
