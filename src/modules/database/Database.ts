import { Mutex } from 'async-mutex';
import type { SqlConnection, SqlPort } from '../../interfaces/sql';
import { migrate } from './migrations';

export class StorageError extends Error {}

/** SQLite's words for a damaged file, and ours and JSON's for a damaged value in it. */
const DAMAGE = /malformed|not a database|unsupported file format|no such (table|column)|already exists|SyntaxError/;

/** Per launch. Storage that damages each new file must not make the app sync without end. */
const MAX_RESETS = 3;

/** The one connection. Work is queued, because expo-sqlite lets other statements into an open transaction. */
export class Database {
  private connection: SqlConnection | null = null;
  private resets = 0;
  private readonly queue = new Mutex();
  private readonly resetListeners: (() => void)[] = [];

  constructor(private readonly port: SqlPort) {}

  /** The database is only a copy of Health, so a damaged one is thrown away and filled again. */
  onReset(listener: () => void): void {
    this.resetListeners.push(listener);
  }

  async use<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T> {
    try {
      return await this.queue.runExclusive(() => this.attempt(work));
    } catch (cause) {
      throw new StorageError(String(cause), { cause });
    }
  }

  close(): Promise<void> {
    return this.queue.runExclusive(() => this.disconnect());
  }

  private async attempt<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T> {
    try {
      return await work(this.connection ?? (await this.connect()));
    } catch (error) {
      if (DAMAGE.test(String(error)) && this.resets++ < MAX_RESETS) await this.reset();
      throw error;
    }
  }

  private async connect(): Promise<SqlConnection> {
    const sql = await this.port.open();
    try {
      await sql.exec('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
      await migrate(sql);
    } catch (error) {
      await sql.close();
      throw error;
    }
    return (this.connection = sql);
  }

  private async disconnect(): Promise<void> {
    const connection = this.connection;
    this.connection = null;
    await connection?.close();
  }

  private async reset(): Promise<void> {
    await this.disconnect();
    await this.port.destroy();
    await this.connect();
    for (const listener of this.resetListeners) listener();
  }
}
