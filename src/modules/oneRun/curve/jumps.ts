import type { Series } from '../../../interfaces/samples';
import { append, emptySeries } from '../samples/series';
import { MAX_SPEED_M_PER_SEC } from '../workout/limits';

const MIN_JUMP_M = 100;
const STANDSTILL_M_PER_MS = 0.0003;

/** With less of the run left beside its jumps, the device simply delivers its distance in bursts. */
const MIN_REST_SHARE = 0.1;

/** Steps that are too fast for a runner, with the standstill just before them. */
interface Jump {
  readonly first: number;
  readonly last: number;
  readonly startMs: number;
  readonly endMs: number;
  readonly distanceM: number;
}

function findJumps({ startMs, endMs, value }: Series): Jump[] {
  const maxSpeed = MAX_SPEED_M_PER_SEC / 1000;
  const isFast = (index: number) => value[index] > (endMs[index] - startMs[index]) * maxSpeed;
  const isStill = (index: number) => value[index] <= (endMs[index] - startMs[index]) * STANDSTILL_M_PER_MS;
  const jumps: Jump[] = [];
  for (let index = 0, count = value.length; index < count; index++) {
    // Spelled out, as a call for every step takes twice as long on Hermes.
    if (value[index] <= (endMs[index] - startMs[index]) * maxSpeed) continue;
    let first = index;
    let distanceM = value[index];
    while (startMs[index + 1] === endMs[index] && isFast(index + 1)) distanceM += value[++index];
    if (distanceM < MIN_JUMP_M) continue;
    while (first > 0 && isStill(first - 1)) distanceM += value[--first];
    jumps.push({ first, last: index, startMs: first > 0 ? endMs[first - 1] : 0, endMs: endMs[index], distanceM });
  }
  return jumps;
}

/** Each jump becomes one step, spread over its standstill, that goes no further than the rest of the run's speed would. */
export function withoutJumps(steps: Series, lengthM: number): { steps: Series; lengthM: number } {
  const jumps = findJumps(steps);
  if (jumps.length === 0) return { steps, lengthM };
  const count = steps.value.length;
  const totalMs = steps.endMs[count - 1];
  const restM = jumps.reduce((left, jump) => left - jump.distanceM, lengthM);
  const restMs = jumps.reduce((left, jump) => left - (jump.endMs - jump.startMs), totalMs);
  const speed = restMs >= totalMs * MIN_REST_SHARE ? restM / restMs : lengthM / totalMs;

  const tamed = emptySeries();
  let tamedM = restM;
  for (let index = 0, next = 0; index < count; index++) {
    if (jumps[next]?.first !== index) {
      append(tamed, steps.startMs[index], steps.endMs[index], steps.value[index]);
      continue;
    }
    const { last, startMs, endMs, distanceM } = jumps[next++];
    const countedM = Math.min(distanceM, speed * (endMs - startMs));
    append(tamed, startMs, endMs, countedM);
    tamedM += countedM;
    index = last;
  }
  return { steps: tamed, lengthM: tamedM };
}
