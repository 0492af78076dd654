import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { t } from '../../src/modules/format/words';
import { App } from '../../src/pages/App';
import { idOf } from './builders';
import { createApp, gate, settle } from './phone';

/** The navigators end a transition on a timer. */
const TRANSITION_MS = 80;

/** Does something outside React, and waits for the app to take it in. */
export const meanwhile = (app, change) =>
  act(async () => {
    await change();
    await settle(app);
  });

export const endTransition = (app) =>
  meanwhile(app, () => new Promise((resolve) => setTimeout(resolve, TRANSITION_MS)));

export const button = (name) => screen.getByRole('button', { name });

/** Puts the whole app on screen, and connects Health if it asks. */
export async function openApp(phone) {
  const app = createApp(phone);
  await render(<App stores={app} />);
  await meanwhile(app, () => app.start());
  const press = async (name, role = 'button') => {
    await fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
    await endTransition(app);
  };
  if (app.stage === 'onboarding') await press(t('Connect health data'));
  return { app, press };
}

/** `whileClosed` happens between quitting and opening. */
export async function reopenApp(phone, app, whileClosed = () => undefined) {
  await screen.unmount();
  await app.stop();
  whileClosed();
  return openApp(phone);
}

export const runRows = () => screen.queryAllByRole('button', { name: /^\w{3} \d+ \w{3,4} \d{4},/ });

export const labelsOf = (elements) => elements.map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export const returnOnScreen = (phone, app, change = () => undefined) =>
  meanwhile(app, () => {
    change();
    phone.appState.change('active');
  });

/** Gives the chart a width, and returns the functions that use it as a finger and as VoiceOver do. */
export async function chartNamed(name, role = 'adjustable') {
  const chart = () => screen.getByRole(role, { name });
  await fireEvent(chart(), 'layout', { nativeEvent: { layout: { width: 300 } } });
  const send = (handler, x, y) =>
    act(() => chart().props[handler]({ nativeEvent: { locationX: x, locationY: y, pageX: x, pageY: y } }));
  return {
    chart,
    async touch([x, y], ...moves) {
      await send('onResponderGrant', x, y);
      for (const move of moves) await send('onResponderMove', ...move);
      if (moves.length === 0) await send('onResponderRelease', x, y);
    },
    step: (actionName) => fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName } }),
    spoken: () => chart().props['aria-valuetext'],
  };
}

// The bar chart never cancels its labels' fade, which starts after 800 ms and lasts 500. It would fail the next suite.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 1500)));

/** Each text of the screen in front, whole. */
export const texts = () => screen.queryAllByText(/\S/).map((node) => textOf(node).trim());

export const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Holds back the reading of these workouts, which leaves the pass under way. Returns the function that lets it go on. */
export function holdPass(phone, entries) {
  const held = gate();
  const ids = entries.map(idOf);
  phone.health.beforeQuery = (_, uuid) => (ids.includes(uuid) ? held.opened : undefined);
  return held.open;
}

/** Expects each text, or a text that matches each pattern. */
export const shows = (...expected) =>
  expect(texts()).toEqual(
    expect.arrayContaining(expected.map((each) => (each instanceof RegExp ? expect.stringMatching(each) : each))),
  );

export const lacks = (pattern) => expect(texts().filter((text) => pattern.test(text))).toEqual([]);
