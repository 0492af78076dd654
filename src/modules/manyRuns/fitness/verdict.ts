import type { FitnessGroup, FitnessVerdict } from '../../../interfaces/fitness';
import type { TrendPoint } from '../../../interfaces/trends';
import { medianInPlace } from '../../basics/maths/median';
import { rankSumScore } from '../../basics/maths/rankSum';
import { medianOf, outerThirds, spanOf, valuesOf } from '../trends/change';

const MIN_RUNS_A_SIDE = 5;
export const MIN_RUNS_FOR_VERDICT = 2 * MIN_RUNS_A_SIDE;
/** Chance alone passes this in one history of twenty. */
const MIN_SCORE = 1.96;
/** Less is shown as no second. */
const MIN_CHANGE_SEC_PER_KM = 0.5;
const MIN_WARMER_C = 8;

/** Null unless most of the runs have one. */
function typicalTemperatureC(points: readonly TrendPoint[]): number | null {
  const known = points.map(({ run }) => run?.temperatureC ?? null).filter((temperatureC) => temperatureC !== null);
  return known.length * 2 >= points.length ? medianInPlace(known) : null;
}

function warmerCOf(earlier: readonly TrendPoint[], recent: readonly TrendPoint[]): number | null {
  const [earlierC, recentC] = [earlier, recent].map(typicalTemperatureC);
  if (earlierC === null || recentC === null) return null;
  return Math.abs(recentC - earlierC) >= MIN_WARMER_C ? recentC - earlierC : null;
}

/** `points` are paces, oldest first. Null with too few. */
export function verdictOf(points: readonly TrendPoint[], group: FitnessGroup): FitnessVerdict | null {
  const thirds = outerThirds(points, MIN_RUNS_A_SIDE);
  if (!thirds) return null;
  const [earlier, recent] = thirds;
  const changeSecPerKm = medianOf(recent) - medianOf(earlier);
  const score = rankSumScore(valuesOf(earlier), valuesOf(recent)) * Math.sign(changeSecPerKm);
  const isChange = score >= MIN_SCORE && Math.abs(changeSecPerKm) >= MIN_CHANGE_SEC_PER_KM;
  return {
    changeSecPerKm: isChange ? changeSecPerKm : 0,
    recent: spanOf(recent),
    earlier: spanOf(earlier),
    warmerC: group === 'indoor' ? null : warmerCOf(earlier, recent),
  };
}
