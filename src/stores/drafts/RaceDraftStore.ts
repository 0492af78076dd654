import { action, makeObservable } from 'mobx';
import { always } from 'ramda';
import type { Race, RaceDraft } from '../../interfaces/race';
import { distanceText } from '../../modules/format/typedDistance';
import { parseRace, raceDraftOf, USUAL_DISTANCES } from '../../modules/manyRuns/race/raceDraft';
import { DISTANCES_M } from '../../modules/oneRun/efforts/distances';
import type { RaceStore } from '../entries/RaceStore';
import type { CalendarStore } from '../phone/CalendarStore';
import type { SettingsStore } from '../phone/SettingsStore';
import { DraftStore } from './DraftStore';

interface Dependencies {
  readonly race: RaceStore;
  readonly calendar: CalendarStore;
  readonly settings: SettingsStore;
}

/** One open form for the next race. */
export class RaceDraftStore extends DraftStore<RaceDraft> {
  constructor(
    private readonly dependencies: Dependencies,
    readonly saved: Race | null,
  ) {
    super(always(raceDraftOf(saved, dependencies.calendar.today, dependencies.settings.units)));
    makeObservable(this, { submit: action });
  }

  /** Each with the text that it puts into the field. */
  get usualDistances() {
    return USUAL_DISTANCES.map((distance) => ({
      distance,
      text: distanceText(DISTANCES_M[distance], this.dependencies.settings.units),
    }));
  }

  async submit(): Promise<void> {
    const { race: store, calendar, settings } = this.dependencies;
    const { race, errors } = parseRace(this.draft, this.saved, calendar.today, settings.units);
    this.errors = errors;
    if (race) await this.finish(() => store.save(race));
  }

  remove(): Promise<void> {
    return this.finish(() => this.dependencies.race.save(null));
  }
}
