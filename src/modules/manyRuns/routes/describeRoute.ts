import type { NoRankReason, Route, RouteOrigin } from '../../../interfaces/routes';
import type { Run } from '../../../interfaces/run';
import type { SummaryRecords } from '../../../interfaces/summary';
import { medianInPlace } from '../../basics/maths/median';
import { secPerKmOf } from '../../format/units';
import { hasPace } from '../../oneRun/workout/pace';
import { TOP_PLACES } from '../bests/rankings';
import { mayEnter } from '../counting/standing';
import { hasLengthOf } from './matching';
import { firstShapeOf } from './origins';

/** Beyond this, a best time would not be one over the route's length. */
const SAME_LENGTH_SHARE = 0.02;

/** Why a run's pace says nothing of a route of this length. Null if it has a rank there. */
export function whyNoRank(run: Run, lengthM: number | null): NoRankReason | null {
  if (!mayEnter(run, 'records')) return run.standing as NoRankReason;
  if (run.isIndoor) return 'indoor';
  if (!hasPace(run)) return 'noPace';
  if (run.isInflated) return 'jumps';
  if (lengthM === null) return 'noLength';
  return hasLengthOf(run, lengthM) ? null : 'otherLength';
}

const fasterFirst = (a: Run, b: Run) => secPerKmOf(a) - secPerKmOf(b) || a.startMs - b.startMs;

/** As recorded, so that correcting one run takes no other's rank. */
function lengthOf({ givers }: RouteOrigin, records: SummaryRecords): number | null {
  const lengthsM = givers.flatMap(
    ({ id, distanceM }) => records.get(id)?.summary?.signature?.lengthM ?? distanceM ?? [],
  );
  return lengthsM.length > 0 ? medianInPlace(lengthsM) : null;
}

/** `runs` are newest first. One that was assigned by hand gives the route no length. */
export function describeRoute(origin: RouteOrigin, name: string, runs: Run[], records: SummaryRecords): Route {
  const shape = firstShapeOf(origin.givers, records);
  const lengthM = lengthOf(origin, records);
  const ranked = runs.filter((run) => !whyNoRank(run, lengthM)).sort(fasterFirst);
  const medianSec = ranked.length > 0 ? medianInPlace(ranked.map(({ durationSec }) => durationSec)) : null;
  const best = ranked.at(0);
  const isBestAsLong =
    best !== undefined && lengthM !== null && Math.abs(best.distanceM - lengthM) <= lengthM * SAME_LENGTH_SHARE;
  return { number: origin.entry.number, name, shape, lengthM, runs, ranked, medianSec, isBestAsLong };
}

/** The run's rank on a route, from 1, or why it has none. Null beyond the top places. */
export function placeOnRoute(run: Run, { lengthM, ranked }: Route): number | NoRankReason | null {
  const place = ranked.indexOf(run) + 1;
  return whyNoRank(run, lengthM) ?? (place <= TOP_PLACES ? place : null);
}
