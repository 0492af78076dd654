import { along, DAY, daysAgo, idOf, run, savedAgain, square } from '../../../../tests/support/builders';
import {
  addRuns,
  addShoe,
  cachePath,
  countedIds,
  deleteRuns,
  inFile,
  install,
  launch,
  notified,
  relaunch,
  restoredFrom,
  runOf,
} from '../../../../tests/support/phone';

const LOOP = along(square());

describe('a workout that is deleted and saved again', () => {
  async function installWithEntries() {
    const entry = daysAgo(1, LOOP);
    const { phone, app } = await install([daysAgo(9, LOOP), entry, daysAgo(8, LOOP)]);
    await app.notifications.setOn(true);
    await addShoe(app, { name: 'Default', startDay: '2020-01-01' });
    await app.shoes.assign(runOf(app, entry), (await addShoe(app, { name: 'Racer' })).id);
    await app.bests.setLeftOut(runOf(app, entry), true);
    await app.routes.assign(runOf(app, entry), null);
    return { phone, app, entry };
  }
  const entriesOn = (app, run) => [app.shoes.of(run)?.name, app.bests.isLeftOut(run), app.routes.nameOf(run)];

  test('between two syncs keeps its entries, and a left-out one is not announced', async () => {
    const { phone, app, entry } = await installWithEntries();
    const again = savedAgain(entry, { durationSec: 1400 });
    phone.health.delete(idOf(entry));
    await addRuns(phone, app, again);
    expect([entriesOn(app, runOf(app, again)), notified(phone)]).toEqual([['Racer', true, null], []]);
  });

  test.each([
    [30, ['Racer', true, null]],
    [31, ['Default', false, 'Route 1']],
  ])('after %s days and a restart has %j', async (days, entries) => {
    const { phone, app: first, entry } = await installWithEntries();
    await deleteRuns(phone, first, entry);
    phone.letTimePass(days * DAY);
    phone.health.add(savedAgain(entry));
    const app = await relaunch(phone, first);
    expect(entriesOn(app, app.runs.visible[0])).toEqual(entries);
    expect(inFile(cachePath(phone), 'SELECT id FROM deleted_runs')).toHaveLength(days > 30 ? 0 : 1);
  });

  test('twice takes the entries of the later one', async () => {
    const { phone, app, entry } = await installWithEntries();
    const [second, third] = [savedAgain(entry), savedAgain(entry)];
    phone.health.delete(idOf(entry));
    await addRuns(phone, app, second);
    await app.bests.setLeftOut(runOf(app, second), false);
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
    await app.runs.choose(app.runs.duplicatesOf(app.runs.visible[0])[0]);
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
