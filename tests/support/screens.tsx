import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/pages/App';
import { createApp, settle } from './phone';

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
    await fireEvent.press(screen.getByRole(role, { name }));
    await endTransition(app);
  };
  if (app.stage === 'onboarding') await press('Connect health data');
  return { app, press };
}

export async function reopenApp(phone, app) {
  await screen.unmount();
  await app.stop();
  return openApp(phone);
}

export const runRows = () => screen.queryAllByRole('button', { name: /^\w{3} \d+ \w{3} \d{4},/ });
