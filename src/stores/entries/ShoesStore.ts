import { makeAutoObservable } from 'mobx';
import { uniqBy } from 'ramda';
import type { Shoe } from '../../interfaces/entries';
import type { ShoeDraft, ShoeMove, ShoeWear } from '../../interfaces/habits';
import type { Saving } from '../../interfaces/problems';
import type { Day, Run } from '../../interfaces/run';
import { nextNumber } from '../../modules/basics/maths/nextNumber';
import { savedShoes, withRetired } from '../../modules/manyRuns/shoes/changeShoe';
import { draftOf, parseShoe, type ShoeFields } from '../../modules/manyRuns/shoes/shoeDraft';
import { openStints, timelineOf } from '../../modules/manyRuns/shoes/timeline';
import { movesBetween, wearOfShoes, wornShoes, type WornShoe } from '../../modules/manyRuns/shoes/wornShoe';
import type { RecordingsStore } from '../history/RecordingsStore';
import type { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';
import type { SettingsStore } from '../phone/SettingsStore';
import type { EntriesStore } from './EntriesStore';

interface Dependencies {
  readonly settings: SettingsStore;
  readonly recordings: RecordingsStore;
  readonly runs: RunsStore;
  readonly entries: EntriesStore;
}

export class ShoesStore {
  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'worn'>(this, {
      dependencies: false,
      of: false,
      wear: cached,
      worn: cached,
    });
  }

  /** Locked and hidden runs count too, as wear must not shrink. */
  get wear(): ShoeWear[] {
    const { runs, entries } = this.dependencies;
    if (entries.shoes.length === 0) return [];
    return wearOfShoes(entries.shoes, this.worn, runs.counted);
  }

  /** Today's default, and those that are still to start, each with its first day. */
  get defaults(): readonly { readonly shoe: Shoe; readonly from: Day }[] {
    return openStints(timelineOf(this.dependencies.entries.shoes), this.today);
  }

  get retiredIds(): number[] {
    return this.dependencies.entries.shoes.filter(({ retiredDay }) => retiredDay !== null).map(({ id }) => id);
  }

  private get worn(): WornShoe {
    const { recordings, entries } = this.dependencies;
    return wornShoes(entries.shoes, recordings);
  }

  private get today(): Day {
    return this.dependencies.runs.horizon.today;
  }

  find(id: number | null | undefined): Shoe | null {
    return this.dependencies.entries.shoes.find((shoe) => shoe.id === id) ?? null;
  }

  of(run: Run): Shoe | null {
    return this.worn(run);
  }

  wearOf(run: Run): ShoeWear | null {
    const shoe = this.of(run);
    return shoe && (this.wear.find((wear) => wear.shoe === shoe) ?? null);
  }

  draftOf(shoe: Shoe | null): ShoeDraft {
    const isDefault = shoe ? this.defaults.some((each) => each.shoe.id === shoe.id) : this.defaults.length === 0;
    return draftOf(shoe, this.dependencies.settings.units, this.today, isDefault);
  }

  /** What saving this date and switch would move. A null id is a new pair. */
  movesOfSaving(id: number | null, { startDay, isDefault }: ShoeDraft): ShoeMove[] {
    const { shoes } = this.dependencies.entries;
    const fields = { name: '', limitM: null, startingM: 0, ...this.find(id), startDay, isDefault };
    const changed = savedShoes(id ?? this.freeId(), fields, shoes, this.today);
    return this.movesTo(uniqBy((shoe) => shoe.id, [...changed, ...shoes]));
  }

  movesOfDeleting(id: number): ShoeMove[] {
    return this.movesTo(this.dependencies.entries.shoes.filter((shoe) => shoe.id !== id));
  }

  parse(draft: ShoeDraft, shoe: Shoe | null): ReturnType<typeof parseShoe> {
    return parseShoe(draft, shoe, this.dependencies.settings.units);
  }

  /** A null id adds a pair. */
  save(id: number | null, fields: ShoeFields): Saving {
    const { entries } = this.dependencies;
    return entries.save(() => ({ shoes: savedShoes(id ?? this.freeId(), fields, entries.shoes, this.today) }));
  }

  setRetired(id: number, isRetired: boolean): Saving {
    return this.dependencies.entries.save(() => {
      const shoe = this.find(id);
      return { shoes: shoe ? [withRetired(shoe, isRetired, this.today)] : [] };
    });
  }

  delete(id: number): Saving {
    return this.dependencies.entries.save(() => ({ deletedShoeId: id }));
  }

  /** Null takes the run's shoe off. */
  assign(run: Run, id: number | null): Saving {
    const { recordings, entries } = this.dependencies;
    return entries.save(() => ({ runEntries: recordings.entriesFor('shoe', run, id) }));
  }

  private movesTo(shoes: readonly Shoe[]): ShoeMove[] {
    const { recordings, runs } = this.dependencies;
    return movesBetween(this.worn, wornShoes(shoes, recordings), runs.counted);
  }

  /** The runs that a deleted pair was chosen for keep its id, so that is not used again. */
  private freeId(): number {
    const { entries } = this.dependencies;
    return nextNumber(
      entries.shoes.map(({ id }) => id),
      entries.byRun('shoe').values(),
    );
  }
}
