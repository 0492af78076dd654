import type { RouteEntry, RunEntry } from '../../../interfaces/entries';
import type { EntriesLog, RecordingLog } from '../../../interfaces/pipeline';
import type { Day } from '../../../interfaces/run';
import { closestMatch, type RouteShape } from '../../manyRuns/routes/matching';

function matchedIds(number: number, entries: EntriesLog): string[] {
  const ids: string[] = [];
  entries.byRun('matchedRoute').forEach((value, id) => value === number && ids.push(id));
  return ids;
}

/** Whether two of the route's runs may be from after that day. One that is not on this phone may. */
function couldBeFoundedAfter(day: Day, { number }: RouteShape, log: RecordingLog, entries: EntriesLog): boolean {
  const itsRuns = new Set(matchedIds(number, entries).map((id) => log.winnerFor(id) ?? id));
  return [...itsRuns].filter((run) => typeof run === 'string' || run.day > day).length >= 2;
}

/** Whether the route was founded on an `older` one's ground, as happens while that one's tracks are missing. */
export const aroseOnOthersGround = (
  route: RouteShape,
  older: readonly RouteShape[],
  log: RecordingLog,
  entries: EntriesLog,
): boolean =>
  older.some(
    (other) =>
      closestMatch(route, [other]) !== null &&
      (other.deletedDay === null || !couldBeFoundedAfter(other.deletedDay, route, log, entries)),
  );

function isTouched(route: RouteEntry, entries: EntriesLog): boolean {
  const { number, name, isDeleted, mergedInto } = route;
  if (name !== null || isDeleted || mergedInto !== null) return true;
  if (entries.routes.some((other) => other.mergedInto === number)) return true;
  const matched = entries.byRun('matchedRoute');
  return [...entries.byRun('assignedRoute')].some(([id, value]) => value === number || matched.get(id) === number);
}

/** Frees the runs of those routes that the runner has not touched, so that they are matched anew. The numbers stay taken. */
export const giveWay = (numbers: readonly number[], entries: EntriesLog): RunEntry[] =>
  entries.routes
    .filter((route) => numbers.includes(route.number) && !isTouched(route, entries))
    .flatMap(({ number }) => matchedIds(number, entries))
    .map((runId) => ({ kind: 'matchedRoute', runId, value: null }));
