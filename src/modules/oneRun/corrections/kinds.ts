import type { Correction, CorrectionKind, RunMarks } from '../../../interfaces/corrections';

/** They belong to the recording that they were made on. */
export const CORRECTION_KINDS: readonly CorrectionKind[] = [
  'fromMs',
  'toMs',
  'distanceMm',
  'distanceFromMs',
  'distanceToMs',
  'durationSec',
  'noHeartRate',
  'keepsEnd',
];

/** They hold for the run, whichever of its recordings counts. */
export const MARK_KINDS: readonly (keyof RunMarks)[] = [
  'race',
  'officialMm',
  'officialSec',
  'notIntervals',
  'leftOut',
  'notCounted',
  'wasARun',
];

export const NO_CORRECTION: Correction = {};
