import type { HealthPort, Workout } from '../../../interfaces/health';
import type { Ports } from '../../../interfaces/ports';
import type { StoredRun } from '../../../interfaces/run';
import { importWorkout } from '../../oneRun/workout/importWorkout';
import type { RunRepository } from '../../storage/cache/RunRepository';

export const PAGE_SIZE = 500;

type Importer = (workouts: readonly Workout[]) => StoredRun[];

/** Makes the stored runs match Health's workouts. The caller runs one sync at a time. */
export class WorkoutSync {
  /** Health gave the latest sync its changes, so a read that fails after it is that workout's own fault. */
  isAnswering = false;
  private fullCheckIsDue = true;

  private readonly health: HealthPort;

  constructor(
    private readonly ports: Pick<Ports, 'health' | 'clock' | 'system'>,
    private readonly runs: RunRepository,
  ) {
    this.health = ports.health;
  }

  /** The next sync also compares ids with a full listing, as the first of each launch does. */
  requestFullCheck(): void {
    this.fullCheckIsDue = true;
  }

  /** The next sync reads every workout again. */
  async restart(): Promise<void> {
    this.requestFullCheck();
    await this.runs.commit({ state: { anchor: null } });
  }

  /** Resolves to whether Health shows any workout: it shows none when access is denied. */
  async readWorkouts(onProgress: (runsRead: number) => void): Promise<boolean> {
    const { clock, system } = this.ports;
    const { anchor, isHidden, hasSyncedOnce } = await this.runs.state();
    const before = await this.runs.all();
    // With nothing stored, the pages are a full listing themselves.
    const isEmpty = anchor === null && before.length + this.runs.damagedIds.length === 0;
    let byId: Map<string, StoredRun> | undefined;
    const context = {
      phoneZone: system.calendarStyle().timeZone,
      arrivedAtMs: hasSyncedOnce ? clock.nowMs() : null,
    };
    const importAll: Importer = (workouts) => {
      const stored = (byId ??= new Map(before.map((run) => [run.id, run])));
      return workouts
        .map((workout) => importWorkout(workout, stored.get(workout.id), context))
        .filter((run) => run !== null);
    };

    await this.readPages(anchor, importAll, onProgress);
    this.isAnswering = true;
    const oldestMs = await this.health.oldestWorkoutMs();
    if (isHidden !== (oldestMs === null)) await this.runs.commit({ state: { isHidden: !isHidden } });
    if (oldestMs === null) {
      this.requestFullCheck();
      return false;
    }
    if (this.fullCheckIsDue && !isEmpty) await this.compareWithListing(oldestMs, importAll);
    this.fullCheckIsDue = false;
    if (!hasSyncedOnce) await this.runs.commit({ state: { hasSyncedOnce: true, firstSyncMs: clock.nowMs() } });
    return true;
  }

  private async readPages(savedAnchor: string | null, importAll: Importer, onProgress: (runsRead: number) => void) {
    let keepsAnchor = savedAnchor !== null;
    let runsRead = 0;
    for (let anchor = savedAnchor; ;) {
      const page = await this.health.readChanges(anchor, PAGE_SIZE);
      if (page === null) {
        await this.restart();
        [anchor, keepsAnchor] = [null, false];
        continue;
      }
      // An empty page may be denied access, and its anchor would skip all that it hides.
      if (page.workoutCount + page.deletedIds.length === 0) return;
      keepsAnchor ||= page.workoutCount > 0;
      const runs = importAll(page.runs);
      await this.runs.commit({
        runs,
        deletedIds: page.deletedIds,
        state: keepsAnchor ? { anchor: page.anchor } : undefined,
      });
      onProgress((runsRead += runs.length));
      if (page.anchor === anchor) return;
      anchor = page.anchor;
    }
  }

  /** Finds deletions whose records Health has purged, damaged rows, and workouts that were hidden when the anchor passed. */
  private async compareWithListing(oldestMs: number, importAll: Importer): Promise<void> {
    const stored = await this.runs.all();
    const { ids, unknownRuns } = await this.health.listRuns(new Set(stored.map(({ id }) => id)));
    // Access may have been withdrawn since the oldest workout was found.
    if (ids.size === 0 && (await this.health.oldestWorkoutMs()) === null) return;
    const inReach = stored.filter((run) => run.startMs >= oldestMs).map(({ id }) => id);
    const deletedIds = [...inReach, ...this.runs.damagedIds].filter((id) => !ids.has(id));
    await this.runs.commit({ runs: importAll(unknownRuns), deletedIds });
  }
}
