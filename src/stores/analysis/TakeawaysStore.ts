import { makeObservable } from 'mobx';
import type { NewsTakeaway, SpeedTakeaway, Takeaway } from '../../interfaces/analysis';
import { backAfterBreak, lastSevenDays, muchLongerRun, roundStreak } from '../../modules/manyRuns/takeaways/news';
import { ifUndoubted } from '../../modules/manyRuns/takeaways/sources';
import { speedTakeaway } from '../../modules/manyRuns/takeaways/speed';
import { biggestWeek, fastestRun, longestRun } from '../../modules/manyRuns/takeaways/standouts';
import { volumeTakeaway } from '../../modules/manyRuns/takeaways/volume';
import { RaceStore } from '../entries/RaceStore';
import { CoverageStore } from '../history/CoverageStore';
import { RunsStore } from '../history/RunsStore';
import { cached } from '../cached';
import { BestsStore } from './BestsStore';
import { FitnessStore } from './FitnessStore';

interface Dependencies {
  readonly runs: RunsStore;

  readonly coverage: CoverageStore;
  readonly fitness: FitnessStore;
  readonly bests: BestsStore;
  readonly race: Pick<RaceStore, 'isResting'>;
}

/** At most one on each subject, from the first source that the runner has. */
export class TakeawaysStore {
  constructor(private readonly dependencies: Dependencies) {
    makeObservable(this, { speed: cached, all: cached });
  }

  get all(): Takeaway[] {
    const { runs, race } = this.dependencies;
    return [this.news, this.speed, volumeTakeaway(runs, race.isResting)].filter((takeaway) => takeaway !== null);
  }

  /** It waits for the runs that it speaks of, as their kinds and heart rate would change it. */
  get speed(): SpeedTakeaway | null {
    const { runs, fitness, coverage } = this.dependencies;
    return coverage.since('').isSoFar ? null : speedTakeaway(runs, (range) => fitness.of(range));
  }

  private get news(): NewsTakeaway | null {
    const { runs, bests, coverage } = this.dependencies;
    const best = coverage.whole.isSoFar ? undefined : bests.newBestsWithin(lastSevenDays(runs.horizon)).at(0);
    if (best) return { kind: 'best', best, coverage: coverage.whole };
    const { inRecords, inTrends, horizon } = runs;
    return (
      backAfterBreak(horizon) ??
      longestRun(inRecords, horizon) ??
      ifUndoubted(runs, biggestWeek) ??
      fastestRun(inRecords, horizon) ??
      muchLongerRun(inTrends, horizon) ??
      ifUndoubted(runs, roundStreak)
    );
  }
}
