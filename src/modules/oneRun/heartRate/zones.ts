import { sum } from 'ramda';
import type { Zone } from '../../../interfaces/analysis';
import type { TimeByBpm } from '../../../interfaces/samples';

/** Where Z1 to Z5 begin, in percent of the maximum heart rate. */
const LOWER_BOUNDS_PERCENT = [50, 60, 70, 80, 90];

/** Below Z1, then Z1 to Z5. A zone includes its lower bound, and Z5 has no upper one. */
export function zonesOf({ bpm, timeMs }: TimeByBpm, maxHr: number): Zone[] {
  const boundsBpm = [0, ...LOWER_BOUNDS_PERCENT.map((percent) => Math.ceil((maxHr * percent) / 100))];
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
