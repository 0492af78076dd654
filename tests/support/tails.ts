import { range, sum } from 'ramda';

// What follows a run while the watch goes on. A leg has seconds, m/s, a heart rate and steps a minute.

export const rest = (sec, speed = 0) => ({ sec, speed, bpm: 80, spm: 0 });
export const walk = (sec) => ({ sec, speed: 1.35, bpm: 100, spm: 110 });
export const drive = (sec, speed = 13.3) => ({ sec, speed, bpm: 85, spm: 0 });
export const times = (count, ...legs) => range(0, count).flatMap(() => legs);

export const CUT_TAILS = {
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
  'cycling home for 5.4 km': [{ sec: 900, speed: 6, bpm: 115, spm: 0 }],
};

const STEP_SEC = 5;
const M_PER_DEGREE = 111_195.08;

/**
 * The same workout, which goes on with those of its kinds that it has. The heart takes `recoverySec` to come two thirds
 * of the way to a leg's rate.
 */
export function withTail(entry, legs, { recoverySec = 0 } = {}) {
  const { workout } = entry;
  const { end, source } = workout;
  const added = { distance: [], heartRate: [], steps: [], route: [] };
  const route = entry.route().filter(([timeMs]) => timeMs <= end);
  const [, lastLatitude, longitude, ...height] = route.at(-1) ?? [];
  let [atMs, latitude, bpm] = [end, lastLatitude, entry.samples('heartRate').at(-1)?.[2]];
  for (const leg of legs) {
    for (let sec = 0; sec < leg.sec; sec += STEP_SEC) {
      const span = [atMs, (atMs += STEP_SEC * 1000)];
      bpm = leg.bpm + (bpm - leg.bpm || 0) * Math.exp(-STEP_SEC / recoverySec);
      if (leg.speed) added.distance.push([...span, leg.speed * STEP_SEC, source]);
      if (leg.spm) added.steps.push([...span, (leg.spm * STEP_SEC) / 60, source]);
      if (leg.bpm) added.heartRate.push([span[0], span[0], Math.round(bpm), source]);
      added.route.push([atMs, (latitude += (leg.speed * STEP_SEC) / M_PER_DEGREE), longitude, ...height]);
    }
  }
  const followed = (own, more = []) => (own.length > 0 ? [...own, ...more] : own);
  const resumes = ['resume', 'motionResumed'].map((type) => ({ type, at: end }));
  return {
    workout: {
      ...workout,
      end: atMs,
      durationSec: workout.durationSec + (atMs - end) / 1000,
      distanceM: workout.distanceM + sum(legs.map(({ sec, speed }) => sec * speed)),
      events: [...(workout.events ?? []).filter(({ at }) => at < end), ...resumes],
    },
    samples: (kind) =>
      followed(
        entry.samples(kind).filter(([, endMs]) => endMs <= end),
        added[kind],
      ),
    route: () => followed(route, added.route),
  };
}
