export interface Interval {
  readonly startMs: number;
  readonly endMs: number;
}

/** When a run took place. Pauses are sorted, disjoint and inside the interval. */
export interface RunWindow extends Interval {
  readonly pauses: readonly Interval[];
}

/** A calendar day, as `2026-01-31`. */
export type Day = string;

/** A calendar month, as `2026-01`. */
export type Month = string;

/** A running workout as the database holds it. It may lack a distance, or lose to a duplicate. */
export interface StoredRun extends RunWindow {
  readonly id: string;
  readonly day: Day;
  readonly durationSec: number;
  readonly distanceM: number | null;
  /** The distance is missing, or a sum of samples of which more may yet arrive. */
  readonly distanceIsProvisional: boolean;
  /** The workout's own statistic. */
  readonly avgHr: number | null;
  /** Null until a duplicate makes it worth asking. */
  readonly hasOwnHr: boolean | null;
  readonly sourceId: string;
  readonly sourceName: string;
  readonly userEntered: boolean;
}

/** A run that counts. */
export interface Run extends StoredRun {
  readonly distanceM: number;
}

export interface Effort {
  readonly distanceM: number;
  readonly durationSec: number;
}
