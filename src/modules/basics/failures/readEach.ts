import { failsEverything, failureOf, logFailure } from './failureOf';

/** More in a row, and it is Health that hangs and not one workout. */
const MAX_TIMEOUTS_IN_A_ROW = 3;

/** Reads that go on past a failure, so that one bad item holds up no other. */
export class Attempts {
  /** Every further read would fail too. */
  isHopeless = false;
  private failure: { readonly error: unknown } | null = null;
  private timeouts = 0;

  async make(read: () => Promise<void>): Promise<void> {
    try {
      await read();
      this.timeouts = 0;
    } catch (error) {
      this.timeouts = failureOf(error) === 'timeout' ? this.timeouts + 1 : 0;
      const isFatal = failsEverything(error) || this.timeouts === MAX_TIMEOUTS_IN_A_ROW;
      this.isHopeless ||= isFatal;
      // One error is thrown in the end, and logged where it is caught.
      if (this.failure) logFailure('reading Health', isFatal ? this.failure.error : error);
      if (!this.failure || isFatal) this.failure = { error };
    }
  }

  /** Throws the error that made it hopeless, else the first. */
  end(): void {
    if (this.failure) throw this.failure.error;
  }
}

export async function readEach<T>(items: Iterable<T>, read: (item: T) => Promise<void>): Promise<void> {
  const attempts = new Attempts();
  for (const item of items) {
    await attempts.make(() => read(item));
    if (attempts.isHopeless) break;
  }
  attempts.end();
}
