import type { Interval, NextRead, StoredRun } from '../../../interfaces/run';
import { DAY_MS } from '../../basics/calendar/days';

/** Samples and tracks can reach Health this long after their workout, and a history this long after a new phone. */
export const ARRIVAL_TIME_MS = 3 * DAY_MS;

export const NEVER_READ = -1;
export const AT_NEXT_SYNC = 0;

export interface ReadTimes {
  readonly nowMs: number;
  readonly firstSyncMs: number;
}

export const isDue = (nextReadMs: NextRead, nowMs: number): boolean => nextReadMs !== null && nextReadMs <= nowMs;

// An end that is weeks late must not keep a run young.
export const isYoung = ({ startMs, endMs }: Interval, nowMs: number): boolean =>
  nowMs < Math.min(endMs, startMs + ARRIVAL_TIME_MS * 2) + ARRIVAL_TIME_MS;

/**
 * When to read a run again that is read now. It stays the same while the run is young, so that nothing is written.
 * A run of the first sync is read again only if it `isLacking`.
 */
export function nextReadAfter(run: StoredRun, planned: NextRead, times: ReadTimes, isLacking: boolean): NextRead {
  if (isYoung(run, times.nowMs)) return AT_NEXT_SYNC;
  if (run.arrivedAtMs === null && !isLacking) return null;
  const lastReadMs = (run.arrivedAtMs ?? times.firstSyncMs) + ARRIVAL_TIME_MS;
  if (times.nowMs >= lastReadMs) return null;
  return planned === NEVER_READ ? AT_NEXT_SYNC : lastReadMs;
}
