import { action, makeObservable, observableRef } from 'mobx';
import type { Shoe } from '../interfaces/entries';
import type { PastRuns, ShoeDraft } from '../interfaces/habits';
import { DraftForm } from './DraftForm';
import { ShoesStore } from './ShoesStore';

/** One open Shoe form. */
export class ShoeFormStore extends DraftForm<ShoeDraft> {
  /** The past runs that the runner is being asked about. */
  offer: PastRuns | null = null;

  constructor(
    private readonly shoes: ShoesStore,
    readonly shoe: Shoe | null,
  ) {
    super(shoes.draftOf(shoe));
    makeObservable(this, { offer: observableRef, submit: action, withdrawOffer: action });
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
    if (shoe) await this.finish(() => this.shoes.delete(shoe.id));
  }
}
