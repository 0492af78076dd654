import { Mutex } from 'async-mutex';
import { action, makeObservable, observableRef, observableShallow, runInAction } from 'mobx';
import type { Entries, EntriesChange, RunEntryKind } from '../../interfaces/entries';
import type { EntriesLog } from '../../interfaces/pipeline';
import type { Saving } from '../../interfaces/problems';
import { logFailure } from '../../modules/basics/failures/failureOf';
import type { Database } from '../../modules/storage/database/Database';
import { applyChange, isEmptyChange, NO_ENTRIES, withoutRepeats } from '../../modules/storage/entries/applyChange';
import { EntriesRepository } from '../../modules/storage/entries/EntriesRepository';

/** The runner's own entries. Nothing shows as changed until it is saved. */
export class EntriesStore implements EntriesLog {
  routes = NO_ENTRIES.routes;
  shoes = NO_ENTRIES.shoes;
  labels = NO_ENTRIES.labels;
  goals = NO_ENTRIES.goals;
  races = NO_ENTRIES.races;
  loss = NO_ENTRIES.loss;
  /** The file could not be read, so what is shown lacks the runner's entries. */
  isUnreadable = false;
  /** What the app itself notes about new runs could not be saved, so routes lack them. */
  isBehind = false;
  private maps = { ...NO_ENTRIES.byRun };
  private loaded: Entries | null = null;
  private resets = 0;
  private readonly queue = new Mutex();

  constructor(
    database: Database,
    private readonly repository: EntriesRepository,
  ) {
    database.onReset(() => {
      this.loaded = null;
      this.resets++;
    });
    makeObservable<this, 'maps' | 'show'>(this, {
      routes: observableRef,
      shoes: observableRef,
      labels: observableRef,
      goals: observableRef,
      races: observableRef,
      loss: observableRef,
      isUnreadable: observableRef,
      isBehind: observableRef,
      maps: observableShallow,
      showBehind: action,
      show: action,
    });
  }

  byRun(kind: RunEntryKind): Entries['byRun'][RunEntryKind] {
    return this.maps[kind];
  }

  /** Never rejects. It is tried again before each save. */
  load(): Promise<void> {
    return this.queue.runExclusive(async () => void (await this.ensureLoaded()));
  }

  /** Saves run one at a time, and each plans its change when its turn has come, so none undoes another. */
  save(plan: () => EntriesChange): Saving {
    return this.queue.runExclusive(async () => {
      const entries = await this.ensureLoaded();
      if (!entries) return { cause: 'notSaved' };
      try {
        const change = withoutRepeats(plan(), entries);
        if (isEmptyChange(change)) return null;
        await this.repository.save(change);
        this.show(applyChange(entries, change));
        return null;
      } catch (error) {
        logFailure('saving entries', error);
        await this.ensureLoaded();
        return { cause: 'notSaved' };
      }
    });
  }

  showBehind(isBehind: boolean): void {
    this.isBehind = isBehind;
  }

  acknowledgeLoss(): Saving {
    return this.save(() => ({ acknowledgesLoss: true }));
  }

  private async ensureLoaded(): Promise<Entries | null> {
    const resetsBefore = this.resets;
    try {
      if (!this.loaded) this.show(await this.repository.load());
    } catch (error) {
      logFailure('loading entries', error);
      // A damaged file has just made way for a new one.
      if (this.resets > resetsBefore) return this.ensureLoaded();
      runInAction(() => (this.isUnreadable = true));
    }
    return this.loaded;
  }

  private show(entries: Entries): void {
    this.loaded = entries;
    Object.assign(this.maps, entries.byRun);
    this.routes = entries.routes;
    this.shoes = entries.shoes;
    this.labels = entries.labels;
    this.goals = entries.goals;
    this.races = entries.races;
    this.loss = entries.loss;
    this.isUnreadable = false;
  }
}
