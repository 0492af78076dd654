import type { Clock } from '../../interfaces/ports';
import type { ReadTimes } from '../oneRun/workout/rereading';
import type { Cache } from '../storage/cache/openCache';

export async function readTimesOf({ runs }: Cache, clock: Clock): Promise<ReadTimes> {
  const { hasSyncedOnce, firstSyncMs } = await runs.state();
  const nowMs = clock.nowMs();
  return { nowMs, firstSyncMs: hasSyncedOnce ? firstSyncMs : nowMs };
}
