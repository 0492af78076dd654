import { computed, makeAutoObservable } from 'mobx';
import type { PaceView, Trend } from '../interfaces/analysis';
import { adjustedPaceSecPerKm, paceSecPerKm } from '../modules/analysis/pace';
import { trendOf } from '../modules/analysis/trend';
import type { RunsStore } from './RunsStore';

export class PaceStore {
  view: PaceView = 'raw';

  constructor(private readonly runs: RunsStore) {
    // Kept alive, so that toggling back computes nothing.
    makeAutoObservable<this, 'runs' | 'raw' | 'adjusted'>(this, {
      runs: false,
      raw: computed({ keepAlive: true }),
      adjusted: computed({ keepAlive: true }),
    });
  }

  /** In seconds per km, whatever the units. */
  get trend(): Trend | null {
    return this[this.view];
  }

  private get raw(): Trend | null {
    return trendOf(this.runs.visible, paceSecPerKm);
  }

  private get adjusted(): Trend | null {
    return trendOf(this.runs.visible, adjustedPaceSecPerKm);
  }

  setView(view: PaceView): void {
    this.view = view;
  }
}
