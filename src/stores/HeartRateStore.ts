import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import type { Trend, Zone } from '../interfaces/analysis';
import type { SyncFailure } from '../interfaces/health';
import type { Run } from '../interfaces/run';
import type { HeartRateSummary, TimeByBpm } from '../interfaces/samples';
import { sumTimeByBpm } from '../modules/analysis/readings';
import { trendOf } from '../modules/analysis/trend';
import { zonesOf } from '../modules/analysis/zones';
import type { DetailRepository } from '../modules/database/DetailRepository';
import type { DetailSync } from '../modules/details/DetailSync';
import { readEach } from '../modules/health/failures';
import { failureOf } from '../modules/sync/failureOf';
import { SingleFlight } from '../modules/tasks/singleFlight';
import type { RunsStore } from './RunsStore';
import type { SettingsStore } from './SettingsStore';

/** How often the charts redraw during one fill, however many runs it has. */
const REDRAWS_PER_FILL = 20;

export class HeartRateStore {
  progress: { readonly done: number; readonly total: number } | null = null;
  failure: SyncFailure | null = null;
  /** Null until those in the database are loaded. */
  private summaries: ReadonlyMap<string, HeartRateSummary> | null = null;
  private readonly flight = new SingleFlight(() => this.fillOnce());
  private stopped = false;

  constructor(
    private readonly runs: RunsStore,
    private readonly settings: SettingsStore,
    private readonly details: DetailRepository,
    private readonly detailSync: DetailSync,
  ) {
    makeObservable<this, 'summaries' | 'timeByBpm'>(this, {
      progress: observableRef,
      failure: observableRef,
      summaries: observableRef,
      trend: computed({ keepAlive: true }),
      timeByBpm: computed({ keepAlive: true }),
      zones: computed,
    });
  }

  get trend(): Trend | null {
    const summaries = this.summaries;
    return trendOf(this.runs.visible, (run) => this.avgHrOf(run, summaries));
  }

  /** Null without a maximum heart rate. */
  get zones(): Zone[] | null {
    const { maxHr } = this.settings;
    return maxHr === null ? null : zonesOf(this.timeByBpm, maxHr);
  }

  /** Some heart rate is unread, so its absence says nothing yet. */
  get isIncomplete(): boolean {
    return this.progress !== null || this.summaries === null || this.failure !== null;
  }

  private get timeByBpm(): TimeByBpm {
    const summaries = this.summaries;
    return sumTimeByBpm(
      this.runs.visible.map(({ id }) => summaries?.get(id)?.timeByBpm).filter((part) => part !== undefined),
    );
  }

  /** The workout's own statistic, else what its samples gave. */
  avgHrOf(run: Run, summaries = this.summaries): number | null {
    return summaries?.get(run.id)?.avgHr ?? run.avgHr;
  }

  /** Loads the stored summaries of the given runs, or of all the first time. */
  async load(runIds?: readonly string[]): Promise<void> {
    const loaded = await this.details.heartRateSummaries(this.summaries ? runIds : undefined);
    runInAction(() => (this.summaries = new Map([...(this.summaries ?? []), ...loaded])));
  }

  /** Reads the heart rate that the visible runs lack, newest first. Never rejects. */
  fill(): Promise<void> {
    return this.flight.request();
  }

  idle(): Promise<void> {
    return this.flight.idle();
  }

  stop(): Promise<void> {
    this.stopped = true;
    return this.idle();
  }

  private async fillOnce(): Promise<void> {
    let failure: SyncFailure | null = null;
    try {
      if (!this.summaries) await this.load();
      const { unread, provisional } = await this.detailSync.heartRateWork(this.runs.visible);
      await this.read([...unread, ...provisional], unread.length);
    } catch (error) {
      failure = failureOf(error);
    }
    runInAction(() => {
      this.failure = failure;
      if (!this.flight.isSuperseded) this.progress = null;
    });
  }

  /** Only the first `unreadCount` show progress; a second look at the others is made quietly. */
  private async read(runs: readonly Run[], unreadCount: number): Promise<void> {
    const total = this.runs.visible.length;
    const batchSize = Math.ceil(runs.length / REDRAWS_PER_FILL);
    const changedIds: string[] = [];
    try {
      await readEach(runs.entries(), async ([index, run]) => {
        if (this.stopped || this.flight.isSuperseded) return;
        runInAction(() => (this.progress = index < unreadCount ? { done: total - unreadCount + index, total } : null));
        if ((await this.detailSync.refresh(run, ['heartRate'])).length > 0) changedIds.push(run.id);
        if (changedIds.length >= batchSize) await this.load(changedIds.splice(0));
      });
    } finally {
      if (changedIds.length > 0) await this.load(changedIds);
    }
  }
}
