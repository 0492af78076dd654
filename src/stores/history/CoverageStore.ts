import { computed, makeObservable } from 'mobx';
import { equals } from 'ramda';
import type { Absence, Coverage } from '../../interfaces/coverage';
import type { DetailKind } from '../../interfaces/details';
import type { Failure } from '../../interfaces/health';
import type { Day, Run } from '../../interfaces/run';
import { isCut } from '../../modules/manyRuns/volume/totals';
import { isSummarised } from '../../modules/oneRun/summary/summarise';
import { cached } from '../cached';
import { RunsStore } from './RunsStore';
import { SummaryStore } from './SummaryStore';
import { SyncStore } from './SyncStore';

/** What the figures rest on: everything, the latest runs, or what is read so far. */
export class CoverageStore {
  constructor(
    private readonly runs: RunsStore,
    private readonly summaries: SummaryStore,
    private readonly sync: SyncStore,
  ) {
    makeObservable(this, {
      whole: computed({ equals, keepAlive: true }),
      ofWorkouts: computed({ equals }),
      failure: computed,
      isComplete: computed,
      newestUnread: cached,
    });
  }

  /** Why some visible runs are not analysed. */
  get failure(): Failure | null {
    const { stoppedBy, failures, records } = this.summaries;
    const failed = [...failures].find(([id]) => this.runs.findVisible(id) && !isSummarised(records.get(id)));
    return stoppedBy ?? failed?.[1] ?? null;
  }

  /** Every visible run is summarised or has failed. */
  get isComplete(): boolean {
    return this.summaries.isLoaded && this.newestUnread === null;
  }

  get newestUnread(): Run | null {
    const { records, failures } = this.summaries;
    return this.runs.visible.find(({ id }) => !isSummarised(records.get(id)) && !failures.has(id)) ?? null;
  }

  /** Of a figure from the samples or tracks of all runs. Routes are matched after the last of them is read. */
  get whole(): Coverage {
    return { ...this.ofWorkouts, isSoFar: !this.isComplete || this.summaries.progress !== null };
  }

  /** Of a figure that needs only the workouts, and so not the pass. */
  get ofWorkouts(): Coverage {
    return { latestRuns: this.runs.locked.length > 0 ? this.runs.freeRuns : null, isSoFar: false };
  }

  /** Of a figure from the runs of that day and later. */
  since(day: Day): Coverage {
    const { newestUnread } = this;
    return {
      latestRuns: isCut(day, this.runs.horizon) ? this.ofWorkouts.latestRuns : null,
      isSoFar: newestUnread !== null && newestUnread.day >= day,
    };
  }

  /** Why no visible run may enter a trend. Null if one may. */
  get whyNoTrends(): Absence | null {
    if (this.runs.inTrends.length > 0) return null;
    return this.runs.visible.length > 0 ? 'doubtful' : 'notCounted';
  }

  /** Why no visible run has this kind. Locked runs are not read, so nothing is known of them. */
  absenceOf(kind: DetailKind): Absence {
    const { isSoFar, latestRuns } = this.whole;
    if (isSoFar) return 'pending';
    if (this.whyNoTrends) return this.whyNoTrends;
    return latestRuns !== null && !this.sync.hiddenKinds.includes(kind) ? 'notInLatest' : 'none';
  }
}
