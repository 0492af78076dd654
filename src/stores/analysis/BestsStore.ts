import { makeAutoObservable } from 'mobx';
import type {
  BestRow,
  Effort,
  NewBest,
  RaceEstimates,
  RankedEffort,
  Rankings,
  SetAsideReason,
} from '../../interfaces/bests';
import type { Coverage } from '../../interfaces/coverage';
import type { Saving } from '../../interfaces/problems';
import type { DayRange, Run } from '../../interfaces/run';
import type { BestDistance } from '../../interfaces/summary';
import type { Trend } from '../../interfaces/trends';
import { bestRowsOf, outpaces, untimedRuns } from '../../modules/manyRuns/bests/bestRows';
import { ESTIMATE_DAYS, firstEstimateDay, MIN_LONG_RUN_M, raceEstimates } from '../../modules/manyRuns/bests/estimates';
import { newBestsAmong } from '../../modules/manyRuns/bests/newBests';
import { effortsOfRun, fastestRuns, progression, rank, yearlyBests } from '../../modules/manyRuns/bests/rankings';
import { pointOfRun, recordTrend } from '../../modules/manyRuns/trends/trend';
import { longestOf, runsWithin } from '../../modules/manyRuns/volume/totals';
import { RECENT_WEEKS } from '../../modules/manyRuns/volume/weeklyMean';
import { BEST_DISTANCES, DISTANCES_M } from '../../modules/oneRun/efforts/distances';
import type { EntriesStore } from '../entries/EntriesStore';
import { CoverageStore } from '../history/CoverageStore';
import type { RunsStore } from '../history/RunsStore';
import type { SummaryStore } from '../history/SummaryStore';
import { cached } from '../cached';

const TOP = 10;

interface Dependencies {
  readonly runs: RunsStore;
  readonly summaries: SummaryStore;
  readonly entries: EntriesStore;
  readonly coverage: CoverageStore;
}

export class BestsStore {
  readonly distances = BEST_DISTANCES.map(({ key }) => key);
  readonly topCount = TOP;
  readonly estimateRules = { days: ESTIMATE_DAYS, longRunM: MIN_LONG_RUN_M, weeks: RECENT_WEEKS };

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies' | 'withLeftOut' | 'untimed' | 'leaders'>(this, {
      untimed: cached,
      leaders: cached,
      distances: false,
      topCount: false,
      estimateRules: false,
      dependencies: false,
      withLeftOut: cached,
      rankings: cached,
      newBestsWithin: false,
    });
  }

  get rankings(): Rankings {
    const leftOut = new Set(this.setAside);
    if (leftOut.size === 0) return this.withLeftOut;
    const rankings = { ...this.withLeftOut };
    for (const key of this.distances) rankings[key] = rankings[key].filter(({ run }) => !leftOut.has(run));
    return rankings;
  }

  /** Newest first. */
  get leftOut(): Run[] {
    const { runs, entries } = this.dependencies;
    const found = [...entries.byRun('leftOut').keys()].map((id) => runs.visibleFor(id)).filter((run) => run !== null);
    return [...new Set(found)]
      .filter((run) => this.isLeftOut(run) && runs.isCounted(run))
      .sort((a, b) => b.startMs - a.startMs);
  }

  /** Newest first, without those that the runner has left out anyway. */
  get doubtful(): Run[] {
    const { runs } = this.dependencies;
    return runs.visible.filter((run) => runs.isDoubtful(run) && !this.isLeftOut(run));
  }

  private get setAside(): Run[] {
    return [...this.leftOut, ...this.doubtful];
  }

  get rows(): BestRow[] {
    const { visible, locked } = this.dependencies.runs;
    const { withLeftOut: allEfforts, rankings, leftOut, doubtful, untimed } = this;
    const { isSoFar } = this.dependencies.coverage.whole;
    return bestRowsOf({ allEfforts, rankings, visible, locked, leftOut, doubtful, untimed, isSoFar });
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
    const { runs, summaries } = this.dependencies;
    const { visible, horizon } = runs;
    const eligible = summaries.paced.filter((run) => !this.isLeftOut(run) && !summaries.of(run)?.beatsWorldBest);
    return raceEstimates({ eligible, visible, horizon, summaryOf: (run) => summaries.of(run) });
  }

  /** Whether a run that the estimates need, of 5 km or a long one, is among the locked ones. */
  get lockedForEstimates(): { readonly any: boolean; readonly long: boolean } {
    const { locked, horizon } = this.dependencies.runs;
    const longestM =
      longestOf(runsWithin(locked, { from: firstEstimateDay(horizon.today), to: horizon.today }))?.distanceM ?? 0;
    return { any: longestM >= DISTANCES_M['5k'], long: longestM >= MIN_LONG_RUN_M };
  }

  /** Sorted once, so that leaving a run out only filters. */
  private get withLeftOut(): Rankings {
    const { runs, summaries } = this.dependencies;
    return rank(runs.visible, summaries.records);
  }

  /** All that a row's medal needs. A best that a longer run's average outdoes has none. */
  private get leaders(): ReadonlyMap<BestDistance, Run | undefined> {
    const { runs, summaries } = this.dependencies;
    const { records } = summaries;
    const leftOut = new Set(this.setAside);
    const eligible = runs.visible.filter((run) => !leftOut.has(run));
    const untimed = eligible.filter(({ id }) => records.get(id)?.summary?.effortBasis === null);
    function leaderOf(distance: BestDistance): Run | undefined {
      const [run] = fastestRuns(distance, eligible, records);
      const best = run && {
        distanceM: DISTANCES_M[distance],
        durationSec: summaries.of(run)?.effortsSec[distance] ?? 0,
      };
      return best && untimed.some((other) => outpaces(other, summaries.of(other), best)) ? undefined : run;
    }
    return new Map(this.distances.map((distance) => [distance, leaderOf(distance)]));
  }

  /** Those that the runs of these days have set, longest first. */
  newBestsWithin(days: DayRange): NewBest[] {
    const { runs, summaries } = this.dependencies;
    const field = { runs: runs.visible, records: summaries.records, isSetAside: (run: Run) => runs.isSetAside(run) };
    const efforts = runsWithin(runs.visible, days).flatMap((run) => this.effortsOf(run));
    return newBestsAmong(efforts, field).sort((a, b) => b.distanceM - a.distanceM);
  }

  /** For each distance, the best as these days left it, if they set it. Longest first. */
  setWithin({ from, to }: DayRange): Effort[] {
    const { summaries } = this.dependencies;
    const untimed = this.untimed.filter((run) => run.day <= to && !this.isLeftOut(run));
    return this.distances
      .flatMap((distance) => this.rankings[distance].find(({ run }) => run.day <= to) ?? [])
      .filter((best) => best.run.day >= from && !untimed.some((run) => outpaces(run, summaries.of(run), best)))
      .reverse();
  }

  private get untimed(): Run[] {
    const { paced, records } = this.dependencies.summaries;
    return untimedRuns(paced, records);
  }

  topOf(distance: BestDistance): readonly Effort[] {
    return this.rankings[distance].slice(0, TOP);
  }

  yearlyOf(distance: BestDistance): Effort[] {
    return yearlyBests(this.rankings[distance]);
  }

  /** How the best fell over time. Null without an effort. */
  progressionOf(distance: BestDistance): Trend | null {
    const points = progression(this.rankings[distance]).map(({ run, durationSec }) => pointOfRun(run, durationSec));
    return recordTrend(points, this.dependencies.runs.visible[0]?.day);
  }

  /** A run that is set aside has none. */
  effortsOf(run: Run): Effort[] {
    return this.dependencies.runs.isSetAside(run) ? [] : effortsOfRun(run, this.dependencies.summaries.of(run));
  }

  rankedEffortsOf(run: Run): RankedEffort[] {
    return this.effortsOf(run).map((effort) => {
      const ranking = this.rankings[effort.distance];
      return { ...effort, rank: ranking.findIndex((other) => other.run.id === run.id) + 1, of: ranking.length };
    });
  }

  /** The distances over which the run holds the best. */
  heldBy(run: Run): BestDistance[] {
    return this.distances.filter((distance) => this.leaders.get(distance)?.id === run.id);
  }

  isLeftOut(run: Run): boolean {
    return Boolean(this.dependencies.runs.entryOf('leftOut', run));
  }

  whySetAside(run: Run): SetAsideReason | null {
    if (!this.dependencies.runs.isSetAside(run)) return null;
    return this.dependencies.runs.isDoubtful(run) ? 'doubtful' : 'leftOut';
  }

  setLeftOut(run: Run, isLeftOut: boolean): Saving {
    const { runs, entries } = this.dependencies;
    return entries.save(() => ({ runEntries: runs.entriesFor('leftOut', run, Number(isLeftOut)) }));
  }
}
