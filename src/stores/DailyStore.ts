import { makeObservable, observableRef, observableShallow, runInAction } from 'mobx';
import type { DailyKind, DailyReading, DayValue } from '../interfaces/daily';
import type { Failure } from '../interfaces/health';
import type { Ports } from '../interfaces/ports';
import { addDays } from '../modules/basics/calendar/days';
import { logFailure } from '../modules/basics/failures/failureOf';
import { readEach } from '../modules/basics/failures/readEach';
import { SingleFlight } from '../modules/basics/tasks/singleFlight';
import { dailyValues } from '../modules/manyRuns/daily/dailyValues';
import { syncDaily } from '../modules/pipeline/sync/syncDaily';
import type { DailyRepository } from '../modules/storage/cache/DailyRepository';
import type { RunsStore } from './RunsStore';
import type { SyncStore } from './SyncStore';

const KINDS: readonly DailyKind[] = ['vo2max', 'restingHr'];

interface Dependencies extends Pick<Ports, 'health' | 'system'> {
  readonly repository: DailyRepository;
  readonly runs: RunsStore;
  readonly sync: SyncStore;
}

/** VO₂max and resting heart rate. They have a permission of their own, and their failure holds up no run. */
export class DailyStore {
  /** Someone who allowed only the types of 0.1.0 is offered these two. */
  needsPrompt = false;
  failure: Failure | null = null;
  isSyncing = true;
  readonly flight = new SingleFlight(() => this.syncOnce());
  private readings: Record<DailyKind, readonly DailyReading[]> = { vo2max: [], restingHr: [] };
  private isLoaded = false;

  constructor(private readonly dependencies: Dependencies) {
    makeObservable<this, 'readings'>(this, {
      needsPrompt: observableRef,
      failure: observableRef,
      isSyncing: observableRef,
      readings: observableShallow,
    });
  }

  /** Oldest first. While runs are locked, they start on the day of the oldest visible run. */
  valuesOf(kind: DailyKind): DayValue[] {
    const { isLimited, horizon } = this.dependencies.runs;
    const [from, to] = [isLimited ? horizon.firstDay : '', addDays(horizon.today, 1)];
    return dailyValues(this.readings[kind]).filter(({ day }) => day >= from && day <= to);
  }

  /** Shows what is stored, then reads what is new. Never rejects. */
  sync(): Promise<void> {
    return this.flight.request();
  }

  /** Shows the system's prompt for the two types. */
  async connect(): Promise<void> {
    try {
      await this.dependencies.health.requestAccess();
    } catch (error) {
      return void runInAction(() => (this.failure = logFailure('asking for the daily figures', error)));
    }
    await this.sync();
  }

  /** The next sync reads every reading again. */
  async restart(): Promise<void> {
    await this.flight.idle();
    for (const kind of KINDS) await this.dependencies.repository.commit(kind, { anchor: null });
  }

  private async load(kind: DailyKind): Promise<void> {
    const readings = await this.dependencies.repository.readings(kind);
    runInAction(() => (this.readings[kind] = readings));
  }

  private async syncOnce(): Promise<void> {
    const { health, sync } = this.dependencies;
    let failure: Failure | null = null;
    try {
      if (!this.isLoaded) for (const kind of KINDS) await this.load(kind);
      this.isLoaded = true;
      if (sync.access !== 'answered') return;
      const needsPrompt = await health.needsPrompt('daily');
      runInAction(() => (this.needsPrompt = needsPrompt));
      await readEach(needsPrompt ? [] : KINDS, async (kind) => {
        if (await syncDaily(kind, this.readings[kind], this.dependencies)) await this.load(kind);
      });
    } catch (error) {
      // Some pages may have been saved before it.
      this.isLoaded = false;
      failure = logFailure('syncing the daily figures', error);
    }
    runInAction(() => {
      this.failure = failure;
      this.isSyncing = false;
    });
  }
}
