import { screen } from '@testing-library/react-native';
import { dailyRuns, daysAgo, even, legs, run } from '../../tests/support/builders';
import { newPhone } from '../../tests/support/phone';
import { button, chartNamed, lacks, openApp, shows, type } from '../../tests/support/screens';

test('a run is trimmed by a finger and by VoiceOver, shows what Health recorded, and is put back', async () => {
  const { app, press } = await openApp(newPhone([run(legs([10_000, 3000], [2000, 1200]).fields)]));
  await press(/^Mon 4 May/);
  lacks(/Corrected|Stopped/);
  await press('Edit');
  await type('Name', 'Canal');
  await press('Trim the start or end');
  const { touch, step, spoken } = await chartNamed('Where the run ends');
  await touch([290, 50], [200, 50]);
  expect(spoken()).toMatch(/^4\d:\d\d$/);
  await type('End at', '50:15');
  await step('decrement');
  expect(screen.getByLabelText('10.00 km, 50:00 · 5:00/km')).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByLabelText('Distance in km')).toHaveDisplayValue('10');
  await press('Save');
  await press('Corrected');
  shows('Canal', 'Health recorded 12.00 km in 1:10:00.');
  await press('Put back');
  expect(app.overview.totals.distanceM).toBe(12_000);
});

test('a run that was left running says where it stopped, with a way back', async () => {
  const { press } = await openApp(newPhone([run(legs([10_000, 3000], [0, 2400]).fields)]));
  await press(/^Mon 4 May.*50:00/);
  shows(/^Cut from the end: 40\smin after you had stopped/);
  await press('Keep all 1:30:00');
  shows('1:30:00', 'Cut it');
});

test('Bests leads to a doubtful run, which asks whether it was one', async () => {
  const { press } = await openApp(newPhone(dailyRuns(15, (age) => (age === 3 ? { durationSec: 840 } : {}))));
  await press('Bests & Routes');
  await press('1 run looks too fast to set a best');
  await press(/^Sun 21 Jun/);
  await press('No, don’t count it');
  shows('Not counted', 'Count it again');
});

test('a name that is typed before a trim is still a draft after it', async () => {
  const { app, press } = await openApp(newPhone([run(legs([10_000, 3000]).fields)]));
  await press(/^Mon 4 May/);
  await press('Edit');
  await type('Name', 'Canal');
  await press('Trim the start or end');
  await press('Back');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Canal');
  expect(app.labels.of(app.runs.all[0])).toBeNull();
});

test('an official result stands at the top of its run, and in its row', async () => {
  const { press } = await openApp(newPhone([run(even(42_500, 10_364))]));
  await press(/^Mon 4 May/);
  await press('Edit');
  await press('This was a race', 'switch');
  await type('Official distance in km', '42.195');
  await type('Official time', '2:52:29');
  await press('Save');
  for (const label of ['Distance: 42.20 km', 'Official time: 2:52:29'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  shows('Your totals keep the run’s own 42.50 km in 2:52:44.');
  await press('Back');
  expect(button(/42.50 km.*Official 2:52:29/)).toBeOnTheScreen();
});

test('each answer about a run is shown on its page and in the list, and can be taken back', async () => {
  const { press } = await openApp(newPhone(dailyRuns(15, (age) => (age === 0 ? { durationSec: 840 } : {}))));
  await press(/^Wed 24 Jun.*Was this a run\?/);
  await press('Yes, I ran it');
  await press('Fastest efforts');
  await press('Leave out of bests', 'switch');
  await press('Back');
  await press(/^Wed 24 Jun.*Left out of bests/);
  await press('Include it again');
  await press('Take that back');
  shows('Was this a run?');
});

test('a workout without a distance is listed, and counts once it has one', async () => {
  const { app, press } = await openApp(newPhone([daysAgo(1, { distanceM: null, durationSec: 1800 }), daysAgo(0)]));
  await press('All runs');
  await press('Tue 23 Jun 2026, 7:00, Add its distance, 30:00');
  await type('Distance in km', '6');
  await press('Save');
  await press(/^Tue 23 Jun.*6.00 km/);
  expect(app.overview.totals.distanceM).toBe(11_000);
  await press('Corrected');
  await press('Put back');
  shows('That run has no distance now, so it is in no total.', 'Add its distance');
});
