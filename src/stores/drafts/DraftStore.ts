import { action, computed, makeObservable, observableRef, runInAction } from 'mobx';
import { equals, omit } from 'ramda';
import type { Problem, Saving } from '../../interfaces/problems';

type Errors<Draft> = Partial<Record<keyof Draft, Problem>>;

/** What is typed into an open form, and how its saving stands. */
export abstract class DraftStore<Draft extends object> {
  draft: Draft;
  errors: Errors<Draft> = {};
  /** Why the last save or deletion did not go through. */
  failure: Problem | null = null;
  state: 'editing' | 'saving' | 'done' = 'editing';

  protected constructor(private readonly initial: Draft) {
    this.draft = initial;
    makeObservable<this, 'finish'>(this, {
      draft: observableRef,
      errors: observableRef,
      failure: observableRef,
      state: observableRef,
      hasUnsavedChanges: computed,
      change: action,
      finish: action,
    });
  }

  get hasUnsavedChanges(): boolean {
    return this.state !== 'done' && !equals(this.draft, this.initial);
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
    this.draft = { ...this.draft, ...fields };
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
