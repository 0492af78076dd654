import type { RouteEntry } from './entries';
import type { Recording } from './recording';
import type { Run, Standing } from './run';
import type { Signature } from './summary';

/** Ground as one run covered it. */
export interface Shape {
  readonly recording: Recording;
  readonly signature: Signature;
}

/** A route's number, merged and deleted ones too, with the recordings that can give it its shape. */
export interface RouteOrigin {
  readonly entry: RouteEntry;
  /** The route that it has become: itself, or the one that it was merged into. */
  readonly survivor: RouteEntry;
  /** The best first. */
  readonly givers: readonly Recording[];
}

/** A shape is `pending` until its `next` giver has been read. One that is `gone` may yet return, as on a new phone. */
export type ShapeState =
  | { readonly state: 'known'; readonly shape: Shape }
  | { readonly state: 'pending'; readonly next: Recording }
  | { readonly state: 'gone' };

export type NoRankReason = Exclude<Standing, 'sound'> | 'indoor' | 'noPace' | 'jumps' | 'otherLength' | 'noLength';

/** Ground that is run again and again, as far as the visible runs show it. */
export interface Route {
  readonly number: number;
  readonly name: string;
  readonly shape: Shape | null;
  /** The median of its runs, as recorded. Null once every run that it took its ground from is gone. */
  readonly lengthM: number | null;
  /** Newest first. Empty only on a route that the runner has named. */
  readonly runs: readonly Run[];
  /** By pace, fastest first. */
  readonly ranked: readonly Run[];
  readonly medianSec: number | null;
  /** Its fastest run is near enough to its length for that time to stand for the route. */
  readonly isBestAsLong: boolean;
}
