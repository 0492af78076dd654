import { generateHistory } from '../../../../history/generatedHistory';
import { idOf, NOW, run } from '../../../../tests/support/builders';
import { mayLog } from '../../../../tests/support/log';
import { createApp, install, newPhone, openOnly, queryCount, returnToApp } from '../../../../tests/support/phone';
import { createHealthKitAdapter } from './healthKitAdapter';

test('nothing is queried until the prompt is answered, and it asks to read ten types', async () => {
  const phone = newPhone([run()]);
  const app = createApp(phone);
  await app.start();
  await returnToApp(phone, app);
  expect([app.stage, queryCount(phone)]).toEqual(['onboarding', 0]);

  await app.pipeline.connect();
  expect(app.stage).toBe('ready');
  expect(phone.health.backgroundTypes).toEqual(['HKWorkoutTypeIdentifier']);
  expect([...phone.health.askedTypes].map((type) => type.replace('HKQuantityTypeIdentifier', ''))).toEqual([
    'HKWorkoutTypeIdentifier',
    'HKWorkoutRouteTypeIdentifier',
    'DistanceWalkingRunning',
    'HeartRate',
    'StepCount',
    'RunningStrideLength',
    'RunningGroundContactTime',
    'RunningPower',
    'VO2Max',
    'RestingHeartRate',
  ]);
});

test('a prompt that fails stays on onboarding, and says so', async () => {
  mayLog(/Code=100/);
  const phone = newPhone([run()]);
  jest.spyOn(phone.health.library, 'requestAuthorization').mockRejectedValue(new Error('Code=100'));
  const app = createApp(phone);
  await app.start();
  await app.pipeline.connect();
  expect([app.stage, app.sync.failure, app.sync.isConnecting]).toEqual(['onboarding', 'health', false]);
});

test('the source’s name is the app’s, and stays text', async () => {
  const source = 'Jo\'s "watch"\'); DROP TABLE runs; --';
  expect((await openOnly(run({ source }))).detail.run.recording.sourceName).toBe(source);
});

test('every workout is let go, also after a failed read', async () => {
  mayLog(/broken/);
  const { phone, app } = await install(generateHistory({ runs: 12, endMs: NOW }).entries);
  await app.openRun(app.runs.visible[0].id).load();
  phone.health.beforeQuery = (query) => (query === 'statistic' ? Promise.reject(new Error('broken')) : undefined);
  await app.pipeline.resyncAll();
  await app.idle();
  expect([app.coverage.failure, phone.health.liveProxies.size]).toEqual(['health', 0]);
});

test('a uuid that does not parse finds no other workout', async () => {
  const entry = run();
  const { phone } = await install([entry]);
  const find = (id) => createHealthKitAdapter(phone.health.library, phone.clock).withWorkout(id, async () => 'found');
  expect([await find(idOf(entry)), await find('not a uuid')]).toEqual(['found', null]);
});
