import { range } from 'ramda';
import type { Curve, RunSpan } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import { differences } from '../../basics/maths/differences';
import { distancesAtM } from '../curve/readCurve';
import { trackSteps } from '../curve/steps';
import { survey } from '../curve/survey';
import { onMovingClock } from '../samples/movingClock';
import { MAX_SPEED_M_PER_SEC, MIN_DISTANCE_M, MIN_DURATION_SEC } from '../workout/limits';
import { lastMovementMs, movingMsAt } from '../workout/movingTime';

const MIN_CUT_MS = 5 * 60_000;
const CELL_MS = 30_000;

/** Slower is the drift of GPS, or a few steps on the spot. */
const MIN_FOOT_M_PER_SEC = 0.4;

/** So many cells in a row are movement on foot. A car is that slow for a while too, in traffic or to park. */
const CELLS_ON_FOOT = { beforeStanding: 2, beforeDriving: 6 };

/** A jump is too fast for one cell or two, and a drive for more. */
const MIN_DRIVEN_CELLS = 3;

/** What came before the drive was a ride, if it was faster. */
const MAX_RUN_M_PER_SEC = 6;

/** Where the run ends on the moving clock, and its distance up to there. */
export interface Stop {
  readonly atMs: number;
  readonly distanceM: number;
}

const speedsOf = (curve: Curve, fromMs: number, toMs: number, stepMs: number) =>
  differences(
    distancesAtM(
      curve,
      range(0, Math.floor((toMs - fromMs) / stepMs) + 1).map((step) => fromMs + step * stepMs),
    ),
  ).map((distanceM) => (distanceM * 1000) / stepMs);

const isOnFoot = (speed: number) => speed >= MIN_FOOT_M_PER_SEC && speed <= MAX_SPEED_M_PER_SEC;

/** The number of cells up to the last of so many in a row on foot. Zero without any. */
function cellsOnFoot(speeds: readonly number[], inARow: number): number {
  for (let cell = speeds.length - 1, streak = 0; cell >= 0; cell--) {
    streak = isOnFoot(speeds[cell]) ? streak + 1 : 0;
    if (streak === inARow) return cell + inARow;
  }
  return 0;
}

/** Looks at each second of the last cell on foot and of the next, as the run ends within one of them. */
function stopNear(cells: number, curve: Curve, endMs: number, isDrive: boolean): Stop | null {
  const fromMs = (cells - 1) * CELL_MS;
  const speeds = speedsOf(curve, fromMs, fromMs + 2 * CELL_MS, 1000);
  const driven = isDrive ? speeds.findIndex((speed) => speed > MAX_SPEED_M_PER_SEC) : -1;
  const moved = speeds.slice(0, driven < 0 ? undefined : driven).map((speed) => speed >= MIN_FOOT_M_PER_SEC);
  const atMs = fromMs + (moved.lastIndexOf(true) + 1) * 1000;
  const [distanceM] = distancesAtM(curve, [atMs]);
  return endMs - atMs >= MIN_CUT_MS && atMs >= MIN_DURATION_SEC * 1000 && distanceM >= MIN_DISTANCE_M
    ? { atMs, distanceM }
    : null;
}

/** The curve has tamed a drive as a jump, so it is looked for in the steps as they were recorded. */
function beforeDriving(run: RunSpan, { distance, track }: StoredDetail, endMs: number): Stop | null {
  const recorded = distance.value.length > 1 ? distance : trackSteps(track, run);
  const { steps, lengthM, isFine } = survey(onMovingClock(recorded, 'distance', run), endMs, 'samples');
  if (lengthM === 0 || (!isFine && steps.value.length < endMs / CELL_MS / 2)) return null;
  const raw: Curve = {
    basis: 'samples',
    steps,
    lengthM,
    distanceM: lengthM,
    guesses: [],
    fromTrack: [],
    isInDoubt: false,
  };
  const speeds = speedsOf(raw, 0, endMs, CELL_MS);
  const cells = cellsOnFoot(speeds, CELLS_ON_FOOT.beforeDriving);
  if (cells === 0 || speeds.slice(cells).filter((speed) => speed > MAX_SPEED_M_PER_SEC).length < MIN_DRIVEN_CELLS)
    return null;
  const stop = stopNear(cells, raw, endMs, true);
  if (!stop || stop.distanceM * 1000 > stop.atMs * MAX_RUN_M_PER_SEC) return null;
  // Some devices leave the drive out of their total.
  const holdsDrive = Math.abs(run.distanceM - lengthM) < Math.abs(run.distanceM - stop.distanceM);
  return { ...stop, distanceM: holdsDrive ? (stop.distanceM * run.distanceM) / lengthM : run.distanceM };
}

function beforeStanding(curve: Curve, endMs: number): Stop | null {
  const cells = cellsOnFoot(speedsOf(curve, 0, endMs, CELL_MS), CELLS_ON_FOOT.beforeStanding);
  return cells === 0 || curve.isInDoubt ? null : stopNear(cells, curve, endMs, false);
}

/** The run's last movement on foot, where 5 minutes or more of standing or driving follow. */
export function lastOnFoot(run: RunSpan, curve: Curve | null, detail: StoredDetail): Stop | null {
  const endMs = movingMsAt(run, lastMovementMs(run));
  const mayHoldDrive = !curve || curve.guesses.length > 0;
  return (mayHoldDrive ? beforeDriving(run, detail, endMs) : null) ?? (curve && beforeStanding(curve, endMs));
}
