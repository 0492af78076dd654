import type { Interval, Run, RunIdentity } from '../../../interfaces/run';
import { addTo } from '../../basics/maths/addTo';
import { movingIntervals } from '../../oneRun/workout/movingTime';

const SAME_START_MS = 60_000;
const HOUR_MS = 3600_000;
const MAX_ZONE_SHIFT_HOURS = 14;
const SHIFT_TOLERANCE_MS = 2000;

const runningIntervals = (run: RunIdentity) => movingIntervals(run, run.durationSec * 1000);

const lengthMs = (intervals: readonly Interval[]) =>
  intervals.reduce((sum, part) => sum + part.endMs - part.startMs, 0);

function overlapsMostly(earlier: RunIdentity, later: RunIdentity): boolean {
  if (later.startMs >= earlier.endMs) return false;
  const [ours, theirs] = [earlier, later].map(runningIntervals);
  let overlapMs = 0;
  for (let a = 0, b = 0; a < ours.length && b < theirs.length; ours[a].endMs < theirs[b].endMs ? a++ : b++) {
    overlapMs += Math.max(0, Math.min(ours[a].endMs, theirs[b].endMs) - Math.max(ours[a].startMs, theirs[b].startMs));
  }
  return overlapMs > Math.min(lengthMs(ours), lengthMs(theirs)) / 2;
}

/** The same run, which another app has put in the wrong time zone. */
function isShiftedCopy(earlier: RunIdentity, later: RunIdentity): boolean {
  if (earlier.sourceId === later.sourceId) return false;
  if (Math.abs(earlier.distanceM - later.distanceM) > 1) return false;
  if (Math.abs(earlier.durationSec - later.durationSec) > 1) return false;
  const shiftMs = later.startMs - earlier.startMs;
  const hours = Math.round(shiftMs / HOUR_MS);
  return hours <= MAX_ZONE_SHIFT_HOURS && Math.abs(shiftMs - hours * HOUR_MS) <= SHIFT_TOLERANCE_MS;
}

export function areSameRun(a: RunIdentity, b: RunIdentity): boolean {
  const earlier = a.startMs <= b.startMs ? a : b;
  const later = earlier === a ? b : a;
  return (
    later.startMs - earlier.startMs <= SAME_START_MS || overlapsMostly(earlier, later) || isShiftedCopy(earlier, later)
  );
}

/** For each run with duplicates, those duplicates. */
export function findRivals(newestFirst: readonly Run[]): Map<Run, Run[]> {
  const rivals = new Map<Run, Run[]>();
  const maxShiftMs = MAX_ZONE_SHIFT_HOURS * HOUR_MS + SHIFT_TOLERANCE_MS;
  for (let index = 1; index < newestFirst.length; index++) {
    const run = newestFirst[index];
    const reachMs = Math.max(run.endMs, run.startMs + maxShiftMs);
    for (let next = index - 1; next >= 0 && newestFirst[next].startMs <= reachMs; next--) {
      const later = newestFirst[next];
      if (areSameRun(run, later)) {
        addTo(rivals, run, later);
        addTo(rivals, later, run);
      }
    }
  }
  return rivals;
}
