import { makeAutoObservable } from 'mobx';
import type {
  BestRow,
  Effort,
  NewBest,
  NoEstimatesReason,
  RaceEstimates,
  RankedEffort,
  Rankings,
} from '../../interfaces/bests';
import type { Coverage } from '../../interfaces/coverage';
import type { DayRange, Run, Standing } from '../../interfaces/run';
import type { BestDistance } from '../../interfaces/summary';
import type { Trend } from '../../interfaces/trends';
import { bestRowsOf, outpaces, untimedRuns } from '../../modules/manyRuns/bests/bestRows';
import {
  ESTIMATE_DAYS,
  firstEstimateDay,
  MIN_LONG_RUN_M,
  raceEstimates,
  whyNoEstimates,
} from '../../modules/manyRuns/bests/estimates';
import { newBestsOf } from '../../modules/manyRuns/bests/newBests';
import {
  effortOf,
  effortsOfRun,
  fastestRuns,
  progression,
  rank,
  TOP_PLACES,
  withRank,
  yearlyBests,
} from '../../modules/manyRuns/bests/rankings';
import { onlyFor } from '../../modules/manyRuns/counting/standing';
import { pointOfRun, recordTrend } from '../../modules/manyRuns/trends/trend';
import { longestOf, runsWithin } from '../../modules/manyRuns/volume/totals';
import { RECENT_WEEKS } from '../../modules/manyRuns/volume/weeklyMean';
import { BEST_DISTANCES, DISTANCES_M } from '../../modules/oneRun/efforts/distances';
import { comparablePaceOf } from '../../modules/oneRun/workout/pace';
import { CoverageStore } from '../history/CoverageStore';
import type { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';

interface Dependencies {
  readonly runs: RunsStore;

  readonly coverage: CoverageStore;
}

export class BestsStore {
  readonly distances = BEST_DISTANCES.map(({ key }) => key);
  readonly estimateRules = { days: ESTIMATE_DAYS, longRunM: MIN_LONG_RUN_M, weeks: RECENT_WEEKS };

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'untimed' | 'leaders'>(this, {
      untimed: cached,
      leaders: cached,
      distances: false,
      estimateRules: false,
      dependencies: false,

      rankings: cached,
      newBestsWithin: false,
    });
  }

  get rankings(): Rankings {
    return rank(this.dependencies.runs.inRecords);
  }

  /** Newest first. */
  withStanding(standing: Standing): Run[] {
    return this.dependencies.runs.visible.filter((run) => run.standing === standing);
  }

  get rows(): BestRow[] {
    const { visible, locked } = this.dependencies.runs;
    const { isSoFar } = this.dependencies.coverage.whole;
    return bestRowsOf({ rankings: this.rankings, untimed: this.untimed, visible, locked, isSoFar });
  }

  /** Those that have a medal. */
  get held(): Effort[] {
    return this.rows.flatMap(({ best, untimed }) => (typeof best === 'string' || untimed ? [] : best));
  }

  /** Of several from one run, the longest. */
  get latest(): Effort | null {
    return [...this.held].sort((a, b) => a.run.startMs - b.run.startMs).at(-1) ?? null;
  }

  get estimatesCoverage(): Coverage {
    const { coverage, runs } = this.dependencies;
    return coverage.since(firstEstimateDay(runs.horizon.today));
  }

  get estimates(): RaceEstimates | null {
    const { visible, inRecords, horizon } = this.dependencies.runs;
    return raceEstimates({ eligible: inRecords.filter((run) => comparablePaceOf(run) !== null), visible, horizon });
  }

  /** For when there are none. */
  get whyNoEstimates(): NoEstimatesReason {
    const { all, horizon } = this.dependencies.runs;
    const recent = runsWithin(all, { from: firstEstimateDay(horizon.today), to: horizon.today });
    return this.lockedForEstimates.any
      ? 'locked'
      : whyNoEstimates(recent.filter((run) => this.dependencies.runs.isVisible(run)));
  }

  /** Whether a run that the estimates need, of 5 km or a long one, is among the locked ones. */
  get lockedForEstimates(): { readonly any: boolean; readonly long: boolean } {
    const { locked, horizon } = this.dependencies.runs;
    const longestM =
      longestOf(runsWithin(onlyFor('records', locked), { from: firstEstimateDay(horizon.today), to: horizon.today }))
        ?.distanceM ?? 0;
    return { any: longestM >= DISTANCES_M['5k'], long: longestM >= MIN_LONG_RUN_M };
  }

  /** All that a row's medal needs. A best that a longer run's average outdoes has none. */
  private get leaders(): ReadonlyMap<BestDistance, Run | undefined> {
    const leaderOf = (distance: BestDistance) => {
      const [run] = fastestRuns(distance, this.dependencies.runs.inRecords);
      const best = run && effortOf(run, distance);
      return best && !this.untimed.some((other) => outpaces(other, best)) ? run : undefined;
    };
    return new Map(this.distances.map((distance) => [distance, leaderOf(distance)]));
  }

  private get untimed(): Run[] {
    return untimedRuns(this.dependencies.runs.inRecords);
  }

  /** Those that the runs of these days have set, longest first. */
  newBestsWithin(days: DayRange): NewBest[] {
    const { inRecords } = this.dependencies.runs;
    return runsWithin(inRecords, days)
      .flatMap((run) => newBestsOf(run, inRecords))
      .sort((a, b) => b.distanceM - a.distanceM);
  }

  /** For each distance, the best as these days left it, if they set it. Longest first. */
  setWithin({ from, to }: DayRange): Effort[] {
    const untimed = this.untimed.filter((run) => run.day <= to);
    return this.distances
      .flatMap((distance) => this.rankings[distance].find(({ run }) => run.day <= to) ?? [])
      .filter((best) => best.run.day >= from && !untimed.some((run) => outpaces(run, best)))
      .reverse();
  }

  topOf(distance: BestDistance): readonly Effort[] {
    return this.rankings[distance].slice(0, TOP_PLACES);
  }

  yearlyOf(distance: BestDistance): Effort[] {
    return yearlyBests(this.rankings[distance]);
  }

  /** How the best fell over time. Null without an effort. */
  progressionOf(distance: BestDistance): Trend | null {
    const points = progression(this.rankings[distance]).map(({ run, durationSec }) => pointOfRun(run, durationSec));
    return recordTrend(points, this.dependencies.runs.visible[0]?.day);
  }

  rankedEffortsOf(run: Run): RankedEffort[] {
    return effortsOfRun(run).map((effort) => withRank(effort, this.rankings[effort.distance]));
  }

  /** The distances over which the run holds the best. */
  heldBy(run: Run): BestDistance[] {
    return this.distances.filter((distance) => this.leaders.get(distance)?.id === run.id);
  }
}
