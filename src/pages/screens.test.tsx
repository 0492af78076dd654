import { fireEvent, render, screen } from '@testing-library/react-native';
import { dailyRuns, idOf, northward, readings, run, spans } from '../../tests/support/builders';
import { createApp, gate, newPhone, nextTick } from '../../tests/support/phone';
import { button, endTransition, meanwhile, openApp, runRows } from '../../tests/support/screens';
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
  const phone = newPhone([run()]);
  phone.health.locked = true;
  const { press } = await openApp(phone);
  expect(screen.getByRole('alert')).toHaveTextContent(/The sync failed.*phone is locked/);
  expect(screen.queryByText(/No runs/)).toBeNull();
  phone.health.locked = false;
  await press('Try again');
  expect(screen.getByLabelText('Runs: 1')).toBeVisible();
});

test('pulling down syncs', async () => {
  const phone = newPhone([]);
  const { app } = await openApp(phone);
  phone.health.add(run());
  await meanwhile(app, () => screen.getByTestId('screen').props.refreshControl.props.onRefresh());
  expect(screen.getByLabelText('Runs: 1')).toBeVisible();
});

test('Settings changes units everywhere, and resyncs', async () => {
  const { app, press } = await openApp(newPhone([run()]));
  await press('Settings');
  await fireEvent(screen.getByTestId('units'), 'change', { nativeEvent: { newValue: 'mi', newIndex: 1 } });
  await meanwhile(app, nextTick);
  await press('Resync all');
  expect(screen.getByText('Up to date: 1 run.')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Mon 4 May 2026, 3.11 mi, 25:00, 8:03/mi' })).toBeVisible();
});

test('the charts draw with iOS’s components, and show the value under a tap', async () => {
  const { press } = await openApp(newPhone([run({ start: '2026-03-02', distanceM: 6000 }), run()]));
  async function tapLeftOf(name) {
    const chart = screen.getByRole('img', { name });
    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
    await fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 50, locationY: 50 } });
  }
  await tapLeftOf(/^Monthly distance/);
  expect(screen.getByText('Apr', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('6.0 km')).toBeVisible();
  await press('Pace & Heart');
  await tapLeftOf(/^Pace of 2 runs/);
  expect(screen.getByText('4:40', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('4:10 /km')).toBeVisible();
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
    const labels = [
      'Distance: 5.00 km',
      'Duration: 25:00',
      'Pace: 5:00/km',
      'Average heart rate: 150 bpm',
      'Cadence: 180 spm',
    ];
    for (const label of [...labels, 'kilometre 5, 5:00 per kilometre, 150 bpm', /^Route outline/]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText('Recorded by Watch')).toBeOnTheScreen();
    expect(screen.queryByText('Power')).toBeNull();
  });

  test('says why there are no splits', async () => {
    const { press } = await openApp(newPhone([run({ userEntered: true })]));
    await press(/^Mon 4 May/);
    expect(screen.getByText('This run was typed in, so it has no splits.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average heart rate: none')).toBeOnTheScreen();
  });

  test('closes when its run is deleted', async () => {
    const entries = dailyRuns(2, () => ({ samples }));
    const phone = newPhone(entries);
    const { app, press } = await openApp(phone);
    await press(/^Wed 24 Jun/);
    phone.health.delete(idOf(entries[0]));
    await meanwhile(app, () => phone.appState.change('active'));
    await endTransition(app);
    expect(await screen.findByLabelText('Runs: 1')).toBeVisible();
    expect(screen.queryByText('Splits')).toBeNull();
  });
});

describe('the Unlock sheet', () => {
  test.each([
    ['cancelled', /^Buy/, /^Cancelled/],
    ['awaiting approval', /^Buy/, /^Awaiting approval/],
    ['unreachable', /^Buy/, /can’t be reached/],
    ['error', /^Buy/, /reported an error/],
    ['success', 'Restore purchase', /^Nothing to restore/],
  ])('tells the store’s answer "%s" to %s', async (answer, action, message) => {
    const phone = newPhone(dailyRuns(21));
    const { press } = await openApp(phone);
    await press(/^Analysing latest/);
    phone.appStore.answer = answer;
    await press(action);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('offers nothing to buy until the store gives a price', async () => {
    const phone = newPhone(dailyRuns(21));
    phone.appStore.answer = 'unreachable';
    const { press } = await openApp(phone);
    await press(/^Analysing latest/);
    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
    expect(screen.queryByText(/^Buy/)).toBeNull();
    phone.appStore.answer = 'success';
    await press('Try again');
    expect(button('Buy for €9.99')).toBeEnabled();
  });
});
