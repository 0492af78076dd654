import { makeAutoObservable } from 'mobx';
import type { YearLine } from '../interfaces/analysis';
import type { FormFigures } from '../interfaces/summary';
import type { FormMetric } from '../interfaces/trends';
import { pointsOfDays, pointsOfRuns } from '../modules/manyRuns/trends/trend';
import { dateIndexOf, leadM, yearLines } from '../modules/manyRuns/volume/years';
import type { CalendarStore } from './CalendarStore';
import type { DailyStore } from './DailyStore';
import { kept } from './kept';
import type { RunsStore } from './RunsStore';
import type { SummaryStore } from './SummaryStore';
import { TrendsStore } from './TrendsStore';

interface Dependencies {
  readonly calendar: CalendarStore;
  readonly runs: RunsStore;
  readonly summaries: SummaryStore;
  readonly daily: DailyStore;
}

export class FormStore {
  readonly trends: TrendsStore<FormMetric>;
  private chosenYear: number | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const { calendar, runs, summaries, daily } = dependencies;
    const ofRuns = (figure: keyof FormFigures) => () =>
      pointsOfRuns(runs.visible, (run) => summaries.of(run)?.form[figure] ?? null);
    this.trends = new TrendsStore(calendar, {
      vo2max: () => pointsOfDays(daily.valuesOf('vo2max')),
      restingHr: () => pointsOfDays(daily.valuesOf('restingHr')),
      cadence: ofRuns('cadenceSpm'),
      strideLength: ofRuns('strideLengthM'),
      groundContact: ofRuns('groundContactMs'),
      power: ofRuns('powerW'),
    });
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      trends: false,
      years: kept,
    });
  }

  /** Oldest first. The last is this year. */
  get years(): YearLine[] {
    const { runs } = this.dependencies;
    return yearLines(runs.visible, runs.horizon);
  }

  /** The year that this one is held against. Null without an earlier one. */
  get comparedYear(): YearLine | null {
    return this.years.slice(0, -1).find(({ year }) => year === this.chosenYear) ?? this.years.at(-2) ?? null;
  }

  /** Of this year over the compared one. Today counts on either side only once it has a run. */
  get leadM(): number | null {
    const { visible, horizon } = this.dependencies.runs;
    const lastDate = dateIndexOf(horizon.today) - Number(!visible.some(({ day }) => day >= horizon.today));
    return this.comparedYear && leadM(this.years[this.years.length - 1], this.comparedYear, lastDate);
  }

  compareWith(year: number): void {
    this.chosenYear = year;
  }
}
