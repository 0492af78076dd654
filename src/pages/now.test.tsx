import { screen } from '@testing-library/react-native';
import { range } from 'ramda';
import { dailyRuns, daysAgo, HOUR, NOW, readings, run } from '../../tests/support/builders';
import { newPhone } from '../../tests/support/phone';
import { chartNamed, lacks, meanwhile, openApp, shows, textOf, texts } from '../../tests/support/screens';

const at150 = (durationSec) => ({ durationSec, samples: { heartRate: readings(0, durationSec, 30, 150) } });

test('a takeaway opens its chart at its range, where its two figures are marked', async () => {
  const entries = range(0, 44).map((step) => daysAgo(4 * step, at150(step < 28 ? 1500 : 1625)));
  const { press } = await openApp(newPhone(entries, { unlocked: true }));
  await press('Fitter than in January. 25 s/km faster at 150 bpm.');
  expect(screen.getByRole('radio', { name: '6 months' })).toBeChecked();
  await chartNamed(/^Fitness of/);
  for (const figure of ['5:25', '5:00'])
    expect(screen.getAllByTestId('end', { includeHiddenElements: true }).map(textOf)).toContain(figure);
});

test('Overview has one "four weeks", and a typical week', async () => {
  const { press } = await openApp(newPhone(dailyRuns(70), { unlocked: true }));
  await press('Weeks', 'radio');
  expect(texts().filter((text) => /four weeks|typical week/.test(text))).toEqual([
    '140 km in four weeks.',
    'A typical week: 35.0 km.',
  ]);
});

test.each([
  ['one run', [daysAgo(0, at150(1500))]],
  ['five runs on one day', range(0, 5).map((step) => run({ start: NOW - (2 + 2 * step) * HOUR, ...at150(1500) }))],
  ['a gap of years', [0, 3, 900, 903, 906].map((days) => daysAgo(days, at150(1500)))],
  ['a history that ended long ago', range(0, 8).map((step) => daysAgo(900 + step, at150(1500)))],
])('%s: each card gives the typical figure', async (_, entries) => {
  const { press } = await openApp(newPhone(entries));
  await press('Pace & Heart');
  expect(screen.getByLabelText(/^5:00.*km at 150 bpm, Typical of/)).toBeOnTheScreen();
  lacks(/[Tt]oo (few|little|scattered)|No clear|faster|slower/);
});

test('one run is "1 Run"', async () => {
  await openApp(newPhone([daysAgo(0)]));
  expect(screen.getByLabelText('Run: 1')).toBeOnTheScreen();
});

test('where no run is counted, the cards say that', async () => {
  const { app, press } = await openApp(newPhone([daysAgo(0, at150(1500))]));
  await meanwhile(app, () => app.corrections.mark(app.runs.all[0], 'notCounted', true));
  await press('Pace & Heart');
  shows('None of these runs is counted.');
  lacks(/No data recorded|could hold|needs runs with heart rate|No run in/);
  await press('Bests & Routes');
  lacks(/Not run yet/);
});

test('an empty Health leads with "No runs readable", and gives the other cause second', async () => {
  await openApp(newPhone([]));
  expect(texts().filter((text) => /^No runs (readable|in the health)/.test(text))).toEqual([
    expect.stringMatching(/^No runs readable/),
    expect.stringMatching(/^No runs in the health store yet/),
  ]);
});

test('a day with a locked and a visible run is partly locked', async () => {
  const { app } = await openApp(newPhone([...dailyRuns(20), run({ start: NOW - 19 * 24 * HOUR - 8 * HOUR })]));
  expect(app.habits.calendar.days.filter(({ isPartlyLocked }) => isPartlyLocked).map(({ day }) => day)).toEqual([
    '2026-06-05',
  ]);
});

test('a run that was chosen in the rings goes with its year', async () => {
  const { press } = await openApp(newPhone([daysAgo(3), daysAgo(300)]));
  await press('Habits');
  await press('Year in review');
  const { touch } = await chartNamed(/^The ring of 2026/, 'image');
  await touch([150, 280]);
  shows('Sun 21 Jun 2026');
  await press('2025', 'radio');
  lacks(/21 Jun 2026/);
});

test('a stray point is a thin grey mark', async () => {
  const { press } = await openApp(newPhone(dailyRuns(9, (age) => ({ durationSec: age === 4 ? 9000 : 1500 + age }))));
  await press('Pace & Heart');
  await chartNamed(/^Pace of/);
  const { d, strokeWidth } = screen.getByTestId('off-scale', { includeHiddenElements: true }).props;
  expect([d.match(/M/g).length, d.includes('z'), strokeWidth]).toEqual([1, false, 1]);
});
