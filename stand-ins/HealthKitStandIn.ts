import {
  AuthorizationRequestStatus,
  WorkoutActivityType,
  type FilterForSamples,
  type ObjectTypeIdentifier,
  type QuantityTypeIdentifier,
} from '@kingstinct/react-native-healthkit/types';
import { groupBy } from 'ramda';
import { condense } from '../history/condense';
import type { History, HistoryEntry, RecordedSample } from '../history/types';
import type { DailyKind } from '../src/interfaces/daily';
import type { SampleKind } from '../src/interfaces/samples';
import { READ_TYPES, type HealthKitLibrary, type WorkoutProxy } from '../src/modules/device/health/healthKitTypes';
import { AnchoredLog } from './AnchoredLog';
import { quantityOf, sourceRevisionOf, toQuantitySample, toRoutePieces, toWorkoutProxy } from './healthKitObjects';
import { minuteStatistics, seriesOf, statisticOf } from './healthKitStatistics';
import { IntervalIndex } from './IntervalIndex';

const QUERIES = ['changes', 'workouts', 'statistic', 'samples', 'minutes', 'route', 'sources', 'daily'] as const;
export type HealthQuery = (typeof QUERIES)[number];

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const WORKOUTS = 'HKWorkoutTypeIdentifier';
const ROUTES = 'HKWorkoutRouteTypeIdentifier';

const limited = <T>(items: readonly T[], limit: number) => items.slice(0, limit > 0 ? limit : undefined);

const windowOf = ({ date }: Pick<FilterForSamples, 'date'> = {}) =>
  [date?.startDate?.getTime() ?? -Infinity, date?.endDate?.getTime() ?? Infinity] as const;

/** Takes the place of @kingstinct/react-native-healthkit, with the quirks that it has on a phone. */
export class HealthKitStandIn {
  /** The types whose prompt has been answered. A query for any other rejects. */
  askedTypes = new Set<ObjectTypeIdentifier>();
  /** A refusal is never reported: what is denied just reads as empty. */
  denied = new Set<'workouts' | 'route' | SampleKind | DailyKind>();
  /** Workouts that start earlier are not shown. */
  readableFromMs = -Infinity;
  locked = false;
  hasStatistics = true;
  /** Runs before each query, and may delay or fail it. `uuid` is that of the workout that it is about. */
  beforeQuery: ((query: HealthQuery, uuid?: string) => void | Promise<void>) | null = null;

  readonly queries = Object.fromEntries(QUERIES.map((query) => [query, 0])) as Record<HealthQuery, number>;
  backgroundTypes: readonly ObjectTypeIdentifier[] = [];
  readonly liveProxies = new Set<WorkoutProxy>();
  readonly daily: Record<DailyKind, AnchoredLog<RecordedSample>> = {
    vo2max: new AnchoredLog(),
    restingHr: new AnchoredLog(),
  };

  private readonly log = new AnchoredLog<HistoryEntry>();
  private byTime: IntervalIndex<HistoryEntry> | null = null;
  private readonly looseSamples: Map<string, IntervalIndex<RecordedSample>>;
  private readonly observers = new Set<{ sinceMs: number; notify: () => void }>();

  constructor(
    history: History,
    private readonly nowMs: () => number,
  ) {
    const loose = Object.entries(history.looseSamples ?? {});
    this.looseSamples = new Map(
      loose.map(([kind, samples]) => [kind, new IntervalIndex(samples, (sample) => [sample[0], sample[1]])]),
    );
    for (const entry of history.entries) this.add(entry);
    for (const kind of ['vo2max', 'restingHr'] as const) {
      history.daily?.[kind]?.forEach((sample, index) => this.daily[kind].add(`${kind}-${index}`, sample));
    }
  }

  get promptAnswered(): boolean {
    return this.askedTypes.size > 0;
  }

  set promptAnswered(isAnswered: boolean) {
    this.askedTypes = new Set(isAnswered ? Object.values(READ_TYPES).flat() : []);
  }

  get workouts() {
    return [...this.log.items.values()].map(({ workout }) => workout);
  }

  add(entry: HistoryEntry): void {
    this.log.add(entry.workout.uuid, entry);
    this.changed(entry.workout.start);
  }

  /** Changes what a workout owns, as when samples arrive late. No anchor shows it. */
  replace(entry: HistoryEntry): void {
    this.log.items.set(entry.workout.uuid, entry);
    this.byTime = null;
  }

  condense(uuid: string): void {
    const entry = this.log.items.get(uuid);
    if (entry) this.replace(condense(entry));
  }

  delete(uuid: string): void {
    const entry = this.log.items.get(uuid);
    this.log.delete(uuid);
    if (entry) this.changed(entry.workout.start);
  }

  purgeDeletionRecords(): void {
    for (const log of [this.log, ...Object.values(this.daily)]) log.purgeDeletionRecords();
  }

  readonly library: HealthKitLibrary = {
    getRequestStatusForAuthorization: async ({ toRead = [] }) =>
      toRead.every((type) => this.askedTypes.has(type))
        ? AuthorizationRequestStatus.unnecessary
        : AuthorizationRequestStatus.shouldRequest,

    requestAuthorization: async ({ toRead = [], toShare }) => {
      if (toShare) throw new Error('The app must not ask to write.');
      for (const type of toRead) this.askedTypes.add(type);
      return true;
    },

    queryWorkoutSamplesWithAnchor: async ({ anchor, limit }) => {
      await this.begin('changes', WORKOUTS);
      const { added, ...page } = this.log.read(anchor, limit, this.denied.has('workouts'), (entry) =>
        this.isReadable(entry),
      );
      return { ...page, workouts: added.map(([, entry]) => this.proxyOf(entry)) };
    },

    queryWorkoutSamples: async ({ filter = {}, limit, ascending }) => {
      await this.begin('workouts', WORKOUTS, filter.uuid);
      const { items } = this.log;
      // A uuid that does not parse drops the filter. A recording's own ids pass, whatever their form.
      const uuid = filter.uuid && (UUID.test(filter.uuid) || items.has(filter.uuid)) ? filter.uuid : null;
      const [fromMs, toMs] = windowOf(filter);
      const passes = ({ workout }: HistoryEntry) =>
        (!filter.date || (workout.end >= fromMs && workout.start < toMs)) &&
        [undefined, WorkoutActivityType[workout.activityType as 'running']].includes(filter.workoutActivityType);
      const entries = (uuid ? [items.get(uuid)] : [...items.values()])
        .filter((entry) => entry !== undefined)
        .filter((entry) => this.isReadable(entry) && passes(entry))
        .sort((a, b) => ((a.workout.start || 0) - (b.workout.start || 0)) * (ascending ? 1 : -1));
      return limited(entries, limit).map((entry) => this.proxyOf(entry));
    },

    queryQuantitySamples: async (identifier, { filter, limit, unit, ascending }) => {
      await this.begin('samples', identifier, filter?.workout?.uuid);
      const quantity = quantityOf(identifier, unit);
      const found = this.denied.has(quantity.kind) ? [] : this.findSamples(quantity.kind as SampleKind, filter);
      const sorted = found.sort((a, b) => (a[0] - b[0]) * (ascending ? 1 : -1));
      return limited(sorted, limit).map((sample) => toQuantitySample(sample, quantity));
    },

    queryQuantitySamplesWithAnchor: async (identifier, { anchor, limit, unit }) => {
      await this.begin('daily', identifier);
      const quantity = quantityOf(identifier, unit);
      const { added, ...page } = this.daily[quantity.kind as DailyKind].read(
        anchor,
        limit,
        this.denied.has(quantity.kind),
      );
      return { ...page, samples: added.map(([uuid, sample]) => toQuantitySample(sample, quantity, uuid)) };
    },

    queryStatisticsCollectionForQuantitySeparateBySource: async (
      identifier,
      statistics,
      anchorDate,
      interval,
      options,
    ) => {
      const workout = options?.filter?.workout;
      await this.begin('minutes', identifier, workout?.uuid);
      if (!workout || interval.minute !== 1)
        throw new Error('The stand-in has statistics only of a workout, by the minute.');
      const [entry, quantity] = [this.entryOf(workout), quantityOf(identifier, options.unit)];
      const samples = entry && !this.denied.has(quantity.kind) ? seriesOf(entry, quantity.kind as SampleKind) : [];
      return Object.entries(groupBy(([, , , source]) => source, samples)).flatMap(([name, itsSamples = []]) =>
        minuteStatistics(itsSamples, quantity, statistics, anchorDate.getTime()).map(({ sources: _, ...minute }) => ({
          ...minute,
          source: sourceRevisionOf(name).source,
        })),
      );
    },

    querySources: async (identifier) => {
      await this.begin('sources', identifier);
      const kind =
        identifier === ROUTES
          ? 'route'
          : (quantityOf(identifier as QuantityTypeIdentifier, undefined).kind as SampleKind);
      if (this.denied.has(kind)) return [];
      let source = this.looseSamples.get(kind)?.overlapping(-Infinity, Infinity)[0]?.[3];
      // The first is enough for the app, and spares a generated history from making all its samples.
      for (const entry of source === undefined ? this.log.items.values() : []) {
        source =
          (kind === 'route' ? entry.route() : seriesOf(entry, kind)).length > 0 ? entry.workout.source : undefined;
        if (source !== undefined) break;
      }
      return source === undefined ? [] : [sourceRevisionOf(source).source];
    },

    subscribeToChanges: (typeIdentifier, callback) => {
      const observer = { sinceMs: this.nowMs(), notify: () => callback({ typeIdentifier }) };
      this.observers.add(observer);
      return { remove: () => this.observers.delete(observer) };
    },

    enableBackgroundDelivery: async (identifier) => {
      this.backgroundTypes = [identifier];
      return true;
    },
  };

  private async begin(query: HealthQuery, type: ObjectTypeIdentifier, uuid?: string): Promise<void> {
    this.queries[query]++;
    await this.beforeQuery?.(query, uuid);
    if (!this.askedTypes.has(type))
      throw new Error('Error Domain=com.apple.healthkit Code=5 "Authorization not determined"');
    if (this.locked && query !== 'statistic') {
      throw new Error('Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"');
    }
  }

  private isReadable({ workout }: HistoryEntry): boolean {
    return !this.denied.has('workouts') && !(workout.start < this.readableFromMs);
  }

  /** An observer hears only of workouts that start after it was made. */
  private changed(startMs: number): void {
    this.byTime = null;
    for (const observer of this.observers) if (startMs >= observer.sinceMs) observer.notify();
  }

  private entryOf(proxy: WorkoutProxy): HistoryEntry | undefined {
    if (!this.liveProxies.has(proxy)) throw new Error('The workout was used after dispose().');
    return this.log.items.get(proxy.uuid);
  }

  private findSamples(kind: SampleKind, filter: FilterForSamples = {}): RecordedSample[] {
    const [fromMs, toMs] = windowOf(filter);
    const inWindow = (samples: readonly RecordedSample[] = []) =>
      samples.filter(([startMs, endMs]) => !(endMs < fromMs || startMs >= toMs));
    if (filter.workout) return inWindow(this.entryOf(filter.workout)?.samples(kind));

    this.byTime ??= new IntervalIndex([...this.log.items.values()], ({ workout: { start, end, durationSec } }) => [
      start,
      Math.max(end, start + (durationSec || 0) * 1000),
    ]);
    const owned = this.byTime.overlapping(fromMs, toMs).flatMap((entry) => inWindow(entry.samples(kind)));
    return [...(this.looseSamples.get(kind)?.overlapping(fromMs, toMs) ?? []), ...owned];
  }

  private proxyOf({ workout }: HistoryEntry): WorkoutProxy {
    const proxy = toWorkoutProxy(workout, {
      getStatistic: async (identifier, unit) => {
        await this.begin('statistic', identifier, workout.uuid);
        const entry = this.entryOf(proxy);
        const quantity = quantityOf(identifier, unit);
        return entry && this.hasStatistics && !this.denied.has(quantity.kind)
          ? statisticOf(entry, quantity)
          : undefined;
      },
      getWorkoutRoutes: async () => {
        await this.begin('route', ROUTES, workout.uuid);
        return this.denied.has('route') ? [] : toRoutePieces(this.entryOf(proxy)?.route() ?? []);
      },
      dispose: () => void this.liveProxies.delete(proxy),
    });
    this.liveProxies.add(proxy);
    return proxy;
  }
}
