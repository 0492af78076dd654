import type { SqlConnection } from '../../../interfaces/sql';
import { StorageError } from '../../basics/failures/errors';

/** Step N takes the format from version N − 1 to N. A released step never changes. If one fails, none has run. */
export async function migrate(sql: SqlConnection, steps: readonly string[]): Promise<void> {
  const [{ user_version: version }] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  if (version === steps.length) return;
  if (version < 0 || version > steps.length) throw new StorageError(`The database has the unknown format ${version}.`);
  const script = [...steps.slice(version), `PRAGMA user_version = ${steps.length}`].join(';');
  await sql.transaction(() => sql.exec(script));
}
