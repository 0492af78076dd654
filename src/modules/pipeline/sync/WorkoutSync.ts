import { equals } from 'ramda';
import type { HealthPort, Workout, WorkoutReader } from '../../../interfaces/health';
import type { Clock, SystemPort } from '../../../interfaces/ports';
import type { StoredRun } from '../../../interfaces/run';
import { readEach } from '../../basics/failures/readEach';
import { contestedRuns } from '../../manyRuns/counting/countedRuns';
import { importWorkout } from '../../oneRun/workout/importWorkout';
import { AT_NEXT_SYNC, isDue } from '../../oneRun/workout/rereading';
import type { RunRepository } from '../../storage/cache/RunRepository';
import { settleDistance, settleOwnHr } from './settleRun';

export const PAGE_SIZE = 500;

type Importer = (workouts: readonly Workout[]) => StoredRun[];

/** Makes the stored runs match Health's workouts. The caller runs one sync at a time. */
export class WorkoutSync {
  private fullCheckIsDue = true;

  constructor(
    private readonly health: HealthPort,
    private readonly runs: RunRepository,
    private readonly clock: Clock,
    private readonly system: SystemPort,
  ) {}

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
    const { anchor, isHidden, hasSyncedOnce } = await this.runs.state();
    const before = await this.runs.all();
    // With nothing stored, the pages are a full listing themselves.
    const isEmpty = anchor === null && before.length + this.runs.damagedIds.length === 0;
    let byId: Map<string, StoredRun> | undefined;
    const context = {
      phoneZone: this.system.calendarStyle().timeZone,
      arrivedAtMs: hasSyncedOnce ? this.clock.nowMs() : null,
    };
    const importAll: Importer = (workouts) => {
      const stored = (byId ??= new Map(before.map((run) => [run.id, run])));
      return workouts
        .map((workout) => importWorkout(workout, stored.get(workout.id), context))
        .filter((run) => run !== null);
    };

    await this.readPages(anchor, importAll, onProgress);
    const oldestMs = await this.health.oldestWorkoutMs();
    if (isHidden !== (oldestMs === null)) await this.runs.commit({ state: { isHidden: !isHidden } });
    if (oldestMs === null) {
      this.requestFullCheck();
      return false;
    }
    if (this.fullCheckIsDue && !isEmpty) await this.compareWithListing(oldestMs, importAll);
    this.fullCheckIsDue = false;
    if (!hasSyncedOnce) await this.runs.commit({ state: { hasSyncedOnce: true } });
    return true;
  }

  /** The only sample reads of a sync: for runs without a total, and for runs that have a duplicate. */
  async settleUndecided(): Promise<void> {
    const nowMs = this.clock.nowMs();
    const lackDistance = async () => (await this.runs.all()).filter((run) => isDue(run.nextDistanceReadMs, nowMs));
    const lackOwnHr = async () =>
      contestedRuns(await this.runs.all()).filter((run) => isDue(run.nextOwnHrReadMs, nowMs));
    const steps = [
      async () => this.revisit(await lackDistance(), settleDistance),
      async () => this.revisit(await lackOwnHr(), settleOwnHr),
    ];
    await readEach(steps, (step) => step());
  }

  /** Sums the samples of a run without a total again. */
  renewDistance(run: StoredRun): Promise<void> {
    return this.revisit([run], settleDistance);
  }

  /** Health has begun to show this kind, so what was settled without it is open again. */
  async reopen(kind: 'distance' | 'heartRate'): Promise<void> {
    const field = kind === 'distance' ? 'nextDistanceReadMs' : 'nextOwnHrReadMs';
    const settled = (await this.runs.all()).filter(
      (run) => !(kind === 'distance' ? run.hasTotal : run.hasOwnHr) && !isDue(run[field], AT_NEXT_SYNC),
    );
    await this.runs.revise(settled.map((run) => ({ ...run, [field]: AT_NEXT_SYNC })));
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

  private async revisit(
    runs: readonly StoredRun[],
    settle: (run: StoredRun, reader: WorkoutReader, nowMs: number) => Promise<StoredRun>,
  ): Promise<void> {
    const changed: StoredRun[] = [];
    try {
      await readEach(runs, async (run) => {
        const settled = await this.health.withWorkout(run.id, (reader) => settle(run, reader, this.clock.nowMs()));
        if (settled && !equals(settled, run)) changed.push(settled);
      });
    } finally {
      await this.runs.revise(changed);
    }
  }
}
