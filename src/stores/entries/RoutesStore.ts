import { makeAutoObservable } from 'mobx';
import type { Outline } from '../../interfaces/details';
import type { RouteEntry } from '../../interfaces/entries';
import type { Saving } from '../../interfaces/problems';
import type { Recording } from '../../interfaces/recording';
import type { RouteOrigin, NoRankReason, Route } from '../../interfaces/routes';
import type { Run } from '../../interfaces/run';
import type { Trend } from '../../interfaces/trends';
import { logFailure } from '../../modules/basics/failures/failureOf';
import { parseName } from '../../modules/basics/input/names';
import { addTo } from '../../modules/basics/maths/addTo';
import { describeRoute, placeOnRoute } from '../../modules/manyRuns/routes/describeRoute';
import { NO_ROUTE, originsOf, routeShapesOf, survivingRoutes } from '../../modules/manyRuns/routes/origins';
import { hasLengthOf, routeOfTrimmed, type RouteShape } from '../../modules/manyRuns/routes/matching';
import { holderOf, routeNames } from '../../modules/manyRuns/routes/routeNames';
import { pointsOfRuns, routeTrend } from '../../modules/manyRuns/trends/trend';
import { applyCorrections } from '../../modules/oneRun/corrections/applyCorrections';
import { NO_CORRECTION } from '../../modules/oneRun/corrections/kinds';
import { outlineOf } from '../../modules/oneRun/tracks/outline';
import { paceSecPerKm } from '../../modules/oneRun/workout/pace';
import { loadDetail } from '../../modules/pipeline/pass/storedDetail';
import type { Cache } from '../../modules/storage/cache/openCache';
import type { RecordingsStore } from '../history/RecordingsStore';
import type { RunsStore } from '../history/RunsStore';
import type { SummaryStore } from '../history/SummaryStore';
import { cached } from '../cached';
import type { EntriesStore } from './EntriesStore';

interface Dependencies {
  readonly recordings: RecordingsStore;
  readonly runs: RunsStore;
  readonly summaries: SummaryStore;
  readonly entries: EntriesStore;

  readonly cache: Cache;
}

/** The routes as they stand, and the runner's changes to them. */
export class RoutesStore {
  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'survivors' | 'names' | 'all' | 'shapes' | 'entryOf'>(this, {
      names: cached,
      all: cached,
      dependencies: false,
      survivors: cached,
      origins: cached,
      list: cached,
      shapes: cached,
      entryOf: false,
    });
  }

  /** Those with a visible run, most run first. */
  get list(): Route[] {
    return this.all.filter(({ runs }) => runs.length > 0);
  }

  /** Those that the runner has named, but that have no visible run. */
  get dormant(): Route[] {
    return this.all.filter(({ runs }) => runs.length === 0);
  }

  /** Also those without a visible run that the runner has named. */
  private get all(): Route[] {
    const { runs, summaries } = this.dependencies;
    const members = new Map<RouteEntry, Run[]>();
    for (const run of runs.visible) {
      const entry = this.entryOf(run);
      if (entry) addTo(members, entry, run);
    }

    return this.origins
      .flatMap((origin) => {
        const { entry } = origin;
        const name = this.names.get(entry.number);
        if (name === undefined || (entry.name === null && !members.has(entry))) return [];
        return [describeRoute(origin, name, members.get(entry) ?? [], summaries.records)];
      })
      .sort((a, b) => b.runs.length - a.runs.length || (b.runs[0]?.startMs ?? 0) - (a.runs[0]?.startMs ?? 0));
  }

  private get names(): ReadonlyMap<number, string> {
    return routeNames(
      [...this.survivors].filter(([number, entry]) => number === entry.number).map(([, entry]) => entry),
    );
  }

  /** Of every route that there ever was. Locked runs give shapes too. */
  get origins(): readonly RouteOrigin[] {
    const { recordings, entries } = this.dependencies;
    return entries.routes.length === 0 ? [] : originsOf(recordings.recordings, entries);
  }

  private get shapes(): readonly RouteShape[] {
    return routeShapesOf(this.origins, this.dependencies.summaries).shapes;
  }

  /** By number, the route that each has become. Deleted ones are absent. */
  private get survivors(): ReadonlyMap<number, RouteEntry> {
    const all = survivingRoutes(this.dependencies.entries.routes);
    return new Map([...all].filter(([, { isDeleted }]) => !isDeleted));
  }

  /** Null once it is deleted, or has neither a name nor a visible run. A merged route's number finds the one that took it in. */
  find(number: number): Route | null {
    const survivor = this.survivors.get(number);
    return this.all.find((route) => route.number === survivor?.number) ?? null;
  }

  exists(number: number): boolean {
    return this.survivors.has(number);
  }

  /** The routes to choose from for a run or a route of this length, those of about that length first. */
  choicesFor(lengthM: number | null, except: Route | null): Route[] {
    const others = this.all.filter(({ number }) => number !== except?.number);
    const fits = (route: Route) =>
      Number(lengthM !== null && route.lengthM !== null && hasLengthOf({ distanceM: lengthM }, route.lengthM));
    return others.sort((a, b) => fits(b) - fits(a));
  }

  placeOf(run: Run, route: Route): number | NoRankReason | null {
    return placeOnRoute(run, route);
  }

  /** How many of a route's ranked runs would have no rank on the one that takes it in. */
  ranksLostBy({ ranked }: Route, into: Route): number {
    return ranked.filter((run) => typeof this.placeOf(run, into) === 'string').length;
  }

  of(run: Run): Route | null {
    const entry = this.entryOf(run);
    return entry && this.find(entry.number);
  }

  nameOf(run: Run): string | null {
    const entry = this.entryOf(run);
    return entry && (this.names.get(entry.number) ?? null);
  }

  /** From what is stored, without what was cut at its end. Never rejects. */
  async outlineOf(recording: Recording): Promise<Outline | null> {
    try {
      const { run, detail } = applyCorrections(
        recording,
        NO_CORRECTION,
        await loadDetail(this.dependencies.cache, recording),
      );
      return outlineOf(detail.track, run);
    } catch (error) {
      logFailure('loading a track', error);
      return null;
    }
  }

  /** Of the runs that have a rank. */
  paceTrendOf({ runs, ranked }: Route): Trend | null {
    const hasRank = new Set(ranked);
    return routeTrend(
      pointsOfRuns(runs, (run) => (hasRank.has(run) ? paceSecPerKm(run) : null)),
      this.dependencies.runs.horizon,
    );
  }

  async rename(number: number, typed: string): Saving {
    const { value: name, error } = parseName(typed);
    if (error !== undefined) return error;
    if (name === this.names.get(number)) return null;
    const holderNumber = holderOf(name, number, this.names);
    if (holderNumber !== null) {
      const holder = this.all.find((route) => route.number === holderNumber);
      return { cause: 'nameTaken', name, holder: holder ?? null };
    }
    return this.change((route) => (route.number === number ? { ...route, name } : null));
  }

  merge(number: number, intoNumber: number): Saving {
    return this.change((route) => {
      const [from, into] = [number, intoNumber].map((known) => this.survivors.get(known));
      return into && from && from !== into && this.survivors.get(route.number) === from
        ? { ...route, mergedInto: into.number }
        : null;
    });
  }

  /** Its runs keep their entries, and so count as assigned to none. */
  delete(number: number): Saving {
    const deletedDay = this.dependencies.runs.horizon.today;
    return this.change((route) => (route.number === number ? { ...route, isDeleted: true, deletedDay } : null));
  }

  /** Null removes the run from its route. */
  assign(run: Run, number: number | null): Saving {
    const { recordings, entries } = this.dependencies;
    return entries.save(() => ({ runEntries: recordings.entriesFor('assignedRoute', run, number) }));
  }

  private entryOf(run: Run): RouteEntry | null {
    const assigned = this.dependencies.recordings.entryOf('assignedRoute', run);
    const number = assigned === undefined ? this.matchedNumberOf(run) : assigned;
    return this.survivors.get(number ?? NO_ROUTE) ?? null;
  }

  private matchedNumberOf(run: Run): number | null {
    const matched = this.dependencies.recordings.entryOf('matchedRoute', run) ?? null;
    const signature = run.summary?.trimmedSignature;
    return signature ? routeOfTrimmed({ recording: run.recording, signature }, matched, this.shapes) : matched;
  }

  private change(changed: (route: RouteEntry) => RouteEntry | null): Saving {
    const { entries } = this.dependencies;
    return entries.save(() => ({ routes: entries.routes.map(changed).filter((route) => route !== null) }));
  }
}
