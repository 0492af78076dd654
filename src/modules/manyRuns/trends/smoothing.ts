import { clamp, mean } from 'ramda';
import type { TimeValue } from '../../../interfaces/trends';
import { DAY_MS } from '../../basics/calendar/days';

const MIN_POINTS = 8;

/** Through fewer, a line is a speck that looks like one more run. */
const MIN_POINTS_OF_A_PIECE = 4;

/** A line across a longer gap would show progress where nothing was measured. */
const MAX_GAP_MS = 28 * DAY_MS;

/** Over the whole chart. More would be under five points apart. */
const MOST_KNOTS = 60;

function piecesOf(points: readonly TimeValue[]): TimeValue[][] {
  const pieces: TimeValue[][] = [];
  for (let index = 1, from = 0; index <= points.length; index++) {
    if (index < points.length && points[index].timeMs - points[index - 1].timeMs <= MAX_GAP_MS) continue;
    pieces.push(points.slice(from, index));
    from = index;
  }
  return pieces;
}

/** The mean of the middle half, which odd values do not move, and which unlike a median has no steps. */
function middleMean(values: number[]): number {
  const quarter = Math.floor((values.length + 1) / 4);
  return mean([
    ...Float64Array.from(values)
      .sort()
      .subarray(quarter, values.length - quarter),
  ]);
}

function smooth(piece: readonly TimeValue[], reach: number, stride: number): TimeValue[] {
  const last = piece.length - 1;
  const knots = Array.from({ length: Math.ceil(last / stride) + 1 }, (_, knot) => {
    const index = Math.min(knot * stride, last);
    const values = piece.slice(Math.max(0, index - reach), index + reach + 1).map(({ value }) => value);
    return { timeMs: piece[index].timeMs, value: middleMean(values) };
  });
  const around = Math.min(2, reach);
  return knots.map(({ timeMs }, knot) => ({
    timeMs,
    value: mean(knots.slice(Math.max(0, knot - around), knot + around + 1).map(({ value }) => value)),
  }));
}

function smoothPieces(pieces: readonly (readonly TimeValue[])[], count: number, leastReach: number): TimeValue[][] {
  const stride = Math.ceil(count / MOST_KNOTS);
  const reach = Math.max(stride, clamp(leastReach, 8, Math.round(count / 10)));
  return pieces.filter((piece) => piece.length >= MIN_POINTS_OF_A_PIECE).map((piece) => smooth(piece, reach, stride));
}

/** One line through all points, which follows them closely where they are few. */
export const unbrokenLines = (points: readonly TimeValue[]): TimeValue[][] => smoothPieces([points], points.length, 1);

/** The smoothed line through points that are oldest first, in a piece for each stretch without a long gap. */
export const smoothedLines = (points: readonly TimeValue[]): TimeValue[][] =>
  points.length < MIN_POINTS ? [] : smoothPieces(piecesOf(points), points.length, 2);
