import { aperture, sortBy, sum } from 'ramda';
import type { Zone } from '../../../interfaces/analysis';
import type { TimeByBpm } from '../../../interfaces/samples';

/** Less would be shown as 0%. */
const MIN_NAMED_SHARE = 0.005;

/** Below Z1, then Z1 to Z5. A zone includes its lower bound, and Z5 has no upper one. */
export function zonesOf({ bpm, timeMs }: TimeByBpm, limitsBpm: readonly number[]): Zone[] {
  const boundsBpm = [0, ...limitsBpm];
  const timesMs = boundsBpm.map(() => 0);
  for (let index = 0, zone = 0; index < bpm.length; index++) {
    while (zone + 1 < boundsBpm.length && bpm[index] >= boundsBpm[zone + 1]) zone++;
    timesMs[zone] += timeMs[index];
  }
  const totalMs = sum(timesMs);
  return boundsBpm.map((fromBpm, zone) => ({
    zone,
    fromBpm: zone > 0 ? fromBpm : null,
    toBpm: zone + 1 < boundsBpm.length ? boundsBpm[zone + 1] - 1 : null,
    timeSec: timesMs[zone] / 1000,
    share: totalMs > 0 ? timesMs[zone] / totalMs : 0,
  }));
}

/** The two neighbouring zones that hold the most time, or the time below Z1 if that is more. */
export function fullestZones([below, ...zones]: readonly Zone[]): Zone[] {
  const pairs = aperture(2, zones).map((pair) => pair.filter(({ share }) => share >= MIN_NAMED_SHARE));
  const [most] = sortBy((some) => -sum(some.map(({ share }) => share)), [...pairs, [below]]);
  return most;
}
