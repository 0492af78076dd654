import type { Clock } from '../../../interfaces/ports';
import { HealthError } from '../../basics/failures/errors';
import type { HealthKitLibrary } from './healthKitTypes';

const TIMEOUT_MS = 30_000;

/** Health keeps its data encrypted while the phone is locked, and for a moment after. */
const PHONE_LOCKED = /Code=6\b/;

export const toHealthError = (cause: unknown): HealthError =>
  new HealthError(PHONE_LOCKED.test(String(cause)) ? 'locked' : 'health', cause);

/** The one way to the library's queries. Each ends in time, and only its own failure becomes a `HealthError`. */
export class HealthCalls {
  samplesRead = 0;

  constructor(
    private readonly library: HealthKitLibrary,
    private readonly clock: Clock,
  ) {}

  /** `discard` lets go of an answer that comes too late. */
  ask<T>(query: (library: HealthKitLibrary) => Promise<T>, discard?: (answer: T) => void): Promise<T> {
    return new Promise((resolve, reject) => {
      let isLate = false;
      const cancel = this.clock.after(TIMEOUT_MS, () => {
        isLate = true;
        reject(new HealthError('timeout', `No answer in ${TIMEOUT_MS / 1000} s`));
      });
      // The wrapping promise also catches what the native bridge throws at once.
      new Promise<T>((answer) => answer(query(this.library))).finally(cancel).then(
        (answer) => (isLate ? discard?.(answer) : resolve(answer)),
        (cause: unknown) => reject(toHealthError(cause)),
      );
    });
  }
}
