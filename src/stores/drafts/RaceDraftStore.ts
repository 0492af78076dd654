import { action, makeObservable } from 'mobx';
import { always } from 'ramda';
import type { Race, RaceDraft } from '../../interfaces/race';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { addDays } from '../../modules/basics/calendar/days';
import { formatClock } from '../../modules/format/measures';
import { distanceText } from '../../modules/format/typedDistance';
import { parseRace } from '../../modules/manyRuns/race/raceDraft';
import { DISTANCES_M } from '../../modules/oneRun/efforts/distances';
import type { RaceStore } from '../entries/RaceStore';
import type { CalendarStore } from '../phone/CalendarStore';
import type { SettingsStore } from '../phone/SettingsStore';
import { DraftStore } from './DraftStore';

/** Where the date picker starts for a new race. */
const SUGGESTED_DAYS = 84;
const USUAL_DISTANCES = ['5k', '10k', 'half', 'full'] as const;

interface Dependencies {
  readonly race: RaceStore;
  readonly calendar: CalendarStore;
  readonly settings: SettingsStore;
}

const draftOf = (race: Race | null, today: Day, units: Units): RaceDraft => ({
  day: race?.day ?? addDays(today, SUGGESTED_DAYS),
  distance: distanceText(race?.distanceM ?? null, units),
  name: race?.name ?? '',
  goal: race?.goalSec ? formatClock(race.goalSec) : '',
});

/** One open form for the next race. */
export class RaceDraftStore extends DraftStore<RaceDraft> {
  constructor(
    private readonly dependencies: Dependencies,
    readonly saved: Race | null,
  ) {
    super(always(draftOf(saved, dependencies.calendar.today, dependencies.settings.units)));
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
