import { fromByteArray, toByteArray } from 'base64-js';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { mapObjIndexed } from 'ramda';
import type { SqlValue } from '../src/interfaces/sql';
import type { SqliteLibrary } from '../src/modules/storage/database/expoSqliteAdapter';

const BLOB_MARK = '\u0001';

const encode = (value: SqlValue) => (value instanceof Uint8Array ? BLOB_MARK + fromByteArray(value) : value);
const decode = (value: SqlValue) =>
  typeof value === 'string' && value[0] === BLOB_MARK ? toByteArray(value.slice(1)) : value;

/**
 * expo-sqlite's web build returns a BLOB as a view of WebAssembly memory, which the next row overwrites.
 * So here BLOBs are kept as text. On iOS the library copies them.
 */
export const webSqlite: SqliteLibrary = {
  deleteDatabaseAsync,
  async openDatabaseAsync(name) {
    const database = await openDatabaseAsync(name);
    // A browser's SQLite has a write-ahead log only under this lock, and is several times slower without one.
    await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return {
      closeAsync: () => database.closeAsync(),
      execAsync: (sql) => database.execAsync(sql),
      withTransactionAsync: (task) => database.withTransactionAsync(task),
      runAsync: (sql, values) => database.runAsync(sql, values.map(encode)),
      async getAllAsync<Row>(sql: string, values: SqlValue[]) {
        const rows = await database.getAllAsync<Record<string, SqlValue>>(sql, values.map(encode));
        return rows.map((row) => mapObjIndexed(decode, row) as Row);
      },
    };
  },
};
