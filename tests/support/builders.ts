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

export const HOUR = 3600 * 1000;

/** The fields of a run at an even pace, with a distance sample every 5 s or so. */
export function even(distanceM, durationSec) {
  const count = Math.ceil(durationSec / 5);
  return {
    distanceM,
    durationSec,
    samples: { distance: spans(0, durationSec, durationSec / count, distanceM / count) },
  };
}

/** The fields of a run at 5:00/km along corners, which are [east, north] in metres from the door. */
export function along(corners, { latitude = 47, longitude = 8, secPerKm = 300 } = {}) {
  const eastScale = 111_195.08 * Math.cos((latitude * Math.PI) / 180);
  const place = (atM, east, north) => [
    Math.round(atM * secPerKm) / 1000,
    latitude + north / 111_195.08,
    ((longitude + east / eastScale + 540) % 360) - 180,
  ];
  const route = [place(0, ...corners[0])];
  let distanceM = 0;
  corners.slice(1).forEach(([east, north], index) => {
    const [fromEast, fromNorth] = corners[index];
    const lengthM = Math.hypot(east - fromEast, north - fromNorth);
    for (let step = 1, steps = Math.ceil(lengthM / 25); step <= steps; step++) {
      const share = step / steps;
      route.push(
        place(
          distanceM + share * lengthM,
          fromEast + share * (east - fromEast),
          fromNorth + share * (north - fromNorth),
        ),
      );
    }
    distanceM += lengthM;
  });
  return { route, distanceM, durationSec: Math.round((distanceM * secPerKm) / 1000) };
}

/** A square loop from the door, of 5 km unless told otherwise. The signs say which way it lies. */
export const square = (east = 1, north = 1, sideM = 1250) =>
  [
    [0, 0],
    [east, 0],
    [east, north],
    [0, north],
    [0, 0],
  ].map(([x, y]) => [x * sideM, y * sideM]);

/** A run that many days ago, early enough in the day to have ended. */
export const daysAgo = (days, fields = {}) => run({ start: NOW - days * DAY - 5 * HOUR, ...fields });

/** The same run under a new uuid, as when an app saves it again. */
export const savedAgain = (entry, fields = {}) => ({
  ...entry,
  workout: { ...entry.workout, uuid: uuidOf(++serial), ...fields },
});

/** The fields of a run of 25:00 with these pauses, each as [from, to] in seconds. */
export const paused = (...pauses) => ({
  elapsedSec: pauses.reduce((totalSec, [fromSec, toSec]) => totalSec + toSec - fromSec, 1500),
  events: pauses.flatMap(([fromSec, toSec]) => [
    ['pause', fromSec],
    ['resume', toSec],
  ]),
});

/** The fields of a run of legs, each [metres, seconds], with a sample each second or so. */
export function legs(...parts) {
  const distance = [];
  const boundsSec = [0];
  for (const [metres, seconds] of parts) {
    const fromSec = boundsSec.at(-1);
    distance.push(...spans(fromSec, fromSec + seconds, 1, metres / seconds));
    boundsSec.push(fromSec + seconds);
  }
  const distanceM = parts.reduce((total, [metres]) => total + metres, 0);
  return { fields: { distanceM, durationSec: boundsSec.at(-1), samples: { distance } }, boundsSec };
}

/** A track due north through those legs, whose altitude is a function of the distance. */
export function trackOver(parts, altitudeAt) {
  let [atSec, atM] = [0, 0];
  const route = [[0, 47, 8, altitudeAt(0)]];
  for (const [metres, seconds] of parts) {
    for (let second = 0; second < seconds; second++) {
      atM += metres / seconds;
      route.push([++atSec, 47 + atM / 111_195.08, 8, altitudeAt(atM)]);
    }
  }
  return route;
}

/** 15 minutes easy, 6 × 800 m in 3:00 with 400 m jogs, and 10 minutes easy. */
export const SESSION = [
  [2700, 900],
  ...Array(6)
    .fill([
      [800, 180],
      [400, 150],
    ])
    .flat()
    .slice(0, -1),
  [1800, 600],
];
