import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { equals, omit } from 'ramda';
import type { Shoe } from '../interfaces/entries';
import type { PastRuns, ShoeDraft, ShoeErrors } from '../interfaces/habits';
import type { ShoesStore } from './ShoesStore';

/** One open Shoe form. */
export class ShoeFormStore {
  draft: ShoeDraft;
  errors: ShoeErrors = {};
  /** Why the last save or deletion did not go through. */
  failure: string | null = null;
  /** The past runs that the runner is being asked about. */
  offer: PastRuns | null = null;
  state: 'editing' | 'saving' | 'done' = 'editing';
  private readonly initial: ShoeDraft;

  constructor(
    private readonly shoes: ShoesStore,
    readonly shoe: Shoe | null,
  ) {
    this.draft = this.initial = shoes.draftOf(shoe);
    makeAutoObservable<this, 'shoes' | 'initial'>(this, {
      shoes: false,
      shoe: false,
      initial: false,
      draft: observableRef,
      errors: observableRef,
      offer: observableRef,
    });
  }

  get hasUnsavedChanges(): boolean {
    return this.state === 'editing' && !equals(this.draft, this.initial);
  }

  change(fields: Partial<ShoeDraft>): void {
    this.draft = { ...this.draft, ...fields };
    this.errors = omit(Object.keys(fields) as (keyof ShoeErrors)[], this.errors);
  }

  /** Without an answer, it first offers to put past runs right, if there are any. */
  async submit(putsPastRunsRight?: boolean): Promise<void> {
    const { fields, errors = {} } = this.shoes.parse(this.draft, this.shoe);
    this.errors = errors;
    if (!fields || this.state !== 'editing') return;
    const id = this.shoe?.id ?? null;
    this.offer = putsPastRunsRight === undefined ? this.shoes.pastRunsOf(id, fields) : null;
    if (!this.offer) await this.finish(() => this.shoes.save(id, fields, putsPastRunsRight));
  }

  withdrawOffer(): void {
    this.offer = null;
  }

  async delete(): Promise<void> {
    const { shoe } = this;
    if (shoe && this.state === 'editing') await this.finish(() => this.shoes.delete(shoe.id));
  }

  private async finish(save: () => Promise<string | null>): Promise<void> {
    this.state = 'saving';
    const failure = await save();
    runInAction(() => {
      this.failure = failure;
      this.state = failure === null ? 'done' : 'editing';
    });
  }
}
