import type { FlatPoint, Outline, OutlinePoint } from '../../../interfaces/details';
import type { RunWindow } from '../../../interfaces/run';
import type { Track } from '../../../interfaces/samples';
import { movingMsAt } from '../workout/movingTime';
import { degreesEast, METRES_PER_DEGREE, metresPerDegreeEast, stretchesOf } from './geometry';

/** More would be under two points apart on a phone's screen. */
const MAX_OUTLINE_POINTS = 600;

/** Null when the track goes nowhere. */
export function outlineOf(track: Track, run: RunWindow): Outline | null {
  const { timeMs, latitude, longitude } = track;
  const stride = Math.ceil(timeMs.length / MAX_OUTLINE_POINTS);
  const eastScale = metresPerDegreeEast(latitude[0]);
  const pointAt = (index: number): OutlinePoint => ({
    eastM: degreesEast(longitude[0], longitude[index]) * eastScale,
    southM: (latitude[0] - latitude[index]) * METRES_PER_DEGREE,
    movingMs: movingMsAt(run, timeMs[index]),
  });
  const stretches = stretchesOf(track, run).map(({ first, last }) =>
    Array.from({ length: Math.ceil((last - first) / stride) + 1 }, (_, step) =>
      pointAt(Math.min(first + step * stride, last)),
    ),
  );
  const points = stretches.flat();
  const extreme = (pick: typeof Math.min, axis: keyof FlatPoint) =>
    points.reduce((found, point) => pick(found, point[axis]), pick());
  const westM = extreme(Math.min, 'eastM');
  const northM = extreme(Math.min, 'southM');
  const widthM = extreme(Math.max, 'eastM') - westM;
  const heightM = extreme(Math.max, 'southM') - northM;
  if (!(widthM + heightM > 1)) return null;
  const fromCorner = (point: OutlinePoint) => ({ ...point, eastM: point.eastM - westM, southM: point.southM - northM });
  return { widthM, heightM, stretches: stretches.map((stretch) => stretch.map(fromCorner)) };
}
