import { readFileSync } from 'node:fs';
import {
  along,
  DAY,
  daysAgo,
  idOf,
  legs,
  NOW,
  run,
  savedAgain,
  SESSION,
  square,
  START,
} from '../../../../tests/support/builders';
import {
  addRuns,
  addShoe,
  countedIds,
  deleteRuns,
  entriesPath,
  install,
  launch,
  notified,
  purgeCache,
  relaunch,
  restoredFrom,
  returnToApp,
  runOf,
  settle,
} from '../../../../tests/support/phone';

const LOOP = along(square());

describe('a workout that is deleted and saved again', () => {
  async function installWithEntries() {
    const entry = daysAgo(1, LOOP);
    const { phone, app } = await install([daysAgo(9, LOOP), entry, daysAgo(8, LOOP)]);
    await app.notifications.setOn(true);
    await addShoe(app, { name: 'Default', startDay: '2020-01-01' });
    await app.shoes.assign(runOf(app, entry), (await addShoe(app, { name: 'Racer' })).id);
    await app.corrections.mark(runOf(app, entry), 'leftOut', true);
    await app.routes.assign(runOf(app, entry), null);
    return { phone, app, entry };
  }
  const entriesOn = (app, run) => [app.shoes.of(run)?.name, run.standing === 'leftOut', app.routes.nameOf(run)];

  test('between two syncs keeps its entries, and a left-out one is not announced', async () => {
    const { phone, app, entry } = await installWithEntries();
    const again = savedAgain(entry, { durationSec: 1400 });
    phone.health.delete(idOf(entry));
    await addRuns(phone, app, again);
    expect([entriesOn(app, runOf(app, again)), notified(phone)]).toEqual([['Racer', true, null], []]);
  });

  const NAMED = { name: 'Harbour 10 k', note: 'A secret note', isRace: false };

  test.each([
    ['30 days and a restart', (phone, app) => (phone.letTimePass(30 * DAY), relaunch(phone, app))],
    ['a purge', purgeCache],
    ['the clock has gone a month ahead', (phone, app) => ((phone.nowMs += 32 * DAY), relaunch(phone, app))],
    [
      'the clock has gone a year ahead and come back',
      async (phone, app) => {
        phone.nowMs += 365 * DAY;
        await returnToApp(phone, app);
        await returnToApp(phone, app);
        phone.nowMs = NOW;
        return relaunch(phone, app);
      },
    ],
  ])('keeps its name and entries after %s', async (_, meanwhile) => {
    const { phone, app: first, entry } = await installWithEntries();
    await first.labels.save(runOf(first, entry), NAMED);
    await deleteRuns(phone, first, entry);
    const app = await meanwhile(phone, first);
    await addRuns(phone, app, savedAgain(entry));
    const [again] = app.runs.visible;
    expect([app.labels.editOf(again), entriesOn(app, again)]).toEqual([NAMED, ['Racer', true, null]]);
  });

  test('keeps its name though the cache was purged before the app saw the deletion', async () => {
    const entry = run();
    const { phone, app: first } = await install([entry]);
    await first.labels.save(runOf(first, entry), NAMED);
    await settle(first);
    phone.health.delete(idOf(entry));
    phone.health.add(savedAgain(entry));
    const app = await purgeCache(phone, first);
    expect(app.labels.editOf(app.runs.visible[0])).toEqual(NAMED);
  });

  test('keeps "Not intervals"', async () => {
    const entry = run(legs(...SESSION).fields);
    const { phone, app } = await install([entry]);
    await app.corrections.mark(runOf(app, entry), 'notIntervals', true);
    const again = savedAgain(entry);
    phone.health.delete(idOf(entry));
    await addRuns(phone, app, again);
    expect([runOf(app, again).summary.session.reps.length, runOf(app, again).kinds]).toEqual([6, []]);
  });

  test.each([
    [
      'leaves the backup after 30 days, and the phone after 60, if it is not saved again',
      () => undefined,
      [true, false, false],
    ],
    ['stays if the run is merely missing', (phone) => phone.health.purgeDeletionRecords(), [true, true, true]],
    [
      'stays with the workout that replaces it',
      (phone, entry) => phone.health.add(savedAgain(entry)),
      [true, true, true],
    ],
  ])('its note %s', async (_, meanwhile, expected) => {
    const { phone, app: first, entry } = await installWithEntries();
    await first.labels.save(runOf(first, entry), NAMED);
    phone.health.delete(idOf(entry));
    meanwhile(phone, entry);
    const app = await relaunch(phone, first);
    const isInBackup = [];
    for (const days of [30, 1, 31]) {
      phone.letTimePass(days * DAY);
      await returnToApp(phone, app);
      isInBackup.push(readFileSync(entriesPath(phone)).includes(NAMED.note));
    }
    expect([isInBackup, [...phone.stored.values()].join().includes(NAMED.note)]).toEqual([expected, false]);
  });

  test('twice takes the entries of the later one', async () => {
    const { phone, app, entry } = await installWithEntries();
    const [second, third] = [savedAgain(entry), savedAgain(entry)];
    phone.health.delete(idOf(entry));
    await addRuns(phone, app, second);
    await app.corrections.mark(runOf(app, second), 'leftOut', false);
    phone.health.delete(idOf(second));
    await addRuns(phone, app, third);
    expect(entriesOn(app, runOf(app, third))).toEqual(['Racer', false, null]);
  });

  test('is announced once', async () => {
    const { phone, app } = await install([daysAgo(9)]);
    await app.notifications.setOn(true);
    const best = daysAgo(0, { durationSec: 1450 });
    await addRuns(phone, app, best);
    phone.health.delete(idOf(best));
    await addRuns(phone, app, savedAgain(best));
    expect(notified(phone)).toEqual(['New 5 km best: 24:10.']);
  });

  test('stays the duplicate that the runner chose', async () => {
    const watch = run();
    const { phone, app } = await install([run({ distanceM: 8050, durationSec: 2400, source: 'Treadmill' }), watch]);
    await app.recordings.choose(app.recordings.duplicatesOf(app.runs.visible[0])[0]);
    const again = savedAgain(watch);
    phone.health.delete(idOf(watch));
    await addRuns(phone, app, again);
    expect(countedIds(app)).toEqual([idOf(again)]);
  });
});

test('on a new phone, a copy that comes first and takes the default shoe gives way to the runner’s choice', async () => {
  const entry = daysAgo(3);
  const { phone: oldPhone, app: first } = await install([entry]);
  await addShoe(first, { name: 'Default', startDay: '2020-01-01' });
  await first.shoes.assign(runOf(first, entry), (await addShoe(first, { name: 'Racer' })).id);
  const phone = restoredFrom(oldPhone, [daysAgo(3, { distanceM: 5020, source: 'Phone' })]);
  const app = await launch(phone);
  await addRuns(phone, app, entry);
  expect(app.shoes.of(app.runs.visible[0]).name).toBe('Racer');
});

describe('a long recording over a warm-up and a race', () => {
  const RACE = { name: 'City 10 k', note: 'Windy', isRace: true };
  const WARM_UP = { name: 'Warm-up', note: '', isRace: false };

  test.each([
    ['wins', { distanceM: 12_500, durationSec: 4200 }],
    ['loses to the race', { distanceM: 9000, durationSec: 4200 }],
  ])('that %s carries no entry from one to the other', async (_, fields) => {
    const warmUp = run({ distanceM: 2000, durationSec: 720 });
    const race = run({ start: START + 1200_000, distanceM: 10_000, durationSec: 2700 });
    const { phone, app } = await install([warmUp, race]);
    await app.labels.save(runOf(app, race), RACE);
    const long = run({ ...fields, source: 'Other' });
    await addRuns(phone, app, long);
    expect(app.runs.visible.map((each) => app.labels.editOf(each).name).filter(Boolean)).toEqual([RACE.name]);
    await deleteRuns(phone, app, long);
    expect(app.labels.editOf(runOf(app, warmUp))).toEqual({ name: '', note: '', isRace: false });
    await app.labels.save(runOf(app, warmUp), WARM_UP);
    expect([race, warmUp].map((entry) => app.labels.editOf(runOf(app, entry)))).toEqual([RACE, WARM_UP]);
  });

  test('passes on no entry that is made on it, nor the race’s once that is deleted', async () => {
    const warmUp = run({ distanceM: 2000, durationSec: 720 });
    const race = run({ start: START + 1200_000, distanceM: 10_000, durationSec: 2700 });
    const long = run({ distanceM: 12_500, durationSec: 4200, source: 'Other' });
    const { phone, app } = await install([warmUp, race, long]);
    await app.labels.save(runOf(app, long), RACE);
    await deleteRuns(phone, app, race);
    await deleteRuns(phone, app, long);
    expect(app.labels.of(runOf(app, warmUp))).toBeNull();
  });
});
