import { equals, splitEvery } from 'ramda';
import type { EntriesChange } from '../../../interfaces/entries';
import type { EntriesLog, Readings, RunLog } from '../../../interfaces/pipeline';
import type { Clock } from '../../../interfaces/ports';
import type { RouteOrigin, Shape } from '../../../interfaces/routes';
import type { Run } from '../../../interfaces/run';
import { nextNumber } from '../../basics/maths/nextNumber';
import { firstShapeOf, NO_ROUTE, shapeStateOf } from '../../manyRuns/routes/origins';
import { Matcher, MIN_ROUTE_M, type RouteShape } from '../../manyRuns/routes/matching';
import type { Cache } from '../../storage/cache/openCache';
import { aroseOnOthersGround, giveWay } from './givingWay';

/** Between slices the screen gets a turn. */
const RUNS_PER_SLICE = 12;

export interface MatchingInput {
  readonly runs: RunLog;
  readonly entries: EntriesLog;
  readonly routes: { readonly origins: readonly RouteOrigin[] };
  readonly readings: Readings;
  readonly cache: Cache;
  readonly clock: Clock;
  /** Resolves to whether the change was saved. */
  readonly save: (plan: () => EntriesChange) => Promise<boolean>;
}

async function inSlices<Item>(items: readonly Item[], clock: Clock, visit: (item: Item) => void): Promise<void> {
  for (const slice of splitEvery(RUNS_PER_SLICE, items)) {
    await clock.nextTurn();
    slice.forEach(visit);
  }
}

/** Null while a shape is pending, as its ground would be taken for a new one. */
function knownShapes({ routes, readings }: MatchingInput): RouteShape[] | null {
  const shapes: RouteShape[] = [];
  for (const origin of routes.origins) {
    const found = shapeStateOf(origin, readings);
    if (found.state === 'pending') return null;
    if (found.state === 'known')
      shapes.push({ ...found.shape, number: origin.entry.number, deletedDay: origin.survivor.deletedDay });
  }
  return shapes;
}

/** What was matched while these routes had no shape is matched again. Resolves to whether that is saved. */
async function rematchAround(returned: readonly RouteShape[], shapes: readonly RouteShape[], input: MatchingInput) {
  const { runs, entries, cache, clock, save } = input;
  const numbers: number[] = [];
  await inSlices(shapes, clock, (route) => {
    const older = (returned.includes(route) ? shapes : returned).filter(({ number }) => number < route.number);
    if (aroseOnOthersGround(route, older, runs, entries)) numbers.push(route.number);
  });
  await cache.summaries.markUnmatched([...cache.summaries.unmatchedIds], false);
  return save(() => ({ runEntries: giveWay(numbers, entries) }));
}

/** The runs with a track and without a route: those that have yet to be compared, and those that matched nothing. */
function unplacedShapes({ runs, entries, cache, readings: { records } }: MatchingInput) {
  const [matched, assigned] = [entries.byRun('matchedRoute'), entries.byRun('assignedRoute')];
  const numbers = new Set(entries.routes.map(({ number }) => number));
  const isPlaced = ({ id }: Run) => assigned.has(id) || numbers.has(matched.get(id) ?? NO_ROUTE);
  const pending: Shape[] = [];
  const pool: Shape[] = [];
  for (const run of runs.counted) {
    if (isPlaced(run)) continue;
    const recordings = runs.recordingsOf(run);
    const shape = firstShapeOf(recordings, records);
    if (!shape || shape.run.distanceM < MIN_ROUTE_M || recordings.some(isPlaced)) continue;
    (cache.summaries.unmatchedIds.has(shape.run.id) ? pool : pending).push(shape);
  }
  return { pending, pool };
}

const toChange = ({ joined, newRoutes }: Matcher, runs: RunLog): EntriesChange => ({
  runEntries: joined.flatMap(({ run, number }) =>
    runs.entriesFor('matchedRoute', runs.countedFor(run.id) ?? run, number),
  ),
  routes: newRoutes.map(({ number, run }) => ({
    number,
    name: null,
    firstRunId: run.id,
    mergedInto: null,
    isDeleted: false,
    deletedDay: null,
  })),
});

/** Resolves to the routes that were founded. */
async function placeRuns(shapes: readonly RouteShape[], input: MatchingInput): Promise<RouteShape[]> {
  const { runs, entries, cache, clock, save } = input;
  const { pending, pool } = unplacedShapes(input);
  if (pending.length === 0) return [];
  // The runs of a route that was lost to damage still carry its number.
  const taken = [
    entries.routes.map(({ number }) => number),
    entries.byRun('matchedRoute').values(),
    entries.byRun('assignedRoute').values(),
  ];
  const matcher = new Matcher([...shapes], pool, nextNumber(...taken));
  await inSlices(pending, clock, (shape) => matcher.place(shape));
  if (!(await save(() => toChange(matcher, runs)))) return [];
  const stillInPool = new Set(matcher.pool);
  await cache.summaries.markUnmatched(
    pending.filter((shape) => stillInPool.has(shape)).map(({ run }) => run.id),
    true,
  );
  return matcher.newRoutes;
}

const keyOf = ({ number, run }: RouteShape) => `${number} ${run.id}`;

/** The fourth step: it puts runs on routes. A run is compared once, and again only when a route's shape returns or changes. */
export async function matchRoutes(input: MatchingInput): Promise<void> {
  const storedRuns = input.cache.runs;
  const { comparedShapes } = await storedRuns.state();
  let shapes = knownShapes(input);
  if (!shapes) return;
  const returned = shapes.filter((shape) => !comparedShapes.includes(keyOf(shape)));
  if (returned.length > 0) {
    if (!(await rematchAround(returned, shapes, input))) return;
    shapes = knownShapes(input);
    if (!shapes) return;
  }
  // Saved first: if a shape has gone and the app ends now, its return must still be noticed.
  const keys = shapes.map(keyOf);
  if (!equals(keys, comparedShapes)) await storedRuns.commit({ state: { comparedShapes: keys } });
  const founded = await placeRuns(shapes, input);
  if (founded.length === 0) return;
  await storedRuns.commit({ state: { comparedShapes: [...keys, ...founded.map(keyOf)] } });
}
