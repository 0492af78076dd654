import { Mutex } from 'async-mutex';
import type { StoredDetail } from '../../../interfaces/details';
import type { Ports } from '../../../interfaces/ports';
import type { Run } from '../../../interfaces/run';
import { hasHeartRate } from '../../oneRun/heartRate/heartRate';
import { isDue, isYoung, type ReadTimes } from '../../oneRun/workout/rereading';
import type { Cache } from '../../storage/cache/openCache';
import { readTimesOf } from '../readTimes';
import type { ReadMode } from './readModes';
import { Summariser, type Draft } from './Summariser';

/** A statistic can come from a few stray readings, which only all the samples show. */
const hasOnlyStrays = ({ run, detail, record }: Draft): boolean =>
  run.hasOwnHr &&
  record.summary?.avgHr === null &&
  Boolean(detail.records.heartRate?.isOwn) &&
  !hasHeartRate(detail.heartRate, run);

/** Reads runs in batches that are saved as one, for the pass and for an opened run. One batch is under way at a time. */
export class RunReader {
  readonly summariser: Summariser;
  private readonly queue = new Mutex();
  private isLoaded = false;
  private waitingOpens = 0;
  private readonly readInFullIds = new Set<string>();
  private readonly readSinceSyncIds = new Set<string>();

  constructor(
    private readonly ports: Pick<Ports, 'health' | 'clock' | 'system'>,
    private readonly cache: Cache,
  ) {
    this.summariser = new Summariser(ports, cache);
    cache.database.onReset(() => this.readInFullIds.clear());
  }

  /** An opened run goes first, so a batch should end with the run that it is at. */
  get isAwaited(): boolean {
    return this.waitingOpens > 0;
  }

  async load(): Promise<void> {
    if (this.isLoaded) return;
    const { summaries, trackGuard, failedReads } = this.cache;
    await this.queue.runExclusive(async () => {
      await summaries.load();
      await trackGuard.load();
      await failedReads.load();
      this.isLoaded = true;
    });
  }

  /** After a sync, the runs that are read at each one are due again. */
  noteSync(): void {
    this.readSinceSyncIds.clear();
  }

  wasOpened(run: Run): boolean {
    return this.readInFullIds.has(run.id);
  }

  /** What Health has yet to be asked about the run. Null for nothing. */
  dueMode(run: Run, { nowMs, firstSyncMs }: ReadTimes): ReadMode | null {
    const record = this.cache.summaries.records.get(run.id);
    if (record?.state === 'read' && record.nextReadMs === null) return null;
    if (this.cache.failedReads.isGivenUp(run.id)) return null;
    if (!record) return 'unfinished';
    const isNewSync = !this.readSinceSyncIds.has(run.id);
    if (isNewSync && isDue(record.nextReadMs, nowMs)) {
      // An old run of the first sync is read again only for what it lacked.
      return run.arrivedAtMs === null && !isYoung(run, firstSyncMs) ? 'lacking' : 'scheduled';
    }
    const canReadInFull = record.state === 'thin' && isNewSync && this.summariser.hasBudget;
    return record.state === 'due' || canReadInFull ? 'unfinished' : null;
  }

  /** `work` reads with the function that it is given. What it has read is saved, also if it then fails. */
  batch(
    runIds: readonly string[],
    work: (read: (run: Run, mode: ReadMode) => Promise<void>) => Promise<void>,
  ): Promise<Draft[]> {
    const { clock, system } = this.ports;
    return this.queue.runExclusive(async () => {
      const context = { times: await readTimesOf(this.cache, clock), isGuarded: system.isForeground(), drafts: [] };
      const read = async (run: Run, mode: ReadMode) => {
        await this.summariser.read(run, mode, context);
        if (mode !== 'stored') this.readSinceSyncIds.add(run.id);
      };
      try {
        await this.cache.trackGuard.around(context.isGuarded ? runIds : [], () => work(read));
      } finally {
        await this.save(context.drafts);
      }
      return context.drafts;
    });
  }

  /** Reads all of the run once per launch, and later only what it lacks. */
  async open(run: Run): Promise<StoredDetail> {
    this.waitingOpens++;
    try {
      await this.load();
      const isFirst = !this.wasOpened(run);
      if (!isFirst && this.cache.summaries.records.get(run.id)?.state === 'read')
        return await this.summariser.stored(run);
      const [{ detail }] = await this.batch([run.id], (read) => read(run, isFirst ? 'opened' : 'unfinished'));
      this.readInFullIds.add(run.id);
      return detail;
    } finally {
      this.waitingOpens--;
    }
  }

  private async save(drafts: readonly Draft[]): Promise<void> {
    const { runs, summaries, failedReads } = this.cache;
    await runs.revise(drafts.filter(hasOnlyStrays).map(({ run }) => ({ id: run.id, hasOwnHr: false, avgHr: null })));
    await summaries.save(drafts.map(({ change }) => change).filter((change) => change !== null));
    await failedReads.forgive(drafts.filter(({ record }) => record.state !== 'due').map(({ run }) => run.id));
  }
}
