import type { TrendPoint, Verdict } from '../../../interfaces/trends';
import { medianInPlace } from '../../basics/maths/median';
import { rankSumScore } from '../../basics/maths/rankSum';

const MIN_A_SIDE = 5;
export const MIN_FOR_VERDICT = 2 * MIN_A_SIDE;

/** A route's runs are few and alike. */
const MIN_A_SIDE_ON_ROUTE = 2;

const STEADY_SHARE = 0.02;

/** Chance alone passes this in one history of twenty. */
const MIN_SCORE = 1.96;

const MIN_WARMER_C = 8;

type Points = readonly TrendPoint[];

export const valuesOf = (points: Points): number[] => points.map(({ value }) => value);

/** Null unless most of the points are outdoor runs that have one. */
function typicalTemperatureC(points: Points): number | null {
  const known = points.flatMap(({ run }) => (run?.isIndoor ? null : run?.recording.temperatureC) ?? []);
  return known.length * 2 >= points.length ? medianInPlace(known) : null;
}

function warmerCOf(earlier: Points, recent: Points): number | null {
  const [earlierC, recentC] = [earlier, recent].map(typicalTemperatureC);
  if (earlierC === null || recentC === null) return null;
  return Math.abs(recentC - earlierC) >= MIN_WARMER_C ? recentC - earlierC : null;
}

/** The one way in which two sides are compared. Each is oldest first. */
export function judge(earlier: Points, recent: Points, testsChance = true): Verdict {
  const [before, after] = [valuesOf(earlier), valuesOf(recent)];
  const typical = medianInPlace(before);
  const amount = medianInPlace(after) - typical;
  function kindOf(): Verdict['kind'] {
    if (Math.abs(amount) < typical * STEADY_SHARE) return 'steady';
    return !testsChance || rankSumScore(before, after) * Math.sign(amount) >= MIN_SCORE ? 'change' : 'scattered';
  }
  const [earlierDay, recentDay] = [earlier, recent].map((side) => side[side.length >> 1].day);
  return { kind: kindOf(), amount, earlierDay, recentDay, warmerC: warmerCOf(earlier, recent) };
}

function ofThirds(points: Points, least: number, testsChance: boolean): Verdict | null {
  const count = Math.max(least, Math.floor(points.length / 3));
  return points.length < 2 * count ? null : judge(points.slice(0, count), points.slice(-count), testsChance);
}

/** The latest third of a chart's points against the earliest. Null with too few. */
export const verdictOf = (points: Points): Verdict | null => ofThirds(points, MIN_A_SIDE, true);

export const verdictOnRoute = (points: Points): Verdict | null => ofThirds(points, MIN_A_SIDE_ON_ROUTE, false);

/** −1 for a fall, 1 for a rise, and 0 for anything else. */
export const directionOf = (verdict?: Verdict | null): number =>
  verdict?.kind === 'change' ? Math.sign(verdict.amount) : 0;
