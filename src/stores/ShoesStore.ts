import { makeAutoObservable } from 'mobx';
import type { Shoe } from '../interfaces/entries';
import type { ShoeDraft, ShoeWear } from '../interfaces/habits';
import type { Day, Run } from '../interfaces/run';
import { nextNumber } from '../modules/basics/maths/nextNumber';
import { draftOf, parseShoe, type ShoeFields } from '../modules/manyRuns/shoes/shoeForm';
import { SHOE_KINDS, shoeIdOf } from '../modules/manyRuns/shoes/wornShoe';
import type { EntriesStore } from './EntriesStore';
import { kept } from './kept';
import type { RunsStore } from './RunsStore';
import type { SettingsStore } from './SettingsStore';

/** A sum of distances can fall a hair short of the limit that it equals. */
const ROUNDING_M = 1e-3;

interface Dependencies {
  readonly settings: SettingsStore;
  readonly runs: RunsStore;
  readonly entries: EntriesStore;
}

/** Each change resolves to the message to show when nothing was saved. */
export class ShoesStore {
  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false, wear: kept });
  }

  /** Newest pair first. Locked and hidden runs count too, as wear must not shrink. */
  get wear(): ShoeWear[] {
    const { runs, entries } = this.dependencies;
    const sums = new Map(entries.shoes.map((shoe) => [shoe.id, { shoe, distanceM: shoe.startingM, runCount: 0 }]));
    for (const run of sums.size > 0 ? runs.all.runs : []) {
      const sum = sums.get(shoeIdOf(run, runs) ?? -1);
      if (!sum) continue;
      sum.distanceM += run.distanceM;
      sum.runCount++;
    }
    return [...sums.values()]
      .map((sum) => ({ ...sum, isWornOut: sum.distanceM + ROUNDING_M >= (sum.shoe.limitM ?? Infinity) }))
      .reverse();
  }

  find(id: number | null | undefined): Shoe | null {
    return this.dependencies.entries.shoes.find((shoe) => shoe.id === id) ?? null;
  }

  of(run: Run): Shoe | null {
    return this.find(shoeIdOf(run, this.dependencies.runs));
  }

  withoutShoeSince(day: Day): Run[] {
    return this.dependencies.runs.counted.filter((run) => run.day >= day && this.of(run) === null);
  }

  draftOf(shoe: Shoe | null): ShoeDraft {
    const { settings, runs, entries } = this.dependencies;
    return draftOf(
      shoe,
      settings.units,
      runs.horizon.today,
      entries.shoes.every(({ isRetired }) => isRetired),
    );
  }

  parse(draft: ShoeDraft, shoe: Shoe | null): ReturnType<typeof parseShoe> {
    return parseShoe(draft, shoe, this.dependencies.settings.units);
  }

  /** A null id adds a pair. */
  save(id: number | null, fields: ShoeFields, takesPastRuns = false): Promise<string | null> {
    const { runs, entries } = this.dependencies;
    return entries.save(() => {
      const isRetired = this.find(id)?.isRetired ?? false;
      // The runs of a pair that was lost to damage still carry its id.
      const newId = nextNumber(
        entries.shoes.map((other) => other.id),
        ...SHOE_KINDS.map((kind) => entries.byRun(kind).values()),
      );
      const shoe = {
        ...fields,
        id: id ?? newId,
        isRetired,
        isDefault: fields.isDefault && !isRetired,
      };
      const ousted = entries.shoes.filter((other) => shoe.isDefault && other.isDefault && other.id !== shoe.id);
      const pastRuns = takesPastRuns ? this.withoutShoeSince(shoe.startDay) : [];
      return {
        shoes: [shoe, ...ousted.map((other) => ({ ...other, isDefault: false }))],
        runEntries: pastRuns.flatMap((run) => runs.entriesFor('shoe', run, shoe.id)),
      };
    });
  }

  setRetired(id: number, isRetired: boolean): Promise<string | null> {
    return this.dependencies.entries.save(() => {
      const shoe = this.find(id);
      return shoe ? { shoes: [{ ...shoe, isRetired, isDefault: shoe.isDefault && !isRetired }] } : {};
    });
  }

  delete(id: number): Promise<string | null> {
    const { entries } = this.dependencies;
    return entries.save(() => ({
      deletedShoeId: id,
      runEntries: SHOE_KINDS.flatMap((kind) =>
        [...entries.byRun(kind)].filter(([, value]) => value === id).map(([runId]) => ({ kind, runId, value: null })),
      ),
    }));
  }

  /** Null takes the run's shoe off. */
  assign(run: Run, id: number | null): Promise<string | null> {
    const { runs, entries } = this.dependencies;
    return entries.save(() => ({ runEntries: runs.entriesFor('shoe', run, id) }));
  }
}
