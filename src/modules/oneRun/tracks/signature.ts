import type { Measured } from '../../../interfaces/curve';
import type { Signature } from '../../../interfaces/summary';
import { movingMsAt } from '../workout/movingTime';
import { degreesEast, METRES_PER_DEGREE, metresPerDegreeEast, stepLengthsM, stretchesOf } from './geometry';

const POINTS = 50;

/** A track that is shorter shows only a receiver's jitter. */
const MIN_LENGTH_M = 100;

/** A track that begins later says little of where the run did. */
const MAX_LATE_SHARE = 0.15;

/** Null when the track goes nowhere. Ground that was covered during a pause is left out. */
export function signatureOf({ run, detail: { track } }: Measured): Signature | null {
  const { latitude, longitude } = track;
  const stretches = stretchesOf(track, run);
  if (stretches.length === 0) return null;
  const lengthsM = stepLengthsM(track);
  stretches.forEach(({ first }, index) => lengthsM.fill(0, index > 0 ? stretches[index - 1].last + 1 : 0, first + 1));
  const [start, end] = [stretches[0].first, stretches[stretches.length - 1].last];
  let totalM = 0;
  for (let index = start; index <= end; index++) totalM += lengthsM[index];
  if (totalM < MIN_LENGTH_M) return null;

  const eastScale = metresPerDegreeEast(latitude[start]);
  const eastOf = (index: number) => degreesEast(longitude[start], longitude[index]) * eastScale;
  const southOf = (index: number) => (latitude[start] - latitude[index]) * METRES_PER_DEGREE;
  const [eastM, southM] = [[0], [0]];
  for (let point = 1, index = start, reachedM = 0; point < POINTS; point++) {
    const targetM = (totalM * point) / (POINTS - 1);
    while (reachedM < targetM && index < end) reachedM += lengthsM[++index];
    const back = reachedM > targetM ? (reachedM - targetM) / lengthsM[index] : 0;
    // `|| 0` turns −0, which JSON cannot keep, into 0.
    const along = (axis: typeof eastOf) => Math.round(axis(index) + back * (axis(index - 1) - axis(index))) || 0;
    eastM.push(along(eastOf));
    southM.push(along(southOf));
  }
  const lateShare = Math.min(movingMsAt(run, track.timeMs[start]) / (run.durationSec * 1000), MAX_LATE_SHARE);
  const lateM = Math.round(lateShare * run.distanceM);
  return { latitude: latitude[start], longitude: longitude[start], eastM, southM, lateM, lengthM: run.distanceM };
}
