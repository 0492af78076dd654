export type Units = 'km' | 'mi';

export interface Settings {
  readonly units: Units;
  readonly maxHr: number | null;
  readonly notifyBests: boolean;
  /** Bests has offered the notification, and the runner has answered. */
  readonly notifyWasOffered: boolean;
  /** When a purchase was sent for a parent's approval. */
  readonly approvalAskedAtMs: number | null;
}

export interface SettingsPort {
  load(): Promise<Settings>;
  update(change: Partial<Settings>): Promise<Settings>;
  loadUnlocked(): Promise<boolean>;
  saveUnlocked(unlocked: boolean): Promise<void>;
}
