import { makeAutoObservable } from 'mobx';
import type { Settings, SettingsPort, Units } from '../interfaces/settings';
import { MAX_MAX_HR, MIN_MAX_HR, parseMaxHr } from '../modules/settings/maxHr';

export class SettingsStore {
  units: Units = 'km';
  maxHr: number | null = null;

  constructor(private readonly port: SettingsPort) {
    makeAutoObservable<this, 'port'>(this, { port: false });
  }

  async load(): Promise<void> {
    this.show(await this.port.load());
  }

  /** Resolves to the message to show when nothing was saved. */
  setUnits(units: Units): Promise<string | null> {
    return this.save({ units });
  }

  /** Resolves to the message to show when nothing was saved. */
  async setMaxHr(text: string): Promise<string | null> {
    const maxHr = parseMaxHr(text);
    return maxHr === null ? `Enter a whole number in the range ${MIN_MAX_HR}–${MAX_MAX_HR}.` : this.save({ maxHr });
  }

  private async save(change: Partial<Settings>): Promise<string | null> {
    try {
      this.show(await this.port.update(change));
      return null;
    } catch {
      return 'This couldn’t be saved. Check that the phone has free space, and try again.';
    }
  }

  private show({ units, maxHr }: Settings): void {
    this.units = units;
    this.maxHr = maxHr;
  }
}
