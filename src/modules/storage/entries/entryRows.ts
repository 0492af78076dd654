import * as v from 'valibot';
import type {
  EntryRecords,
  Goal,
  RouteEntry,
  RunEntry,
  RunEntryKind,
  RunLabel,
  Shoe,
} from '../../../interfaces/entries';
import type { RaceEntry } from '../../../interfaces/race';
import type { Day } from '../../../interfaces/run';
import { isDay } from '../../basics/calendar/days';
import type { Row } from '../database/statements';
import { NO_ENTRIES } from './applyChange';

// Each reader gives null for a row that cannot be read.

const isNumber = (value: unknown): value is number => typeof value === 'number' && value >= 0 && value < Infinity;

const isText = (value: unknown): value is string => typeof value === 'string';

export const toRunEntryRow = ({ kind, runId, value }: RunEntry): Row => ({ kind, run_id: runId, value });

export function toRunEntry({ kind, run_id: runId, value }: Row): RunEntry | null {
  const isSound = isText(kind) && kind in NO_ENTRIES.byRun && isText(runId) && (value === null || isNumber(value));
  return isSound ? { kind: kind as RunEntryKind, runId, value } : null;
}

const toRouteRow = (route: RouteEntry): Row => ({
  number: route.number,
  name: route.name,
  first_run_id: route.firstRunId,
  merged_into: route.mergedInto,
  is_deleted: Number(route.isDeleted),
  deleted_day: route.deletedDay,
});

function toRoute(row: Row): RouteEntry | null {
  const { number, name, first_run_id: firstRunId, merged_into: mergedInto } = row;
  if (!isNumber(number) || !isText(firstRunId)) return null;
  if ((name !== null && !isText(name)) || (mergedInto !== null && !isNumber(mergedInto))) return null;
  const deletedDay = isDay(row.deleted_day) ? row.deleted_day : null;
  return { number, name, firstRunId, mergedInto, isDeleted: row.is_deleted === 1, deletedDay };
}

const toShoeRow = (shoe: Shoe): Row => ({
  id: shoe.id,
  name: shoe.name,
  start_day: shoe.startDay,
  limit_m: shoe.limitM,
  starting_m: shoe.startingM,
  turns: JSON.stringify(shoe.turns),
  retired_day: shoe.retiredDay,
});

const dayOrNull = v.nullable(v.custom<Day>(isDay));

const turnsText = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.object({ rank: v.number(), fromDay: dayOrNull, untilDay: dayOrNull })),
);

function toShoe(row: Row): Shoe | null {
  const { id, name, start_day: startDay, limit_m: limitM, starting_m: startingM } = row;
  if (!isNumber(id) || !isText(name) || !isDay(startDay)) return null;
  if (!isNumber(startingM) || (limitM !== null && !isNumber(limitM))) return null;
  const turns = v.safeParse(turnsText, row.turns ?? '[]');
  const retiredDay = isDay(row.retired_day) ? row.retired_day : null;
  return turns.success ? { id, name, startDay, limitM, startingM, turns: turns.output, retiredDay } : null;
}

const toLabel = ({ id, name, note }: Row): RunLabel | null =>
  isNumber(id) && isText(name) && isText(note) ? { id, name, note } : null;

const toGoal = ({ unit, distance_m: distanceM }: Row): Goal | null =>
  (unit === 'week' || unit === 'year') && (distanceM === null || isNumber(distanceM)) ? { unit, distanceM } : null;

const toRaceRow = ({ id, race }: RaceEntry): Row => ({
  id,
  day: race?.day ?? null,
  distance_m: race?.distanceM ?? null,
  name: race?.name ?? null,
  goal_sec: race?.goalSec ?? null,
  earlier_run_id: race?.earlierRunId ?? null,
  is_marked: race && Number(race.isMarked),
});

function toRace(row: Row): RaceEntry | null {
  const { id, day, distance_m: distanceM, name, goal_sec: goalSec, earlier_run_id: earlierRunId } = row;
  if (id !== 1) return null;
  if (day === null && distanceM === null) return { id, race: null };
  if (!isDay(day) || !isNumber(distanceM) || distanceM === 0 || !isText(name)) return null;
  if ((goalSec !== null && !isNumber(goalSec)) || (earlierRunId !== null && !isText(earlierRunId))) return null;
  return { id, race: { day, distanceM, name, goalSec, earlierRunId, isMarked: row.is_marked === 1 } };
}

export type TableName = keyof EntryRecords;
export type RecordOf<Name extends TableName> = EntryRecords[Name][number];

interface Table<Entry> {
  /** The column, and the field, that tells one row from another. */
  readonly key: keyof Entry & string;
  readonly toRow: (entry: Entry) => Row;
  readonly read: (row: Row) => Entry | null;
}

export const TABLES: { readonly [Name in TableName]: Table<RecordOf<Name>> } = {
  routes: { key: 'number', toRow: toRouteRow, read: toRoute },
  shoes: { key: 'id', toRow: toShoeRow, read: toShoe },
  labels: { key: 'id', toRow: ({ id, name, note }) => ({ id, name, note }), read: toLabel },
  goals: { key: 'unit', toRow: ({ unit, distanceM }) => ({ unit, distance_m: distanceM }), read: toGoal },
  races: { key: 'id', toRow: toRaceRow, read: toRace },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
