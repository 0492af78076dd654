import type { DetailKind, DetailRecord } from '../../interfaces/details';
import type { WorkoutReader } from '../../interfaces/health';
import type { Run } from '../../interfaces/run';
import type { Route, SampleKind, Series, SourceSeries, TimeByBpm } from '../../interfaces/samples';
import { readingWeightsMs, sumTimeByBpm, weightedMean } from '../analysis/readings';
import { movingTimeMs } from '../runs/pauses';
import { cleanRoute } from '../samples/cleanRoute';
import { cleanSamples } from '../samples/cleanSamples';
import { isAmount, MAX_SAMPLES } from '../samples/limits';
import { onMovingClock } from '../samples/movingClock';

/** One kind of detail as Health has it now, cleaned. */
export interface FreshDetail extends Omit<DetailRecord, 'state' | 'average'> {
  readonly content?: Series | Route;
  readonly timeByBpm?: TimeByBpm;
  /** The workout's own average. */
  readonly statistic: number | null;
  /** The time-weighted mean of the samples. */
  readonly mean: number | null;
}

const NOTHING: FreshDetail = { isOwn: false, tooLarge: false, count: 0, statistic: null, mean: null };

const countOf = (sources: readonly SourceSeries[]) =>
  sources.reduce((count, { series }) => count + series.value.length, 0);

async function readRoute(reader: WorkoutReader): Promise<FreshDetail> {
  const points = await reader.route();
  if (points.length > MAX_SAMPLES) return { ...NOTHING, tooLarge: true };
  const content = cleanRoute(points);
  return { ...NOTHING, isOwn: true, count: content.timeMs.length, content };
}

function summarise(series: Series, kind: SampleKind, run: Run): Partial<FreshDetail> {
  if (isAmount(kind)) return {};
  const moving = onMovingClock(series, kind, run);
  const weightsMs = readingWeightsMs(moving, movingTimeMs(run));
  return {
    mean: weightedMean(moving.value, weightsMs),
    timeByBpm: kind === 'heartRate' ? sumTimeByBpm([{ bpm: moving.value, timeMs: weightsMs }]) : undefined,
  };
}

/** The workout's own samples; failing those, and unless it was typed in, the best source in its time window. */
async function readSeries(reader: WorkoutReader, kind: SampleKind, run: Run): Promise<FreshDetail> {
  for (const origin of run.userEntered ? (['own'] as const) : (['own', 'window'] as const)) {
    // One past the limit is enough to tell that it is passed.
    const sources = await reader[origin === 'own' ? 'ownSamples' : 'samplesInWindow'](kind, MAX_SAMPLES + 1);
    if (countOf(sources) > MAX_SAMPLES) return { ...NOTHING, tooLarge: true };
    const content = cleanSamples(kind, sources, run, origin);
    const count = content.value.length;
    if (count > 0) return { ...NOTHING, isOwn: origin === 'own', count, content, ...summarise(content, kind, run) };
  }
  return NOTHING;
}

export async function readDetail(reader: WorkoutReader, kind: DetailKind, run: Run): Promise<FreshDetail> {
  if (kind === 'route') return readRoute(reader);
  if (isAmount(kind)) return readSeries(reader, kind, run);
  const statistic = await reader.average(kind);
  // Of a form figure only the average is shown, so its statistic saves reading the samples.
  if (statistic !== null && kind !== 'heartRate') return { ...NOTHING, statistic };
  return { ...(await readSeries(reader, kind, run)), statistic };
}
