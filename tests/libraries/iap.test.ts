import config from '../../app.json';
import { dailyRuns, NOW } from '../support/builders';
import { mayLog } from '../support/log';
import { newPhone, returnToApp, settle } from '../support/phone';
import { fakeNativeModules, launchWith } from './support';

// The library's own JavaScript, over a native module in the shapes of its Swift source.

const productId = config.expo.extra.unlockProductId;
let store;
let serial = 0;

function newPurchase() {
  const id = String(2_000_000_000 + ++serial);
  return {
    id,
    transactionId: id,
    productId,
    platform: 'ios',
    store: 'apple',
    purchaseState: 'purchased',
    quantity: 1,
    isAutoRenewing: false,
    transactionDate: NOW,
  };
}

/** As `IapException` rejects. */
const exceptionOf = (code) =>
  Object.assign(
    new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: 'From StoreKit', platform: 'ios' })}`),
    { code },
  );

const { ExpoIap } = fakeNativeModules({
  ExpoIap: {
    ERROR_CODES: {},
    initConnection: async () => true,
    fetchProducts: async ({ skus, type }) =>
      skus
        .filter((id) => id === productId && type === 'in-app')
        .map((id) => ({ id, platform: 'ios', type, displayPrice: '9,99 €' })),
    async requestPurchase({ request }) {
      const code = request.apple.sku === productId ? store.refusal : 'sku-not-found';
      if (code) {
        ExpoIap.emit('purchase-error', { code, message: 'From StoreKit' });
        throw exceptionOf(code);
      }
      const purchase = newPurchase();
      store.onPhone.push(purchase);
      ExpoIap.emit('purchase-updated', purchase);
      return purchase;
    },
    finishTransaction: async ({ id }, isConsumable) => Boolean(store.finished.push([id, isConsumable])),
    getAvailableItems: async (_, onlyActive) =>
      store.onPhone.filter(({ revocationDateIOS }) => !onlyActive || !revocationDateIOS),
    async syncIOS() {
      if (store.refusal)
        throw Object.assign(new Error('The operation couldn’t be completed.'), { code: 'ERR_UNEXPECTED' });
      store.onPhone = store.onAccount;
      return true;
    },
  },
});
const iap = jest.requireActual('expo-iap');

beforeEach(() => void (store = { onPhone: [], onAccount: [], finished: [], refusal: null }));

async function open() {
  const phone = newPhone(dailyRuns(21), { inMemory: true });
  return { phone, app: await launchWith(phone, { iap }) };
}

test('buying shows the price, unlocks, and finishes the transaction once', async () => {
  const { app } = await open();
  await app.unlock.loadOffer();
  expect(app.unlock.offer).toEqual({ price: '9,99 €' });
  await app.unlock.buy();
  await settle(app);
  expect([app.unlock.outcome, app.runs.visible.length, store.finished]).toEqual([
    'success',
    21,
    [[store.onPhone[0].id, false]],
  ]);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'awaitingApproval'],
  ['network-error', 'unreachable'],
])('%s is told as %s, and a later approval unlocks', async (code, outcome) => {
  mayLog(/Failed while buying/);
  const { app } = await open();
  store.refusal = code;
  await app.unlock.buy();
  expect([app.unlock.outcome, app.unlock.unlocked]).toEqual([outcome, false]);
  ExpoIap.emit('purchase-updated', newPurchase());
  await settle(app);
  expect(app.unlock.unlocked).toBe(true);
});

test('restoring says when it did not finish, and else finds the account’s purchase', async () => {
  mayLog(/restoring purchases/);
  const { app } = await open();
  Object.assign(store, { onAccount: [newPurchase()], refusal: 'user-cancelled' });
  await app.unlock.restore();
  expect([app.unlock.outcome, app.unlock.unlocked]).toEqual(['restoreUnfinished', false]);
  store.refusal = null;
  await app.unlock.restore();
  expect([app.unlock.outcome, app.unlock.unlocked]).toEqual(['success', true]);
});

test('the library drops the event of a refund, so the next foreground locks again', async () => {
  const { phone, app } = await open();
  await app.unlock.buy();
  store.onPhone = [{ ...store.onPhone[0], revocationDateIOS: NOW }];
  ExpoIap.emit('purchase-updated', store.onPhone[0]);
  await settle(app);
  expect(app.unlock.unlocked).toBe(true);
  await returnToApp(phone, app);
  expect([app.unlock.unlocked, app.runs.visible.length]).toEqual([false, 20]);
});
