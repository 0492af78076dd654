import type { SystemLibraries } from '../src/modules/device/system/systemAdapter';

type AppState = SystemLibraries['appState'];

/** Takes the place of React Native's AppState. */
export class AppStateStandIn implements AppState {
  currentState = 'active';
  private readonly listeners = new Set<(state: string) => void>();

  addEventListener(_type: 'change', listener: (state: string) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  change(state: 'active' | 'inactive' | 'background'): void {
    this.currentState = state;
    this.listeners.forEach((listener) => listener(state));
  }
}
