import { computed, makeObservable } from 'mobx';
import type { Cloud, Duel, LikeRuns, PeerComparison, RunClaim } from '../../interfaces/comparison';
import type { DescribedSession, SessionSummary } from '../../interfaces/laps';
import type { Run } from '../../interfaces/run';
import { cloudOf } from '../../modules/manyRuns/comparing/cloud';
import { duelOf, likeRunsOf } from '../../modules/manyRuns/comparing/counterpart';
import { compareWithPeers, mostAlike } from '../../modules/manyRuns/comparing/peers';
import { mayEnter } from '../../modules/manyRuns/counting/standing';
import { longestOf } from '../../modules/manyRuns/volume/totals';
import { describeSession } from '../../modules/oneRun/laps/describeSession';
import { comparablePaceOf } from '../../modules/oneRun/workout/pace';
import { cached } from '../cached';
import type { RoutesStore } from '../entries/RoutesStore';
import type { RunsStore } from '../history/RunsStore';
import type { BestsStore } from './BestsStore';

/** A second or third place is a claim only in a field of this size. */
const PODIUM = { places: 3, field: 6 };

interface Dependencies {
  readonly runs: RunsStore;

  readonly bests: BestsStore;
  readonly routes: RoutesStore;
}

const isComparable = (run: Run) => mayEnter(run, 'trends') && comparablePaceOf(run) !== null;

const isOnPodium = (place: number, of: number) => place <= PODIUM.places && of >= PODIUM.field;

/** How a run stands among the others. It reads no sample. */
export class ComparisonsStore {
  constructor(private readonly dependencies: Dependencies) {
    makeObservable<this, 'paced'>(this, { cloudOfBests: computed, paced: cached });
  }

  /** With the run of the latest best marked, and no other. */
  get cloudOfBests(): Cloud | null {
    const { latest } = this.dependencies.bests;
    const cloud = latest && this.cloudOf(latest.run);
    return cloud && { ...cloud, recent: [], others: [...cloud.recent, ...cloud.others] };
  }

  /** The runs whose pace can be compared with another's, newest first. */
  private get paced(): readonly Run[] {
    return this.dependencies.runs.inTrends.filter(isComparable);
  }

  likeRunsOf(run: Run): LikeRuns | null {
    const rankedWith = (each: Run) => this.dependencies.routes.of(each)?.ranked ?? [];
    return isComparable(run) ? likeRunsOf(run, { paced: this.paced, rankedWith }) : null;
  }

  duelOf(run: Run, like: LikeRuns, other = like.counterpart): Duel {
    return duelOf(run, other, like);
  }

  peersOf(run: Run): PeerComparison | null {
    return isComparable(run) ? compareWithPeers(run, this.paced) : null;
  }

  mostAlike(run: Run): Run[] {
    return mostAlike(run, this.paced);
  }

  cloudOf(run: Run): Cloud | null {
    return cloudOf(run, this.paced);
  }

  describeSession(session: SessionSummary): DescribedSession {
    return describeSession(session);
  }

  claimOf(run: Run): RunClaim | null {
    const { runs, bests, routes } = this.dependencies;
    if (!mayEnter(run, 'records')) return null;
    const isFirst = runs.locked.length === 0 && runs.visible.at(-1) === run;
    const distances = bests.heldBy(run);
    if (distances.length > 0 && runs.countedCount > 1) return { kind: 'bests', distances };
    if (isFirst) return { kind: 'first' };
    const route = routes.of(run);
    const place = route ? route.ranked.indexOf(run) + 1 : 0;
    if (route && place === 1 && route.ranked.length > 1) return { kind: 'route', route, place };
    if (longestOf(runs.inRecords) === run) return { kind: 'longest' };
    const effort = bests.rankedEffortsOf(run).findLast(({ rank, of }) => rank > 1 && isOnPodium(rank, of));
    if (effort) return { kind: 'effort', effort };
    return route && place > 0 && isOnPodium(place, route.ranked.length) ? { kind: 'route', route, place } : null;
  }
}
