import { omit } from 'ramda';
import type { SqlConnection } from '../../../interfaces/sql';
import { upsert } from '../database/statements';
import { checksumOf } from './checksum';
import { checksumOfRow, type RunRow } from './runRows';

type Row6 = RunRow & { kept: string | null };

const SCRIPT = `
  ALTER TABLE runs DROP COLUMN kept;
  ALTER TABLE summaries ADD COLUMN has_head INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX heads ON summaries (run_id) WHERE has_head`;

const checksumOfFormat6 = (row: Row6) =>
  checksumOf([
    ...[row.start_ms, row.end_ms - row.start_ms, row.pauses, row.day, row.start_minute, row.duration_sec],
    ...[row.distance_m, row.avg_hr, row.elevation_gain_m, row.has_own_hr + 2 * row.is_indoor + 4 * row.user_entered],
    ...[row.temperature_c, row.lap_cuts, row.marker_cuts, row.kept],
  ]);

/** What a cut or trim left stood in the recording's row. It moves to the summary, and serves until that is made again. */
export async function toFormat7(sql: SqlConnection): Promise<void> {
  const sound = (await sql.all<Row6>('SELECT * FROM runs')).filter((row) => row.checksum === checksumOfFormat6(row));
  await sql.exec(SCRIPT);
  const rows = sound.map((row) => ({ ...omit(['kept'], row), checksum: checksumOfRow(row) }));
  await upsert(sql, 'runs', rows, 'id');
  for (const { id, kept } of sound.filter((row) => row.kept !== null)) {
    const content = `{"part":${kept},"hasStrayHr":false}`;
    const update = 'UPDATE summaries SET version = 0, has_head = 1, content = ?, checksum = ? WHERE run_id = ?';
    await sql.run(update, [content, checksumOf([content]), id]);
  }
}
