import { screen } from '@testing-library/react-native';
import { range } from 'ramda';
import { condense } from '../../history/condense';
import { dailyRuns, daysAgo, even, northward, readings, run, spans } from '../../tests/support/builders';
import { newPhone } from '../../tests/support/phone';
import { lacks, meanwhile, openApp, reopenApp, shows, texts } from '../../tests/support/screens';
import { asActivities, entryOf, repeated } from '../../tests/support/sessions';

async function onTab(tab, entries, options) {
  const opened = await openApp(newPhone(entries, options));
  await opened.press(tab);
  return opened;
}

describe('a free runner is promised only what is known', () => {
  test('everyday steps are no promise of cadence', async () => {
    await onTab('Form', dailyRuns(25), { loose: { steps: [[-9000, -8000, 900, 'Phone']] } });
    expect(screen.getByLabelText(/Cadence.*, None in your latest 20 runs$/)).toBeVisible();
    lacks(/Unlock to see|data is locked/);
  });

  test('an older run of 20.8 km is no promise of a half', async () => {
    const { app } = await onTab('Bests & Routes', [...dailyRuns(20), daysAgo(30, even(20_800, 7000))]);
    expect(screen.getByLabelText('Half marathon, None in your latest 20 runs')).toBeVisible();
    await meanwhile(app, () => app.unlock.buy());
    expect(screen.getByLabelText('Half marathon, Not run yet')).toBeVisible();
  });

  test('locked long runs are said to be locked', async () => {
    await onTab('Bests & Routes', [...dailyRuns(20), daysAgo(30, even(19_000, 6000))]);
    shows('No marathon estimate: your long runs are locked.');
  });

  test('and no trend from runs that may be steady', async () => {
    const steady = {
      ...even(5000, 1500),
      samples: { ...even(5000, 1500).samples, heartRate: readings(0, 1500, 5, 145) },
    };
    await onTab(
      'Pace & Heart',
      dailyRuns(30, (age) => (age < 8 || age >= 20 ? steady : {})),
    );
    shows(/^Typical of/);
    lacks(/trend/);
  });
});

test('without any heart rate, fitness says that, and nothing of level ground', async () => {
  await onTab(
    'Pace & Heart',
    dailyRuns(12, () => even(5000, 1500)),
  );
  shows('Fitness needs runs with heart rate.');
  lacks(/level/);
});

describe('a run says what it lacks', () => {
  test('in one quiet line, where its app never saves samples', async () => {
    await onTab(
      /^Wed 24 Jun/,
      dailyRuns(5, () => ({ source: 'Connect' })),
    );
    shows('No splits in Health for this run.');
    lacks(/system settings/);
  });

  test('where the track jumps about', async () => {
    const route = northward(0, 1500, 10 / 3).map(([atSec, north, east]) => [
      atSec,
      north,
      east + 0.004 * Math.sin(atSec * atSec),
    ]);
    await onTab(/^Mon 4 May/, [run({ route, samples: { distance: spans(0, 1500, 1500, 5000) } })]);
    shows('No splits: the GPS track jumps about, or misses too much.');
  });

  test('where the strap dies after 8 of 50 minutes', async () => {
    const { press } = await onTab(/^Mon 4 May/, [
      run({ distanceM: 10_000, durationSec: 3000, samples: { heartRate: readings(0, 480, 5, 150) } }),
    ]);
    await press('Form and figures');
    shows('Heart rate was recorded for too little of this run.');
  });
});

test('withdrawn access comes first', async () => {
  const phone = newPhone(dailyRuns(143));
  const { app } = await openApp(phone);
  await reopenApp(phone, app, () => phone.health.denied.add('workouts'));
  expect(texts().filter((text) => /^No runs (readable|in the health)/.test(text))).toEqual([
    expect.stringMatching(/^No runs readable/),
    expect.stringMatching(/^No runs in the health store/),
  ]);
});

test('the page of the only half stays when another recording of it is counted', async () => {
  const { press } = await onTab('Bests & Routes', [
    run(even(21_200, 6400)),
    run({ ...even(21_150, 6400), source: 'Phone' }),
  ]);
  await press('Top ten: Half marathon');
  await press(/^1st/);
  await press(/^Recording/);
  await press('Count that one instead');
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Back');
  expect(screen.getByRole('heading', { name: 'Top ten' })).toBeOnTheScreen();
});

test('a goal of 40 km has one rounding in miles', async () => {
  const { app } = await openApp(newPhone(range(3, 6).map((days) => daysAgo(days))));
  await meanwhile(app, () => app.goals.set('week', '40').then(() => app.settings.setUnits('mi')));
  shows('24.9 mi to go of 24.9 mi');
});

test.each([
  [1545, '9 s/km'],
  [1625, '25 s/km'],
  [1825, '1:05/km'],
])('against runs of %s s, the gap in pace reads %s', async (durationSec, gap) => {
  await onTab(
    /^Wed 24 Jun/,
    dailyRuns(6, (age) => (age > 0 ? { durationSec } : {})),
  );
  shows(`${gap} faster than similar recent runs`);
});

test('a condensed treadmill session of short steps shows its laps’ times, and why it has no reps', async () => {
  const parts = [[2700, 900], ...repeated(6, [260, 60], [200, 90]), [1800, 600]];
  const { press } = await onTab(/^Mon 4 May/, [condense(entryOf(parts, asActivities, { indoor: true }))]);
  await press('All splits');
  shows('1:00', '1:30', 'Health kept too little to measure laps this short, or to tell reps.');
});
