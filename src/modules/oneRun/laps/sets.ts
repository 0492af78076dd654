import { isAlikeInDistance, isAlikeInTime, MIN_CONTRAST, MIN_REPS, spanMsOf, type CoveredStretch } from './stretches';

// A watch that follows a programme repeats one time or one distance, with a recovery between. Such steps are a set.

/** Steps that a watch has set are equal to within this, however the runner did. */
export const SAME_STEP_TOLERANCE = 0.02;

type Repeats = (step: CoveredStretch, earlier: CoveredStretch, between: CoveredStretch) => boolean;

const repeatsTime: Repeats = (step, earlier) => isAlikeInTime(step, earlier, SAME_STEP_TOLERANCE);

/** Where the lap between is as long too, they may be rounds of a track, warm-up and all. Then it must be a recovery. */
function repeatsDistance(step: CoveredStretch, earlier: CoveredStretch, between: CoveredStretch): boolean {
  const isAsLong = (other: CoveredStretch) => isAlikeInDistance(step, other, SAME_STEP_TOLERANCE);
  const isRecovery = spanMsOf(between) >= Math.max(spanMsOf(step), spanMsOf(earlier)) * MIN_CONTRAST;
  return isAsLong(earlier) && (isRecovery || !isAsLong(between));
}

/** A step may be in two, by its time and by its distance. The recoveries are sets too. */
export function setsAmong<Step extends CoveredStretch>(steps: readonly Step[]): Step[][] {
  return [repeatsTime, repeatsDistance].flatMap((repeats) => {
    const setAt: Step[][] = [];
    steps.forEach((step, index) => {
      setAt.push(index >= 2 && repeats(step, steps[index - 2], steps[index - 1]) ? setAt[index - 2] : []);
      setAt[index].push(step);
    });
    return [...new Set(setAt)].filter((set) => set.length >= MIN_REPS);
  });
}
