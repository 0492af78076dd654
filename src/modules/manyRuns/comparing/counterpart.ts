import { mean } from 'ramda';
import type { Duel, LikeRuns } from '../../../interfaces/comparison';
import type { SessionSummary } from '../../../interfaces/laps';
import type { Run, TimedDistance } from '../../../interfaces/run';
import { secPerKmOf } from '../../format/units';
import { DISTANCES_M } from '../../oneRun/efforts/distances';
import { isRace } from '../counting/kinds';

const SAME_DISTANCE = 0.03;
const SAME_REPS = 0.05;
/** A ladder's longest rep is at least this many times its shortest. */
const MIXED_REPS = 1.5;

export interface LikeSources {
  /** The runs whose pace can be compared, newest first. */
  readonly paced: readonly Run[];

  /** The runs that have a rank on this run's route. */
  readonly rankedWith: (run: Run) => readonly Run[];
}

const isNear = (value: number, target: number, share: number) => Math.abs(value - target) <= target * share;

export const isSameDistance = (distanceM: number, targetM: number): boolean =>
  isNear(distanceM, targetM, SAME_DISTANCE);
export const isHalfOrMarathon = (distanceM: number): boolean =>
  isSameDistance(distanceM, DISTANCES_M.half) || isSameDistance(distanceM, DISTANCES_M.full);
export const areAsLong = (a: TimedDistance, b: TimedDistance): boolean =>
  isSameDistance(Math.min(a.distanceM, b.distanceM), Math.max(a.distanceM, b.distanceM));

/** The official result, or else the run without what jumps added. */
const resultOf = (run: Run): TimedDistance =>
  run.official ?? { distanceM: run.distanceM - (run.summary?.lostM ?? 0), durationSec: run.durationSec };

const meanRepOf = ({ reps }: SessionSummary): TimedDistance => ({
  distanceM: mean(reps.map((rep) => rep.distanceM)),
  durationSec: mean(reps.map((rep) => rep.durationSec)),
});

function isMixed({ reps }: SessionSummary): boolean {
  const lengthsM = reps.map((rep) => rep.distanceM);
  return Math.max(...lengthsM) >= Math.min(...lengthsM) * MIXED_REPS;
}

/** A ladder whose mean rep is 600 m is not like 6 × 600 m. */
function haveLikeReps(own: SessionSummary, other: SessionSummary): boolean {
  if (isMixed(own) !== isMixed(other) || (isMixed(own) && own.reps.length !== other.reps.length)) return false;
  const [a, b] = [own, other].map(meanRepOf);
  return isNear(b.distanceM, a.distanceM, SAME_REPS) || isNear(b.durationSec, a.durationSec, SAME_REPS);
}

function countedSessionOf({ summary, kinds }: Run): SessionSummary | null {
  return summary?.session?.reps.length && kinds.includes('intervals') ? summary.session : null;
}

function sideOf(run: Run, sort: LikeRuns['sort']): TimedDistance {
  const session = sort === 'session' && countedSessionOf(run);
  return session ? meanRepOf(session) : resultOf(run);
}

function runsOfSort(run: Run, sort: LikeRuns['sort'], sources: LikeSources): readonly Run[] {
  const { paced } = sources;
  if (sort === 'route') {
    const ranked = sources.rankedWith(run);
    return ranked.includes(run) ? [...ranked].sort((a, b) => b.startMs - a.startMs) : [];
  }
  if (sort === 'session') {
    const own = countedSessionOf(run);
    if (!own) return [];
    return paced.filter((other) => {
      const session = countedSessionOf(other);
      return session !== null && haveLikeReps(own, session);
    });
  }
  const { distanceM } = sideOf(run, sort);
  // A day in the mountains that happens to be 21 km long is no half marathon.
  const isTimed = (each: Run) => isRace(each) || !each.kinds.includes('hilly');
  if (!isTimed(run) || (!isRace(run) && !isHalfOrMarathon(distanceM))) return [];
  return paced.filter((other) => isSameDistance(sideOf(other, sort).distanceM, distanceM) && isTimed(other));
}

/** Of the first sort that has an earlier run. Null where none has. */
export function likeRunsOf(run: Run, sources: LikeSources): LikeRuns | null {
  for (const sort of ['distance', 'session', 'route'] as const) {
    const runs = runsOfSort(run, sort, sources).filter((other) => other.id !== run.id);
    const earlier = runs.filter((other) => other.startMs < run.startMs);
    if (earlier.length === 0) continue;
    const race = sort === 'distance' ? earlier.find(isRace) : undefined;
    const paceOf = (other: Run) => secPerKmOf(sideOf(other, sort));
    const fastest = runs.reduce((found, other) => (paceOf(other) <= paceOf(found) ? other : found));
    return { sort, runs, counterpart: race ?? earlier[0], last: earlier[0], fastest };
  }
  return null;
}

export function duelOf(run: Run, other: Run, { sort, last }: LikeRuns): Duel {
  const [own, theirs] = [run, other].map((each) => sideOf(each, sort));
  const gainSecPerKm = secPerKmOf(theirs) - secPerKmOf(own);
  const isAsLong = areAsLong(own, theirs);
  const overM = sort === 'session' ? own.distanceM : Math.min(own.distanceM, theirs.distanceM);
  const isByTime = isAsLong && sort !== 'session';
  const aheadSec = isByTime ? theirs.durationSec - own.durationSec : (gainSecPerKm * overM) / 1000;
  return { sort, other, isLast: other === last, own, theirs, isAsLong, aheadSec, gainSecPerKm };
}
