import type { WorkoutReader } from '../../../interfaces/health';
import type { StoredRun } from '../../../interfaces/run';
import type { SampleKind, Series, SourceSeries } from '../../../interfaces/samples';
import { cleanSamples, windowOf } from '../../oneRun/samples/cleanSamples';
import { LONG_SAMPLE_MS, MAX_SAMPLES } from '../../oneRun/samples/limits';
import { isCoarse, seesInside, trimMinutes } from '../../oneRun/samples/minutes';
import { emptySeries } from '../../oneRun/samples/series';
import { runningTimeMs } from '../../oneRun/workout/movingTime';

export interface FreshSeries {
  readonly series: Series;
  readonly isOwn: boolean;
  readonly isByMinute: boolean;
  /** Health has more than was read. */
  readonly isCut: boolean;
}

const countOf = (sources: readonly SourceSeries[]) =>
  sources.reduce((count, { series }) => count + series.value.length, 0);

const cleanMinutes = (kind: SampleKind, minutes: Series, run: StoredRun, lastSampleEndMs?: number) =>
  cleanSamples(kind, [{ sourceId: run.sourceId, series: trimMinutes(minutes, run, lastSampleEndMs) }], run, 'own');

/** Health condenses old workouts into a few long samples, but its statistics still see inside them. */
async function uncondensed(reader: WorkoutReader, kind: SampleKind, run: StoredRun, samples: Series) {
  if ((kind !== 'distance' && kind !== 'heartRate') || !isCoarse(samples)) return null;
  const minutes = await reader.ownMinutes(kind);
  const lastEndMs = samples.endMs.reduce((last, endMs) => Math.max(last, endMs));
  return seesInside(minutes, samples) ? cleanMinutes(kind, minutes, run, lastEndMs) : null;
}

/**
 * The workout's own samples; failing those, and unless it was typed in, the best source in its time window.
 * A `thin` read takes samples only where they are long, and otherwise the minutes.
 */
export async function readSeries(
  reader: WorkoutReader,
  kind: SampleKind,
  run: StoredRun,
  thin: boolean,
): Promise<FreshSeries> {
  const most = thin ? Math.ceil(runningTimeMs(run) / LONG_SAMPLE_MS) + 1 : MAX_SAMPLES;
  const nothing = { series: emptySeries(), isOwn: false, isByMinute: false, isCut: false };

  // One past the limit is enough to tell that it is passed.
  const ownSources = await reader.ownSamples(kind, most + 1);
  // Statistics would add sources up.
  const hasOneSource = ownSources.length === 1;
  if (countOf(ownSources) > most) {
    if (!thin || !hasOneSource) return { ...nothing, isCut: true };
    return {
      series: cleanMinutes(kind, await reader.ownMinutes(kind), run),
      isOwn: true,
      isByMinute: true,
      isCut: true,
    };
  }
  const own = cleanSamples(kind, ownSources, run, 'own');
  if (own.value.length > 0) {
    const minutes = hasOneSource ? await uncondensed(reader, kind, run, own) : null;
    return { series: minutes ?? own, isOwn: true, isByMinute: minutes !== null, isCut: false };
  }
  if (run.userEntered) return nothing;

  const sources = await reader.samplesInWindow(kind, windowOf(run), most + 1);
  if (countOf(sources) > most) return { ...nothing, isCut: true };
  return { ...nothing, series: cleanSamples(kind, sources, run, 'window') };
}
