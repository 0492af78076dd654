import { makeAutoObservable } from 'mobx';
import type { RouteEntry } from '../interfaces/entries';
import type { Route, Shape } from '../interfaces/routes';
import type { Run } from '../interfaces/run';
import type { Trend } from '../interfaces/trends';
import { parseName } from '../modules/basics/input/names';
import { describeRoute, nameOfRoute } from '../modules/manyRuns/routes/describeRoute';
import { hasLengthOf } from '../modules/manyRuns/routes/matching';
import { pointsOfRuns, trendOf } from '../modules/manyRuns/trends/trend';
import { paceSecPerKm } from '../modules/oneRun/workout/pace';
import type { BestsStore } from './BestsStore';
import type { EntriesStore } from './EntriesStore';
import { kept } from './kept';
import type { RunsStore } from './RunsStore';
import type { SummaryStore } from './SummaryStore';

interface Dependencies {
  readonly runs: RunsStore;
  readonly summaries: SummaryStore;
  readonly entries: EntriesStore;
  readonly bests: BestsStore;
}

/** The routes as they stand, and the runner's changes to them. Each change resolves to the message to show when nothing was saved. */
export class RoutesStore {
  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'standing'>(this, {
      dependencies: false,
      standing: kept,
      shapeGivers: kept,
      list: kept,
    });
  }

  /** Those with a visible run, most run first. */
  get list(): Route[] {
    const { runs, bests } = this.dependencies;
    const members = new Map<RouteEntry, Run[]>();
    for (const run of runs.visible) {
      const entry = this.entryOf(run);
      if (entry && !members.get(entry)?.push(run)) members.set(entry, [run]);
    }
    const isLeftOut = (run: Run) => bests.isLeftOut(run);
    return [...members]
      .map(([entry, itsRuns]) => describeRoute(entry, this.shapeOf(entry.number), itsRuns, isLeftOut))
      .sort((a, b) => b.runs.length - a.runs.length || b.runs[0].startMs - a.runs[0].startMs);
  }

  /**
   * For each route, merged ones too, the runs that can give it its shape: its first run, then those that were
   * matched, then those assigned by hand, which may lie on other ground. Locked runs are among them.
   */
  get shapeGivers(): ReadonlyMap<number, readonly Run[]> {
    const { runs, entries } = this.dependencies;
    const givers = new Map<number, { matched: Run[]; byHand: Run[] }>();
    for (const number of this.standing.keys()) givers.set(number, { matched: [], byHand: [] });
    for (let index = givers.size > 0 ? runs.counted.length - 1 : -1; index >= 0; index--) {
      const run = runs.counted[index];
      const entry = this.entryOf(run);
      if (!entry) continue;
      const matched = runs.entryOf('matchedRoute', run) ?? -1;
      if (this.standing.get(matched) === entry) givers.get(matched)?.matched.push(run);
      else givers.get(runs.entryOf('assignedRoute', run) ?? -1)?.byHand.push(run);
    }
    return new Map(
      entries.routes.flatMap(({ number, firstRunId }) => {
        const { matched, byHand } = givers.get(number) ?? {};
        const first = matched?.filter(({ id }) => id === firstRunId) ?? [];
        return matched && byHand ? [[number, [...first, ...matched, ...byHand]]] : [];
      }),
    );
  }

  /** By number, the route that each has become: itself, or the one that it was merged into. Deleted ones are absent. */
  private get standing(): ReadonlyMap<number, RouteEntry> {
    const { routes } = this.dependencies.entries;
    const byNumber = new Map(routes.map((route) => [route.number, route]));
    return new Map(
      routes.flatMap(({ number, mergedInto }) => {
        const route = byNumber.get(mergedInto ?? number);
        return route && !route.isDeleted ? [[number, route]] : [];
      }),
    );
  }

  shapeOf(number: number): Shape | null {
    for (const run of this.shapeGivers.get(number) ?? []) {
      const signature = this.dependencies.summaries.of(run)?.signature;
      if (signature) return { run, signature };
    }
    return null;
  }

  /** Null once it is deleted, or has no visible run. A merged route's number finds the one that took it in. */
  find(number: number): Route | null {
    const standing = this.standing.get(number);
    return this.list.find((route) => route.number === standing?.number) ?? null;
  }

  exists(number: number): boolean {
    return this.standing.has(number);
  }

  /** The routes to choose from for a run or a route of this length, those of about that length first. */
  choicesFor(lengthM: number, except: Route | null): Route[] {
    const others = this.list.filter((route) => route !== except);
    const fits = (route: Route) => Number(hasLengthOf({ distanceM: lengthM }, route.lengthM));
    return others.sort((a, b) => fits(b) - fits(a));
  }

  of(run: Run): Route | null {
    const entry = this.entryOf(run);
    return entry && this.find(entry.number);
  }

  nameOf(run: Run): string | null {
    const entry = this.entryOf(run);
    return entry && nameOfRoute(entry);
  }

  paceTrendOf({ runs }: Route): Trend | null {
    return trendOf(pointsOfRuns(runs, paceSecPerKm), 'all', this.dependencies.runs.horizon.today);
  }

  async rename(number: number, typed: string): Promise<string | null> {
    const { value: name, error } = parseName(typed);
    return error ?? this.change((route) => (route.number === number ? { ...route, name } : null));
  }

  merge(number: number, intoNumber: number): Promise<string | null> {
    return this.change((route) => {
      const [from, into] = [number, intoNumber].map((known) => this.standing.get(known));
      return into && from && from !== into && this.standing.get(route.number) === from
        ? { ...route, mergedInto: into.number }
        : null;
    });
  }

  /** Its runs keep their entries, and so count as assigned to none. */
  delete(number: number): Promise<string | null> {
    return this.change((route) => (route.number === number ? { ...route, isDeleted: true } : null));
  }

  /** Null removes the run from its route. */
  assign(run: Run, number: number | null): Promise<string | null> {
    const { runs, entries } = this.dependencies;
    return entries.save(() => ({ runEntries: runs.entriesFor('assignedRoute', run, number) }));
  }

  private entryOf(run: Run): RouteEntry | null {
    const { runs } = this.dependencies;
    const assigned = runs.entryOf('assignedRoute', run);
    return this.standing.get((assigned === undefined ? runs.entryOf('matchedRoute', run) : assigned) ?? -1) ?? null;
  }

  private change(changed: (route: RouteEntry) => RouteEntry | null): Promise<string | null> {
    const { entries } = this.dependencies;
    return entries.save(() => ({ routes: entries.routes.map(changed).filter((route) => route !== null) }));
  }
}
