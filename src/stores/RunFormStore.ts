import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { equals, omit } from 'ramda';
import type { Run } from '../interfaces/run';
import { parseName, parseNote } from '../modules/basics/input/names';
import type { Parsed } from '../modules/basics/input/numbers';
import { LabelsStore, type RunEdit } from './LabelsStore';

type Errors = Partial<Record<keyof RunEdit, string>>;

/** One open form for a run's name, note and race mark. */
export class RunFormStore {
  draft: RunEdit;
  errors: Errors = {};
  /** Why the last save did not go through. */
  failure: string | null = null;
  state: 'editing' | 'saving' | 'done' = 'editing';
  private readonly initial: RunEdit;

  constructor(
    private readonly labels: LabelsStore,
    private readonly run: Run,
  ) {
    this.draft = this.initial = labels.editOf(run);
    makeAutoObservable<this, 'labels' | 'run' | 'initial'>(this, {
      labels: false,
      run: false,
      initial: false,
      draft: observableRef,
      errors: observableRef,
    });
  }

  get hasUnsavedChanges(): boolean {
    return this.state !== 'done' && !equals(this.draft, this.initial);
  }

  change(fields: Partial<RunEdit>): void {
    this.draft = { ...this.draft, ...fields };
    this.errors = omit(Object.keys(fields) as (keyof Errors)[], this.errors);
  }

  async submit(): Promise<void> {
    const { draft } = this;
    const name: Parsed<string> = draft.name.trim() === '' ? { value: '' } : parseName(draft.name);
    const note = parseNote(draft.note);
    this.errors = { name: name.error, note: note.error };
    if (name.error !== undefined || note.error !== undefined || this.state !== 'editing') return;
    this.state = 'saving';
    const failure = await this.labels.save(this.run, { name: name.value, note: note.value, isRace: draft.isRace });
    runInAction(() => {
      this.failure = failure;
      this.state = failure === null ? 'done' : 'editing';
    });
  }
}
