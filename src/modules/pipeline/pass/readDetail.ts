import type { DetailRecord } from '../../../interfaces/details';
import type { WorkoutReader } from '../../../interfaces/health';
import type { Recording } from '../../../interfaces/recording';
import type { RawTrack, SampleKind } from '../../../interfaces/samples';
import { isAmount, MAX_SAMPLES, VALID } from '../../oneRun/samples/limits';
import { onMovingClock } from '../../oneRun/samples/movingClock';
import { weighReadings } from '../../oneRun/samples/readings';
import { hasContent } from '../../oneRun/summary/kinds';
import { cleanTrack } from '../../oneRun/tracks/cleanTrack';
import { runningTimeMs } from '../../oneRun/workout/movingTime';
import type { DetailPart } from '../../storage/cache/detailRows';
import { seriesCodec, trackCodec } from '../../storage/cache/packing';
import { readSeries } from './readSeries';

export const NOTHING: DetailRecord = {
  state: 'read',
  isOwn: false,
  isByMinute: false,
  isSkipped: false,
  count: 0,
  average: null,
};

/** `raw` is null for a track that was given up. */
export function trackPart(raw: RawTrack | null, recording: Recording): DetailPart {
  if (!raw || raw.timeMs.length > MAX_SAMPLES) {
    return { kind: 'track', record: { ...NOTHING, isSkipped: true }, content: null };
  }
  const track = cleanTrack(raw, recording);
  const count = track.timeMs.length;
  return {
    kind: 'track',
    record: { ...NOTHING, isOwn: true, count },
    content: count > 0 ? trackCodec.rounded(track) : null,
  };
}

/** With readings in half of a run's minutes, they weigh over a fifth of it. */
async function fillsHalfTheMinutes(reader: WorkoutReader, kind: SampleKind, recording: Recording): Promise<boolean> {
  const sources = await reader.ownMinutes(kind);
  return sources.length === 1 && sources[0].series.value.length * 60_000 >= runningTimeMs(recording) / 2;
}

/** One kind of sample as Health has it now, cleaned. */
export async function readSamplePart(
  reader: WorkoutReader,
  kind: SampleKind,
  recording: Recording,
  byMinute: boolean,
): Promise<DetailPart> {
  const statistic = isAmount(kind) ? null : await reader.average(kind);
  // Of a form figure only the average is kept, so a statistic that stands for the run saves reading the samples.
  if (statistic !== null && !hasContent(kind) && (await fillsHalfTheMinutes(reader, kind, recording))) {
    return { kind, record: { ...NOTHING, average: statistic }, content: null };
  }

  const { series, isOwn, isByMinute, isStatisticOff, isCut } = await readSeries(reader, kind, recording, byMinute);
  const count = series.value.length;
  const record = {
    state: isCut && byMinute ? 'provisional' : 'read',
    isOwn,
    isByMinute,
    isSkipped: isCut && !byMinute,
    count,
  } as const;
  if (hasContent(kind)) {
    const content = count > 0 ? seriesCodec.rounded(series) : null;
    return { kind, record: { ...record, average: isStatisticOff ? null : statistic }, content };
  }
  const weighed = weighReadings(onMovingClock(series, kind, recording), recording, VALID[kind].max);
  return { kind, record: { ...record, average: weighed?.mean ?? null }, content: null };
}
