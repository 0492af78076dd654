import { range, sum } from 'ramda';
import type { Curve, HeartRateCourse, RunAnalysis } from '../../../interfaces/curve';
import type { Profile, ProfileStep } from '../../../interfaces/details';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';
import { markTimesMs } from '../curve/readCurve';
import { gapCapMs } from '../samples/readings';
import { lastMovementMs, movingMsAt, movingTimeMs, overlapMs } from '../workout/movingTime';
import { isLeftRunning, paceSecPerKm } from '../workout/pace';
import { medianBpms } from './medians';

/** About one for every three points of a phone's width. */
const MOST_STEPS = 100;

/** Over a shorter way, pace is mostly the noise of GPS. */
const MIN_STEP_M = 100;

const MIN_STEP_MS = 15_000;

/** The scale of paces reaches this far past that of the slowest tenth of the steps. */
const SLOW_MARGIN = 1.5;

/** Each step's median. A step between two readings of a source that writes less often has the one that still holds. */
function bpmsAlong(course: HeartRateCourse | null, endsMs: readonly number[]): (number | null)[] {
  if (!course) return endsMs.map(() => null);
  const { moving } = course;
  const capMs = gapCapMs(moving);
  return medianBpms(moving, endsMs).map((median, index) => {
    if (median !== null) return median;
    const startMs = endsMs[index - 1] ?? 0;
    const before = firstAtLeast(moving.startMs, startMs, 0) - 1;
    return before >= 0 && startMs < moving.endMs[before] + capMs ? Math.round(moving.value[before]) : null;
  });
}

function paceSpanOf(steps: readonly ProfileStep[]): Profile['paces'] {
  const paces = steps.flatMap((step) => step.paceSecPerKm ?? []).sort((a, b) => a - b);
  if (paces.length === 0) return null;
  const limit = paces[Math.floor((paces.length - 1) * 0.9)] * SLOW_MARGIN;
  return { fastestSecPerKm: paces[0], slowestSecPerKm: Math.max(...paces.filter((pace) => pace <= limit)) };
}

function alongDistance({ run, heartRate }: RunAnalysis, curve: Curve): Profile | null {
  const count = Math.min(MOST_STEPS, Math.floor(curve.distanceM / MIN_STEP_M));
  if (count < 3) return null;
  const stepM = curve.distanceM / count;
  const endsMs = [...markTimesMs(curve, stepM, count - 1), movingTimeMs(run)];
  const bpms = bpmsAlong(heartRate.course, endsMs);
  const steps = endsMs.map((endMs, index) => {
    const stretch = { startMs: endsMs[index - 1] ?? 0, endMs };
    const spanMs = endMs - stretch.startMs;
    const isGuess = sum(curve.guesses.map((guess) => overlapMs(guess, stretch))) > spanMs / 2;
    const pace = isGuess ? null : paceSecPerKm({ distanceM: stepM, durationSec: spanMs / 1000 });
    return { endM: (index + 1) * stepM, endMs, paceSecPerKm: pace, bpm: bpms[index] };
  });
  return { axis: 'distance', steps, paces: paceSpanOf(steps) };
}

function alongTime({ run, heartRate: { course } }: RunAnalysis): Profile | null {
  if (!course) return null;
  const totalMs = movingMsAt(run, lastMovementMs(run));
  const count = Math.min(MOST_STEPS, Math.floor(totalMs / MIN_STEP_MS));
  if (count < 3) return null;
  const endsMs = range(1, count + 1).map((step) => (step * totalMs) / count);
  const bpms = bpmsAlong(course, endsMs);
  const steps = endsMs.map((endMs, index) => ({ endM: null, endMs, paceSecPerKm: null, bpm: bpms[index] }));
  return { axis: 'time', steps, paces: null };
}

/** Pace and heart rate along the distance; without a curve, heart rate along the time. Null for a run that has neither. */
export function profileOf(analysis: RunAnalysis): Profile | null {
  const { run, curve } = analysis;
  return (
    (typeof curve === 'string' || isLeftRunning(run) ? null : alongDistance(analysis, curve)) ?? alongTime(analysis)
  );
}
