import type { AmountKind, SampleKind } from '../../interfaces/samples';

/** Of one kind, in one run. A day sampled each second has 86,400. */
export const MAX_SAMPLES = 200_000;

/** A reading holds until the next one, but no longer than this. */
export const MAX_GAP_MS = 30_000;

export const MAX_ROUTE_INACCURACY_M = 50;

/** Anything above these is a sensor's or an app's fault. */
export const MAX_VALUE: Record<SampleKind, number> = {
  distance: 1_000_000,
  steps: 1_000_000,
  heartRate: 300,
  strideLength: 10,
  groundContactTime: 5_000,
  power: 5_000,
};

/** An own sample may stick out of its workout, but one this many times as long is a day's total. */
export const MAX_OWN_SPAN_IN_RUNS = 2;

export const isAmount = (kind: SampleKind): kind is AmountKind => kind === 'distance' || kind === 'steps';
