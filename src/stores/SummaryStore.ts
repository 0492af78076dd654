import { computed, createAtom, makeObservable, observableRef, runInAction, transaction } from 'mobx';
import type { StoredDetail } from '../interfaces/details';
import type { Failure } from '../interfaces/health';
import type { Clock } from '../interfaces/ports';
import type { Run } from '../interfaces/run';
import type { Summary, SummaryRecord } from '../interfaces/summary';
import { logFailure } from '../modules/basics/failures/failureOf';
import { readEach } from '../modules/basics/failures/readEach';
import { SingleFlight } from '../modules/basics/tasks/singleFlight';
import { fingerprintOf } from '../modules/oneRun/summary/summarise';
import { isDue } from '../modules/oneRun/workout/rereading';
import type { ReadMode, Summariser } from '../modules/pipeline/pass/Summariser';
import { hasOnlyStrays } from '../modules/pipeline/sync/settleRun';
import type { WorkoutSync } from '../modules/pipeline/sync/WorkoutSync';
import type { RunRepository } from '../modules/storage/cache/RunRepository';
import type { RunsStore } from './RunsStore';
import type { SyncStore } from './SyncStore';

/** About how often the charts redraw during one pass, however many runs it has. */
const REDRAWS_PER_PASS = 20;

interface Dependencies {
  readonly clock: Clock;
  readonly runs: RunsStore;
  readonly sync: SyncStore;
  readonly summariser: Summariser;
  readonly storedRuns: RunRepository;
  readonly workoutSync: WorkoutSync;
  /** Locked runs that something visible depends on. */
  readonly alsoWanted: () => readonly Run[];
}

/** The summaries, and the pass that makes them: each visible run once, newest first. */
export class SummaryStore {
  progress: { readonly done: number; readonly total: number } | null = null;
  failure: Failure | null = null;
  isLoaded = false;
  /** Grows when a signature arrives, changes or goes. */
  signatureChanges = 0;
  /** Runs whose last read failed. They go last, so that they hold up no other. */
  readonly failedIds = new Set<string>();
  readonly flight = new SingleFlight(() => this.passOnce());

  private readonly changes = createAtom('summaries');
  private unpublished = { records: 0, signatures: false };
  private readonly readInFullIds = new Set<string>();
  /** The sync after which each run was last read. */
  private readonly readInSync = new Map<string, number>();
  private isStopped = false;

  constructor(private readonly dependencies: Dependencies) {
    makeObservable(this, {
      progress: observableRef,
      failure: observableRef,
      isLoaded: observableRef,
      signatureChanges: observableRef,
      isComplete: computed,
    });
  }

  /** Until every visible run is summarised, a figure that needs samples holds only "so far". */
  get isComplete(): boolean {
    const records = this.records;
    return this.isLoaded && this.dependencies.runs.visible.every(({ id }) => isSummarised(records.get(id)));
  }

  get records(): ReadonlyMap<string, SummaryRecord> {
    this.changes.reportObserved();
    return this.dependencies.summariser.records;
  }

  of(run: Run): Summary | null {
    return this.records.get(run.id)?.summary ?? null;
  }

  /** Until a run is summarised, its workout's statistic stands in. */
  avgHrOf(run: Run): number | null {
    const summary = this.of(run);
    return summary ? summary.avgHr : run.avgHr;
  }

  /** Loads, then summarises what is missing or out of date. Never rejects. */
  pass(): Promise<void> {
    return this.flight.request();
  }

  /** Reads an opened run ahead of the pass: all of it once per launch, and later only what it lacks. */
  async open(run: Run): Promise<StoredDetail> {
    const { runs, sync, workoutSync } = this.dependencies;
    if (!this.isLoaded) await this.load();
    const isFirst = !this.readInFullIds.has(run.id);
    if (isFirst && !run.hasTotal) await workoutSync.renewDistance(run).then(() => sync.showStored());
    try {
      return await this.read(runs.countedFor(run.id) ?? run, isFirst ? 'opened' : 'unfinished');
    } finally {
      this.publish();
    }
  }

  /** After the database was rebuilt. */
  forget(): void {
    this.dependencies.summariser.records.clear();
    this.readInFullIds.clear();
    this.publish(true);
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Lets the stores that read the summaries see what has changed. */
  publish(always = false): void {
    const { records, signatures } = this.unpublished;
    if (records === 0 && !always) return;
    this.unpublished = { records: 0, signatures: false };
    transaction(() => {
      this.changes.reportChanged();
      if (signatures || always) runInAction(() => this.signatureChanges++);
    });
  }

  private async load(): Promise<void> {
    await this.dependencies.summariser.loadRecords();
    runInAction(() => {
      this.isLoaded = true;
      this.publish(true);
    });
  }

  private async passOnce(): Promise<void> {
    const { runs, sync, summariser, alsoWanted } = this.dependencies;
    let failure: Failure | null = null;
    try {
      if (!this.isLoaded) await this.load();
      const wanted = [...runs.visible, ...alsoWanted()];
      const stale = wanted.filter((run) => isStale(run, summariser.records.get(run.id)));
      await this.sweep(stale, (run) => this.noteChange(run, () => summariser.remake(run)));
      if (sync.access === 'answered' && sync.finishedCount > 0) await this.readWanted(wanted);
    } catch (error) {
      failure = logFailure('summarising runs', error);
    }
    runInAction(() => {
      this.publish();
      this.failure = failure;
      if (!this.flight.isSuperseded) this.progress = null;
    });
  }

  private readWanted(wanted: readonly Run[]): Promise<void> {
    const { clock, sync, summariser } = this.dependencies;
    const modeOf = ({ id }: Run): ReadMode | null => {
      const record = summariser.records.get(id);
      const isNewSync = this.readInSync.get(id) !== sync.finishedCount;
      if (record && isNewSync && isDue(record.nextReadMs, clock.nowMs())) return 'scheduled';
      const state = record?.state ?? 'due';
      return state === 'due' || (state === 'thin' && isNewSync && summariser.hasBudget) ? 'unfinished' : null;
    };
    const work = wanted.filter(modeOf);
    const turnOf = ({ id }: Run) => (this.failedIds.has(id) ? 2 : summariser.records.get(id)?.state === 'thin' ? 1 : 0);
    const inTurn = [0, 1, 2].flatMap((turn) => work.filter((run) => turnOf(run) === turn));
    return this.sweep(inTurn, async (run) => {
      // It may have been opened meanwhile, or the budget used up.
      const mode = modeOf(run);
      if (mode) await this.read(run, mode);
    });
  }

  private async sweep(work: readonly Run[], visit: (run: Run) => Promise<void>): Promise<void> {
    const { runs, summariser } = this.dependencies;
    const isOpen = (run: Run) => runs.isVisible(run) && !isSummarised(summariser.records.get(run.id));
    const total = runs.visible.length;
    let done = work.length > 0 ? total - runs.visible.filter(isOpen).length : total;
    let visited = 0;
    await readEach(work, async (run) => {
      if (this.isStopped || this.flight.isSuperseded) return;
      // A second look at a summarised run is taken quietly.
      const progress = isOpen(run) ? { done: done++, total } : null;
      if (progress || done === total) runInAction(() => (this.progress = progress));
      await visit(run);
      // Soon at first, as the newest runs are the ones on screen.
      if (this.unpublished.records >= Math.min(work.length / REDRAWS_PER_PASS, 5 + visited++ / 2)) this.publish();
    });
  }

  private async read(run: Run, mode: ReadMode): Promise<StoredDetail> {
    const { storedRuns, summariser, sync } = this.dependencies;
    const isWhole = mode !== 'unfinished' || !summariser.records.has(run.id);
    const syncCount = sync.finishedCount;
    this.failedIds.add(run.id);
    const detail = await this.noteChange(run, () => summariser.read(run, mode));
    this.failedIds.delete(run.id);
    const record = summariser.records.get(run.id);
    if (isWhole || record?.state === 'thin') this.readInSync.set(run.id, syncCount);
    if (mode === 'opened') this.readInFullIds.add(run.id);
    if (record?.summary?.avgHr === null && hasOnlyStrays(run, detail)) {
      await storedRuns.revise([{ ...run, hasOwnHr: false, avgHr: null }]);
      await sync.showStored();
    }
    return detail;
  }

  private async noteChange<T>(run: Run, work: () => Promise<T>): Promise<T> {
    const { records } = this.dependencies.summariser;
    const signatureOf = (record?: SummaryRecord) => JSON.stringify(record?.summary?.signature);
    const before = records.get(run.id);
    try {
      return await work();
    } finally {
      const after = records.get(run.id);
      if (after !== before) this.unpublished.records++;
      if (after !== before && signatureOf(after) !== signatureOf(before)) this.unpublished.signatures = true;
    }
  }
}

const isSummarised = (record: SummaryRecord | undefined) => Boolean(record?.summary) && record?.state !== 'due';

const isStale = (run: Run, record: SummaryRecord | undefined) =>
  record !== undefined && (record.summary === null || record.runFingerprint !== fingerprintOf(run));
