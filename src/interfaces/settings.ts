import type { TrendRange } from './trends';

export type Units = 'km' | 'mi';

/** Zones are shares of the maximum, shares of the reserve above the resting heart rate, or the runner's own limits. */
export type ZoneMethod = 'max' | 'reserve' | 'own';

export type RangeSetting = 'paceHeartRange' | 'formRange';

export interface Settings extends Readonly<Record<RangeSetting, TrendRange | null>> {
  readonly units: Units;
  readonly maxHr: number | null;
  readonly zoneMethod: ZoneMethod;
  /** Where Z1 to Z5 start, as the runner typed it. */
  readonly ownLimitsBpm: readonly number[] | null;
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
