import { computed, makeAutoObservable, type IComputedValue } from 'mobx';
import { mapObjIndexed } from 'ramda';
import type { Absence } from '../interfaces/coverage';
import type { Day, KindsOf } from '../interfaces/run';
import type { AbsentMetrics, Metric, Trend, TrendPoint, TrendRange } from '../interfaces/trends';
import { addTo } from '../modules/basics/maths/addTo';
import { rangeStart, shortestFilledRange } from '../modules/manyRuns/trends/ranges';
import { trendOf } from '../modules/manyRuns/trends/trend';
import { RunsStore } from './RunsStore';

const keep = <T>(compute: () => T) => computed(compute, { keepAlive: true });

/** The charts of one tab, which share a range. */
export class TrendsStore<Name extends Metric> {
  private chosen: TrendRange | null = null;
  private readonly series: Record<Name, IComputedValue<readonly TrendPoint[]>>;
  private readonly trends: Record<Name, IComputedValue<Trend | null>>;

  constructor(
    private readonly runs: Pick<RunsStore, 'horizon'>,
    pointsOf: Record<Name, () => readonly TrendPoint[]>,
    /** For the metrics that compare like with like. */
    kindsOf: Partial<Record<Name, KindsOf>> = {},
  ) {
    makeAutoObservable<this, 'runs' | 'series' | 'trends'>(this, { runs: false, series: false, trends: false });
    this.series = mapObjIndexed(keep, pointsOf);
    this.trends = mapObjIndexed(
      (points, name) => keep(() => trendOf(points.get(), this.range, runs.horizon, kindsOf[name as Name])),
      this.series,
    );
  }

  /** Until the runner chooses one, a range in which no chart is empty. */
  get range(): TrendRange {
    if (this.chosen) return this.chosen;
    const series = Object.values<IComputedValue<readonly TrendPoint[]>>(this.series).map((points) => points.get());
    return shortestFilledRange(series, this.runs.horizon.today);
  }

  get firstDay(): Day {
    return rangeStart(this.range, this.runs.horizon.today);
  }

  /** Null when the range holds no value. */
  of(name: Name): Trend | null {
    return this.trends[name].get();
  }

  /** Null when nothing at all is recorded. */
  latestOf(name: Name): TrendPoint | null {
    return this.series[name].get().at(-1) ?? null;
  }

  /** `absenceOf` says why a metric has no value, or gives null for one that is told of in another way. */
  absent(absenceOf: (name: Name) => Absence | null): AbsentMetrics {
    const absent = new Map<Absence, Name[]>();
    for (const name of Object.keys(this.series) as Name[]) {
      const absence = this.latestOf(name) ? null : absenceOf(name);
      if (absence) addTo(absent, absence, name);
    }
    return absent;
  }

  setRange(range: TrendRange): void {
    this.chosen = range;
  }
}
