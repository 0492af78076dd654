import type { History, RecordedWorkout } from './types';

/** The run that ended last, up to now. */
export const lastRunOf = ({ entries }: History, nowMs: number): RecordedWorkout | null =>
  entries
    .map(({ workout }) => workout)
    .filter(({ activityType, distanceM, end }) => activityType === 'running' && distanceM !== 0 && end <= nowMs)
    .reduce<RecordedWorkout | null>((last, run) => (last && last.end >= run.end ? last : run), null);
