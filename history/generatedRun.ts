import { aperture, range, sum } from 'ramda';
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
  readonly isHilly?: boolean;
  /** Between a warm-up and a cool-down. A watch that has led the session saves its steps. */
  readonly reps?: { readonly repSec: number; readonly recoverySec: number; readonly hasSteps: boolean };
  readonly temperatureC?: number;
}

const SOURCE = 'Apple Watch';
const HOME = { latitude: 47, longitude: 8, altitudeM: 410 };
const METRES_PER_DEGREE = 111_195;
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos((HOME.latitude * Math.PI) / 180);
const GPS_DRIFT_M = 5;

const WARM_UP_SEC = 420;
const HILLY_M_PER_KM = 45;

/** The times at which a session's reps start and end, in turn. */
function repBoundsSec({ reps, durationSec }: RunPlan): number[] {
  if (!reps) return [];
  const { repSec, recoverySec } = reps;
  const count = Math.floor((durationSec - 2 * WARM_UP_SEC + recoverySec) / (repSec + recoverySec));
  return range(0, count).flatMap((rep) => [0, repSec].map((sec) => WARM_UP_SEC + rep * (repSec + recoverySec) + sec));
}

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

  const boundsSec = repBoundsSec(plan);
  const isFlat = indoor || plan.ground === 'athleticsTrack';
  const climbM = Math.round(plan.isHilly ? (distanceM * HILLY_M_PER_KM) / 1000 : distanceM / (110 + (serial % 9)));
  const hills = plan.isHilly ? 2 : Math.ceil(distanceM / 1500);
  const hillAngleAt = (index: number) => (2 * Math.PI * hills * index) / count;

  function paceOfSession(atSec: number): number {
    const passed = boundsSec.filter((boundSec) => boundSec <= atSec).length;
    if (passed === 0 || passed === boundsSec.length) return 1;
    return passed % 2 === 1 ? 1.3 : 0.75;
  }

  /** The run in even steps of time, with a speed that rolls. */
  function steps() {
    const random = seededRandom(serial);
    const phase = random(0, 2 * Math.PI);
    const efforts = Array.from(
      { length: count },
      (_, index) =>
        paceOfSession(index * stepSec) +
        (plan.reps ? 0.02 : 0.06) * Math.sin(phase + (index * stepSec) / 170) +
        random(-0.04, 0.04),
    );
    const paces = efforts.map(
      (effort, index) => effort / (plan.isHilly ? 1.3 + 0.45 * Math.sin(hillAngleAt(index)) : 1),
    );
    const metresPerEffort = distanceM / sum(paces);
    return efforts.map((effort, index) => {
      const speed = (paces[index] * metresPerEffort) / stepSec;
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
        HOME.altitudeM + (isFlat ? 0 : ((1 - Math.cos(hillAngleAt(index))) * climbM) / hills / 2),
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
      elevationGainM: isFlat ? null : climbM,
      temperatureC: plan.temperatureC,
      activities: plan.reps?.hasSteps
        ? aperture(
            2,
            [0, ...boundsSec, durationSec].map((atSec) => startMs + atSec * 1000),
          )
        : null,
      events: pauseSec > 0 ? pause : [],
    },
    samples,
    route: indoor ? () => [] : route,
  };
}
