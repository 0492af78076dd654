import { WorkoutEventType, type FilterForSamples } from '@kingstinct/react-native-healthkit/types';
import type { PauseEvent, Workout, WorkoutReader } from '../../interfaces/health';
import type { ReadingKind, SampleKind, SourceSeries } from '../../interfaces/samples';
import { MAX_VALUE } from '../samples/limits';
import { append, emptySeries } from '../samples/series';
import { QUANTITIES, type HealthKitLibrary, type WorkoutProxy } from './healthKitTypes';

const PAUSE_EVENTS: Partial<Record<WorkoutEventType, Omit<PauseEvent, 'atMs'>>> = {
  [WorkoutEventType.pause]: { type: 'pause', byMotion: false },
  [WorkoutEventType.resume]: { type: 'resume', byMotion: false },
  [WorkoutEventType.motionPaused]: { type: 'pause', byMotion: true },
  [WorkoutEventType.motionResumed]: { type: 'resume', byMotion: true },
};

async function readAverage(proxy: WorkoutProxy, kind: ReadingKind): Promise<number | null> {
  const statistic = await proxy.getStatistic(QUANTITIES[kind].identifier, QUANTITIES[kind].unit);
  const average = statistic?.averageQuantity?.quantity ?? 0;
  // The extremes show whether dropouts or faulty readings went into the average.
  const lowest = statistic?.minimumQuantity?.quantity ?? average;
  const highest = statistic?.maximumQuantity?.quantity ?? average;
  return [lowest, average, highest].every((value) => value > 0 && value <= MAX_VALUE[kind]) ? average : null;
}

export async function copyWorkout(proxy: WorkoutProxy): Promise<Workout> {
  // On a phone `source.name` is the proxy's class name; only toJSON() has the app's.
  const source = proxy.sourceRevision.source.toJSON();
  return {
    id: proxy.uuid,
    startMs: proxy.startDate.getTime(),
    endMs: proxy.endDate.getTime(),
    durationSec: proxy.duration.quantity,
    distanceM: proxy.totalDistance?.quantity ?? null,
    sourceId: source.bundleIdentifier,
    sourceName: source.name,
    timeZone: proxy.metadataTimeZone ?? null,
    userEntered: proxy.metadataWasUserEntered ?? false,
    events: (proxy.events ?? []).flatMap(({ type, startDate }) => {
      const event = PAUSE_EVENTS[type];
      return event ? [{ ...event, atMs: startDate.getTime() }] : [];
    }),
    avgHr: await readAverage(proxy, 'heartRate'),
  };
}

export async function readSamples(
  library: HealthKitLibrary,
  kind: SampleKind,
  limit: number,
  filter?: FilterForSamples,
): Promise<SourceSeries[]> {
  const { identifier, unit } = QUANTITIES[kind];
  const samples = await library.queryQuantitySamples(identifier, { filter, limit, unit, ascending: true });
  const bySource = new Map<string, SourceSeries>();
  for (const sample of samples) {
    const sourceId = sample.sourceRevision.source.bundleIdentifier;
    let source = bySource.get(sourceId);
    if (!source) {
      source = { sourceId, series: emptySeries() };
      bySource.set(sourceId, source);
    }
    append(source.series, sample.startDate.getTime(), sample.endDate.getTime(), sample.quantity);
  }
  return [...bySource.values()];
}

export const createWorkoutReader = (library: HealthKitLibrary, proxy: WorkoutProxy): WorkoutReader => ({
  workout: () => copyWorkout(proxy),
  average: (kind) => readAverage(proxy, kind),
  ownSamples: (kind, limit) => readSamples(library, kind, limit, { workout: proxy }),
  samplesInWindow: (kind, limit) =>
    readSamples(library, kind, limit, { date: { startDate: proxy.startDate, endDate: proxy.endDate } }),
  route: async () =>
    (await proxy.getWorkoutRoutes()).flatMap((piece) =>
      piece.locations.map(({ date, latitude, longitude, horizontalAccuracy }) => ({
        timeMs: date.getTime(),
        latitude,
        longitude,
        accuracyM: horizontalAccuracy,
      })),
    ),
});
