import { makeAutoObservable, observableStruct, runInAction } from 'mobx';
import { equals } from 'ramda';
import type { DetailKind } from '../interfaces/details';
import type { Failure } from '../interfaces/health';
import type { Ports } from '../interfaces/ports';
import { logFailure } from '../modules/basics/failures/failureOf';
import { SingleFlight } from '../modules/basics/tasks/singleFlight';
import { DETAIL_KINDS } from '../modules/oneRun/summary/kinds';
import { findHiddenKinds } from '../modules/pipeline/sync/hiddenKinds';
import type { WorkoutSync } from '../modules/pipeline/sync/WorkoutSync';
import type { RunRepository } from '../modules/storage/cache/RunRepository';
import type { CalendarStore } from './CalendarStore';
import type { RunsStore } from './RunsStore';

interface Dependencies extends Pick<Ports, 'health' | 'clock' | 'system'> {
  readonly calendar: CalendarStore;
  readonly runs: RunsStore;
  readonly storedRuns: RunRepository;
  readonly workoutSync: WorkoutSync;
  /** Has one kind of every run read again, or everything that came from Health. */
  readonly markDue: (kind: DetailKind | null) => Promise<void>;
}

/** Health stays closed for a moment after the phone is unlocked. */
const UNLOCK_DELAY_MS = 2000;

export class SyncStore {
  /** Nothing may be asked of Health until its prompt has been answered. */
  access: 'unknown' | 'promptDue' | 'answered' = 'unknown';
  isConnecting = false;
  isSyncing = false;
  runsRead = 0;
  failure: Failure | null = null;
  /** Counts the syncs that have ended, well or not, with the prompt answered. */
  finishedCount = 0;
  /** Health has nothing of these kinds, or access to them was not given. */
  hiddenKinds: readonly string[] = [];
  readonly flight = new SingleFlight(() => this.syncOnce());
  private resyncIsDue = false;
  private stopWatching: (() => void) | null = null;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'stopWatching' | 'cancelRetry'>(this, {
      dependencies: false,
      flight: false,
      hiddenKinds: observableStruct,
      stopWatching: false,
      cancelRetry: false,
    });
  }

  /** Shows the stored runs without asking Health. A failure shows again in the sync that follows. */
  async showStored(): Promise<void> {
    const { calendar, runs, storedRuns } = this.dependencies;
    try {
      const [stored, { isHidden, hiddenKinds }] = await Promise.all([storedRuns.all(), storedRuns.state()]);
      runInAction(() => {
        calendar.update();
        runs.show(stored, isHidden);
        this.hiddenKinds = hiddenKinds ?? [];
      });
    } catch (error) {
      logFailure('loading the stored runs', error);
    }
  }

  /** Shows the system's prompt, then runs the first sync. */
  async connect(): Promise<void> {
    if (this.isConnecting) return;
    this.isConnecting = true;
    try {
      await this.dependencies.health.requestAccess();
      await this.sync();
    } catch (error) {
      runInAction(() => (this.failure = logFailure('asking for access to Health', error)));
    }
    runInAction(() => (this.isConnecting = false));
  }

  /** Never rejects: a failure is kept in `failure`. */
  async sync(): Promise<void> {
    this.cancelRetry?.();
    await this.flight.request();
    const { clock, system } = this.dependencies;
    if (this.failure !== 'locked' || !system.isForeground()) return;
    this.cancelRetry?.();
    this.cancelRetry = clock.after(UNLOCK_DELAY_MS, () => void this.flight.request());
  }

  resyncAll(): Promise<void> {
    this.resyncIsDue = true;
    return this.sync();
  }

  stop(): void {
    this.stopWatching?.();
    this.cancelRetry?.();
  }

  private async syncOnce(): Promise<void> {
    this.isSyncing = true;
    this.runsRead = 0;
    let failure: Failure | null = null;
    try {
      if (await this.checkAccess()) await this.readHealth();
    } catch (error) {
      failure = logFailure('syncing', error);
    }
    // After a rebuild the database is empty until the waiting sync has filled it.
    if (failure !== 'storage' || !this.flight.isSuperseded) await this.showStored();
    runInAction(() => {
      // A sync that is already waiting has the last word.
      this.isSyncing = this.flight.isSuperseded;
      this.failure = this.isSyncing ? this.failure : failure;
      if (this.access === 'answered') this.finishedCount++;
    });
  }

  private async checkAccess(): Promise<boolean> {
    const { health } = this.dependencies;
    const promptIsDue = await health.needsPrompt('runs');
    runInAction(() => (this.access = promptIsDue ? 'promptDue' : 'answered'));
    if (!promptIsDue) this.stopWatching ??= health.watchWorkouts(() => void this.sync());
    return !promptIsDue;
  }

  private async readHealth(): Promise<void> {
    const { markDue, workoutSync } = this.dependencies;
    if (this.resyncIsDue) {
      await markDue(null);
      await workoutSync.restart();
      runInAction(() => (this.resyncIsDue = false));
    }
    if (!(await workoutSync.readWorkouts((runsRead) => runInAction(() => (this.runsRead = runsRead))))) return;
    await this.noticeShownKinds();
    await workoutSync.settleUndecided();
  }

  /** Runs that were read while Health hid a kind are read again once it shows it. */
  private async noticeShownKinds(): Promise<void> {
    const { health, markDue, storedRuns, workoutSync } = this.dependencies;
    const before = (await storedRuns.state()).hiddenKinds;
    const hiddenKinds = await findHiddenKinds(health, before);
    if (equals<readonly string[] | null>(hiddenKinds, before)) return;
    for (const kind of DETAIL_KINDS.filter((known) => before?.includes(known) && !hiddenKinds.includes(known))) {
      await markDue(kind);
      if (kind === 'distance' || kind === 'heartRate') await workoutSync.reopen(kind);
    }
    await storedRuns.commit({ state: { hiddenKinds } });
  }
}
