import type { DailyKind } from '../../src/interfaces/daily';
import type { SampleKind } from '../../src/interfaces/samples';
import { IntervalIndex } from '../../stand-ins/IntervalIndex';
import type { Skipped } from '../types';
import { parseDate } from './dates';
import { unlessOdd } from './oddValue';
import type { ExportedRun, HealthExport } from './types';
import { parseQuantity, UNITS, type Units } from './values';
import { readXml, type Attributes } from './xml';

type RecordType = { readonly units: Units } & (
  { readonly kind: SampleKind; readonly isDaily?: undefined } | { readonly kind: DailyKind; readonly isDaily: true }
);

const RECORD_TYPES = new Map<string | undefined, RecordType>([
  ['HKQuantityTypeIdentifierDistanceWalkingRunning', { kind: 'distance', units: UNITS.metres }],
  ['HKQuantityTypeIdentifierHeartRate', { kind: 'heartRate', units: UNITS.bpm }],
  ['HKQuantityTypeIdentifierStepCount', { kind: 'steps', units: UNITS.count }],
  ['HKQuantityTypeIdentifierRunningStrideLength', { kind: 'strideLength', units: UNITS.metres }],
  ['HKQuantityTypeIdentifierRunningGroundContactTime', { kind: 'groundContactTime', units: UNITS.milliseconds }],
  ['HKQuantityTypeIdentifierRunningPower', { kind: 'power', units: UNITS.watts }],
  ['HKQuantityTypeIdentifierVO2Max', { kind: 'vo2max', isDaily: true, units: UNITS.vo2max }],
  ['HKQuantityTypeIdentifierRestingHeartRate', { kind: 'restingHr', isDaily: true, units: UNITS.bpm }],
]);

/** A workout that ends as it starts reaches as far as its duration. The app also looks at what only touches it. */
const windowOf = ({ workout: { start, end, durationSec } }: ExportedRun) =>
  [start - 1, Math.max(end, start + durationSec * 1000) + 1] as const;

/** Gives each run its own samples: those of its source that lie inside it. Of the rest, only what overlaps a run is kept. */
export async function readRecords(
  chunks: AsyncIterable<Uint8Array>,
  runs: readonly ExportedRun[],
  skipped: Skipped,
): Promise<Pick<HealthExport, 'looseSamples' | 'daily'>> {
  const byTime = new IntervalIndex(runs, windowOf);
  const looseSamples: HealthExport['looseSamples'] = {};
  const daily: HealthExport['daily'] = {};
  // One copy of each name, as a piece of a chunk's text would keep the whole chunk in memory.
  const names = new Map<string, string>();
  function shared(name: string): string {
    if (!names.has(name)) names.set(name, name);
    return names.get(name) ?? name;
  }

  function add(type: RecordType, attributes: Attributes): void {
    const { startDate, endDate, sourceName = '' } = attributes;
    const startMs = parseDate(startDate);
    const endMs = endDate === startDate ? startMs : parseDate(endDate);
    const during = type.isDaily ? null : byTime.overlapping(startMs, endMs);
    if (during?.length === 0) return;

    const value = parseQuantity(attributes.value, attributes.unit, type.units);
    const owner = during?.find(
      ({ workout }) => workout.source === sourceName && workout.start <= startMs && endMs <= workout.end,
    );
    if (type.isDaily) (daily[type.kind] ??= []).push([startMs, endMs, value, shared(sourceName)]);
    else if (owner) (owner.samples[type.kind] ??= []).push(startMs, endMs, value);
    else (looseSamples[type.kind] ??= []).push([startMs, endMs, value, shared(sourceName)]);
  }

  await readXml(chunks, 'HealthData', 'HealthData', {
    open(name, attributes, depth) {
      const type = name === 'Record' && depth === 1 ? RECORD_TYPES.get(attributes.type) : undefined;
      if (type) unlessOdd(skipped, () => add(type, attributes));
    },
  });
  return { looseSamples, daily };
}
