import type { Run } from './run';
import type { Trend } from './trends';

/** A run's steady minutes, gathered by their whole bpm, lowest first. */
export interface SteadyMinutes {
  readonly bpm: readonly number[];
  readonly minutes: readonly number[];
  readonly distanceM: readonly number[];
}

/** Runs whose figures can be held against one another. */
export type FitnessGroup = 'outdoor' | 'indoor' | 'wholeRuns';

/** The pace at the runner's usual heart rate, over a range. */
export interface Fitness {
  readonly bpm: number;
  readonly group: FitnessGroup;
  readonly metresPerBeat: ReadonlyMap<Run, number>;
  readonly trend: Trend;
}

/** The step that dropped a run from the fitness chart. */
export type NoFitnessReason =
  'doubtful' | 'noHeartRate' | 'intervals' | 'hilly' | 'afterAnother' | 'notSteady' | 'otherHeartRate';
