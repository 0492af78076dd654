import type { RunScope } from '../interfaces/analysis';
import type { Ports, SystemPort } from '../interfaces/ports';
import type { Recording } from '../interfaces/recording';
import type { Run } from '../interfaces/run';
import { logFailure } from '../modules/basics/failures/failureOf';
import { openCache } from '../modules/storage/cache/openCache';
import { Database } from '../modules/storage/database/Database';
import { EntriesRepository } from '../modules/storage/entries/EntriesRepository';
import { entriesFormat } from '../modules/storage/entries/format';
import { BestsStore } from './analysis/BestsStore';
import { ComparisonsStore } from './analysis/ComparisonsStore';
import { FitnessStore } from './analysis/FitnessStore';
import { ReviewStore } from './analysis/ReviewStore';
import { TakeawaysStore } from './analysis/TakeawaysStore';
import { ZonesStore } from './analysis/ZonesStore';
import { DistanceDraftStore } from './drafts/DistanceDraftStore';
import { RaceDraftStore } from './drafts/RaceDraftStore';
import { RunDraftStore } from './drafts/RunDraftStore';
import { ShoeDraftStore } from './drafts/ShoeDraftStore';
import { TrimStore } from './drafts/TrimStore';
import { CorrectionsStore } from './entries/CorrectionsStore';
import { EntriesStore } from './entries/EntriesStore';
import { GoalsStore } from './entries/GoalsStore';
import { LabelsStore } from './entries/LabelsStore';
import { RaceStore } from './entries/RaceStore';
import { RoutesStore } from './entries/RoutesStore';
import { ShoesStore } from './entries/ShoesStore';
import { CoverageStore } from './history/CoverageStore';
import { DailyStore } from './history/DailyStore';
import { RecordingsStore } from './history/RecordingsStore';
import { RunsStore } from './history/RunsStore';
import { SummaryStore } from './history/SummaryStore';
import { SyncStore } from './history/SyncStore';
import { CalendarStore } from './phone/CalendarStore';
import { NoticeStore } from './phone/NoticeStore';
import { NotificationsStore } from './phone/NotificationsStore';
import { SettingsStore } from './phone/SettingsStore';
import { UnlockStore } from './phone/UnlockStore';
import { Pipeline } from './pipeline/Pipeline';
import { FormTabStore } from './screens/FormTabStore';
import { HabitsStore } from './screens/HabitsStore';
import { OverviewStore } from './screens/OverviewStore';
import { PaceHeartStore } from './screens/PaceHeartStore';
import { RunDetailStore } from './screens/RunDetailStore';
import { RunListStore } from './screens/RunListStore';

/** Wires the stores to each other and to the ports. */
export class RootStore {
  readonly system: SystemPort;
  readonly notices: NoticeStore;
  readonly calendar: CalendarStore;
  readonly settings: SettingsStore;
  readonly unlock: UnlockStore;
  readonly entries: EntriesStore;
  readonly recordings: RecordingsStore;
  readonly runs: RunsStore;
  readonly sync: SyncStore;
  readonly summaries: SummaryStore;
  readonly coverage: CoverageStore;
  readonly daily: DailyStore;
  readonly zones: ZonesStore;
  readonly fitness: FitnessStore;
  readonly overview: OverviewStore;
  readonly takeaways: TakeawaysStore;
  readonly paceHeart: PaceHeartStore;
  readonly form: FormTabStore;
  readonly bests: BestsStore;
  readonly routes: RoutesStore;
  readonly comparisons: ComparisonsStore;
  readonly habits: HabitsStore;
  readonly shoes: ShoesStore;
  readonly goals: GoalsStore;
  readonly race: RaceStore;
  readonly review: ReviewStore;
  readonly labels: LabelsStore;
  readonly notifications: NotificationsStore;
  readonly pipeline: Pipeline;
  readonly corrections: CorrectionsStore;
  readonly logFailure = logFailure;

  private readonly databases: readonly Database[];
  private readonly disposers: (() => void)[] = [];

  constructor(ports: Ports) {
    const cache = openCache(ports.runsSql, ports.clock);
    const entriesDatabase = new Database(
      ports.entriesSql,
      entriesFormat(() => cache.runs.days()),
    );
    this.databases = [cache.database, entriesDatabase];
    this.system = ports.system;
    this.notices = new NoticeStore(ports.clock);

    const calendar = (this.calendar = new CalendarStore(ports));
    const settings = (this.settings = new SettingsStore(ports.settings));
    const unlock = (this.unlock = new UnlockStore(ports, settings, this.notices));
    const entries = (this.entries = new EntriesStore(
      entriesDatabase,
      new EntriesRepository(entriesDatabase, ports.entriesSql),
    ));
    const summaries = (this.summaries = new SummaryStore());
    const recordings = (this.recordings = new RecordingsStore({ calendar, entries, summaries }));
    const runs = (this.runs = new RunsStore({ unlock, calendar, recordings, summaries }));
    const sync = (this.sync = new SyncStore(recordings));
    const coverage = (this.coverage = new CoverageStore(runs, summaries, sync));
    const daily = (this.daily = new DailyStore(runs));
    const bests = (this.bests = new BestsStore({ runs, coverage }));
    const routes = (this.routes = new RoutesStore({ recordings, runs, summaries, entries, cache }));
    this.comparisons = new ComparisonsStore({ runs, bests, routes });
    const notifications = (this.notifications = new NotificationsStore({
      port: ports.notifications,
      settings,
      coverage,
    }));
    const zones = (this.zones = new ZonesStore({ settings, runs, daily }));
    const fitness = (this.fitness = new FitnessStore({ runs }));
    const labels = (this.labels = new LabelsStore(recordings, entries));
    const race = (this.race = new RaceStore({ runs, bests, entries, labels }));
    this.overview = new OverviewStore(runs);
    this.takeaways = new TakeawaysStore({ runs, coverage, fitness, bests, race });
    this.paceHeart = new PaceHeartStore({
      coverage,
      settings,
      runs,
      fitness,
      zones,
      takeaways: this.takeaways,
    });
    this.form = new FormTabStore({ coverage, settings, runs, daily });
    this.review = new ReviewStore({ runs, coverage, bests, routes, fitness });
    this.habits = new HabitsStore(runs);
    this.shoes = new ShoesStore({ settings, recordings, runs, entries });
    this.goals = new GoalsStore({ settings, runs, entries });
    this.pipeline = new Pipeline({
      ports,
      cache,
      calendar,
      entries,
      unlock,
      recordings,
      runs,
      sync,
      summaries,
      daily,
      routes,
      race,
      notifications,
    });
    this.corrections = new CorrectionsStore({ recordings, entries, pipeline: this.pipeline });
  }

  get stage(): SyncStore['stage'] {
    return this.sync.stage;
  }

  /** Resolves after the launch's sync. The pass goes on. */
  async start(): Promise<void> {
    await Promise.all([this.settings.load(), this.unlock.load(), this.entries.load(), this.pipeline.loadRuns()]);
    this.sync.show({ hasLaunched: true });
    this.disposers.push(
      this.calendar.follow(),
      this.unlock.listen(),
      this.notifications.listen(),
      this.pipeline.follow(),
      this.system.onForeground(() => void this.refresh()),
    );
    await this.refresh();
  }

  async stop(): Promise<void> {
    for (const dispose of this.disposers.splice(0)) dispose();
    await this.idle();
    await Promise.all(this.databases.map((database) => database.close()));
  }

  idle(): Promise<void> {
    return this.pipeline.idle();
  }

  openRun(runId: string): RunDetailStore {
    return new RunDetailStore(runId, this);
  }

  listRuns(scope: RunScope = {}): RunListStore {
    return new RunListStore(this, scope);
  }

  editRun(run: Run): RunDraftStore {
    return new RunDraftStore(this, run);
  }

  addDistance(recording: Recording): DistanceDraftStore {
    return new DistanceDraftStore(this, recording);
  }

  async trimRun(run: Run): Promise<TrimStore> {
    return new TrimStore(this.corrections, run, await this.pipeline.storedDetail(run));
  }

  editRace(isNew = false): RaceDraftStore {
    return new RaceDraftStore(this, isNew ? null : this.race.next);
  }

  editShoe(shoeId?: number): ShoeDraftStore {
    return new ShoeDraftStore(this.shoes, this.shoes.find(shoeId));
  }

  private refresh(): Promise<void> {
    this.calendar.update();
    void this.unlock.checkEntitlement();
    void this.notifications.checkPermission();
    return this.pipeline.sync();
  }
}
