import type { DetailRecord } from '../../../interfaces/details';
import type { WorkoutReader } from '../../../interfaces/health';
import type { Run } from '../../../interfaces/run';
import type { RawTrack, SampleKind } from '../../../interfaces/samples';
import { isAmount, MAX_SAMPLES, VALID } from '../../oneRun/samples/limits';
import { onMovingClock } from '../../oneRun/samples/movingClock';
import { weighReadings } from '../../oneRun/samples/readings';
import { hasContent } from '../../oneRun/summary/kinds';
import { cleanTrack } from '../../oneRun/tracks/cleanTrack';
import type { DetailPart } from '../../storage/cache/detailRows';
import { seriesCodec, trackCodec } from '../../storage/cache/packing';
import { readSeries } from './readSeries';

export const NOTHING: DetailRecord = {
  state: 'read',
  isOwn: false,
  isByMinute: false,
  isLeftOut: false,
  count: 0,
  average: null,
};

/** `raw` is null for a track that was given up. */
export function trackPart(raw: RawTrack | null, run: Run): DetailPart {
  if (!raw || raw.timeMs.length > MAX_SAMPLES) {
    return { kind: 'track', record: { ...NOTHING, isLeftOut: true }, content: null };
  }
  const track = cleanTrack(raw, run);
  const count = track.timeMs.length;
  return {
    kind: 'track',
    record: { ...NOTHING, isOwn: true, count },
    content: count > 0 ? trackCodec.rounded(track) : null,
  };
}

/** One kind of sample as Health has it now, cleaned. */
export async function readSamplePart(
  reader: WorkoutReader,
  kind: SampleKind,
  run: Run,
  thin: boolean,
): Promise<DetailPart> {
  const statistic = isAmount(kind) ? null : await reader.average(kind);
  // Of a form figure only the average is kept, so its statistic saves reading the samples.
  if (statistic !== null && !hasContent(kind))
    return { kind, record: { ...NOTHING, average: statistic }, content: null };

  const { series, isOwn, isByMinute, isCut } = await readSeries(reader, kind, run, thin);
  const count = series.value.length;
  const mean = hasContent(kind) ? null : weighReadings(onMovingClock(series, kind, run), run, VALID[kind].max)?.mean;
  const state = isCut && thin ? 'thin' : 'read';
  return {
    kind,
    record: { state, isOwn, isByMinute, isLeftOut: isCut && !thin, count, average: statistic ?? mean ?? null },
    content: hasContent(kind) && count > 0 ? seriesCodec.rounded(series) : null,
  };
}
