import { splitEvery } from 'ramda';
import type { SqlConnection, SqlValue } from '../../interfaces/sql';

/** Keeps a statement well under SQLite's 32,766 bound values. */
const ROWS_PER_STATEMENT = 500;

export type Row = Record<string, SqlValue>;

/** Adds the rows, or updates those whose `key` is there. REPLACE would delete what refers to them. */
export async function upsert(sql: SqlConnection, table: string, key: string, rows: readonly Row[]): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const updates = columns.map((column) => `${column} = excluded.${column}`).join();
  for (const batch of splitEvery(ROWS_PER_STATEMENT, rows)) {
    await sql.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT (${key}) DO UPDATE SET ${updates}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}

export async function deleteByIds(sql: SqlConnection, table: string, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [JSON.stringify(ids)]);
}
