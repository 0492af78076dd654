import type { RouteEntry } from '../../../interfaces/entries';
import type { Route, Shape } from '../../../interfaces/routes';
import type { Run } from '../../../interfaces/run';
import { medianInPlace } from '../../basics/maths/median';
import { fasterFirst } from '../bests/rankings';
import { hasLengthOf } from './matching';

export const nameOfRoute = ({ name, number }: RouteEntry): string => name ?? `Route ${number}`;

/** `runs` are newest first, and not empty. */
export function describeRoute(
  entry: RouteEntry,
  shape: Shape | null,
  runs: Run[],
  mayRank: (run: Run) => boolean,
): Route {
  const lengthM = shape?.run.distanceM ?? medianInPlace(runs.map(({ distanceM }) => distanceM));
  const ranked = runs
    .filter((run) => hasLengthOf(run, lengthM) && mayRank(run))
    .sort((a, b) => fasterFirst(a, a, b, b));
  const medianSec = ranked.length > 0 ? medianInPlace(ranked.map(({ durationSec }) => durationSec)) : null;
  return { number: entry.number, name: nameOfRoute(entry), shape, lengthM, runs, ranked, medianSec };
}
