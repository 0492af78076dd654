import { equals } from 'ramda';
import type { HealthPort, Workout, WorkoutReader } from '../../interfaces/health';
import type { Clock } from '../../interfaces/ports';
import type { StoredRun } from '../../interfaces/run';
import type { RunRepository } from '../database/RunRepository';
import { readEach } from '../health/failures';
import { contestedRuns } from '../runs/countedRuns';
import { importWorkout } from '../runs/importWorkout';
import { mayStillArrive } from '../runs/limits';
import { settleDistance, settleOwnHr } from './settleRun';

export const PAGE_SIZE = 500;

/** Makes the stored runs match Health's workouts. The caller runs one sync at a time. */
export class WorkoutSync {
  private fullCheckIsDue = true;

  constructor(
    private readonly health: HealthPort,
    private readonly runs: RunRepository,
    private readonly clock: Clock,
  ) {}

  /** The next sync also compares ids with a full listing, as the first of each launch does. */
  requestFullCheck(): void {
    this.fullCheckIsDue = true;
  }

  /** The next sync reads every workout again. */
  async restart(): Promise<void> {
    this.requestFullCheck();
    await this.runs.commit({ anchor: null });
  }

  /** Resolves to whether Health shows any workout: it shows none when access is denied. */
  async sync(onProgress: (runsRead: number) => void): Promise<boolean> {
    const anchor = await this.runs.anchor();
    // With nothing stored, the pages are a full listing themselves.
    const isFirst = anchor === null && (await this.runs.all()).length === 0;
    const sawWorkout = await this.readPages(anchor, onProgress);
    if (!sawWorkout && !(await this.health.hasWorkouts())) {
      this.requestFullCheck();
      return false;
    }

    const isFullCheck = this.fullCheckIsDue;
    this.fullCheckIsDue = false;
    try {
      if (isFullCheck && !isFirst) await this.compareWithListing();
      await this.settleUndecided(isFullCheck);
    } catch (error) {
      this.fullCheckIsDue ||= isFullCheck;
      throw error;
    }
    return true;
  }

  private async readPages(savedAnchor: string | null, onProgress: (runsRead: number) => void): Promise<boolean> {
    let anchor = savedAnchor;
    let sawWorkout = false;
    let runsRead = 0;
    for (;;) {
      const page = await this.health.readChanges(anchor, PAGE_SIZE);
      if (page === null) {
        await this.restart();
        return this.readPages(null, onProgress);
      }
      // An empty page may be denied access, and its anchor would skip all that it hides.
      if (page.workoutCount + page.deletedIds.length === 0) return sawWorkout;
      sawWorkout ||= page.workoutCount > 0;
      const runs = this.importAll(page.runs);
      const keepsAnchor = sawWorkout || savedAnchor !== null;
      await this.runs.commit({ runs, deletedIds: page.deletedIds, anchor: keepsAnchor ? page.anchor : undefined });
      onProgress((runsRead += runs.length));
      if (page.anchor === anchor) return sawWorkout;
      anchor = page.anchor;
    }
  }

  /** Finds deletions whose records Health has purged, and workouts that were hidden when the anchor passed them. */
  private async compareWithListing(): Promise<void> {
    const stored = await this.runs.all();
    const { ids, oldestStartMs, unknownRuns } = await this.health.listWorkouts(new Set(stored.map(({ id }) => id)));
    if (oldestStartMs === null) return;
    const deletedIds = stored.filter((run) => run.startMs >= oldestStartMs && !ids.has(run.id)).map(({ id }) => id);
    const runs = this.importAll(unknownRuns);
    if (runs.length + deletedIds.length > 0) await this.runs.commit({ runs, deletedIds });
  }

  /** The only sample reads of a sync: for runs without a total, and for runs that overlap. */
  private async settleUndecided(isFullCheck: boolean): Promise<void> {
    const nowMs = this.clock.nowMs();
    const withoutTotal = (await this.runs.all()).filter((run) => run.distanceIsProvisional);
    await this.revisit(withoutTotal, (run, reader) => settleDistance(run, reader, nowMs));

    const lacksOwnHr = (run: StoredRun) =>
      run.hasOwnHr === null || (!run.hasOwnHr && (isFullCheck || mayStillArrive(run, nowMs)));
    await this.revisit(contestedRuns(await this.runs.all()).filter(lacksOwnHr), settleOwnHr);
  }

  private async revisit(
    runs: readonly StoredRun[],
    settle: (run: StoredRun, reader: WorkoutReader) => Promise<StoredRun>,
  ): Promise<void> {
    const changed: StoredRun[] = [];
    try {
      await readEach(runs, async (run) => {
        const settled = await this.health.withWorkout(run.id, (reader) => settle(run, reader));
        if (settled && !equals(settled, run)) changed.push(settled);
      });
    } finally {
      if (changed.length > 0) await this.runs.commit({ runs: changed });
    }
  }

  private importAll(workouts: readonly Workout[]): StoredRun[] {
    return workouts.map((workout) => importWorkout(workout, this.clock)).filter((run) => run !== null);
  }
}
