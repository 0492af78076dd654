import { once } from 'ramda';
import type { Workout } from '../../../interfaces/health';
import type { Recording } from '../../../interfaces/recording';
import { importWorkout } from '../../oneRun/workout/importWorkout';
import type { Sources } from '../sources';
import { readPages } from './readPages';

export const PAGE_SIZE = 500;

type Importer = (workouts: readonly Workout[]) => Recording[];

/** Makes the stored runs match Health's workouts. */
export class WorkoutSync {
  private hasComparedIds = false;

  constructor(private readonly sources: Sources) {}

  /** Resolves to whether Health shows any workout: it shows none when access is denied. */
  async run(onProgress: (runsRead: number) => void): Promise<boolean> {
    const { health, clock, cache } = this.sources;
    const { anchor, isHidden, hasSyncedOnce } = await cache.runs.state();
    const before = await cache.runs.all();
    const importAll = this.importer(before, hasSyncedOnce ? clock.nowMs() : null);
    let runsRead = 0;
    const isFromStart = await readPages(
      anchor,
      (from) => health.readChanges(from, PAGE_SIZE),
      async (page, newAnchor) => {
        const runs = importAll(page.runs);
        await cache.runs.commit({ runs, deletedIds: page.deletedIds, state: { anchor: newAnchor } });
        onProgress((runsRead += runs.length));
      },
    );
    // With nothing stored before, the pages were a full listing themselves.
    if (isFromStart) this.hasComparedIds = before.length + cache.runs.damagedIds.length === 0;

    const oldestMs = await health.oldestWorkoutMs();
    if (isHidden !== (oldestMs === null)) await cache.runs.commit({ state: { isHidden: !isHidden } });
    if (oldestMs !== null && !this.hasComparedIds) await this.compareWithListing(oldestMs, importAll);
    this.hasComparedIds = oldestMs !== null;
    if (oldestMs === null) return false;
    if (!hasSyncedOnce) await cache.runs.commit({ state: { hasSyncedOnce: true, firstSyncMs: clock.nowMs() } });
    return true;
  }

  private importer(stored: readonly Recording[], arrivedAtMs: number | null): Importer {
    const context = { phoneZone: this.sources.system.calendarStyle().timeZone, arrivedAtMs };
    const byId = once(() => new Map(stored.map((run) => [run.id, run])));
    return (workouts) => workouts.flatMap((workout) => importWorkout(workout, byId().get(workout.id), context) ?? []);
  }

  /** Finds deletions whose records Health has purged, damaged rows, and workouts that were hidden when the anchor passed. */
  private async compareWithListing(oldestMs: number, importAll: Importer): Promise<void> {
    const { health, cache } = this.sources;
    const stored = await cache.runs.all();
    const { ids, unknownRuns } = await health.listRuns(new Set(stored.map(({ id }) => id)));
    // Access may have been withdrawn since the oldest workout was found.
    if (ids.size === 0 && (await health.oldestWorkoutMs()) === null) return;
    const inReach = stored.filter((run) => run.startMs >= oldestMs).map(({ id }) => id);
    const missingIds = [...inReach, ...cache.runs.damagedIds].filter((id) => !ids.has(id));
    await cache.runs.commit({ runs: importAll(unknownRuns), missingIds });
  }
}
