import { computed, makeObservable, observableRef, reaction, runInAction } from 'mobx';
import type { Ports, SystemPort } from '../interfaces/ports';
import { Database } from '../modules/database/Database';
import { DetailRepository } from '../modules/database/DetailRepository';
import { RunRepository } from '../modules/database/RunRepository';
import { DetailSync } from '../modules/details/DetailSync';
import { WorkoutSync } from '../modules/sync/WorkoutSync';
import { HeartRateStore } from './HeartRateStore';
import { OverviewStore } from './OverviewStore';
import { PaceStore } from './PaceStore';
import { RunDetailStore } from './RunDetailStore';
import { RunsStore } from './RunsStore';
import { SettingsStore } from './SettingsStore';
import { SyncStore } from './SyncStore';
import { UnlockStore } from './UnlockStore';

export class RootStore {
  readonly system: SystemPort;
  readonly settings: SettingsStore;
  readonly unlock: UnlockStore;
  readonly runs: RunsStore;
  readonly sync: SyncStore;
  readonly overview: OverviewStore;
  readonly pace: PaceStore;
  readonly heartRate: HeartRateStore;

  private isLoaded = false;
  private readonly database: Database;
  private readonly details: DetailRepository;
  private readonly detailSync: DetailSync;
  private readonly disposers: (() => void)[] = [];

  constructor(ports: Ports) {
    this.database = new Database(ports.sql);
    this.details = new DetailRepository(this.database);
    this.detailSync = new DetailSync(ports, this.details);
    const storedRuns = new RunRepository(this.database);
    const workoutSync = new WorkoutSync(ports.health, storedRuns, ports.clock);

    this.system = ports.system;
    this.settings = new SettingsStore(ports.settings);
    this.unlock = new UnlockStore(ports);
    this.runs = new RunsStore(this.unlock);
    this.sync = new SyncStore({ ...ports, runs: this.runs, storedRuns, details: this.details, workoutSync });
    this.overview = new OverviewStore(this.runs, this.settings, ports.clock);
    this.pace = new PaceStore(this.runs);
    this.heartRate = new HeartRateStore(this.runs, this.settings, this.details, this.detailSync);

    this.database.onReset(() => {
      workoutSync.requestFullCheck();
      void this.sync.sync();
    });
    makeObservable<this, 'isLoaded'>(this, { isLoaded: observableRef, stage: computed });
  }

  /** Stored runs go on screen without waiting for Health. */
  get stage(): 'launching' | 'onboarding' | 'ready' {
    const { access, isConnecting, failure } = this.sync;
    if (!this.isLoaded) return 'launching';
    if (access === 'promptDue' || isConnecting) return 'onboarding';
    return access === 'unknown' && failure === null && this.runs.counted.length === 0 ? 'launching' : 'ready';
  }

  /** Resolves after the launch's sync. Heart rate goes on filling in. */
  async start(): Promise<void> {
    await Promise.all([this.settings.load(), this.unlock.load(), this.sync.showStored()]);
    runInAction(() => (this.isLoaded = true));
    this.disposers.push(
      this.unlock.listen(),
      this.system.onForeground(() => void this.refresh()),
      reaction(
        () => [this.sync.finishedCount, this.unlock.unlocked],
        () => this.afterRunsChanged(),
      ),
    );
    // After Overview is up, as only the other screens need it. A failure shows again when heart rate fills in.
    await Promise.all([this.heartRate.load().catch(() => undefined), this.refresh()]);
  }

  async stop(): Promise<void> {
    for (const dispose of this.disposers.splice(0)) dispose();
    await Promise.all([this.sync.stop(), this.heartRate.stop()]);
    await this.database.close();
  }

  /** Resolves once no sync and no heart rate read is under way. */
  async idle(): Promise<void> {
    do {
      await this.sync.idle();
      await this.heartRate.idle();
    } while (this.sync.isSyncing);
  }

  openRun(runId: string): RunDetailStore {
    const { runs, settings, heartRate, details, detailSync } = this;
    return new RunDetailStore(runId, { runs, settings, heartRate, details, detailSync });
  }

  private refresh(): Promise<void> {
    void this.unlock.checkEntitlement();
    return this.sync.sync();
  }

  private afterRunsChanged(): void {
    this.overview.updateToday();
    if (this.sync.access === 'answered') void this.heartRate.fill();
  }
}
