import { clamp } from 'ramda';
import type { Clock } from '../../interfaces/ports';
import type { Recording } from '../../interfaces/recording';
import type { Interval } from '../../interfaces/run';
import { DAY_MS } from '../basics/calendar/days';
import type { Cache } from '../storage/cache/openCache';

// When Health is asked about a run again. The sync follows it for a run's total, and the pass for its samples and track.

const HOUR_MS = 3600_000;
const YOUNG_MS = 3 * DAY_MS;
const LONGEST_WAIT_MS = 7 * DAY_MS;

export interface ReadTimes {
  readonly nowMs: number;
  /** When the runs of the first sync arrived. */
  readonly firstSyncMs: number;
}

export async function readTimesOf({ runs }: Cache, clock: Clock): Promise<ReadTimes> {
  const { hasSyncedOnce, firstSyncMs } = await runs.state();
  const nowMs = clock.nowMs();
  return { nowMs, firstSyncMs: hasSyncedOnce ? firstSyncMs : nowMs };
}

/** Under three days old, and so read at each sync. An end that is weeks late does not keep it young. */
export const isYoung = ({ startMs, endMs }: Interval, { nowMs }: ReadTimes): boolean =>
  nowMs < Math.min(endMs, startMs + 2 * YOUNG_MS) + YOUNG_MS;

/** A run that lacks samples is read an hour after it arrived, then each time that the wait has doubled, for a week. */
export function isWaitOver(run: Recording, readAtMs: number, { nowMs, firstSyncMs }: ReadTimes): boolean {
  const wasClockAhead = readAtMs > nowMs;
  if (wasClockAhead) return true;
  const arrivedAtMs = run.arrivedAtMs ?? firstSyncMs;
  const waitedMs = readAtMs - arrivedAtMs;
  return waitedMs < LONGEST_WAIT_MS && nowMs >= arrivedAtMs + clamp(HOUR_MS, LONGEST_WAIT_MS, 2 * waitedMs);
}

/** The time to store after a read. It moves only when a wait is over, so that a sync with nothing new writes nothing. */
export const readTimeAfter = (run: Recording, readAtMs: number | null, times: ReadTimes): number =>
  readAtMs === null || isWaitOver(run, readAtMs, times) ? times.nowMs : readAtMs;
