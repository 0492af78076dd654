import { computed, makeObservable } from 'mobx';
import type { EntriesChange } from '../interfaces/entries';
import type { Shape } from '../interfaces/routes';
import type { Run } from '../interfaces/run';
import { logFailure } from '../modules/basics/failures/failureOf';
import { SingleFlight } from '../modules/basics/tasks/singleFlight';
import { matchRuns, MIN_ROUTE_M, type Matches } from '../modules/manyRuns/routes/matching';
import type { Summariser } from '../modules/pipeline/pass/Summariser';
import type { EntriesStore } from './EntriesStore';
import type { RoutesStore } from './RoutesStore';
import type { RunsStore } from './RunsStore';
import type { SummaryStore } from './SummaryStore';

/** Between batches the screen gets a turn. */
const BATCH_SIZE = 200;

interface Dependencies {
  readonly runs: RunsStore;
  readonly summaries: SummaryStore;
  readonly summariser: Summariser;
  readonly entries: EntriesStore;
  readonly routes: RoutesStore;
}

/** Puts runs on routes as their signatures arrive. A run is compared once, and one with an entry never. */
export class MatchingStore {
  readonly flight = new SingleFlight(() => this.matchOnce());

  constructor(private readonly dependencies: Dependencies) {
    makeObservable(this, { unreadShapeGivers: computed, lockedShapeGivers: computed });
  }

  /** For each route without a shape, as after a purge, its runs that have yet to be read. */
  get unreadShapeGivers(): Run[][] {
    const { routes, summaries } = this.dependencies;
    const isUnread = ({ id }: Run) =>
      (summaries.records.get(id)?.state ?? 'due') === 'due' && !summaries.failedIds.has(id);
    return [...routes.shapeGivers]
      .filter(([number]) => routes.shapeOf(number) === null)
      .map(([, givers]) => givers.filter(isUnread))
      .filter((givers) => givers.length > 0);
  }

  /** One run of each route that only a locked run can give a shape. The pass reads them too. */
  get lockedShapeGivers(): Run[] {
    const { runs, summaries } = this.dependencies;
    if (!summaries.isLoaded) return [];
    return this.unreadShapeGivers
      .filter((givers) => !givers.some((run) => runs.isVisible(run)))
      .map(([first]) => first);
  }

  /** Never rejects. What fails to be saved is matched again after the next sync. */
  match(): Promise<void> {
    return this.flight.request();
  }

  private async matchOnce(): Promise<void> {
    const { entries, summariser } = this.dependencies;
    for (let isMore = true; isMore;) {
      let matches = null as Matches | null;
      const failure = await entries.save(() => {
        matches = this.nextBatch();
        return matches ? this.toChange(matches) : {};
      });
      if (failure !== null || !matches) return;
      isMore = await summariser.markUnmatched(matches.unmatched.map(({ id }) => id)).then(
        () => true,
        (error: unknown) => !logFailure('noting unmatched runs', error),
      );
    }
  }

  private nextBatch(): Matches | null {
    const { runs, summaries, entries, routes } = this.dependencies;
    // Without a route's shape, its ground would be taken for a new one.
    if (!summaries.isLoaded || this.unreadShapeGivers.length > 0) return null;
    const { records } = summaries;
    const [pending, pool]: Shape[][] = [[], []];
    for (const run of runs.counted) {
      const record = records.get(run.id);
      const signature = record?.summary?.signature;
      if (!signature || run.distanceM < MIN_ROUTE_M) continue;
      if (runs.entryOf('matchedRoute', run) !== undefined || runs.entryOf('assignedRoute', run) !== undefined) continue;
      if (record.isUnmatched) pool.push({ run, signature });
      else if (pending.length < BATCH_SIZE && runs.isVisible(run)) pending.push({ run, signature });
    }
    if (pending.length === 0) return null;
    const shapes = [...routes.shapeGivers.keys()].flatMap((number) => {
      const shape = routes.shapeOf(number);
      return shape ? [{ ...shape, number }] : [];
    });
    return matchRuns(pending, { routes: shapes, pool, nextNumber: (entries.routes.at(-1)?.number ?? 0) + 1 });
  }

  private toChange({ joined, newRoutes }: Matches): EntriesChange {
    return {
      runEntries: joined.flatMap(({ run, number }) => this.dependencies.runs.entriesFor('matchedRoute', run, number)),
      routes: newRoutes.map(({ number, run }) => ({
        number,
        name: null,
        firstRunId: run.id,
        mergedInto: null,
        isDeleted: false,
      })),
    };
  }
}
