import { logged, mayLog } from '../support/log';
import { newPhone, nextTick } from '../support/phone';
import { fakeNativeModules, launchWith } from './support';

// The library's own JavaScript, over a native module in the shapes of its Swift source.

const { ExpoHaptics } = fakeNativeModules({ ExpoHaptics: {} });
const { selectionAsync } = jest.requireActual('expo-haptics');

async function tickWith(nativeFunction) {
  ExpoHaptics.selectionAsync = nativeFunction;
  const app = await launchWith(newPhone([]), { selectionAsync });
  app.system.tick();
  await nextTick();
}

test('a tick reaches the native module, once and without arguments', async () => {
  const native = jest.fn(async () => undefined);
  await tickWith(native);
  expect(native.mock.calls).toEqual([[]]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('No engine')), /giving a tick.*No engine/],
  ['is missing from the build', undefined, /giving a tick.*selectionAsync is not available/],
])('a tick whose native function %s is logged, and not thrown', async (_, native, line) => {
  mayLog(line);
  await tickWith(native);
  expect(logged()).toMatch(line);
});
