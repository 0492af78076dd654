import * as fc from 'fast-check';
import { rmSync } from 'node:fs';
import { range, splitEvery } from 'ramda';
import {
  along,
  dailyRuns,
  DAY,
  daysAgo,
  even,
  HOUR,
  idOf,
  northward,
  NOW,
  run,
  square,
  withSamples,
} from '../../../tests/support/builders';
import { cleanUp } from '../../../tests/support/cleanUp';
import { LOCKED, mayLog } from '../../../tests/support/log';
import {
  addRuns,
  cachePath,
  deleteRuns,
  entriesPath,
  failReads,
  inFile,
  install,
  launch,
  newPhone,
  notified,
  openRun,
  purgeCache,
  relaunch,
  restoredFrom,
  resync,
  returnToApp,
  runOf,
  settle,
} from '../../../tests/support/phone';
import { PAGE_SIZE } from '../../modules/pipeline/sync/WorkoutSync';

const fiveKm = (days, durationSec, fields) => daysAgo(days, { durationSec, ...fields });

async function installNotifying(entries, options) {
  const { phone, app } = await install(entries, options);
  await app.notifications.setOn(true);
  return { phone, app };
}

describe('a new best is announced', () => {
  test('by its longest distance, with the others, once', async () => {
    const { phone, app } = await installNotifying([daysAgo(9, even(10_000, 3000))]);
    await addRuns(phone, app, daysAgo(0, even(5000, 1421)));
    await returnToApp(phone, await relaunch(phone, app));
    expect(notified(phone)).toEqual(['New 5 km best: 23:41. Also mile in 7:37 and 1 km in 4:44.']);
  });

  test('once per sync, however many runs it brings', async () => {
    const { phone, app } = await installNotifying([daysAgo(9, even(10_000, 3000))]);
    await addRuns(phone, app, fiveKm(2, 1450), fiveKm(1, 1421), daysAgo(0, { distanceM: 10_000, durationSec: 2950 }));
    expect(notified(phone)).toEqual(['New 10 km best: 49:10. In another run: 5 km in 23:41.']);
  });

  test('as the best of the latest 20 while runs are locked', async () => {
    const { phone, app } = await installNotifying([...dailyRuns(22).slice(1), fiveKm(99, 1200)]);
    await addRuns(phone, app, fiveKm(0, 1421));
    expect(notified(phone)).toEqual(['Best 5 km of your latest 20 runs: 23:41.']);
  });

  test('when its samples arrive after the run', async () => {
    const { phone, app } = await installNotifying([daysAgo(9, even(5000, 1500))]);
    const fields = even(7000, 1960);
    const entry = daysAgo(0, { ...fields, samples: {} });
    await addRuns(phone, app, entry);
    phone.health.replace(withSamples(entry, fields.samples));
    await returnToApp(phone, app);
    expect(notified(phone)).toEqual(['New 5 km best: 23:20. Also mile in 7:31 and 1 km in 4:40.']);
  });

  test('only once every visible run is summarised', async () => {
    mayLog(LOCKED);
    const unread = daysAgo(9, even(6000, 1500));
    const { phone, app } = await installNotifying([fiveKm(20, 1500)]);
    phone.health.beforeQuery = (_, uuid) => void (phone.health.locked ||= uuid === idOf(unread));
    await addRuns(phone, app, unread, fiveKm(1, 1400), daysAgo(0, even(1000, 200)));
    expect(notified(phone)).toEqual([]);
    Object.assign(phone.health, { locked: false, beforeQuery: null });
    await returnToApp(phone, app);
    expect(notified(phone)).toEqual(['New 1 km best: 3:20.']);
  });

  test('though a run that is left out was faster', async () => {
    const ride = fiveKm(8, 900);
    const { phone, app } = await installNotifying([fiveKm(9, 1500), ride]);
    await app.corrections.mark(runOf(app, ride), 'leftOut', true);
    await addRuns(phone, app, fiveKm(0, 1450));
    expect(notified(phone)).toEqual(['New 5 km best: 24:10.']);
  });

  test('on a restored phone after three days, though some runs never arrive', async () => {
    const [lost, other] = [fiveKm(200, 1600), fiveKm(300, 1500)];
    const phone = restoredFrom((await install([lost, other])).phone, [other]);
    const app = await launch(phone);
    await addRuns(phone, app, fiveKm(0, 1450));
    phone.letTimePass(3 * DAY - 1);
    await returnToApp(phone, app);
    expect(notified(phone)).toEqual([]);
    phone.letTimePass(1);
    await returnToApp(phone, app);
    expect(notified(phone)).toEqual(['New 5 km best: 24:10.']);
  });

  test('while Health has woken the app, without its track', async () => {
    const { phone, app } = await installNotifying([daysAgo(1), daysAgo(9, along(square()))]);
    const tracksRead = phone.health.queries.route;
    phone.appState.change('background');
    phone.health.add(run({ start: NOW + 1000, ...along(square(), { secPerKm: 280 }), ...even(5000, 1400) }));
    await settle(app);
    expect([notified(phone), phone.health.queries.route]).toEqual([
      ['New 5 km best: 23:20. Also mile in 7:31 and 1 km in 4:40.'],
      tracksRead,
    ]);
    await returnToApp(phone, app);
    expect([notified(phone).length, app.runs.visible[0].summary.signature]).toEqual([1, expect.anything()]);
  });

  test('only in the foreground, if nothing but its track can time it', async () => {
    const { phone, app } = await installNotifying([daysAgo(9, even(5000, 1500))]);
    phone.appState.change('background');
    phone.health.add(run({ start: NOW + 1000, ...along(square(), { secPerKm: 280 }) }));
    await settle(app);
    expect(notified(phone)).toEqual([]);
    await returnToApp(phone, app);
    expect(notified(phone)).toEqual(['New 5 km best: 23:20. Also mile in 7:31 and 1 km in 4:40.']);
  });

  test('though an old run’s track always rejects', async () => {
    const old = daysAgo(9);
    const phone = newPhone([old, fiveKm(8, 1500)]);
    failReads(phone, 'route', old);
    const app = await launch(phone);
    await app.notifications.setOn(true);
    await addRuns(phone, app, fiveKm(0, 1450));
    expect(notified(phone)).toEqual(['New 5 km best: 24:10.']);
  });

  test('with the next sync, if it turns up after that sync’s notification', async () => {
    const { phone, app } = await installNotifying([daysAgo(9, even(10_000, 3000))]);
    const fields = even(11_000, 3190);
    const late = daysAgo(1, { ...fields, samples: {} });
    await addRuns(phone, app, late, fiveKm(0, 1400));
    phone.health.replace(withSamples(late, fields.samples, northward(0, 3190, 11_000 / 3190)));
    await openRun(app, late);
    await settle(app);
    expect(notified(phone)).toEqual(['New 5 km best: 23:20.']);
    await returnToApp(phone, app);
    expect(notified(phone)[1]).toMatch(/^New 10 km best: 48:20/);
  });

  test.each([
    [6, 1],
    [8, 0],
  ])('only within 7 days: one of %s days ago gives %s', async (days, count) => {
    const { phone, app } = await installNotifying([fiveKm(30, 1500), fiveKm(2, 1600)]);
    await addRuns(phone, app, fiveKm(days, 1400));
    expect(notified(phone)).toHaveLength(count);
  });

  test('and a tap leads to its run, also one that launches the app', async () => {
    const { phone, app } = await installNotifying([fiveKm(9, 1500)]);
    const entry = fiveKm(0, 1450);
    await addRuns(phone, app, entry);
    await app.stop();
    phone.notifications.tap(phone.notifications.shown[0]);
    const next = await launch(phone);
    expect([next.notifications.tappedRunId, (await relaunch(phone, next)).notifications.tappedRunId]).toEqual([
      idOf(entry),
      null,
    ]);
  });
});

describe('nothing is announced', () => {
  test.each([
    ['for a tie in whole seconds', fiveKm(0, 1499.6)],
    ['for a first effort, with none to beat', daysAgo(0, { distanceM: 10_000, durationSec: 2800 })],
    ['for an old run from before every other', fiveKm(400, 1200)],
    ['for a typing error', fiveKm(0, 341)],
    ['for a faster duplicate of a run that was there', fiveKm(5, 1400, { distanceM: 5050, source: 'Phone' })],
  ])('%s', async (_, entry) => {
    const { phone, app } = await installNotifying([fiveKm(9, 1500), fiveKm(5, 1600)]);
    await addRuns(phone, app, entry);
    expect(notified(phone)).toEqual([]);
  });

  test('by the first sync', async () => {
    mayLog(LOCKED);
    const phone = newPhone(dailyRuns(PAGE_SIZE + 5, (age) => ({ durationSec: 1400 + age })).reverse());
    phone.stored.set('settings', '{"notifyBests":true}');
    phone.notifications.permission = 'allowed';
    // Interrupted, so that its second page comes with another sync.
    phone.health.beforeQuery = () => void (phone.health.locked = phone.health.queries.changes === 2);
    const app = await launch(phone);
    await returnToApp(phone, app);
    expect([app.runs.countedCount, notified(phone)]).toEqual([PAGE_SIZE + 5, []]);
  });

  test.each([
    ['a deletion', ({ phone, app, best }) => deleteRuns(phone, app, best)],
    [
      'a run left out',
      ({ phone, app, best }) =>
        app.corrections.mark(runOf(app, best), 'leftOut', true).then(() => returnToApp(phone, app)),
    ],
    ['"Resync all"', ({ phone, app, best }) => (phone.health.delete(idOf(best)), resync(app))],
    ['a purged cache', ({ phone, app, best }) => (phone.health.delete(idOf(best)), purgeCache(phone, app))],
    [
      'a changed rule',
      ({ phone, app, best }) => {
        phone.health.delete(idOf(best));
        inFile(cachePath(phone), 'UPDATE summaries SET version = 0');
        return relaunch(phone, app);
      },
    ],
  ])('when the second best becomes the best through %s', async (_, cause) => {
    const best = fiveKm(9, 1400);
    const { phone, app } = await installNotifying([fiveKm(10, 1500), best]);
    await addRuns(phone, app, fiveKm(0, 1450));
    await cause({ phone, app, best });
    expect(notified(phone)).toEqual([]);
  });

  test('for 500 old runs that another app fills in over ten syncs, though a real best after them is', async () => {
    const { phone, app } = await installNotifying([fiveKm(9, 1500)], { unlocked: true, inMemory: true });
    const old = range(0, 500).map((age) =>
      fiveKm(10 + age, 1499 - 6 * Math.floor(age / 50) - (age % 50 ? 0 : 3), { source: 'Other' }),
    );
    for (const piece of splitEvery(50, old)) await addRuns(phone, app, ...piece);
    expect(notified(phone)).toEqual([]);
    await addRuns(phone, app, fiveKm(0, 1400));
    expect(notified(phone)).toEqual(['New 5 km best: 23:20.']);
  });

  test('while a new phone’s history arrives newest first, for its runs or for a new one', async () => {
    const { phone, app } = await installNotifying([fiveKm(1, 1500)]);
    await addRuns(phone, app, fiveKm(2, 1463), fiveKm(4, 1520));
    await returnToApp(phone, app);
    await addRuns(phone, app, fiveKm(0, 1440), fiveKm(20, 1510));
    await addRuns(phone, app, fiveKm(200, 1190));
    await returnToApp(phone, app);
    expect(notified(phone)).toEqual([]);
  });

  test('on a restored phone while the run with the best, or its samples, are still to come', async () => {
    const fields = even(6000, 1428);
    const [best, other] = [daysAgo(200, fields), daysAgo(300, even(5000, 1500))];
    const phone = restoredFrom((await install([best, other])).phone, [other]);
    const app = await launch(phone);
    await addRuns(phone, app, daysAgo(1, even(5000, 1463)), daysAgo(0, even(1000, 200)));
    await addRuns(phone, app, withSamples(best, {}));
    expect(notified(phone)).toEqual([]);
    phone.health.replace(best);
    phone.letTimePass(HOUR);
    await returnToApp(phone, app);
    expect(notified(phone)).toEqual(['New 1 km best: 3:20.']);
  });

  test.each([
    ['', (_, app) => app],
    [
      ', under a new summary version',
      (phone, app) => (inFile(cachePath(phone), 'UPDATE summaries SET version = 0'), relaunch(phone, app)),
    ],
  ])('for a 25:00 that pushes the 23:17 out of the latest 20%s', async (_, meanwhile) => {
    const { phone, app } = await installNotifying([
      ...range(2, 21).map((days) => fiveKm(days, 1600)),
      fiveKm(30, 1397),
    ]);
    await addRuns(phone, app, fiveKm(1, 1500));
    await addRuns(phone, await meanwhile(phone, app), fiveKm(0, 1490));
    expect(notified(phone)).toEqual([]);
  });

  test('by unlocking', async () => {
    const { phone, app } = await installNotifying([...dailyRuns(20), fiveKm(99, 1600)]);
    await addRuns(phone, app, fiveKm(50, 1200));
    await app.unlock.buy();
    await returnToApp(phone, app);
    expect([app.bests.topOf('5k')[0].durationSec, notified(phone)]).toEqual([1200, []]);
  });

  test('while the switch is off, nor later for that run', async () => {
    const { phone, app } = await install([fiveKm(9, 1500)]);
    phone.notifications.permission = 'allowed';
    await addRuns(phone, app, fiveKm(0, 1450));
    await app.notifications.setOn(true);
    await returnToApp(phone, app);
    expect(notified(phone)).toEqual([]);
  });
});

test.each([
  ['allowed', false],
  ['provisional', false],
  ['denied', true],
])('the switch starts off, asks when first turned on, and with "%s" is blocked: %s', async (answer, isBlocked) => {
  const { phone, app } = await install([fiveKm(9, 1500)]);
  const { notifications } = app;
  phone.notifications.answer = answer;
  expect([notifications.isOn, notifications.isWorthOffering, phone.notifications.prompts]).toEqual([false, true, 0]);
  await notifications.setOn(true);
  expect([notifications.isBlocked, notifications.isWorthOffering, phone.notifications.prompts]).toEqual([
    isBlocked,
    false,
    1,
  ]);
  if (isBlocked) phone.notifications.permission = 'allowed';
  await addRuns(phone, app, fiveKm(0, 1450));
  expect([notifications.isBlocked, notified(phone)]).toEqual([false, ['New 5 km best: 24:10.']]);
});

test('property: across syncs, restarts and purges, no run or duplicate of it is announced twice', () => {
  const step = fc.tuple(
    fc.constantFrom('add', 'add', 'add', 'delete', 'restart', 'purge', 'resync', 'loseEntries'),
    fc.nat(5),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 14 }), async (steps) => {
      let { phone, app } = await installNotifying([fiveKm(30, 1500)]);
      const slotById = new Map();
      const present = [];
      for (const [index, [name, slot]] of [['add', 0], ...steps].entries()) {
        if (name === 'add') {
          // Each is the fastest yet, and a duplicate of the others in its slot.
          const entry = fiveKm(slot, 1490 - 5 * index, { distanceM: 5000 + index });
          slotById.set(idOf(entry), slot);
          present.push(entry);
          await addRuns(phone, app, entry);
        } else if (name === 'delete') {
          // One recording always stays, or the next would be another run.
          const at = present.findIndex((entry) =>
            present.some((other) => other !== entry && other.workout.start === entry.workout.start),
          );
          if (at >= 0) await deleteRuns(phone, app, ...present.splice(at, 1));
        } else if (name === 'resync') await resync(app);
        else {
          await app.stop();
          if (name !== 'restart') rmSync(name === 'purge' ? cachePath(phone) : entriesPath(phone));
          app = await launch(phone);
        }
      }
      const slots = phone.notifications.shown.map(({ data }) => slotById.get(data.runId));
      expect(slots).toEqual([...new Set([0, ...slots])]);
      await cleanUp();
    }),
    { numRuns: 30 },
  );
});
