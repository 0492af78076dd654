import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { Locale } from 'expo-localization';
import * as v from 'valibot';
import type { Settings, SettingsPort, Units } from '../../../interfaces/settings';
import { logFailure } from '../../basics/failures/failureOf';
import { RANGES } from '../../manyRuns/trends/ranges';
import { isValidMaxHr } from '../../oneRun/heartRate/maxHr';
import { areValidLimits } from '../../oneRun/heartRate/zoneLimits';

export type KeyValueLibrary = Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;

export const SETTINGS_KEY = 'settings';

/** Apart from the settings, so that damage to those cannot take a purchase with it. */
export const UNLOCKED_KEY = 'unlocked';

export const unitsOfLocale = ({ measurementSystem }: Pick<Locale, 'measurementSystem'>): Units =>
  measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';

const defaultSettings = (units: Units): Settings => ({
  units,
  maxHr: null,
  zoneMethod: 'max',
  ownLimitsBpm: null,
  paceHeartRange: null,
  formRange: null,
  notifyBests: false,
  notifyWasOffered: false,
  approvalAskedAtMs: null,
});

export function createSettingsStorage(storage: KeyValueLibrary, localeUnits: Units): SettingsPort {
  const defaults = defaultSettings(localeUnits);
  const savedRange = v.fallback(v.nullable(v.picklist(RANGES)), null);
  const fields = v.object({
    units: v.fallback(v.picklist(['km', 'mi']), defaults.units),
    maxHr: v.fallback(v.nullable(v.pipe(v.number(), v.check(isValidMaxHr))), null),
    zoneMethod: v.fallback(v.picklist(['max', 'reserve', 'own']), 'max'),
    ownLimitsBpm: v.fallback(v.nullable(v.pipe(v.array(v.number()), v.check<number[]>(areValidLimits))), null),
    paceHeartRange: savedRange,
    formRange: savedRange,
    notifyBests: v.fallback(v.boolean(), false),
    notifyWasOffered: v.fallback(v.boolean(), false),
    approvalAskedAtMs: v.fallback(v.nullable(v.number()), null),
  });
  const record = v.pipe(v.string(), v.parseJson(), fields);
  const parse = (text: string | null): Settings => {
    const result = v.safeParse(record, text);
    return result.success ? result.output : defaults;
  };

  const queue = new Mutex();
  const update = (change: Partial<Settings>) =>
    queue.runExclusive(async () => {
      const settings = { ...parse(await storage.getItem(SETTINGS_KEY)), ...change };
      await storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
      return settings;
    });

  return {
    update,
    async load() {
      try {
        const text = await storage.getItem(SETTINGS_KEY);
        // The first launch saves the locale's units, so that a later change of region leaves them alone.
        return text === null ? await update({}) : parse(text);
      } catch (error) {
        logFailure('loading the settings', error);
        return defaults;
      }
    },
    loadUnlocked: async () =>
      (await storage.getItem(UNLOCKED_KEY).catch((error: unknown) => logFailure('loading the unlock', error))) ===
      'true',
    saveUnlocked: (unlocked) => queue.runExclusive(() => storage.setItem(UNLOCKED_KEY, String(unlocked))),
  };
}
