import { makeObservable } from 'mobx';
import type { NewsTakeaway, SpeedTakeaway, Takeaway, VolumeTakeaway } from '../../interfaces/analysis';
import { lastSevenDays, muchLongerRun, roundStreak } from '../../modules/manyRuns/takeaways/news';
import { ifUndoubted } from '../../modules/manyRuns/takeaways/sources';
import { monthPace, overallPace } from '../../modules/manyRuns/takeaways/speed';
import { volumeTakeaway } from '../../modules/manyRuns/takeaways/volume';
import { rangeStart } from '../../modules/manyRuns/trends/ranges';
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
    return [this.speed, this.volume, this.news].filter((takeaway) => takeaway !== null);
  }

  /** It waits for the runs that it speaks of, as their kinds and heart rate would change it. */
  get speed(): SpeedTakeaway | null {
    const { runs, fitness, coverage } = this.dependencies;
    if (coverage.since(rangeStart('year', runs.horizon.today)).isSoFar) return null;
    const { inTrends, horizon } = runs;
    return (
      fitness.takeaway ??
      monthPace(inTrends, horizon) ??
      (coverage.since('').isSoFar ? null : overallPace(inTrends, horizon))
    );
  }

  private get volume(): VolumeTakeaway | null {
    const { runs, race } = this.dependencies;
    const volume = volumeTakeaway(runs);
    return volume && volume.recentM < volume.earlierM && race.isResting ? null : volume;
  }

  private get news(): NewsTakeaway | null {
    const { runs, bests, coverage } = this.dependencies;
    const best = coverage.whole.isSoFar ? undefined : bests.newBestsWithin(lastSevenDays(runs.horizon)).at(0);
    if (best) return { kind: 'best', best, coverage: coverage.whole };
    return muchLongerRun(runs.inTrends, runs.horizon) ?? ifUndoubted(runs, roundStreak);
  }
}
