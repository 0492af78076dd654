import type { Route, RoutePoint } from '../../interfaces/samples';
import { MAX_ROUTE_INACCURACY_M } from './limits';

const isSound = ({ timeMs, latitude, longitude, accuracyM }: RoutePoint) =>
  Number.isFinite(timeMs) &&
  Math.abs(latitude) <= 90 &&
  Math.abs(longitude) <= 360 &&
  // A receiver without a fix reports 0°, 0°.
  (latitude !== 0 || longitude !== 0) &&
  accuracyM >= 0 &&
  accuracyM <= MAX_ROUTE_INACCURACY_M;

/** Joins the pieces of a route by time, with one sound point per instant. */
export function cleanRoute(points: readonly RoutePoint[]): Route {
  const kept = points
    .filter(isSound)
    .sort(
      (a, b) =>
        a.timeMs - b.timeMs || a.accuracyM - b.accuracyM || a.latitude - b.latitude || a.longitude - b.longitude,
    )
    .filter((point, index, sorted) => index === 0 || point.timeMs > sorted[index - 1].timeMs);
  return {
    timeMs: kept.map((point) => point.timeMs),
    latitude: kept.map((point) => point.latitude),
    longitude: kept.map((point) => point.longitude),
  };
}
