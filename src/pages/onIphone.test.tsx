import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Keyboard } from 'react-native';
import { dailyRuns, readings, run, spans } from '../../tests/support/builders';
import { createApp, newPhone } from '../../tests/support/phone';
import { button, chartNamed, endTransition, meanwhile, openApp, textOf, type } from '../../tests/support/screens';
import { App } from './App';

// The stack's own handling of the keyboard is a hook, whose switch no native component is handed.
jest.mock('../../node_modules/@react-navigation/stack/lib/module/utils/useKeyboardManager', () => {
  const real = jest.requireActual('../../node_modules/@react-navigation/stack/lib/module/utils/useKeyboardManager');
  return { useKeyboardManager: jest.fn(real.useKeyboardManager) };
});
const { useKeyboardManager } = jest.requireMock(
  '../../node_modules/@react-navigation/stack/lib/module/utils/useKeyboardManager',
);

// A browser hides each of these, so they are checked on what the iOS components are handed.

const hostsWhere = (test) => screen.root.queryAll((node) => typeof node.type === 'string' && test(node));
const withSamples = () =>
  dailyRuns(25, () => ({ samples: { distance: spans(0, 1500, 3, 10), heartRate: readings(0, 1500, 5, 150) } }));

test('every chart and grid that has steps is adjustable, with no role to override that', async () => {
  const { press } = await openApp(newPhone(withSamples()));
  const counts = [];
  for (const name of ['Overview', 'Pace & Heart', 'Form', 'Habits', 'Overview', /^Wed 24 Jun/]) {
    await press(name);
    const charts = hostsWhere(({ props }) => props.accessibilityActions?.some((action) => action.name === 'increment'));
    expect(charts.filter(({ props }) => props.accessibilityRole !== 'adjustable' || props.role)).toEqual([]);
    counts.push(screen.getAllByRole('adjustable').length);
  }
  expect(counts).toEqual([2, 3, 1, 3, 2, 1]);
});

describe('a drag on a chart', () => {
  const canScroll = () => screen.getByTestId('screen').props.scrollEnabled;

  async function dragging() {
    const opened = await openApp(newPhone(withSamples()));
    await opened.press('Pace & Heart');
    const { chart, touch } = await chartNamed(/^Pace of/);
    await touch([200, 50], [202, 90]);
    expect(canScroll()).toBe(true);
    await touch([200, 50], [150, 52], [60, 190]);
    expect([canScroll(), chart().props['aria-valuenow']]).toEqual([false, 1]);
    return { ...opened, chart };
  }

  test.each(['onResponderRelease', 'onResponderTerminate'])(
    'holds the page still as it drifts, until %s',
    async (end) => {
      const { chart } = await dragging();
      await act(() => chart().props[end]({ nativeEvent: { pageX: 60, pageY: 190 } }));
      expect(canScroll()).toBe(true);
    },
  );

  test('lets the page go if the chart does', async () => {
    const { app } = await dragging();
    await meanwhile(app, () => app.recordings.show([], true));
    expect(canScroll()).toBe(true);
  });
});

test('a field’s error stands above it, clear of the keyboard', async () => {
  const { press } = await openApp(newPhone([run()]));
  await press('Pace & Heart');
  await type('Enter max heart rate', '250');
  await fireEvent(screen.getByLabelText('Enter max heart rate'), 'submitEditing');
  const inOrder = hostsWhere(({ props, type: name }) => props.role === 'alert' || name === 'TextInput');
  expect(inOrder.map(({ type: name }) => name)).toEqual(['Text', 'TextInput']);
});

test('a year’s dotted line is a new path once the unlock makes it solid', async () => {
  const { app, press } = await openApp(newPhone(dailyRuns(25)));
  await press('Form');
  await chartNamed(/^Distance through the year/);
  const thisYear = () => hostsWhere(({ props }) => props.d && Number(props.strokeWidth) === 3)[0];
  const dotted = thisYear();
  expect(dotted.props.strokeDasharray).toHaveLength(2);
  await meanwhile(app, () => app.unlock.buy());
  expect([thisYear() === dotted, Boolean(thisYear().props.strokeDasharray)]).toEqual([false, false]);
});

test('onboarding and Settings lead to the whole privacy policy', async () => {
  const lettersOf = (text) => text.replace(/[^\p{L}\d]/gu, '');
  const policy = lettersOf(readFileSync('docs/privacy.md', 'utf8').replace(/^#.*/, ''));
  const shown = () => lettersOf(textOf(screen.root));

  const app = createApp(newPhone([run()]));
  await render(<App stores={app} />);
  await meanwhile(app, () => app.start());
  await fireEvent.press(button('Privacy policy'));
  expect(shown()).toContain(policy);
  await fireEvent.press(button('Close'));
  await fireEvent.press(button('Connect health data'));
  for (const name of ['Settings', 'Privacy policy']) {
    await fireEvent.press(await screen.findByRole('button', { name }));
    await endTransition(app);
  }
  expect(shown()).toContain(policy);
});

test('the keyboard goes before "Discard what you typed?", and the stack does not bring it back', async () => {
  const { press } = await openApp(newPhone(dailyRuns(1)));
  await press('Habits');
  await press('Add shoe');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Pegasus');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('Back');
  const [dialog] = hostsWhere(({ type: name }) => name === 'Modal');
  const [scroll] = dialog.queryAll(({ type: name }) => name === 'RCTScrollView');
  expect([dismiss.mock.calls.length, scroll.props.keyboardShouldPersistTaps]).toEqual([1, 'handled']);
  expect(useKeyboardManager).toHaveBeenLastCalledWith(expect.objectContaining({ enabled: false }));
});

test('the search has the search trait, and its list stays mounted with its keyboard inset', async () => {
  const { press } = await openApp(newPhone(dailyRuns(3)));
  await press('All runs');
  const [search, list] = [screen.getByLabelText('Search runs'), screen.getByTestId('run-list')];
  expect([search.props.accessibilityRole, search.props.role]).toEqual(['search', undefined]);
  await fireEvent.changeText(search, 'june');
  expect([screen.getByTestId('run-list') === list, list.props.automaticallyAdjustKeyboardInsets]).toEqual([true, true]);
});
