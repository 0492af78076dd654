import { makeAutoObservable } from 'mobx';
import type { GoalUnit } from '../interfaces/entries';
import type { GoalProgress, YearOutlook } from '../interfaces/goals';
import type { Saving } from '../interfaces/problems';
import { parseDistanceM } from '../modules/format/typedDistance';
import { progressOf, yearOutlookOf } from '../modules/manyRuns/goals/goals';
import { periodOf } from '../modules/manyRuns/volume/periods';
import { EntriesStore } from './EntriesStore';
import { RunsStore } from './RunsStore';
import { SettingsStore } from './SettingsStore';

const MIN_GOAL_M = 1000;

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

  distanceOf(unit: GoalUnit): number | null {
    return this.dependencies.entries.goals.find((goal) => goal.unit === unit)?.distanceM ?? null;
  }

  progressOf(unit: GoalUnit): GoalProgress | null {
    const { visible, horizon } = this.dependencies.runs;
    const goalM = this.distanceOf(unit);
    return goalM === null ? null : progressOf(unit, goalM, periodOf(visible, unit, horizon));
  }

  async set(unit: GoalUnit, typed: string): Saving {
    const { entries, settings } = this.dependencies;
    const { value: distanceM, error } = parseDistanceM(typed, this.distanceOf(unit), settings.units);
    if (error !== undefined) return error;
    if (distanceM === null || distanceM < MIN_GOAL_M) return { cause: 'smallGoal' };
    return entries.save(() => ({ goals: [{ unit, distanceM }] }));
  }

  remove(unit: GoalUnit): Saving {
    return this.dependencies.entries.save(() => ({ goals: [{ unit, distanceM: null }] }));
  }
}
