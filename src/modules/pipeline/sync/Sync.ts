import { equals } from 'ramda';
import type { Ports } from '../../../interfaces/ports';
import { DETAIL_KINDS } from '../../oneRun/summary/kinds';
import type { Cache } from '../../storage/cache/openCache';
import { findHiddenKinds } from './hiddenKinds';
import { Settling } from './Settling';
import { WorkoutSync } from './WorkoutSync';

/** The first step: it makes the stored runs match Health, and marks the detail that the pass must read again. */
export class Sync {
  readonly workouts: WorkoutSync;
  readonly settling: Settling;
  private resyncIsDue = false;

  constructor(
    private readonly ports: Pick<Ports, 'health' | 'clock' | 'system'>,
    private readonly cache: Cache,
  ) {
    this.workouts = new WorkoutSync(ports, cache.runs);
    this.settling = new Settling(ports, cache);
    cache.database.onReset(() => this.workouts.requestFullCheck());
  }

  /** The next sync has everything read again, also what was given up. */
  requestResync(): void {
    this.resyncIsDue = true;
  }

  async run(onProgress: (runsRead: number) => void): Promise<void> {
    if (this.resyncIsDue) await this.startOver();
    if (!(await this.workouts.readWorkouts(onProgress))) return;
    await this.noticeShownKinds();
    await this.settling.settleDue();
  }

  private async startOver(): Promise<void> {
    const { summaries, trackGuard, failedReads } = this.cache;
    await summaries.markDue(null);
    await trackGuard.forgiveAll();
    await failedReads.forgive(failedReads.failedIds);
    await this.workouts.restart();
    this.resyncIsDue = false;
  }

  /** Runs that were read while Health hid a kind are read again once it shows it. */
  private async noticeShownKinds(): Promise<void> {
    const { runs, summaries } = this.cache;
    const before = (await runs.state()).hiddenKinds;
    const hiddenKinds = await findHiddenKinds(this.ports.health, before);
    if (equals<readonly string[] | null>(hiddenKinds, before)) return;
    for (const kind of DETAIL_KINDS.filter((known) => before?.includes(known) && !hiddenKinds.includes(known))) {
      await summaries.markDue(kind);
      if (kind === 'distance' || kind === 'heartRate') await this.settling.reopen(kind);
    }
    await runs.commit({ state: { hiddenKinds } });
  }
}
