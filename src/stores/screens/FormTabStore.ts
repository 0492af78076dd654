import { makeAutoObservable } from 'mobx';
import type { YearLead, YearLine } from '../../interfaces/analysis';
import type { FormFigures } from '../../interfaces/summary';
import type { AbsentMetrics, FormMetric } from '../../interfaces/trends';
import { yearOf } from '../../modules/basics/calendar/days';
import { pointsOfDays, pointsOfRuns } from '../../modules/manyRuns/trends/trend';
import { lastComparedDay } from '../../modules/manyRuns/volume/totals';
import { dateIndexOf, yearLead, yearLines } from '../../modules/manyRuns/volume/years';
import { TrendsStore } from '../analysis/TrendsStore';
import { CoverageStore } from '../history/CoverageStore';
import type { DailyStore } from '../history/DailyStore';
import type { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';
import { SettingsStore } from '../phone/SettingsStore';

const SAMPLE_KINDS = {
  cadence: 'steps',
  strideLength: 'strideLength',
  groundContact: 'groundContactTime',
  power: 'power',
} as const;

interface Dependencies {
  readonly coverage: CoverageStore;
  readonly settings: SettingsStore;
  readonly runs: RunsStore;

  readonly daily: DailyStore;
}

export class FormTabStore {
  readonly trends: TrendsStore<FormMetric>;
  private shownYear: number | null = null;
  private chosenYear: number | null = null;
  private chosenDate: number | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const { runs, settings, daily } = dependencies;
    const ofRuns = (figure: keyof FormFigures) => () =>
      pointsOfRuns(runs.inTrends, ({ summary }) => summary?.form[figure] ?? null);
    this.trends = new TrendsStore(
      { runs, settings, setting: 'formRange' },
      {
        vo2max: () => pointsOfDays(daily.valuesOf('vo2max')),
        restingHr: () => pointsOfDays(daily.valuesOf('restingHr')),
        cadence: ofRuns('cadenceSpm'),
        strideLength: ofRuns('strideLengthM'),
        groundContact: ofRuns('groundContactMs'),
        power: ofRuns('powerW'),
      },
    );
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      trends: false,
      years: cached,
    });
  }

  /** Oldest first. The last is this year. */
  get years(): YearLine[] {
    const { runs } = this.dependencies;
    return yearLines(runs.visible, runs.horizon);
  }

  /** By the chosen date. At first that is today once it has a run, else yesterday, or for two past years their end. */
  get lead(): YearLead {
    const { visible, horizon } = this.dependencies.runs;
    const { years } = this;
    const current = years.find(({ year }) => year === this.shownYear) ?? years[years.length - 1];
    const others = years.filter((line) => line !== current);
    const other =
      others.find(({ year }) => year === this.chosenYear) ??
      others.findLast(({ year }) => year < current.year) ??
      others.at(0) ??
      null;
    const lastDay = lastComparedDay(visible, horizon);
    const today = yearOf(lastDay) < yearOf(horizon.today) ? 0 : dateIndexOf(lastDay);
    const hasThisYear = [current, other].includes(years[years.length - 1]);
    return yearLead(current, other, this.chosenDate ?? (hasThisYear ? today : current.cumulativeM.length - 1), horizon);
  }

  get absent(): AbsentMetrics {
    const { daily, coverage } = this.dependencies;
    return this.trends.absent((metric) => {
      if (metric !== 'vo2max' && metric !== 'restingHr') return coverage.absenceOf(SAMPLE_KINDS[metric]);
      return daily.needsPrompt ? null : daily.absenceOf(metric);
    });
  }

  get hasDailyValues(): boolean {
    return this.trends.latestOf('vo2max') !== null || this.trends.latestOf('restingHr') !== null;
  }

  showYear(year: number): void {
    this.shownYear = year;
    this.chosenDate = null;
  }

  compareWith(year: number): void {
    this.chosenYear = year;
  }

  /** One of the 366. */
  chooseDate(date: number): void {
    this.chosenDate = date;
  }
}
