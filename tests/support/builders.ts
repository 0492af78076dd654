import { uuidOf } from '../../history/generatedRun';

export const NOW = Date.parse('2026-06-24T12:00:00Z');
export const DAY = 24 * 3600 * 1000;

/** Where sample times count from, unless a run says otherwise. Long enough ago that nothing more can arrive. */
export const START = Date.parse('2026-05-04T07:00:00Z');

let serial = 0;

/** Samples as [from, to, value, source] with times in seconds, back to back. `value` may depend on the time. */
export function spans(fromSec, toSec, stepSec, value, source = 'Watch') {
  return Array.from({ length: Math.round((toSec - fromSec) / stepSec) }, (_, index) => {
    const atSec = fromSec + index * stepSec;
    return [atSec, atSec + stepSec, typeof value === 'function' ? value(atSec) : value, source];
  });
}

/** The same, without a span. */
export const readings = (...args) => spans(...args).map(([atSec, , ...rest]) => [atSec, atSec, ...rest]);

export const inMs = (samples, start = START) =>
  samples.map(([fromSec, toSec, value, source = 'Watch']) => [
    start + fromSec * 1000,
    start + toSec * 1000,
    value,
    source,
  ]);

/** Route points as [time, latitude, longitude], due north at a steady speed. */
export const northward = (fromSec, toSec, speed, fromM = 0) =>
  spans(fromSec, toSec + 5, 5, 0).map(([atSec]) => [atSec, 47 + (fromM + (atSec - fromSec) * speed) / 111_195.08, 8]);

/** A 5 km in 25:00, unless told otherwise. Events, samples and route are timed in seconds from its start. */
export function run({
  start = START,
  durationSec = 1500,
  elapsedSec = durationSec,
  events = [],
  samples = {},
  route = [],
  ...rest
} = {}) {
  const startMs = typeof start === 'string' ? Date.parse(start) : start;
  return {
    workout: {
      uuid: uuidOf(++serial),
      activityType: 'running',
      start: startMs,
      end: startMs + elapsedSec * 1000,
      durationSec,
      distanceM: 5000,
      source: 'Watch',
      events: events.map(([type, atSec]) => ({ type, at: startMs + atSec * 1000 })),
      ...rest,
    },
    samples: (kind) => inMs(samples[kind] ?? [], startMs),
    route: () => route.map(([atSec, ...point]) => [startMs + atSec * 1000, ...point]),
  };
}

/** One run a day, newest first, the first of them today. */
export const dailyRuns = (count, overridesOf = () => ({})) =>
  Array.from({ length: count }, (_, age) => run({ start: NOW - age * DAY - 5 * 3600 * 1000, ...overridesOf(age) }));

export const idOf = (entry) => entry.workout.uuid;

/** The same workout, owning other samples. */
export const withSamples = (entry, samples, route = []) => ({
  ...run({ start: entry.workout.start, samples, route }),
  workout: entry.workout,
});
