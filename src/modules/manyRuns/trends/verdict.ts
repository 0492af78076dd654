import type { Horizon } from '../../../interfaces/analysis';
import type { Verdict } from '../../../interfaces/trends';
import { medianInPlace } from '../../basics/maths/median';
import { rankSumScore } from '../../basics/maths/rankSum';
import { endOf, valuesOf, type Points } from './ends';

const STEADY_SHARE = 0.02;

/** Chance alone passes this on one chart in fifty. A takeaway looks at nine charts, so the usual 1.96 would not do. */
const MIN_SCORE = 2.3;

const MIN_WARMER_C = 8;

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

/** The one way in which two sides are compared. Each is oldest first. Null where chance may explain it. */
export function judge(before: Points, after: Points, testsChance = true): Verdict | null {
  const [earlier, latest] = [endOf(before), endOf(after)];
  const amount = latest.value - earlier.value;
  const isSteady = Math.abs(amount) < earlier.value * STEADY_SHARE;
  const isBeyondChance = () => rankSumScore(valuesOf(before), valuesOf(after)) * Math.sign(amount) >= MIN_SCORE;
  if (!isSteady && testsChance && !isBeyondChance()) return null;
  return { kind: isSteady ? 'steady' : 'change', earlier, latest, amount, warmerC: warmerCOf(before, after) };
}

/** For 4 weeks after a break, nothing says that the runner is slower than before it. */
export const sparingComeback = (ofPace: Verdict | null, { comeback }: Horizon): Verdict | null =>
  comeback && directionOf(ofPace) > 0 ? null : ofPace;

/** −1 for a fall, 1 for a rise, and 0 for anything else. */
export const directionOf = (verdict?: Verdict | null): number =>
  verdict?.kind === 'change' ? Math.sign(verdict.amount) : 0;
