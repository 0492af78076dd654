import type { Calendar, Locale } from 'expo-localization';
import type { SystemPort } from '../../../interfaces/ports';
import { logFailure } from '../../basics/failures/failureOf';

/** The parts of React Native's AppState, expo-linking, expo-haptics and expo-localization that the app calls. */
export interface SystemLibraries {
  readonly appState: {
    readonly currentState: string | null | undefined;
    addEventListener(type: 'change', listener: (state: string) => void): { remove(): void };
  };
  readonly locale: Partial<Pick<Locale, 'temperatureUnit'>>;
  readonly openSettings: () => Promise<void>;
  readonly selectionAsync: () => Promise<void>;
  readonly getCalendars: () => readonly Pick<Calendar, 'firstWeekday' | 'uses24hourClock' | 'timeZone'>[];
}

const MONDAY = 2;

export const createSystemAdapter = (
  { appState, locale, openSettings, selectionAsync, getCalendars }: SystemLibraries,
  app: { readonly name: string; readonly version: string; readonly privacyPolicy: string },
): SystemPort => ({
  appName: app.name,
  appVersion: app.version,
  privacyPolicy: app.privacyPolicy,
  usesFahrenheit: locale.temperatureUnit === 'fahrenheit',
  calendarStyle() {
    const [{ firstWeekday, uses24hourClock, timeZone }] = getCalendars();
    // The library counts from Sunday as 1.
    return { firstWeekday: ((firstWeekday ?? MONDAY) - 1) % 7, uses24Hours: uses24hourClock ?? true, timeZone };
  },
  isForeground: () => appState.currentState === 'active',
  onForeground(listener) {
    const subscription = appState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
  tick: () => void selectionAsync().catch((error: unknown) => logFailure('giving a tick', error)),
  openSettings: () => void openSettings().catch((error: unknown) => logFailure('opening the system settings', error)),
});
