import { makeAutoObservable, type IComputedValue } from 'mobx';
import { mapObjIndexed } from 'ramda';
import type { Absence } from '../../interfaces/coverage';
import type { Saving } from '../../interfaces/problems';
import type { Day } from '../../interfaces/run';
import type { RangeSetting } from '../../interfaces/settings';
import type { AbsentMetrics, Metric, Trend, TrendPoint, TrendRange } from '../../interfaces/trends';
import { addTo } from '../../modules/basics/maths/addTo';
import { rangeStart, shortestFilledRange } from '../../modules/manyRuns/trends/ranges';
import { trendOf, type TrendOptions } from '../../modules/manyRuns/trends/trend';
import { RunsStore } from '../history/RunsStore';
import { cachedValue } from '../cached';
import { SettingsStore } from '../phone/SettingsStore';

interface Dependencies {
  readonly runs: Pick<RunsStore, 'horizon'>;
  readonly settings: SettingsStore;
  /** Where the tab remembers its range. */
  readonly setting: RangeSetting;
  /** The shortest range to start with. */
  readonly leastRange?: () => TrendRange | null;
}

/** The charts of one tab, which share a range. */
export class TrendsStore<Name extends Metric> {
  private chosen: TrendRange | null = null;
  private readonly series: Record<Name, IComputedValue<readonly TrendPoint[]>>;
  private readonly trends: Record<Name, IComputedValue<Trend | null>>;

  constructor(
    private readonly dependencies: Dependencies,
    pointsOf: Record<Name, () => readonly TrendPoint[]>,
    optionsOf: (name: Name) => TrendOptions = () => ({}),
  ) {
    makeAutoObservable<this, 'dependencies' | 'series' | 'trends'>(this, {
      dependencies: false,
      series: false,
      trends: false,
    });
    this.series = mapObjIndexed(cachedValue, pointsOf);
    this.trends = mapObjIndexed(
      (points, name) =>
        cachedValue(() => trendOf(points.get(), this.range, dependencies.runs.horizon, optionsOf(name))),
      this.series,
    );
  }

  /** Until the runner chooses one, a range in which no chart is empty. */
  get range(): TrendRange {
    const { runs, settings, setting, leastRange } = this.dependencies;
    const chosen = this.chosen ?? settings[setting];
    if (chosen) return chosen;
    const series = Object.values<IComputedValue<readonly TrendPoint[]>>(this.series).map((points) => points.get());
    return shortestFilledRange(series, runs.horizon.today, leastRange?.() ?? '3months');
  }

  get firstDay(): Day {
    return rangeStart(this.range, this.dependencies.runs.horizon.today);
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

  /** Without remembering it, as when a takeaway opens its chart. */
  showRange(range: TrendRange): void {
    this.chosen = range;
  }

  /** It shows at once. Resolves to the message to show when it was not saved. */
  setRange(range: TrendRange): Saving {
    this.chosen = range;
    return this.dependencies.settings.save({ [this.dependencies.setting]: range });
  }
}
