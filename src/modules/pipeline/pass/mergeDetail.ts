import type { Series } from '../../../interfaces/samples';
import { isCoarse } from '../../oneRun/samples/minutes';
import type { DetailPart } from '../../storage/cache/detailRows';

/** Long samples round their ends outwards, so a finer copy may reach this much less far and still cover as much. */
const EXTENT_TOLERANCE_MS = 90_000;

const fineness = ({ record }: DetailPart, series: Series) => (record.isByMinute ? 1 : isCoarse(series) ? 0 : 2);

const extentMs = ({ startMs, endMs }: Series) => endMs[endMs.length - 1] - startMs[0];

/** Health hides what is no longer allowed, and condenses what is old. Neither takes away what is stored. */
function keepsStored(fresh: DetailPart, stored: DetailPart): boolean {
  const [now, before] = [fresh.content, stored.content];
  const isEmpty = fresh.record.count === 0 && fresh.record.average === null;
  if (!now) return before !== null || (isEmpty && stored.record.average !== null);
  if (!before || !('value' in now) || !('value' in before)) return false;
  return fineness(stored, before) > fineness(fresh, now) && extentMs(before) >= extentMs(now) - EXTENT_TOLERANCE_MS;
}

export function mergeDetail(fresh: DetailPart, stored: DetailPart | undefined): DetailPart {
  if (!stored || !keepsStored(fresh, stored)) return fresh;
  const { state, average } = fresh.record;
  return { ...stored, record: { ...stored.record, state, average: average ?? stored.record.average } };
}

/** Whether saving the one over the other would change nothing. */
export function isSamePart(a: DetailPart, b: DetailPart | undefined): boolean {
  if (!b || JSON.stringify(a.record) !== JSON.stringify(b.record)) return false;
  if (a.content === b.content) return true;
  const [ours, theirs]: number[][][] = [a, b].map(({ content }) => Object.values(content ?? {}));
  return (
    ours.length === theirs.length && ours.every((column, at) => column.every((value, row) => value === theirs[at][row]))
  );
}
