import { equals, splitEvery } from 'ramda';
import type { EntriesChange } from '../../../interfaces/entries';
import type { EntriesLog, Identified, Readings, RecordingLog, RunLog } from '../../../interfaces/pipeline';
import type { Clock } from '../../../interfaces/ports';
import type { RouteOrigin, Shape } from '../../../interfaces/routes';
import { nextNumber } from '../../basics/maths/nextNumber';
import { onlyFor } from '../../manyRuns/counting/standing';
import { firstShapeOf, NO_ROUTE, routeShapesOf } from '../../manyRuns/routes/origins';
import { Matcher, MIN_ROUTE_M, type RouteShape } from '../../manyRuns/routes/matching';
import type { Cache } from '../../storage/cache/openCache';
import { aroseOnOthersGround, giveWay } from './givingWay';

/** Between slices the screen gets a turn. */
const RUNS_PER_SLICE = 12;

export interface MatchingInput {
  readonly recordings: RecordingLog;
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
  const { shapes, isPending } = routeShapesOf(routes.origins, readings);
  return isPending ? null : shapes;
}

/** What was matched while these routes had no shape is matched again. Resolves to whether that is saved. */
async function rematchAround(returned: readonly RouteShape[], shapes: readonly RouteShape[], input: MatchingInput) {
  const { recordings, entries, cache, clock, save } = input;
  const numbers: number[] = [];
  await inSlices(shapes, clock, (route) => {
    const older = (returned.includes(route) ? shapes : returned).filter(({ number }) => number < route.number);
    if (aroseOnOthersGround(route, older, recordings, entries)) numbers.push(route.number);
  });
  await cache.summaries.markUnmatched([...cache.summaries.unmatchedIds], false);
  return save(() => ({ runEntries: giveWay(numbers, entries) }));
}

/** The runs with a track and without a route: those that have yet to be compared, and those that matched nothing. */
function unplacedShapes({ recordings: log, runs, entries, cache, readings: { records } }: MatchingInput) {
  const [matched, assigned] = [entries.byRun('matchedRoute'), entries.byRun('assignedRoute')];
  const numbers = new Set(entries.routes.map(({ number }) => number));
  const isPlaced = ({ id }: Identified) => assigned.has(id) || numbers.has(matched.get(id) ?? NO_ROUTE);
  const pending: Shape[] = [];
  const pool: Shape[] = [];
  for (const run of onlyFor('totals', runs.all)) {
    if (isPlaced(run)) continue;
    const recordings = log.recordingsOf(run);
    const shape = firstShapeOf(recordings, records);
    if (!shape || shape.signature.lengthM < MIN_ROUTE_M || recordings.some(isPlaced)) continue;
    (cache.summaries.unmatchedIds.has(shape.recording.id) ? pool : pending).push(shape);
  }
  return { pending, pool };
}

const toChange = ({ joined, newRoutes }: Matcher, log: RecordingLog): EntriesChange => ({
  runEntries: joined.flatMap(({ recording, number }) =>
    log.entriesFor('matchedRoute', log.winnerFor(recording.id) ?? recording, number),
  ),
  routes: newRoutes.map(({ number, recording }) => ({
    number,
    name: null,
    firstRunId: recording.id,
    mergedInto: null,
    isDeleted: false,
    deletedDay: null,
  })),
});

/** Resolves to the routes that were founded. */
async function placeRuns(shapes: readonly RouteShape[], input: MatchingInput): Promise<RouteShape[]> {
  const { recordings, entries, cache, clock, save } = input;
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
  if (!(await save(() => toChange(matcher, recordings)))) return [];
  const stillInPool = new Set(matcher.pool);
  await cache.summaries.markUnmatched(
    pending.filter((shape) => stillInPool.has(shape)).map(({ recording }) => recording.id),
    true,
  );
  return matcher.newRoutes;
}

const keyOf = ({ number, recording }: RouteShape) => `${number} ${recording.id}`;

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
