import { makeAutoObservable } from 'mobx';
import { sortBy, uniqBy } from 'ramda';
import type { Shoe } from '../interfaces/entries';
import type { PastRuns, ShoeDraft, ShoeWear } from '../interfaces/habits';
import type { Day, Run } from '../interfaces/run';
import { nextNumber } from '../modules/basics/maths/nextNumber';
import { shoeLabel } from '../modules/format/shoes';
import { defaultOn, oustedBy, servesAsDefault } from '../modules/manyRuns/shoes/defaults';
import { entriesOfPastRuns, pastRunsOf } from '../modules/manyRuns/shoes/pastRuns';
import { draftOf, parseShoe, type ShoeFields } from '../modules/manyRuns/shoes/shoeForm';
import { SHOE_KINDS, wornShoe } from '../modules/manyRuns/shoes/wornShoe';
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
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false, of: false, wear: kept });
  }

  /** Newest pair first. Locked and hidden runs count too, as wear must not shrink. */
  get wear(): ShoeWear[] {
    const { runs, entries } = this.dependencies;
    const sums = new Map(entries.shoes.map((shoe) => [shoe.id, { shoe, distanceM: shoe.startingM, runCount: 0 }]));
    for (const run of sums.size > 0 ? runs.all.runs : []) {
      const sum = sums.get(this.of(run)?.id ?? -1);
      if (!sum) continue;
      sum.distanceM += run.distanceM;
      sum.runCount++;
    }
    return [...sums.values()]
      .map((sum) => ({
        ...sum,
        label: shoeLabel(sum.shoe, entries.shoes),
        isWornOut: sum.distanceM + ROUNDING_M >= (sum.shoe.limitM ?? Infinity),
      }))
      .reverse();
  }

  get todaysDefault(): Shoe | null {
    return defaultOn(this.today, this.dependencies.entries.shoes);
  }

  /** The first default that is still to start. */
  get nextDefault(): Shoe | null {
    const later = this.dependencies.entries.shoes.filter(
      ({ isDefault, startDay }) => isDefault && startDay > this.today,
    );
    return sortBy(({ startDay }) => startDay, later)[0] ?? null;
  }

  private get today(): Day {
    return this.dependencies.runs.horizon.today;
  }

  find(id: number | null | undefined): Shoe | null {
    return this.dependencies.entries.shoes.find((shoe) => shoe.id === id) ?? null;
  }

  of(run: Run): Shoe | null {
    const { runs, entries } = this.dependencies;
    return wornShoe(run, runs, entries.shoes);
  }

  wearOf(run: Run): ShoeWear | null {
    const shoe = this.of(run);
    return shoe && (this.wear.find((wear) => wear.shoe === shoe) ?? null);
  }

  servesAsDefault(shoe: Shoe): boolean {
    return servesAsDefault(shoe, this.dependencies.entries.shoes, this.today);
  }

  draftOf(shoe: Shoe | null): ShoeDraft {
    const isDefault = shoe ? this.servesAsDefault(shoe) : this.todaysDefault === null && this.nextDefault === null;
    return draftOf(shoe, this.dependencies.settings.units, this.today, isDefault);
  }

  /** Null unless the pair is new or has a new start date, and there are runs to put right. */
  pastRunsOf(id: number | null, fields: ShoeFields): PastRuns | null {
    if (this.find(id)?.startDay === fields.startDay) return null;
    const { runs, entries } = this.dependencies;
    const past = pastRunsOf(this.shoeWith(id, fields), runs, entries.shoes);
    return past.taken.length + past.released.length > 0 ? past : null;
  }

  parse(draft: ShoeDraft, shoe: Shoe | null): ReturnType<typeof parseShoe> {
    return parseShoe(draft, shoe, this.dependencies.settings.units);
  }

  /** A null id adds a pair. */
  save(id: number | null, fields: ShoeFields, putsPastRunsRight = false): Promise<string | null> {
    const { runs, entries } = this.dependencies;
    return entries.save(() => {
      const shoe = this.shoeWith(id, fields);
      const shoes = [shoe, ...oustedBy(shoe, fields.isDefault && shoe.isDefault, entries.shoes, this.today)];
      if (!putsPastRunsRight) return { shoes };
      const past = pastRunsOf(shoe, runs, entries.shoes);
      return {
        shoes,
        runEntries: entriesOfPastRuns(
          past,
          shoe,
          runs,
          uniqBy((each) => each.id, [...shoes, ...entries.shoes]),
        ),
      };
    });
  }

  setRetired(id: number, isRetired: boolean): Promise<string | null> {
    const { entries } = this.dependencies;
    return entries.save(() => {
      const stored = this.find(id);
      if (!stored) return {};
      const shoe = { ...stored, isRetired, isDefault: stored.isDefault && !isRetired };
      return { shoes: [shoe, ...oustedBy(shoe, false, entries.shoes, this.today)] };
    });
  }

  /** Its runs keep its id, which is never used again. Those that it was chosen for do not fall back to their default. */
  delete(id: number): Promise<string | null> {
    const { entries } = this.dependencies;
    return entries.save(() => {
      const shoe = this.find(id);
      const chosenFor = [...entries.byRun('shoe')].filter(([, value]) => value === id);
      return {
        deletedShoeId: id,
        shoes: shoe ? oustedBy({ ...shoe, isDefault: false }, false, entries.shoes, this.today) : [],
        runEntries: chosenFor.map(([runId]) => ({ kind: 'defaultShoe', runId, value: null })),
      };
    });
  }

  /** Null takes the run's shoe off. */
  assign(run: Run, id: number | null): Promise<string | null> {
    const { runs, entries } = this.dependencies;
    return entries.save(() => ({ runEntries: runs.entriesFor('shoe', run, id) }));
  }

  private shoeWith(id: number | null, fields: ShoeFields): Shoe {
    const { entries } = this.dependencies;
    const stored = this.find(id);
    const isRetired = stored?.isRetired ?? false;
    // A pair that a later default has taken over from stays the default of its own days.
    const wasTakenOver = stored !== null && stored.isDefault && !this.servesAsDefault(stored);
    const takenIds = [
      entries.shoes.map((other) => other.id),
      ...SHOE_KINDS.map((kind) => entries.byRun(kind).values()),
    ];
    return {
      ...fields,
      id: id ?? nextNumber(...takenIds),
      isRetired,
      isDefault: (fields.isDefault || wasTakenOver) && !isRetired,
    };
  }
}
