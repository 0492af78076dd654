import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  along,
  dailyRuns,
  daysAgo,
  even,
  idOf,
  northward,
  NOW,
  readings,
  run,
  spans,
  square,
} from '../../tests/support/builders';
import { APP_STORE, LOCKED, logged, mayLog } from '../../tests/support/log';
import { addShoe, createApp, failReads, gate, newPhone, nextTick } from '../../tests/support/phone';
import {
  button,
  endTransition,
  labelsOf,
  meanwhile,
  openApp,
  returnOnScreen,
  runRows,
  type,
} from '../../tests/support/screens';
import { READ_TYPES } from '../modules/device/health/healthKitTypes';
import { App } from './App';

test('onboarding explains, then shows the first sync’s progress', async () => {
  const phone = newPhone(dailyRuns(7));
  const app = createApp(phone);
  await render(<App stores={app} />);
  await meanwhile(app, () => app.start());
  expect(screen.getByText('Read-only')).toBeVisible();
  expect(screen.getByText(/not a substitute for medical advice/)).toBeVisible();

  const secondPage = gate();
  phone.health.beforeQuery = (query) =>
    query === 'changes' && phone.health.queries.changes === 2 ? secondPage.opened : undefined;
  await fireEvent.press(button('Connect health data'));
  expect(await screen.findByText('Reading Health: 7 runs so far')).toBeVisible();
  await meanwhile(app, secondPage.open);
  expect(screen.getByLabelText('Runs: 7')).toBeVisible();
});

test('a failed first sync is not the empty state, and can be retried', async () => {
  mayLog(LOCKED);
  const phone = newPhone([run()]);
  phone.health.locked = true;
  const { press } = await openApp(phone);
  expect(screen.getByRole('alert')).toHaveTextContent(/The sync failed.*phone is locked/);
  expect(screen.queryByText(/No runs/)).toBeNull();
  phone.health.locked = false;
  await press('Try again');
  expect(screen.getByLabelText('Run: 1')).toBeVisible();
});

test.each(['database or disk is full', 'attempt to write a readonly database'])(
  'when entries.db answers "%s" as a run arrives, the runner is told until it is saved',
  async (message) => {
    mayLog(/saving entries/);
    const phone = newPhone([run()]);
    const { app, press } = await openApp(phone);
    await meanwhile(app, () => addShoe(app));
    phone.sqlite.beforeStatement = (sql, name) => {
      if (name === 'entries.db' && sql.startsWith('INSERT')) throw new Error(message);
    };
    await returnOnScreen(phone, app, () => phone.health.add(daysAgo(0)));
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved to their routes/);
    phone.sqlite.beforeStatement = null;
    await press('Try again');
    expect([screen.queryByRole('alert'), app.shoes.wear[0].distanceM]).toEqual([null, 5000]);
  },
);

test('a run that cannot be read ends "so far", and Bests says so and tries again', async () => {
  const entry = run();
  const phone = newPhone([entry]);
  failReads(phone, 'route', entry);
  const { press } = await openApp(phone);
  await press('Bests & Routes');
  expect(screen.queryByText(/so far/)).toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent(/Some runs couldn’t be analysed/);
  phone.health.beforeQuery = null;
  await press('Try again');
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [9000, '4 km ahead'],
  [2000, '3 km behind'],
])('Form says of %s m, after 5 km by this date last year, "%s"', async (distanceM, lead) => {
  const { press } = await openApp(newPhone([run({ start: '2025-01-02' }), run({ distanceM })]));
  await press('Form');
  expect(screen.getByLabelText(new RegExp(`^${lead}, `))).toBeVisible();
});

test('pulling down syncs', async () => {
  const phone = newPhone([]);
  const { app } = await openApp(phone);
  phone.health.add(run());
  await meanwhile(app, () => screen.getByTestId('screen').props.refreshControl.props.onRefresh());
  expect(screen.getByLabelText('Run: 1')).toBeVisible();
});

test('Settings changes units everywhere, and resyncs', async () => {
  const { app, press } = await openApp(newPhone([run()]));
  await press('Settings');
  await fireEvent(screen.getByTestId('Units'), 'change', { nativeEvent: { newValue: 'mi', newIndex: 1 } });
  await meanwhile(app, nextTick);
  await press('Resync all');
  expect(screen.getByText('Up to date: 1 run.')).toBeOnTheScreen();
  await press('Back');
  expect(
    await screen.findByRole('button', { name: 'Mon 4 May 2026, 7:00, 3.11 mi, Best 5 km, 25:00, 8:03/mi' }),
  ).toBeVisible();
});

test('with access withdrawn, "Resync all" says that no run is readable', async () => {
  const phone = newPhone([run()]);
  const { press } = await openApp(phone);
  await press('Settings');
  phone.health.denied.add('workouts');
  await press('Resync all');
  expect(screen.getByRole('alert')).toHaveTextContent(/^No runs readable/);
});

test('when every run lacks a distance, it says so, and asks for no access that was given', async () => {
  await openApp(newPhone([run({ distanceM: null })], { loose: { distance: [[-9000, -8000, 70, 'Phone']] } }));
  expect(screen.getByText('No run has a distance')).toBeVisible();
  expect(screen.queryByText(/settings/i)).toBeNull();
});

test('a screen that fails logs its cause, and leaves a way back', async () => {
  mayLog(/TypeError/);
  const { app, press } = await openApp(newPhone([run()]));
  const failing = jest.spyOn(app.comparisons, 'claimOf').mockImplementation(() => null.effort);
  await press(/^Mon 4 May/);
  expect([screen.getByText('Something went wrong'), logged()]).toEqual([
    expect.anything(),
    expect.stringMatching(/showing a screen: TypeError/),
  ]);
  failing.mockRestore();
  await press('Try again');
  expect(screen.getByLabelText('Distance: 5.00 km')).toBeOnTheScreen();
});

test('VoiceOver is told of results', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { press } = await openApp(newPhone([run()]));
  await press('Settings');
  await press('Resync all');
  expect(announce).toHaveBeenLastCalledWith('Up to date: 1 run.');
});

test('blocked notifications say so with a way there, and recover when allowed', async () => {
  const phone = newPhone([run()]);
  phone.notifications.answer = 'denied';
  const { app, press } = await openApp(phone);
  await press('Settings');
  expect(screen.getByRole('switch', { name: 'New personal bests' })).not.toBeChecked();
  await press('New personal bests', 'switch');
  expect(screen.getByRole('alert')).toHaveTextContent('Blocked in system settings');
  await press('Open system settings');
  await returnOnScreen(phone, app, () => (phone.notifications.permission = 'allowed'));
  expect([phone.settingsOpened, screen.queryByText(/^Blocked/)]).toEqual([1, null]);
});

test('the maximum heart rate drops an old error when saved elsewhere, folds away, and can be cleared', async () => {
  const { app, press } = await openApp(newPhone([run()]));
  await press('Pace & Heart');
  await type('Enter max heart rate', '250');
  await press('Save');
  await meanwhile(app, () => app.settings.setMaxHr('185'));
  expect([screen.queryByRole('alert'), screen.queryByText('Save')]).toEqual([null, null]);
  await press('Change');
  await press('Clear max heart rate');
  expect([app.settings.maxHr, screen.getByLabelText('Enter max heart rate').props.value]).toEqual([null, '']);
});

test('while the pass runs, Bests says "so far", and a tab out of sight does not render', async () => {
  const phone = newPhone(dailyRuns(30, () => even(5000, 1500)));
  const { app, press } = await openApp(phone);
  await press('Pace & Heart');
  await press('Bests & Routes');
  const slowTracks = gate();
  phone.health.beforeQuery = (query) => (query === 'route' ? slowTracks.opened : undefined);
  await act(() => app.unlock.buy().then(nextTick));
  expect(screen.getByText('Analysed so far: 20 of 30 runs')).toBeVisible();
  expect(screen.getByText('Bests so far')).toBeVisible();
  const renders = jest.spyOn(app.paceHeart.trends, 'latestOf');
  await meanwhile(app, slowTracks.open);
  expect([screen.queryByText(/so far/), renders.mock.calls]).toEqual([null, []]);
  await press('Pace & Heart');
  expect(screen.getByRole('adjustable', { name: /^Pace of 30 runs/ })).toBeVisible();
});

test('Form offers the two daily types to someone who was never asked, and says in one line what is not recorded', async () => {
  const phone = newPhone([run()], { daily: { vo2max: [[NOW, NOW, 48.5, 'Watch']] } });
  phone.health.askedTypes = new Set(READ_TYPES.runs);
  const { press } = await openApp(phone);
  await press('Form');
  await press('Continue');
  expect(screen.getByLabelText('Wed 24 Jun 2026, Latest, 48.5 ml/kg/min')).toBeVisible();
  expect(
    screen.getByLabelText(
      'Resting heart rate · Cadence · Stride length · Ground contact time · Power, No data recorded',
    ),
  ).toBeVisible();
  await press('About VO₂max');
  expect(screen.getByText(/how much oxygen/)).toBeVisible();
});

test('while runs are locked, Bests is under the banner, and calls no distance unrun', async () => {
  const { press } = await openApp(newPhone([...dailyRuns(20), daysAgo(30, even(10_000, 3000))]));
  await press('Bests & Routes');
  expect(button(/^Analysing latest 20 of 21 runs/)).toBeVisible();
  expect(screen.getByLabelText('10 km, Runs this long are locked')).toBeVisible();
});

test('a route that goes away closes its screen from under another, and says why', async () => {
  const { app, press } = await openApp(newPhone([4, 5].map((days) => daysAgo(days, along(square())))));
  await press('Bests & Routes');
  await press(/Route 1, /);
  await press(/^Sat 20 Jun/);
  await meanwhile(app, () => app.routes.delete(1));
  expect(screen.getByRole('alert')).toHaveTextContent('The route was deleted.');
  expect(screen.getByLabelText('Time: 25:00')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText(/^Run the same way twice/)).toBeVisible();
});

test('the Shoe form says what it takes, asks before dropping what was typed, and before deleting', async () => {
  const { app, press } = await openApp(newPhone(dailyRuns(3)));
  await press('Habits');
  await press('Add shoe');
  await type('Name', 'Pegasus');
  await press('Back');
  await press('Cancel');
  await act(() => screen.getByTestId('date').props.onChange({ nativeEvent: { timestamp: Date.UTC(2026, 5, 23, 12) } }));
  expect(screen.getByText('Takes 2 runs without a shoe.')).toBeOnTheScreen();
  await press('Save');
  await press(/^Pegasus, 2 runs/);
  expect(runRows()).toHaveLength(2);
  await press(/^Wed 24 Jun/);
  await press('Shoe, Pegasus');
  await fireEvent(screen.getByTestId('Shoe'), 'change', { nativeEvent: { newValue: '', newIndex: 0 } });
  await press('Back');
  await press('Back');
  await press('Retired: Pegasus', 'switch');
  await press('Overview');
  await press('Habits');
  await press('1 retired pair');
  expect(button('Pegasus, 1 run, 5.0 km')).toBeVisible();
  await press('Edit Pegasus');
  await press('Delete shoe');
  expect(app.entries.shoes).toHaveLength(1);
  await press('Delete');
  expect(await screen.findByText(/^Add a pair/)).toBeVisible();
});

test('the run list draws only a screenful of a long history', async () => {
  const { press } = await openApp(newPhone(dailyRuns(500)));
  await press('All runs');
  expect(runRows().length).toBeGreaterThan(5);
  expect(runRows().length).toBeLessThan(40);
});

describe('run detail', () => {
  const samples = {
    distance: spans(0, 1500, 3, 10),
    heartRate: readings(0, 1500, 5, 150),
    steps: spans(0, 1500, 10, 30),
  };

  test('shows what was recorded, and nothing for what was not', async () => {
    const { press } = await openApp(newPhone([run({ samples, route: northward(0, 1500, 10 / 3) })]));
    await press(/^Mon 4 May/);
    for (const row of ['All splits', 'Form and figures', /^Recording/]) await press(row);
    const labels = ['Distance: 5.00 km', 'Time: 25:00', 'Pace: 5:00/km', 'Heart rate: 150 bpm', 'Cadence: 180 spm'];
    for (const label of [
      ...labels,
      'kilometre 5, 5:00 per kilometre, 150 bpm',
      /^Outline/,
      'Maximum heart rate: 150 bpm',
      'Length-adjusted pace: 5:13/km',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText('Recorded by Watch')).toBeOnTheScreen();
    expect(screen.queryByText('Power')).toBeNull();
  });

  test('says why there are no splits', async () => {
    const { press } = await openApp(newPhone([run({ userEntered: true })]));
    await press(/^Mon 4 May/);
    expect(screen.getByText('No splits: this run was typed in.')).toBeOnTheScreen();
    expect(screen.queryByText('Heart rate')).toBeNull();
  });

  test('marks the fastest split, and gives a rest of a few metres no row', async () => {
    const distance = [...spans(0, 300, 3, 10), ...spans(300, 550, 2.5, 10), [550, 555, 8]];
    const { press } = await openApp(
      newPhone([run({ distanceM: 2008, durationSec: 555, elapsedSec: 555, indoor: true, samples: { distance } })]),
    );
    await press(/^Mon 4 May/);
    await press('All splits');
    await press('Fastest efforts');
    expect(labelsOf(screen.getAllByLabelText(/^(kilometre|last) /))).toEqual([
      'kilometre 1, 5:00 per kilometre',
      'kilometre 2, 4:10 per kilometre, fastest',
    ]);
    expect(button('1 km, 4:10, Treadmill, The only one timed')).toBeOnTheScreen();
  });

  test('hints at the permission when distance and routes are not allowed', async () => {
    const phone = newPhone([run({ samples })]);
    phone.health.denied = new Set(['distance', 'route']);
    const { press } = await openApp(phone);
    await press(/^Mon 4 May/);
    expect(screen.queryByText(/may not be allowed/)).toBeNull();
    await press('Why?');
    expect(screen.getByText(/may not be allowed to read it/)).toBeOnTheScreen();
  });

  test('counts another recording instead, and leaves a run out of bests until that is undone', async () => {
    const { press } = await openApp(
      newPhone([run({ distanceM: 8050, durationSec: 2400, source: 'Treadmill' }), run({ samples })]),
    );
    await press(/^Mon 4 May/);
    await press(/^Recording/);
    await press('Form and figures');
    await press('Fastest efforts');
    expect(screen.getByLabelText('Mon 4 May 2026, 7:00, 5.00 km, 150 bpm, 25:00, 5:00/km')).toBeOnTheScreen();
    await press('Count that one instead');
    for (const label of ['Distance: 5.00 km', 'Cadence: 180 spm'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(screen.getByText('Also recorded by Treadmill')).toBeOnTheScreen();
    await press('Leave out of bests', 'switch');
    await press('Back');
    await press('Bests & Routes');
    expect(screen.getByLabelText('5 km, Left out of bests')).toBeVisible();
    await press('1 run left out of bests');
    await press('Include it again');
    await press('Top ten: 5 km');
    expect(button(/^1st, 25:00/)).toBeOnTheScreen();
  });

  test('closes when its run is deleted', async () => {
    const entries = dailyRuns(2, () => ({ samples }));
    const phone = newPhone(entries);
    const { app, press } = await openApp(phone);
    await press(/^Wed 24 Jun/);
    phone.health.delete(idOf(entries[0]));
    await meanwhile(app, () => phone.appState.change('active'));
    await endTransition(app);
    expect((await screen.findAllByLabelText('Run: 1')).at(-1)).toBeVisible();
    expect(screen.queryByText('Splits')).toBeNull();
    expect(screen.getByRole('alert')).toHaveTextContent('That run is no longer in Health.');
  });
});

describe('the Unlock sheet', () => {
  test.each([
    ['cancelled', /^Buy/, /^Cancelled/],
    ['awaiting approval', /^Buy/, /waiting for approval/],
    ['nothing', /^Buy/, /has not confirmed/],
    ['cancelled', 'Restore purchase', /^Restore didn’t finish/],
    ['unreachable', /^Buy/, /can’t be reached/],
    ['error', /^Buy/, /reported an error/],
    ['success', 'Restore purchase', /^Nothing to restore/],
  ])('tells the store’s answer "%s" to %s', async (answer, action, message) => {
    mayLog(APP_STORE);
    const phone = newPhone(dailyRuns(21));
    const { press } = await openApp(phone);
    await press(/^Analysing latest/);
    phone.appStore.answer = answer;
    await press(action);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  async function openSheet(answer) {
    const phone = newPhone(dailyRuns(45));
    phone.appStore.answer = answer;
    const opened = await openApp(phone);
    await opened.press(/^Analysing latest/);
    const reopen = () => opened.press('Close').then(() => opened.press(/^Analysing latest/));
    return { phone, reopen, ...opened };
  }

  test('shows what this runner would gain', async () => {
    await openSheet('success');
    expect(screen.getByText('25 more runs, back to May 2026')).toBeOnTheScreen();
  });

  test.each([
    ['unreachable', /can’t be reached/],
    ['payments restricted', /^Payments are restricted/],
    ['product not listed', /does not list/],
  ])('names the cause when the store is %s, and "Try again" clears every error', async (answer, message) => {
    mayLog(APP_STORE);
    const { phone, press } = await openSheet(answer);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.queryByText(/^Buy/)).toBeNull();
    await press('Restore purchase');
    phone.appStore.answer = 'success';
    await press('Try again');
    expect(button('Buy for €9.99')).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([/^Buy/, 'Restore purchase'])('works again when reopened after %s never answered', async (action) => {
    const { press, reopen } = await openSheet('never');
    await press(action);
    expect(button(/^Buy/)).toBeDisabled();
    await reopen();
    for (const name of [/^Buy/, 'Restore purchase']) expect(button(name)).toBeEnabled();
  });

  test.each([/^Buy/, 'Restore purchase'])('offers a way on when %s has hung for 30 s', async (action) => {
    const { phone, app, press } = await openSheet('never');
    await press(action);
    await meanwhile(app, () => phone.letTimePass(30_000));
    expect(screen.getByRole('alert')).toHaveTextContent(/has not answered/);
    expect(button(/^Buy/)).toBeEnabled();
  });

  test('offers a way on when the price has not come in 30 s', async () => {
    const phone = newPhone(dailyRuns(21));
    jest.spyOn(phone.appStore.library, 'fetchProducts').mockReturnValue(gate().opened);
    const { app, press } = await openApp(phone);
    await press(/^Analysing latest/);
    await meanwhile(app, () => phone.letTimePass(30_000));
    expect(button('Try again')).toBeEnabled();
  });

  test('shows the store’s error beside a request that is waiting', async () => {
    mayLog(APP_STORE);
    const { phone, press, reopen } = await openSheet('awaiting approval');
    await press(/^Buy/);
    phone.appStore.answer = 'unreachable';
    await reopen();
    for (const text of [/waiting for approval/, /can’t be reached/]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('says when reopened that a request is waiting', async () => {
    mayLog(APP_STORE);
    const { press, reopen } = await openSheet('awaiting approval');
    await press(/^Buy/);
    await reopen();
    expect(screen.getByRole('alert')).toHaveTextContent(/waiting for approval/);
  });

  test('tells of a failure that comes after it was closed', async () => {
    mayLog(APP_STORE);
    const { phone, app, press } = await openSheet('never');
    await press(/^Buy/);
    await press('Close');
    await meanwhile(app, () => phone.appStore.failLate('purchase-error'));
    expect(screen.getByRole('alert')).toHaveTextContent(/reported an error/);
  });
});
