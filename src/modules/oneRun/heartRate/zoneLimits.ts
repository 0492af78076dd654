import type { ZoneLimits } from '../../../interfaces/analysis';
import type { Parsed, Problem } from '../../../interfaces/problems';
import type { Settings } from '../../../interfaces/settings';
import { MAX_MAX_HR, parseBpm } from './maxHr';

/** Where Z1 to Z5 start, in percent of the maximum heart rate or of the reserve. */
export const ZONE_PERCENTS: readonly number[] = [50, 60, 70, 80, 90];
const MIN_LIMIT_BPM = 40;

/** A narrower reserve has no room for five zones. */
const MIN_RESERVE_BPM = 20;

/** Without a resting heart rate, the reserve is the whole maximum. */
export const limitsFrom = (maxHr: number, restingBpm = 0): number[] =>
  ZONE_PERCENTS.map((percent) => Math.ceil(restingBpm + ((maxHr - restingBpm) * percent) / 100));

/** Shares of the maximum stand in where the chosen method lacks its figures. Null without a maximum too. */
export function zoneLimitsOf(
  { zoneMethod, ownLimitsBpm, maxHr }: Pick<Settings, 'zoneMethod' | 'ownLimitsBpm' | 'maxHr'>,
  readRestingBpm: () => number | null,
): ZoneLimits | null {
  if (zoneMethod === 'own' && ownLimitsBpm) return { method: 'own', limitsBpm: ownLimitsBpm };
  if (maxHr === null) return null;
  const restingBpm = zoneMethod === 'reserve' ? readRestingBpm() : null;
  return restingBpm !== null && maxHr - restingBpm >= MIN_RESERVE_BPM
    ? { method: 'reserve', restingBpm, limitsBpm: limitsFrom(maxHr, restingBpm) }
    : { method: 'max', limitsBpm: limitsFrom(maxHr) };
}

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
