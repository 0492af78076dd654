import type { Outline, OutlinePoint } from '../../interfaces/details';
import type { RunWindow } from '../../interfaces/run';
import type { Route, Series } from '../../interfaces/samples';
import { append, emptySeries } from '../samples/series';

const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;
const MAX_OUTLINE_POINTS = 1500;

/** The way from one point to another on a flat map, which is exact enough at the size of a run. */
function offset({ latitude, longitude }: Route, from: number, to: number, atLatitude: number): OutlinePoint {
  // The short way round, also across the 180th meridian.
  const eastDeg = ((longitude[to] - longitude[from] + 900) % 360) - 180;
  return {
    eastM: eastDeg * METRES_PER_DEGREE * Math.cos((atLatitude * Math.PI) / 180),
    southM: (latitude[from] - latitude[to]) * METRES_PER_DEGREE,
  };
}

/** The indexes of the points, in a group for each stretch of running between pauses. */
function stretchesOf({ timeMs }: Route, { pauses }: RunWindow): number[][] {
  const stretches: number[][] = [[], ...pauses.map(() => [])];
  for (let index = 0, stretch = 0; index < timeMs.length; index++) {
    while (stretch < pauses.length && timeMs[index] >= pauses[stretch].endMs) stretch++;
    if (stretch === pauses.length || timeMs[index] <= pauses[stretch].startMs) stretches[stretch].push(index);
  }
  return stretches.filter((indexes) => indexes.length > 1);
}

/** The route as distance samples. Nothing is counted across a pause. */
export function routeDistances(route: Route, run: RunWindow): Series {
  const series = emptySeries();
  for (const index of stretchesOf(route, run).flatMap((indexes) => indexes.slice(1))) {
    const { eastM, southM } = offset(route, index - 1, index, route.latitude[index]);
    append(series, route.timeMs[index - 1], route.timeMs[index], Math.hypot(eastM, southM));
  }
  return series;
}

/** Null when the route goes nowhere. */
export function outlineOf(route: Route, run: RunWindow): Outline | null {
  const stride = Math.ceil(route.timeMs.length / MAX_OUTLINE_POINTS);
  const stretches = stretchesOf(route, run).map((indexes) =>
    indexes
      .filter((_, position) => position % stride === 0 || position === indexes.length - 1)
      .map((index) => offset(route, 0, index, route.latitude[0])),
  );
  const points = stretches.flat();
  const extreme = (pick: typeof Math.min, axis: keyof OutlinePoint) =>
    points.reduce((found, point) => pick(found, point[axis]), pick());
  const westM = extreme(Math.min, 'eastM');
  const northM = extreme(Math.min, 'southM');
  const widthM = extreme(Math.max, 'eastM') - westM;
  const heightM = extreme(Math.max, 'southM') - northM;
  if (!(widthM + heightM > 1)) return null;
  const fromCorner = ({ eastM, southM }: OutlinePoint) => ({ eastM: eastM - westM, southM: southM - northM });
  return { widthM, heightM, stretches: stretches.map((stretch) => stretch.map(fromCorner)) };
}
