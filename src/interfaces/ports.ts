import type { RememberedRunsPort } from './entries';
import type { HealthPort } from './health';
import type { NotificationsPort } from './notifications';
import type { PurchasesPort } from './purchases';
import type { SettingsPort } from './settings';
import type { BackedUpSqlPort, SqlPort } from './sql';

export interface Clock {
  nowMs(): number;
  /** Returns the function that cancels the call. */
  after(delayMs: number, call: () => void): () => void;
  /** Resolves once the screen has had a turn. */
  nextTurn(): Promise<void>;
}

export interface CalendarStyle {
  /** 0 is Sunday. */
  readonly firstWeekday: number;
  readonly uses24Hours: boolean;
  /** Hermes keeps the zone that it started in, so `Date` is wrong after travel. Null where the system names none. */
  readonly timeZone: string | null;
}

export interface SystemPort {
  readonly appName: string;
  readonly appVersion: string;
  /** As Markdown. */
  readonly privacyPolicy: string;
  readonly usesFahrenheit: boolean;
  calendarStyle(): CalendarStyle;
  isForeground(): boolean;
  /** Returns the function that stops listening. */
  onForeground(listener: () => void): () => void;
  openSettings(): void;
  /** The light tap of a value that changes under the finger. */
  tick(): void;
}

export interface Ports {
  readonly health: HealthPort;
  readonly runsSql: SqlPort;
  readonly entriesSql: BackedUpSqlPort;
  readonly settings: SettingsPort;
  readonly remembered: RememberedRunsPort;
  readonly purchases: PurchasesPort;
  readonly notifications: NotificationsPort;
  readonly clock: Clock;
  readonly system: SystemPort;
}
