import type { SystemPort } from '../../interfaces/ports';

/** The parts of React Native's AppState and of expo-linking that the app calls. */
export interface SystemLibraries {
  readonly appState: {
    readonly currentState: string | null | undefined;
    addEventListener(type: 'change', listener: (state: string) => void): { remove(): void };
  };
  readonly openSettings: () => Promise<void>;
}

export const createSystemAdapter = (
  { appState, openSettings }: SystemLibraries,
  app: { readonly name: string; readonly version: string },
): SystemPort => ({
  appName: app.name,
  appVersion: app.version,
  isForeground: () => appState.currentState === 'active',
  onForeground(listener) {
    const subscription = appState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
  openSettings: () => void openSettings(),
});
