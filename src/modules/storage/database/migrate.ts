import type { SqlConnection } from '../../../interfaces/sql';
import { StorageError } from '../../basics/failures/errors';

/** A script, or a function where SQL cannot do the work. */
export type Migration = string | ((sql: SqlConnection) => Promise<void>);

/** Step N takes the format from version N − 1 to N. A released step never changes. If one fails, none has run. */
export async function migrate(sql: SqlConnection, steps: readonly Migration[]): Promise<void> {
  const [{ user_version: version }] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  if (version === steps.length) return;
  if (version < 0 || version > steps.length) throw new StorageError(`The database has the unknown format ${version}.`);
  await sql.transaction(async () => {
    for (const step of steps.slice(version)) await (typeof step === 'string' ? sql.exec(step) : step(sql));
    await sql.exec(`PRAGMA user_version = ${steps.length}`);
  });
}
