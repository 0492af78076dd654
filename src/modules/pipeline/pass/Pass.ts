import { partition } from 'ramda';
import type { Failure } from '../../../interfaces/health';
import type { Run } from '../../../interfaces/run';
import type { SummaryRecord } from '../../../interfaces/summary';
import { Attempts } from '../../basics/failures/readEach';
import { asRecorded } from '../../oneRun/corrections/correctedRun';
import { isWaitOver, isYoung, readTimesOf, type ReadTimes } from '../schedule';
import type { Sources } from '../sources';
import { fingerprintOf } from './fingerprint';
import { hasSampleBudget, readRun, type Job, type Reading } from './readRun';
import type { ReadScope } from './readScopes';
import { saveReadings, summariseReading, type SummarisedRun } from './saveReadings';

const MOST_RUNS_IN_A_BATCH = 32;

/** A batch holds its runs' samples until it is saved. */
const MOST_HOURS_IN_A_BATCH = 24;

/** The third step, from one sync to the next: it reads and summarises the runs that need it, each once. */
export class Pass {
  private readonly attempts = new Attempts();
  private readonly askedIds = new Set<string>();
  private readonly remade = new Set<Run>();

  constructor(
    private readonly sources: Sources,
    private readonly isHealthAnswering: boolean,
  ) {}

  /** Why it asks Health no more. */
  get stoppedBy(): Failure | null {
    return this.attempts.stoppedBy;
  }

  get doneCount(): number {
    return this.askedIds.size + this.remade.size;
  }

  /** In the runs' order, but those that already serve go last. Without `mayAsk`, only what needs no Health. */
  async plan(runs: readonly Run[], mayAsk = true): Promise<Job[]> {
    const { cache, clock } = this.sources;
    if (this.stoppedBy === 'storage') return [];
    const times = await readTimesOf(cache, clock);
    const jobs: Job[] = [];
    for (const run of runs.map(asRecorded)) {
      const record = cache.summaries.recordOf(run.id);
      const scope = mayAsk ? this.dueScope(run, record, times) : null;
      if (scope) jobs.push({ run, scope });
      else if (isStale(record, run) && !this.remade.has(run)) jobs.push({ run, scope: 'stored' });
    }
    return partition(({ run }) => cache.summaries.recordOf(run.id)?.state !== 'provisional', jobs).flat();
  }

  /** Does the first of the jobs, saves them as one, and resolves to them. It ends early once someone `isWaiting`. */
  async readBatch(jobs: readonly Job[], isWaiting: () => boolean): Promise<Reading[]> {
    const { cache, clock, system, failedReads } = this.sources;
    await cache.trackGuard.load();
    const batch = this.firstBatchOf(jobs);
    const times = await readTimesOf(cache, clock);
    const isGuarded = system.isForeground();
    const guardedIds = batch.filter(({ scope }) => isGuarded && scope !== 'stored').map(({ run }) => run.id);
    const readings: Reading[] = [];
    const summarised: SummarisedRun[] = [];
    await cache.trackGuard.around(guardedIds, async () => {
      for (const job of batch) {
        if (job.scope === 'stored') this.remade.add(job.run);
        else this.askedIds.add(job.run.id);
        const reading = await readRun(job, isGuarded, this.sources);
        readings.push(reading);
        if (job.scope !== 'opened') this.attempts.note(reading.failure);
        const hasNews = reading.failure === null || reading.changed.length > 0;
        // A fault in our own analysis costs only its run.
        if (hasNews)
          await failedReads.attempt(job.run.id, async () => summarised.push(summariseReading(reading, cache, times)));
        if (this.stoppedBy || isWaiting()) return;
      }
    });
    await saveReadings(summarised, cache);
    return readings;
  }

  /** The cache has failed, as on a full disk, and would for every run. */
  stop(): void {
    this.attempts.note('storage');
  }

  private dueScope(run: Run, record: SummaryRecord | undefined, times: ReadTimes): ReadScope | null {
    const { sources } = this;
    if (!this.isHealthAnswering || this.stoppedBy) return null;
    if (this.askedIds.has(run.id) || sources.failedReads.byRun.has(run.id)) return null;
    if (!record || isYoung(run, times)) return 'everything';
    if (record.lackingAtMs !== null && isWaitOver(run, record.lackingAtMs, times)) return 'lacking';
    const isUnfinished = record.state === 'due' || (record.state === 'provisional' && hasSampleBudget(sources));
    return isUnfinished ? 'unfinished' : null;
  }

  /** A run whose track may have ended the app is read alone. */
  private firstBatchOf(jobs: readonly Job[]): Job[] {
    const isSuspect = ({ run }: Job) => this.sources.cache.trackGuard.isSuspect(run.id);
    const batch = [jobs[0]];
    let hours = jobs[0].run.durationSec / 3600;
    for (const job of isSuspect(jobs[0]) ? [] : jobs.slice(1, MOST_RUNS_IN_A_BATCH)) {
      hours += job.run.durationSec / 3600;
      if (isSuspect(job) || hours > MOST_HOURS_IN_A_BATCH) break;
      batch.push(job);
    }
    return batch;
  }
}

export const isStale = (record: SummaryRecord | undefined, run: Run) =>
  record !== undefined && (record.summary === null || record.runFingerprint !== fingerprintOf(run));
