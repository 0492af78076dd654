import { action, computed, makeObservable } from 'mobx';
import { always } from 'ramda';
import type { Shoe } from '../../interfaces/entries';
import type { ShoeDraft, ShoeMove } from '../../interfaces/habits';
import { isDay } from '../../modules/basics/calendar/days';
import { ShoesStore } from '../entries/ShoesStore';
import { DraftStore } from './DraftStore';

/** One open Shoe form. */
export class ShoeDraftStore extends DraftStore<ShoeDraft> {
  constructor(
    private readonly shoes: ShoesStore,
    readonly shoe: Shoe | null,
  ) {
    super(always(shoes.draftOf(shoe)));
    makeObservable(this, { moves: computed, submit: action });
  }

  /** What saving would move, as the form stands. */
  get moves(): ShoeMove[] {
    const isOpen = this.state === 'editing' && isDay(this.draft.startDay);
    return isOpen ? this.shoes.movesOfSaving(this.shoe?.id ?? null, this.draft) : [];
  }

  async submit(): Promise<void> {
    const { fields, errors = {} } = this.shoes.parse(this.draft, this.shoe);
    this.errors = errors;
    if (fields) await this.finish(() => this.shoes.save(this.shoe?.id ?? null, fields));
  }

  async delete(): Promise<void> {
    const { shoe } = this;
    if (shoe) await this.finish(() => this.shoes.delete(shoe.id));
  }
}
