import { makeAutoObservable } from 'mobx';
import { clamp } from 'ramda';
import type { Bar } from '../../interfaces/analysis';
import type { BusiestHour, CalendarYear, Frequency, UsualTimes } from '../../interfaces/habits';
import { yearOf } from '../../modules/basics/calendar/days';
import { calendarYear, usualDayM } from '../../modules/manyRuns/habits/calendarYear';
import { frequencyOf } from '../../modules/manyRuns/habits/frequency';
import { busiestHour, usualTimes, weekdayHours } from '../../modules/manyRuns/habits/weekdayHours';
import { barsOf } from '../../modules/manyRuns/volume/periods';
import type { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';

export class HabitsStore {
  private chosenYear: number | null = null;

  constructor(private readonly runs: RunsStore) {
    makeAutoObservable<this, 'runs'>(this, {
      runs: false,
      calendar: cached,
      usualDayM: cached,
      weekdayHours: cached,
      weeks: cached,
    });
  }

  get years(): { readonly first: number; readonly last: number } {
    const { horizon, visible } = this.runs;
    return { first: yearOf(horizon.startDay), last: Math.max(yearOf(horizon.today), yearOf(visible[0]?.day ?? '0')) };
  }

  /** Of the chosen year, at first that of the latest run. */
  get calendar(): CalendarYear {
    const { visible, horizon } = this.runs;
    const year = clamp(this.years.first, this.years.last, this.chosenYear ?? yearOf(visible[0]?.day ?? horizon.today));
    return calendarYear(this.runs, year);
  }

  get usualDayM(): number {
    return usualDayM(this.runs.visible);
  }

  get weekdayHours(): number[][] {
    return weekdayHours(this.runs.visible);
  }

  get busiestHour(): BusiestHour {
    return busiestHour(this.weekdayHours);
  }

  get usualTimes(): UsualTimes {
    return usualTimes(this.weekdayHours);
  }

  /** From the first run's week to this one. */
  get weeks(): Bar[] {
    const { visible, horizon } = this.runs;
    return barsOf(visible, 'week', horizon, horizon.today);
  }

  get frequency(): Frequency {
    return frequencyOf(this.weeks, this.runs.horizon);
  }

  setYear(year: number): void {
    this.chosenYear = year;
  }
}
