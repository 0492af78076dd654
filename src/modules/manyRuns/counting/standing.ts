import type { RunMarks } from '../../../interfaces/corrections';
import type { Doubt, Run, Standing } from '../../../interfaces/run';

/**
 * - `totals`: totals, habits and shoes.
 * - `trends`: trends, form, zones, comparisons and takeaways.
 * - `records`: bests, estimates, route ranks, "longest", gold and an earlier race.
 */
export type Use = 'totals' | 'trends' | 'records';

const MAY_ENTER: Readonly<Record<Standing, Readonly<Record<Use, boolean>>>> = {
  sound: { totals: true, trends: true, records: true },
  leftOut: { totals: true, trends: true, records: false },
  doubtful: { totals: true, trends: false, records: false },
  notCounted: { totals: false, trends: false, records: false },
};

export const mayEnter = ({ standing }: Run, use: Use): boolean => MAY_ENTER[standing][use];

/** The very same list if all may. */
export function onlyFor(use: Use, runs: readonly Run[]): readonly Run[] {
  const some = runs.filter((run) => MAY_ENTER[run.standing][use]);
  return some.length === runs.length ? runs : some;
}

/** Only a correction lifts the doubt on an impossible run. */
export function standingOf({ notCounted, wasARun, race, leftOut }: RunMarks, doubt: Doubt | null): Standing {
  if (notCounted) return 'notCounted';
  if (doubt === 'impossible' || (doubt === 'unusual' && !wasARun && !race)) return 'doubtful';
  return leftOut ? 'leftOut' : 'sound';
}
