import type { Coverage } from '../../interfaces/coverage';
import type { Fitness, FitnessVerdict } from '../../interfaces/fitness';
import type { Units } from '../../interfaces/settings';
import type { TrendRange } from '../../interfaces/trends';
import { formatSpan } from './dates';
import { formatCount, paceGapMeasure, paceMeasure, qualified, type Measure } from './measures';
import { withinRange } from './trends';

/** "12 s/km faster". */
export const fitnessChange = ({ changeSecPerKm }: FitnessVerdict, units: Units): Measure =>
  qualified(paceGapMeasure(changeSecPerKm, units), changeSecPerKm < 0 ? 'faster' : 'slower');

/** Names both periods. */
export function formatVerdictPeriods({ changeSecPerKm, recent, earlier, warmerC }: FitnessVerdict): string {
  const weather = warmerC === null ? '' : `, when it was much ${warmerC > 0 ? 'cooler' : 'warmer'}`;
  return `in ${formatSpan(recent)} ${changeSecPerKm === 0 ? 'as' : 'than'} in ${formatSpan(earlier)}${weather}`;
}

/** The verdict, or the typical pace and what a verdict still needs. `hasWider` says that a longer range has one. */
export function fitnessHeadline(
  { bpm, trend, verdict, runsNeeded }: Fitness,
  units: Units,
  hasWider: boolean,
): { measure: Measure; note: string } {
  if (verdict) {
    const measure = verdict.changeSecPerKm === 0 ? [{ value: 'About the same' }] : fitnessChange(verdict, units);
    return { measure, note: `at ${bpm} bpm ${formatVerdictPeriods(verdict)}` };
  }
  const more = `${runsNeeded} more steady ${runsNeeded === 1 ? 'run' : 'runs'}`;
  return {
    measure: qualified(paceMeasure(trend.median, units), `at ${bpm}\u00A0bpm`),
    note: `To tell whether you are fitter, it needs ${more}${hasWider ? ', or a longer range' : ''}`,
  };
}

/** Which runs it rests on. `coverage` is that of the range. */
export function formatFitnessSources({ group, trend }: Fitness, coverage: Coverage): string {
  const count = trend.points.length;
  const runs = {
    outdoor: `the steady minutes of ${formatCount(count, 'outdoor run')}`,
    indoor: `the steady minutes of ${formatCount(count, 'treadmill run')}`,
    wholeRuns: `the averages of ${formatCount(count, 'whole run')}`,
  };
  return `From ${runs[group]} ${withinRange(trend.range, coverage)}.`;
}

export function formatNoFitness(range: TrendRange, coverage: Coverage): string {
  if (coverage.isSoFar) return 'None so far.';
  return `It needs runs of 15 minutes or more on level ground, at an even pace and near your usual heart rate. None ${withinRange(range, coverage)} shows that.`;
}
