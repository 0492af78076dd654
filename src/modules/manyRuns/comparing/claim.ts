import type { RankedEffort } from '../../../interfaces/bests';
import type { RunClaim } from '../../../interfaces/comparison';
import type { Route } from '../../../interfaces/routes';
import type { Run } from '../../../interfaces/run';
import type { BestDistance } from '../../../interfaces/summary';
import { mayEnter } from '../counting/standing';
import { longestOf } from '../volume/totals';

/** A second or third place is a claim only in a field of this size. */
const PODIUM = { places: 3, field: 6 };

/** Asked only as far as needed, since ranking every effort is slow. */
interface ClaimSources {
  readonly runs: Readonly<Record<'visible' | 'locked' | 'inRecords', readonly Run[]>> & {
    readonly countedCount: number;
  };
  readonly bests: { heldBy(run: Run): BestDistance[]; rankedEffortsOf(run: Run): RankedEffort[] };
  readonly routes: { of(run: Run): Route | null };
}

const isOnPodium = (place: number, of: number) => place <= PODIUM.places && of >= PODIUM.field;

export function claimOf(run: Run, { runs, bests, routes }: ClaimSources): RunClaim | null {
  if (!mayEnter(run, 'records')) return null;
  const isFirst = runs.locked.length === 0 && runs.visible.at(-1) === run;
  const distances = bests.heldBy(run);
  if (distances.length > 0 && runs.countedCount > 1) return { kind: 'bests', distances };
  if (isFirst) return { kind: 'first' };
  const route = routes.of(run);
  const place = route ? route.ranked.indexOf(run) + 1 : 0;
  if (route && place === 1 && route.ranked.length > 1) return { kind: 'route', route, place };
  if (longestOf(runs.inRecords) === run) return { kind: 'longest' };
  const effort = bests.rankedEffortsOf(run).findLast(({ rank, of }) => rank > 1 && isOnPodium(rank, of));
  if (effort) return { kind: 'effort', effort };
  return route && place > 0 && isOnPodium(place, route.ranked.length) ? { kind: 'route', route, place } : null;
}
