import type { Parsed, Problem } from '../../../interfaces/problems';
import type { Race, RaceDraft } from '../../../interfaces/race';
import type { Day } from '../../../interfaces/run';
import type { Units } from '../../../interfaces/settings';
import { addDays, addMonths, isDay, monthOf, sameDayIn } from '../../basics/calendar/days';
import { parseName } from '../../basics/input/names';
import { parseRunTime } from '../../basics/input/numbers';
import { formatClock } from '../../format/measures';
import { distanceText } from '../../format/typedDistance';
import { bestDistanceNear } from '../../oneRun/corrections/official';
import { beatsWorldBest } from '../../oneRun/efforts/efforts';
import { isTooFast } from '../../oneRun/workout/pace';
import { parseDistanceM } from '../input/parseDistance';

const DISTANCE_M = { leastM: 1000, mostM: 1_000_000 };
const MOST_MONTHS = 24;
/** Slower than this, "3:30" was not meant as hours and minutes. */
const SLOWEST_SEC_PER_M = 0.9;
/** Where the date picker starts for a new race. */
const SUGGESTED_DAYS = 84;
export const USUAL_DISTANCES = ['5k', '10k', 'half', 'full'] as const;

export const raceDraftOf = (race: Race | null, today: Day, units: Units): RaceDraft => ({
  day: race?.day ?? addDays(today, SUGGESTED_DAYS),
  distance: distanceText(race?.distanceM ?? null, units),
  name: race?.name ?? '',
  goal: race?.goalSec ? formatClock(race.goalSec) : '',
});

function whyNotDay(day: Day, saved: Race | null, today: Day): Problem | undefined {
  if (!isDay(day)) return { cause: 'noDate' };
  if (day < today && day !== saved?.day) return { cause: 'pastDay' };
  return day > sameDayIn(addMonths(monthOf(today), MOST_MONTHS), today) ? { cause: 'farDay' } : undefined;
}

function parseRaceDistance(typed: string, saved: Race | null, units: Units): Parsed<number> {
  const { value, error } = parseDistanceM(typed, saved?.distanceM ?? null, units, true);
  if (error !== undefined && error.cause !== 'tooFar') return { error };
  if (!value || value < DISTANCE_M.leastM || value > DISTANCE_M.mostM)
    return { error: { cause: 'raceDistance', ...DISTANCE_M } };
  return { value: bestDistanceNear(value)?.distanceM ?? value };
}

function parseGoal(typed: string, distanceM: number): Parsed<number | null> {
  const isPossible = (durationSec: number) =>
    !isTooFast({ distanceM, durationSec }) && !beatsWorldBest({ distanceM, durationSec });
  const goal = parseRunTime(typed, (sec) => isPossible(sec) && sec <= distanceM * SLOWEST_SEC_PER_M);
  return typeof goal.value === 'number' && !isPossible(goal.value) ? { error: { cause: 'beatsWorldBest' } } : goal;
}

export function parseRace(draft: RaceDraft, saved: Race | null, today: Day, units: Units) {
  const distance = parseRaceDistance(draft.distance, saved, units);
  const name: Parsed<string> = draft.name.trim() === '' ? { value: '' } : parseName(draft.name);
  const goal = parseGoal(draft.goal, distance.value ?? 0);
  const errors = {
    day: whyNotDay(draft.day, saved, today),
    distance: distance.error,
    name: name.error,
    goal: goal.error,
  };
  if (errors.day || distance.error || name.error || goal.error) return { race: null, errors };
  const isSame = saved?.day === draft.day && saved.distanceM === distance.value;
  const race: Race = {
    day: draft.day,
    distanceM: distance.value,
    name: name.value,
    goalSec: goal.value,
    earlierRunId: saved?.earlierRunId ?? null,
    isMarked: isSame && saved.isMarked,
  };
  return { race, errors };
}
