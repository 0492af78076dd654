import type { AmountKind, SampleKind } from '../../../interfaces/samples';

/** Of one kind, in one run. A day sampled each second has 86,400. */
export const MAX_SAMPLES = 200_000;

/** A reading holds until the next one, but no longer than this. A longer gap in distance is a hole. */
export const MAX_GAP_MS = 30_000;

/** A source with this many readings or more, at a median gap up to this, simply writes less often. */
export const SLOW_SOURCE = { leastReadings: 5, maxGapMs: 150_000 };

/** Readings that weigh less than this share of a run are strays. */
export const MIN_READING_SHARE = 0.2;

/** A longer sample may be a series that Health has condensed. */
export const LONG_SAMPLE_MS = 120_000;

/** Anything outside these is a dropout, or a sensor's or an app's fault. Zero metres or steps is a true measurement. */
export const VALID: Record<SampleKind, { readonly min: number; readonly max: number }> = {
  distance: { min: 0, max: 1_000_000 },
  steps: { min: 0, max: 1_000_000 },
  heartRate: { min: 30, max: 240 },
  strideLength: { min: Number.MIN_VALUE, max: 10 },
  groundContactTime: { min: Number.MIN_VALUE, max: 5_000 },
  power: { min: Number.MIN_VALUE, max: 5_000 },
};

/** An own sample may stick out of its workout, but one this many times as long is a day's total. */
export const MAX_OWN_SPAN_IN_RUNS = 2;

export const isAmount = (kind: SampleKind): kind is AmountKind => kind === 'distance' || kind === 'steps';
