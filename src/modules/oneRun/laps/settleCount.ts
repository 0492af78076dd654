import { medianInPlace } from '../../basics/maths/median';
import { recoveriesOf, restSpeedOf, stretchOf, type Cells } from './cells';
import { MIN_CONTRAST, MIN_REPS, spanMsOf, speedOf, type CoveredStretch } from './stretches';

/** On a scale from the easy running, 0, to the reps, 1: from here a stretch is a rep, and up to there it is none. */
const SURELY_A_REP = 0.7;
const SURELY_NO_REP = 0.4;

/** The run's start or end may cut a rep down to this share. */
const MIN_REP_SHARE = 0.4;

/**
 * A chain often misses its first or last rep, which runs into the warm-up or cool-down, or takes the cool-down for one.
 * So its rhythm is followed outwards from the middle. Empty where that leaves the count in doubt.
 */
export function settleCount(chain: readonly CoveredStretch[], cells: Cells): CoveredStretch[] {
  const recoveries = recoveriesOf(chain, cells);
  const [repMs, recoveryMs] = [chain, recoveries].map((stretches) => medianInPlace(stretches.map(spanMsOf)));
  const repSpeed = medianInPlace(chain.map((rep) => speedOf([rep])));
  const easySpeed = Math.max(speedOf(recoveries), restSpeedOf(chain, cells) ?? 0);
  const levelOf = (stretch: CoveredStretch) => (speedOf([stretch]) - easySpeed) / (repSpeed - easySpeed);
  const isRecovery = (stretch: CoveredStretch) =>
    speedOf([stretch]) * MIN_CONTRAST <= repSpeed && levelOf(stretch) <= SURELY_NO_REP;

  /** The recovery and the rep that the rhythm puts before this rep, or after it. */
  function beyond({ startMs, endMs }: CoveredStretch, isLater: boolean) {
    const [gapFromMs, repFromMs] = isLater
      ? [endMs, endMs + recoveryMs]
      : [startMs - recoveryMs, startMs - recoveryMs - repMs];
    return {
      gap: stretchOf(cells, gapFromMs, gapFromMs + recoveryMs),
      rep: stretchOf(cells, repFromMs, repFromMs + repMs),
    };
  }
  const repLevelOf = (rep: CoveredStretch) => (spanMsOf(rep) < repMs * MIN_REP_SHARE ? 0 : levelOf(rep));

  const reps = [...chain];
  for (const isLater of [false, true]) {
    const outermost = () => reps[isLater ? reps.length - 1 : 0];
    if (levelOf(outermost()) <= SURELY_NO_REP) reps.splice(isLater ? -1 : 0, 1);
    else if (levelOf(outermost()) < SURELY_A_REP) return [];
    let next = beyond(outermost(), isLater);
    for (; repLevelOf(next.rep) > SURELY_NO_REP; next = beyond(next.rep, isLater)) {
      if (repLevelOf(next.rep) < SURELY_A_REP || !isRecovery(next.gap)) return [];
      reps.splice(isLater ? reps.length : 0, 0, next.rep);
    }
    // One rep may have failed, with more beyond it.
    if (repLevelOf(beyond(next.rep, isLater).rep) >= SURELY_A_REP) return [];
  }
  return reps.length >= MIN_REPS ? reps : [];
}
