import { makeAutoObservable, observableRef } from 'mobx';
import type { Saving } from '../../interfaces/problems';
import type { Settings, SettingsPort, Units, ZoneMethod } from '../../interfaces/settings';
import type { TrendRange } from '../../interfaces/trends';
import { logFailure } from '../../modules/basics/failures/failureOf';
import { isValidMaxHr, MAX_MAX_HR, MIN_MAX_HR, parseBpm } from '../../modules/oneRun/heartRate/maxHr';
import { parseLimits } from '../../modules/oneRun/heartRate/zoneLimits';

export class SettingsStore implements Settings {
  units: Units = 'km';
  maxHr: number | null = null;
  zoneMethod: ZoneMethod = 'max';
  ownLimitsBpm: readonly number[] | null = null;
  paceHeartRange: TrendRange | null = null;
  formRange: TrendRange | null = null;
  notifyBests = false;
  notifyWasOffered = false;
  approvalAskedAtMs: number | null = null;

  constructor(private readonly port: SettingsPort) {
    makeAutoObservable<this, 'port'>(this, { port: false, ownLimitsBpm: observableRef });
  }

  async load(): Promise<void> {
    this.show(await this.port.load());
  }

  setUnits(units: Units): Saving {
    return this.save({ units });
  }

  async setMaxHr(text: string): Saving {
    const maxHr = parseBpm(text);
    return isValidMaxHr(maxHr) ? this.save({ maxHr }) : { cause: 'bpmRange', least: MIN_MAX_HR, most: MAX_MAX_HR };
  }

  async setOwnLimits(texts: readonly string[]): Saving {
    const { value, error } = parseLimits(texts);
    return error ?? this.save({ ownLimitsBpm: value, zoneMethod: 'own' });
  }

  clearOwnLimits(): Saving {
    return this.save({ ownLimitsBpm: null, zoneMethod: 'max' });
  }

  async save(change: Partial<Settings>): Saving {
    try {
      this.show(await this.port.update(change));
      return null;
    } catch (error) {
      logFailure('saving the settings', error);
      return { cause: 'notSaved' };
    }
  }

  private show(settings: Settings): void {
    Object.assign(this, settings);
  }
}
