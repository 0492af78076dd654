import type { Failure } from '../../../interfaces/health';
import { logFailure } from '../../basics/failures/failureOf';
import type { Sources } from '../sources';
import { noticeShownKinds } from './hiddenKinds';
import { settleDue } from './settle';
import { WorkoutSync } from './WorkoutSync';

export interface SyncResult {
  readonly failure: Failure | null;
  /** Health gave its workouts, so a read that fails after this is that workout's own fault. */
  readonly isHealthAnswering: boolean;
}

export interface SyncOrder {
  /** Has everything read again. */
  readonly isResync: boolean;
  /** The runner's entries name runs. With an empty cache, they have come from a backup or outlasted a purge. */
  readonly hasEntries: boolean;
  readonly onProgress: (runsRead: number) => void;
}

/** The first step: it makes the stored runs match Health, and marks the detail that the pass must read again. */
export class Sync {
  private readonly workouts: WorkoutSync;

  constructor(private readonly sources: Sources) {
    this.workouts = new WorkoutSync(sources);
  }

  /** Never rejects. */
  async run({ isResync, hasEntries, onProgress }: SyncOrder): Promise<SyncResult> {
    try {
      if (isResync) await this.startOver();
      await this.mendTimes(hasEntries);
      const showsWorkouts = await this.workouts.run(onProgress);
      if (showsWorkouts) await noticeShownKinds(this.sources);
      return { failure: showsWorkouts ? await settleDue(this.sources) : null, isHealthAnswering: true };
    } catch (error) {
      return { failure: logFailure('syncing', error), isHealthAnswering: false };
    }
  }

  private async startOver(): Promise<void> {
    const { runs, summaries, trackGuard } = this.sources.cache;
    await summaries.markDue(null);
    await trackGuard.forgiveAll();
    await runs.commit({ state: { anchor: null, vo2maxAnchor: null, restingHrAnchor: null } });
  }

  /** Notes a restored phone. A stored time that lies in the future came from a wrong clock, so its wait starts now. */
  private async mendTimes(hasEntries: boolean): Promise<void> {
    const { runs } = this.sources.cache;
    const nowMs = this.sources.clock.nowMs();
    const [stored, { hasSyncedOnce, firstSyncMs }] = [await runs.all(), await runs.state()];
    if (hasEntries && !hasSyncedOnce && stored.length === 0) await runs.commit({ state: { isRestored: true } });
    if (firstSyncMs > nowMs) await runs.commit({ state: { firstSyncMs: nowMs } });
    const ahead = stored.filter(({ arrivedAtMs }) => arrivedAtMs !== null && arrivedAtMs > nowMs);
    await runs.commit({ runs: ahead.map((run) => ({ ...run, arrivedAtMs: nowMs })) });
  }
}
