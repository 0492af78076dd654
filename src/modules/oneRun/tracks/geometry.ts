import type { RunWindow } from '../../../interfaces/run';
import type { Track } from '../../../interfaces/samples';

export const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

/** On a flat map, which is exact enough at the size of a run. */
export const metresPerDegreeEast = (latitude: number): number =>
  METRES_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);

/** The short way round, also across the 180th meridian. */
export const degreesEast = (fromLongitude: number, toLongitude: number): number =>
  ((toLongitude - fromLongitude + 900) % 360) - 180;

/** The distance from the point before to each point. The first is zero. */
export function stepLengthsM({ latitude, longitude }: Track): number[] {
  const lengthsM = latitude.concat();
  const northScale = METRES_PER_DEGREE;
  let eastScale = 0;
  for (let index = 0, lat = latitude[0], lon = longitude[0], scaledAt = Infinity; index < latitude.length; index++) {
    const nextLat = latitude[index];
    const nextLon = longitude[index];
    // The cosine is slow, and hardly changes within a kilometre.
    if (nextLat - scaledAt > 0.01 || scaledAt - nextLat > 0.01) eastScale = metresPerDegreeEast((scaledAt = nextLat));
    const turnDeg = nextLon - lon;
    const eastM = (turnDeg > 180 || turnDeg < -180 ? degreesEast(lon, nextLon) : turnDeg) * eastScale;
    const northM = (nextLat - lat) * northScale;
    lengthsM[index] = Math.sqrt(eastM * eastM + northM * northM);
    lat = nextLat;
    lon = nextLon;
  }
  return lengthsM;
}

export function distanceBetweenM({ latitude, longitude }: Track, from: number, to: number): number {
  const eastM = degreesEast(longitude[from], longitude[to]) * metresPerDegreeEast(latitude[to]);
  return Math.hypot(eastM, (latitude[to] - latitude[from]) * METRES_PER_DEGREE);
}

/** The indexes of a stretch's first and last point. */
export interface Stretch {
  readonly first: number;
  readonly last: number;
}

/** The stretches of running between pauses that have two points or more. */
export function stretchesOf({ timeMs }: Track, { pauses }: RunWindow): Stretch[] {
  const stretches: Stretch[] = [];
  for (let pause = 0, index = 0; pause <= pauses.length; pause++) {
    const first = index;
    if (pause === pauses.length) index = timeMs.length;
    else for (const stopMs = pauses[pause].startMs; timeMs[index] <= stopMs;) index++;
    if (index - first > 1) stretches.push({ first, last: index - 1 });
    while (pause < pauses.length && timeMs[index] < pauses[pause].endMs) index++;
  }
  return stretches;
}
