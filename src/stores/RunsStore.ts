import { computed, makeAutoObservable, observableRef } from 'mobx';
import type { Day, Run, StoredRun } from '../interfaces/run';
import { paceSecPerKm } from '../modules/analysis/pace';
import { countedRuns } from '../modules/runs/countedRuns';
import { FREE_RUNS } from '../modules/runs/limits';
import type { UnlockStore } from './UnlockStore';

const NONE: readonly Run[] = [];

export class RunsStore {
  readonly freeRuns = FREE_RUNS;
  readonly paceOf = paceSecPerKm;
  private stored: readonly StoredRun[] = [];
  /** False while Health shows no workout, as when access is withdrawn. The rows stay. */
  private readable = true;

  constructor(private readonly unlock: Pick<UnlockStore, 'unlocked'>) {
    makeAutoObservable<this, 'stored' | 'unlock'>(this, {
      freeRuns: false,
      paceOf: false,
      unlock: false,
      stored: observableRef,
      counted: computed({ keepAlive: true }),
      visible: computed({ keepAlive: true }),
    });
  }

  /** Newest first, before the free limit. */
  get counted(): readonly Run[] {
    return this.readable ? countedRuns(this.stored) : NONE;
  }

  /** The one list that every total, chart, zone and takeaway reads. */
  get visible(): readonly Run[] {
    return this.isLimited ? this.counted.slice(0, FREE_RUNS) : this.counted;
  }

  get isLimited(): boolean {
    return !this.unlock.unlocked && this.counted.length > FREE_RUNS;
  }

  /** Where the free limit cuts the calendar. Time zones can put it on a run other than the first locked one. */
  get lastLockedDay(): Day | null {
    if (!this.isLimited) return null;
    return this.counted.slice(FREE_RUNS).reduce((last, { day }) => (day > last ? day : last), '');
  }

  show(stored: readonly StoredRun[], readable = this.readable): void {
    this.stored = stored;
    this.readable = readable;
  }
}
