import { makeAutoObservable, observableStruct } from 'mobx';
import type { Failure } from '../../interfaces/health';
import type { RecordingsStore } from './RecordingsStore';

/** How the sync stands. */
export class SyncStore {
  /** The settings, the entries and the stored runs have been loaded. */
  hasLaunched = false;
  /** Nothing may be asked of Health until its prompt has been answered. */
  access: 'unknown' | 'promptDue' | 'answered' = 'unknown';
  isConnecting = false;
  isSyncing = false;
  runsRead = 0;
  failure: Failure | null = null;
  /** Counts the syncs that have ended, well or not, with the prompt answered. */
  finishedCount = 0;
  /** Health has nothing of these kinds, or access to them was not given. */
  hiddenKinds: readonly string[] = [];

  constructor(private readonly recordings: RecordingsStore) {
    makeAutoObservable<this, 'recordings'>(this, { recordings: false, hiddenKinds: observableStruct });
  }

  /** Stored runs go on screen without waiting for Health. */
  get stage(): 'launching' | 'onboarding' | 'ready' {
    if (!this.hasLaunched) return 'launching';
    if (this.access === 'promptDue' || this.isConnecting) return 'onboarding';
    return this.access === 'unknown' && this.failure === null && this.recordings.stored.length === 0
      ? 'launching'
      : 'ready';
  }

  show(change: Partial<Omit<SyncStore, 'stage' | 'show' | 'finish'>>): void {
    Object.assign(this, change);
  }

  /** A sync that is already waiting has the last word. */
  finish(failure: Failure | null, isAnotherWaiting: boolean): void {
    this.isSyncing = isAnotherWaiting;
    if (!isAnotherWaiting) this.failure = failure;
    if (this.access === 'answered') this.finishedCount++;
  }
}
