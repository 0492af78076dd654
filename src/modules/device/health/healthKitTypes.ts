import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { DailyKind } from '../../../interfaces/daily';
import type { AccessScope } from '../../../interfaces/health';
import type { SampleKind } from '../../../interfaces/samples';

/** All that the app may call. Nothing here writes. */
export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | 'enableBackgroundDelivery'
  | 'getRequestStatusForAuthorization'
  | 'queryQuantitySamples'
  | 'queryQuantitySamplesWithAnchor'
  | 'querySources'
  | 'queryStatisticsCollectionForQuantitySeparateBySource'
  | 'queryWorkoutSamples'
  | 'queryWorkoutSamplesWithAnchor'
  | 'requestAuthorization'
  | 'subscribeToChanges'
>;

export type WorkoutProxy = Awaited<ReturnType<HealthKitLibrary['queryWorkoutSamples']>>[number];

export const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
export const TRACK_TYPE = 'HKWorkoutRouteTypeIdentifier';

/** Without a unit, HealthKit answers in the one that the user prefers. */
type Quantity = { identifier: HealthKit.QuantityTypeIdentifier; unit: string };

export const QUANTITIES = {
  distance: { identifier: 'HKQuantityTypeIdentifierDistanceWalkingRunning', unit: 'm' },
  heartRate: { identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  strideLength: { identifier: 'HKQuantityTypeIdentifierRunningStrideLength', unit: 'm' },
  groundContactTime: { identifier: 'HKQuantityTypeIdentifierRunningGroundContactTime', unit: 'ms' },
  power: { identifier: 'HKQuantityTypeIdentifierRunningPower', unit: 'W' },
} as const satisfies Record<SampleKind, Quantity>;

export const DAILY_QUANTITIES = {
  vo2max: { identifier: 'HKQuantityTypeIdentifierVO2Max', unit: 'ml/kg*min' },
  restingHr: { identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
} as const satisfies Record<DailyKind, Quantity>;

/** One type that was never asked for makes a prompt due for its whole set, so a new type needs a scope of its own. */
export const READ_TYPES: Record<AccessScope, readonly HealthKit.ObjectTypeIdentifier[]> = {
  runs: [WORKOUT_TYPE, TRACK_TYPE, ...Object.values(QUANTITIES).map(({ identifier }) => identifier)],
  daily: Object.values(DAILY_QUANTITIES).map(({ identifier }) => identifier),
};
