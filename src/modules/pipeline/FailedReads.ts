import type { Failure } from '../../interfaces/health';
import { failsEverything, logFailure } from '../basics/failures/failureOf';

/** The workouts that Health would not let be read in this launch. They are left alone, so that they hold up no other. */
export class FailedReads {
  /** A new map with each change. */
  byRun: ReadonlyMap<string, Failure> = new Map();

  /** Never rejects, but resolves to why the read failed. A locked phone or a full disk is not the workout's fault. */
  async attempt(runId: string, read: () => Promise<unknown>): Promise<Failure | null> {
    try {
      await read();
      return null;
    } catch (error) {
      const failure = logFailure('reading a run', error);
      if (!failsEverything(failure)) this.byRun = new Map(this.byRun).set(runId, failure);
      return failure;
    }
  }

  forget(runId: string): void {
    if (this.byRun.has(runId)) this.byRun = new Map([...this.byRun].filter(([id]) => id !== runId));
  }

  forgetAll(): void {
    if (this.byRun.size > 0) this.byRun = new Map();
  }
}
