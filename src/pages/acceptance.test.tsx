import { fireEvent, screen } from '@testing-library/react-native';
import { dailyRuns, idOf, readings, run } from '../../tests/support/builders';
import { newPhone } from '../../tests/support/phone';
import { openApp, reopenApp, runRows } from '../../tests/support/screens';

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

test('11: a run deleted in Health is gone from totals and list after reopening', async () => {
  const entries = dailyRuns(3, (age) => ({ distanceM: 5000 + age * 1000 }));
  const phone = newPhone(entries);
  const { app } = await openApp(phone);
  expect(screen.getByLabelText('Total distance: 18.0 km')).toBeVisible();
  phone.health.delete(idOf(entries[1]));
  const { press } = await reopenApp(phone, app);
  expect(screen.getByLabelText('Total distance: 12.0 km')).toBeVisible();
  await press('All runs');
  expect(runRows().map(({ props }) => props.accessibilityLabel)).toEqual([
    'Wed 24 Jun 2026, 5.00 km, 25:00, 5:00/km',
    'Mon 22 Jun 2026, 7.00 km, 25:00, 3:34/km',
  ]);
});

test.each([
  [10_000, 3000, '5:00'],
  [5000, 1440, '4:48'],
])('12: %s m in %s s has an adjusted pace of 5:00/km', async (distanceM, durationSec, raw) => {
  const { press } = await openApp(newPhone([run({ distanceM, durationSec })]));
  await press('Pace & Heart');
  expect(screen.getByText(`${raw} /km`)).toBeVisible();
  await press('Length-adjusted', 'radio');
  expect(screen.getByText('5:00 /km')).toBeVisible();
});
