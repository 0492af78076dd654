import { computed, makeObservable } from 'mobx';
import type { Cloud, Duel, LikeRuns, PeerComparison, RunClaim } from '../../interfaces/comparison';
import type { Run } from '../../interfaces/run';
import { cloudOf } from '../../modules/manyRuns/comparing/cloud';
import { duelOf, likeRunsOf, type LikeSources } from '../../modules/manyRuns/comparing/counterpart';
import { compareWithPeers, mostAlike, type PeerSources } from '../../modules/manyRuns/comparing/peers';
import { longestOf } from '../../modules/manyRuns/volume/totals';
import { showsHills } from '../../modules/oneRun/hills/hills';
import type { RoutesStore } from '../entries/RoutesStore';
import type { RunsStore } from '../history/RunsStore';
import type { SummaryStore } from '../history/SummaryStore';
import type { BestsStore } from './BestsStore';

/** A second or third place is a claim only in a field of this size. */
const PODIUM = { places: 3, field: 6 };

interface Dependencies {
  readonly runs: RunsStore;
  readonly summaries: SummaryStore;
  readonly bests: BestsStore;
  readonly routes: RoutesStore;
}

const isOnPodium = (place: number, of: number) => place <= PODIUM.places && of >= PODIUM.field;

/** How a run stands among the others. It reads no sample. */
export class ComparisonsStore {
  constructor(private readonly dependencies: Dependencies) {
    makeObservable(this, { cloudOfBests: computed });
  }

  /** With the run of the latest best marked, and no other. */
  get cloudOfBests(): Cloud | null {
    const { latest } = this.dependencies.bests;
    const cloud = latest && this.cloudOf(latest.run);
    return cloud && { ...cloud, recent: [], others: [...cloud.recent, ...cloud.others] };
  }

  likeRunsOf(run: Run): LikeRuns | null {
    return this.isComparable(run) ? likeRunsOf(run, this.sources) : null;
  }

  duelOf(run: Run, like: LikeRuns, other = like.counterpart): Duel {
    return duelOf(run, other, like, this.sources);
  }

  peersOf(run: Run): PeerComparison | null {
    return this.isComparable(run) ? compareWithPeers(run, this.sources) : null;
  }

  mostAlike(run: Run): Run[] {
    return mostAlike(run, this.sources);
  }

  cloudOf(run: Run): Cloud | null {
    const { runs, summaries } = this.dependencies;
    return cloudOf(run, summaries.paced, (other) => !runs.isSetAside(other) && !summaries.of(other)?.beatsWorldBest);
  }

  claimOf(run: Run): RunClaim | null {
    const { runs, bests, routes } = this.dependencies;
    if (runs.isSetAside(run)) return null;
    const isFirst = runs.counted.at(-1) === run;
    const distances = bests.heldBy(run);
    if (distances.length > 0 && runs.counted.length > 1) return { kind: 'bests', distances };
    if (isFirst) return { kind: 'first' };
    const route = routes.of(run);
    const place = route ? route.ranked.indexOf(run) + 1 : 0;
    if (route && place === 1 && route.ranked.length > 1) return { kind: 'route', route, place };
    if (longestOf(runs.visible.filter((other) => !runs.isDoubtful(other))) === run) return { kind: 'longest' };
    const effort = bests.rankedEffortsOf(run).findLast(({ rank, of }) => rank > 1 && isOnPodium(rank, of));
    if (effort) return { kind: 'effort', effort };
    return route && place > 0 && isOnPodium(place, route.ranked.length) ? { kind: 'route', route, place } : null;
  }

  private isComparable(run: Run): boolean {
    const { runs, summaries } = this.dependencies;
    return runs.isCounted(run) && summaries.comparablePaceOf(run) !== null && !summaries.of(run)?.beatsWorldBest;
  }

  private get sources(): LikeSources & PeerSources {
    const { summaries, routes } = this.dependencies;
    return {
      paced: summaries.paced,
      kindsOf: summaries.kindsOf,
      summaryOf: (run) => summaries.of(run),
      rankedWith: (run) => routes.of(run)?.ranked ?? [],
      fairPaceOf: (run) => summaries.fairPaceOf(run),
      avgHrOf: (run) => summaries.avgHrOf(run),
      isGradeAdjusted: (run) => showsHills(run, summaries.climbOf(run)) && Boolean(summaries.of(run)?.levelDistanceM),
    };
  }
}
