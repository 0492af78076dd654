import type { RankedEffort } from './bests';
import type { Route } from './routes';
import type { Run, TimedDistance } from './run';
import type { BestDistance } from './summary';

/** The runs that one run can be held against. */
export interface LikeRuns {
  readonly sort: 'distance' | 'session' | 'route';
  /** Newest first, later ones too. */
  readonly runs: readonly Run[];
  readonly counterpart: Run;
  /** The latest that is earlier. An earlier race is the counterpart ahead of it. */
  readonly last: Run;
  readonly fastest: Run;
}

/** One run against another, from their totals. For sessions the two sides are their mean reps. */
export interface Duel {
  readonly sort: LikeRuns['sort'];
  readonly other: Run;
  readonly isLast: boolean;
  readonly own: TimedDistance;
  readonly theirs: TimedDistance;
  /** They are about as long, and so compared at equal shares of the way. */
  readonly isAsLong: boolean;
  /** At the end of the shorter, or for each rep. */
  readonly aheadSec: number;
  readonly gainSecPerKm: number;
}

/** Two runs along the way, at even steps from the start. */
export interface Gap {
  readonly distanceM: readonly number[];
  readonly aheadSec: readonly number[];
  /** When this run got there, on its moving clock. */
  readonly movingMs: readonly number[];
  /** When the other got there, on the same clock. */
  readonly otherMs: readonly number[];
}

/** A run against the typical one of its kind and length before it. */
export interface PeerComparison {
  readonly gainSecPerKm: number;
  /** Null where either side lacks heart rate. */
  readonly higherBpm: number | null;
  /** Set where the heart rate accounts for the pace. */
  readonly intensity: 'easy' | 'hard' | null;
  readonly isGradeAdjusted: boolean;
}

export interface CloudDot {
  readonly run: Run;
  readonly paceSecPerKm: number;
}

export interface Cloud {
  readonly own: CloudDot;
  readonly recent: readonly CloudDot[];
  readonly others: readonly CloudDot[];
  /** The runs that no longer one beats, shortest first. */
  readonly fastest: readonly CloudDot[];
}

/** The best that can be said of a run. */
export type RunClaim =
  | { readonly kind: 'first' | 'longest' }
  | { readonly kind: 'bests'; readonly distances: readonly BestDistance[] }
  | { readonly kind: 'effort'; readonly effort: RankedEffort }
  | { readonly kind: 'route'; readonly route: Route; readonly place: number };
