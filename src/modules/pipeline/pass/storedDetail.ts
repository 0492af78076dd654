import type { DetailKind, StoredDetail } from '../../../interfaces/details';
import type { Run } from '../../../interfaces/run';
import type { Series, Track } from '../../../interfaces/samples';
import { cleanSamples } from '../../oneRun/samples/cleanSamples';
import { emptySeries } from '../../oneRun/samples/series';
import { emptyTrack } from '../../oneRun/tracks/cleanTrack';
import type { DetailPart } from '../../storage/cache/detailRows';
import { trackPart } from './readDetail';

export type Parts = ReadonlyMap<DetailKind, DetailPart>;

export function toDetail(parts: Parts): StoredDetail {
  const seriesOf = (kind: DetailKind) => (parts.get(kind)?.content as Series | null) ?? emptySeries();
  return {
    records: Object.fromEntries([...parts].map(([kind, { record }]) => [kind, record])),
    distance: seriesOf('distance'),
    heartRate: seriesOf('heartRate'),
    steps: seriesOf('steps'),
    track: (parts.get('track')?.content as Track | null) ?? emptyTrack(),
  };
}

/** Format 1 kept what today's cleaning drops. An average that such readings went into goes with them. */
export function cleanAgain(part: DetailPart, run: Run): DetailPart {
  const { kind, record, content } = part;
  if (!content) return part;
  if (kind === 'track' || !('value' in content)) {
    const track = content as Track;
    const cleaned = trackPart(
      { ...track, altitudeM: track.timeMs.map(() => NaN), accuracyM: track.timeMs.map(() => 0) },
      run,
    );
    return { ...cleaned, record: { ...cleaned.record, state: record.state } };
  }
  const series = cleanSamples(
    kind,
    [{ sourceId: run.sourceId, series: content }],
    run,
    record.isOwn ? 'own' : 'window',
  );
  const count = series.value.length;
  const average = count === record.count ? record.average : null;
  return { kind, record: { ...record, count, average }, content: count > 0 ? series : null };
}
