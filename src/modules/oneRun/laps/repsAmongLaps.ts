import { sum } from 'ramda';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';
import { medianInPlace } from '../../basics/maths/median';
import { isAlike, MIN_CONTRAST, MIN_REPS, spanMsOf, type CoveredStretch } from './stretches';

// A lap that is 15 % slower than its neighbour is a recovery, and so is a pause. The work between two recoveries is a
// rep if its pace is nearer the typical rep's than the warm-up's. A tired one counts if it repeats a rep's length.

/** A lap, or several in a row. */
export interface Step extends CoveredStretch {
  readonly levelM: number;
  /** The watch ended it, at its usual length. */
  readonly isAutomatic: boolean;
  readonly endsInPause: boolean;
}

/** Steps that a watch has set are equal to within this, however the runner did. */
const SAME_STEP_TOLERANCE = 0.02;

/** Beside longer reps, a burst of half a minute is a stride or a drill. */
const isBurst = (step: Step) => spanMsOf(step) < 35_000 && step.distanceM < 160;

/** A tired first or last rep is still this much faster than the warm-up. */
const MIN_OVER_EASY = 1.08;

export const levelSpeedOf = (step: Step): number => (step.levelM * 1000) / spanMsOf(step);

const isFasterThan = (step: Step, other: Step) => levelSpeedOf(step) >= levelSpeedOf(other) * MIN_CONTRAST;

export const joinSteps = (steps: readonly Step[]): Step => ({
  ...steps[steps.length - 1],
  startMs: steps[0].startMs,
  distanceM: sum(steps.map(({ distanceM }) => distanceM)),
  levelM: sum(steps.map(({ levelM }) => levelM)),
});

/** Without the cuts that the watch made in the middle of a step. */
function withoutAutomaticCuts(laps: readonly Step[]): Step[] {
  const goesOn = (lap: Step, next: Step) =>
    lap.isAutomatic && !lap.endsInPause && !isFasterThan(lap, next) && !isFasterThan(next, lap);
  return runsOf(laps, goesOn).map(joinSteps);
}

function runsOf(steps: readonly Step[], goesOn: (step: Step, next: Step) => boolean): Step[][] {
  const runs: Step[][] = [];
  steps.forEach((step, index) => {
    if (index > 0 && goesOn(steps[index - 1], step)) runs[runs.length - 1].push(step);
    else runs.push([step]);
  });
  return runs;
}

function repsAmong(steps: readonly Step[], mayBeRep: (step: Step) => boolean): Step[] {
  const [first, last] = [steps[0], steps[steps.length - 1]];
  const endingAt = new Map(steps.map((step) => [step.endMs, step]));
  const startingAt = new Map(steps.map((step) => [step.startMs, step]));
  const besides = (step: Step) => [endingAt.get(step.startMs) ?? [], startingAt.get(step.endMs) ?? []].flat();
  const standsOut = (step: Step) =>
    step.endsInPause ||
    endingAt.get(step.startMs)?.endsInPause ||
    besides(step).some((other) => isFasterThan(step, other));
  const isInner = ({ startMs, endMs }: Step) => startMs > first.startMs && endMs < last.endMs;

  const work = steps.filter((step) => mayBeRep(step) && !besides(step).some((other) => isFasterThan(other, step)));
  const inRows = (some: readonly Step[]) =>
    runsOf(some, (step, next) => step.endMs === next.startMs && !step.endsInPause);
  const inner = inRows(work).map(joinSteps).filter(isInner).filter(standsOut);
  if (inner.length === 0) return [];

  const typical = medianInPlace(inner.map(levelSpeedOf));
  const easy = Math.min(levelSpeedOf(spanMsOf(last) > spanMsOf(first) ? last : first), typical / MIN_CONTRAST);
  const halfway = 2 / (1 / typical + 1 / easy);
  // A brisk warm-up or cool-down is no rep if it is longer than they are.
  const longestM = Math.max(...inner.map(({ distanceM }) => distanceM)) * (1 + SAME_STEP_TOLERANCE);
  const fresh = inRows(work.filter((step) => levelSpeedOf(step) >= halfway))
    .map((row) => (joinSteps(row).distanceM > longestM ? row.filter(isInner) : row))
    .filter((row) => row.length > 0)
    .map(joinSteps)
    .filter(standsOut);

  const startsMs = fresh.map(({ startMs }) => startMs);
  const tired = work.filter((step) => {
    const next = firstAtLeast(startsMs, step.endMs, 0);
    const around = fresh.slice(Math.max(0, next - 1), next + 1);
    if (!standsOut(step) || (next > 0 && fresh[next - 1].endMs > step.startMs)) return false;
    const isRunning = levelSpeedOf(step) >= Math.min(easy * MIN_OVER_EASY, typical / MIN_CONTRAST);
    return (around.length === 2 || isRunning) && around.some((rep) => isAlike(step, rep, SAME_STEP_TOLERANCE));
  });
  return [...fresh, ...tired].sort((a, b) => a.startMs - b.startMs);
}

/** `laps` follow one another without a gap. Empty where most of them begin at an automatic cut, as in a race. */
export function repsAmongLaps(laps: readonly Step[]): Step[] {
  const steps = withoutAutomaticCuts(laps);
  const long = repsAmong(steps, (step) => !isBurst(step));
  const reps = long.length >= MIN_REPS ? long : repsAmong(steps, () => true);
  const automaticCutsMs = new Set(laps.filter((lap) => lap.isAutomatic && !lap.endsInPause).map(({ endMs }) => endMs));
  return reps.filter(({ startMs }) => automaticCutsMs.has(startMs)).length * 2 < reps.length ? reps : [];
}
