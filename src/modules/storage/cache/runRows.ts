import type { Recording } from '../../../interfaces/recording';
import type { Interval } from '../../../interfaces/run';
import type { SqlConnection } from '../../../interfaces/sql';
import { checksumOf } from './checksum';

const cutsText = (cutsMs: readonly number[]) => (cutsMs.length > 0 ? JSON.stringify(cutsMs) : null);

const columnsOf = (run: Recording) => ({
  id: run.id,
  start_ms: run.startMs,
  end_ms: run.endMs,
  pauses: JSON.stringify(run.pauses),
  day: run.day,
  start_minute: run.startMinute,
  duration_sec: run.durationSec,
  distance_m: run.distanceM,
  has_total: Number(run.hasTotal),
  avg_hr: run.avgHr,
  has_own_hr: Number(run.hasOwnHr),
  settled_at_ms: run.settledAtMs,
  elevation_gain_m: run.elevationGainM,
  temperature_c: run.temperatureC,
  lap_cuts: cutsText(run.lapCutsMs),
  marker_cuts: cutsText(run.markerCutsMs),

  is_indoor: Number(run.isIndoor),
  source_id: run.sourceId,
  source_name: run.sourceName,
  user_entered: Number(run.userEntered),
  arrived_at_ms: run.arrivedAtMs,
});

type Columns = ReturnType<typeof columnsOf>;
export type RunRow = Columns & { checksum: number };

/** Of what a screen shows. Damage to the rest costs at most a read of Health. */
export const checksumOfRow = (row: Columns) =>
  checksumOf([
    row.start_ms,
    row.end_ms - row.start_ms,
    row.pauses,
    row.day,
    row.start_minute,
    row.duration_sec,
    row.distance_m,
    row.avg_hr,
    row.elevation_gain_m,
    row.has_own_hr + 2 * row.is_indoor + 4 * row.user_entered,
    row.temperature_c,
    row.lap_cuts,
    row.marker_cuts,
  ]);

export function toRunRow(run: Recording): RunRow {
  const columns = columnsOf(run);
  return { ...columns, checksum: checksumOfRow(columns) };
}

const COLUMNS: readonly (keyof RunRow)[] = [
  'id',
  'start_ms',
  'end_ms',
  'pauses',
  'day',
  'start_minute',
  'duration_sec',
  'distance_m',
  'has_total',
  'avg_hr',
  'has_own_hr',
  'settled_at_ms',
  'elevation_gain_m',
  'temperature_c',
  'lap_cuts',
  'marker_cuts',

  'is_indoor',
  'source_id',
  'source_name',
  'user_entered',
  'arrived_at_ms',
  'checksum',
];

/** As one JSON text, which leaves SQLite in half the time that thousands of wide rows take. */
export async function readRunRows(sql: SqlConnection): Promise<RunRow[]> {
  const fields = COLUMNS.map((column) => `'${column}', ${column}`).join();
  const [{ rows }] = await sql.all<{ rows: string }>(
    `SELECT json_group_array(json_object(${fields})) AS rows FROM runs`,
  );
  return JSON.parse(rows) as RunRow[];
}

const NO_PAUSES: readonly Interval[] = [];
const NO_CUTS: readonly number[] = [];

const cutsIn = (text: string | null) => (text === null ? NO_CUTS : (JSON.parse(text) as number[]));

/** Null for a damaged row. */
export function toRun(row: RunRow): Recording | null {
  if (row.checksum !== checksumOfRow(row)) return null;
  return {
    id: row.id,
    startMs: row.start_ms,
    endMs: row.end_ms,
    pauses: row.pauses === '[]' ? NO_PAUSES : (JSON.parse(row.pauses) as Interval[]),
    day: row.day,
    startMinute: row.start_minute,
    durationSec: row.duration_sec,
    distanceM: row.distance_m,
    hasTotal: row.has_total === 1,
    avgHr: row.avg_hr,
    hasOwnHr: row.has_own_hr === 1,
    settledAtMs: row.settled_at_ms,
    elevationGainM: row.elevation_gain_m,
    temperatureC: row.temperature_c,
    lapCutsMs: cutsIn(row.lap_cuts),
    markerCutsMs: cutsIn(row.marker_cuts),

    isIndoor: row.is_indoor === 1,
    sourceId: row.source_id,
    sourceName: row.source_name,
    userEntered: row.user_entered === 1,
    arrivedAtMs: row.arrived_at_ms,
  };
}
