import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'ramda';
import { daysAgo, even, readings } from '../../tests/support/builders';
import { newPhone } from '../../tests/support/phone';
import { button, meanwhile, openApp, type } from '../../tests/support/screens';

const steady = (days, secPerKm, fields = {}) => {
  const { samples, ...totals } = even((1800 * 1000) / secPerKm, 1800);
  const heartRate = readings(0, 1800, 5, (atSec) => (atSec < 1740 ? 145 : 186));
  return daysAgo(days, { ...totals, samples: { ...samples, heartRate }, ...fields });
};
const history = (count) => range(0, count).map((age) => steady(1 + age * 3, age < 8 ? 288 : 300));

test('Fitness is headed by its verdict, says what it rests on, and its points open their runs', async () => {
  const { press } = await openApp(newPhone(history(24)));
  await press('Pace & Heart');
  expect(screen.getByLabelText(/^Fitter than in (April|May)\.,? 12 s\/km faster at 145 bpm/)).toBeVisible();
  await press(/^Tue 23 Jun 2026.*Latest/);
  expect(screen.getByText('Fastest efforts')).toBeOnTheScreen();
});

test('with too few runs it gives the typical pace', async () => {
  const { press } = await openApp(newPhone(history(7)));
  await press('Pace & Heart');
  expect(screen.getByText('Typical of 11 Jun – 23 Jun 2026')).toBeVisible();
});

test('the suggested maximum is one tap, and a change of it can be cancelled', async () => {
  const { app, press } = await openApp(newPhone(history(10)));
  await press('Pace & Heart');
  await press('Use 186');
  expect(screen.getByLabelText(/^97% in zone 3, From 10 of 10 runs/)).toBeVisible();
  await press('Change');
  await type('Max heart rate', '200');
  await fireEvent(screen.getByLabelText('Max heart rate'), 'blur');
  await press('Cancel');
  expect(app.settings.maxHr).toBe(186);
  expect(screen.getByText('Max heart rate 186 bpm')).toBeOnTheScreen();
});

test('wrong limits say why and keep what was typed, and a cancelled form changes nothing', async () => {
  const { app, press } = await openApp(newPhone(history(1)));
  await meanwhile(app, () => app.settings.setMaxHr('200'));
  await press('Settings');
  await press('Reserve', 'radio');
  expect(screen.getByText(/^Health shows no resting heart rate/)).toBeOnTheScreen();
  await press('Own limits', 'radio');
  await press('Cancel');
  expect(app.settings.zoneMethod).toBe('reserve');

  await press('Own limits', 'radio');
  await type('Z3 from', '115');
  await press('Save limits');
  expect(screen.getByText('Z3 must start above Z2, which starts at 120.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Z3 from').props.value).toBe('115');
  await type('Z3 from', '146');
  await press('Save limits');
  expect(screen.getByLabelText('Z3 from 146 bpm')).toBeOnTheScreen();
  await press('Clear limits');
  expect([app.settings.ownLimitsBpm, app.zones.limits.method]).toEqual([null, 'max']);
});

test('a treadmill best has the outdoor best beside it, and estimates say what their effort was part of', async () => {
  const { press } = await openApp(newPhone([steady(1, 270, { indoor: true }), steady(3, 300)]));
  await press('Bests & Routes');
  expect(button(/^Mile, 7:15, Treadmill/)).toBeVisible();
  expect(button('Outdoors: 8:03')).toBeVisible();
  expect(button('From your 5 km, Sun 21 Jun 2026 · Part of a 6 km run, 25:00')).toBeVisible();
  expect(screen.getByText('A marathon estimate needs a run of 18 km in the last 90 days.')).toBeVisible();
});

test('a takeaway opens its chart on the range that it speaks of', async () => {
  const { app, press } = await openApp(newPhone(history(24)));
  await meanwhile(app, () => app.paceHeart.trends.setRange('all'));
  await press(/^Fitter than/);
  expect(screen.getByRole('radio', { name: '3 months' })).toBeChecked();
});
