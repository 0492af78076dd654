import { groupBy, mean, sum } from 'ramda';
import { northward, readings, spans, START } from '../support/builders';

// HealthKit's native objects, in the shapes of the library's Swift source. Times are in seconds from `START`.

export const UUID = '6B9AF834-0000-4000-8000-00000000000A';
export const WORKOUT = 'HKWorkoutTypeIdentifier';
export const TRACK = 'HKWorkoutRouteTypeIdentifier';
export const DISTANCE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
export const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const RESTING_HR = 'HKQuantityTypeIdentifierRestingHeartRate';

/** `HKWorkoutEventType`. */
export const EVENT = { pause: 1, resume: 2, lap: 3, segment: 7 };

const ANCHOR = 'YnBsaXN0';
const UNITS = { [DISTANCE]: 'm', [HEART_RATE]: 'count/min', [RESTING_HR]: 'count/min' };

const at = (sec) => new Date(START + sec * 1000);
const source = {
  name: 'SourceProxy',
  bundleIdentifier: 'com.apple.health.A1',
  toJSON: () => ({ name: 'Apple Watch', bundleIdentifier: 'com.apple.health.A1' }),
};
const sourceRevision = { source, operatingSystemVersion: '11.2.0' };

/** What Health holds, and what it was asked. */
export const health = {};

/** Health with one run, of 5 km in 25:00 with a pause, and before its prompt. */
export const resetHealth = () =>
  void Object.assign(health, {
    asked: new Set(),
    denied: new Set(),
    isSaved: true,
    elapsedSec: 1620,
    events: [
      [EVENT.pause, 600, 600],
      [EVENT.resume, 720, 720],
      [EVENT.segment, 0, 300],
    ],
    activities: [
      [0, 450],
      [450, 1620],
    ],
    route: [...northward(0, 600, 10 / 3), ...northward(720, 1620, 10 / 3, 2000)],
    samples: {
      [DISTANCE]: [...spans(0, 600, 3, 10), ...spans(720, 1620, 3, 10)],
      [HEART_RATE]: readings(0, 1620, 5, 150),
      [RESTING_HR]: [[-3600, 0, 48]],
    },
    /** By type, what a sample query gives in place of the samples. Statistics still see those. */
    condensed: {},
    observers: new Map(),
    live: new Set(),
    requests: [],
  });

/** A type that was never asked for rejects. One that is denied looks like one without data. */
function visible(type, items = []) {
  if (!health.asked.has(type))
    throw new Error('Error Domain=com.apple.healthkit Code=5 "Authorization not determined"');
  return health.denied.has(type) ? [] : items;
}

/** Converts nothing, so a missing unit, which would be the user's preferred one, fails as well. */
function quantityOf(type, unit, quantity) {
  if (unit !== UNITS[type]) throw new Error(`${type} was asked for in ${unit}`);
  return { unit, quantity };
}

function filtered(samples, { workout, date } = {}) {
  if (workout && !health.live.has(workout)) throw new Error('The filter’s workout is no live native object');
  return samples.filter(([from, to]) => !date || (at(to) >= date.startDate && at(from) < date.endDate));
}

const sampleOf = (type, unit, [from, to, value]) => ({
  uuid: `${type} ${from}`,
  quantityType: type,
  ...quantityOf(type, unit, value),
  startDate: at(from),
  endDate: at(to),
  sourceRevision,
});

const locationOf = ([sec, latitude, longitude]) => ({
  date: at(sec),
  latitude,
  longitude,
  altitude: 400 + (latitude - 47) * 2670,
  horizontalAccuracy: 4,
  verticalAccuracy: 2,
  course: -1,
  speed: -1,
  speedAccuracy: -1,
});

function workoutProxy() {
  const proxy = {
    uuid: UUID,
    workoutActivityType: 37,
    startDate: at(0),
    endDate: at(health.elapsedSec),
    duration: { unit: 's', quantity: 1500 },
    totalDistance: { unit: 'meters', quantity: 5000 },
    sourceRevision,
    metadataTimeZone: 'Asia/Tokyo',
    metadataElevationAscended: { unit: 'm', quantity: 120 },
    metadataWeatherTemperature: { unit: 'degC', quantity: 7.4 },
    events: health.events?.map(([type, from, to]) => ({ type, startDate: at(from), endDate: at(to) })),
    activities: health.activities.map(([from, to]) => ({
      uuid: `${from}`,
      startDate: at(from),
      endDate: at(to),
      duration: to - from,
    })),
    getStatistic: async () => undefined,
    getWorkoutRoutes: async () =>
      visible(TRACK, health.route.length > 0 ? [{ locations: health.route.map(locationOf) }] : []),
    dispose: () => health.live.delete(proxy),
  };
  health.live.add(proxy);
  return proxy;
}

const workouts = () => visible(WORKOUT, health.isSaved ? [UUID] : []).map(workoutProxy);

/** A sample's part in each interval that it touches. An amount is shared out evenly. */
function partsOf([from, to, value], isAmount, anchorSec, stepSec) {
  const parts = [];
  let start = anchorSec + Math.floor((from - anchorSec) / stepSec) * stepSec;
  do {
    const share = isAmount ? (Math.min(to, start + stepSec) - Math.max(from, start)) / (to - from) : 1;
    parts.push({ start, value: value * share });
    start += stepSec;
  } while (start < to);
  return parts;
}

/** Gives only the statistics that were asked for and suit the type, and no interval without samples. */
async function statisticsBySource(type, wanted, anchorDate, { minute }, { filter, unit }) {
  const isAmount = type === DISTANCE;
  const stepSec = Math.trunc(minute) * 60;
  const parts = filtered(visible(type, health.samples[type]), filter).flatMap((sample) =>
    partsOf(sample, isAmount, (anchorDate.getTime() - START) / 1000, stepSec),
  );
  return Object.values(groupBy(({ start }) => start, parts)).map((inInterval) => {
    const values = inInterval.map(({ value }) => value);
    const given = (name, suits, value) => (suits && wanted.includes(name) ? quantityOf(type, unit, value) : undefined);
    return {
      source,
      startDate: at(inInterval[0].start),
      endDate: at(inInterval[0].start + stepSec),
      sumQuantity: given('cumulativeSum', isAmount, sum(values)),
      averageQuantity: given('discreteAverage', !isAmount, mean(values)),
      minimumQuantity: given('discreteMin', !isAmount, Math.min(...values)),
      maximumQuantity: given('discreteMax', !isAmount, Math.max(...values)),
    };
  });
}

const MODULES = {
  CoreModule: {
    getRequestStatusForAuthorization: async ({ toRead }) => (toRead.every((type) => health.asked.has(type)) ? 2 : 1),
    async requestAuthorization(request) {
      health.requests.push(request);
      for (const type of request.toRead) health.asked.add(type);
      return true;
    },
    querySources: async (type) =>
      visible(type, type === TRACK ? health.route : health.samples[type]).length > 0 ? [source] : [],
    enableBackgroundDelivery: async () => true,
    subscribeToObserverQuery(type, callback) {
      health.observers.set(type, callback);
      return type;
    },
    unsubscribeQuery: (id) => health.observers.delete(id),
  },
  WorkoutsModule: {
    queryWorkoutSamples: async () => workouts(),
    queryWorkoutSamplesWithAnchor: async ({ anchor }) => ({
      workouts: anchor ? visible(WORKOUT) : workouts(),
      deletedSamples: [],
      newAnchor: ANCHOR,
    }),
  },
  QuantityTypeModule: {
    async queryQuantitySamples(type, { filter, unit, limit, ascending }) {
      const found = filtered(visible(type, health.condensed[type] ?? health.samples[type]), filter);
      return (ascending ? found : found.reverse())
        .slice(0, limit > 0 ? limit : undefined)
        .map((sample) => sampleOf(type, unit, sample));
    },
    queryQuantitySamplesWithAnchor: async (type, { anchor, unit }) => ({
      samples: visible(type, anchor ? [] : health.samples[type]).map((sample) => sampleOf(type, unit, sample)),
      deletedSamples: [],
      newAnchor: ANCHOR,
    }),
    queryStatisticsCollectionForQuantitySeparateBySource: statisticsBySource,
  },
};

/** The library binds every function of every module as it loads. Those that are not above must never be called. */
export const NitroModules = {
  createHybridObject: (name) =>
    new Proxy(
      {},
      { get: (_, key) => MODULES[name]?.[key] ?? (() => Promise.reject(new Error(`${name}.${key} was called`))) },
    ),
};
