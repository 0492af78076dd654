import { sum } from 'ramda';
import type { SampleKind } from '../src/interfaces/samples';
import { seededRandom } from './random';
import type { HistoryEntry, RecordedPoint, RecordedSample } from './types';

export interface RunPlan {
  /** Gives the uuid, and seeds the samples. */
  readonly serial: number;
  readonly startMs: number;
  readonly distanceM: number;
  readonly durationSec: number;
  readonly heartRate: number;
  readonly pauseSec?: number;
  readonly indoor?: boolean;
  readonly sampleSec?: number;
}

const SOURCE = 'Apple Watch';
const HOME = { latitude: 47, longitude: 8 };
const METRES_PER_DEGREE = 111_195;

export const uuidOf = (serial: number): string =>
  `00000000-0000-4000-8000-${serial.toString(16).toUpperCase().padStart(12, '0')}`;

/** A run as a watch records it. Its samples are made anew, and the same, each time they are asked for. */
export function generateRun(plan: RunPlan): HistoryEntry {
  const { serial, startMs, distanceM, durationSec, heartRate, pauseSec = 0, indoor = false, sampleSec = 5 } = plan;
  const count = Math.ceil(durationSec / sampleSec);
  const stepSec = durationSec / count;
  const pauseIndex = Math.floor(count * 0.4);
  const timeAt = (index: number, isResumed: boolean) =>
    Math.round(startMs + (index * stepSec + (isResumed ? pauseSec : 0)) * 1000);

  /** The run in even steps of time, with a speed that rolls like a hilly course. */
  function steps() {
    const random = seededRandom(serial);
    const phase = random(0, 2 * Math.PI);
    const efforts = Array.from(
      { length: count },
      (_, index) => 1 + 0.06 * Math.sin(phase + (index * stepSec) / 170) + random(-0.04, 0.04),
    );
    const metresPerEffort = distanceM / sum(efforts);
    return efforts.map((effort, index) => {
      const speed = (effort * metresPerEffort) / stepSec;
      const warmUp = 45 * Math.exp((-index * stepSec) / 90);
      return {
        fromMs: timeAt(index, index >= pauseIndex),
        toMs: timeAt(index + 1, index >= pauseIndex),
        speed,
        cadence: 138 + 10 * speed,
        bpm: Math.round(heartRate + 70 * (effort - 1) - warmUp + (8 * index) / count),
      };
    });
  }

  function samples(kind: SampleKind): RecordedSample[] {
    return steps().map(({ fromMs, toMs, speed, cadence, bpm }) => {
      if (kind === 'distance') return [fromMs, toMs, speed * stepSec, SOURCE];
      if (kind === 'steps') return [fromMs, toMs, (cadence * stepSec) / 60, SOURCE];
      if (kind === 'heartRate') return [fromMs, fromMs, bpm, SOURCE];
      if (kind === 'strideLength') return [fromMs, fromMs, (speed * 60) / cadence, SOURCE];
      return [fromMs, fromMs, Math.round(kind === 'power' ? 78 * speed : 330 - 24 * speed), SOURCE];
    });
  }

  /** One winding loop of the run's length. */
  function route(): RecordedPoint[] {
    const random = seededRandom(-serial);
    const [turn, bend, wiggle] = [random(0, 2 * Math.PI), random(0.3, 0.9), random(0.3, 0.7)];
    let { latitude, longitude } = HOME;
    let angle = 0;
    const points = steps().map(({ toMs, speed }): RecordedPoint => {
      const stepDeg = (speed * stepSec) / METRES_PER_DEGREE;
      angle += (2 * Math.PI * speed * stepSec) / distanceM;
      const heading = turn + 0.96 * angle + bend * Math.sin(2 * angle) + wiggle * Math.sin(7 * angle + turn);
      latitude += stepDeg * Math.cos(heading);
      longitude += (stepDeg * Math.sin(heading)) / Math.cos((latitude * Math.PI) / 180);
      return [toMs, latitude, longitude];
    });
    return [[startMs, HOME.latitude, HOME.longitude], ...points];
  }

  const pause = [
    { type: 'pause', at: timeAt(pauseIndex, false) },
    { type: 'resume', at: timeAt(pauseIndex, true) },
  ];
  return {
    workout: {
      uuid: uuidOf(serial),
      activityType: 'running',
      start: startMs,
      end: timeAt(count, true),
      durationSec,
      distanceM,
      source: SOURCE,
      events: pauseSec > 0 ? pause : [],
    },
    samples,
    route: indoor ? () => [] : route,
  };
}
