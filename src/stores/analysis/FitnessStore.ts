import { makeAutoObservable, type IComputedValue } from 'mobx';
import { fromPairs } from 'ramda';
import type { Fitness, NoFitnessReason } from '../../interfaces/fitness';
import type { Day, DayRange } from '../../interfaces/run';
import type { TrendRange } from '../../interfaces/trends';
import { fitnessOf } from '../../modules/manyRuns/fitness/fitness';
import { siftForFitness, usualBpmOf, whyNoFitness, type FitnessRun } from '../../modules/manyRuns/fitness/fitnessRuns';
import { RANGES, rangeStart } from '../../modules/manyRuns/trends/ranges';
import { RunsStore } from '../history/RunsStore';
import { cachedValue, cached } from '../cached';

interface Dependencies {
  readonly runs: RunsStore;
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

  /** For a range without a figure. Null where it has no run. */
  whyNone(range: TrendRange): NoFitnessReason | null {
    return whyNoFitness(this.sift(rangeStart(range, this.dependencies.runs.horizon.today)));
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
    return this.sift(day).filter((each) => typeof each !== 'string');
  }

  private sift(day: Day) {
    const { counted, visible } = this.dependencies.runs;
    return siftForFitness(day, counted, visible.length);
  }
}
