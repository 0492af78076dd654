/** What the runner has put right, as offsets and typed figures. Each is a run entry of the same name, in whole numbers. */
export interface Correction {
  /** The part that is kept, on the moving clock. */
  readonly fromMs?: number;
  readonly toMs?: number;
  /** Of the run before it is trimmed. */
  readonly distanceMm?: number;
  readonly noHeartRate?: 1;
  /** Standing or driving at the end is not cut. */
  readonly keepsEnd?: 1;
  readonly durationSec?: number;
  readonly officialMm?: number;
  readonly officialSec?: number;
}

export type CorrectionKind = keyof Correction;

/** What is left of a run that was cut or trimmed. The pass works it out from the samples. */
export interface Kept {
  /** By the clock, from the recording's start. */
  readonly fromMs: number;
  readonly toMs: number;
  readonly distanceM: number;
  readonly durationSec: number;
  readonly elevationGainM: number | null;
  /** The distance before the runner's own trim. */
  readonly untrimmedM: number;
  /** The duration up to which the run was on foot. Null where nothing was cut without asking. */
  readonly stoppedAfterSec: number | null;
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
