import { mean } from 'ramda';
import type { Bar, Horizon } from '../../../interfaces/analysis';
import type { Frequency } from '../../../interfaces/habits';
import { addDays } from '../../basics/calendar/days';
import { isCut } from '../volume/totals';

/** `weeks` are oldest first, and reach today. */
export function frequencyOf(weeks: readonly Bar[], horizon: Horizon): Frequency {
  const { today } = horizon;
  let streakWeeks = 0;
  let longestStreakWeeks = 0;
  for (const { runs, to } of weeks) {
    // The week in progress cannot break a streak.
    streakWeeks = runs > 0 ? streakWeeks + 1 : to >= today ? streakWeeks : 0;
    longestStreakWeeks = Math.max(longestStreakWeeks, streakWeeks);
  }
  const countedWeeks = weeks.filter(({ runs, to }) => runs > 0 || to < today).length;
  const whole = weeks.filter(({ partial, to }) => !partial && to < today);
  return {
    runsPerWeek: whole.length > 0 ? mean(whole.map(({ runs }) => runs)) : null,
    streakWeeks,
    isStreakCut: streakWeeks > 0 && streakWeeks === countedWeeks && isCut(addDays(weeks[0].from, -7), horizon),
    longestStreakWeeks,
  };
}
