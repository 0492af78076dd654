export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  exec(script: string): Promise<void>;
  run(sql: string, values: SqlValue[]): Promise<void>;
  all<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  transaction(work: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

export interface SqlPort {
  open(): Promise<SqlConnection>;
  /** Clears a damaged file, which must be closed, out of the way. */
  discard(): Promise<void>;
}

/** A file that is set aside when it is damaged, and never deleted. */
export interface BackedUpSqlPort extends SqlPort {
  /** The one that was last set aside. Null without one. */
  openSetAside(): Promise<SqlConnection | null>;
}
