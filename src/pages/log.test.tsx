import { screen } from '@testing-library/react-native';
import { daysAgo, run } from '../../tests/support/builders';
import { mayLog } from '../../tests/support/log';
import { newPhone } from '../../tests/support/phone';
import { button, openApp, runRows, texts, type } from '../../tests/support/screens';

test('Edit gives a run its name, note and race mark, refuses what is too long, and asks before text is lost', async () => {
  const { press } = await openApp(newPhone([run()]));
  await press(/^Mon 4 May/);
  await press('Edit');
  await type('Name', 'x'.repeat(41));
  await type('Note', '🎉'.repeat(1001));
  await press('Save');
  expect(texts()).toEqual(expect.arrayContaining(['Use at most 40 characters.', 'Use at most 1,000 characters.']));
  await press('Back');
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  await press('Cancel');

  await type('Name', ' Spring 5 k ');
  await type('Note', '🎉'.repeat(1000));
  await press('This was a race', 'switch');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Spring 5 k' })).toBeOnTheScreen();
  expect(screen.getByText('7:00 · Race')).toBeOnTheScreen();
  await press('Back');
  expect(button(/^Spring 5 k, Mon 4 May 2026, .*Race/)).toBeVisible();
});

test('a save that fails says so, and keeps the text', async () => {
  mayLog(/disk is full/);
  const phone = newPhone([run()]);
  const { press } = await openApp(phone);
  await press(/^Mon 4 May/);
  await press('Edit');
  await type('Note', 'Windy');
  phone.sqlite.beforeStatement = (sql) => {
    if (sql.includes('INTO labels')) throw new Error('database or disk is full');
  };
  await press('Save');
  expect([screen.getByRole('alert').props.children, screen.getByLabelText('Note').props.value]).toEqual([
    expect.stringContaining('couldn’t be saved'),
    'Windy',
  ]);
});

test('a week without a run leads with the last, which opens its runs, and a goal shows on the weekly bars', async () => {
  const { press } = await openApp(newPhone([3, 4, 10, 17, 24, 31, 38].map((days) => daysAgo(days))));
  await press('Set a goal');
  await type('Weekly goal in km', '20');
  await press('Save');
  expect(screen.getByText('Heading for 6 km, short of 20 km. 20 km to go.')).toBeVisible();
  await press('Weeks', 'radio');
  expect(screen.getByText('The line is your goal of 20 km.')).toBeVisible();
  await press('Edit goal');
  await press('Remove goal');
  expect(screen.queryByText(/goal of/)).toBeNull();

  expect(screen.getByText('100% above a typical week.')).toBeVisible();
  await press('Last week, 10.0 km');
  expect(runRows()).toHaveLength(2);
});

test('the takeaway on a much longer run leads to that run', async () => {
  const long = daysAgo(3, { distanceM: 10_000, durationSec: 3000 });
  const { press } = await openApp(newPhone([daysAgo(1), long, ...[6, 9, 12, 15].map((days) => daysAgo(days))]));
  await press(/^10 km on Sunday.+100% longer than any run in the 30 days before.$/);
  expect(screen.getByLabelText('Distance: 10.00 km')).toBeOnTheScreen();
});
