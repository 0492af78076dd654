import type { RecordedWorkout, Skipped } from '../types';
import { parseDate, parseTimeZone } from './dates';
import { unlessOdd } from './oddValue';
import { parseClimbM, parseFlag, parseQuantity, parseTemperatureC, UNITS } from './values';
import { readXml, type Attributes } from './xml';

const RUNNING = 'HKWorkoutActivityTypeRunning';
const DISTANCE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';

type Draft = { -readonly [Field in keyof RecordedWorkout]: RecordedWorkout[Field] } & {
  events: NonNullable<RecordedWorkout['events']>[number][];
  activities: [number, number][];
};

export interface FoundRun {
  readonly workout: RecordedWorkout;
  /** Of its route files. */
  readonly paths: ReadonlySet<string>;
}

const metresOf = (value?: string, unit?: string) => parseQuantity(value, unit, UNITS.metres);
const secondsOf = ({ duration, durationUnit }: Attributes) => parseQuantity(duration, durationUnit, UNITS.seconds);

/** Its dates are all that a run cannot do without. */
function draftOf(attributes: Attributes, skipped: Skipped): Draft {
  const { duration, totalDistance, totalDistanceUnit, sourceName = '' } = attributes;
  const [start, end] = [parseDate(attributes.startDate), parseDate(attributes.endDate)];
  const draft: Draft = {
    uuid: '',
    activityType: 'running',
    start,
    end,
    durationSec: (end - start) / 1000,
    distanceM: null,
    source: sourceName,
    events: [],
    activities: [],
  };
  if (duration !== undefined) unlessOdd(skipped, () => (draft.durationSec = secondsOf(attributes)));
  if (totalDistance !== undefined)
    unlessOdd(skipped, () => (draft.distanceM = metresOf(totalDistance, totalDistanceUnit)));
  return draft;
}

function addMetadata(draft: Draft, { key, value = '' }: Attributes): void {
  if (key === 'HKTimeZone') draft.timeZone = parseTimeZone(value);
  if (key === 'HKIndoorWorkout') draft.indoor = parseFlag(value);
  if (key === 'HKWasUserEntered') draft.userEntered = parseFlag(value);
  if (key === 'HKElevationAscended') draft.elevationGainM = parseClimbM(value);
  if (key === 'HKWeatherTemperature') draft.temperatureC = parseTemperatureC(value);
}

function eventOf(attributes: Attributes): Draft['events'][number] {
  const name = (attributes.type ?? '').replace('HKWorkoutEventType', '');
  const from = parseDate(attributes.date);
  const type = name.charAt(0).toLowerCase() + name.slice(1);
  const isInterval = (type === 'lap' || type === 'segment') && attributes.duration !== undefined;
  return { type, from, at: from + (isInterval ? secondsOf(attributes) * 1000 : 0) };
}

/** Only a workout's own children count, as an activity repeats events and statistics of its own. */
function addChild(draft: Draft, name: string, attributes: Attributes): void {
  if (name === 'MetadataEntry') addMetadata(draft, attributes);
  if (name === 'WorkoutEvent') draft.events.push(eventOf(attributes));
  if (name === 'WorkoutActivity') {
    const { startDate, endDate } = attributes;
    draft.activities.push([parseDate(startDate), endDate === undefined ? draft.end : parseDate(endDate)]);
  }
  if (name === 'WorkoutStatistics' && attributes.type === DISTANCE && attributes.sum !== undefined)
    draft.distanceM = metresOf(attributes.sum, attributes.unit);
}

/** An export has no uuids. This one is made of what stays the same from one export to the next. */
async function uuidOf({ start, end, source }: Draft, takenCounts: Map<string, number>): Promise<string> {
  const key = JSON.stringify([start, end, source]);
  const taken = takenCounts.get(key) ?? 0;
  takenCounts.set(key, taken + 1);
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(key + taken));
  const hex = Array.from(new Uint8Array(digest, 0, 16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.toUpperCase().replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** The running workouts, in the file's order. */
export async function readRuns(chunks: AsyncIterable<Uint8Array>, skipped: Skipped): Promise<FoundRun[]> {
  const runs: { workout: Draft; paths: Set<string> }[] = [];
  let current: (typeof runs)[number] | null = null;
  await readXml(chunks, 'HealthData', 'Workout', {
    open(name, attributes, depth) {
      if (depth === 1) {
        const isRun = name === 'Workout' && attributes.workoutActivityType === RUNNING;
        current = isRun ? { workout: draftOf(attributes, skipped), paths: new Set() } : null;
        if (current) runs.push(current);
      } else if (current && name === 'FileReference') {
        current.paths.add(attributes.path ?? '');
      } else if (current && depth === 2) {
        const { workout } = current;
        unlessOdd(skipped, () => addChild(workout, name, attributes));
      }
    },
  });
  const takenCounts = new Map<string, number>();
  for (const { workout } of runs) workout.uuid = await uuidOf(workout, takenCounts);
  return runs;
}
