import { range, sum } from 'ramda';
import type { SampleKind } from '../src/interfaces/samples';
import type { HistoryEntry, RecordedPoint, RecordedSample } from './types';

// What follows a run while the watch goes on.

export interface Leg {
  readonly sec: number;
  /** In m/s. */
  readonly speed: number;
  /** Each is not recorded where it is absent. */
  readonly bpm?: number;
  readonly spm?: number;
}

export const rest = (sec: number, speed = 0): Leg => ({ sec, speed, bpm: 80 });
export const walk = (sec: number): Leg => ({ sec, speed: 1.35, bpm: 100, spm: 110 });
export const drive = (sec: number, speed = 13.3): Leg => ({ sec, speed, bpm: 85 });
export const times = (count: number, ...legs: Leg[]): Leg[] => range(0, count).flatMap(() => legs);

export const CUT_TAILS: Readonly<Record<string, readonly Leg[]>> = {
  '15 minutes at rest': [rest(900)],
  '4 hours at rest': [rest(14_400)],
  '25 minutes at rest while GPS drifts by 780 m': times(15, rest(40, 0.2), rest(35, 0.6), rest(25, 0.92)),
  '10 minutes’ sitting, and a walk of 70 s': [rest(600), walk(70)],
  'a drive of 8 km': [drive(600)],
  'a drive of 4 minutes': [drive(240, 14)],
  'a drive in traffic': times(8, drive(90, 8), rest(45)),
  'a drive from light to light': [rest(45), ...times(20, drive(30, 8), rest(30))],
  'a drive, with a walk from the car': [rest(60), drive(600), rest(30), walk(120)],
  'a drive that begins and ends at a crawl': [rest(120), drive(40, 3), drive(500), drive(100, 3), rest(40)],
  'cycling home for 5.4 km': [{ sec: 900, speed: 6, bpm: 115 }],
};

const STEP_SEC = 5;
const M_PER_DEGREE = 111_195.08;

/**
 * The same workout, which goes on with those of its kinds that it has. The heart takes `recoverySec` to come two thirds
 * of the way to a leg's rate.
 */
export function withTail(entry: HistoryEntry, legs: readonly Leg[], { recoverySec = 0 } = {}): HistoryEntry {
  const { workout } = entry;
  const { end, source } = workout;
  const ownOf = (kind: SampleKind) => entry.samples(kind).filter(([, endMs]) => endMs <= end);
  const route = entry.route().filter(([timeMs]) => timeMs <= end);
  const [, lastLatitude = 0, longitude = 0, altitudeM] = route.at(-1) ?? [];
  const [distance, heartRate, steps]: RecordedSample[][] = [[], [], []];
  const points: RecordedPoint[] = [];
  let [toMs, latitude, bpm] = [end, lastLatitude, ownOf('heartRate').at(-1)?.[2] ?? 0];
  for (const leg of legs) {
    for (let sec = 0; sec < leg.sec; sec += STEP_SEC) {
      const fromMs = toMs;
      toMs += STEP_SEC * 1000;
      latitude += (leg.speed * STEP_SEC) / M_PER_DEGREE;
      points.push([toMs, latitude, longitude, altitudeM]);
      if (leg.speed) distance.push([fromMs, toMs, leg.speed * STEP_SEC, source]);
      if (leg.spm) steps.push([fromMs, toMs, (leg.spm * STEP_SEC) / 60, source]);
      if (!leg.bpm) continue;
      bpm = leg.bpm + (bpm - leg.bpm) * Math.exp(-STEP_SEC / recoverySec);
      heartRate.push([fromMs, fromMs, Math.round(bpm), source]);
    }
  }
  const added: Partial<Record<SampleKind, RecordedSample[]>> = { distance, heartRate, steps };
  const followed = <Each>(own: Each[], more: Each[] = []) => (own.length > 0 ? [...own, ...more] : own);
  const resumes = ['resume', 'motionResumed'].map((type) => ({ type, at: end }));
  return {
    workout: {
      ...workout,
      end: toMs,
      durationSec: workout.durationSec + (toMs - end) / 1000,
      distanceM: (workout.distanceM ?? 0) + sum(legs.map(({ sec, speed }) => sec * speed)),
      events: [...(workout.events ?? []).filter(({ at }) => at < end), ...resumes],
    },
    samples: (kind) => followed(ownOf(kind), added[kind]),
    route: () => followed(route, points),
  };
}
