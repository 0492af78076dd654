import { makeAutoObservable, runInAction } from 'mobx';
import type { Effort } from '../interfaces/bests';
import type { RunEntry } from '../interfaces/entries';
import type { NotificationPermission, NotificationsPort } from '../interfaces/notifications';
import type { Run } from '../interfaces/run';
import { logFailure } from '../modules/basics/failures/failureOf';
import { formatNewBests } from '../modules/format/bests';
import { NOTIFICATIONS_FAILED } from '../modules/format/messages';
import { newBestsOf } from '../modules/manyRuns/bests/rankings';
import { ARRIVAL } from '../modules/storage/entries/arrivals';
import type { BestsStore } from './BestsStore';
import type { EntriesStore } from './EntriesStore';
import type { RunsStore } from './RunsStore';
import type { SettingsStore } from './SettingsStore';
import type { SummaryStore } from './SummaryStore';
import type { SyncStore } from './SyncStore';

interface Dependencies {
  readonly port: NotificationsPort;
  readonly settings: SettingsStore;
  readonly runs: RunsStore;
  readonly sync: SyncStore;
  readonly summaries: SummaryStore;
  readonly entries: EntriesStore;
  readonly bests: BestsStore;
}

/** The notification of a new best: its permission, when it is due, and where a tap leads. */
export class NotificationsStore {
  /** The run of a tapped notification, until it has been opened. */
  tappedRunId: string | null = null;
  private permission: NotificationPermission = 'undetermined';
  private announcedInSync = -1;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'announcedInSync'>(this, { dependencies: false, announcedInSync: false });
  }

  get isOn(): boolean {
    return this.dependencies.settings.notifyBests;
  }

  get isBlocked(): boolean {
    return this.isOn && this.permission === 'denied';
  }

  get isWorthOffering(): boolean {
    return !this.dependencies.settings.notifyWasOffered;
  }

  /** Returns the function that stops listening. */
  listen(): () => void {
    return this.dependencies.port.listen((runId) => runInAction(() => (this.tappedRunId = runId)));
  }

  clearTap(): void {
    this.tappedRunId = null;
  }

  /** Never rejects. The runner can change the permission in the system's settings at any time. */
  async checkPermission(): Promise<void> {
    try {
      const permission = await this.dependencies.port.permission();
      runInAction(() => (this.permission = permission));
    } catch (error) {
      logFailure('reading the permission to notify', error);
    }
  }

  /** Resolves to the message to show when nothing was saved. */
  async setOn(isOn: boolean): Promise<string | null> {
    const { port, settings } = this.dependencies;
    try {
      const permission = isOn ? await port.requestPermission() : this.permission;
      runInAction(() => (this.permission = permission));
    } catch (error) {
      logFailure('asking for permission to notify', error);
      return NOTIFICATIONS_FAILED;
    }
    return settings.save({ notifyBests: isOn && this.permission !== 'undetermined', notifyWasOffered: true });
  }

  /** Judges the runs that have arrived, once every visible run is summarised. Never rejects. */
  async announce(): Promise<void> {
    const { port, runs, sync, summaries, entries } = this.dependencies;
    const bests: Effort[] = [];
    // Noted first: an announcement that is lost is better than one that is made twice.
    const failure = await entries.save(() => {
      if (sync.isSyncing || sync.finishedCount === this.announcedInSync || runs.isHidden) return {};
      const awaiting = this.awaiting();
      if (awaiting.length === 0 || !summaries.isComplete) return {};
      const runEntries = awaiting.flatMap((run) => this.judge(run, bests));
      if (bests.length > 0) this.announcedInSync = sync.finishedCount;
      return { runEntries };
    });
    if (failure !== null || bests.length === 0 || !this.isOn) return;

    await this.checkPermission();
    if (this.permission !== 'granted') return;
    const longestFirst = bests.sort((a, b) => b.distanceM - a.distanceM);
    await port
      .show(formatNewBests(longestFirst, runs.isLimited ? runs.freeRuns : null), longestFirst[0].run.id)
      .catch((error: unknown) => logFailure('showing a notification', error));
  }

  private awaiting(): Run[] {
    const { runs, entries } = this.dependencies;
    const found = new Set<Run>();
    entries.byRun('arrival').forEach((state, runId) => {
      const run = state === ARRIVAL.done ? null : runs.countedFor(runId);
      if (run && runs.entryOf('arrival', run) !== ARRIVAL.done) found.add(run);
    });
    return [...found];
  }

  /** Adds the run's new bests to `found`, and gives the notes that keep it from being judged again. */
  private judge(run: Run, found: Effort[]): RunEntry[] {
    const { runs, summaries, bests } = this.dependencies;
    const state = runs.entryOf('arrival', run);
    const record = summaries.records.get(run.id);
    const hasCurve = Boolean(record?.summary?.effortBasis);
    // After a purge every run is of the first sync again.
    const mayHoldBest = runs.isVisible(run) && run.arrivedAtMs !== null && !bests.isLeftOut(run);
    const newBests = mayHoldBest && (state === ARRIVAL.new || hasCurve) ? newBestsOf(run, bests.rankings) : [];
    found.push(...newBests);
    const mayImprove = mayHoldBest && newBests.length === 0 && !hasCurve && record?.nextReadMs !== null;
    const next = mayImprove ? ARRIVAL.lacksCurve : ARRIVAL.done;
    return next === state ? [] : runs.entriesFor('arrival', run, next);
  }
}
