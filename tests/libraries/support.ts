import * as core from 'expo-modules-core';
import { mapObjIndexed } from 'ramda';
import { afterTest } from '../support/cleanUp';
import { settle } from '../support/phone';

/** Has Expo find these in place of its native modules of the same names. Call it before the library is loaded. */
export function fakeNativeModules(functionsByName) {
  const modules = mapObjIndexed((functions) => Object.assign(new core.NativeModule(), functions), functionsByName);
  const mocked = jest.requireMock('expo-modules-core');
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const presetModule = mocked[lookUp];
    mocked[lookUp] = (name) => modules[name] ?? presetModule(name);
  }
  return modules;
}

/** Opens the app with real libraries in place of their stand-ins. */
export async function launchWith(phone, libraries) {
  const app = phone.createApp(libraries);
  afterTest(() => app.stop());
  await app.start();
  if (app.stage === 'onboarding') await app.pipeline.connect();
  await settle(app);
  return app;
}
