import { groupBy, mapObjIndexed } from 'ramda';
import * as v from 'valibot';
import type { History, RecordedSample } from './types';

/** JSON has no NaN, and writers put null for it. The app must meet such a value, so it is passed on. */
const measured = v.pipe(
  v.nullable(v.number()),
  v.transform((value) => value ?? NaN),
);

const KNOWN_NAMES = ['running', 'pause', 'resume', 'motionPaused', 'motionResumed', 'lap', 'marker', 'segment'];

/** Any other name is some other activity or event, so "Running " must not pass for one. */
const name = v.pipe(
  v.string(),
  v.transform((text) => {
    const letters = text.normalize('NFKC').replace(/\W/g, '').toLowerCase();
    return KNOWN_NAMES.find((known) => known.toLowerCase() === letters) ?? text;
  }),
);

const samples = v.optional(v.array(v.tuple([measured, measured, measured, v.string(), v.nullish(v.string())])), []);

const recording = v.object({
  workouts: v.array(
    v.object({
      uuid: v.string(),
      activityType: name,
      start: measured,
      end: measured,
      durationSec: measured,
      distanceM: v.nullish(v.number(), null),
      source: v.string(),
      indoor: v.nullish(v.boolean()),
      elevationGainM: v.nullish(v.number()),
      timeZone: v.nullish(v.string()),
      userEntered: v.nullish(v.boolean()),
      events: v.nullish(v.array(v.object({ type: name, at: measured }))),
      route: v.nullish(v.array(v.tuple([measured, measured, measured, v.nullish(v.number())])), []),
      activities: v.nullish(v.array(v.tuple([measured, measured]))),
      temperatureC: v.nullish(v.number()),
    }),
  ),
  samples: v.optional(
    v.object({
      distance: samples,
      heartRate: samples,
      steps: samples,
      strideLength: samples,
      groundContactTime: samples,
      power: samples,
      vo2max: samples,
      restingHeartRate: samples,
    }),
    {},
  ),
});

/** In milliseconds this is March 1973, and in seconds it lies 3,000 years ahead. */
const LEAST_TIME_MS = 1e11;

/** Real stores hold the odd date in 1970, so most of the times decide. */
function checkMilliseconds(times: number[], what: string): void {
  const inSeconds = times.filter((time) => time < LEAST_TIME_MS);
  if (inSeconds.length * 2 > times.length)
    throw new Error(
      `the times of its ${what}, such as ${inSeconds[0]}, look like seconds. They must be milliseconds since 1970.`,
    );
}

/** Throws an error that says what is wrong, and where. */
export function parseRecording(json: string): History {
  const result = v.safeParse(recording, JSON.parse(json), { abortEarly: true });
  if (!result.success) throw new Error(`${v.getDotPath(result.issues[0]) ?? 'top level'}: ${result.issues[0].message}`);

  const { workouts } = result.output;
  const { vo2max, restingHeartRate, ...byKind } = result.output.samples;
  checkMilliseconds(
    workouts.map(({ start }) => start),
    'workouts',
  );
  checkMilliseconds(
    workouts.flatMap(({ route }) => route.slice(0, 1).map(([timeMs]) => timeMs)),
    'routes',
  );
  for (const [kind, list] of Object.entries(result.output.samples))
    checkMilliseconds(
      list.map(([startMs]) => startMs),
      `${kind} samples`,
    );
  const uuids = new Set(workouts.map(({ uuid }) => uuid));
  const LOOSE = '';
  const ownerOf = ([, , , , owner]: RecordedSample) => (owner && uuids.has(owner) ? owner : LOOSE);
  const byOwner = mapObjIndexed((list: RecordedSample[]) => groupBy(ownerOf, list), byKind);
  return {
    entries: workouts.map(({ route, ...workout }) => ({
      workout,
      samples: (kind) => byOwner[kind][workout.uuid] ?? [],
      route: () => route,
    })),
    looseSamples: mapObjIndexed((owners) => owners[LOOSE] ?? [], byOwner),
    daily: { vo2max, restingHr: restingHeartRate },
  };
}
