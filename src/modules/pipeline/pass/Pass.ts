import { partition } from 'ramda';
import type { Failure } from '../../../interfaces/health';
import type { Recording } from '../../../interfaces/recording';
import type { SummaryRecord } from '../../../interfaces/summary';
import { Attempts } from '../../basics/failures/readEach';
import { isWaitOver, isYoung, readTimesOf, type ReadTimes } from '../schedule';
import type { Sources } from '../sources';
import { hasSampleBudget, readRun, type Job, type Reading } from './readRun';
import type { ReadScope } from './readScopes';
import type { SummarisedRun } from './Summariser';

const MOST_RUNS_IN_A_BATCH = 32;

/** A batch holds its runs' samples until it is saved. */
const MOST_HOURS_IN_A_BATCH = 24;

/** The third step, from one sync to the next: it reads and summarises the runs that need it, each once. */
export class Pass {
  private readonly attempts = new Attempts();
  private readonly askedIds = new Set<string>();
  /** By id, the fingerprint of the summary that was made again from the stored detail. */
  private readonly remade = new Map<string, number>();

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
  async plan(recordings: readonly Recording[], mayAsk = true): Promise<Job[]> {
    const { cache, clock, summariser } = this.sources;
    if (this.stoppedBy === 'storage') return [];
    const times = await readTimesOf(cache, clock);
    const jobs: Job[] = [];
    for (const recording of recordings) {
      const record = cache.summaries.recordOf(recording.id);
      const scope = mayAsk ? this.dueScope(recording, record, times) : null;
      if (scope) jobs.push({ recording, scope });
      else if (summariser.isStale(recording) && this.remade.get(recording.id) !== summariser.fingerprintOf(recording))
        jobs.push({ recording, scope: 'stored' });
    }
    return partition(({ recording }) => cache.summaries.recordOf(recording.id)?.state !== 'provisional', jobs).flat();
  }

  /** Does the first of the jobs, saves them as one, and resolves to them. It ends early once someone `isWaiting`. */
  async readBatch(jobs: readonly Job[], isWaiting: () => boolean): Promise<Reading[]> {
    const { cache, clock, system, failedReads, summariser } = this.sources;
    await cache.trackGuard.load();
    const batch = this.firstBatchOf(jobs);
    const times = await readTimesOf(cache, clock);
    const isGuarded = system.isForeground();
    const guardedIds = batch
      .filter(({ scope }) => isGuarded && scope !== 'stored')
      .map(({ recording }) => recording.id);
    const readings: Reading[] = [];
    const summarised: SummarisedRun[] = [];
    await cache.trackGuard.around(guardedIds, async () => {
      for (const job of batch) {
        if (job.scope === 'stored') this.remade.set(job.recording.id, summariser.fingerprintOf(job.recording));
        else this.askedIds.add(job.recording.id);
        const reading = await readRun(job, isGuarded, this.sources);
        readings.push(reading);
        if (job.scope !== 'opened') this.attempts.note(reading.failure);
        const hasNews = reading.failure === null || reading.changed.length > 0;
        // A fault in our own analysis costs only its run.
        if (hasNews)
          await failedReads.attempt(job.recording.id, async () =>
            summarised.push(summariser.summarise(reading, times)),
          );
        if (this.stoppedBy || isWaiting()) return;
      }
    });
    await summariser.save(summarised, times);
    return readings;
  }

  /** The cache has failed, as on a full disk, and would for every run. */
  stop(): void {
    this.attempts.note('storage');
  }

  private dueScope(recording: Recording, record: SummaryRecord | undefined, times: ReadTimes): ReadScope | null {
    const { sources } = this;
    if (!this.isHealthAnswering || this.stoppedBy) return null;
    if (this.askedIds.has(recording.id) || sources.failedReads.byRun.has(recording.id)) return null;
    if (!record || isYoung(recording, times)) return 'everything';
    if (record.lackingAtMs !== null && isWaitOver(recording, record.lackingAtMs, times)) return 'lacking';
    const isUnfinished = record.state === 'due' || (record.state === 'provisional' && hasSampleBudget(sources));
    return isUnfinished ? 'unfinished' : null;
  }

  /** A run whose track may have ended the app is read alone. */
  private firstBatchOf(jobs: readonly Job[]): Job[] {
    const isSuspect = ({ recording }: Job) => this.sources.cache.trackGuard.isSuspect(recording.id);
    const batch = [jobs[0]];
    let hours = jobs[0].recording.durationSec / 3600;
    for (const job of isSuspect(jobs[0]) ? [] : jobs.slice(1, MOST_RUNS_IN_A_BATCH)) {
      hours += job.recording.durationSec / 3600;
      if (isSuspect(job) || hours > MOST_HOURS_IN_A_BATCH) break;
      batch.push(job);
    }
    return batch;
  }
}
