import { medianInPlace } from '../../basics/maths/median';
import { DRIVING_SPEED, LEAST_RUNNING_SPEED, STILL_SPEED } from './limits';
import type { Motion } from './way';
import type { Cell, Witnesses } from './witnesses';

/**
 * What a half-minute shows. Any one witness can show running:
 * - `stepping`: the steps.
 * - `running`: the heart rate, at a speed that fits.
 * - `straining`: the heart rate alone, on stairs, on a stalled treadmill or in a sprint. So it looks in recovery too.
 * - `pacing`: the speed alone, as when a strap has died. So a car in traffic looks too.
 */
export type Activity = 'stepping' | 'running' | 'straining' | 'pacing' | 'walking' | 'riding' | 'standing' | 'unknown';

/** In a half-minute. A long sample shows running only at this share of the run's own steps. */
const STEPS = { running: 65, walking: 20, coarseShare: 0.9 };

/** Against the run's typical heart rate, which is assumed where the strap woke late. */
const BPM = { running: -20, raised: 5, assumed: 130 };

/** Times the run's typical speed: its own pace, and the most that needs neither steps nor a raised heart rate. */
const PACE = { own: 1.25, fast: 1.5 };

/** Without steps to tell, a descent or a fast finish must not pass for a ride. */
const RIDE_SPEED = { withSteps: 3, withoutSteps: 4, unraised: 5 };

/** The first 20 minutes on the move say what is typical, since what follows the run may outlast it. */
const TYPICAL_CELLS = 40;

const firstOnTheMove = <Each extends Motion>(motions: readonly Each[]) =>
  motions.filter(({ speed }) => speed >= STILL_SPEED.witnessed && speed <= DRIVING_SPEED).slice(0, TYPICAL_CELLS);

const typicalOf = (values: number[]) => (values.length > 0 ? medianInPlace(values) : NaN);

const typicalSpeedOf = (motions: readonly Motion[]) => typicalOf(firstOnTheMove(motions).map(({ speed }) => speed));

/** Nothing slower is a ride, whatever the other witnesses say. */
export const leastRideSpeedOf = (motions: readonly Motion[]): number =>
  Math.max(RIDE_SPEED.withSteps, typicalSpeedOf(motions) * PACE.own);

export interface Course {
  readonly cells: readonly Cell[];
  readonly activities: readonly Activity[];
  /** Steps were counted during the run, so their absence tells something. */
  readonly hasSteps: boolean;
}

export const hasOnlySpeed = ({ bpm }: Cell, hasSteps: boolean): boolean => !hasSteps && bpm === null;

export function courseOf({ cells, hasCoarseSteps }: Witnesses): Course {
  const first = firstOnTheMove(cells);
  const typicalSteps = typicalOf(first.map(({ steps }) => steps));
  const typicalBpm = typicalOf(first.flatMap(({ bpm }) => bpm ?? [])) || BPM.assumed;
  const typicalSpeed = typicalSpeedOf(first);
  const hasSteps = typicalSteps >= STEPS.walking;
  const runningSteps = Math.max(STEPS.running, hasCoarseSteps ? typicalSteps * STEPS.coarseShare : 0);
  const ownSpeed = typicalSpeed * PACE.own;
  const rideSpeed = Math.max(ownSpeed, hasSteps ? RIDE_SPEED.withSteps : RIDE_SPEED.withoutSteps);
  const fastSpeed = Math.max(typicalSpeed * PACE.fast, hasSteps ? RIDE_SPEED.withSteps : RIDE_SPEED.unraised);

  function activityOf(cell: Cell): Activity {
    const { speed, drivenMs, steps, bpm, isBlank } = cell;
    if (steps >= runningSteps) return 'stepping';
    const overBpm = (bpm ?? NaN) - typicalBpm;
    const isAlone = hasOnlySpeed(cell, hasSteps);
    if (speed > fastSpeed || drivenMs > 0)
      return overBpm >= BPM.raised && speed <= DRIVING_SPEED ? 'straining' : 'riding';
    const isStill = speed < (isAlone ? STILL_SPEED.alone : STILL_SPEED.witnessed);
    if (overBpm >= BPM.running) return isStill ? 'straining' : 'running';
    if (speed > rideSpeed && !isAlone) return 'riding';
    if (speed >= LEAST_RUNNING_SPEED) return 'pacing';
    if (!isStill || (steps >= STEPS.walking && !hasCoarseSteps)) return 'walking';
    return isBlank ? 'unknown' : 'standing';
  }
  return { cells, activities: cells.map(activityOf), hasSteps };
}
