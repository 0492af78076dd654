import { splitEvery } from 'ramda';
import type { SqlConnection, SqlValue } from '../../../interfaces/sql';

/** Keeps a statement well under SQLite's 32,766 bound values. */
const ROWS_PER_STATEMENT = 500;

export type Row = Record<string, SqlValue>;

/**
 * Adds the rows, or replaces those that are there. Give the `key` of a table that others refer to, and its rows
 * are updated instead: that is slower to prepare, but REPLACE would delete what refers to them.
 */
export async function upsert(sql: SqlConnection, table: string, rows: readonly Row[], key?: string): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const update =
    key && `ON CONFLICT (${key}) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`;
  for (const batch of splitEvery(ROWS_PER_STATEMENT, rows)) {
    await sql.run(
      `INSERT ${update ? '' : 'OR REPLACE'} INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()} ${update ?? ''}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}

/** The condition that a column holds one of a list of ids, which is bound as one JSON text. */
export const isAmong = (column: string): string => `${column} IN (SELECT value FROM json_each(?))`;

export async function deleteByIds(
  sql: SqlConnection,
  table: string,
  ids: readonly SqlValue[],
  key = 'id',
): Promise<void> {
  if (ids.length > 0) await sql.run(`DELETE FROM ${table} WHERE ${isAmong(key)}`, [JSON.stringify(ids)]);
}
