import { sum } from 'ramda';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';
import { medianInPlace } from '../../basics/maths/median';
import { SAME_STEP_TOLERANCE, setsAmong } from './sets';
import { MIN_CONTRAST, MIN_REPS, spanMsOf, type CoveredStretch } from './stretches';

// A lap that is 15 % slower than its neighbour is a recovery, and so is a pause. The work between two recoveries is a
// rep if its pace is nearer the typical rep's than the warm-up's. The steps of a set go as most of them do.

/** A lap, or several in a row. */
export interface Step extends CoveredStretch {
  readonly levelM: number;
  /** The watch ended it, at its usual length. */
  readonly isAutomatic: boolean;
  readonly endsInPause: boolean;
}

/** Beside longer reps, a burst of half a minute is a stride or a drill. */
const isBurst = (step: Step) => spanMsOf(step) < 35_000 && step.distanceM < 160;

/** A first or last step is no rep if it is far shorter than the rep beside it, or this much slower than its set. */
const EDGE = { leastShare: 0.5, slower: 1.2 };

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

const goesOnInto = (step: Step, next: Step) => step.endMs === next.startMs && !step.endsInPause;

function runsOf(steps: readonly Step[], goesOn: (step: Step, next: Step) => boolean): Step[][] {
  const runs: Step[][] = [];
  steps.forEach((step, index) => {
    if (index > 0 && goesOn(steps[index - 1], step)) runs[runs.length - 1].push(step);
    else runs.push([step]);
  });
  return runs;
}

/** By their pace alone. */
function fastAmong(steps: readonly Step[], mayBeRep: (step: Step) => boolean): Step[] {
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
  const inRows = (some: readonly Step[]) => runsOf(some, goesOnInto);
  const inner = inRows(work).map(joinSteps).filter(isInner).filter(standsOut);
  if (inner.length === 0) return [];

  const typical = medianInPlace(inner.map(levelSpeedOf));
  const easy = Math.min(levelSpeedOf(spanMsOf(last) > spanMsOf(first) ? last : first), typical / MIN_CONTRAST);
  const halfway = 2 / (1 / typical + 1 / easy);
  const fresh = work.filter((step) => levelSpeedOf(step) >= halfway);
  const reps = inRows(fresh.filter(isInner)).map(joinSteps).filter(standsOut);
  if (reps.length === 0) return [];

  const longest = (lengthOf: (step: Step) => number) => Math.max(...reps.map(lengthOf)) * (1 + SAME_STEP_TOLERANCE);
  // A brisk warm-up or cool-down is longer than the reps, and a rep that was cut short is not.
  const isRep = (edge: Step, rep: Step) =>
    fresh.includes(edge) &&
    standsOut(edge) &&
    spanMsOf(edge) > spanMsOf(rep) * EDGE.leastShare &&
    (spanMsOf(edge) <= longest(spanMsOf) || edge.distanceM <= longest(({ distanceM }) => distanceM));
  const [firstRep, lastRep] = [reps[0], reps[reps.length - 1]];
  return [
    ...(isRep(first, firstRep) && !goesOnInto(first, firstRep) ? [first] : []),
    ...reps,
    ...(isRep(last, lastRep) && !goesOnInto(lastRep, last) ? [last] : []),
  ];
}

/** The steps of a set are reps together or not at all, however fast each was. */
function bySets(fast: readonly Step[], steps: readonly Step[]): Step[] {
  const fastEnds = new Map(fast.map(({ startMs, endMs }) => [startMs, endMs]));
  const isFast = ({ startMs, endMs }: Step) => fastEnds.get(startMs) === endMs;
  function repsOf(set: readonly Step[]): Step[] {
    if (set.filter(isFast).length * 2 < set.length) return [];
    const leastSpeed = medianInPlace(set.map(levelSpeedOf)) / EDGE.slower;
    return set.filter((step) => (step !== steps[0] && step !== steps.at(-1)) || levelSpeedOf(step) >= leastSpeed);
  }
  const sets = setsAmong(steps);
  const reps = new Set(sets.flatMap(repsOf));
  const inSets = new Set(sets.flat());
  const startsMs = steps.map(({ startMs }) => startMs);
  function isOutsideSets({ startMs, endMs }: Step): boolean {
    const own = steps.slice(firstAtLeast(startsMs, startMs, 0), firstAtLeast(startsMs, endMs, 0));
    return own.length === 1 ? !inSets.has(own[0]) : !own.some((step) => reps.has(step));
  }
  // In a ladder only the recoveries repeat, and they tell a tired rep.
  const isTired = (step: Step, index: number) =>
    !isFast(step) &&
    !inSets.has(step) &&
    step.startMs > fast[0]?.startMs &&
    step.endMs < fast[fast.length - 1].endMs &&
    [steps[index - 1], steps[index + 1]].every((other) => inSets.has(other) && isFasterThan(step, other));
  return [...reps, ...fast.filter(isOutsideSets), ...steps.filter(isTired)].sort((a, b) => a.startMs - b.startMs);
}

/** `laps` follow one another without a gap. Empty where most of them begin at an automatic cut, as in a race. */
export function repsAmongLaps(laps: readonly Step[]): Step[] {
  const steps = withoutAutomaticCuts(laps);
  const repsAmong = (mayBeRep: (step: Step) => boolean) => bySets(fastAmong(steps, mayBeRep), steps);
  const long = repsAmong((step) => !isBurst(step));
  const reps = long.length >= MIN_REPS ? long : repsAmong(() => true);
  const automaticCutsMs = new Set(laps.filter((lap) => lap.isAutomatic && !lap.endsInPause).map(({ endMs }) => endMs));
  return reps.filter(({ startMs }) => automaticCutsMs.has(startMs)).length * 2 < reps.length ? reps : [];
}
