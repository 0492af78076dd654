import { makeAutoObservable, type IComputedValue } from 'mobx';
import { fromPairs } from 'ramda';
import type { SpeedTakeaway } from '../../interfaces/analysis';
import type { Fitness } from '../../interfaces/fitness';
import type { Day, DayRange } from '../../interfaces/run';
import type { TrendRange, Verdict } from '../../interfaces/trends';
import { fitnessOf } from '../../modules/manyRuns/fitness/fitness';
import { fitnessRunsSince, usualBpmOf, type FitnessRun } from '../../modules/manyRuns/fitness/fitnessRuns';
import { RANGES, rangeStart } from '../../modules/manyRuns/trends/ranges';
import { CoverageStore } from '../history/CoverageStore';
import { RunsStore } from '../history/RunsStore';
import { cachedValue, cached } from '../cached';

interface Dependencies {
  readonly runs: RunsStore;

  readonly coverage: CoverageStore;
}

/** The pace at the runner's usual heart rate. The years before the last are read only for the range that needs them. */
export class FitnessStore {
  private readonly byRange: Record<TrendRange, IComputedValue<Fitness | null>>;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'byRange' | 'lastYear' | 'allYears'>(this, {
      dependencies: false,
      byRange: false,
      lastYear: cached,
      allYears: cached,
      usualBpm: cached,
    });
    this.byRange = fromPairs(RANGES.map((range) => [range, cachedValue(() => this.workOut(range))]));
  }

  get usualBpm(): number | null {
    return usualBpmOf(this.lastYear) ?? usualBpmOf(this.allYears);
  }

  /** The shortest range within a year that shows a change, else the shortest that is steady, else the shortest with a verdict. */
  get tellingRange(): TrendRange | null {
    const kindOf = (range: TrendRange) => this.of(range)?.trend.verdict?.kind;
    const withinYear = (kind: Verdict['kind']) => RANGES.find((range) => range !== 'all' && kindOf(range) === kind);
    return withinYear('change') ?? withinYear('steady') ?? RANGES.find(kindOf) ?? null;
  }

  /** A verdict that reaches into the last 3 months, and is not too scattered to tell. */
  get takeaway(): SpeedTakeaway | null {
    const range = this.of('3months') && this.tellingRange;
    const fitness = range && this.of(range);
    const verdict = fitness?.trend.verdict;
    return range && verdict && verdict.kind !== 'scattered'
      ? { kind: 'fitness', bpm: fitness.bpm, verdict, range }
      : null;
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

  within({ from, to }: DayRange): Fitness | null {
    const inDays = this.since(from).filter(({ run }) => run.day <= to);
    return this.usualBpm === null ? null : fitnessOf(inDays, this.usualBpm, 'all', this.dependencies.runs.horizon);
  }

  private workOut(range: TrendRange): Fitness | null {
    if (this.usualBpm === null) return null;
    const { horizon } = this.dependencies.runs;
    return fitnessOf(range === 'all' ? this.allYears : this.lastYear, this.usualBpm, range, horizon);
  }

  private since(day: Day): FitnessRun[] {
    const { runs } = this.dependencies;
    return fitnessRunsSince(day, runs.all, (run) => runs.isVisible(run));
  }
}
