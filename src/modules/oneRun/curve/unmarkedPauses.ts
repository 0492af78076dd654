import { partition, sortBy, sum } from 'ramda';
import type { RunSpan } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import type { Interval, RunWindow } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';
import { movingIntervals, movingTimeMs, overlapMs } from '../workout/movingTime';
import { unite } from '../workout/pauses';
import { peakFrom } from './jumps';
import { STANDSTILL_M_PER_MS } from './limits';
import { trackSteps } from './steps';

/** Less is the moment that it takes to start or stop a watch. */
const MIN_PAUSE_MS = 10_000;

/** A gap that is this much longer than the time to explain is still taken for that pause. */
const EXCESS_SHARE = 0.1;

/** A long step at under this share of the run's speed is a wait, and the drift of GPS during it. */
const IDLE_SHARE = 0.2;

interface Gap extends Interval {
  /** The runner seems to have gone on through it. */
  readonly isDoubtful: boolean;
}

const lengthOf = ({ startMs, endMs }: Interval) => endMs - startMs;

/** The distance of the steps that start within a stretch of time. */
function distanceWithin({ startMs, value }: Series, stretch: Interval): number {
  let distanceM = 0;
  for (let index = firstAtLeast(startMs, stretch.startMs, 0); startMs[index] < stretch.endMs; index++)
    distanceM += value[index];
  return distanceM;
}

/** The stretches outside the known pauses in which nothing was written, or no distance. */
function gapsIn(steps: Series, run: RunSpan, track: Series): Gap[] {
  const { startMs, endMs, value } = steps;
  const count = value.length;
  const speed = run.distanceM / (run.durationSec * 1000);
  const moving = movingIntervals(run);
  const gaps: Gap[] = [];
  for (let index = 0, reachedMs = run.startMs, stillM = 0; index <= count; index++) {
    const spanMs = endMs[index] - startMs[index];
    if (value[index] <= spanMs * (spanMs > MIN_PAUSE_MS ? speed * IDLE_SHARE : STANDSTILL_M_PER_MS)) {
      stillM += value[index];
      continue;
    }
    const nextMs = startMs[index] ?? run.endMs;
    // A sample that spans the pause keeps the time that its few metres took.
    const gap = { startMs: reachedMs, endMs: nextMs - Math.round(stillM / speed) };
    if (lengthOf(gap) > MIN_PAUSE_MS) {
      const catchUpM = peakFrom(steps, index).gainM;
      const trackM = steps === track ? 0 : distanceWithin(track, gap);
      const isDoubtful = Math.max(catchUpM, trackM) > (lengthOf(gap) * speed) / 2;
      for (const part of moving.filter((each) => overlapMs(each, gap) > MIN_PAUSE_MS)) {
        gaps.push({ startMs: Math.max(part.startMs, gap.startMs), endMs: Math.min(part.endMs, gap.endMs), isDoubtful });
      }
    }
    reachedMs = Math.max(reachedMs, endMs[index]);
    stillM = 0;
  }
  return gaps;
}

/** A step that is this many times as long as the mean has a gap in it. */
const LONG_STEP = 5;

/** Where the watch wrote nothing for a while, and then a point or a sample from further on. */
function longStepsIn({ startMs, endMs }: Series, run: RunWindow): Interval[] {
  const leastMs = Math.max(MIN_PAUSE_MS, (LONG_STEP * movingTimeMs(run)) / startMs.length);
  const long: Interval[] = [];
  for (let index = 0; index < startMs.length; index++)
    if (endMs[index] - startMs[index] > leastMs) long.push({ startMs: startMs[index], endMs: endMs[index] });
  return long.filter((step) => step.startMs >= run.startMs && step.endMs <= run.endMs);
}

const slackMs = (unexplainedMs: number) => unexplainedMs * EXCESS_SHARE + MIN_PAUSE_MS;

/** Picks gaps until they add up to the unexplained time, the best fitting first. The last may be only a part of its gap. */
function pausesAmong(gaps: readonly Interval[], unexplainedMs: number): Interval[] {
  const rest = sortBy(lengthOf, gaps);
  const lengthsMs = rest.map(lengthOf);
  const pauses: Interval[] = [];
  for (let leftMs = unexplainedMs; leftMs >= MIN_PAUSE_MS && rest.length > 0;) {
    const longer = firstAtLeast(lengthsMs, leftMs, 0);
    const excessMs = (lengthsMs[longer] ?? Infinity) - leftMs;
    const takesLonger = longer === 0 || excessMs <= Math.min(leftMs - lengthsMs[longer - 1], slackMs(leftMs));
    const index = takesLonger ? longer : longer - 1;
    const [{ endMs }] = rest.splice(index, 1);
    const pauseMs = Math.min(leftMs, ...lengthsMs.splice(index, 1));
    pauses.push({ startMs: endMs - pauseMs, endMs });
    leftMs -= pauseMs;
  }
  return pauses;
}

/** The recording's moving clock: where its events leave time unexplained, gaps in its samples or track are pauses too. */
export function withUnmarkedPauses(run: RunSpan, { distance, track }: StoredDetail): RunSpan {
  const unexplainedMs = Math.round(movingTimeMs(run) - run.durationSec * 1000);
  if (unexplainedMs < MIN_PAUSE_MS) return run;
  const ofTrack = trackSteps(track, run);
  let best: Interval[] = [];
  const leftBy = (pauses: readonly Interval[]) => unexplainedMs - sum(pauses.map(lengthOf));
  for (const steps of [distance, ofTrack].filter(({ value }) => value.length > 1)) {
    const gaps = gapsIn(steps, run, ofTrack);
    const [doubtful, clear] = partition(({ isDoubtful }) => isDoubtful, gaps);
    const pauses = pausesAmong(clear, unexplainedMs);
    // A tunnel looks the same, so such a step is a pause only if all of it is needed.
    const walked = longStepsIn(steps, run).filter(
      (step) =>
        lengthOf(step) <= leftBy(pauses) + slackMs(leftBy(pauses)) &&
        ![...gaps, ...run.pauses].some((gap) => overlapMs(gap, step) > 0),
    );
    pauses.push(...pausesAmong(walked, leftBy(pauses)));
    pauses.push(...pausesAmong(doubtful, leftBy(pauses)));
    if (leftBy(pauses) < leftBy(best) - MIN_PAUSE_MS / 2) best = pauses;
  }
  return best.length === 0 ? run : { ...run, pauses: unite([...run.pauses, ...best]) };
}
