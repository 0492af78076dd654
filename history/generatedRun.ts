import { sum } from 'ramda';
import type { SampleKind } from '../src/interfaces/samples';
import { placesOn, type Ground } from './generatedGround';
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
  /** Ground of its own when absent. */
  readonly ground?: Ground;
}

const SOURCE = 'Apple Watch';
const HOME = { latitude: 47, longitude: 8 };
const METRES_PER_DEGREE = 111_195;
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos((HOME.latitude * Math.PI) / 180);
const GPS_DRIFT_M = 5;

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
        cadence: 136 + (serial % 5) + 10 * speed,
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

  /** With an error that drifts, as a receiver's does. */
  function route(): RecordedPoint[] {
    const all = steps();
    const places = placesOn(
      plan.ground ?? serial,
      all.map(({ speed }) => speed * stepSec),
      distanceM,
    );
    return places.map(({ eastM, northM }, index): RecordedPoint => {
      const drift = (periodSec: number) => GPS_DRIFT_M * Math.sin(serial + (index * stepSec) / periodSec);
      return [
        index > 0 ? all[index - 1].toMs : startMs,
        HOME.latitude + (northM + drift(31)) / METRES_PER_DEGREE,
        HOME.longitude + (eastM + drift(47)) / METRES_PER_DEGREE_EAST,
      ];
    });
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
      indoor,
      elevationGainM: indoor || plan.ground === 'athleticsTrack' ? null : Math.round(distanceM / (110 + (serial % 9))),
      events: pauseSec > 0 ? pause : [],
    },
    samples,
    route: indoor ? () => [] : route,
  };
}
