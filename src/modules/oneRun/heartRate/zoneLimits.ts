import type { Parsed } from '../../basics/input/numbers';
import { MAX_MAX_HR, parseBpm } from './maxHr';

/** Where Z1 to Z5 start, in percent of the maximum heart rate or of the reserve. */
export const ZONE_PERCENTS: readonly number[] = [50, 60, 70, 80, 90];
const MIN_LIMIT_BPM = 40;

/** Without a resting heart rate, the reserve is the whole maximum. */
export const limitsFrom = (maxHr: number, restingBpm = 0): number[] =>
  ZONE_PERCENTS.map((percent) => Math.ceil(restingBpm + ((maxHr - restingBpm) * percent) / 100));

function faultOf(limitBpm: number, index: number, limitsBpm: readonly number[]): string | null {
  if (!Number.isInteger(limitBpm) || limitBpm < MIN_LIMIT_BPM || limitBpm > MAX_MAX_HR)
    return `Z${index + 1} needs a whole number in the range ${MIN_LIMIT_BPM}–${MAX_MAX_HR}.`;
  const belowBpm = limitsBpm[index - 1];
  return limitBpm <= belowBpm ? `Z${index + 1} must start above Z${index}, which starts at ${belowBpm}.` : null;
}

const firstFaultOf = (limitsBpm: readonly number[]) => limitsBpm.map(faultOf).find((fault) => fault !== null);

export const areValidLimits = (limitsBpm: readonly number[]): boolean =>
  limitsBpm.length === ZONE_PERCENTS.length && firstFaultOf(limitsBpm) === undefined;

export function parseLimits(texts: readonly string[]): Parsed<number[]> {
  const limitsBpm = ZONE_PERCENTS.map((_, index) => parseBpm(texts[index] ?? ''));
  const error = firstFaultOf(limitsBpm);
  return error === undefined ? { value: limitsBpm } : { error };
}
