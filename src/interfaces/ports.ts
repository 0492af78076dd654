import type { HealthPort } from './health';
import type { PurchasesPort } from './purchases';
import type { Day } from './run';
import type { SettingsPort } from './settings';
import type { SqlPort } from './sql';

export interface Clock {
  nowMs(): number;
  /** The day of an instant in the phone's time zone. */
  dayOf(timeMs: number): Day;
  /** Returns the function that cancels the call. */
  after(delayMs: number, call: () => void): () => void;
}

export interface SystemPort {
  readonly appName: string;
  readonly appVersion: string;
  isForeground(): boolean;
  /** Returns the function that stops listening. */
  onForeground(listener: () => void): () => void;
  openSettings(): void;
}

export interface Ports {
  readonly health: HealthPort;
  readonly sql: SqlPort;
  readonly settings: SettingsPort;
  readonly purchases: PurchasesPort;
  readonly clock: Clock;
  readonly system: SystemPort;
}
