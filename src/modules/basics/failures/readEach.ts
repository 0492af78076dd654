import type { Failure } from '../../../interfaces/health';
import { failsEverything, failureOf, logFailure } from './failureOf';

/** More in a row, and it is Health that hangs and not one workout. */
const MAX_TIMEOUTS_IN_A_ROW = 3;

/** Tells when a series of reads should stop. */
export class Attempts {
  /** Set once every further read would fail too. */
  stoppedBy: Failure | null = null;
  private timeouts = 0;

  note(failure: Failure | null): void {
    this.timeouts = failure === 'timeout' ? this.timeouts + 1 : 0;
    if (failsEverything(failure) || this.timeouts === MAX_TIMEOUTS_IN_A_ROW) this.stoppedBy = failure;
  }
}

/** Goes on past a failure, so that one bad item holds up no other. Then throws the last error. */
export async function readEach<T>(items: Iterable<T>, read: (item: T) => Promise<void>): Promise<void> {
  const attempts = new Attempts();
  const errors: unknown[] = [];
  for (const item of items) {
    try {
      await read(item);
      attempts.note(null);
    } catch (error) {
      errors.push(error);
      attempts.note(failureOf(error));
    }
    if (attempts.stoppedBy) break;
  }
  for (const error of errors.slice(0, -1)) logFailure('reading Health', error);
  if (errors.length > 0) throw errors.at(-1);
}
