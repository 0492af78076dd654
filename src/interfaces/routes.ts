import type { Run } from './run';
import type { Signature } from './summary';

/** Ground as one run covered it. */
export interface Shape {
  readonly run: Run;
  readonly signature: Signature;
}

/** Ground that is run again and again, as far as the visible runs show it. */
export interface Route {
  readonly number: number;
  readonly name: string;
  readonly shape: Shape | null;
  readonly lengthM: number;
  /** Newest first. Never empty. */
  readonly runs: readonly Run[];
  /** Those of about the route's length, fastest first. */
  readonly ranked: readonly Run[];
  readonly medianSec: number | null;
}
