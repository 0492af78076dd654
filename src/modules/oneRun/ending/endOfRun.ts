import { sum } from 'ramda';
import type { Ending } from '../../../interfaces/corrections';
import type { Measured } from '../../../interfaces/curve';
import { amountsAt } from '../samples/series';
import { lastMovementMs, movingMsAt } from '../workout/movingTime';
import { isLongEnough } from '../workout/pace';
import { courseOf, hasOnlySpeed, leastRideSpeedOf, type Course } from './activities';
import { firstBreakOf, LEAST_STAND_CELLS, type Break } from './firstBreak';
import { CELL_MS, DRIVING_SPEED, LEAST_RIDE_MS, LEAST_RUNNING_SPEED, LEAST_STAND_MS, STILL_SPEED } from './limits';
import { motionsOf, timesOf, wayOf, type Motion, type Way } from './way';
import { witnessesOf } from './witnesses';

/** What came before was a ride itself, if it was faster. */
const MAX_RUN_SPEED = 6;

/** A heart that is this far below its peak of the last 5 minutes is recovering. It takes up to a minute to begin. */
const RECOVERY = { bpm: 5, cells: 10, lagCells: 2 };

/** A half-minute with a runner's steps was run for at least this long. */
const SURELY_STEPPED_MS = 15_000;

/** A ride has begun once it has gained this on a runner. */
const RIDE_GAIN_M = 10;

/** Samples or a track often differ by this share from the total that they belong to. */
const TOTAL_TOLERANCE = 0.01;

/** Where the run ends on the moving clock, its distance up to there, and what follows. */
export interface Stop {
  readonly atMs: number;
  readonly distanceM: number;
  readonly ending: Ending;
}

/** Most runs have too little of either for the other witnesses to be heard. */
function mayHoldBreak(motions: readonly Motion[]): boolean {
  const rideSpeed = leastRideSpeedOf(motions);
  const riddenMs = sum(motions.map(({ speed, drivenMs }) => drivenMs || (speed > rideSpeed ? CELL_MS : 0)));
  const still = motions.filter(({ speed }) => speed < STILL_SPEED.witnessed);
  return riddenMs >= LEAST_RIDE_MS || still.length >= LEAST_STAND_CELLS;
}

/** The heart rate is all that speaks for that half-minute, and it is only left over from the running. */
function isRecovery(cell: number, { cells, activities, hasSteps }: Course): boolean {
  const { speed, bpm } = cells[cell];
  const before = cells.slice(Math.max(0, cell - RECOVERY.cells), cell);
  if (before.some((each) => (each.bpm ?? 0) >= (bpm ?? 0) + RECOVERY.bpm)) return true;
  const hasJustBegun = activities
    .slice(Math.max(0, cell - RECOVERY.lagCells), cell)
    .some((each) => each !== 'straining');
  return hasJustBegun && (hasSteps || speed < STILL_SPEED.witnessed);
}

/** Back from a break, over what leads up to it: short waits, a car's first metres, and a heart that recovers. */
function lastCellOnFoot({ cell: from, ending, isRunning }: Break, course: Course, way: Way): number {
  const { cells, activities, hasSteps } = course;
  const mayWalk = (cell: number) =>
    activities[cell] === 'walking' || (activities[cell] === 'pacing' && hasOnlySpeed(cells[cell], hasSteps));
  function isOnFoot(cell: number): boolean {
    switch (activities[cell]) {
      case 'straining':
        return !isRecovery(cell, course);
      case 'running':
        // GPS drifts now and then while the heart recovers.
        return cells[cell].speed >= LEAST_RUNNING_SPEED || activities[cell - 1] !== 'straining'
          ? isRunning[cell]
          : !isRecovery(cell, course);
      case 'unknown':
        return ending === 'stand' || way.isLacking;
      case 'riding':
        return ending === 'stand';
      case 'walking':
      case 'pacing':
        return isRunning[cell] || (mayWalk(cell) && mayWalk(cell - 1)) || isOnFoot(cell - 1);
      default:
        return isRunning[cell];
    }
  }
  let cell = from - 1;
  while (cell >= 0 && !isOnFoot(cell)) cell--;
  return cell;
}

const leadOver = (speed: number, reachedM: readonly number[]) =>
  reachedM.map((metres, second) => metres - speed * second);

/** The second after which `reachedM` first gains clearly on that speed. */
function rideStartIn(reachedM: readonly number[], speed: number): number {
  const leadM = leadOver(speed, reachedM);
  let start = 0;
  for (let second = 1; leadM[second] < leadM[start] + RIDE_GAIN_M; second++)
    if (leadM[second] < leadM[start]) start = second;
  return start;
}

/** The second at which the runner stopped, within the last half-minute on foot or the next. */
function stopMsNear(last: number, { cells, activities }: Course, way: Way, ending: Ending): number {
  if (cells[last].speed < STILL_SPEED.witnessed) return (last + 1) * CELL_MS;
  const sureMs = activities[last] === 'stepping' ? SURELY_STEPPED_MS : 0;
  const timesMs = timesOf((2 * CELL_MS - sureMs) / 1000, 1000, last * CELL_MS + sureMs);
  const reachedM = amountsAt(way.steps, timesMs, way.scale);

  const runSpeed = cells[Math.max(0, last - 1)].speed;
  const nextSpeed = Math.max(...cells.slice(last + 1, last + 3).map(({ speed }) => speed));
  const rideSpeed = Math.min(DRIVING_SPEED - 1, nextSpeed > runSpeed ? (runSpeed + nextSpeed) / 2 : Infinity);
  const onFootM = ending === 'ride' ? reachedM.slice(0, rideStartIn(reachedM, rideSpeed) + 1) : reachedM;
  const overStill = leadOver(STILL_SPEED.witnessed, onFootM);
  return timesMs[overStill.indexOf(Math.max(...overStill))];
}

/** Some devices leave a drive, or the drift of GPS, out of their total. */
function distanceUpTo(atMs: number, { steps, lengthM, scale }: Way, totalM: number): number {
  const [reachedM] = amountsAt(steps, [atMs]);
  const holdsRest = Math.abs(totalM - lengthM) <= Math.abs(totalM - reachedM) + totalM * TOTAL_TOLERANCE;
  return holdsRest ? totalM - (lengthM - reachedM) * scale : totalM;
}

/** Where a ride or 5 minutes of standing follow the last running. Null where nothing does, and in doubt. */
export function endOfRun(whole: Measured): Stop | null {
  const { run } = whole;
  const endMs = movingMsAt(run, lastMovementMs(run));
  const way = wayOf(whole, endMs);
  const motions = way ? motionsOf(way, Math.floor(endMs / CELL_MS)) : [];
  if (!way || !mayHoldBreak(motions)) return null;

  const course = courseOf(witnessesOf(whole, way, motions));
  const found = firstBreakOf(course);
  const last = found ? lastCellOnFoot(found, course, way) : -1;
  if (!found || last < 0) return null;

  const { ending } = found;
  const atMs = stopMsNear(last, course, way, ending);
  const distanceM = distanceUpTo(atMs, way, run.distanceM);
  const isRun = isLongEnough({ distanceM, durationSec: atMs / 1000 }) && distanceM * 1000 <= atMs * MAX_RUN_SPEED;
  return isRun && (ending === 'ride' || endMs - atMs >= LEAST_STAND_MS) ? { atMs, distanceM, ending } : null;
}
