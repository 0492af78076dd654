import { range, sum } from 'ramda';
import type { Curve, HeartRateCourse, RunAnalysis } from '../../../interfaces/curve';
import type { Profile, ProfileStep } from '../../../interfaces/details';
import type { Session } from '../../../interfaces/laps';
import type { Interval } from '../../../interfaces/run';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';
import { valuesAt } from '../../basics/maths/valuesAt';
import { distancesAtM, markTimesMs } from '../curve/readCurve';
import { shownHills } from '../hills/hills';
import { gapCapMs } from '../samples/readings';
import { clockRateOf, lastMovementMs, movingMsAt, movingTimeMs, overlapMs } from '../workout/movingTime';
import { isLeftRunning, paceSecPerKm } from '../workout/pace';
import { medianBpms } from './medians';

/** About one for every three points of a phone's width. */
const MOST_STEPS = 100;

/** Over a shorter way, pace is mostly the noise of GPS. */
const MIN_STEP_M = 100;

const MIN_STEP_MS = 15_000;

/** A standstill has no pace. */
const MIN_MOVED_M = 1;

/** Reps are short, so a session gets more steps. */
const MOST_STEPS_OF_A_SESSION = 240;

/** A run whose heights span less is flat. */
const MIN_HEIGHT_SPAN_M = 20;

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

function altitudesAlong(analysis: RunAnalysis, endsMs: readonly number[]): (number | null)[] | null {
  const { hills } = analysis;
  if (!hills) return null;
  const middlesMs = endsMs.map((endMs, index) => (endMs + (endsMs[index - 1] ?? 0)) / 2);
  const altitudesM = valuesAt(hills.timeMs, hills.altitudeM, middlesMs);
  const isFlat = Math.max(...altitudesM) - Math.min(...altitudesM) < MIN_HEIGHT_SPAN_M && !shownHills(analysis);
  const isUnknown = (atMs: number) => hills.gaps.some(({ startMs, endMs }) => atMs > startMs && atMs < endMs);
  return isFlat ? null : altitudesM.map((altitudeM, index) => (isUnknown(middlesMs[index]) ? null : altitudeM));
}

function stepsAlong(analysis: RunAnalysis, curve: Curve | null, endsMs: readonly number[]): ProfileStep[] {
  const bpms = bpmsAlong(analysis.heartRate.course, endsMs);
  const altitudesM = altitudesAlong(analysis, endsMs);
  const endsM = curve && distancesAtM(curve, endsMs);
  function paceOf(index: number): number | null {
    if (!endsM) return null;
    const stretch = { startMs: endsMs[index - 1] ?? 0, endMs: endsMs[index] };
    const spanMs = stretch.endMs - stretch.startMs;
    const isGuess = sum(curve.guesses.map((guess) => overlapMs(guess, stretch))) > spanMs / 2;
    const distanceM = endsM[index] - (endsM[index - 1] ?? 0);
    return isGuess || distanceM < MIN_MOVED_M ? null : paceSecPerKm({ distanceM, durationSec: spanMs / 1000 });
  }
  return endsMs.map((endMs, index) => ({
    endM: endsM && endsM[index],
    endMs,
    paceSecPerKm: paceOf(index),
    bpm: bpms[index],
    altitudeM: altitudesM && altitudesM[index],
  }));
}

function alongDistance(analysis: RunAnalysis, curve: Curve): Profile | null {
  const count = Math.min(MOST_STEPS, Math.floor(curve.distanceM / MIN_STEP_M));
  if (count < 3) return null;
  const steps = stepsAlong(analysis, curve, [
    ...markTimesMs(curve, curve.distanceM / count, count - 1),
    movingTimeMs(analysis.run),
  ]);
  return { axis: 'distance', steps, reps: [], paces: paceSpanOf(steps) };
}

function alongTime(analysis: RunAnalysis, curve: Curve | null, reps: readonly Interval[]): Profile | null {
  const { run, heartRate } = analysis;
  const totalMs = movingMsAt(run, lastMovementMs(run));
  const count = Math.min(curve ? MOST_STEPS_OF_A_SESSION : MOST_STEPS, Math.floor(totalMs / MIN_STEP_MS));
  if (count < 3 || (!curve && !heartRate.course)) return null;
  const steps = stepsAlong(
    analysis,
    curve,
    range(1, count + 1).map((step) => (step * totalMs) / count),
  );
  return { axis: 'time', steps, reps, paces: paceSpanOf(steps) };
}

/** A run along its distance. A session, or a run without a curve, goes along its time. Null where there is nothing to draw. */
export function profileOf(analysis: RunAnalysis, session: Session | null): Profile | null {
  const { run, curve } = analysis;
  if (typeof curve === 'string' || isLeftRunning(run)) return alongTime(analysis, null, []);
  if (session) return alongTime(analysis, curve, session.reps);
  return alongDistance(analysis, curve) ?? alongTime(analysis, null, []);
}

/** A run with a curve along its duration, as a trim needs it. */
export function profileInTime(analysis: RunAnalysis): Profile | null {
  const profile = typeof analysis.curve === 'string' ? null : alongTime(analysis, analysis.curve, []);
  const rate = clockRateOf(analysis.run);
  return profile && { ...profile, steps: profile.steps.map((step) => ({ ...step, endMs: step.endMs * rate })) };
}
