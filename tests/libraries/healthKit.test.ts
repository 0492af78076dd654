import { northward, readings, spans, START } from '../support/builders';
import { countedIds, newPhone, settle, splitTimes } from '../support/phone';
import { launchWith } from './support';

// The library's own JavaScript, over native objects in the shapes of its Swift source.

const UUID = '6B9AF834-0000-4000-8000-00000000000A';
const at = (sec) => new Date(START + sec * 1000);
const source = {
  name: 'SourceProxy',
  bundleIdentifier: 'com.apple.health.A1',
  toJSON: () => ({ name: 'Apple Watch', bundleIdentifier: 'com.apple.health.A1' }),
};
const sourceRevision = { source, operatingSystemVersion: '11.2.0' };
const SAMPLES = {
  'HKQuantityTypeIdentifierDistanceWalkingRunning m': [...spans(0, 600, 3, 10), ...spans(720, 1620, 3, 10)],
  'HKQuantityTypeIdentifierHeartRate count/min': readings(0, 1620, 5, 150),
};

const mockNative = { isAsked: false, isSaved: true, observers: new Map(), live: new Set(), requests: [] };

function workoutProxy() {
  const proxy = {
    uuid: UUID,
    workoutActivityType: 37,
    startDate: at(0),
    endDate: at(1620),
    duration: { unit: 's', quantity: 1500 },
    totalDistance: { unit: 'meters', quantity: 5000 },
    sourceRevision,
    metadataTimeZone: 'Asia/Tokyo',
    metadataElevationAscended: { unit: 'm', quantity: 120 },
    metadataWeatherTemperature: { unit: 'degC', quantity: 7.4 },
    events: [
      [1, 600, 600],
      [2, 720, 720],
      [7, 0, 300],
    ].map(([type, from, to]) => ({ type, startDate: at(from), endDate: at(to) })),
    activities: [
      [0, 450],
      [450, 1620],
    ].map(([from, to]) => ({ uuid: `${from}`, startDate: at(from), endDate: at(to), duration: to - from })),
    getStatistic: async () => undefined,
    getWorkoutRoutes: async () => [
      {
        locations: [...northward(0, 600, 10 / 3), ...northward(720, 1620, 10 / 3, 2000)].map(
          ([sec, latitude, longitude]) => ({
            date: at(sec),
            latitude,
            longitude,
            altitude: 400 + (latitude - 47) * 2670,
            horizontalAccuracy: 4,
            verticalAccuracy: 2,
            course: -1,
            speed: -1,
            speedAccuracy: -1,
          }),
        ),
      },
    ],
    dispose: () => mockNative.live.delete(proxy),
  };
  mockNative.live.add(proxy);
  return proxy;
}

const workouts = () => (mockNative.isSaved ? [workoutProxy()] : []);

mockNative.modules = {
  CoreModule: {
    getRequestStatusForAuthorization: async () => (mockNative.isAsked ? 2 : 1),
    requestAuthorization: async (request) => {
      mockNative.requests.push(request);
      mockNative.isAsked = true;
      return true;
    },
    querySources: async () => [source],
    enableBackgroundDelivery: async () => true,
    subscribeToObserverQuery: (type, callback) => {
      mockNative.observers.set(type, callback);
      return type;
    },
    unsubscribeQuery: (id) => mockNative.observers.delete(id),
  },
  WorkoutsModule: {
    queryWorkoutSamples: async () => workouts(),
    queryWorkoutSamplesWithAnchor: async ({ anchor }) => {
      const added = anchor ? [] : workouts();
      return { workouts: added, deletedSamples: [], newAnchor: 'YnBsaXN0' };
    },
  },
  QuantityTypeModule: {
    queryQuantitySamples: async (quantityType, { unit }) =>
      (SAMPLES[`${quantityType} ${unit}`] ?? []).map(([from, to, quantity]) => ({
        quantityType,
        quantity,
        unit,
        startDate: at(from),
        endDate: at(to),
        sourceRevision,
      })),
    queryQuantitySamplesWithAnchor: async () => ({ samples: [], deletedSamples: [], newAnchor: 'YnBsaXN0' }),
  },
};

// The library binds every function of every module as it loads. Those that are not above must never be called.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: (name) =>
      new Proxy(
        {},
        {
          get: (_, key) =>
            mockNative.modules[name]?.[key] ?? (() => Promise.reject(new Error(`${name}.${key} was called`))),
        },
      ),
  },
}));

const healthKit = jest.requireActual('@kingstinct/react-native-healthkit');

beforeEach(() => Object.assign(mockNative, { isAsked: false, isSaved: true, requests: [] }));

test('a run is read with its samples, pause, track, laps and weather, and each native object is let go', async () => {
  const app = await launchWith(newPhone([]), { healthKit });
  const detail = app.openRun(UUID);
  await detail.load();
  expect(detail.run).toMatchObject({
    sourceName: 'Apple Watch',
    startMinute: 16 * 60,
    temperatureC: 7.4,
    elevationGainM: 120,
  });
  expect([splitTimes(detail), detail.avgHr, detail.laps.map(({ distanceM }) => Math.round(distanceM))]).toEqual([
    [300, 300, 300, 300, 300],
    150,
    [1500, 3500],
  ]);
  expect(app.summaries.of(detail.run).climbM).toBeCloseTo(120, 0);
  expect([mockNative.live.size, mockNative.requests.map(Object.keys)]).toEqual([0, [['toRead']]]);
});

test('Health’s notice of a change brings a new run, and the watching ends with the app', async () => {
  mockNative.isSaved = false;
  const app = await launchWith(newPhone([]), { healthKit });
  mockNative.isSaved = true;
  mockNative.observers.get('HKWorkoutTypeIdentifier')({ typeIdentifier: 'HKWorkoutTypeIdentifier' });
  await settle(app);
  expect(countedIds(app)).toEqual([UUID]);
  await app.stop();
  expect(mockNative.observers.size).toBe(0);
});
