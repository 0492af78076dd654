import type { Measured } from '../../../interfaces/curve';
import type { Series } from '../../../interfaces/samples';
import { differences } from '../../basics/maths/differences';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';
import { distancesAtM } from '../curve/readCurve';
import { LONG_SAMPLE_MS, SLOW_SOURCE } from '../samples/limits';
import { amountsAt, emptySeries } from '../samples/series';
import { clockTimesMs } from '../workout/movingTime';
import { CELL_MS, STILL_SPEED } from './limits';
import { timesOf, type Motion, type Way } from './way';

/** What steps, heart rate and speed each tell of a half-minute. */
export interface Cell extends Motion {
  /** A watch writes no sample where there was no step. */
  readonly steps: number;
  readonly bpm: number | null;
  /** Nothing was recorded, or the distance that the run lacks may lie here. */
  readonly isBlank: boolean;
}

export interface Witnesses {
  readonly cells: readonly Cell[];
  /** They come in long samples, which mix running with what followed it. */
  readonly hasCoarseSteps: boolean;
}

/** The reading at a time, asked in ascending order. A slow source's holds until its next. */
function readerOf({ startMs, endMs, value }: Series): (atMs: number) => number | null {
  let next = 0;
  return (atMs) => {
    next = firstAtLeast(startMs, atMs + 1, next);
    const holds = startMs[next] - endMs[next - 1] <= SLOW_SOURCE.maxGapMs || atMs - endMs[next - 1] <= CELL_MS / 2;
    return holds ? value[next - 1] : null;
  };
}

/** A single sample is a total or an average, and tells nothing of the run's course. */
const unlessSingle = (series: Series) => (series.value.length > 1 ? series : emptySeries());

export function witnessesOf({ run, detail, curve }: Measured, way: Way, motions: readonly Motion[]): Witnesses {
  const boundsMs = timesOf(motions.length, CELL_MS);
  // The samples stay on the wall clock, as moving them would cost more than all the rest.
  const onClockMs = clockTimesMs(run, boundsMs);
  const middlesMs = clockTimesMs(run, timesOf(motions.length, CELL_MS, CELL_MS / 2));
  const stepSamples = unlessSingle(detail.steps);
  const steps = differences(amountsAt(stepSamples, onClockMs));
  const bpmAt = readerOf(unlessSingle(detail.heartRate));
  const guessedM = typeof curve !== 'string' && way.isLacking ? differences(distancesAtM(curve, boundsMs)) : null;

  function isBlank(cell: number, bpm: number | null): boolean {
    const [fromMs, toMs] = [boundsMs[cell], boundsMs[cell + 1]];
    if (way.steps.startMs[firstAtLeast(way.steps.endMs, fromMs + 1, 0)] < toMs) return false;
    if (way.isLacking && (guessedM?.[cell] ?? Infinity) > (STILL_SPEED.alone * CELL_MS) / 1000) return true;
    const { timeMs } = detail.track;
    const hasPoint = timeMs[firstAtLeast(timeMs, onClockMs[cell], 0)] < onClockMs[cell + 1];
    return bpm === null && steps[cell] === 0 && !hasPoint;
  }

  const cells = motions.map(({ speed, drivenMs }, cell) => {
    const bpm = bpmAt(middlesMs[cell]);
    return { speed, drivenMs, steps: steps[cell], bpm, isBlank: speed === 0 && isBlank(cell, bpm) };
  });
  const { startMs, endMs } = stepSamples;
  const middle = startMs.length >> 1;
  return { cells, hasCoarseSteps: endMs[middle] - startMs[middle] > LONG_SAMPLE_MS };
}
