import * as fc from 'fast-check';
import { range, uniq } from 'ramda';
import { describeTabs } from '../../../scripts/buildReport';
import { along, dailyRuns, daysAgo, idOf, square, withSamples } from '../../../tests/support/builders';
import { cleanUp } from '../../../tests/support/cleanUp';
import {
  addRuns,
  deleteRuns,
  install,
  purgeCache,
  relaunch,
  resync,
  returnToApp,
  routesOf,
  runOf,
  settle,
} from '../../../tests/support/phone';
import { formatProblem } from '../../modules/format/problems';
import { formatChange } from '../../modules/format/trends';
import { Matcher } from '../../modules/manyRuns/routes/matching';

const GROUNDS = [square(), square(-1), square(1, -1)].map((corners) => along(corners));
const [EAST, WEST] = GROUNDS;
const treadmillRuns = (count) => dailyRuns(count + 1).slice(1);

test('unlocking adds older runs to a route, and renames nothing', async () => {
  const older = [40, 41, 42].map((days) => daysAgo(days, WEST));
  const { app } = await install([
    ...[0, 30].map((days) => daysAgo(days, EAST)),
    ...treadmillRuns(18),
    daysAgo(39, EAST),
    ...older,
  ]);
  await app.routes.rename(1, '  River loop ');
  await app.unlock.buy();
  await settle(app);
  expect(routesOf(app)).toEqual(['River loop: 3', 'Route 2: 3']);
});

test.each([
  [' ', 'Enter a name.'],
  ['a'.repeat(41), 'Use at most 40 characters.'],
  ['👨‍👩‍👧'.repeat(40), null],
  [`'); DROP TABLE routes; --`, null],
])('the name %j gives the message %j', async (name, message) => {
  const { phone, app } = await install([daysAgo(4, EAST), daysAgo(5, EAST)]);
  const problem = await app.routes.rename(1, name);
  expect(problem && formatProblem(problem)).toBe(message);
  expect(routesOf(await relaunch(phone, app))).toEqual([`${message ? 'Route 1' : name}: 2`]);
});

test('after A is merged into B, a new run on A’s ground joins B, and A’s number is not used again', async () => {
  const { phone, app: first } = await install([EAST, EAST, WEST, WEST].map((fields, age) => daysAgo(age + 4, fields)));
  await first.routes.merge(2, 1);
  const app = await purgeCache(phone, first);
  await addRuns(phone, app, daysAgo(2, WEST), daysAgo(1, GROUNDS[2]), daysAgo(0, GROUNDS[2]));
  expect(routesOf(app)).toEqual(['Route 1: 5', 'Route 3: 2']);
  await app.routes.merge(1, 3);
  await addRuns(phone, app, daysAgo(3, WEST));
  expect(routesOf(app)).toEqual(['Route 3: 8']);
});

test.each([
  ['deleted', (app) => app.routes.delete(1)],
  ['emptied by hand', (app) => Promise.all(app.runs.visible.map((run) => app.routes.assign(run, null)))],
])('a route that is %s does not come back from the same runs', async (_, remove) => {
  const { phone, app } = await install([4, 5, 6].map((days) => daysAgo(days, EAST)));
  await remove(app);
  await resync(app);
  const purged = await purgeCache(phone, app);
  await addRuns(phone, purged, daysAgo(0, EAST));
  expect(routesOf(purged)).toEqual([]);
});

test('a 2 km run assigned by hand to a 5 km loop is not its best', async () => {
  const [short, fast] = [
    daysAgo(3, { distanceM: 2000, durationSec: 500 }),
    daysAgo(4, along(square(), { secPerKm: 280 })),
  ];
  const { app } = await install([short, fast, daysAgo(5, EAST)]);
  await app.routes.assign(runOf(app, short), 1);
  expect(app.routes.list).toMatchObject([
    { runs: { length: 3 }, ranked: [{ id: idOf(fast) }, {}], medianSec: 1450, lengthM: 5000 },
  ]);
});

test('a run that is left out of bests has no rank on its route', async () => {
  const [fast, slow] = [daysAgo(4, along(square(), { secPerKm: 280 })), daysAgo(5, EAST)];
  const { app } = await install([fast, slow]);
  await app.corrections.mark(runOf(app, fast), 'leftOut', true);
  expect(app.routes.list).toMatchObject([{ runs: { length: 2 }, ranked: [{ id: idOf(slow) }] }]);
});

test('the picker puts routes of about the run’s length first, and then the most run', async () => {
  const short = along(square(1, 1, 500));
  const { app } = await install(
    [short, short, short, short, EAST, EAST, WEST, WEST, WEST].map((fields, age) => daysAgo(age + 4, fields)),
  );
  const numbersFor = (lengthM) => app.routes.choicesFor(lengthM, null).map(({ number }) => number);
  expect([numbersFor(5000), numbersFor(2000)]).toEqual([
    [3, 2, 1],
    [1, 3, 2],
  ]);
});

describe('a route still takes in new runs', () => {
  test('after its first run is deleted', async () => {
    const entries = [4, 5].map((days) => daysAgo(days, EAST));
    const { phone, app } = await install(entries);
    await deleteRuns(
      phone,
      app,
      entries.find((entry) => idOf(entry) === app.entries.routes[0].firstRunId),
    );
    await addRuns(phone, app, daysAgo(0, EAST));
    expect(routesOf(app)).toEqual(['Route 1: 2']);
  });

  test('after all its runs are locked and the cache is purged, and is listed only while it has a visible run', async () => {
    const { phone, app } = await install([40, 41].map((days) => daysAgo(days, EAST)));
    await addRuns(phone, app, ...treadmillRuns(20));
    expect(routesOf(app)).toEqual([]);
    phone.health.add(daysAgo(0, EAST));
    expect(routesOf(await purgeCache(phone, app))).toEqual(['Route 1: 1']);
  });
});

test('a track that arrives after its run is matched then', async () => {
  const late = daysAgo(0, { ...EAST, route: [] });
  const { phone, app } = await install([late, daysAgo(5, EAST)]);
  phone.health.replace(withSamples(late, {}, EAST.route));
  await returnToApp(phone, app);
  expect(routesOf(app)).toEqual(['Route 1: 2']);
});

test('a launch with nothing new compares nothing', async () => {
  const compare = jest.spyOn(Matcher.prototype, 'place');
  const { phone, app } = await install([EAST, EAST, WEST, GROUNDS[2]].map((fields, age) => daysAgo(age, fields)));
  expect(compare).toHaveBeenCalled();
  compare.mockClear();
  expect(routesOf(await relaunch(phone, app))).toEqual(['Route 1: 2']);
  expect(compare).not.toHaveBeenCalled();
});

const loopRun = (days, fields) => daysAgo(days, { ...along(square()), ...fields });

test('runs rank by pace: 5.4 km in 26:00 beats 5 km in 25:00', async () => {
  const faster = loopRun(4, { distanceM: 5400, durationSec: 1560 });
  const { app } = await install([faster, loopRun(5), loopRun(6)]);
  expect(describeTabs(app).routes[0].bestRunId).toBe(idOf(faster));
});

test.each([
  ['a ride at 25 km/h', along(square(), { secPerKm: 144 }), 'doubtful'],
  ['a treadmill run', { indoor: true, durationSec: 1400 }, 'indoor'],
  ['a 2 km run', { distanceM: 2000, durationSec: 500 }, 'otherLength'],
])('%s on a 5 km loop has no rank, and says why', async (_, fields, reason) => {
  const odd = daysAgo(4, fields);
  const { app } = await install([odd, loopRun(5), loopRun(6)]);
  await app.routes.assign(runOf(app, odd), 1);
  const [route] = app.routes.list;
  expect([app.routes.placeOf(runOf(app, odd), route), route.ranked.length]).toEqual([reason, 2]);
});

test('a route’s line runs through gaps of months, and its headline gives the change', async () => {
  const paces = [296, 300, 320, 340, 360, 366];
  const { app } = await install(paces.map((secPerKm, index) => daysAgo(60 * index, along(square(), { secPerKm }))));
  const trend = app.routes.paceTrendOf(app.routes.list[0]);
  expect(trend.drawn().lines.map((line) => line.length)).toEqual([6]);
  expect(formatChange('pace', trend, 'km', app.calendar.today)).toMatch(/^1:05\/km faster than in /);
});

test('a named route stays in the picker without a run, and keeps its ground under a run that is assigned by hand', async () => {
  const short = daysAgo(3, { distanceM: 2000, durationSec: 600 });
  const { app } = await install([short, loopRun(4), loopRun(5)]);
  await app.routes.rename(1, 'River loop');
  for (const each of app.routes.list[0].runs) await app.routes.assign(each, null);
  expect([app.routes.list, app.routes.choicesFor(2000, null)]).toMatchObject([[], [{ name: 'River loop', runs: [] }]]);
  await app.routes.assign(runOf(app, short), 1);
  expect(app.routes.list).toMatchObject([{ lengthM: 5000, ranked: [] }]);
});

test.each([
  [' river  LOOP', 2],
  ['Route 9', undefined],
])('the name %j is refused', async (name, holder) => {
  const { app } = await install([loopRun(4), loopRun(5), ...[6, 7].map((days) => daysAgo(days, along(square(-1))))]);
  await app.routes.rename(2, 'River loop');
  expect([(await app.routes.rename(1, name)).holder?.number, app.routes.find(1).name]).toEqual([holder, 'Route 1']);
});

test('a route that has lost its runs can still be renamed and deleted', async () => {
  const entries = [loopRun(4), loopRun(5)];
  const { phone, app } = await install([...entries, daysAgo(9)]);
  await app.routes.rename(1, 'Park');
  await deleteRuns(phone, app, ...entries);
  expect([routesOf(app), app.routes.dormant]).toEqual([[], [app.routes.find(1)]]);
  await app.routes.rename(1, 'Old park');
  expect(app.routes.find(1).name).toBe('Old park');
  await app.routes.delete(1);
  expect(app.routes.dormant).toEqual([]);
});

test('a run whose GPS starts 80 s late is on its route', async () => {
  const { phone, app } = await install([loopRun(5), loopRun(6)]);
  await addRuns(phone, app, loopRun(0, { route: along(square()).route.filter(([atSec]) => atSec >= 80) }));
  expect(routesOf(app)).toEqual(['Route 1: 3']);
});

test('property: a run is on at most one route, no choice is undone, and no merged or deleted route comes back', () => {
  const NAMES = [
    'add',
    'add',
    'add',
    'remove',
    'rename',
    'merge',
    'assign',
    'unassign',
    'delete',
    'unlock',
    'refund',
    'purge',
    'resync',
  ];
  const step = fc.tuple(fc.constantFrom(...NAMES), fc.nat(50), fc.nat(50));
  const grounds = [square(1, 1, 300), square(-1, 1, 300), square(1, -1, 300)].map((corners) => along(corners));
  return fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
      let { phone, app } = await install(range(0, 22).map((age) => daysAgo(age + 30, age % 2 ? {} : grounds[age % 3])));
      // What the runner has settled: each run's route, each route's name, and the routes that are gone.
      const [routeByRun, names, gone] = [new Map(), new Map(), new Set()];
      for (const [index, [name, a, b]] of steps.entries()) {
        const pick = (list, at) => list[at % list.length];
        const [run, route, other] = [pick(app.runs.visible, a), pick(app.routes.list, a), pick(app.routes.list, b)];
        const moveAll = (to) => {
          gone.add(route.number);
          for (const { id } of route.runs) routeByRun.set(id, to);
          routeByRun.forEach((number, id) => number === route.number && routeByRun.set(id, to));
        };
        if (name === 'add') phone.health.add(daysAgo(25 - index, pick(grounds, a)));
        if (name === 'remove') phone.health.delete(run.id);
        if (name === 'unlock' && !app.unlock.unlocked) phone.appStore.pay();
        if (name === 'refund') phone.appStore.refund();
        if (name === 'purge') app = await purgeCache(phone, app);
        if (name === 'resync') await resync(app);
        if (name === 'unassign') await app.routes.assign(run, routeByRun.set(run.id, null).get(run.id));
        if (route && name === 'assign') await app.routes.assign(run, routeByRun.set(run.id, other.number).get(run.id));
        if (route && name === 'rename' && !(await app.routes.rename(route.number, `Loop ${b % 2}`)))
          names.set(route.number, `Loop ${b % 2}`);
        if (route && name === 'delete') await app.routes.delete(route.number).then(() => moveAll(null));
        if (route !== other && name === 'merge')
          await app.routes.merge(route.number, other.number).then(() => moveAll(other.number));
        await returnToApp(phone, app);

        const listed = app.routes.list.flatMap(({ runs }) => runs);
        expect(new Set(listed).size).toBe(listed.length);
        const choices = app.routes.choicesFor(null, null).map((choice) => choice.name);
        expect(choices).toEqual(uniq(choices));
        for (const [number, given] of names) expect(gone.has(number) || choices.includes(given)).toBe(true);
        for (const { number, name } of app.routes.list)
          expect([gone.has(number), name]).toEqual([false, names.get(number) ?? `Route ${number}`]);
        for (const run of app.runs.visible.filter(({ id }) => routeByRun.has(id)))
          expect(app.routes.of(run)?.number ?? null).toBe(routeByRun.get(run.id));
      }
      await cleanUp();
    }),
    { numRuns: 30 },
  );
});
