import type { DetailKind, StoredDetail } from '../../../interfaces/details';
import type { Identified } from '../../../interfaces/pipeline';
import type { Series, Track } from '../../../interfaces/samples';
import { emptySeries } from '../../oneRun/samples/series';
import { emptyTrack } from '../../oneRun/tracks/cleanTrack';
import type { DetailPart } from '../../storage/cache/detailRows';
import type { Cache } from '../../storage/cache/openCache';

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

export const loadParts = async ({ summaries }: Cache, { id }: Identified, kind?: DetailKind): Promise<Parts> =>
  new Map((await summaries.parts(id, kind)).map((part) => [part.kind, part]));

/** Without asking Health. */
export const loadDetail = async (cache: Cache, recording: Identified, kind?: DetailKind): Promise<StoredDetail> =>
  toDetail(await loadParts(cache, recording, kind));
