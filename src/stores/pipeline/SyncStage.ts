import { runInAction } from 'mobx';
import type { Failure } from '../../interfaces/health';
import type { Run } from '../../interfaces/run';
import { logFailure } from '../../modules/basics/failures/failureOf';
import { DailySync } from '../../modules/pipeline/sync/DailySync';
import { Sync } from '../../modules/pipeline/sync/Sync';
import type { PipelineParts } from './parts';

/** Runs the sync, and shows the stores what it has stored. */
export class SyncStage {
  private readonly step: Sync;
  private readonly dailyStep: DailySync;

  constructor(private readonly parts: PipelineParts) {
    this.step = new Sync(parts.ports, parts.cache);
    this.dailyStep = new DailySync(parts.ports, parts.cache.daily, parts.daily);
  }

  /** Whether it is worth asking Health about single workouts. */
  get isHealthAnswering(): boolean {
    return this.parts.sync.access === 'answered' && this.step.workouts.isAnswering;
  }

  requestResync(): void {
    this.step.requestResync();
    this.dailyStep.requestResync();
  }

  /** Without asking Health. Never rejects: a failure shows again in the sync that follows. */
  async showStored(): Promise<void> {
    const { cache, calendar, runs, sync, summaries } = this.parts;
    try {
      const [stored, { isHidden, hiddenKinds }] = await Promise.all([cache.runs.all(), cache.runs.state()]);
      runInAction(() => {
        calendar.update();
        runs.show(stored, isHidden);
        sync.show({ hiddenKinds: hiddenKinds ?? [] });
        summaries.publish();
      });
    } catch (error) {
      logFailure('loading the stored runs', error);
    }
  }

  /** Never rejects, but resolves to why it failed. */
  async syncRuns(): Promise<Failure | null> {
    const { ports, sync } = this.parts;
    sync.show({ isSyncing: true, runsRead: 0 });
    this.step.workouts.isAnswering = false;
    try {
      const promptIsDue = await ports.health.needsPrompt('runs');
      sync.show({ access: promptIsDue ? 'promptDue' : 'answered' });
      if (!promptIsDue) await this.step.run((runsRead) => sync.show({ runsRead }));
      return null;
    } catch (error) {
      return logFailure('syncing', error);
    }
  }

  /** Shows what is stored, and once a sync has ended reads what is new. Never rejects. */
  async syncDaily(): Promise<void> {
    const { daily, sync } = this.parts;
    try {
      await this.dailyStep.showStored();
      if (sync.finishedCount === 0 || sync.access !== 'answered') return;
      await this.dailyStep.run();
      daily.finish(null);
    } catch (error) {
      daily.finish(logFailure('syncing the daily figures', error));
    }
  }

  /** Sums the samples of a run without a total again. Rejects if Health fails. */
  async renewDistance(run: Run): Promise<void> {
    await this.step.settling.renewDistance(run);
    await this.showStored();
  }
}
