import { action, computed, makeObservable, observableRef, runInAction } from 'mobx';
import { equals, omit } from 'ramda';
import type { Problem, Saving } from '../../interfaces/problems';

type Errors<Draft> = Partial<Record<keyof Draft, Problem>>;

/** What is typed into an open form, and how its saving stands. */
export abstract class DraftStore<Draft extends object> {
  private changes: Partial<Draft> = {};
  errors: Errors<Draft> = {};
  /** Why the last save or deletion did not go through. */
  failure: Problem | null = null;
  state: 'editing' | 'saving' | 'done' = 'editing';

  /** What the runner has not changed follows `shown`. */
  protected constructor(private readonly shown: () => Draft) {
    makeObservable<this, 'changes' | 'finish'>(this, {
      changes: observableRef,
      draft: computed,
      errors: observableRef,
      failure: observableRef,
      state: observableRef,
      hasUnsavedChanges: computed,
      change: action,
      finish: action,
    });
  }

  get draft(): Draft {
    return { ...this.shown(), ...this.changes };
  }

  get hasUnsavedChanges(): boolean {
    return this.state !== 'done' && !equals(this.draft, this.shown());
  }

  /** What a text field needs to show and change one part of the draft. */
  fieldOf<Name extends keyof Draft>(name: Name) {
    const onChangeText = (text: Draft[Name]) => {
      const fields: Partial<Draft> = {};
      fields[name] = text;
      this.change(fields);
    };
    return { value: this.draft[name], error: this.errors[name], onChangeText };
  }

  change(fields: Partial<Draft>): void {
    this.changes = { ...this.changes, ...fields };
    this.errors = omit(Object.keys(fields) as (keyof Draft)[], this.errors) as Errors<Draft>;
  }

  /** `save` resolves to why nothing was saved. A second tap while it runs does nothing. */
  protected async finish(save: () => Saving): Promise<void> {
    if (this.state !== 'editing') return;
    this.state = 'saving';
    const failure = await save();
    runInAction(() => {
      this.failure = failure;
      this.state = failure === null ? 'done' : 'editing';
    });
  }
}
