import { range } from 'ramda';
import type { Bar, Horizon, PastPeriod, Period, PeriodTotals, PeriodUnit, Slot } from '../../../interfaces/analysis';
import type { Day, DayRange, Run } from '../../../interfaces/run';
import {
  addDays,
  addMonths,
  dayNumberOf,
  dayOfNumber,
  daysOfYear,
  lastDayOf,
  monthOf,
  sameDayIn,
  weekStartOf,
  yearOf,
} from '../../basics/calendar/days';
import { isCut, lastComparedDay, LATE_START_DAYS, runsWithin, totalsOf, whyNotCompared } from './totals';

export function periodAround(day: Day, unit: PeriodUnit, firstWeekday: number): DayRange {
  if (unit === 'year') return { from: `${day.slice(0, 4)}-01-01`, to: `${day.slice(0, 4)}-12-31` };
  if (unit === 'month') return { from: `${monthOf(day)}-01`, to: lastDayOf(monthOf(day)) };
  const start = weekStartOf(dayNumberOf(day), firstWeekday);
  return { from: dayOfNumber(start), to: dayOfNumber(start + 6) };
}

/** Every period from the first run's to the last's, or on to `throughDay`. Oldest first, empty ones too. */
export function barsOf(newestFirst: readonly Run[], unit: PeriodUnit, horizon: Horizon, throughDay = ''): Bar[] {
  if (newestFirst.length === 0) return [];
  const bars: { -readonly [Field in keyof Bar]: Bar[Field] }[] = [];
  const extendTo = (day: Day) => {
    while (bars.length === 0 || bars[bars.length - 1].to < day) {
      const next = bars.length === 0 ? horizon.firstDay : addDays(bars[bars.length - 1].to, 1);
      const { from, to } = periodAround(next, unit, horizon.firstWeekday);
      bars.push({ from, to, distanceM: 0, runs: 0, partial: isCut(from, horizon) });
    }
  };
  for (let index = newestFirst.length - 1; index >= 0; index--) {
    const { day, distanceM } = newestFirst[index];
    extendTo(day);
    // Across time zones, a later run can have an earlier day.
    let at = bars.length - 1;
    while (bars[at].from > day) at--;
    bars[at].distanceM += distanceM;
    bars[at].runs++;
  }
  extendTo(throughDay);
  return bars;
}

/** A shorter history has too few months to make a picture. */
const FEW_MONTHS_DAYS = 91;

export function fittingBarUnit(newestFirst: readonly Run[], { firstDay }: Horizon): PeriodUnit {
  const isShort = newestFirst.length > 0 && newestFirst[0].day < addDays(firstDay, FEW_MONTHS_DAYS);
  return isShort ? 'week' : 'month';
}

const totalsWithin = (runs: readonly Run[], days: DayRange): PeriodTotals => ({
  ...totalsOf(runsWithin(runs, days)),
  ...days,
});

const dayBefore = (day: Day, unit: PeriodUnit) =>
  unit === 'week' ? addDays(day, -7) : sameDayIn(addMonths(monthOf(day), unit === 'month' ? -1 : -12), day);

/** The period in progress, against the one before it up to the same day. */
export function periodOf(runs: readonly Run[], unit: PeriodUnit, horizon: Horizon): Period {
  const days = periodAround(horizon.today, unit, horizon.firstWeekday);
  const current = totalsWithin(runs, days);
  const lastDay = lastComparedDay(runs, horizon);
  const from = dayBefore(days.from, unit);
  const to = lastDay < days.from ? addDays(from, -1) : dayBefore(lastDay, unit);
  const whyNot = whyNotCompared({ from, to }, horizon, LATE_START_DAYS[unit]);
  const beganLastYear = unit === 'year' && whyNot?.reason === 'lateStart' && whyNot.startDay < days.from;
  return {
    unit,
    current,
    partial: isCut(days.from, horizon),
    earlier: whyNot ? null : totalsWithin(runs, { from, to }),
    whyNot,
    wholeEarlierM:
      beganLastYear && !isCut(from, horizon) ? totalsWithin(runs, daysOfYear(yearOf(from))).distanceM : null,
  };
}

/** A typical week is the mean of this many. */
export const USUAL_WEEKS = 4;

/** The mean of the four weeks before a week, else the month or year before. Null where that is not whole. */
export function usualBefore(runs: readonly Run[], from: Day, unit: PeriodUnit, horizon: Horizon): number | null {
  const days = {
    from: unit === 'week' ? addDays(from, -7 * USUAL_WEEKS) : dayBefore(from, unit),
    to: addDays(from, -1),
  };
  if (whyNotCompared(days, horizon, LATE_START_DAYS[unit])) return null;
  return totalsOf(runsWithin(runs, days)).distanceM / (unit === 'week' ? USUAL_WEEKS : 1);
}

/** The one before the period in progress. Null if that has a run, or this has none either. */
export function pastPeriodOf(runs: readonly Run[], { unit, current }: Period, horizon: Horizon): PastPeriod | null {
  if (current.runs > 0) return null;
  const days = periodAround(addDays(current.from, -1), unit, horizon.firstWeekday);
  const totals = totalsWithin(runs, days);
  if (totals.runs === 0) return null;
  return { unit, totals, partial: isCut(days.from, horizon), usualM: usualBefore(runs, days.from, unit, horizon) };
}

/** A lighter week is the plan while the runner rests, and any lighter period after a break. It is not held against the usual. */
export function allowingForRest(past: PastPeriod, isResting: boolean, { comeback }: Horizon): PastPeriod {
  const isLighter = past.usualM !== null && past.totals.distanceM < past.usualM;
  return isLighter && (comeback || (isResting && past.unit === 'week')) ? { ...past, usualM: null } : past;
}

function slotRanges({ from, to }: DayRange, unit: PeriodUnit): DayRange[] {
  if (unit === 'year')
    return range(0, 12).map((month) => periodAround(`${addMonths(monthOf(from), month)}-01`, 'month', 0));
  return range(dayNumberOf(from), dayNumberOf(to) + 1)
    .map(dayOfNumber)
    .map((day) => ({ from: day, to: day }));
}

export function slotsOf(runs: readonly Run[], days: DayRange, unit: PeriodUnit, horizon: Horizon): Slot[] {
  const distanceOf = (slot?: DayRange) => (slot ? totalsOf(runsWithin(runs, slot)).distanceM : 0);
  const before = periodAround(addDays(days.from, -1), unit, horizon.firstWeekday);
  // Its locked days would look like rest.
  const behind = isCut(before.from, horizon) ? [] : slotRanges(before, unit);
  return slotRanges(days, unit).map((slot, index) => ({
    ...slot,
    distanceM: distanceOf(slot),
    behindM: distanceOf(behind[index]),
    isLocked: isCut(slot.to, horizon) && distanceOf(slot) === 0,
  }));
}
