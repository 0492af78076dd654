import { mapObjIndexed } from 'ramda';
import * as v from 'valibot';
import { checkTrackPoints } from './limits';
import type { History, RecordedSample, Skipped } from './types';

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

/** Whatever a workout can do without is counted in `skipped` where it is odd, and left out. */
function recordingSchema(skipped: Skipped) {
  const optional = <Value>(schema: v.GenericSchema<unknown, Value>, what: keyof Skipped = 'values') =>
    v.nullish(
      v.fallback(v.nullable(schema), () => {
        skipped[what]++;
        return null;
      }),
    );
  const listOf = <Item>(item: v.GenericSchema<unknown, Item>, what?: keyof Skipped) =>
    v.pipe(
      v.optional(optional(v.array(optional(item)), what), null),
      v.transform((items) => (items ?? []).filter((each) => each !== null && each !== undefined)),
    );
  const samples = listOf(v.tuple([measured, measured, measured, v.string(), v.nullish(v.string())]));

  return v.object({
    workouts: v.array(
      v.object({
        uuid: v.string(),
        activityType: name,
        start: measured,
        end: measured,
        durationSec: measured,
        distanceM: optional(v.number()),
        source: v.string(),
        indoor: optional(v.boolean()),
        elevationGainM: optional(v.number()),
        timeZone: optional(v.string()),
        userEntered: optional(v.boolean()),
        events: listOf(v.object({ type: name, at: measured })),
        route: listOf(v.tuple([measured, measured, measured, optional(v.number())]), 'tracks'),
        activities: listOf(v.tuple([measured, measured])),
        temperatureC: optional(v.number()),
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
}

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

/** A Map, as a uuid may be `__proto__`. Samples that no workout owns are under null. */
function groupByOwner(samples: readonly RecordedSample[], uuids: ReadonlySet<string>) {
  const byOwner = new Map<string | null, RecordedSample[]>();
  for (const sample of samples) {
    const [, , , , uuid] = sample;
    const owner = uuid && uuids.has(uuid) ? uuid : null;
    const owned = byOwner.get(owner);
    if (owned) owned.push(sample);
    else byOwner.set(owner, [sample]);
  }
  return byOwner;
}

/** Throws an error that says what is wrong, and where. */
export function parseRecording(json: string): History {
  const skipped = { values: 0, tracks: 0 };
  const result = v.safeParse(recordingSchema(skipped), JSON.parse(json), { abortEarly: true });
  if (!result.success) throw new Error(`${v.getDotPath(result.issues[0]) ?? 'top level'}: ${result.issues[0].message}`);

  const { workouts } = result.output;
  const { vo2max, restingHeartRate, ...byKind } = result.output.samples;
  for (const { route } of workouts) checkTrackPoints(route.length);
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
  const byOwner = mapObjIndexed((list: RecordedSample[]) => groupByOwner(list, uuids), byKind);
  return {
    entries: workouts.map(({ route, distanceM = null, ...workout }) => ({
      workout: { ...workout, distanceM },
      samples: (kind) => byOwner[kind].get(workout.uuid) ?? [],
      route: () => route,
    })),
    looseSamples: mapObjIndexed((owners) => owners.get(null) ?? [], byOwner),
    daily: { vo2max, restingHr: restingHeartRate },
    skipped,
  };
}
