import type { FilterForSamples, QueryStatisticsResponse } from '@kingstinct/react-native-healthkit/types';
import type { WorkoutReader } from '../../../interfaces/health';
import type { RawTrack, ReadingKind, SampleKind, SourceSeries } from '../../../interfaces/samples';
import { isAmount, VALID } from '../../oneRun/samples/limits';
import { append, emptySeries } from '../../oneRun/samples/series';
import type { HealthCalls } from './HealthCalls';
import { QUANTITIES, type WorkoutProxy } from './healthKitTypes';

/** Null when the extremes show that dropouts or faulty readings went into the average. */
function soundStatistic(statistic: Omit<QueryStatisticsResponse, 'sources'> | undefined, kind: ReadingKind) {
  const average = statistic?.averageQuantity?.quantity ?? NaN;
  const lowest = statistic?.minimumQuantity?.quantity ?? average;
  const highest = statistic?.maximumQuantity?.quantity ?? average;
  const isValid = (value: number) => value >= VALID[kind].min && value <= VALID[kind].max;
  return [lowest, average, highest].every(isValid) ? { lowest, average, highest } : null;
}

export async function readStatistic(calls: HealthCalls, proxy: WorkoutProxy, kind: ReadingKind) {
  const { identifier, unit } = QUANTITIES[kind];
  return soundStatistic(await calls.ask(() => proxy.getStatistic(identifier, unit)), kind);
}

/** Adds it if it is not there yet. */
function sourceAmong(sources: SourceSeries[], sourceId: string): SourceSeries {
  const known = sources.find((source) => source.sourceId === sourceId);
  if (known) return known;
  const added = { sourceId, series: emptySeries() };
  sources.push(added);
  return added;
}

async function readSamples(
  calls: HealthCalls,
  kind: SampleKind,
  limit: number,
  filter: FilterForSamples,
): Promise<SourceSeries[]> {
  const { identifier, unit } = QUANTITIES[kind];
  const samples = await calls.ask((library) =>
    library.queryQuantitySamples(identifier, { filter, limit, unit, ascending: true }),
  );
  calls.samplesRead += samples.length;
  const sources: SourceSeries[] = [];
  for (let index = 0, source = sources[0]; index < samples.length; index++) {
    const sample = samples[index];
    const sourceId = sample.sourceRevision.source.bundleIdentifier;
    if (source?.sourceId !== sourceId) source = sourceAmong(sources, sourceId);
    append(source.series, sample.startDate.getTime(), sample.endDate.getTime(), sample.quantity);
  }
  return sources;
}

async function readMinutes(calls: HealthCalls, proxy: WorkoutProxy, kind: SampleKind): Promise<SourceSeries[]> {
  const { identifier, unit } = QUANTITIES[kind];
  const minutes = await calls.ask((library) =>
    library.queryStatisticsCollectionForQuantitySeparateBySource(
      identifier,
      isAmount(kind) ? ['cumulativeSum'] : ['discreteAverage', 'discreteMin', 'discreteMax'],
      proxy.startDate,
      { minute: 1 },
      { filter: { workout: proxy }, unit },
    ),
  );
  calls.samplesRead += minutes.length;
  const sources: SourceSeries[] = [];
  for (const minute of minutes) {
    const value = isAmount(kind) ? minute.sumQuantity?.quantity : soundStatistic(minute, kind)?.average;
    if (value === undefined || !minute.startDate || !minute.endDate) continue;
    const { series } = sourceAmong(sources, minute.source.bundleIdentifier);
    append(series, minute.startDate.getTime(), minute.endDate.getTime(), value);
  }
  return sources;
}

const MAX_VERTICAL_INACCURACY_M = 20;

async function readTrack(calls: HealthCalls, proxy: WorkoutProxy): Promise<RawTrack> {
  const pieces = (await calls.ask(() => proxy.getWorkoutRoutes())).map(({ locations }) => locations);
  // Pieces come in any order. Sorting them spares sorting every point.
  const inOrder = pieces.filter((piece) => piece.length > 0).sort((a, b) => +a[0].date - +b[0].date);
  const track: RawTrack = { timeMs: [], latitude: [], longitude: [], altitudeM: [], accuracyM: [] };
  let size = 0;
  for (const piece of inOrder) {
    for (let index = 0; index < piece.length; index++, size++) {
      const point = piece[index];
      track.timeMs[size] = point.date.getTime();
      track.latitude[size] = point.latitude;
      track.longitude[size] = point.longitude;
      const { verticalAccuracy } = point;
      track.altitudeM[size] =
        verticalAccuracy >= 0 && verticalAccuracy <= MAX_VERTICAL_INACCURACY_M ? point.altitude : NaN;
      track.accuracyM[size] = point.horizontalAccuracy;
    }
  }
  return track;
}

export const createWorkoutReader = (calls: HealthCalls, proxy: WorkoutProxy): WorkoutReader => ({
  average: async (kind) => (await readStatistic(calls, proxy, kind))?.average ?? null,
  ownSamples: (kind, limit) => readSamples(calls, kind, limit, { workout: proxy }),
  samplesInWindow: (kind, { startMs, endMs }, limit) =>
    readSamples(calls, kind, limit, { date: { startDate: new Date(startMs), endDate: new Date(endMs) } }),
  ownMinutes: (kind) => readMinutes(calls, proxy, kind),
  track: () => readTrack(calls, proxy),
});
