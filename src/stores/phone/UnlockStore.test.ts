import { dailyRuns, DAY } from '../../../tests/support/builders';
import { APP_STORE, mayLog } from '../../../tests/support/log';
import { gate, install, launch, newPhone, nextTick, relaunch, returnToApp } from '../../../tests/support/phone';
import { formatNews } from '../../modules/format/problems';

const installLocked = () => install(dailyRuns(25));
const callsTo = (phone, name) => phone.appStore.calls.filter((call) => call === name).length;
const failing =
  (name, code = 'unknown') =>
  (call) => {
    if (call === name) throw Object.assign(new Error(code), { code });
  };

async function installBought() {
  const { phone, app } = await installLocked();
  await app.unlock.buy();
  await nextTick();
  return { phone, app };
}

beforeEach(() => mayLog(APP_STORE));

test('listeners come before the connection, and no launch asks for a sign-in', async () => {
  const { phone } = await installLocked();
  expect(phone.appStore.calls).toEqual([
    'purchaseUpdatedListener',
    'purchaseErrorListener',
    'initConnection',
    'getAvailablePurchases',
  ]);
});

test.each([
  ['success', { price: '¥1,500' }],
  ['unreachable', { problem: 'unreachable' }],
  ['payments restricted', { problem: 'restricted' }],
  ['product not listed', { problem: 'notListed' }],
])('the offer, when the store answers with %s', async (answer, offer) => {
  const phone = newPhone([]);
  Object.assign(phone.appStore, { answer, displayPrice: '¥1,500' });
  const app = await launch(phone);
  await app.unlock.loadOffer();
  expect(app.unlock.offer).toEqual(offer);
});

test.each([
  ['success', 'success', 25],
  ['cancelled', 'cancelled', 20],
  ['awaiting approval', 'awaitingApproval', 20],
  ['unreachable', 'unreachable', 20],
  ['error', 'error', 20],
  ['nothing', 'unconfirmed', 20],
  ['payments restricted', 'restricted', 20],
  ['product not listed', 'notListed', 20],
])('buying, when the store answers with %s', async (answer, outcome, runs) => {
  const { phone, app } = await installLocked();
  phone.appStore.answer = answer;
  await app.unlock.buy();
  expect([app.unlock.outcome, app.unlock.busyWith, app.overview.totals.runs]).toEqual([outcome, null, runs]);
});

test.each([
  ['success', 'nothingToRestore'],
  ['cancelled', 'restoreUnfinished'],
  ['unreachable', 'restoreUnfinished'],
  ['error', 'restoreUnfinished'],
])('restoring without a purchase, when the store answers with %s', async (answer, outcome) => {
  const { phone, app } = await installLocked();
  phone.appStore.answer = answer;
  await app.unlock.restore();
  expect([app.unlock.outcome, app.unlock.unlocked]).toEqual([outcome, false]);
});

test('two quick taps buy once, and the unlock is saved before the one finish', async () => {
  const { phone, app } = await installLocked();
  const savedAtFinish = [];
  phone.appStore.beforeCall = (call) =>
    void (call === 'finishTransaction' && savedAtFinish.push(phone.stored.get('unlocked')));
  await Promise.all([app.unlock.buy(), app.unlock.buy()]);
  await nextTick();
  expect([callsTo(phone, 'requestPurchase'), savedAtFinish, phone.appStore.account.unfinishedIds]).toEqual([
    1,
    ['true'],
    [],
  ]);
});

test('an approval that comes later unlocks', async () => {
  const { phone, app } = await installLocked();
  phone.appStore.answer = 'awaiting approval';
  await app.unlock.buy();
  phone.appStore.pay();
  await nextTick();
  expect([app.unlock.unlocked, app.unlock.outcome]).toEqual([true, null]);
});

test.each([[{ productId: 'another' }], [{ purchaseState: 'pending' }], [{ revocationDateIOS: 1 }]])(
  'a purchase with %j unlocks nothing',
  async (fields) => {
    const { phone, app } = await installLocked();
    phone.appStore.pay(fields);
    await returnToApp(phone, app);
    expect([app.unlock.unlocked, callsTo(phone, 'finishTransaction')]).toEqual([false, 0]);
  },
);

test.each(['buy', 'restore'])(
  'after a reinstall, %s brings the purchase back without a second payment',
  async (action) => {
    const phone = newPhone(dailyRuns(25));
    phone.appStore.account = { ...(await installBought()).phone.appStore.account, isKnownToPhone: false };
    const app = await launch(phone);
    expect(app.unlock.unlocked).toBe(false);
    await app.unlock[action]();
    expect([app.unlock.outcome, app.overview.totals.runs, phone.appStore.account.purchases.length]).toEqual([
      'success',
      25,
      1,
    ]);
  },
);

test('a connection that failed is tried again', async () => {
  const phone = newPhone([]);
  phone.appStore.beforeCall = failing('initConnection', 'init-connection');
  const app = await launch(phone);
  await app.unlock.buy();
  expect(app.unlock.outcome).toBe('unreachable');
  phone.appStore.beforeCall = null;
  await app.unlock.buy();
  expect(app.unlock.outcome).toBe('success');
});

describe('a buyer keeps the unlock', () => {
  test.each([
    ['offline', (phone) => (phone.appStore.answer = 'unreachable')],
    ['after a store error', (phone) => (phone.appStore.beforeCall = failing('getAvailablePurchases'))],
    ['when signed out', (phone) => (phone.appStore.account.isKnownToPhone = false)],
    [
      'offline with damaged settings',
      (phone) => phone.stored.set('settings', '{') && (phone.appStore.answer = 'unreachable'),
    ],
  ])('%s', async (_, mishap) => {
    const { phone, app } = await installBought();
    mishap(phone);
    await returnToApp(phone, app);
    const next = await relaunch(phone, app);
    expect([app.unlock.unlocked, next.unlock.unlocked]).toEqual([true, true]);
  });

  test('when the app ends between paying and finishing', async () => {
    const { phone, app } = await installLocked();
    await app.stop();
    phone.appStore.pay();
    phone.appStore.answer = 'unreachable';
    expect((await launch(phone)).unlock.unlocked).toBe(true);
    expect(phone.appStore.account.unfinishedIds).toEqual([]);
  });

  test('when saving fails, by leaving the transaction open', async () => {
    mayLog(/full/);
    const { phone, app } = await installLocked();
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('full'));
    await app.unlock.buy();
    await nextTick();
    expect([app.unlock.unlocked, phone.appStore.account.unfinishedIds]).toEqual([true, ['1']]);
    await relaunch(phone, app);
    expect([phone.stored.get('unlocked'), phone.appStore.account.unfinishedIds]).toEqual(['true', []]);
  });

  test('when finishing fails', async () => {
    const { phone, app } = await installLocked();
    phone.appStore.beforeCall = failing('finishTransaction');
    await app.unlock.buy();
    expect([app.unlock.outcome, phone.stored.get('unlocked')]).toEqual(['success', 'true']);
  });

  test('when word of an old refund arrives after a new purchase', async () => {
    const { phone, app } = await installBought();
    phone.appStore.refund();
    const slowAnswer = gate();
    phone.appStore.beforeCall = (call) => (call === 'getAvailablePurchases' ? slowAnswer.opened : undefined);
    await returnToApp(phone, app);
    await app.unlock.buy();
    slowAnswer.open();
    await nextTick();
    expect(app.unlock.unlocked).toBe(true);
  });
});

test('a refund locks again, for good, until a new purchase', async () => {
  const { phone, app } = await installBought();
  phone.appStore.refund();
  await returnToApp(phone, app);
  expect([app.overview.totals.runs, phone.stored.get('unlocked')]).toEqual([20, 'false']);
  await app.unlock.buy();
  await returnToApp(phone, app);
  expect(app.overview.totals.runs).toBe(25);
});

test('a restore that does not finish still reads the entitlement', async () => {
  const { phone, app } = await installLocked();
  phone.appStore.account = (await installBought()).phone.appStore.account;
  phone.appStore.answer = 'cancelled';
  await app.unlock.restore();
  expect([app.unlock.outcome, app.unlock.unlocked]).toEqual(['success', true]);
});

test('after a refund, restoring says that it was refunded', async () => {
  const { phone, app } = await installBought();
  phone.appStore.refund();
  await app.unlock.restore();
  expect([app.unlock.outcome, app.unlock.unlocked]).toEqual(['refunded', false]);
});

test('a request for approval stands through a restore and a restart, for a day', async () => {
  const { phone, app: first } = await installLocked();
  phone.appStore.answer = 'awaiting approval';
  await first.unlock.buy();
  const app = await relaunch(phone, first);
  await app.unlock.restore();
  expect(app.unlock.outcome).toBe('awaitingApproval');
  phone.letTimePass(DAY);
  expect((await relaunch(phone, app)).unlock.outcome).toBeNull();
});

test.each([
  ['pays', (appStore) => appStore.pay(), true, /^Unlocked/],
  ['fails', (appStore) => appStore.failLate('purchase-error'), false, /reported an error/],
])(
  'a purchase that resolves to nothing and %s after the sheet is closed is told',
  async (_, answer, unlocked, message) => {
    const { phone, app } = await installLocked();
    const close = app.unlock.watch();
    phone.appStore.answer = 'nothing';
    await app.unlock.buy();
    close();
    answer(phone.appStore);
    await nextTick();
    expect([app.unlock.unlocked, formatNews(app.notices.current.news)]).toEqual([
      unlocked,
      expect.stringMatching(message),
    ]);
  },
);

test('leaving the sheet frees the buttons from a restore that hangs, and its late answer still counts', async () => {
  const { phone, app } = await installLocked();
  phone.appStore.account = { ...(await installBought()).phone.appStore.account, isKnownToPhone: false };
  const slowAnswer = gate();
  phone.appStore.beforeCall = (call) => (call === 'restorePurchases' ? slowAnswer.opened : undefined);
  const close = app.unlock.watch();
  const restoring = app.unlock.restore();
  expect(app.unlock.busyWith).toBe('restore');
  close();
  expect(app.unlock.busyWith).toBeNull();
  slowAnswer.open();
  await restoring;
  expect([app.unlock.unlocked, formatNews(app.notices.current.news)]).toEqual([
    true,
    'Unlocked. Every run now counts.',
  ]);
});
