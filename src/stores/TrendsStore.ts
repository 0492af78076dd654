import { computed, makeAutoObservable, type IComputedValue } from 'mobx';
import { mapObjIndexed } from 'ramda';
import type { Day } from '../interfaces/run';
import type { Trend, TrendPoint, TrendRange } from '../interfaces/trends';
import { rangeStart, shortestFilledRange } from '../modules/manyRuns/trends/ranges';
import { trendOf } from '../modules/manyRuns/trends/trend';
import type { CalendarStore } from './CalendarStore';

const keep = <T>(compute: () => T) => computed(compute, { keepAlive: true });

/** The charts of one tab, which share a range. */
export class TrendsStore<Name extends string> {
  private chosen: TrendRange | null = null;
  private readonly series: Record<Name, IComputedValue<readonly TrendPoint[]>>;
  private readonly trends: Record<Name, IComputedValue<Trend | null>>;

  constructor(
    private readonly calendar: CalendarStore,
    pointsOf: Record<Name, () => readonly TrendPoint[]>,
  ) {
    makeAutoObservable<this, 'calendar' | 'series' | 'trends'>(this, { calendar: false, series: false, trends: false });
    this.series = mapObjIndexed(keep, pointsOf);
    this.trends = mapObjIndexed((points) => keep(() => trendOf(points.get(), this.range, calendar.today)), this.series);
  }

  /** Until the runner chooses one, a range in which no chart is empty. */
  get range(): TrendRange {
    if (this.chosen) return this.chosen;
    const series = Object.values<IComputedValue<readonly TrendPoint[]>>(this.series).map((points) => points.get());
    return shortestFilledRange(series, this.calendar.today);
  }

  get firstDay(): Day {
    return rangeStart(this.range, this.calendar.today);
  }

  /** Null when the range holds no value. */
  of(name: Name): Trend | null {
    return this.trends[name].get();
  }

  /** Null when nothing at all is recorded. */
  latestOf(name: Name): TrendPoint | null {
    return this.series[name].get().at(-1) ?? null;
  }

  setRange(range: TrendRange): void {
    this.chosen = range;
  }
}
