import { mean } from 'ramda';
import type { Bar } from '../../../interfaces/analysis';
import type { Frequency } from '../../../interfaces/habits';
import type { Day } from '../../../interfaces/run';

/** `weeks` are oldest first, and reach today. */
export function frequencyOf(weeks: readonly Bar[], today: Day): Frequency {
  let streakWeeks = 0;
  let longestStreakWeeks = 0;
  for (const { runs, to } of weeks) {
    // The week in progress cannot break a streak.
    streakWeeks = runs > 0 ? streakWeeks + 1 : to >= today ? streakWeeks : 0;
    longestStreakWeeks = Math.max(longestStreakWeeks, streakWeeks);
  }
  const whole = weeks.filter(({ partial, to }) => !partial && to < today);
  return {
    runsPerWeek: whole.length > 0 ? mean(whole.map(({ runs }) => runs)) : null,
    streakWeeks,
    longestStreakWeeks,
  };
}
