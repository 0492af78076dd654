import { daysAgo, idOf, NOW, run } from '../support/builders';
import { addRuns, newPhone } from '../support/phone';
import { fakeNativeModules, launchWith } from './support';

// The library's own JavaScript, over native modules in the shapes of its Swift source.

/** `UNAuthorizationStatus`. */
const STATUS = { notDetermined: 0, denied: 1, authorized: 2, provisional: 3 };
let system;

function permissions() {
  const status = { [STATUS.denied]: 'denied', [STATUS.authorized]: 'granted' }[system.status] ?? 'undetermined';
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
    ios: { status: system.status },
  };
}

const responseTo = (notification) => ({ actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification });

const native = fakeNativeModules({
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permissions(),
    async requestPermissionsAsync(options) {
      system.prompts.push(options);
      system.status = system.answer;
      return permissions();
    },
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      system.last = { date: NOW / 1000, request: { identifier, content, trigger } };
      native.ExpoNotificationsHandlerModule.emit('onHandleNotification', { id: identifier, notification: system.last });
      return identifier;
    },
  },
  ExpoNotificationsHandlerModule: {
    handleNotificationAsync: async (_, behavior) => void system.behaviors.push(behavior),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => system.response,
    clearLastNotificationResponse: () => void (system.response = null),
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
});
const notifications = jest.requireActual('expo-notifications');

beforeEach(
  () =>
    void (system = {
      status: STATUS.notDetermined,
      answer: STATUS.authorized,
      prompts: [],
      behaviors: [],
      response: null,
    }),
);

test.each([
  ['authorized', false],
  ['provisional', false],
  ['denied', true],
])('a prompt that ends as %s', async (answer, isBlocked) => {
  system.answer = STATUS[answer];
  const app = await launchWith(newPhone([run()]), { notifications });
  await app.notifications.setOn(true);
  expect([app.notifications.isBlocked, system.prompts]).toEqual([isBlocked, [{ allowAlert: true, allowSound: true }]]);
});

test('a new best shows as a quiet banner, and a tap names its run, also one that starts the app', async () => {
  const phone = newPhone([daysAgo(9)]);
  const app = await launchWith(phone, { notifications });
  await app.notifications.setOn(true);
  const best = daysAgo(0, { durationSec: 1450 });
  await addRuns(phone, app, best);
  expect(system.last.request).toMatchObject({ content: { body: 'New 5 km best: 24:10.' }, trigger: null });
  expect(system.behaviors).toEqual([
    { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false },
  ]);

  native.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', responseTo(system.last));
  expect(app.notifications.tappedRunId).toBe(idOf(best));

  await app.stop();
  system.response = responseTo(system.last);
  const reopened = await launchWith(phone, { notifications });
  expect([reopened.notifications.tappedRunId, system.response]).toEqual([idOf(best), null]);
});
