import { makeAutoObservable, type IComputedValue } from 'mobx';
import { fromPairs } from 'ramda';
import type { Takeaway } from '../interfaces/analysis';
import type { Fitness } from '../interfaces/fitness';
import type { Day } from '../interfaces/run';
import type { TrendRange } from '../interfaces/trends';
import { fitnessOf } from '../modules/manyRuns/fitness/fitness';
import { fitnessRunsSince, usualBpmOf, type FitnessRun } from '../modules/manyRuns/fitness/fitnessRuns';
import { RANGES, rangeStart } from '../modules/manyRuns/trends/ranges';
import { CoverageStore } from './CoverageStore';
import { keep, kept } from './kept';
import { RunsStore } from './RunsStore';
import { SummaryStore } from './SummaryStore';

interface Dependencies {
  readonly runs: RunsStore;
  readonly summaries: SummaryStore;
  readonly coverage: CoverageStore;
}

/** The pace at the runner's usual heart rate. The years before the last are read only for the range that needs them. */
export class FitnessStore {
  private readonly byRange: Record<TrendRange, IComputedValue<Fitness | null>>;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'byRange' | 'lastYear' | 'allYears'>(this, {
      dependencies: false,
      byRange: false,
      lastYear: kept,
      allYears: kept,
      usualBpm: kept,
    });
    this.byRange = fromPairs(RANGES.map((range) => [range, keep(() => this.workOut(range))]));
  }

  get usualBpm(): number | null {
    return usualBpmOf(this.lastYear) ?? usualBpmOf(this.allYears);
  }

  /** The shortest range within a year that shows a change, else the shortest with a verdict. */
  get tellingRange(): TrendRange | null {
    const changed = RANGES.find((range) => range !== 'all' && this.of(range)?.verdict?.changeSecPerKm);
    return changed ?? RANGES.find((range) => this.of(range)?.verdict) ?? null;
  }

  /** A change that reaches into the last 3 months. */
  get takeaway(): Takeaway | null {
    if (this.dependencies.coverage.whole.isSoFar || !this.of('3months') || !this.tellingRange) return null;
    const fitness = this.of(this.tellingRange);
    return fitness?.verdict?.changeSecPerKm ? { kind: 'fitness', bpm: fitness.bpm, verdict: fitness.verdict } : null;
  }

  private get lastYear(): FitnessRun[] {
    const { visible, horizon } = this.dependencies.runs;
    const latestDay = visible.at(0)?.day ?? horizon.today;
    return this.since(rangeStart('year', latestDay < horizon.today ? latestDay : horizon.today));
  }

  private get allYears(): FitnessRun[] {
    return this.since('');
  }

  /** Null where no run in the range has a figure. */
  of(range: TrendRange): Fitness | null {
    return this.byRange[range].get();
  }

  private workOut(range: TrendRange): Fitness | null {
    if (this.usualBpm === null) return null;
    const { horizon } = this.dependencies.runs;
    return fitnessOf(range === 'all' ? this.allYears : this.lastYear, this.usualBpm, range, horizon);
  }

  private since(day: Day): FitnessRun[] {
    const { runs, summaries } = this.dependencies;
    const { records, kindsOf } = summaries;
    return fitnessRunsSince(day, { counted: runs.counted, visibleCount: runs.visible.length, records, kindsOf }).filter(
      ({ run }) => !runs.isDoubtful(run),
    );
  }
}
