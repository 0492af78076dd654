import { Mutex } from 'async-mutex';
import type { SqlConnection, SqlPort } from '../../../interfaces/sql';
import { StorageError } from '../../basics/failures/errors';
import { logFailure } from '../../basics/failures/failureOf';
import { migrate, type Migration } from './migrate';

/** SQLite's own words for a damaged file. */
const DAMAGE = /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

/** The file is not what our SQL takes it for, which may as well be a mistake in that SQL. */
const MISFIT = /unknown format|no such (table|column)|has no column|duplicate column|already exists|cannot hold BLOB/;

/** Per launch. Storage that damages each new file must not make the app sync without end. */
const MAX_RESETS = 3;

export interface DatabaseFormat {
  readonly pragmas: string;
  readonly migrations: readonly Migration[];
  /** It can be read again from Health, and so is discarded on less than proof of damage. */
  readonly isCache: boolean;
}

/** The one connection to a file. Work is queued, because expo-sqlite lets other statements into an open transaction. */
export class Database {
  private connection: SqlConnection | null = null;
  private resets = 0;
  private readonly queue = new Mutex();
  private readonly resetListeners: (() => void)[] = [];

  constructor(
    private readonly port: SqlPort,
    private readonly format: DatabaseFormat,
  ) {}

  /** A damaged file is discarded, and an empty one takes its place. The work that met the damage still fails. */
  onReset(listener: () => void): void {
    this.resetListeners.push(listener);
  }

  use<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T> {
    return this.queue.runExclusive(async () => {
      try {
        return await work(this.connection ?? (await this.connect()));
      } catch (error) {
        if (this.showsDamage(error) && this.resets < MAX_RESETS) await this.reset(error);
        throw error;
      }
    });
  }

  transaction(work: (sql: SqlConnection) => Promise<void>): Promise<void> {
    return this.use((sql) => sql.transaction(() => work(sql)));
  }

  /** iOS ends an app without closing its files, and the next launch reads all that the log holds. Never rejects. */
  emptyLog(): Promise<void> {
    return this.use((sql) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)')).catch(
      (error: unknown) => void logFailure('emptying the write-ahead log', error),
    );
  }

  close(): Promise<void> {
    return this.queue.runExclusive(() => this.disconnect());
  }

  private async connect(): Promise<SqlConnection> {
    const sql = await this.port.open();
    try {
      await sql.exec(this.format.pragmas);
      await migrate(sql, this.format.migrations);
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

  private showsDamage(error: unknown): boolean {
    if (!(error instanceof StorageError)) return false;
    return DAMAGE.test(error.message) || (this.format.isCache && MISFIT.test(error.message));
  }

  private async reset(damage: unknown): Promise<void> {
    this.resets++;
    logFailure('using a damaged database', damage);
    await this.disconnect();
    await this.port.discard();
    for (const listener of this.resetListeners) listener();
  }
}
