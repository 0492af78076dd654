import { action, makeObservable } from 'mobx';
import type { Recording } from '../../interfaces/recording';
import { parseMissingDistance } from '../../modules/manyRuns/counting/runDraft';
import type { CorrectionsStore } from '../entries/CorrectionsStore';
import type { SettingsStore } from '../phone/SettingsStore';
import { DraftStore } from './DraftStore';

interface Dependencies {
  readonly corrections: CorrectionsStore;
  readonly settings: SettingsStore;
}

/** The distance that the runner types for a workout without one. */
export class DistanceDraftStore extends DraftStore<{ distance: string }> {
  constructor(
    private readonly dependencies: Dependencies,
    readonly recording: Recording,
  ) {
    super(() => ({ distance: '' }));
    makeObservable(this, { submit: action });
  }

  async submit(): Promise<void> {
    const { corrections, settings } = this.dependencies;
    const { value: distanceM, error } = parseMissingDistance(this.draft.distance, this.recording, settings.units);
    this.errors = { distance: error };
    if (error === undefined)
      await this.finish(() => corrections.save(this.recording, { distanceMm: Math.round(distanceM * 1000) }));
  }
}
