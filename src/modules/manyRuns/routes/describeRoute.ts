import type { SetAsideReason } from '../../../interfaces/bests';
import type { Readings } from '../../../interfaces/pipeline';
import type { RouteOrigin, NoRankReason, Route } from '../../../interfaces/routes';
import type { Run } from '../../../interfaces/run';
import type { Summary } from '../../../interfaces/summary';
import { medianInPlace } from '../../basics/maths/median';
import { hasPace, isInflated } from '../../oneRun/workout/pace';
import { firstShapeOf } from './origins';
import { hasLengthOf } from './matching';

/** Why a run's pace says nothing of a route of this length. Null if it has a rank there. */
export function whyNoRank(
  run: Run,
  lengthM: number | null,
  summary: Summary | null,
  setAside: SetAsideReason | null,
): NoRankReason | null {
  if (setAside) return setAside;
  if (run.isIndoor) return 'indoor';
  if (!hasPace(run)) return 'noPace';
  if (isInflated(run, summary?.lostM ?? 0)) return 'jumps';
  if (summary?.beatsWorldBest) return 'notRun';
  if (lengthM === null) return 'noLength';
  return hasLengthOf(run, lengthM) ? null : 'otherLength';
}

const fasterFirst = (a: Run, b: Run) =>
  a.durationSec / a.distanceM - b.durationSec / b.distanceM || a.startMs - b.startMs;

/** `runs` are newest first. One that was assigned by hand gives the route no length. */
export function describeRoute(
  origin: RouteOrigin,
  name: string,
  runs: Run[],
  readings: Readings,
  whySetAside: (run: Run) => SetAsideReason | null,
): Route {
  const shape = firstShapeOf(origin.givers, readings.records);
  const lengthM = (shape?.run ?? origin.givers.at(0))?.distanceM ?? null;
  const ranked = runs
    .filter((run) => !whyNoRank(run, lengthM, readings.records.get(run.id)?.summary ?? null, whySetAside(run)))
    .sort(fasterFirst);
  const medianSec = ranked.length > 0 ? medianInPlace(ranked.map(({ durationSec }) => durationSec)) : null;
  return { number: origin.entry.number, name, shape, lengthM, runs, ranked, medianSec };
}
