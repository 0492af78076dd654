import type { SQLiteDatabase } from 'expo-sqlite';
import type { Clock } from '../../../interfaces/ports';
import type { BackedUpSqlPort, SqlConnection, SqlPort, SqlValue } from '../../../interfaces/sql';
import { StorageError } from '../../basics/failures/errors';

export interface SqliteDatabase extends Pick<SQLiteDatabase, 'closeAsync' | 'execAsync' | 'withTransactionAsync'> {
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}

/** The part of expo-sqlite that the app calls. */
export interface SqliteLibrary {
  openDatabaseAsync(name: string, options: undefined, directory?: string): Promise<SqliteDatabase>;
  deleteDatabaseAsync(name: string, directory?: string): Promise<void>;
}

function asStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

/** Without a directory, the file is in SQLite's default folder. */
export async function openFile(library: SqliteLibrary, name: string, directory?: string): Promise<SqlConnection> {
  const database = await library.openDatabaseAsync(name, undefined, directory).catch(asStorageError);
  return {
    exec: (script) => database.execAsync(script).catch(asStorageError),
    run: async (sql, values) => void (await database.runAsync(sql, values).catch(asStorageError)),
    all: <Row>(sql: string, values: SqlValue[] = []) => database.getAllAsync<Row>(sql, values).catch(asStorageError),
    async transaction(work) {
      // What the work throws stays as it is, so that a fault of ours does not pass for SQLite's.
      let workError: unknown;
      await database
        .withTransactionAsync(() => work().catch((error: unknown) => Promise.reject((workError = error))))
        .catch((error: unknown) => (error === workError ? Promise.reject(error) : asStorageError(error)));
    },
    close: () => database.closeAsync().catch(asStorageError),
  };
}

/** A file that is deleted when it is damaged. */
export const createCacheFile = (library: SqliteLibrary, name: string, directory?: string): SqlPort => ({
  open: () => openFile(library, name, directory),
  discard: () => library.deleteDatabaseAsync(name, directory).catch(asStorageError),
});

/** SQLite's default folder. */
export interface DatabaseFolder {
  list(): Promise<string[]>;
  rename(name: string, newName: string): Promise<void>;
}

/** A file that is never deleted. A damaged `a.db` becomes `a-damaged-TIME.db`. */
export function createBackedUpFile(
  library: SqliteLibrary,
  name: string,
  folder: DatabaseFolder,
  clock: Clock,
): BackedUpSqlPort {
  const prefix = name.replace(/\.db$/, '-damaged-');
  return {
    open: () => openFile(library, name),
    discard: () => folder.rename(name, `${prefix}${clock.nowMs()}.db`).catch(asStorageError),
    async openSetAside() {
      const names = await folder.list().catch(asStorageError);
      const setAside = names.filter((other) => other.startsWith(prefix) && other.endsWith('.db'));
      const latest = setAside.sort().at(-1);
      return latest === undefined ? null : openFile(library, latest);
    },
  };
}
