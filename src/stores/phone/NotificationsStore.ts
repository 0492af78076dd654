import { makeAutoObservable, runInAction } from 'mobx';
import type { NewBest } from '../../interfaces/bests';
import type { NotificationPermission, NotificationsPort } from '../../interfaces/notifications';
import type { Saving } from '../../interfaces/problems';
import { logFailure } from '../../modules/basics/failures/failureOf';
import { formatNewBests } from '../../modules/format/bests';
import { worthTelling } from '../../modules/manyRuns/bests/newBests';
import { CoverageStore } from '../history/CoverageStore';
import type { SettingsStore } from './SettingsStore';

interface Dependencies {
  readonly port: NotificationsPort;
  readonly settings: SettingsStore;
  readonly coverage: CoverageStore;
}

/** The notification of a new best: its permission, its words, and where a tap leads. */
export class NotificationsStore {
  /** The run of a tapped notification, until it has been opened. */
  tappedRunId: string | null = null;
  private permission: NotificationPermission = 'undetermined';

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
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

  async setOn(isOn: boolean): Saving {
    const { port, settings } = this.dependencies;
    try {
      const permission = isOn ? await port.requestPermission() : this.permission;
      runInAction(() => (this.permission = permission));
    } catch (error) {
      logFailure('asking for permission to notify', error);
      return { cause: 'notifyFailed' };
    }
    return settings.save({ notifyBests: isOn && this.permission !== 'undetermined', notifyWasOffered: true });
  }

  /** Shows the notification, if it is wanted and allowed. Never rejects. */
  async announce(longestFirst: readonly NewBest[]): Promise<void> {
    const { port, coverage } = this.dependencies;
    if (!this.isOn) return;
    await this.checkPermission();
    if (this.permission !== 'granted') return;
    await port
      .show(formatNewBests(worthTelling(longestFirst), coverage.ofWorkouts), longestFirst[0].run.id)
      .catch((error: unknown) => logFailure('showing a notification', error));
  }
}
