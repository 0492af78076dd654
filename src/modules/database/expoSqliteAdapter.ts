import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlPort, SqlValue } from '../../interfaces/sql';

export interface SqliteDatabase extends Pick<SQLiteDatabase, 'closeAsync' | 'execAsync' | 'withTransactionAsync'> {
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}

/** The part of expo-sqlite that the app calls. */
export interface SqliteLibrary {
  openDatabaseAsync(name: string, options: undefined, directory?: string): Promise<SqliteDatabase>;
  deleteDatabaseAsync(name: string, directory?: string): Promise<void>;
}

export const DATABASE_NAME = 'runs.db';

export const createExpoSqliteAdapter = (library: SqliteLibrary, directory?: string): SqlPort => ({
  async open() {
    const database = await library.openDatabaseAsync(DATABASE_NAME, undefined, directory);
    return {
      exec: (script) => database.execAsync(script),
      run: async (sql, values) => void (await database.runAsync(sql, values)),
      all: (sql, values = []) => database.getAllAsync(sql, values),
      transaction: (work) => database.withTransactionAsync(work),
      close: () => database.closeAsync(),
    };
  },
  destroy: () => library.deleteDatabaseAsync(DATABASE_NAME, directory),
});
