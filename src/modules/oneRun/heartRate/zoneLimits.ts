import type { Parsed, Problem } from '../../../interfaces/problems';
import { MAX_MAX_HR, parseBpm } from './maxHr';

/** Where Z1 to Z5 start, in percent of the maximum heart rate or of the reserve. */
export const ZONE_PERCENTS: readonly number[] = [50, 60, 70, 80, 90];
const MIN_LIMIT_BPM = 40;

/** Without a resting heart rate, the reserve is the whole maximum. */
export const limitsFrom = (maxHr: number, restingBpm = 0): number[] =>
  ZONE_PERCENTS.map((percent) => Math.ceil(restingBpm + ((maxHr - restingBpm) * percent) / 100));

function faultOf(limitBpm: number, index: number, limitsBpm: readonly number[]): Problem | null {
  if (!Number.isInteger(limitBpm) || limitBpm < MIN_LIMIT_BPM || limitBpm > MAX_MAX_HR)
    return { cause: 'zoneRange', zone: index + 1, least: MIN_LIMIT_BPM, most: MAX_MAX_HR };
  const belowBpm = limitsBpm[index - 1];
  return limitBpm <= belowBpm ? { cause: 'zoneOrder', zone: index + 1, belowBpm } : null;
}

const firstFaultOf = (limitsBpm: readonly number[]) => limitsBpm.map(faultOf).find((fault) => fault !== null);

export const areValidLimits = (limitsBpm: readonly number[]): boolean =>
  limitsBpm.length === ZONE_PERCENTS.length && firstFaultOf(limitsBpm) === undefined;

export function parseLimits(texts: readonly string[]): Parsed<number[]> {
  const limitsBpm = ZONE_PERCENTS.map((_, index) => parseBpm(texts[index] ?? ''));
  const error = firstFaultOf(limitsBpm);
  return error === undefined ? { value: limitsBpm } : { error };
}
