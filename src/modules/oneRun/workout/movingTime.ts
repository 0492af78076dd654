import { scan } from 'ramda';
import type { Interval, RunWindow } from '../../../interfaces/run';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';

type Window = Omit<RunWindow, 'durationSec'>;

/** Moving for this many times its duration, a workout was left open or saved with a wrong end. */
const MAX_MOVING_IN_DURATIONS = 2;

/** Stopping the watch takes a moment, which is no pause. */
const MIN_STOPPED_SEC = 10;

const tallies = new WeakMap<Window['pauses'], { startsMs: number[]; pausedMs: number[] }>();

/** Where each pause starts, and the time in pauses before it. */
function tallyOf(pauses: Window['pauses']) {
  const tally = tallies.get(pauses) ?? {
    startsMs: pauses.map(({ startMs }) => startMs),
    pausedMs: scan((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0, pauses),
  };
  tallies.set(pauses, tally);
  return tally;
}

/** The moving time from the run's start up to an instant. */
export function movingMsAt({ startMs, endMs, pauses }: Window, timeMs: number): number {
  const untilMs = Math.min(Math.max(timeMs, startMs), endMs);
  if (pauses.length === 0 || untilMs <= pauses[0].startMs) return untilMs - startMs;
  const { startsMs, pausedMs } = tallyOf(pauses);
  const begun = firstAtLeast(startsMs, untilMs, 0);
  return untilMs - startMs - pausedMs[begun] + Math.max(0, pauses[begun - 1].endMs - untilMs);
}

/** The instants at which the moving clock first shows these ascending times. */
export function clockTimesMs({ startMs, pauses }: Window, movingTimesMs: readonly number[]): number[] {
  let [next, offsetMs] = [0, startMs];
  return movingTimesMs.map((movingMs) => {
    for (; next < pauses.length && pauses[next].startMs < movingMs + offsetMs; next++)
      offsetMs += pauses[next].endMs - pauses[next].startMs;
    return movingMs + offsetMs;
  });
}

export const clockMsAt = (run: Window, movingMs: number): number => clockTimesMs(run, [movingMs])[0];

/** The time in the pauses that fall in each of these ascending stretches of the moving clock, ends included. */
export function pausedMsIn(run: Window, stretches: readonly Interval[]): number[] {
  const placesMs = run.pauses.map(({ startMs }) => movingMsAt(run, startMs));
  const { pausedMs } = tallyOf(run.pauses);
  const pausedBefore = (atMs: number) => pausedMs[firstAtLeast(placesMs, atMs, 0)];
  return stretches.map(({ startMs, endMs }) => pausedBefore(endMs + 1) - pausedBefore(startMs));
}

export const movingTimeMs = (run: Window): number => movingMsAt(run, run.endMs);

/** How long the runner ran at most, whichever of the workout's end and duration is wrong. */
export const runningTimeMs = (run: RunWindow): number => Math.min(movingTimeMs(run), run.durationSec * 1000);

/** What a millisecond of the moving clock is of the run's duration. It is 1 where the pauses explain all of the time. */
export const clockRateOf = (run: RunWindow): number => (run.durationSec * 1000) / movingTimeMs(run);

/** The pauses that lie between two instants. */
export const pausesWithin = ({ pauses }: Window, { startMs, endMs }: Interval): Interval[] =>
  pauses
    .map((pause) => ({ startMs: Math.max(pause.startMs, startMs), endMs: Math.min(pause.endMs, endMs) }))
    .filter((pause) => pause.endMs > pause.startMs);

/** The stretches between pauses, up to the workout's end or until `mostMs` of them is used up. */
export function movingIntervals({ startMs, endMs, pauses }: Window, mostMs = Infinity): Interval[] {
  const intervals: Interval[] = [];
  for (let index = 0, fromMs = startMs, leftMs = mostMs; index <= pauses.length && leftMs > 0; index++) {
    const toMs = Math.min(index < pauses.length ? pauses[index].startMs : endMs, fromMs + leftMs);
    if (toMs > fromMs) intervals.push({ startMs: fromMs, endMs: toMs });
    leftMs -= toMs - fromMs;
    fromMs = pauses[index]?.endMs;
  }
  return intervals;
}

/** The run's end, without a last pause, and without the weeks that a wrong end adds. */
export function lastMovementMs(run: RunWindow): number {
  const durationMs = run.durationSec * 1000;
  const endIsWrong = movingTimeMs(run) > durationMs * MAX_MOVING_IN_DURATIONS;
  const intervals = movingIntervals(run, endIsWrong ? durationMs : Infinity);
  return intervals.length > 0 ? intervals[intervals.length - 1].endMs : run.endMs;
}

/** From the start to the last movement, where pauses make that longer than the duration. */
export function elapsedSecOf(run: RunWindow): number | null {
  const elapsedSec = (lastMovementMs(run) - run.startMs) / 1000;
  return elapsedSec >= run.durationSec + MIN_STOPPED_SEC ? elapsedSec : null;
}

/** How far a run's moving time and its duration may differ, and still tell of the same run. */
export const timeToleranceMs = ({ durationSec }: RunWindow): number => Math.max(0.02 * durationSec, 30) * 1000;

export const overlapMs = (a: Interval, b: Interval): number =>
  Math.max(0, Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs));
