import { failureOf, logFailure } from './failureOf';

/** More in a row, and it is Health that hangs and not one workout. */
const MAX_TIMEOUTS_IN_A_ROW = 3;

/**
 * Reads on past a failure, so that one bad item holds up no other, and then throws it. A locked phone or
 * failing storage would fail every item, and stops it at once.
 */
export async function readEach<T>(items: Iterable<T>, read: (item: T) => Promise<void>): Promise<void> {
  const errors: unknown[] = [];
  let timeouts = 0;
  for (const item of items) {
    try {
      await read(item);
      timeouts = 0;
    } catch (error) {
      const failure = failureOf(error);
      timeouts = failure === 'timeout' ? timeouts + 1 : 0;
      if (failure === 'locked' || failure === 'storage' || timeouts === MAX_TIMEOUTS_IN_A_ROW) throw error;
      // The first is thrown, and logged where it is caught.
      if (errors.push(error) > 1) logFailure('reading Health', error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
