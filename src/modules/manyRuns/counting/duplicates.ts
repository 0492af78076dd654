import type { Recording, Rivals, RunIdentity } from '../../../interfaces/recording';
import type { Interval, TimedDistance } from '../../../interfaces/run';
import { addTo } from '../../basics/maths/addTo';
import { movingIntervals, overlapMs } from '../../oneRun/workout/movingTime';
import { isLeftRunning } from '../../oneRun/workout/pace';

const SAME_START_MS = 60_000;
const ZONE_STEP_MS = 15 * 60_000;
const MAX_ZONE_SHIFT_MS = 14 * 3600_000;
const SHIFT_TOLERANCE_MS = 2000;

const runningIntervals = (run: RunIdentity) => movingIntervals(run, run.durationSec * 1000);

const lengthMs = (intervals: readonly Interval[]) =>
  intervals.reduce((sum, part) => sum + part.endMs - part.startMs, 0);

/** To be compared, a recording without a distance has gone nowhere. */
export const figuresOf = ({ distanceM, durationSec }: RunIdentity): TimedDistance => ({
  distanceM: distanceM ?? 0,
  durationSec,
});

/** To 1 m and 1 s. */
export const haveSameFigures = (a: RunIdentity, b: RunIdentity): boolean =>
  Math.abs(a.durationSec - b.durationSec) <= 1 && Math.abs(figuresOf(a).distanceM - figuresOf(b).distanceM) <= 1;

function overlapsMostly(earlier: RunIdentity, later: RunIdentity): boolean {
  if (later.startMs >= earlier.endMs || [earlier, later].map(figuresOf).some(isLeftRunning)) return false;
  const [ours, theirs] = [earlier, later].map(runningIntervals);
  let sharedMs = 0;
  for (let a = 0, b = 0; a < ours.length && b < theirs.length;) {
    sharedMs += overlapMs(ours[a], theirs[b]);
    if (ours[a].endMs < theirs[b].endMs) a++;
    else b++;
  }
  return sharedMs > Math.min(lengthMs(ours), lengthMs(theirs)) / 2;
}

/** The same run, which another app has put in the wrong time zone. */
function isShiftedCopy(earlier: RunIdentity, later: RunIdentity): boolean {
  if (earlier.sourceId === later.sourceId || earlier.distanceM === null || !haveSameFigures(earlier, later))
    return false;
  const shiftMs = later.startMs - earlier.startMs;
  const zoneMs = Math.round(shiftMs / ZONE_STEP_MS) * ZONE_STEP_MS;
  return zoneMs <= MAX_ZONE_SHIFT_MS && Math.abs(shiftMs - zoneMs) <= SHIFT_TOLERANCE_MS;
}

export function areSameRun(a: RunIdentity, b: RunIdentity): boolean {
  const earlier = a.startMs <= b.startMs ? a : b;
  const later = earlier === a ? b : a;
  return (
    later.startMs - earlier.startMs <= SAME_START_MS || overlapsMostly(earlier, later) || isShiftedCopy(earlier, later)
  );
}

/** For each run with duplicates, those duplicates. */
export function findRivals<Each extends RunIdentity>(newestFirst: readonly Each[]): Map<Each, Each[]> {
  const rivals = new Map<Each, Each[]>();
  const maxShiftMs = MAX_ZONE_SHIFT_MS + SHIFT_TOLERANCE_MS;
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

/** A long recording that spans a warm-up and a race is the duplicate of both, and must not carry entries between them. */
export const sharesEntriesWith = (giver: RunIdentity, taker: RunIdentity, rivals: Rivals): boolean =>
  (rivals.get(giver) ?? []).every((rival) => rival.id === taker.id || areSameRun(rival, taker));

export function identityOf({ id, startMs, endMs, pauses, durationSec, distanceM, sourceId }: Recording): RunIdentity {
  return { id, startMs, endMs, pauses, durationSec, distanceM, sourceId };
}
