import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { SampleKind } from '../../interfaces/samples';

/** All that the app may call. Nothing here writes. */
export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | 'enableBackgroundDelivery'
  | 'getRequestStatusForAuthorization'
  | 'queryQuantitySamples'
  | 'queryWorkoutSamples'
  | 'queryWorkoutSamplesWithAnchor'
  | 'requestAuthorization'
  | 'subscribeToChanges'
>;

export type WorkoutProxy = Awaited<ReturnType<HealthKitLibrary['queryWorkoutSamples']>>[number];

export const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';

/** Without a unit, HealthKit answers in the one that the user prefers. */
export const QUANTITIES = {
  distance: { identifier: 'HKQuantityTypeIdentifierDistanceWalkingRunning', unit: 'm' },
  heartRate: { identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  strideLength: { identifier: 'HKQuantityTypeIdentifierRunningStrideLength', unit: 'm' },
  groundContactTime: { identifier: 'HKQuantityTypeIdentifierRunningGroundContactTime', unit: 'ms' },
  power: { identifier: 'HKQuantityTypeIdentifierRunningPower', unit: 'W' },
} as const satisfies Record<SampleKind, { identifier: HealthKit.QuantityTypeIdentifier; unit: string }>;

export const READ_TYPES: readonly HealthKit.ObjectTypeIdentifier[] = [
  WORKOUT_TYPE,
  'HKWorkoutRouteTypeIdentifier',
  ...Object.values(QUANTITIES).map(({ identifier }) => identifier),
];
