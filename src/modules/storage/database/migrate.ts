import type { SqlConnection } from '../../../interfaces/sql';
import { StorageError } from '../../basics/failures/errors';

/** Step N takes the format from version N − 1 to N. A released step never changes. */
export async function migrate(sql: SqlConnection, steps: readonly string[]): Promise<void> {
  const [{ user_version: version }] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  if (version > steps.length) {
    throw new StorageError(`The database has format ${version}, from a newer version of the app.`);
  }
  if (version < 0) throw new StorageError('The database’s format number is malformed.');
  for (let step = version; step < steps.length; step++) {
    await sql.transaction(() => sql.exec(`${steps[step]}; PRAGMA user_version = ${step + 1}`));
  }
}
