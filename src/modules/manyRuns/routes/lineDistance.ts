import type { Signature } from '../../../interfaces/summary';

/** A signature with what every comparison would otherwise work out again. */
export interface Line {
  readonly x: readonly number[];
  readonly y: readonly number[];
  /** No two neighbouring points are further apart. */
  readonly stepM: number;
  /** How far the line reaches in each of the directions. */
  readonly reachM: readonly number[];
}

const DIRECTIONS = [0, 1, 2, 3, 4, 5, 6, 7].map((eighth) => ({
  x: Math.cos((eighth * Math.PI) / 4),
  y: Math.sin((eighth * Math.PI) / 4),
}));

/** Coprime to the 50 points, so that the first few visited are spread along the line. */
const STRIDE = 19;

const lines = new WeakMap<Signature, Line>();

export function lineOf(signature: Signature): Line {
  let line = lines.get(signature);
  if (line) return line;
  const { eastM: x, southM: y } = signature;
  let [stepM2, east, west, south, north, southEast, northWest, southWest, northEast] = [1, 0, 0, 0, 0, 0, 0, 0, 0];
  for (let index = 1; index < x.length; index++) {
    const px = x[index];
    const py = y[index];
    const lengthM2 = (px - x[index - 1]) * (px - x[index - 1]) + (py - y[index - 1]) * (py - y[index - 1]);
    if (lengthM2 > stepM2) stepM2 = lengthM2;
    if (px > east) east = px;
    if (-px > west) west = -px;
    if (py > south) south = py;
    if (-py > north) north = -py;
    if (px + py > southEast) southEast = px + py;
    if (-px - py > northWest) northWest = -px - py;
    if (py - px > southWest) southWest = py - px;
    if (px - py > northEast) northEast = px - py;
  }
  const k = Math.SQRT1_2;
  const reachM = [east, southEast * k, south, southWest * k, west, northWest * k, north, northEast * k];
  lines.set(signature, (line = { x, y, stepM: Math.sqrt(stepM2), reachM }));
  return line;
}

/** A lower bound for the summed distances: beside a point that is `farM` away, each neighbour is at most a step nearer. */
function leastSumM(farM: number, { stepM, x }: Line): number {
  const steps = (farM / stepM) | 0;
  const count = steps < x.length ? steps + 1 : x.length;
  return count * farM - (stepM * count * (count - 1)) / 2;
}

/** True when one line reaches so far past the other that their mean distance must be over the limit. */
export function reachesFarPast(a: Line, b: Line, shiftX: number, shiftY: number, limitM: number): boolean {
  let aPastM = 0;
  let bPastM = 0;
  for (let index = 0; index < DIRECTIONS.length; index++) {
    const direction = DIRECTIONS[index];
    const pastM = a.reachM[index] + shiftX * direction.x + shiftY * direction.y - b.reachM[index];
    if (pastM > aPastM) aPastM = pastM;
    else if (-pastM > bPastM) bPastM = -pastM;
  }
  const budgetM = limitM * a.x.length;
  return leastSumM(aPastM, a) > budgetM || leastSumM(bPastM, b) > budgetM;
}

/** The mean distance from each shifted point of `from` to the nearest place on `to`. Infinity once it is over the limit. */
export function meanDistanceM(from: Line, to: Line, shiftX: number, shiftY: number, limitM: number): number {
  const { x, y, stepM } = to;
  const { sqrt } = Math;
  const count = from.x.length;
  const segments = x.length - 1;
  const budgetM = limitM * count;
  let sumM = 0;
  for (let visited = 0, point = STRIDE; visited < count; visited++, point = (point + STRIDE) % count) {
    const px = from.x[point] + shiftX;
    const py = from.y[point] + shiftY;
    let nearestM = Infinity;
    // Starts level with the point, where the nearest place mostly is, and goes once round.
    for (let turn = 0, first = point > 0 ? point - 1 : 0; turn < segments; turn++) {
      const segment = (first + turn) % segments;
      const ax = x[segment];
      const ay = y[segment];
      const dx = x[segment + 1] - ax;
      const dy = y[segment + 1] - ay;
      const along = ((px - ax) * dx + (py - ay) * dy) / (dx * dx + dy * dy);
      const share = along > 0 ? (along < 1 ? along : 1) : 0;
      const offX = px - ax - share * dx;
      const offY = py - ay - share * dy;
      const distanceM = sqrt(offX * offX + offY * offY);
      if (distanceM < nearestM) {
        nearestM = distanceM;
        continue;
      }
      // The line comes back by at most a step per segment, so these cannot be nearer. Its two ends are not joined.
      const skipped = ((distanceM - nearestM) / stepM) | 0;
      turn += segment + skipped < segments ? skipped : segments - 1 - segment;
    }
    sumM += nearestM;
    if (sumM > budgetM || leastSumM(nearestM, from) > budgetM) return Infinity;
  }
  return sumM / count;
}
