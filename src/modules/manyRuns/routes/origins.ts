import { partition } from 'ramda';
import type { RouteEntry } from '../../../interfaces/entries';
import type { EntriesLog, Readings } from '../../../interfaces/pipeline';
import type { Recording } from '../../../interfaces/recording';
import type { RouteOrigin, Shape, ShapeState } from '../../../interfaces/routes';
import type { SummaryRecords } from '../../../interfaces/summary';
import { addTo } from '../../basics/maths/addTo';
import { isSummarised } from '../../oneRun/summary/summarise';
import type { RouteShape } from './matching';

/** Routes are numbered from 1. */
export const NO_ROUTE = 0;

/** By number, the route that each has become: itself, or the one that it was merged into. It may be deleted. */
export function survivingRoutes(routes: readonly RouteEntry[]): Map<number, RouteEntry> {
  const byNumber = new Map(routes.map((route) => [route.number, route]));
  return new Map(routes.map((route) => [route.number, byNumber.get(route.mergedInto ?? route.number) ?? route]));
}

/**
 * A route's shape comes from its first run, else from the oldest that was matched to it. A run that was assigned by hand
 * may lie on other ground, and gives none. Runs that were taken off a route give it a shape last, and only while it
 * lives on by a name or another run.
 */
export function originsOf(newestFirst: readonly Recording[], entries: EntriesLog): RouteOrigin[] {
  const survivors = survivingRoutes(entries.routes);
  const [matched, assigned] = [entries.byRun('matchedRoute'), entries.byRun('assignedRoute')];
  const onRoute = new Map<number, Recording[]>();
  const takenOff = new Map<number, Recording[]>();
  const inUse = new Set<RouteEntry | undefined>();
  for (let index = newestFirst.length - 1; index >= 0; index--) {
    const recording = newestFirst[index];
    const number = matched.get(recording.id) ?? NO_ROUTE;
    const byHand = assigned.get(recording.id);
    if (number === NO_ROUTE && byHand === undefined) continue;
    const route = survivors.get(byHand === undefined ? number : (byHand ?? NO_ROUTE));
    inUse.add(route);
    addTo(route === survivors.get(number) ? onRoute : takenOff, number, recording);
  }
  return entries.routes.map((entry) => {
    const route = survivors.get(entry.number) ?? entry;
    const [first, others] = partition(({ id }) => id === entry.firstRunId, onRoute.get(entry.number) ?? []);
    const former = route.name !== null || inUse.has(route) ? (takenOff.get(entry.number) ?? []) : [];
    return { entry, survivor: route, givers: [...first, ...others, ...former] };
  });
}

/** The one answer to whether a route has a shape. It waits for the best giver, so that a purge leaves the shape as it was. */
export function shapeStateOf({ givers }: RouteOrigin, { records, failures }: Readings): ShapeState {
  for (const recording of givers) {
    const record = records.get(recording.id);
    const signature = record?.summary?.signature;
    if (signature) return { state: 'known', shape: { recording, signature } };
    if (!isSummarised(record) && !failures.has(recording.id)) return { state: 'pending', next: recording };
  }
  return { state: 'gone' };
}

/** Of the first of these recordings that has a track. */
export function firstShapeOf(recordings: readonly Recording[], records: SummaryRecords): Shape | null {
  for (let index = 0; index < recordings.length; index++) {
    const signature = records.get(recordings[index].id)?.summary?.signature;
    if (signature) return { recording: recordings[index], signature };
  }
  return null;
}

/** The shapes that runs are matched with, and whether some route's is still pending. */
export function routeShapesOf(
  origins: readonly RouteOrigin[],
  readings: Readings,
): { shapes: RouteShape[]; isPending: boolean } {
  const states = origins.map((origin) => shapeStateOf(origin, readings));
  const shapes = states.flatMap((found, index) => {
    const { entry, survivor } = origins[index];
    return found.state === 'known' ? { ...found.shape, number: entry.number, deletedDay: survivor.deletedDay } : [];
  });
  return { shapes, isPending: states.some(({ state }) => state === 'pending') };
}
