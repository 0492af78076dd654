import { sum } from 'ramda';
import type { WorkoutReader } from '../../../interfaces/health';
import type { Recording } from '../../../interfaces/recording';
import type { SampleKind, Series, SourceSeries } from '../../../interfaces/samples';
import { figuresOf } from '../../manyRuns/counting/duplicates';
import { bestSource, cleanSamples, coverageOf, windowOf } from '../../oneRun/samples/cleanSamples';
import { LONG_SAMPLE_MS, MAX_SAMPLES } from '../../oneRun/samples/limits';
import { isCoarse, seesInside, trimMinutes } from '../../oneRun/samples/minutes';
import { emptySeries } from '../../oneRun/samples/series';
import { runningTimeMs } from '../../oneRun/workout/movingTime';
import { isLeftRunning } from '../../oneRun/workout/pace';

export interface FreshSeries {
  readonly series: Series;
  readonly isOwn: boolean;
  readonly isByMinute: boolean;
  /** The workout's own statistic holds samples that are no part of this series. */
  readonly isStatisticOff: boolean;
  /** Health has more than was read. */
  readonly isCut: boolean;
}

const countOf = (sources: readonly SourceSeries[]) =>
  sources.reduce((count, { series }) => count + series.value.length, 0);

/** Where a workout's own samples cover less of it, another source may stand in. */
const MIN_OWN_COVERAGE = 0.5;

/** A source with less of the distance that the workout itself has was not carried along. */
const MIN_BORROWED_DISTANCE = 0.85;

const NOTHING_READ: FreshSeries = {
  series: emptySeries(),
  isOwn: false,
  isByMinute: false,
  isStatisticOff: false,
  isCut: false,
};

const minutesOf = async (reader: WorkoutReader, kind: SampleKind, sourceId: string) =>
  (await reader.ownMinutes(kind)).find((source) => source.sourceId === sourceId)?.series ?? emptySeries();

const cleanMinutes = (kind: SampleKind, minutes: Series, recording: Recording, lastSampleEndMs?: number) =>
  cleanSamples(
    kind,
    [{ sourceId: recording.sourceId, series: trimMinutes(minutes, recording, lastSampleEndMs) }],
    recording,
    'own',
  );

/** Health condenses old workouts into a few long samples, but its statistics still see inside them. */
async function uncondensed(
  reader: WorkoutReader,
  kind: SampleKind,
  recording: Recording,
  { sourceId, series }: SourceSeries,
) {
  if ((kind !== 'distance' && kind !== 'heartRate') || !isCoarse(series)) return null;
  const minutes = await minutesOf(reader, kind, sourceId);
  const lastEndMs = series.endMs.reduce((last, endMs) => Math.max(last, endMs));
  return seesInside(minutes, series) ? cleanMinutes(kind, minutes, recording, lastEndMs) : null;
}

async function readOwn(
  reader: WorkoutReader,
  kind: SampleKind,
  recording: Recording,
  most: number,
  byMinute: boolean,
): Promise<FreshSeries> {
  // One past the limit is enough to tell that it is passed.
  const sources = await reader.ownSamples(kind, most + 1);
  const own = { ...NOTHING_READ, isOwn: true, isStatisticOff: sources.length > 1 };
  if (countOf(sources) > most) {
    // The first few samples cannot tell which of several sources is the best.
    if (!byMinute || sources.length > 1) return { ...NOTHING_READ, isCut: true };
    const series = cleanMinutes(kind, await minutesOf(reader, kind, sources[0].sourceId), recording);
    return { ...own, series, isByMinute: true, isCut: true };
  }
  const best = bestSource(kind, sources, recording, 'own');
  if (!best) return NOTHING_READ;
  const minutes = await uncondensed(reader, kind, recording, best);
  return { ...own, series: minutes ?? best.series, isByMinute: minutes !== null };
}

/**
 * The workout's own samples. If they cover under half of it, and it was not typed in, the source in its time window that
 * covers most. To spare memory, a read `byMinute` takes samples only where they are long, and otherwise the minutes.
 */
export async function readSeries(
  reader: WorkoutReader,
  kind: SampleKind,
  recording: Recording,
  byMinute: boolean,
): Promise<FreshSeries> {
  const most = byMinute ? Math.ceil(runningTimeMs(recording) / LONG_SAMPLE_MS) + 1 : MAX_SAMPLES;
  const own = await readOwn(reader, kind, recording, most, byMinute);
  if (own.isCut || recording.userEntered || (own.isOwn && isLeftRunning(figuresOf(recording)))) return own;
  const ownCoverage = coverageOf(own.series, kind, recording);
  if (ownCoverage >= MIN_OWN_COVERAGE) return own;

  const sources = await reader.samplesInWindow(kind, windowOf(recording), most + 1);
  if (countOf(sources) > most) return { ...own, isCut: byMinute || !own.isOwn };
  const series = cleanSamples(kind, sources, recording, 'window');
  const lacksDistance = kind === 'distance' && sum(series.value) < sum(own.series.value) * MIN_BORROWED_DISTANCE;
  if (own.isOwn && (lacksDistance || coverageOf(series, kind, recording) <= ownCoverage)) return own;
  return { ...NOTHING_READ, series, isStatisticOff: series.value.length > 0 };
}
