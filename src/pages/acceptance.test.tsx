import { fireEvent, screen } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import { along, dailyRuns, daysAgo, even, HOUR, idOf, NOW, readings, run, square } from '../../tests/support/builders';
import { cachePath, newPhone } from '../../tests/support/phone';
import {
  button,
  labelsOf,
  meanwhile,
  openApp,
  reopenApp,
  returnOnScreen,
  runRows,
  type,
} from '../../tests/support/screens';

test('1: with permission denied, Overview shows the empty state and the settings button', async () => {
  const phone = newPhone(dailyRuns(3));
  phone.health.denied.add('workouts');
  const { press } = await openApp(phone);
  expect(screen.getByText('No runs readable. Allow access in the system Settings under Health.')).toBeVisible();
  expect(screen.getByText(/^No runs in the health store yet/)).toBeVisible();
  await press('Open system settings');
  expect(phone.settingsOpened).toBe(1);
});

test('2 and 3: 20 of 25 runs count until the unlock is bought', async () => {
  const { press } = await openApp(newPhone(dailyRuns(25)));
  expect(screen.getByText('Analysing latest 20 of 25 runs. Unlock all.')).toBeVisible();
  expect(screen.getByLabelText('Total distance: 100.0 km')).toBeVisible();
  await press(/^Analysing latest/);
  await press('Buy for €9.99');
  await press('Done');
  expect(await screen.findByLabelText('Total distance: 125.0 km')).toBeVisible();
  expect(screen.getByLabelText('Runs: 25')).toBeVisible();
  expect(screen.queryByText(/Analysing latest/)).toBeNull();
});

test('4: after a reinstall, "Restore purchase" shows the full history', async () => {
  const phone = newPhone(dailyRuns(25));
  phone.appStore.pay();
  Object.assign(phone.appStore.account, { unfinishedIds: [], isKnownToPhone: false });
  const { press } = await openApp(phone);
  expect(screen.getByLabelText('Runs: 20')).toBeVisible();
  await press('Settings');
  await press('Restore purchase');
  expect(screen.getByText('Unlocked. Every run now counts.')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByLabelText('Runs: 25')).toBeVisible();
});

test('5: the zone chart asks for a maximum heart rate, and refuses 250', async () => {
  const { app, press } = await openApp(newPhone([run({ samples: { heartRate: readings(0, 1500, 5, 150) } })]));
  await press('Pace & Heart');
  await fireEvent.changeText(screen.getByLabelText('Enter max heart rate'), '250');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/100–230/);
  expect(app.settings.maxHr).toBeNull();
  await fireEvent.changeText(screen.getByLabelText('Enter max heart rate'), ' 200 ');
  await press('Save');
  expect(screen.getByLabelText('Z3, 140–159 bpm, 25 min, 100%')).toBeVisible();
});

test('6: a 24:10 after a best of 25:00 is announced and listed, and a tap opens its run', async () => {
  const phone = newPhone([daysAgo(9)]);
  const { app, press } = await openApp(phone);
  await press('Bests & Routes');
  await press('Notify me');
  expect(screen.queryByText('Notify me')).toBeNull();
  await returnOnScreen(phone, app, () => phone.health.add(daysAgo(0, { durationSec: 1450 })));
  expect(phone.notifications.shown).toMatchObject([{ body: 'New 5 km best: 24:10.' }]);
  expect(button('5 km, 24:10, From the run’s total, 4:50/km, 24 Jun 2026')).toBeVisible();

  await reopenApp(phone, app, () => phone.notifications.tap(phone.notifications.shown[0]));
  expect(await screen.findByLabelText('Time: 24:10')).toBeOnTheScreen();
  expect(screen.getByText('Best 5 km')).toBeOnTheScreen();
});

/** Checks now, after a restart, and after the cache is purged. */
async function lasts(phone, opened, check) {
  await check(opened);
  const restarted = await reopenApp(phone, opened.app);
  await check(restarted);
  await check(await reopenApp(phone, restarted.app, () => rmSync(cachePath(phone))));
}

const onLoop = (days, east = 1) => daysAgo(days, along(square(east)));

async function renameFirstRoute({ press }) {
  await press('Bests & Routes');
  await press(/Route 1, /);
  await press('Edit');
  await type('Name', ' River loop ');
  await press('Save');
  await press('Back');
  await press('Back');
}

const listsRuns =
  (name, count) =>
  async ({ press }) => {
    await press('Overview');
    await press('All runs');
    expect(labelsOf(runRows()).filter((label) => label.includes(name))).toHaveLength(count);
  };

test('7: three runs on a loop are one route, whose new name shows on each', async () => {
  const phone = newPhone([4, 5, 6].map((days) => onLoop(days)));
  const opened = await openApp(phone);
  await renameFirstRoute(opened);
  expect(await screen.findByRole('button', { name: /River loop, 5.0 km, 3 runs, Best 25:00$/ })).toBeVisible();
  await lasts(phone, opened, listsRuns('River loop', 3));
});

test('8: a run assigned by hand stays on its route after "Resync all"', async () => {
  const phone = newPhone([daysAgo(4, { durationSec: 1490 }), onLoop(5), onLoop(6)]);
  const opened = await openApp(phone);
  const { press } = opened;
  await renameFirstRoute(opened);
  await press('Overview');
  await press(/^Sat 20 Jun/);
  await press(/^Route,/);
  await press('Assign to route…');
  await press(/River loop/);
  expect(await screen.findByRole('button', { name: 'River loop, Fastest of 3' })).toBeOnTheScreen();
  await press('Back');
  await press('Settings');
  await press('Resync all');
  await press('Back');
  await lasts(phone, opened, listsRuns('River loop', 3));
});

test('9: after merging A into B, B lists all runs and A is gone', async () => {
  const phone = newPhone([onLoop(4), onLoop(5), onLoop(6, -1), onLoop(7, -1)]);
  const opened = await openApp(phone);
  await opened.press('Bests & Routes');
  await opened.press(/Route 1, /);
  await opened.press('Edit');
  await opened.press('Merge with…');
  await opened.press(/Route 2, 5.0 km, 2 runs/);
  expect(opened.app.routes.list).toHaveLength(2);
  await opened.press('Merge');
  expect(await screen.findByRole('heading', { name: 'Route 2' })).toBeOnTheScreen();
  expect(labelsOf(runRows()).filter((label) => label.includes('of 4'))).toHaveLength(4);
  await opened.press('Back');
  await lasts(phone, opened, async ({ press }) => {
    await press('Bests & Routes');
    expect(labelsOf(screen.getAllByRole('button', { name: /Route \d, / }))).toEqual([
      expect.stringContaining('Route 2, 5.0 km, 4 runs'),
    ]);
  });
});

test('10: a default shoe with a limit of 5 km shows 6 km and its badge after two runs of 3 km', async () => {
  const phone = newPhone([]);
  const opened = await openApp(phone);
  await opened.press('Habits');
  await opened.press('Add shoe');
  await type('Name', 'Pegasus');
  await type('Limit in km', '5');
  expect(screen.getByRole('switch', { name: 'Default for new runs' })).toBeChecked();
  await opened.press('Save');
  const added = [1, 3].map((hours) => run({ start: NOW - hours * HOUR, distanceM: 3000 }));
  await returnOnScreen(phone, opened.app, () => added.forEach((entry) => phone.health.add(entry)));
  await meanwhile(opened.app, () => opened.app.pipeline.resyncAll());
  await lasts(phone, opened, async ({ press }) => {
    await press('Habits');
    expect(button('Pegasus, Limit reached, 2 runs · Default, 6.0 km, of 5 km')).toBeVisible();
  });
});

test('11: a run deleted in Health while the app is closed is gone from totals, list and bests', async () => {
  const entries = dailyRuns(3, (age) => even(5000 + age * 1000, [1500, 1440, 2100][age]));
  const phone = newPhone(entries);
  const first = await openApp(phone);
  expect(screen.getByLabelText('Total distance: 18.0 km')).toBeVisible();
  await first.press('Bests & Routes');
  expect(button(/^5 km, 20:00/)).toBeVisible();
  const { press } = await reopenApp(phone, first.app, () => phone.health.delete(idOf(entries[1])));
  expect(screen.getByLabelText('Total distance: 12.0 km')).toBeVisible();
  await press('Bests & Routes');
  expect(button(/^5 km, 25:00/)).toBeVisible();
  await press('Overview');
  await press('All runs');
  expect(labelsOf(runRows())).toEqual([
    'Wed 24 Jun 2026, 7:00, 5.00 km, 25:00, 5:00/km',
    'Mon 22 Jun 2026, 7:00, 7.00 km, Best 1 km, mile and 5 km, 35:00, 5:00/km',
  ]);
});

test.each([
  [10_000, 3000, '5:00'],
  [5000, 1440, '4:48'],
])('12: %s m in %s s has an adjusted pace of 5:00/km', async (distanceM, durationSec, raw) => {
  const { press } = await openApp(newPhone([run({ distanceM, durationSec })]));
  await press('Pace & Heart');
  expect(screen.getByLabelText(new RegExp(`^${raw}/km typical`))).toBeVisible();
  await press('Length-adjusted', 'radio');
  expect(screen.getByLabelText(/^5:00\/km typical/)).toBeVisible();
});
