import { TextReader, ZipWriter } from '@zip.js/zip.js';
import { range, splitEvery } from 'ramda';
import type { SampleKind } from '../../src/interfaces/samples';
import type { History, HistoryEntry, RecordedPoint, RecordedSample } from '../types';

// Writes a history as Health would export it, for tests and the benchmark.

export interface ExportStyle {
  /** Before iOS 16, the distance is an attribute of the workout. */
  readonly isOld?: boolean;
  readonly inMiles?: boolean;
  readonly folder?: string;
  readonly name?: string;
  readonly doctype?: string;
  /** How many route files a track comes in. */
  readonly pieces?: number;
  /** Records that have nothing to do with the runs. */
  readonly otherRecords?: Iterable<string>;
}

const capitalised = (text: string) => text[0].toUpperCase() + text.slice(1);

const exportDate = (atMs: number): string =>
  `${new Date(atMs + 3600_000).toISOString().slice(0, 19).replace('T', ' ')} +0100`;

const escaped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/"/g, '&quot;');
const datesOf = (startMs: number, endMs: number) => `startDate="${exportDate(startMs)}" endDate="${exportDate(endMs)}"`;
const lengthOf = (metres: number, { inMiles }: ExportStyle) =>
  inMiles ? [metres / 1609.344, 'mi'] : [metres / 1000, 'km'];

export function recordXml(
  type: string,
  unit: string | number,
  [startMs, endMs, value, source]: RecordedSample,
): string {
  return ` <Record type="HKQuantityTypeIdentifier${type}" sourceName="${escaped(source)}" sourceVersion="11.2" device="&lt;&lt;HKDevice: 0x303d8a940&gt;, name:Apple Watch, model:Watch&gt;" unit="${unit}" creationDate="${exportDate(endMs)}" ${datesOf(startMs, endMs)} value="${value}"/>\n`;
}

function* recordsOf({ entries, looseSamples, daily }: History, style: ExportStyle): Generator<string> {
  const types: [SampleKind, string, string, number][] = [
    ['distance', 'DistanceWalkingRunning', style.inMiles ? 'mi' : 'km', style.inMiles ? 1609.344 : 1000],
    ['heartRate', 'HeartRate', 'count/min', 1],
    ['steps', 'StepCount', 'count', 1],
    ['strideLength', 'RunningStrideLength', style.inMiles ? 'cm' : 'm', style.inMiles ? 0.01 : 1],
    ['groundContactTime', 'RunningGroundContactTime', 'ms', 1],
    ['power', 'RunningPower', 'W', 1],
  ];
  for (const [kind, type, unit, factor] of types) {
    const xmlOf = (samples: readonly RecordedSample[] = []) =>
      samples
        .map(([startMs, endMs, value, source]) => recordXml(type, unit, [startMs, endMs, value / factor, source]))
        .join('');
    for (const entry of entries) yield xmlOf(entry.samples(kind));
    yield xmlOf(looseSamples?.[kind]);
  }
  for (const sample of daily?.vo2max ?? []) yield recordXml('VO2Max', 'mL/min·kg', sample);
  for (const sample of daily?.restingHr ?? []) yield recordXml('RestingHeartRate', 'count/min', sample);
}

const routePath = (index: number, piece: number) => `/workout-routes/route_${index}_${piece}.gpx`;

function workoutXml(entry: HistoryEntry, index: number, style: ExportStyle): string {
  const { workout } = entry;
  const { distanceM, temperatureC } = workout;
  const [length, unit] = lengthOf(distanceM ?? 0, style);
  const total = style.isOld && distanceM !== null ? ` totalDistance="${length}" totalDistanceUnit="${unit}"` : '';
  const statistic = (amount: string | number) =>
    `<WorkoutStatistics type="HKQuantityTypeIdentifierDistanceWalkingRunning" ${datesOf(workout.start, workout.end)} sum="${amount}" unit="${unit}"/>`;
  const metadata = {
    HKTimeZone: workout.timeZone,
    HKIndoorWorkout: Number(workout.indoor ?? false),
    HKWasUserEntered: workout.userEntered ? 1 : null,
    HKElevationAscended: workout.elevationGainM ? `${workout.elevationGainM * 100} cm` : null,
    HKWeatherTemperature:
      typeof temperatureC === 'number'
        ? style.inMiles
          ? `${temperatureC * 1.8 + 32} degF`
          : `${temperatureC} degC`
        : null,
  };
  const pieces = entry.route().length > 0 ? (style.pieces ?? 1) : 0;
  return [
    ` <Workout workoutActivityType="HKWorkoutActivityType${capitalised(workout.activityType)}" duration="${workout.durationSec / 60}" durationUnit="min"${total} sourceName="${escaped(workout.source)}" ${datesOf(workout.start, workout.end)}>`,
    ...Object.entries(metadata).flatMap(([key, value]) =>
      value === null || value === undefined ? [] : `<MetadataEntry key="${key}" value="${value}"/>`,
    ),
    ...(workout.events ?? []).map(
      ({ type, at, from = at }) =>
        `<WorkoutEvent type="HKWorkoutEventType${capitalised(type)}" date="${exportDate(from)}"${at > from ? ` duration="${(at - from) / 60_000}" durationUnit="min"` : ''}/>`,
    ),
    !style.isOld && distanceM !== null ? statistic(length) : '',
    ...(workout.activities ?? []).map(
      ([startMs, endMs]) =>
        `<WorkoutActivity ${datesOf(startMs, endMs)}><WorkoutEvent type="HKWorkoutEventTypePause" date="${exportDate(startMs)}"/>${statistic(0.1)}</WorkoutActivity>`,
    ),
    ...range(0, pieces).map(
      (piece) => `<WorkoutRoute><FileReference path="${routePath(index, piece)}"/></WorkoutRoute>`,
    ),
    '</Workout>\n',
  ].join('\n  ');
}

export function* exportXml(history: History, style: ExportStyle = {}): Generator<string> {
  yield `<?xml version="1.0" encoding="UTF-8"?>\n${style.doctype ?? ''}\n<HealthData locale="en_GB">\n`;
  yield* style.otherRecords ?? [];
  yield* recordsOf(history, style);
  for (const [index, entry] of history.entries.entries()) yield workoutXml(entry, index, style);
  yield '</HealthData>\n';
}

function gpxOf(points: readonly RecordedPoint[]): string {
  const xmlOf = ([timeMs, latitude, longitude, altitudeM, accuracyM = 5, verticalM = 3]: RecordedPoint) =>
    `<trkpt lon="${longitude}" lat="${latitude}">${typeof altitudeM === 'number' ? `<ele>${altitudeM}</ele>` : ''}<time>${new Date(timeMs).toISOString()}</time><extensions><hAcc>${accuracyM}</hAcc><vAcc>${verticalM}</vAcc></extensions></trkpt>\n`;
  return `<?xml version="1.0"?>\n<gpx version="1.1"><metadata><time>2027-01-05T00:00:00Z</time></metadata><trk><trkseg>\n${points.map(xmlOf).join('')}</trkseg></trk></gpx>\n`;
}

/** The zip is streamed, so that it may be of any size. */
export async function writeExportZip(history: History, target: WritableStream, style: ExportStyle = {}): Promise<void> {
  const { folder = 'apple_health_export', name = 'export.xml', pieces = 1 } = style;
  const zip = new ZipWriter(target, { useWebWorkers: false });
  const texts = exportXml(history, style);
  const xml = new ReadableStream<Uint8Array>({
    pull(controller) {
      const { done, value } = texts.next();
      if (done) controller.close();
      else controller.enqueue(new TextEncoder().encode(value));
    },
  });
  await zip.add(`${folder}/export_cda.xml`, new TextReader('<ClinicalDocument/>'));
  await zip.add(`${folder}/${name}`, xml);
  for (const [index, entry] of history.entries.entries()) {
    const points = entry.route();
    const parts = points.length > 0 ? splitEvery(Math.ceil(points.length / pieces), points) : [];
    for (const [piece, part] of parts.entries())
      await zip.add(folder + routePath(index, piece), new TextReader(gpxOf(part)));
  }
  await zip.close();
}
