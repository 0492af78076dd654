import { range } from 'ramda';
import { along, dailyRuns, DAY, daysAgo, idOf, square, withSamples } from '../../../../tests/support/builders';
import {
  addRuns,
  cachePath,
  createApp,
  deleteRuns,
  entriesPath,
  failReads,
  gate,
  inFile,
  install,
  launch,
  newPhone,
  openRun,
  purgeCache,
  relaunch,
  restoredFrom,
  returnToApp,
  routesOf,
  runOf,
  settle,
} from '../../../../tests/support/phone';

const [EAST, WEST] = [along(square()), along(square(-1))];
const on = (ground, ...days) => days.map((each) => daysAgo(each, ground));
const treadmillRuns = (count) => dailyRuns(count + 10).slice(10);

async function installRiverLoop(entries, options) {
  const { phone, app } = await install(entries, options);
  await app.routes.rename(1, 'River loop');
  return { phone, app };
}

describe('while "River loop" has no shape, two new runs on its ground still end up on it', () => {
  test('when a restored phone gets its newest runs first', async () => {
    const old = on(EAST, 40, 41);
    const phone = restoredFrom((await installRiverLoop(old)).phone, on(EAST, 0, 1));
    const app = await launch(phone);
    expect(routesOf(app)).toEqual(['Route 2: 2']);
    await addRuns(phone, app, ...old);
    expect(routesOf(app)).toEqual(['River loop: 4']);
    await addRuns(phone, app, ...on(WEST, 2, 3));
    expect(routesOf(app)).toEqual(['River loop: 4', 'Route 3: 2']);
  });

  test('when its runs’ tracks fail to read after a purge', async () => {
    const old = on(EAST, 40, 41);
    const { phone, app: first } = await installRiverLoop(old);
    failReads(phone, 'route', ...old);
    const app = await purgeCache(phone, first);
    await addRuns(phone, app, ...on(EAST, 0, 1));
    phone.health.beforeQuery = null;
    expect(routesOf(await relaunch(phone, app))).toEqual(['River loop: 4']);
  });

  test.each([false, true])('when copies without tracks win (after a purge: %s)', async (isPurged) => {
    const { phone, app: first } = await installRiverLoop(on(EAST, 40, 41));
    await addRuns(phone, first, ...on({ distanceM: 5020, source: 'Phone' }, 40, 41));
    const app = isPurged ? await purgeCache(phone, first) : first;
    await addRuns(phone, app, ...on(EAST, 0, 1));
    expect([routesOf(app), app.entries.routes.length]).toEqual([['River loop: 4'], 1]);
  });

  test('when the summary’s version rises while its runs are locked', async () => {
    const { phone, app: first } = await installRiverLoop(on(EAST, 40, 41));
    await addRuns(phone, first, ...treadmillRuns(20));
    await first.stop();
    inFile(cachePath(phone), 'UPDATE summaries SET version = 0');
    for (const entry of on(EAST, 0, 1)) phone.health.add(entry);
    const app = await launch(phone);
    expect([routesOf(app), app.entries.routes.length]).toEqual([['River loop: 2'], 1]);
  });
});

test('a lone run that matched nothing joins a route whose shape returns', async () => {
  const old = on(EAST, 40, 41);
  const phone = restoredFrom((await installRiverLoop(old)).phone, on(EAST, 0));
  const app = await launch(phone);
  await addRuns(phone, app, ...old);
  expect(routesOf(app)).toEqual(['River loop: 3']);
});

test.each([
  ['named', (app) => app.routes.rename(2, 'Mine'), 'Mine: 2'],
  ['taken a run off', (app) => app.routes.assign(app.runs.visible[0], null), 'Route 2: 1'],
])('a second route that the runner has %s does not give way', async (_, touch, second) => {
  const old = on(EAST, 40, 41, 42);
  const phone = restoredFrom((await installRiverLoop(old)).phone, on(EAST, 0, 1));
  const app = await launch(phone);
  await touch(app);
  await addRuns(phone, app, ...old);
  expect(routesOf(app)).toEqual(['River loop: 3', second]);
});

test('the track of a copy that lost puts its run on a route', async () => {
  const { app } = await install([...on(EAST, 4, 5), ...on({ distanceM: 5020, source: 'Phone' }, 4)]);
  expect([app.runs.visible[0].recording.sourceName, routesOf(app)]).toEqual(['Phone', ['Route 1: 2']]);
});

test('while a route’s runs stay unreadable after a purge, two runs on new ground form a route', async () => {
  const old = on(EAST, 40, 41);
  const { phone, app: first } = await installRiverLoop(old);
  failReads(phone, 'workouts', ...old);
  const app = await purgeCache(phone, first);
  await addRuns(phone, app, ...on(WEST, 0, 1));
  expect(routesOf(app)).toEqual(['Route 2: 2', 'River loop: 2']);
});

describe('a deleted route stays gone', () => {
  test('after an unlock, and only runs of later days found it again', async () => {
    const { phone, app } = await install([...on(EAST, 1, 2, 50, 51, 52), ...treadmillRuns(18)]);
    await app.routes.delete(1);
    await app.unlock.buy();
    await addRuns(phone, app, ...on(EAST, 0, 3));
    expect(routesOf(app)).toEqual([]);
    phone.letTimePass(2 * DAY);
    await addRuns(phone, app, ...on(EAST, -1, -2));
    expect(routesOf(await purgeCache(phone, app))).toEqual(['Route 2: 2']);
  });

  test('through the rest of the pass', async () => {
    const entries = on(EAST, ...range(4, 14));
    const phone = newPhone(entries);
    const [reached, deleted] = [gate(), gate()];
    phone.health.beforeQuery = (query, uuid) =>
      query === 'route' && uuid === idOf(entries[5]) ? (reached.open(), deleted.opened) : undefined;
    const app = createApp(phone);
    await app.start();
    await app.pipeline.connect();
    await reached.opened;
    expect(routesOf(app)).toEqual(['Route 1: 4']);
    await app.routes.delete(1);
    deleted.open();
    await settle(app);
    expect(routesOf(app)).toEqual([]);
  });

  test('on a new phone that gets the ground’s other runs first', async () => {
    const [seen, unseen] = [on(EAST, 4, 5), on(EAST, 50, 51)];
    const { phone: oldPhone, app: first } = await install(seen);
    await first.routes.delete(1);
    const phone = restoredFrom(oldPhone, unseen);
    const app = await launch(phone);
    await addRuns(phone, app, ...seen);
    expect(routesOf(app)).toEqual([]);
  });

  test('if format 1 deleted it, and kept no day', async () => {
    const { phone, app: first } = await install([...on(EAST, 1, 2, 50, 51), ...treadmillRuns(18)]);
    inFile(entriesPath(phone), 'UPDATE routes SET is_deleted = 1');
    phone.appStore.pay();
    expect(routesOf(await relaunch(phone, first))).toEqual([]);
  });
});

describe('a route’s shape', () => {
  const shapeIdOf = (app) => app.routes.find(1).shape?.recording.id ?? null;

  test('comes from its first run, then from the oldest that was matched, and never from one assigned by hand', async () => {
    const [first, middle, oldest] = on(EAST, 4, 5, 6);
    const [byHand] = on(WEST, 9);
    const { phone, app } = await install([first, middle, oldest, byHand]);
    await app.routes.assign(runOf(app, byHand), 1);
    const shapeIds = [shapeIdOf(app)];
    for (const entry of [first, oldest, middle]) {
      await deleteRuns(phone, app, entry);
      shapeIds.push(shapeIdOf(app));
    }
    expect(shapeIds).toEqual([...[first, oldest, middle].map(idOf), null]);
  });

  test('comes from a run that was taken off it only when no other is left', async () => {
    const [first, second] = on(EAST, 4, 5);
    const { app } = await installRiverLoop([first, second]);
    await app.routes.assign(runOf(app, first), null);
    expect(shapeIdOf(app)).toBe(idOf(second));
  });
});

test('the runs of a route whose row is lost are matched anew, under a new number', async () => {
  const { phone, app } = await install(on(EAST, 4, 5));
  inFile(entriesPath(phone), 'DELETE FROM routes');
  expect(routesOf(await relaunch(phone, app))).toEqual(['Route 2: 2']);
});

test.each([
  ['a sync', (phone, app) => returnToApp(phone, app)],
  ['opening the run', (_, app, entry) => openRun(app, entry).then(() => settle(app))],
])('a track that comes late is matched once %s has read it', async (_, cause) => {
  const [late, other] = on(EAST, 0, 9);
  const { phone, app } = await install([withSamples(late, {}), other]);
  expect(routesOf(app)).toEqual([]);
  phone.health.replace(late);
  await cause(phone, app, late);
  expect(routesOf(app)).toEqual(['Route 1: 2']);
});
