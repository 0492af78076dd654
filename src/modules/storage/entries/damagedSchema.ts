import { difference, equals } from 'ramda';
import type { SqlConnection } from '../../../interfaces/sql';
import { logFailure } from '../../basics/failures/failureOf';
import type { Row } from '../database/statements';
import { COLUMNS } from './format';

/** Reads a damaged file by the table definitions of a sound one. The file itself does not change. */
export async function withSchemaOf<T>(
  sound: SqlConnection,
  damaged: SqlConnection,
  read: () => Promise<T>,
): Promise<T> {
  const attempt = (work: Promise<void>) => work.catch((error: unknown) => logFailure('mending a schema', error));
  const tables = await sound.all<Row>('SELECT type, name, tbl_name, sql, rowid FROM sqlite_schema');
  async function borrowSchema() {
    await damaged.exec('PRAGMA writable_schema = ON; BEGIN');
    if (!equals(await damaged.all('PRAGMA user_version'), await sound.all('PRAGMA user_version'))) return;
    // The same migrations made both files, so each table has the same place in both.
    const update = 'UPDATE sqlite_schema SET type = ?, name = ?, tbl_name = ?, sql = ? WHERE rowid = ?';
    for (const table of tables) await damaged.run(update, Object.values(table));
    await damaged.exec('PRAGMA writable_schema = RESET; PRAGMA writable_schema = ON');
  }
  await attempt(borrowSchema());
  return read().finally(() => attempt(damaged.exec('ROLLBACK')));
}

/** SQLite's own check passes a column whose name has changed by a letter, though no row can then be read. */
export async function hasGarbledColumn(sql: SqlConnection): Promise<boolean> {
  const found = await sql.all<{ owner: string; name: string }>(
    'SELECT t.name AS owner, c.name FROM sqlite_schema t, pragma_table_info(t.name) c',
  );
  return Object.entries(COLUMNS).some(([table, expected]) => {
    const names = found.filter(({ owner }) => owner === table).map(({ name }) => name);
    return names.length === expected.length && difference(expected, names).length === 1;
  });
}
