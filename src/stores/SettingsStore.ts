import { makeAutoObservable } from 'mobx';
import type { Settings, SettingsPort, Units } from '../interfaces/settings';
import { logFailure } from '../modules/basics/failures/failureOf';
import { SAVE_FAILED } from '../modules/format/messages';
import { MAX_MAX_HR, MIN_MAX_HR, parseMaxHr } from '../modules/oneRun/heartRate/maxHr';

/** Each change resolves to the message to show when nothing was saved. */
export class SettingsStore implements Settings {
  units: Units = 'km';
  maxHr: number | null = null;
  notifyBests = false;
  notifyWasOffered = false;
  approvalAskedAtMs: number | null = null;

  constructor(private readonly port: SettingsPort) {
    makeAutoObservable<this, 'port'>(this, { port: false });
  }

  async load(): Promise<void> {
    this.show(await this.port.load());
  }

  setUnits(units: Units): Promise<string | null> {
    return this.save({ units });
  }

  async setMaxHr(text: string): Promise<string | null> {
    const maxHr = parseMaxHr(text);
    return maxHr === null ? `Enter a whole number in the range ${MIN_MAX_HR}–${MAX_MAX_HR}.` : this.save({ maxHr });
  }

  clearMaxHr(): Promise<string | null> {
    return this.save({ maxHr: null });
  }

  async save(change: Partial<Settings>): Promise<string | null> {
    try {
      this.show(await this.port.update(change));
      return null;
    } catch (error) {
      logFailure('saving the settings', error);
      return SAVE_FAILED;
    }
  }

  private show(settings: Settings): void {
    Object.assign(this, settings);
  }
}
