import type { RunEntry } from '../../../interfaces/entries';
import type { Recording } from '../../../interfaces/recording';
import { DAY_MS } from '../../basics/calendar/days';
import { lastMovementMs } from '../../oneRun/workout/movingTime';

/** How far a run's announcement has got. `lacksCurve` was judged as a whole, and is judged once more if samples come. */
export const ARRIVAL = { done: 0, new: 1, lacksCurve: 2 } as const;

const RECENT_MS = 7 * DAY_MS;

/** Only a run that arrived after the first full sync, and ended in the last 7 days, is ever announced. */
export const isNews = (run: Recording, nowMs: number): boolean =>
  run.arrivedAtMs !== null && nowMs - lastMovementMs(run) <= RECENT_MS;

export const arrivalRows = (recordings: readonly Recording[], value: number): RunEntry[] =>
  recordings.map(({ id }) => ({ kind: 'arrival', runId: id, value }));
