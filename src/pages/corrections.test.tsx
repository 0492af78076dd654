import { screen } from '@testing-library/react-native';
import { dailyRuns, legs, run } from '../../tests/support/builders';
import { newPhone } from '../../tests/support/phone';
import { chartNamed, lacks, openApp, shows, type } from '../../tests/support/screens';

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
  shows('Stopped after 50:00');
  await press('Keep all 1:30:00');
  shows('1:30:00', 'Cut it');
});

test('Bests leads to a doubtful run, which asks whether it was one', async () => {
  const { press } = await openApp(newPhone(dailyRuns(15, (age) => (age === 3 ? { durationSec: 900 } : {}))));
  await press('Bests & Routes');
  await press('1 run looks too fast to set a best');
  await press(/^Sun 21 Jun/);
  await press('No, don’t count it');
  shows('Not counted', 'Count it again');
});
