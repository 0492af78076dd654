import { screen } from '@testing-library/react-native';
import { dailyRuns, idOf } from '../../tests/support/builders';
import { newPhone } from '../../tests/support/phone';
import { endTransition, meanwhile, openApp, returnOnScreen } from '../../tests/support/screens';

const alerts = () => screen.queryAllByRole('alert');

async function withRunDeletedWhileOpen() {
  const entries = dailyRuns(2);
  const phone = newPhone(entries);
  const opened = await openApp(phone);
  await opened.press(/^Wed 24 Jun/);
  await returnOnScreen(phone, opened.app, () => phone.health.delete(idOf(entries[0])));
  await endTransition(opened.app);
  expect(screen.getByRole('alert')).toHaveTextContent('That run is no longer in Health.');
  return { phone, ...opened };
}

test('a notice goes by itself', async () => {
  const { phone, app } = await withRunDeletedWhileOpen();
  await meanwhile(app, () => phone.letTimePass(8000));
  expect(alerts()).toEqual([]);
});

test.each(['Habits', 'Settings'])('a notice does not follow to %s', async (screenName) => {
  await (await withRunDeletedWhileOpen()).press(screenName);
  expect(alerts()).toEqual([]);
});

test('"Unlocked" goes with a refund', async () => {
  const phone = newPhone(dailyRuns(25));
  const { app } = await openApp(phone);
  await meanwhile(app, () => app.unlock.buy());
  expect(screen.getByRole('alert')).toHaveTextContent(/^Unlocked/);
  await returnOnScreen(phone, app, () => phone.appStore.refund());
  expect(alerts()).toEqual([]);
});
