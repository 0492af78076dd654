import { action, makeObservable, observableRef, observableStruct } from 'mobx';
import type { Failure } from '../../interfaces/health';
import type { Readings } from '../../interfaces/pipeline';
import type { SummaryRecords } from '../../interfaces/summary';

/** The summaries, and how the pass that makes them stands. */
export class SummaryStore implements Readings {
  /** Until they are loaded, only those that have a head. */
  records: SummaryRecords = new Map();
  isLoaded = false;
  failures: Readings['failures'] = new Map();
  stoppedBy: Failure | null = null;
  progress: { readonly done: number; readonly total: number } | null = null;

  constructor() {
    makeObservable(this, {
      records: observableRef,
      isLoaded: observableRef,
      failures: observableRef,
      stoppedBy: observableRef,
      progress: observableStruct,
      show: action,
    });
  }

  show(change: Partial<Omit<SummaryStore, 'show'>>): void {
    Object.assign(this, change);
  }
}
