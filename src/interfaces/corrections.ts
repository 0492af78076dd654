import type { TimedDistance } from './run';
import type { BestDistance } from './summary';

/** What the runner has put right on one recording. Each is a run entry of the same name, in whole numbers. */
export interface Correction {
  /** What a trim leaves, in the run's own time, which leaves out pauses. */
  readonly fromMs?: number;
  readonly toMs?: number;
  readonly distanceMm?: number;
  /** The trim as it stood when that distance was typed. */
  readonly distanceFromMs?: number;
  readonly distanceToMs?: number;
  readonly durationSec?: number;
  readonly noHeartRate?: 1;
  /** Standing or driving at the end is not cut. */
  readonly keepsEnd?: 1;
}

export type CorrectionKind = keyof Correction;

/** Null takes a correction back. */
export type CorrectionChange = { readonly [Kind in CorrectionKind]?: Correction[Kind] | null };

/** What the runner has said of a run, whichever of its recordings counts. Each is a run entry, and zero is none. */
export interface RunMarks {
  readonly race?: number;
  readonly officialMm?: number;
  readonly officialSec?: number;
  /** Its reps are dismissed. */
  readonly notIntervals?: number;
  /** It sets no best. */
  readonly leftOut?: number;
  /** It is only listed. */
  readonly notCounted?: number;
  /** It is far faster than the others, and the runner has vouched for it. */
  readonly wasARun?: number;
}

/** A race's own result, as the runner typed it. */
export interface OfficialResult extends TimedDistance {
  /** The best's distance that it is of, if any. */
  readonly distance: BestDistance | null;
}

/** What followed a run while the watch went on. A drive is a ride too. */
export type Ending = 'ride' | 'stand';

/** What was cut from a run's end. */
export interface Cut {
  readonly ending: Ending;
  readonly durationSec: number;
}

/** What a cut, a trim or a typed figure leaves of a recording. */
export interface Part extends TimedDistance {
  /** By the clock, from the recording's start. */
  readonly fromMs: number;
  readonly toMs: number;
  readonly elevationGainM: number | null;
  /** Null where nothing was cut without asking. */
  readonly cut: Cut | null;
}

/** What is typed and switched in a run's form. */
export interface RunDraft {
  readonly name: string;
  readonly note: string;
  readonly isRace: boolean;
  readonly officialDistance: string;
  readonly officialTime: string;
  readonly distance: string;
  readonly duration: string;
  readonly discardsHeartRate: boolean;
  readonly isNotCounted: boolean;
}
