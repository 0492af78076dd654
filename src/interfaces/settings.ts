export type Units = 'km' | 'mi';

export interface Settings {
  readonly units: Units;
  readonly maxHr: number | null;
}

export interface SettingsPort {
  load(): Promise<Settings>;
  update(change: Partial<Settings>): Promise<Settings>;
  loadUnlocked(): Promise<boolean>;
  saveUnlocked(unlocked: boolean): Promise<void>;
}
