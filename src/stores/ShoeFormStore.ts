import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { equals, omit } from 'ramda';
import type { Shoe } from '../interfaces/entries';
import type { ShoeDraft, ShoeErrors } from '../interfaces/habits';
import type { ShoesStore } from './ShoesStore';

/** One open Shoe form. */
export class ShoeFormStore {
  draft: ShoeDraft;
  errors: ShoeErrors = {};
  /** Why the last save or deletion did not go through. */
  failure: string | null = null;
  /** How many past runs the runner is being asked about. */
  offeredRuns: number | null = null;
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
    });
  }

  get hasUnsavedChanges(): boolean {
    return this.state === 'editing' && !equals(this.draft, this.initial);
  }

  change(fields: Partial<ShoeDraft>): void {
    this.draft = { ...this.draft, ...fields };
    this.errors = omit(Object.keys(fields) as (keyof ShoeErrors)[], this.errors);
  }

  /** Without `takesPastRuns`, it first offers the runs since the start date that have no shoe, if there are any. */
  async submit(takesPastRuns?: boolean): Promise<void> {
    const { fields, errors = {} } = this.shoes.parse(this.draft, this.shoe);
    this.errors = errors;
    if (!fields || this.state !== 'editing') return;
    const pastRuns = takesPastRuns === undefined ? this.shoes.withoutShoeSince(fields.startDay).length : 0;
    this.offeredRuns = pastRuns > 0 ? pastRuns : null;
    if (pastRuns === 0) await this.finish(() => this.shoes.save(this.shoe?.id ?? null, fields, takesPastRuns));
  }

  withdrawOffer(): void {
    this.offeredRuns = null;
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
