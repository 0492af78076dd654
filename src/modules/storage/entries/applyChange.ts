import { fromPairs, groupBy, sortBy, uniqBy } from 'ramda';
import type { Entries, EntriesChange } from '../../../interfaces/entries';
import { CORRECTION_KINDS, MARK_KINDS } from '../../oneRun/corrections/kinds';

export const NO_ENTRIES: Entries = {
  byRun: {
    ...fromPairs([...CORRECTION_KINDS, ...MARK_KINDS].map((kind) => [kind, new Map()])),
    chosen: new Map(),

    label: new Map(),
    arrival: new Map(),
    matchedRoute: new Map(),
    assignedRoute: new Map(),
    shoe: new Map(),
  },
  routes: [],
  shoes: [],
  labels: [],
  goals: [],
  races: [],
  loss: null,
};

/** Without the entries that a run has already, so that nothing is written or computed again for them. */
export const withoutRepeats = (change: EntriesChange, { byRun }: Entries): EntriesChange => ({
  ...change,
  runEntries: (change.runEntries ?? []).filter(({ kind, runId, value }) => byRun[kind].get(runId) !== value),
});

export const isEmptyChange = (change: EntriesChange): boolean =>
  Object.values(change).every((part) => Array.isArray(part) && part.length === 0);

const merged = <Row>(rows: readonly Row[], changed: readonly Row[] = [], keyOf: (row: Row) => number | string) =>
  changed.length === 0 ? rows : sortBy(keyOf, uniqBy(keyOf, [...changed, ...rows]));

/** What the database holds after the change. The parts that it leaves alone stay the same objects. */
export function applyChange(entries: Entries, change: EntriesChange): Entries {
  const byRun = { ...entries.byRun };
  for (const rows of Object.values(groupBy(({ kind }) => kind, change.runEntries ?? []))) {
    const values = new Map(byRun[rows[0].kind]);
    for (const { runId, value } of rows) values.set(runId, value);
    byRun[rows[0].kind] = values;
  }
  const shoes = merged(entries.shoes, change.shoes, ({ id }) => id);
  return {
    byRun,
    routes: merged(entries.routes, change.routes, ({ number }) => number),
    shoes: change.deletedShoeId === undefined ? shoes : shoes.filter(({ id }) => id !== change.deletedShoeId),
    labels: merged(entries.labels, change.labels, ({ id }) => id),
    goals: merged(entries.goals, change.goals, ({ unit }) => unit),
    races: merged(entries.races, change.races, ({ id }) => id),
    loss: change.acknowledgesLoss ? null : entries.loss,
  };
}
