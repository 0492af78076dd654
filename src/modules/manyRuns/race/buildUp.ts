import { mean, range } from 'ramda';
import type { Horizon } from '../../../interfaces/analysis';
import type { BuildUp, BuildUpWeek, RaceProgress } from '../../../interfaces/race';
import type { Day, Run } from '../../../interfaces/run';
import { dayNumberOf, dayOfNumber, weekStartOf } from '../../basics/calendar/days';
import { isCut, LATE_START_DAYS, longestOf, runsWithin, totalsOf, whyNotCompared } from '../volume/totals';

const BUILD_UP_WEEKS = 16;
const STAGE_WEEKS = 4;

/** From here on, a countdown is in days. */
const NEAR_DAYS = 14;

interface History {
  /** Newest first. */
  readonly visible: readonly Run[];
  readonly inRecords: readonly Run[];
  readonly horizon: Horizon;
}

const raceWeekOf = (day: Day, { firstWeekday }: Horizon) => weekStartOf(dayNumberOf(day), firstWeekday);

function weekFrom(start: number, { visible, horizon }: History): BuildUpWeek {
  const days = { from: dayOfNumber(start), to: dayOfNumber(start + 6) };
  const isKnown = whyNotCompared(days, horizon, LATE_START_DAYS.week) === null;
  const { distanceM, runs: count } = totalsOf(runsWithin(visible, days));
  return { ...days, distanceM, runs: count, partial: isCut(days.from, horizon), isKnown };
}

function trainingOf(weeks: readonly BuildUpWeek[]): BuildUp['training'] {
  const known = weeks.slice(0, -1).filter(({ isKnown }) => isKnown);
  const distancesM = known.map((week) => week.distanceM);
  return known.length > 0 ? { weeks: known.length, meanM: mean(distancesM), biggestM: Math.max(...distancesM) } : null;
}

/** The build-up to a race, as it stood on a day. */
export function buildUpOf(raceDay: Day, asOf: number, history: History): BuildUp {
  const { inRecords, horizon } = history;
  const weeksBefore = (start: number, count: number) =>
    range(-count, 0).map((back) => weekFrom(start + 7 * back, history));
  const weeks = weeksBefore(raceWeekOf(raceDay, horizon) + 7, BUILD_UP_WEEKS);
  const lately = weeksBefore(weekStartOf(asOf, horizon.firstWeekday), STAGE_WEEKS).filter(({ isKnown }) => isKnown);
  const soFar = { from: weeks[0].from, to: dayOfNumber(Math.min(asOf, dayNumberOf(raceDay) - 1)) };
  return {
    weeks,
    training: trainingOf(weeks),
    weeklyM: lately.length > 0 ? mean(lately.map((week) => week.distanceM)) : null,
    longest: longestOf(runsWithin(inRecords, soFar)),
  };
}

/** Race week lines up with race week. An earlier stage with a locked or missing week is not compared. */
function earlierBuildUp(run: Run, shiftDays: number, history: History) {
  const { horizon } = history;
  const asOf = dayNumberOf(horizon.today) - shiftDays;
  const { weeks, training, weeklyM, longest } = buildUpOf(run.day, asOf, history);
  const firstOfStage = weekFrom(weekStartOf(asOf, horizon.firstWeekday) - 7 * STAGE_WEEKS, history);
  return {
    run,
    weeks,
    training,
    weeklyM: firstOfStage.isKnown && weeklyM ? weeklyM : null,
    longest: weeks[0].isKnown ? longest : null,
  };
}

export function raceProgressOf(raceDay: Day, earlier: Run | null, history: History): RaceProgress {
  const { horizon } = history;
  const raceWeek = raceWeekOf(raceDay, horizon);
  const daysToGo = dayNumberOf(raceDay) - dayNumberOf(horizon.today);
  return {
    ...buildUpOf(raceDay, dayNumberOf(horizon.today), history),
    weeksToGo: (raceWeek - raceWeekOf(horizon.today, horizon)) / 7,
    daysToGo,
    isNear: daysToGo < NEAR_DAYS,
    earlier: earlier && earlierBuildUp(earlier, raceWeek - raceWeekOf(earlier.day, horizon), history),
  };
}
