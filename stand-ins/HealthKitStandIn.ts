import {
  AuthorizationRequestStatus,
  type FilterForSamples,
  type ObjectTypeIdentifier,
} from '@kingstinct/react-native-healthkit/types';
import type { History, HistoryEntry, RecordedSample } from '../history/types';
import type { SampleKind } from '../src/interfaces/samples';
import type { HealthKitLibrary, WorkoutProxy } from '../src/modules/health/healthKitTypes';
import { quantityOf, statisticOf, toQuantitySample, toRoutePieces, toWorkoutProxy } from './healthKitObjects';

export type HealthQuery = 'changes' | 'workouts' | 'statistic' | 'samples' | 'route';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const ANCHOR = /^anchor:(\d+)$/;

const limited = <T>(items: readonly T[], limit: number) => items.slice(0, limit > 0 ? limit : undefined);

/** Takes the place of @kingstinct/react-native-healthkit, with the quirks that it has on a phone. */
export class HealthKitStandIn {
  promptAnswered = false;
  /** A refusal is never reported: what is denied just reads as empty. */
  denied = new Set<'workouts' | 'route' | SampleKind>();
  /** Workouts that start earlier are not shown. */
  readableFromMs = -Infinity;
  locked = false;
  hasStatistics = true;
  /** Runs before each query, and may delay or fail it. */
  beforeQuery: ((query: HealthQuery) => void | Promise<void>) | null = null;

  readonly queries: Record<HealthQuery, number> = { changes: 0, workouts: 0, statistic: 0, samples: 0, route: 0 };
  requestedTypes: readonly ObjectTypeIdentifier[] = [];
  backgroundTypes: readonly ObjectTypeIdentifier[] = [];
  readonly liveProxies = new Set<WorkoutProxy>();

  private readonly entries = new Map<string, HistoryEntry>();
  /** Additions and deletions in store order. An anchor is a position in it. */
  private readonly log: ({ uuid: string; isDeletion: boolean } | null)[] = [];
  private readonly looseSamples: History['looseSamples'];
  private readonly observers = new Set<{ sinceMs: number; notify: () => void }>();

  constructor(
    history: History,
    private readonly nowMs: () => number,
  ) {
    this.looseSamples = history.looseSamples;
    for (const entry of history.entries) this.add(entry);
  }

  get workouts() {
    return [...this.entries.values()].map(({ workout }) => workout);
  }

  add(entry: HistoryEntry): void {
    const { uuid, start } = entry.workout;
    this.entries.set(uuid, entry);
    this.log.push({ uuid, isDeletion: false });
    this.notify(start);
  }

  /** Changes what a workout owns, as when samples arrive late or are condensed. No anchor shows it. */
  replace(entry: HistoryEntry): void {
    this.entries.set(entry.workout.uuid, entry);
  }

  delete(uuid: string): void {
    const entry = this.entries.get(uuid);
    if (!entry) return;
    this.entries.delete(uuid);
    this.log.push({ uuid, isDeletion: true });
    this.notify(entry.workout.start);
  }

  purgeDeletionRecords(): void {
    this.log.forEach((change, position) => change?.isDeletion && (this.log[position] = null));
  }

  readonly library: HealthKitLibrary = {
    getRequestStatusForAuthorization: async () =>
      this.promptAnswered ? AuthorizationRequestStatus.unnecessary : AuthorizationRequestStatus.shouldRequest,

    requestAuthorization: async ({ toRead = [], toShare }) => {
      if (toShare) throw new Error('The app must not ask to write.');
      this.requestedTypes = toRead;
      return (this.promptAnswered = true);
    },

    queryWorkoutSamplesWithAnchor: async ({ anchor, limit }) => {
      await this.begin('changes');
      if (anchor && !ANCHOR.test(anchor)) throw new Error(`[react-native-healthkit] Invalid base64 string: ${anchor}`);
      const workouts: WorkoutProxy[] = [];
      const deletedSamples: { uuid: string }[] = [];
      let position = Number(anchor?.match(ANCHOR)?.[1] ?? 0);
      while (position < this.log.length && (limit <= 0 || workouts.length + deletedSamples.length < limit)) {
        const change = this.log[position++];
        const entry = change && this.entries.get(change.uuid);
        if (change?.isDeletion && !this.denied.has('workouts')) deletedSamples.push({ uuid: change.uuid });
        else if (entry && this.isReadable(entry)) workouts.push(this.proxyOf(entry));
      }
      return { workouts, deletedSamples, newAnchor: `anchor:${position}` };
    },

    queryWorkoutSamples: async ({ filter, limit, ascending }) => {
      await this.begin('workouts');
      // A uuid that does not parse drops the filter. A recording's own ids pass, whatever their form.
      const uuid = filter?.uuid && (UUID.test(filter.uuid) || this.entries.has(filter.uuid)) ? filter.uuid : null;
      const entries = (uuid ? [this.entries.get(uuid)] : [...this.entries.values()])
        .filter((entry) => entry !== undefined)
        .filter((entry) => this.isReadable(entry))
        .sort((a, b) => ((a.workout.start || 0) - (b.workout.start || 0)) * (ascending ? 1 : -1));
      return limited(entries, limit).map((entry) => this.proxyOf(entry));
    },

    queryQuantitySamples: async (identifier, { filter, limit, unit, ascending }) => {
      await this.begin('samples');
      const quantity = quantityOf(identifier, unit);
      const found = this.denied.has(quantity.kind)
        ? []
        : this.findSamples(quantity.kind, filter, ascending && limit === 1);
      const sorted = found.sort((a, b) => (a[0] - b[0]) * (ascending ? 1 : -1));
      return limited(sorted, limit).map((sample) => toQuantitySample(sample, quantity));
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

  private async begin(query: HealthQuery): Promise<void> {
    this.queries[query]++;
    await this.beforeQuery?.(query);
    if (!this.promptAnswered) throw new Error('Error Domain=com.apple.healthkit Code=5 "Authorization not determined"');
    if (this.locked && query !== 'statistic') {
      throw new Error('Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"');
    }
  }

  private isReadable({ workout }: HistoryEntry): boolean {
    return !this.denied.has('workouts') && !(workout.start < this.readableFromMs);
  }

  /** An observer hears only of workouts that start after it was made. */
  private notify(startMs: number): void {
    for (const observer of this.observers) if (startMs >= observer.sinceMs) observer.notify();
  }

  private entryOf(proxy: WorkoutProxy): HistoryEntry | undefined {
    if (!this.liveProxies.has(proxy)) throw new Error('The workout was used after dispose().');
    return this.entries.get(proxy.uuid);
  }

  private findSamples(kind: SampleKind, filter: FilterForSamples = {}, onlyOldest = false): RecordedSample[] {
    const fromMs = filter.date?.startDate?.getTime() ?? -Infinity;
    const toMs = filter.date?.endDate?.getTime() ?? Infinity;
    const overlaps = (startMs: number, endMs: number) => !(endMs < fromMs || startMs >= toMs);
    const inWindow = (samples: readonly RecordedSample[] = []) =>
      samples.filter(([startMs, endMs]) => overlaps(startMs, endMs));
    if (filter.workout) return inWindow(this.entryOf(filter.workout)?.samples(kind));

    let owners = [...this.entries.values()].filter(({ workout }) => overlaps(workout.start, workout.end));
    if (onlyOldest) {
      // Spares a generated history from making all its samples to answer with one.
      const oldest = owners
        .sort((a, b) => a.workout.start - b.workout.start)
        .find((entry) => entry.samples(kind).length > 0);
      owners = oldest ? [oldest] : [];
    }
    return [...inWindow(this.looseSamples?.[kind]), ...owners.flatMap((entry) => inWindow(entry.samples(kind)))];
  }

  private proxyOf({ workout }: HistoryEntry): WorkoutProxy {
    const proxy = toWorkoutProxy(workout, {
      getStatistic: async (identifier, unit) => {
        await this.begin('statistic');
        const entry = this.entryOf(proxy);
        const quantity = quantityOf(identifier, unit);
        return entry && this.hasStatistics && !this.denied.has(quantity.kind)
          ? statisticOf(entry, quantity)
          : undefined;
      },
      getWorkoutRoutes: async () => {
        await this.begin('route');
        return this.denied.has('route') ? [] : toRoutePieces(this.entryOf(proxy)?.route() ?? []);
      },
      dispose: () => void this.liveProxies.delete(proxy),
    });
    this.liveProxies.add(proxy);
    return proxy;
  }
}
