import { makeAutoObservable } from 'mobx';
import type { PastPeriod } from '../../interfaces/analysis';
import type { EntriesChange } from '../../interfaces/entries';
import type { Saving } from '../../interfaces/problems';
import type { BuildUp, Race, RaceEstimate, RaceProgress } from '../../interfaces/race';
import type { Run } from '../../interfaces/run';
import type { BestDistance } from '../../interfaces/summary';
import { addDays, dayNumberOf } from '../../modules/basics/calendar/days';
import { isHalfOrMarathon } from '../../modules/manyRuns/comparing/counterpart';
import { isRace } from '../../modules/manyRuns/counting/kinds';
import { buildUpOf, raceProgressOf } from '../../modules/manyRuns/race/buildUp';
import { earlierRaces, estimateFor, isResting, raceRunOf, RESULT_DAYS } from '../../modules/manyRuns/race/raceRuns';
import { allowingForRest } from '../../modules/manyRuns/volume/periods';
import { bestDistanceNear, raceResultOf } from '../../modules/oneRun/corrections/official';
import type { BestsStore } from '../analysis/BestsStore';
import type { RunsStore } from '../history/RunsStore';
import type { EntriesStore } from './EntriesStore';
import type { LabelsStore } from './LabelsStore';

interface Dependencies {
  readonly runs: RunsStore;

  readonly bests: BestsStore;
  readonly entries: EntriesStore;
  readonly labels: LabelsStore;
}

const changeTo = (race: Race | null): EntriesChange => ({ races: [{ id: 1, race }] });

/** The next race, and the road to it. */
export class RaceStore {
  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  /** Until a week after its day. */
  get next(): Race | null {
    const { saved } = this;
    return saved && this.dependencies.runs.horizon.today <= addDays(saved.day, RESULT_DAYS) ? saved : null;
  }

  get progress(): RaceProgress | null {
    const { runs } = this.dependencies;
    const { next, earlierRuns } = this;
    const chosen = next?.earlierRunId && runs.findVisible(next.earlierRunId);
    const earlier = earlierRuns.find((run) => run === chosen) ?? earlierRuns.at(0) ?? null;
    return next && raceProgressOf(next.day, earlier, runs);
  }

  /** Those whose build-up can stand behind this one, fastest first. */
  get earlierRuns(): Run[] {
    return this.next ? earlierRaces(this.next, this.dependencies.runs.inRecords) : [];
  }

  get estimate(): RaceEstimate | null {
    const { next } = this;
    const estimates = next && this.dependencies.bests.estimates;
    return next && estimates && estimateFor(next.distanceM, estimates);
  }

  /** The name of its distance, if it has one. */
  get usualDistance(): BestDistance | null {
    return (this.next && bestDistanceNear(this.next.distanceM)?.key) ?? null;
  }

  get run(): Run | null {
    return this.next && raceRunOf(this.next, this.dependencies.runs.visible);
  }

  get isResting(): boolean {
    const { counted, horizon } = this.dependencies.runs;
    return isResting(horizon.today, this.next, counted);
  }

  private get saved(): Race | null {
    return this.dependencies.entries.races.at(0)?.race ?? null;
  }

  allowingForRest(past: PastPeriod): PastPeriod {
    return allowingForRest(past, this.isResting, this.dependencies.runs.horizon);
  }

  /** The official time, where the runner has typed it. */
  timeOf(run: Run): number {
    return raceResultOf(run).durationSec;
  }

  /** Null unless the run was a race, a half or a marathon. */
  buildUpTo(run: Run): BuildUp | null {
    const isRaced = isRace(run) || isHalfOrMarathon(run.distanceM);
    const buildUp = isRaced ? buildUpOf(run.day, dayNumberOf(run.day), this.dependencies.runs) : null;
    return buildUp?.longest ? buildUp : null;
  }

  /** Null removes it. */
  save(race: Race | null): Saving {
    return this.dependencies.entries.save(() => ({ ...changeTo(race), ...this.marking(race) }));
  }

  /** Gives the run of the day its name and mark. It changes nothing before that run has come, or a second time. */
  marking(race = this.saved): EntriesChange {
    const { runs, labels } = this.dependencies;
    const run = race && !race.isMarked && raceRunOf(race, [...runs.visible, ...runs.locked]);
    if (!run) return {};
    const { name, note } = labels.editOf(run);
    return {
      ...changeTo({ ...race, isMarked: true }),
      ...labels.changeFor(run, { name: name || race.name, note, isRace: true }),
    };
  }
}
