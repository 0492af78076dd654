import type { Recording } from '../../../interfaces/recording';
import type { Shape } from '../../../interfaces/routes';
import type { Day, Run } from '../../../interfaces/run';
import type { Signature } from '../../../interfaces/summary';
import { degreesEast, METRES_PER_DEGREE, metresPerDegreeEast } from '../../oneRun/tracks/geometry';
import { lineOf, meanDistanceM, reachesFarPast } from './lineDistance';

export const MIN_ROUTE_M = 500;
const MAX_START_GAP_M = 150;
export const MAX_MEAN_DISTANCE_M = 60;
const LENGTH_TOLERANCE = 0.1;

export const hasLengthOf = ({ distanceM }: Pick<Run, 'distanceM'>, routeM: number): boolean =>
  distanceM >= routeM - routeM * LENGTH_TOLERANCE && distanceM <= routeM + routeM * LENGTH_TOLERANCE;

/** Within a tenth of the longer, so that it is the same whichever came first. */
export const areAsLong = (aM: number, bM: number): boolean => Math.abs(aM - bM) <= Math.max(aM, bM) * LENGTH_TOLERANCE;

const isLoop = ({ eastM, southM, lateM }: Signature) =>
  Math.hypot(eastM[eastM.length - 1], southM[southM.length - 1]) <= MAX_START_GAP_M + lateM;

/** A loop can be begun anywhere along its way. `gapM` lies between the two starts. */
export const mayShareStart = (a: Signature, b: Signature, gapM: number): boolean =>
  gapM <= MAX_START_GAP_M + a.lateM + b.lateM || (isLoop(a) && isLoop(b));

export type ClosestFinder = <Candidate extends Shape>(
  shape: Shape,
  candidates: readonly Candidate[],
) => Candidate | null;

/** The closest candidate with a fitting start, about the same length, and a line that stays near both ways. */
export const closestMatch: ClosestFinder = ({ signature }, candidates) => {
  const { lengthM } = signature;
  const line = lineOf(signature);
  const eastScale = metresPerDegreeEast(signature.latitude);
  let closest = null;
  let limitM = MAX_MEAN_DISTANCE_M;
  // A wider test first, in place, as most candidates are of another length and a call costs more than it does.
  const [shortestM, longestM] = [lengthM * (0.99 - LENGTH_TOLERANCE), lengthM / (0.99 - LENGTH_TOLERANCE)];
  for (let index = 0, count = candidates.length; index < count; index++) {
    const candidate = candidates[index];
    const routeM = candidate.signature.lengthM;
    if (routeM < shortestM || routeM > longestM || !areAsLong(lengthM, routeM)) continue;
    const x = degreesEast(candidate.signature.longitude, signature.longitude) * eastScale;
    const y = (candidate.signature.latitude - signature.latitude) * METRES_PER_DEGREE;
    const gapM = Math.sqrt(x * x + y * y);
    if (gapM > longestM || !mayShareStart(signature, candidate.signature, gapM)) continue;
    const other = lineOf(candidate.signature);
    if (reachesFarPast(line, other, x, y, limitM)) continue;
    const thereM = meanDistanceM(line, other, x, y, limitM);
    const distanceM = thereM > limitM ? thereM : Math.max(thereM, meanDistanceM(other, line, -x, -y, limitM));
    if (distanceM < limitM || (distanceM === limitM && !closest)) [closest, limitM] = [candidate, distanceM];
  }
  return closest;
};

export interface RouteShape extends Shape {
  readonly number: number;
  /** Of a deleted route. It still takes the runs up to that day, so that they do not found it again. */
  readonly deletedDay: Day | null;
}

const openTo = ({ recording }: Shape, routes: readonly RouteShape[]) =>
  routes.filter(({ deletedDay }) => deletedDay === null || recording.day <= deletedDay);

/**
 * The route of what a trim has left. It is worked out and never stored, so putting the run back returns it to the
 * route that it `matched` as recorded. That one comes first, if it still fits.
 */
export function routeOfTrimmed(shape: Shape, matched: number | null, routes: readonly RouteShape[]): number | null {
  const own = routes.find(({ number }) => number === matched);
  if (matched !== null && (!own || closestMatch(shape, [own]))) return matched;
  return closestMatch(shape, openTo(shape, routes))?.number ?? null;
}

/**
 * Each run joins the closest route, else founds one with the closest run in the `pool` of those that have matched
 * nothing, else joins that pool. The run from the pool gives a new route its shape: it has been compared with the rest
 * of the pool already.
 */
export class Matcher {
  readonly joined: { readonly recording: Recording; readonly number: number }[] = [];
  readonly newRoutes: RouteShape[] = [];

  constructor(
    private readonly routes: RouteShape[],
    readonly pool: Shape[],
    private readonly nextNumber: number,
    private readonly findClosest = closestMatch,
  ) {}

  place(shape: Shape): void {
    const route = this.findClosest(shape, openTo(shape, this.routes)) ?? this.found(shape);
    if (route) this.joined.push({ recording: shape.recording, number: route.number });
    else this.pool.push(shape);
  }

  private found(shape: Shape): RouteShape | null {
    const partner = this.findClosest(shape, this.pool);
    if (!partner) return null;
    const route = { ...partner, number: this.nextNumber + this.newRoutes.length, deletedDay: null };
    this.pool.splice(this.pool.indexOf(partner), 1);
    this.routes.push(route);
    this.newRoutes.push(route);
    this.joined.push({ recording: partner.recording, number: route.number });
    return route;
  }
}
