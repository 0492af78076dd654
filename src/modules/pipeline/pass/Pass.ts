import type { Run } from '../../../interfaces/run';
import { Attempts } from '../../basics/failures/readEach';
import { fingerprintOf, isSummarised } from '../../oneRun/summary/summarise';
import type { ReadTimes } from '../../oneRun/workout/rereading';
import type { Cache } from '../../storage/cache/openCache';
import type { ReadMode } from './readModes';
import { RunReader } from './RunReader';

/** Batches start with one run and double, as the newest runs are the ones on screen. */
const MOST_RUNS_IN_A_BATCH = 32;

/** A batch holds its runs' samples until it is saved. */
const MOST_HOURS_IN_A_BATCH = 24;

/** The third step, for one flight: it reads and summarises the runs that need it, a batch at a time. */
export class Pass {
  /** Those in the queue that have no whole summary yet. */
  readonly unsummarised = new Set<Run>();
  private queue: Run[] = [];
  private batchSize = 1;
  private readonly attempts = new Attempts();
  // Each run is tried once in either way, so that a pass ends whatever fails.
  private readonly askedIds = new Set<string>();
  private readonly remadeIds = new Set<string>();

  constructor(
    private readonly reader: RunReader,
    private readonly cache: Cache,
    private readonly times: ReadTimes,
    private mayAskHealth: boolean,
  ) {}

  get queued(): number {
    return this.queue.length;
  }

  /** Queues those of the runs that need work, in their order. Returns whether there is any. */
  plan(runs: readonly Run[]): boolean {
    const { summaries, failedReads } = this.cache;
    const work = runs.filter((run) => this.modeOf(run) !== null);
    // One that has failed goes last, so that it holds up no other, and one that is read by the minute can wait too.
    const turnOf = ({ id }: Run) =>
      failedReads.hasEverFailed(id) ? 2 : summaries.records.get(id)?.state === 'thin' ? 1 : 0;
    const byTurn: Run[][] = [[], [], []];
    this.unsummarised.clear();
    for (const run of work) {
      byTurn[turnOf(run)].push(run);
      if (!isSummarised(summaries.records.get(run.id))) this.unsummarised.add(run);
    }
    this.queue = byTurn.flat();
    return work.length > 0;
  }

  /** Queues only the summaries that can be made again without Health, and ends the asking. */
  planRemakes(runs: readonly Run[]): boolean {
    this.mayAskHealth = false;
    return this.plan(runs);
  }

  /** Reads at least one run, and no more once it `mustYield`. Rejects only if storage fails. */
  async nextBatch(mustYield: () => boolean): Promise<void> {
    const batch = this.queue.slice(0, this.nextSize());
    const fromHealth = batch.filter((run) => this.modeOf(run) !== 'stored').map(({ id }) => id);
    let visited = 0;
    await this.reader.batch(fromHealth, async (read) => {
      for (const run of batch) {
        if (visited > 0 && (mustYield() || this.reader.isAwaited)) return;
        visited++;
        this.unsummarised.delete(run);
        // It may have been opened meanwhile, or the budget used up.
        const mode = this.modeOf(run);
        if (mode === null) continue;
        (mode === 'stored' ? this.remadeIds : this.askedIds).add(run.id);
        await this.attempts.make(() => this.cache.failedReads.watch(run.id, () => read(run, mode)));
      }
    });
    this.queue.splice(0, visited);
    if (this.attempts.isHopeless) this.queue = this.queue.filter((run) => this.modeOf(run) !== null);
    this.batchSize = Math.min(2 * this.batchSize, MOST_RUNS_IN_A_BATCH);
  }

  /** Throws the failure that it went past, if there was one. */
  end(): void {
    this.attempts.end();
  }

  private nextSize(): number {
    const isSuspect = (index: number) => this.cache.trackGuard.isSuspect(this.queue[index].id);
    const most = isSuspect(0) ? 1 : Math.min(this.batchSize, this.queue.length);
    let size = 1;
    for (let hours = this.queue[0].durationSec / 3600; size < most && !isSuspect(size); size++) {
      hours += this.queue[size].durationSec / 3600;
      if (hours > MOST_HOURS_IN_A_BATCH) break;
    }
    return size;
  }

  private modeOf(run: Run): ReadMode | null {
    const mayAsk = this.mayAskHealth && !this.attempts.isHopeless && !this.askedIds.has(run.id);
    const dueMode = mayAsk ? this.reader.dueMode(run, this.times) : null;
    if (dueMode) return dueMode;
    const record = this.cache.summaries.records.get(run.id);
    const isStale = record !== undefined && (record.summary === null || record.runFingerprint !== fingerprintOf(run));
    return isStale && !this.remadeIds.has(run.id) ? 'stored' : null;
  }
}
