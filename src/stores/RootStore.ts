import { computed, makeObservable, observableRef, reaction, runInAction } from 'mobx';
import type { RunScope } from '../interfaces/analysis';
import type { Outline } from '../interfaces/details';
import type { Ports, SystemPort } from '../interfaces/ports';
import type { Run } from '../interfaces/run';
import { logFailure } from '../modules/basics/failures/failureOf';
import { SUMMARY_VERSION } from '../modules/oneRun/summary/summarise';
import { outlineOf } from '../modules/oneRun/tracks/outline';
import { Summariser } from '../modules/pipeline/pass/Summariser';
import { WorkoutSync } from '../modules/pipeline/sync/WorkoutSync';
import { DailyRepository } from '../modules/storage/cache/DailyRepository';
import { RUNS_FORMAT } from '../modules/storage/cache/format';
import { RunRepository } from '../modules/storage/cache/RunRepository';
import { SummaryRepository } from '../modules/storage/cache/SummaryRepository';
import { TrackGuard } from '../modules/storage/cache/TrackGuard';
import { Database } from '../modules/storage/database/Database';
import { EntriesRepository } from '../modules/storage/entries/EntriesRepository';
import { ENTRIES_FORMAT } from '../modules/storage/entries/format';
import { ArrivalsStore } from './ArrivalsStore';
import { BestsStore } from './BestsStore';
import { CalendarStore } from './CalendarStore';
import { DailyStore } from './DailyStore';
import { EntriesStore } from './EntriesStore';
import { FormStore } from './FormStore';
import { HabitsStore } from './HabitsStore';
import { MatchingStore } from './MatchingStore';
import { NoticeStore } from './NoticeStore';
import { NotificationsStore } from './NotificationsStore';
import { OverviewStore } from './OverviewStore';
import { PaceHeartStore } from './PaceHeartStore';
import { RoutesStore } from './RoutesStore';
import { RunDetailStore } from './RunDetailStore';
import { RunListStore } from './RunListStore';
import { RunsStore } from './RunsStore';
import { SettingsStore } from './SettingsStore';
import { ShoeFormStore } from './ShoeFormStore';
import { ShoesStore } from './ShoesStore';
import { SummaryStore } from './SummaryStore';
import { SyncStore } from './SyncStore';
import { UnlockStore } from './UnlockStore';

export class RootStore {
  readonly system: SystemPort;
  readonly notices = new NoticeStore();
  readonly calendar: CalendarStore;
  readonly settings: SettingsStore;
  readonly unlock: UnlockStore;
  readonly entries: EntriesStore;
  readonly runs: RunsStore;
  readonly sync: SyncStore;
  readonly summaries: SummaryStore;
  readonly daily: DailyStore;
  readonly overview: OverviewStore;
  readonly paceHeart: PaceHeartStore;
  readonly form: FormStore;
  readonly bests: BestsStore;
  readonly routes: RoutesStore;
  readonly habits: HabitsStore;
  readonly shoes: ShoesStore;
  readonly notifications: NotificationsStore;
  readonly logFailure = logFailure;

  private isLoaded = false;
  private readonly databases: Readonly<Record<'cache' | 'entries', Database>>;
  private readonly summariser: Summariser;
  private readonly arrivals: ArrivalsStore;
  private readonly matching: MatchingStore;
  private readonly catchingUp = new Set<Promise<unknown>>();
  private readonly disposers: (() => void)[] = [];

  constructor(ports: Ports) {
    const cache = new Database(ports.runsSql, RUNS_FORMAT);
    const entriesDatabase = new Database(ports.entriesSql, ENTRIES_FORMAT);
    this.databases = { cache, entries: entriesDatabase };
    const storedRuns = new RunRepository(cache);
    const workoutSync = new WorkoutSync(ports.health, storedRuns, ports.clock, ports.system);
    const summariser = new Summariser(ports, new SummaryRepository(cache, SUMMARY_VERSION), new TrackGuard(cache));
    this.summariser = summariser;
    this.system = ports.system;

    const calendar = (this.calendar = new CalendarStore(ports));
    const settings = (this.settings = new SettingsStore(ports.settings));
    const unlock = (this.unlock = new UnlockStore(ports, settings, this.notices));
    const entries = (this.entries = new EntriesStore(
      entriesDatabase,
      new EntriesRepository(entriesDatabase, ports.entriesSql),
    ));
    const runs = (this.runs = new RunsStore({ unlock, calendar, entries }));
    const sync = (this.sync = new SyncStore({
      ...ports,
      calendar,
      runs,
      storedRuns,
      workoutSync,
      markDue: async (kind) => {
        await summariser.markDue(kind);
        this.summaries.publish(true);
        if (kind === null) await this.daily.restart();
      },
    }));
    const alsoWanted = () => this.matching.lockedShapeGivers;
    const summaries = (this.summaries = new SummaryStore({
      ...ports,
      runs,
      sync,
      summariser,
      storedRuns,
      workoutSync,
      alsoWanted,
    }));
    const daily = (this.daily = new DailyStore({ ...ports, repository: new DailyRepository(cache), runs, sync }));
    const bests = (this.bests = new BestsStore({ runs, summaries, entries }));
    const routes = (this.routes = new RoutesStore({ runs, summaries, entries, bests }));
    this.overview = new OverviewStore(runs);
    this.paceHeart = new PaceHeartStore({ calendar, settings, runs, summaries });
    this.form = new FormStore({ calendar, runs, summaries, daily });
    this.habits = new HabitsStore(runs);
    this.shoes = new ShoesStore({ settings, runs, entries });
    this.arrivals = new ArrivalsStore(runs, entries);
    this.matching = new MatchingStore({ runs, summaries, summariser, entries, routes });
    this.notifications = new NotificationsStore({
      port: ports.notifications,
      settings,
      runs,
      sync,
      summaries,
      entries,
      bests,
    });

    cache.onReset(() => {
      summaries.forget();
      workoutSync.requestFullCheck();
      void sync.sync();
    });
    makeObservable<this, 'isLoaded'>(this, { isLoaded: observableRef, stage: computed });
  }

  /** Stored runs go on screen without waiting for Health. */
  get stage(): 'launching' | 'onboarding' | 'ready' {
    const { access, isConnecting, failure } = this.sync;
    if (!this.isLoaded) return 'launching';
    if (access === 'promptDue' || isConnecting) return 'onboarding';
    return access === 'unknown' && failure === null && this.runs.stored.length === 0 ? 'launching' : 'ready';
  }

  /** Resolves after the launch's sync. The pass goes on. */
  async start(): Promise<void> {
    await Promise.all([this.settings.load(), this.unlock.load(), this.entries.load(), this.sync.showStored()]);
    runInAction(() => (this.isLoaded = true));
    const wantedRuns = () => [this.sync.finishedCount, this.runs.visible, this.matching.lockedShapeGivers[0]?.id];
    this.disposers.push(
      this.calendar.follow(),
      this.unlock.listen(),
      this.notifications.listen(),
      this.system.onForeground(() => void this.refresh()),
      reaction(wantedRuns, () => this.catchUp(), {
        fireImmediately: true,
        equals: (a, b) => a.every((item, at) => item === b[at]),
      }),
      reaction(
        () => this.sync.finishedCount,
        () => void this.daily.sync(),
        { fireImmediately: true },
      ),
      reaction(
        () => this.summaries.signatureChanges,
        () => void this.matching.match(),
      ),
    );
    await this.refresh();
  }

  async stop(): Promise<void> {
    for (const dispose of this.disposers.splice(0)) dispose();
    this.summaries.stop();
    await this.idle();
    this.sync.stop();
    await Promise.all(Object.values(this.databases).map((database) => database.close()));
  }

  /** Resolves once no sync, and nothing that follows one, is under way. */
  async idle(): Promise<void> {
    const flights = [this.sync, this.summaries, this.daily, this.matching].map(({ flight }) => flight);
    while (this.catchingUp.size > 0 || flights.some(({ isBusy }) => isBusy)) {
      await Promise.all([...this.catchingUp, ...flights.map((flight) => flight.idle())]);
    }
  }

  openRun(runId: string): RunDetailStore {
    const { runs, settings, sync, summaries, summariser } = this;
    return new RunDetailStore(runId, { runs, settings, sync, summaries, summariser });
  }

  listRuns(scope: RunScope = {}): RunListStore {
    return new RunListStore(this.runs, scope);
  }

  editShoe(shoeId?: number): ShoeFormStore {
    return new ShoeFormStore(this.shoes, this.shoes.find(shoeId));
  }

  /** From the stored track alone. Never rejects. */
  outlineOf(run: Run): Promise<Outline | null> {
    return this.summariser.stored(run, 'track').then(
      ({ track }) => outlineOf(track, run),
      (error: unknown) => (logFailure('loading a track', error), null),
    );
  }

  private refresh(): Promise<void> {
    this.calendar.update();
    void this.unlock.checkEntitlement();
    void this.notifications.checkPermission();
    return this.sync.sync();
  }

  /** All that follows a change of the visible runs. No step rejects. */
  private catchUp(): void {
    const steps = async () => {
      await this.arrivals.note();
      await this.summaries.pass();
      await this.matching.match();
      await this.notifications.announce();
      await this.databases.cache.emptyLog();
    };
    const work: Promise<unknown> = steps().finally(() => this.catchingUp.delete(work));
    this.catchingUp.add(work);
  }
}
