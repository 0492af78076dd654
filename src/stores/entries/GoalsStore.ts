import { makeAutoObservable } from 'mobx';
import type { GoalUnit } from '../../interfaces/entries';
import type { GoalProgress, YearOutlook } from '../../interfaces/goals';
import type { Saving } from '../../interfaces/problems';
import { lastWeekShortM, parseGoalM, progressOf, yearOutlookOf } from '../../modules/manyRuns/goals/goals';
import { periodOf } from '../../modules/manyRuns/volume/periods';
import { RunsStore } from '../history/RunsStore';
import { SettingsStore } from '../phone/SettingsStore';
import { EntriesStore } from './EntriesStore';

interface Dependencies {
  readonly settings: SettingsStore;
  readonly runs: RunsStore;
  readonly entries: EntriesStore;
}

export class GoalsStore {
  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(this, { dependencies: false });
  }

  get yearOutlook(): YearOutlook | null {
    const { visible, horizon } = this.dependencies.runs;
    return yearOutlookOf(visible, periodOf(visible, 'year', horizon), horizon);
  }

  get lastWeekShortM(): number | null {
    const { visible, horizon } = this.dependencies.runs;
    const goalM = this.distanceOf('week');
    return goalM === null ? null : lastWeekShortM(goalM, visible, horizon);
  }

  distanceOf(unit: GoalUnit): number | null {
    return this.dependencies.entries.goals.find((goal) => goal.unit === unit)?.distanceM ?? null;
  }

  progressOf(unit: GoalUnit): GoalProgress | null {
    const { visible, horizon } = this.dependencies.runs;
    const goalM = this.distanceOf(unit);
    return goalM === null ? null : progressOf(unit, goalM, visible, horizon);
  }

  async set(unit: GoalUnit, typed: string): Saving {
    const { entries, settings } = this.dependencies;
    const { value: distanceM, error } = parseGoalM(typed, this.distanceOf(unit), settings.units);
    if (error !== undefined) return error;
    return entries.save(() => ({ goals: [{ unit, distanceM }] }));
  }

  remove(unit: GoalUnit): Saving {
    return this.dependencies.entries.save(() => ({ goals: [{ unit, distanceM: null }] }));
  }
}
