/** A call to the HealthKit library failed, or never answered. */
export class HealthError extends Error {
  constructor(
    readonly failure: 'locked' | 'timeout' | 'health',
    cause: unknown,
  ) {
    super(String(cause), { cause });
  }
}

/** A call to SQLite failed. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(String(cause), { cause });
  }
}
