import { makeAutoObservable } from 'mobx';
import type { GoalUnit } from '../../interfaces/entries';
import type { GoalProgress, YearOutlook } from '../../interfaces/goals';
import type { Saving } from '../../interfaces/problems';
import { addDays } from '../../modules/basics/calendar/days';
import { progressOf, shortOf, yearOutlookOf } from '../../modules/manyRuns/goals/goals';
import { parseDistanceM } from '../../modules/manyRuns/input/parseDistance';
import { periodOf } from '../../modules/manyRuns/volume/periods';
import { isCut, runsWithin, totalsOf } from '../../modules/manyRuns/volume/totals';
import { RunsStore } from '../history/RunsStore';
import { SettingsStore } from '../phone/SettingsStore';
import { EntriesStore } from './EntriesStore';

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

  /** What last week lacked of the goal, until this week has got going. Null where locked runs hide that. */
  get lastWeekShortM(): number | null {
    const { visible, horizon } = this.dependencies.runs;
    const goalM = this.distanceOf('week');
    const { current } = periodOf(visible, 'week', horizon);
    const days = { from: addDays(current.from, -7), to: addDays(current.from, -1) };
    const { runs, distanceM } = totalsOf(runsWithin(visible, days));
    if (goalM === null || runs === 0 || (current.runs > 0 && horizon.today > current.from)) return null;
    const shortM = shortOf(goalM, distanceM);
    return shortM > 0 && isCut(days.from, horizon) ? null : shortM;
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
    const { value: distanceM, error } = parseDistanceM(typed, this.distanceOf(unit), settings.units);
    if (error !== undefined) return error;
    if (distanceM === null || distanceM < MIN_GOAL_M) return { cause: 'smallGoal' };
    return entries.save(() => ({ goals: [{ unit, distanceM }] }));
  }

  remove(unit: GoalUnit): Saving {
    return this.dependencies.entries.save(() => ({ goals: [{ unit, distanceM: null }] }));
  }
}
