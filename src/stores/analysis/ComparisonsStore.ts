import { computed, makeObservable } from 'mobx';
import type { Cloud, Duel, LikeRuns, PeerComparison, RunClaim } from '../../interfaces/comparison';
import type { DescribedSession, SessionSummary } from '../../interfaces/laps';
import type { Run } from '../../interfaces/run';
import { claimOf } from '../../modules/manyRuns/comparing/claim';
import { cloudOf } from '../../modules/manyRuns/comparing/cloud';
import { duelOf, likeRunsOf } from '../../modules/manyRuns/comparing/counterpart';
import { compareWithPeers, mostAlike } from '../../modules/manyRuns/comparing/peers';
import { mayEnter } from '../../modules/manyRuns/counting/standing';
import { describeSession } from '../../modules/oneRun/laps/describeSession';
import { comparablePaceOf } from '../../modules/oneRun/workout/pace';
import { cached } from '../cached';
import type { RoutesStore } from '../entries/RoutesStore';
import type { RunsStore } from '../history/RunsStore';
import type { BestsStore } from './BestsStore';

interface Dependencies {
  readonly runs: RunsStore;

  readonly bests: BestsStore;
  readonly routes: RoutesStore;
}

const isComparable = (run: Run) => mayEnter(run, 'trends') && comparablePaceOf(run) !== null;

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
    const like = isComparable(run) ? likeRunsOf(run, { paced: this.paced, rankedWith }) : null;
    const isSpared = like && this.isBack(run) && !this.isBack(like.counterpart) && this.duelOf(run, like).aheadSec < 0;
    return isSpared ? null : like;
  }

  duelOf(run: Run, like: LikeRuns, other = like.counterpart): Duel {
    return duelOf(run, other, like);
  }

  peersOf(run: Run): PeerComparison | null {
    const peers = isComparable(run) ? compareWithPeers(run, this.paced) : null;
    return peers && this.isBack(run) && peers.gainSecPerKm < 0 ? null : peers;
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
    return claimOf(run, this.dependencies);
  }

  /** It is a part of a comeback, and so is not told that it was slower than before the break. */
  private isBack(run: Run): boolean {
    const { comeback } = this.dependencies.runs.horizon;
    return comeback !== null && run.startMs >= comeback.run.startMs;
  }
}
