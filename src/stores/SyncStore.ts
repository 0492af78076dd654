import { makeAutoObservable, runInAction } from 'mobx';
import type { SyncFailure } from '../interfaces/health';
import type { Ports } from '../interfaces/ports';
import type { DetailRepository } from '../modules/database/DetailRepository';
import type { RunRepository } from '../modules/database/RunRepository';
import { failureOf } from '../modules/sync/failureOf';
import type { WorkoutSync } from '../modules/sync/WorkoutSync';
import { SingleFlight } from '../modules/tasks/singleFlight';
import type { RunsStore } from './RunsStore';

interface Dependencies extends Pick<Ports, 'health' | 'clock' | 'system'> {
  readonly runs: RunsStore;
  readonly storedRuns: RunRepository;
  readonly details: DetailRepository;
  readonly workoutSync: WorkoutSync;
}

/** Health stays closed for a moment after the phone is unlocked. */
const UNLOCK_DELAY_MS = 2000;

export class SyncStore {
  /** Nothing may be asked of Health until its prompt has been answered. */
  access: 'unknown' | 'promptDue' | 'answered' = 'unknown';
  isConnecting = false;
  isSyncing = false;
  runsRead = 0;
  failure: SyncFailure | null = null;
  /** Counts the syncs that have ended, well or not, with the prompt answered. */
  finishedCount = 0;
  private resyncIsDue = false;
  private readonly flight = new SingleFlight(() => this.syncOnce());
  private stopWatching: (() => void) | null = null;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'flight' | 'stopWatching' | 'cancelRetry'>(this, {
      dependencies: false,
      flight: false,
      stopWatching: false,
      cancelRetry: false,
    });
  }

  /** Shows the stored runs without asking Health. A failure shows again in the sync that follows. */
  async showStored(readable?: boolean): Promise<void> {
    const { runs, storedRuns } = this.dependencies;
    const stored = await storedRuns.all().catch(() => null);
    if (stored) runs.show(stored, readable);
  }

  /** Shows the system's prompt, then runs the first sync. */
  async connect(): Promise<void> {
    if (this.isConnecting) return;
    this.isConnecting = true;
    try {
      await this.dependencies.health.requestAccess();
      await this.sync();
    } catch (error) {
      runInAction(() => (this.failure = failureOf(error)));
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

  idle(): Promise<void> {
    return this.flight.idle();
  }

  async stop(): Promise<void> {
    await this.idle();
    this.stopWatching?.();
    this.cancelRetry?.();
  }

  private async syncOnce(): Promise<void> {
    this.isSyncing = true;
    this.runsRead = 0;
    let failure: SyncFailure | null = null;
    let readable: boolean | undefined;
    try {
      if (await this.checkAccess()) readable = await this.readWorkouts();
    } catch (error) {
      failure = failureOf(error);
    }
    // After a rebuild the database is empty until the waiting sync has filled it.
    if (failure !== 'storage' || !this.flight.isSuperseded) await this.showStored(readable);
    runInAction(() => {
      // A sync that is already waiting has the last word.
      this.isSyncing = this.flight.isSuperseded;
      this.failure = this.isSyncing ? this.failure : failure;
      if (this.access === 'answered') this.finishedCount++;
    });
  }

  private async checkAccess(): Promise<boolean> {
    const { health } = this.dependencies;
    const promptIsDue = await health.needsPrompt();
    runInAction(() => (this.access = promptIsDue ? 'promptDue' : 'answered'));
    if (!promptIsDue) this.stopWatching ??= health.watchWorkouts(() => void this.sync());
    return !promptIsDue;
  }

  private async readWorkouts(): Promise<boolean> {
    const { details, workoutSync } = this.dependencies;
    if (this.resyncIsDue) {
      await details.markAllDue();
      await workoutSync.restart();
      runInAction(() => (this.resyncIsDue = false));
    }
    return workoutSync.sync((runsRead) => runInAction(() => (this.runsRead = runsRead)));
  }
}
