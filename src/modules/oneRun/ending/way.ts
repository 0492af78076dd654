import type { Curve, Measured } from '../../../interfaces/curve';
import type { Series } from '../../../interfaces/samples';
import { trackSteps } from '../curve/steps';
import { survey } from '../curve/survey';
import { onMovingClock } from '../samples/movingClock';
import { amountsAt } from '../samples/series';
import { CELL_MS, DRIVING_SPEED } from './limits';

/** A car between two stops is fast for only a part of a half-minute. */
const PARTS = 3;

/** A total that is this much over what was recorded has distance that may lie in any hole. */
const LACKING_SHARE = 0.02;

/** A total that is further off lacks a drive, or has a hole. */
const MOST_SCALING = 0.05;

/** The distance as it was recorded, on the moving clock. A curve will not do, as it tames a drive like a jump. */
export interface Way {
  readonly steps: Series;
  readonly lengthM: number;
  /** What a recorded metre is of the run's own. */
  readonly scale: number;
  readonly isLacking: boolean;
}

const isAsRecorded = ({ guesses, fromTrack }: Curve) => guesses.length + fromTrack.length === 0;

/** Null where the distance came in too few pieces. */
export function wayOf({ run, detail, curve }: Measured, endMs: number): Way | null {
  const known = typeof curve === 'string' ? null : curve;
  const scale = known && known.distanceM / known.lengthM;
  if (known && scale && isAsRecorded(known))
    return { steps: known.steps, lengthM: known.lengthM, scale, isLacking: known.isInDoubt };
  const isByTrack = known ? known.basis === 'track' : detail.distance.value.length <= 1;
  const recorded = isByTrack ? trackSteps(detail.track, run) : detail.distance;
  const { steps, lengthM, isFine } = survey(onMovingClock(recorded, 'distance', run), endMs, 'samples');
  if (lengthM === 0 || (!isFine && steps.value.length < endMs / CELL_MS / 2)) return null;
  const ratio = run.distanceM / lengthM;
  const plainScale = Math.abs(ratio - 1) <= MOST_SCALING ? ratio : 1;
  return { steps, lengthM, scale: scale ?? plainScale, isLacking: run.distanceM > lengthM * (1 + LACKING_SHARE) };
}

export function timesOf(count: number, stepMs: number, fromMs = 0): number[] {
  const timesMs = [];
  for (let step = 0; step <= count; step++) timesMs.push(fromMs + step * stepMs);
  return timesMs;
}

export interface Motion {
  /** In m/s. */
  readonly speed: number;
  /** The time in it that was too fast to be on foot. */
  readonly drivenMs: number;
}

/** Of each half-minute. */
export function motionsOf({ steps, scale }: Way, cells: number): Motion[] {
  const partMs = CELL_MS / PARTS;
  const drivenM = (DRIVING_SPEED * partMs) / 1000;
  const reachedM = amountsAt(steps, timesOf(cells * PARTS, partMs), scale);
  const motions: Motion[] = [];
  for (let first = 0; first < cells * PARTS; first += PARTS) {
    let drivenMs = 0;
    for (let part = first; part < first + PARTS; part++)
      if (reachedM[part + 1] - reachedM[part] > drivenM) drivenMs += partMs;
    motions.push({ speed: ((reachedM[first + PARTS] - reachedM[first]) * 1000) / CELL_MS, drivenMs });
  }
  return motions;
}
