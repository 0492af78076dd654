import { range, sum } from 'ramda';
import type { CurveBasis } from '../../../interfaces/curve';
import type { Interval } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { LONG_SAMPLE_MS, MAX_GAP_MS } from '../samples/limits';
import { append, emptySeries } from '../samples/series';
import { MAX_SPEED_M_PER_MS, MIN_JUMP_GAIN_M, STANDSTILL_M_PER_MS } from './limits';
import { survey, type Survey } from './survey';

/** A device that holds its distance back and writes it at once looks like many jumps. From this share of a run, they are its normal way. */
const MIN_BURST_SHARE = 1 / 3;

/** With less of the run measured beside its jumps, there is no speed to judge them by. */
const MIN_REST_SHARE = 0.1;

/** Steps that gain on a runner at top speed, with the standstill or hole just before them. */
interface Jump extends Interval {
  readonly first: number;
  readonly last: number;
  readonly distanceM: number;
  /** Too small for a jump: a sample that is stamped late, and also covers the short gap before it. */
  readonly isSmall: boolean;
}

export interface Tamed {
  readonly surveyed: Survey;
  readonly jumps: readonly Interval[];
  readonly lostM: number;
}

const lengthMsOf = (intervals: readonly Interval[]) => sum(intervals.map(({ startMs, endMs }) => endMs - startMs));

/** Follows a stretch from its first step for as long as it is ahead. Gives its greatest gain, and where that is. */
export function peakFrom({ startMs, endMs, value }: Series, first: number) {
  const peak = { gainM: 0, last: first, next: first + 1 };
  for (let index = first, gainM = 0; index < value.length; index++) {
    if (index > first) gainM -= (startMs[index] - endMs[index - 1]) * MAX_SPEED_M_PER_MS;
    if (index > first && gainM <= Math.max(0, peak.gainM - MIN_JUMP_GAIN_M)) break;
    gainM += value[index] - (endMs[index] - startMs[index]) * MAX_SPEED_M_PER_MS;
    peak.next = index + 1;
    if (gainM > peak.gainM) [peak.gainM, peak.last] = [gainM, index];
  }
  return peak;
}

function findJumps(steps: Series): Jump[] {
  const { startMs, endMs, value } = steps;
  const isStill = (index: number) => value[index] <= (endMs[index] - startMs[index]) * STANDSTILL_M_PER_MS;
  const jumps: Jump[] = [];
  for (let index = 0; index < value.length; index++) {
    if (value[index] <= (endMs[index] - startMs[index]) * MAX_SPEED_M_PER_MS) continue;
    const { gainM, last, next } = peakFrom(steps, index);
    const isSmall = gainM < MIN_JUMP_GAIN_M;
    let first = index;
    while (!isSmall && first > 0 && isStill(first - 1)) first--;
    const fromMs = first > 0 ? endMs[first - 1] : 0;
    const gapMs = startMs[first] - fromMs;
    if (!isSmall || (gapMs > 0 && gapMs <= MAX_GAP_MS)) {
      const distanceM = sum(value.slice(first, last + 1));
      jumps.push({ first, last, startMs: fromMs, endMs: endMs[last], distanceM, isSmall });
    }
    index = isSmall ? next - 1 : last;
  }
  return jumps;
}

/** A sound device that holds its distance back, and then writes it at once. */
function burstsAmong(found: readonly Jump[], movingMs: number): Set<Jump> {
  const bursts = found.filter(({ startMs, endMs, distanceM }) => {
    const spanMs = endMs - startMs;
    return spanMs <= LONG_SAMPLE_MS && distanceM < spanMs * MAX_SPEED_M_PER_MS + MIN_JUMP_GAIN_M;
  });
  return new Set(lengthMsOf(bursts) >= movingMs * MIN_BURST_SHARE ? bursts : bursts.filter(({ isSmall }) => isSmall));
}

/**
 * Each jump becomes one step, spread over its standstill or hole, that goes no further than the rest of the run's speed
 * would. A burst is only spread. Null when hardly anything but jumps was measured.
 */
export function tameJumps(surveyed: Survey, movingMs: number, basis: CurveBasis): Tamed | null {
  if (!surveyed.needsTaming) return { surveyed, jumps: [], lostM: 0 };
  const { steps, lengthM, holes } = surveyed;
  const found = findJumps(steps);
  const bursts = burstsAmong(found, movingMs);
  const jumps = found.filter((jump) => !bursts.has(jump));
  const absorbed = new Set(found.flatMap(({ first, last }) => range(first, last + 1)));
  const openHoles = holes.filter(({ index, isStep }) => !isStep && !absorbed.has(index));
  const restMs = movingMs - lengthMsOf(jumps) - lengthMsOf(openHoles);
  if (restMs < movingMs * MIN_REST_SHARE) return null;
  const speed = (lengthM - sum(jumps.map(({ distanceM }) => distanceM))) / restMs;

  const tamed = emptySeries();
  let lostM = 0;
  for (let index = 0, next = 0; index < steps.value.length; index++) {
    const jump = found[next];
    if (jump?.first !== index) {
      append(tamed, steps.startMs[index], steps.endMs[index], steps.value[index]);
      continue;
    }
    const countedM = bursts.has(jump) ? jump.distanceM : Math.min(jump.distanceM, speed * (jump.endMs - jump.startMs));
    append(tamed, jump.startMs, jump.endMs, countedM);
    lostM += jump.distanceM - countedM;
    index = jump.last;
    next++;
  }
  return {
    surveyed: survey(tamed, movingMs, basis),
    jumps: jumps.map(({ startMs, endMs }) => ({ startMs, endMs })),
    lostM,
  };
}
