import type { NextRead, StoredRun } from '../../../interfaces/run';
import { DAY_MS } from '../../basics/calendar/days';

/** Samples and tracks can reach Health this long after their workout. */
const ARRIVAL_TIME_MS = 3 * DAY_MS;

export const NEVER_READ = -1;
export const AT_NEXT_SYNC = 0;

export const isDue = (nextReadMs: NextRead, nowMs: number): boolean => nextReadMs !== null && nextReadMs <= nowMs;

/** When to read a run again that is read now. It stays the same while the run is young, so that nothing is written. */
export function nextReadAfter({ endMs, startMs, arrivedAtMs }: StoredRun, planned: NextRead, nowMs: number): NextRead {
  // An end that is weeks late must not keep a run young.
  if (nowMs < Math.min(endMs, startMs + ARRIVAL_TIME_MS * 2) + ARRIVAL_TIME_MS) return AT_NEXT_SYNC;
  if (arrivedAtMs === null || nowMs >= arrivedAtMs + ARRIVAL_TIME_MS) return null;
  return planned === NEVER_READ ? AT_NEXT_SYNC : arrivedAtMs + ARRIVAL_TIME_MS;
}
