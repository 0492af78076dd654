import { action, computed, makeObservable, observableRef, observableStruct } from 'mobx';
import type { Failure } from '../../interfaces/health';
import type { Readings } from '../../interfaces/pipeline';
import type { KindsOf, Run } from '../../interfaces/run';
import type { Summary, SummaryRecords } from '../../interfaces/summary';
import { kindsOf } from '../../modules/manyRuns/counting/kinds';
import { fairPaceOf } from '../../modules/oneRun/hills/fairPace';
import { climbOf } from '../../modules/oneRun/hills/hills';
import { isSummarised } from '../../modules/oneRun/summary/summarise';
import { isInflated, isLeftRunning, paceSecPerKm } from '../../modules/oneRun/workout/pace';
import { cached } from '../cached';
import { RunsStore } from './RunsStore';

const NO_RECORDS: SummaryRecords = new Map();

/** The summaries, and how the pass that makes them stands. */
export class SummaryStore implements Readings {
  records = NO_RECORDS;
  failures: Readings['failures'] = new Map();
  progress: { readonly done: number; readonly total: number } | null = null;
  private stoppedBy: Failure | null = null;

  constructor(private readonly runs: RunsStore) {
    makeObservable<this, 'stoppedBy'>(this, {
      records: observableRef,
      failures: observableRef,
      progress: observableStruct,
      stoppedBy: observableRef,
      failure: computed,
      isComplete: computed,
      newestUnread: cached,
      paced: cached,
      show: action,
      showProgress: action,
    });
  }

  /** Why some visible runs are not analysed. */
  get failure(): Failure | null {
    const { stoppedBy, failures, records, runs } = this;
    const failed = [...failures].find(([id]) => runs.visibleFor(id) && !isSummarised(records.get(id)));
    return stoppedBy ?? failed?.[1] ?? null;
  }

  /** Every visible run is summarised or has failed. */
  get isComplete(): boolean {
    return this.records !== NO_RECORDS && this.newestUnread === null;
  }

  get newestUnread(): Run | null {
    const { records, failures } = this;
    return this.runs.visible.find(({ id }) => !isSummarised(records.get(id)) && !failures.has(id)) ?? null;
  }

  /** The visible runs whose pace can be compared with another's, newest first. */
  get paced(): readonly Run[] {
    return this.runs.visible.filter((run) => this.comparablePaceOf(run) !== null);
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

  /** Null also where jumps make it too fast to compare, and for a doubtful run. */
  comparablePaceOf(run: Run): number | null {
    return this.isInflated(run) || this.runs.isDoubtful(run) ? null : paceSecPerKm(run);
  }

  fairPaceOf(run: Run): number | null {
    return this.runs.isDoubtful(run) || this.isInflated(run) ? null : fairPaceOf(run, this.of(run));
  }

  show({ records, failures }: Readings, stoppedBy: Failure | null): void {
    this.records = records;
    this.failures = failures;
    this.stoppedBy = stoppedBy;
  }

  showProgress(runsLeft: number): void {
    const total = this.runs.visible.length;
    this.progress = runsLeft > 0 ? { done: Math.max(0, total - runsLeft), total } : null;
  }
}
