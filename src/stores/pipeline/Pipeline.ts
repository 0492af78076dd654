import { compareShallow, reaction } from 'mobx';
import type { StoredDetail } from '../../interfaces/details';
import type { Identified } from '../../interfaces/pipeline';
import type { Saving } from '../../interfaces/problems';
import type { Recording } from '../../interfaces/recording';
import type { Run } from '../../interfaces/run';
import { logFailure } from '../../modules/basics/failures/failureOf';
import { SingleFlight } from '../../modules/basics/tasks/singleFlight';
import { reachesFurtherBack } from '../../modules/pipeline/arrivals/arrivals';
import { OWN_KINDS } from '../../modules/pipeline/arrivals/inheritance';
import { loadDetail } from '../../modules/pipeline/pass/storedDetail';
import { EntryStages } from './EntryStages';
import type { PipelineParts } from './parts';
import { ReadStages, type OpenedRun } from './ReadStages';

/** Health stays closed for a moment after the phone is unlocked. */
const UNLOCK_DELAY_MS = 2000;

/**
 * Owns the order in which data comes in: sync, arrivals, the pass, matching, announcing. Each step finds its work in
 * what is stored, so whatever is cut short is made up for later.
 */
export class Pipeline {
  private readonly flight = new SingleFlight(() => this.fly());
  /** The daily figures share nothing with the runs, and must hold up none. */
  private readonly dailyFlight = new SingleFlight(() => this.reads.syncDaily());
  private readonly reads: ReadStages;
  private readonly entryStages: EntryStages;
  private readonly syncs: { readonly isResync: boolean; readonly resolve: () => void }[] = [];
  private readonly openings: { readonly run: Run; readonly resolve: (opened: OpenedRun) => void }[] = [];
  private hasChanges = false;
  private correctingCount = 0;
  /** Each sync may bring one notification. */
  private mayAnnounce = false;
  private isStopped = false;
  private stopWatching: (() => void) | null = null;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly parts: PipelineParts) {
    this.reads = new ReadStages(parts);
    this.entryStages = new EntryStages(parts);
    parts.cache.database.onReset(() => void this.requestSync());
  }

  /** Shows the stored runs without asking Health. */
  loadRuns(): Promise<void> {
    return this.reads.showStored({ withSummaries: false });
  }

  /** Follows what the later steps read, such as the visible runs after an unlock. Returns the function that ends all work. */
  follow(): () => void {
    const { unlock, recordings, summaries, entries } = this.parts;
    const inputs = () => [
      unlock.unlocked,
      recordings.winners,
      recordings.isHidden,
      summaries.records,
      ...OWN_KINDS.map((kind) => entries.byRun(kind)),
    ];
    const dispose = reaction(inputs, () => this.goOn(), { equals: compareShallow });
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
  async sync(isResync = false): Promise<void> {
    const { ports, sync } = this.parts;
    this.cancelRetry?.();
    await this.requestSync(isResync);
    if (sync.failure !== 'locked' || !ports.system.isForeground() || this.isStopped) return;
    this.cancelRetry?.();
    this.cancelRetry = ports.clock.after(UNLOCK_DELAY_MS, () => void this.requestSync());
  }

  /** The runner asks for it, so workouts that have failed are tried again too. */
  retry(): Promise<void> {
    this.reads.forgetFailures();
    return this.sync();
  }

  resyncAll(): Promise<void> {
    this.reads.forgetFailures();
    return this.sync(true);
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
  storedDetail(run: Identified): Promise<StoredDetail> {
    return loadDetail(this.parts.cache, run);
  }

  /** Has the summary follow without asking Health. The steps go on afterwards, and never see half of the change. */
  async correct(recording: Recording, save: () => Saving): Saving {
    this.correctingCount++;
    const failure = await save();
    if (!failure) await this.reads.summariseAgain(recording);
    this.correctingCount--;
    this.goOn();
    return failure;
  }

  /** The run cuts in between two runs of the pass. */
  open(run: Run): Promise<OpenedRun> {
    void this.flight.request();
    return new Promise((resolve) => this.openings.push({ run, resolve }));
  }

  private requestSync(isResync = false): Promise<void> {
    void this.flight.request();
    return new Promise((resolve) => this.syncs.push({ isResync, resolve }));
  }

  private goOn(): void {
    this.hasChanges = true;
    if (this.correctingCount === 0) void this.flight.request();
  }

  private readonly isWaiting = () => this.isStopped || this.syncs.length + this.openings.length > 0;

  /** It takes the pass on by one stretch, and flies again until that has ended, so that the tabs fill as it goes. */
  private async fly(): Promise<void> {
    const { cache, summaries } = this.parts;
    if (this.syncs.length > 0) await this.runSync();
    for (const { run, resolve } of this.openings.splice(0)) resolve(await this.reads.readOpened(run));
    if (!this.hasChanges) return;
    this.hasChanges = false;
    await this.entryStages.noteArrivals();
    if (this.isStopped) return;

    const hasRead = this.isWaiting() || (await this.reads.readStretch(this.isWaiting));
    if (!this.isWaiting()) await this.entryStages.match();
    if (hasRead || this.isWaiting()) return this.goOn();

    summaries.show({ progress: null });
    if (this.mayAnnounce && (await this.entryStages.announce())) this.mayAnnounce = false;
    await cache.database.emptyLog();
  }

  private async runSync(): Promise<void> {
    const { ports, sync, recordings } = this.parts;
    // The stored summaries show whether or not Health answers.
    await this.reads.showStored();
    const served = this.syncs.splice(0);
    const failure = await this.reads.sync(served.some(({ isResync }) => isResync));
    if (sync.access === 'answered' && !this.isStopped)
      this.stopWatching ??= ports.health.watchWorkouts(() => void this.sync());
    const isAnotherWaiting = this.syncs.length > 0;
    // After a rebuild the database is empty until the waiting sync has filled it.
    if (failure !== 'storage' || !isAnotherWaiting) await this.reads.showStored();
    this.hasChanges = true;
    this.mayAnnounce = !reachesFurtherBack(recordings);
    sync.finish(failure, isAnotherWaiting);
    for (const { resolve } of served) {
      if (isAnotherWaiting) this.syncs.push({ isResync: false, resolve });
      else resolve();
    }
    if (!isAnotherWaiting) void this.dailyFlight.request();
  }
}
