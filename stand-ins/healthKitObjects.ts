import {
  WorkoutActivityType,
  WorkoutEventType,
  type QuantitySample,
  type QuantityTypeIdentifier,
  type SourceRevision,
  type WorkoutRoute,
} from '@kingstinct/react-native-healthkit/types';
import { memoizeWith } from 'ramda';
import type { RecordedPoint, RecordedSample, RecordedWorkout } from '../history/types';
import type { DailyKind } from '../src/interfaces/daily';
import type { SampleKind } from '../src/interfaces/samples';
import type { WorkoutProxy } from '../src/modules/device/health/healthKitTypes';

/** Written apart from the adapter's table, so that a slip in either shows. The first unit is the user's preferred one. */
const QUANTITY_TYPES: Partial<
  Record<QuantityTypeIdentifier, { kind: SampleKind | DailyKind; units: Record<string, number> }>
> = {
  HKQuantityTypeIdentifierDistanceWalkingRunning: { kind: 'distance', units: { mi: 1 / 1609.344, m: 1 } },
  HKQuantityTypeIdentifierHeartRate: { kind: 'heartRate', units: { 'count/s': 1 / 60, 'count/min': 1 } },
  HKQuantityTypeIdentifierStepCount: { kind: 'steps', units: { count: 1 } },
  HKQuantityTypeIdentifierRunningStrideLength: { kind: 'strideLength', units: { ft: 1 / 0.3048, m: 1 } },
  HKQuantityTypeIdentifierRunningGroundContactTime: { kind: 'groundContactTime', units: { s: 1 / 1000, ms: 1 } },
  HKQuantityTypeIdentifierRunningPower: { kind: 'power', units: { W: 1 } },
  HKQuantityTypeIdentifierVO2Max: { kind: 'vo2max', units: { 'l/kg*min': 1 / 1000, 'ml/kg*min': 1 } },
  HKQuantityTypeIdentifierRestingHeartRate: { kind: 'restingHr', units: { 'count/s': 1 / 60, 'count/min': 1 } },
};

export function quantityOf(identifier: QuantityTypeIdentifier, requestedUnit: string | undefined) {
  const type = QUANTITY_TYPES[identifier];
  if (!type) throw new Error(`Authorization not determined for ${identifier} (Code=5)`);
  const unit = requestedUnit ?? Object.keys(type.units)[0];
  if (!(unit in type.units)) throw new Error(`Supplied invalid '${unit}' as HKUnit`);
  return { identifier, kind: type.kind, unit, factor: type.units[unit] };
}

export type Quantity = ReturnType<typeof quantityOf>;

export const sourceRevisionOf = memoizeWith(String, (name: string): SourceRevision => {
  const bundleIdentifier = `app.${name}`;
  return {
    operatingSystemVersion: '18.0.0',
    source: {
      // As on a phone, where the native object's own name hides the source's.
      name: 'SourceProxy',
      bundleIdentifier,
      toJSON: () => ({ name, bundleIdentifier }),
      equals: () => false,
      dispose: () => undefined,
    },
  };
});

const BASE_SAMPLE = {
  metadata: {},
  hasUndeterminedDuration: false,
  sampleType: {
    identifier: '',
    allowsRecalibrationForEstimates: false,
    isMinimumDurationRestricted: false,
    isMaximumDurationRestricted: false,
  },
};

export const toQuantitySample = (
  [startMs, endMs, value, source]: RecordedSample,
  quantity: Quantity,
  uuid = '',
): QuantitySample => ({
  uuid,
  quantityType: quantity.identifier,
  quantity: value * quantity.factor,
  unit: quantity.unit,
  startDate: new Date(startMs),
  endDate: new Date(endMs),
  sourceRevision: sourceRevisionOf(source),
  metadata: BASE_SAMPLE.metadata,
  hasUndeterminedDuration: false,
  sampleType: BASE_SAMPLE.sampleType,
});

/** In two pieces, the later one first: HealthKit promises no order. */
export function toRoutePieces(points: readonly RecordedPoint[]): WorkoutRoute[] {
  const locations = points.map(
    ([timeMs, latitude, longitude, altitude = null, horizontalAccuracy = 5, verticalAccuracy = 3]) => ({
      date: new Date(timeMs),
      latitude,
      longitude,
      horizontalAccuracy,
      altitude: altitude ?? 0,
      verticalAccuracy: altitude === null ? -1 : verticalAccuracy,
      course: -1,
      speed: -1,
      speedAccuracy: -1,
    }),
  );
  const half = locations.length >> 1;
  return [locations.slice(half), locations.slice(0, half)]
    .filter((piece) => piece.length > 0)
    .map((piece) => ({ locations: piece }));
}

const unexpected = () => {
  throw new Error('The app has no use for this call.');
};

export function toWorkoutProxy(
  workout: RecordedWorkout,
  calls: Pick<WorkoutProxy, 'getStatistic' | 'getWorkoutRoutes' | 'dispose'>,
): WorkoutProxy {
  return {
    name: 'WorkoutProxy',
    uuid: workout.uuid,
    workoutActivityType: WorkoutActivityType[workout.activityType as 'running'] ?? WorkoutActivityType.other,
    startDate: new Date(workout.start),
    endDate: new Date(workout.end),
    duration: { unit: 's', quantity: workout.durationSec },
    totalDistance: workout.distanceM === null ? undefined : { unit: 'meters', quantity: workout.distanceM },
    sourceRevision: sourceRevisionOf(workout.source),
    metadataTimeZone: workout.timeZone ?? undefined,
    metadataIndoorWorkout: workout.indoor ?? undefined,
    metadataElevationAscended: workout.elevationGainM ? { unit: 'm', quantity: workout.elevationGainM } : undefined,
    metadataWasUserEntered: workout.userEntered ?? undefined,
    metadataWeatherTemperature:
      typeof workout.temperatureC === 'number' ? { unit: 'degC', quantity: workout.temperatureC } : undefined,
    activities: (workout.activities ?? []).map(([startMs, endMs], index) => ({
      uuid: `${workout.uuid}-${index}`,
      startDate: new Date(startMs),
      endDate: new Date(endMs),
      duration: (endMs - startMs) / 1000,
    })),
    events: workout.events?.map(({ type, at, from = at }) => ({
      type: WorkoutEventType[type as 'pause'] ?? WorkoutEventType.pauseOrResumeRequest,
      startDate: new Date(from),
      endDate: new Date(at),
    })),
    equals: unexpected,
    toJSON: unexpected,
    saveWorkoutRoute: unexpected,
    getWorkoutPlan: unexpected,
    getAllStatistics: unexpected,
    ...BASE_SAMPLE,
    ...calls,
  };
}
