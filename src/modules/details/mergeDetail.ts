import type { DetailKind, DetailRecord } from '../../interfaces/details';
import type { DetailUpdate } from '../database/DetailRepository';
import { MAX_GAP_MS } from '../samples/limits';
import type { FreshDetail } from './readDetail';

/**
 * Health condenses old workouts and hides what is no longer allowed, so fewer samples never replace more.
 * The exception: the workout's own samples, arriving late and fine, take over from borrowed ones.
 */
function replaces(fresh: FreshDetail, stored: DetailRecord | undefined, durationSec: number): boolean {
  if (!stored || stored.count === 0) return true;
  if (stored.isOwn && !fresh.isOwn) return false;
  const isFine = fresh.count * MAX_GAP_MS >= durationSec * 1000;
  return fresh.count >= stored.count || (fresh.isOwn && !stored.isOwn && isFine);
}

export function mergeDetail(
  kind: DetailKind,
  fresh: FreshDetail,
  stored: DetailRecord | undefined,
  run: { readonly durationSec: number; readonly isRecent: boolean },
): DetailUpdate {
  const isReplaced = replaces(fresh, stored, run.durationSec);
  const { isOwn, count } = isReplaced || !stored ? fresh : stored;
  const average = fresh.statistic ?? (isReplaced ? fresh.mean : null) ?? stored?.average ?? null;
  const tooLarge = fresh.tooLarge && count === 0;
  const isMissing = count === 0 && (kind === 'heartRate' || average === null);
  const state = !fresh.tooLarge && (isMissing || run.isRecent) ? 'provisional' : 'settled';
  const record = { state, isOwn, tooLarge, count, average } as const;
  return isReplaced && count > 0 ? { record, content: fresh.content, timeByBpm: fresh.timeByBpm } : { record };
}
