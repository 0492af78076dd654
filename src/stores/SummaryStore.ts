import { action, computed, createAtom, makeObservable, observableRef } from 'mobx';
import type { Failure } from '../interfaces/health';
import type { Readings } from '../interfaces/pipeline';
import type { KindsOf, Run } from '../interfaces/run';
import type { Summary, SummaryRecord } from '../interfaces/summary';
import { kindsOf } from '../modules/manyRuns/counting/kinds';
import { climbOf } from '../modules/oneRun/hills/hills';
import { isSummarised } from '../modules/oneRun/summary/summarise';
import { hasPace, isInflated, isLeftRunning, paceSecPerKm } from '../modules/oneRun/workout/pace';
import type { Cache } from '../modules/storage/cache/openCache';
import { kept } from './kept';
import { RunsStore } from './RunsStore';

/** The summaries, and how the pass that makes them stands. */
export class SummaryStore implements Readings {
  progress: { readonly done: number; readonly total: number } | null = null;
  failure: Failure | null = null;
  private readonly changes = createAtom('summaries');
  private publishedRevision = 0;

  constructor(
    private readonly runs: RunsStore,
    private readonly cache: Pick<Cache, 'summaries' | 'failedReads'>,
  ) {
    makeObservable(this, {
      progress: observableRef,
      failure: observableRef,
      isComplete: computed,
      newestUnread: kept,
      givenUp: computed,
      paced: kept,
      showProgress: action,
      showFailure: action,
      publish: action,
    });
  }

  /** Every visible run is summarised or given up. */
  get isComplete(): boolean {
    this.changes.reportObserved();
    return this.cache.summaries.isLoaded && this.newestUnread === null;
  }

  get newestUnread(): Run | null {
    const { records } = this;
    return this.runs.visible.find(({ id }) => !isSummarised(records.get(id)) && !this.isGivenUp(id)) ?? null;
  }

  /** The visible runs that Health would not let be read whole. */
  get givenUp(): Run[] {
    const { records } = this;
    const ids = this.cache.failedReads.failedIds.filter((id) => this.isGivenUp(id) && !isSummarised(records.get(id)));
    return ids.length === 0 ? [] : this.runs.visible.filter(({ id }) => ids.includes(id));
  }

  /** The visible runs whose pace can be compared with another's, newest first. */
  get paced(): readonly Run[] {
    const { records } = this;
    return this.runs.visible.filter(
      (run) => hasPace(run) && !isInflated(run, records.get(run.id)?.summary?.lostM ?? 0),
    );
  }

  get records(): ReadonlyMap<string, SummaryRecord> {
    this.changes.reportObserved();
    return this.cache.summaries.records;
  }

  isGivenUp(runId: string): boolean {
    return this.cache.failedReads.isGivenUp(runId);
  }

  isFailing(runId: string): boolean {
    return this.cache.failedReads.isFailing(runId);
  }

  of(run: Run): Summary | null {
    return this.records.get(run.id)?.summary ?? null;
  }

  readonly kindsOf: KindsOf = (run) => kindsOf(run, this.of(run), this.runs);

  climbOf(run: Run): number | null {
    return climbOf(run, this.of(run));
  }

  /** Until a run is summarised, its workout's statistic stands in. */
  avgHrOf(run: Run): number | null {
    const summary = this.of(run);
    if (summary) return summary.avgHr;
    return isLeftRunning(run) ? null : run.avgHr;
  }

  isInflated(run: Run): boolean {
    return isInflated(run, this.of(run)?.lostM ?? 0);
  }

  /** Null also where jumps make it too fast to compare. */
  comparablePaceOf(run: Run): number | null {
    return this.isInflated(run) ? null : paceSecPerKm(run);
  }

  /** A second look at summarised runs is taken quietly. */
  showProgress(runsLeft: number): void {
    const total = this.runs.visible.length;
    this.progress = runsLeft > 0 ? { done: Math.max(0, total - runsLeft), total } : null;
  }

  showFailure(failure: Failure | null): void {
    this.failure = failure;
  }

  /** Lets the stores that read the summaries see what has changed. */
  publish(): void {
    const revision = this.cache.summaries.revision + this.cache.failedReads.revision;
    if (revision !== this.publishedRevision) this.changes.reportChanged();
    this.publishedRevision = revision;
  }
}
