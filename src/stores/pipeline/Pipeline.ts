import { reaction } from 'mobx';
import type { StoredDetail } from '../../interfaces/details';
import type { Failure } from '../../interfaces/health';
import type { Run } from '../../interfaces/run';
import { logFailure } from '../../modules/basics/failures/failureOf';
import { SingleFlight } from '../../modules/basics/tasks/singleFlight';
import { Pass } from '../../modules/pipeline/pass/Pass';
import { RunReader } from '../../modules/pipeline/pass/RunReader';
import { supportingRuns } from '../../modules/pipeline/pass/supportingRuns';
import { readTimesOf } from '../../modules/pipeline/readTimes';
import { EntryStages } from './EntryStages';
import type { PipelineParts } from './parts';
import { SyncStage } from './SyncStage';

/** Health stays closed for a moment after the phone is unlocked. */
const UNLOCK_DELAY_MS = 2000;

/** About how often the charts redraw during one pass, however many runs it has. */
const REDRAWS_PER_PASS = 20;

/** Each redraw is followed by a save of the matches, which waits for the disk. */
const LEAST_RUNS_PER_REDRAW = 100;

/**
 * Owns the order in which data comes in: sync, arrivals, the pass, matching, announcing. Each step finds its work in
 * what is stored, so a flight that is cut short is made up for by the next.
 */
export class Pipeline {
  private readonly flight = new SingleFlight(() => this.fly());
  /** Beside the runs, as the daily figures must hold up none. */
  private readonly dailyFlight = new SingleFlight(() => this.syncStage.syncDaily());
  private readonly syncStage: SyncStage;
  private readonly entryStages: EntryStages;
  private readonly reader: RunReader;
  private syncIsDue = false;
  private readonly awaitingSync: (() => void)[] = [];
  private isStopped = false;
  private stopWatching: (() => void) | null = null;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly parts: PipelineParts) {
    this.syncStage = new SyncStage(parts);
    this.entryStages = new EntryStages(parts);
    this.reader = new RunReader(parts.ports, parts.cache);
    parts.cache.database.onReset(() => void this.requestSync());
  }

  /** Shows the stored runs without asking Health. */
  showStored(): Promise<void> {
    return this.syncStage.showStored();
  }

  /** Follows the visible runs, as after an unlock. Returns the function that ends all work. */
  follow(): () => void {
    const dispose = reaction(
      () => this.parts.runs.visible,
      () => void this.flight.request(),
    );
    void this.dailyFlight.request();
    return () => {
      this.isStopped = true;
      dispose();
      this.stopWatching?.();
      this.cancelRetry?.();
    };
  }

  /** Resolves once nothing is under way. */
  async idle(): Promise<void> {
    while (this.flight.isBusy || this.dailyFlight.isBusy)
      await Promise.all([this.flight.idle(), this.dailyFlight.idle()]);
  }

  /** Resolves when the sync has ended, and the other steps go on. Never rejects: a failure is shown in the store. */
  async sync(): Promise<void> {
    const { ports, sync } = this.parts;
    this.cancelRetry?.();
    await this.requestSync();
    if (sync.failure !== 'locked' || !ports.system.isForeground() || this.isStopped) return;
    this.cancelRetry?.();
    this.cancelRetry = ports.clock.after(UNLOCK_DELAY_MS, () => void this.requestSync());
  }

  resyncAll(): Promise<void> {
    this.syncStage.requestResync();
    return this.sync();
  }

  /** Shows the system's prompt, then runs the first sync. */
  async connect(): Promise<void> {
    const { ports, sync } = this.parts;
    if (sync.isConnecting) return;
    sync.show({ isConnecting: true });
    try {
      await ports.health.requestAccess();
      await this.sync();
    } catch (error) {
      sync.show({ failure: logFailure('asking for access to Health', error) });
    }
    sync.show({ isConnecting: false });
  }

  /** Shows the system's prompt for the daily figures, and reads them. */
  async connectDaily(): Promise<void> {
    try {
      await this.parts.ports.health.requestAccess();
      await this.dailyFlight.request();
    } catch (error) {
      this.parts.daily.finish(logFailure('asking for the daily figures', error));
    }
  }

  /** Without asking Health. */
  storedDetail(run: Run): Promise<StoredDetail> {
    return this.reader.summariser.stored(run);
  }

  /** Reads an opened run between two runs of the pass, also one that was given up. */
  async open(run: Run): Promise<StoredDetail> {
    const { runs, summaries } = this.parts;
    const trackOf = () => JSON.stringify(summaries.of(run)?.signature);
    const trackBefore = trackOf();
    try {
      if (!run.hasTotal && !this.reader.wasOpened(run)) await this.syncStage.renewDistance(run);
      return await this.reader.open(runs.countedFor(run.id) ?? run);
    } finally {
      await this.showStored();
      if (trackOf() !== trackBefore) void this.flight.request();
    }
  }

  private get mustYield(): boolean {
    return this.isStopped || this.flight.isSuperseded;
  }

  private requestSync(): Promise<void> {
    this.syncIsDue = true;
    void this.flight.request();
    return new Promise((resolve) => this.awaitingSync.push(resolve));
  }

  private async fly(): Promise<void> {
    const { cache, summaries } = this.parts;
    await this.loadSummaries();
    if (this.syncIsDue) await this.syncOnce();
    await this.entryStages.noteArrivals();
    if (this.mustYield) return;

    const failure = await this.runPass();
    await this.showStored();
    if (this.mustYield) return;
    await this.entryStages.match();
    summaries.showProgress(0);
    summaries.showFailure(failure);

    await this.entryStages.announce();
    await cache.database.emptyLog();
  }

  /** The stored summaries show whether or not Health answers. A failure shows again in the pass. */
  private async loadSummaries(): Promise<void> {
    await this.reader.load().catch((error: unknown) => logFailure('loading the summaries', error));
    this.parts.summaries.publish();
  }

  private async syncOnce(): Promise<void> {
    const { ports, sync } = this.parts;
    this.syncIsDue = false;
    const failure = await this.syncStage.syncRuns();
    if (sync.access === 'answered' && !this.isStopped)
      this.stopWatching ??= ports.health.watchWorkouts(() => void this.sync());
    // After a rebuild the database is empty until the waiting sync has filled it.
    if (failure !== 'storage' || !this.syncIsDue) await this.showStored();
    this.reader.noteSync();
    this.entryStages.noteSync();
    sync.finish(failure, this.syncIsDue);
    if (this.syncIsDue) return;
    void this.dailyFlight.request();
    for (const resolve of this.awaitingSync.splice(0)) resolve();
  }

  /** The visible runs, then those that they rest on, then the locked summaries of another version. */
  private async runPass(): Promise<Failure | null> {
    const { ports, cache, runs, entries, routes, summaries } = this.parts;
    const supporting = () => supportingRuns({ runs, entries, grounds: routes.grounds, readings: summaries });
    try {
      await this.reader.load();
      const pass = new Pass(
        this.reader,
        cache,
        await readTimesOf(cache, ports.clock),
        this.syncStage.isHealthAnswering,
      );
      while (!this.mustYield && pass.plan(runs.visible)) await this.workOff(pass, true);
      while (!this.mustYield && pass.plan(supporting())) await this.workOff(pass, false);
      if (!this.mustYield && pass.planRemakes(runs.recordings)) await this.workOff(pass, false);
      pass.end();
      return null;
    } catch (error) {
      return logFailure('summarising runs', error);
    }
  }

  /** Now and then it shows what has been read, and matches it, so that a long pass fills the tabs as it goes. */
  private async workOff(pass: Pass, showsProgress: boolean): Promise<void> {
    const { summaries } = this.parts;
    const total = pass.queued;
    const runsPerRedraw = Math.max(LEAST_RUNS_PER_REDRAW, total / REDRAWS_PER_PASS);
    for (let shown = 0; pass.queued > 0 && !this.mustYield;) {
      if (showsProgress) summaries.showProgress(pass.unsummarised.size);
      await pass.nextBatch(() => this.mustYield);
      const done = total - pass.queued;
      // More often at first, as the newest runs are the ones on screen.
      if (pass.queued === 0 || done - shown < Math.min(shown, runsPerRedraw)) continue;
      shown = done;
      await this.showStored();
      await this.entryStages.match();
    }
  }
}
