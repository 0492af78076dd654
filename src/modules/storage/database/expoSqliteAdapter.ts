import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlPort, SqlValue } from '../../../interfaces/sql';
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

export interface DatabaseFile {
  readonly name: string;
  /** SQLite's default folder when undefined. */
  readonly directory?: string;
  readonly discard: () => Promise<void>;
}

function asStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

export const createExpoSqliteAdapter = (
  library: SqliteLibrary,
  { name, directory, discard }: DatabaseFile,
): SqlPort => ({
  async open() {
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
  },
  discard: () => discard().catch(asStorageError),
});
