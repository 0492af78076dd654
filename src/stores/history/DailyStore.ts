import { makeAutoObservable, observableShallow } from 'mobx';
import type { Absence } from '../../interfaces/coverage';
import type { DailyKind, DailyReading, DayValue } from '../../interfaces/daily';
import type { Failure } from '../../interfaces/health';
import { addDays } from '../../modules/basics/calendar/days';
import { dailyValues } from '../../modules/manyRuns/daily/dailyValues';
import { RunsStore } from './RunsStore';

/** VO₂max and resting heart rate. */
export class DailyStore {
  /** Someone who allowed only the types of 0.1.0 is offered these two. */
  needsPrompt = false;
  failure: Failure | null = null;
  isSyncing = true;
  private readings: Record<DailyKind, readonly DailyReading[]> = { vo2max: [], restingHr: [] };

  constructor(private readonly runs: RunsStore) {
    makeAutoObservable<this, 'runs' | 'readings'>(this, { runs: false, readings: observableShallow });
  }

  /** Oldest first. While runs are locked, they start on the day of the oldest visible run. */
  valuesOf(kind: DailyKind): DayValue[] {
    const { locked, horizon } = this.runs;
    return this.recordedOf(kind).filter(({ day }) => locked.length === 0 || day >= horizon.firstDay);
  }

  /** Whatever is locked. */
  recordedOf(kind: DailyKind): DayValue[] {
    const tomorrow = addDays(this.runs.horizon.today, 1);
    return dailyValues(this.readings[kind]).filter(({ day }) => day <= tomorrow);
  }

  /** Why `valuesOf` gives nothing. */
  absenceOf(kind: DailyKind): Absence {
    if (this.isSyncing || this.failure !== null) return 'pending';
    return this.readings[kind].some(({ day }) => day <= this.runs.horizon.today) ? 'locked' : 'none';
  }

  showReadings(kind: DailyKind, readings: readonly DailyReading[]): void {
    this.readings[kind] = readings;
  }

  showPrompt(isDue: boolean): void {
    this.needsPrompt = isDue;
  }

  finish(failure: Failure | null): void {
    this.failure = failure;
    this.isSyncing = false;
  }
}
