import BetterSqlite from 'better-sqlite3';
import { readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { SqlValue } from '../src/interfaces/sql';
import type { DatabaseFolder, SqliteLibrary } from '../src/modules/storage/database/expoSqliteAdapter';

/** Takes the place of expo-sqlite in Node, on a real SQLite. Without a directory the database is in memory. */
export class SqliteStandIn {
  /** Runs before each statement, and may fail it. */
  beforeStatement: ((sql: string, databaseName: string) => void) | null = null;

  constructor(readonly defaultDirectory?: string) {}

  readonly folder: DatabaseFolder = {
    list: async () => (this.defaultDirectory ? readdirSync(this.defaultDirectory) : []),
    rename: async (name, newName) => {
      if (this.defaultDirectory) renameSync(join(this.defaultDirectory, name), join(this.defaultDirectory, newName));
    },
  };

  readonly library: SqliteLibrary = {
    openDatabaseAsync: async (name, _options, directory = this.defaultDirectory) => {
      const database = new BetterSqlite(directory ? join(directory, name) : ':memory:');
      // expo-sqlite leaves SQLite's defensive mode off.
      database.unsafeMode();
      const checked = (sql: string) => {
        this.beforeStatement?.(sql, name);
        return sql;
      };
      const execAsync = async (sql: string) => void database.exec(checked(sql));
      return {
        execAsync,
        runAsync: async (sql, values) => database.prepare(checked(sql)).run(values),
        getAllAsync: async <Row>(sql: string, values: SqlValue[]) =>
          database.prepare(checked(sql)).all(values) as Row[],
        closeAsync: async () => void database.close(),
        // As in the library, nothing keeps other statements out of the transaction.
        async withTransactionAsync(task) {
          try {
            await execAsync('BEGIN');
            await task();
            await execAsync('COMMIT');
          } catch (error) {
            if (database.inTransaction) database.exec('ROLLBACK');
            throw error;
          }
        },
      };
    },

    deleteDatabaseAsync: async (name, directory) => {
      if (directory) for (const suffix of ['', '-wal', '-shm']) rmSync(join(directory, name + suffix), { force: true });
    },
  };
}
