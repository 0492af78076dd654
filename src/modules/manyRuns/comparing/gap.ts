import type { Gap } from '../../../interfaces/comparison';
import type { Curve } from '../../../interfaces/curve';
import type { TimedDistance } from '../../../interfaces/run';
import { valuesAt } from '../../basics/maths/valuesAt';
import { markTimesMs } from '../../oneRun/curve/readCurve';
import { areAsLong } from './counterpart';

const STEPS = 100;

/** A run's curve, and the result that it is scaled to. */
export interface Racer extends TimedDistance {
  readonly curve: Curve;
  readonly movingMs: number;
}

/** When the run passed each step of its first `overM`, on its moving clock. */
function timesMs({ curve, distanceM, movingMs }: Racer, overM: number): number[] {
  const marksMs = markTimesMs(curve, (curve.distanceM * overM) / distanceM / STEPS, STEPS);
  return [0, ...marksMs.slice(0, -1), overM < distanceM ? marksMs[STEPS - 1] : movingMs];
}

/** At equal shares of the way, or over the shorter where their lengths differ by more than 3 %. */
export function gapBetween(own: Racer, other: Racer): Gap {
  const overM = (racer: Racer) => (areAsLong(own, other) ? racer.distanceM : Math.min(own.distanceM, other.distanceM));
  const movingMs = timesMs(own, overM(own));
  const ownSec = movingMs.map((atMs) => (atMs * own.durationSec) / own.movingMs);
  const otherSec = timesMs(other, overM(other)).map((atMs) => (atMs * other.durationSec) / other.movingMs);
  return {
    distanceM: movingMs.map((_, step) => (overM(own) * step) / STEPS),
    aheadSec: otherSec.map((atSec, step) => atSec - ownSec[step]),
    movingMs,
    otherMs: otherSec.map((atSec) => (atSec * own.movingMs) / own.durationSec),
  };
}

/** Where the other run was at that moment, as the time at which this run passed that place. */
export const ghostAtMs = ({ otherMs, movingMs }: Gap, atMs: number): number => valuesAt(otherMs, movingMs, [atMs])[0];
