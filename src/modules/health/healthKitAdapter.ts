import {
  AuthorizationRequestStatus,
  UpdateFrequency,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit/types';
import type { HealthPort } from '../../interfaces/health';
import { isBadAnchor } from './failures';
import { READ_TYPES, WORKOUT_TYPE, type HealthKitLibrary, type WorkoutProxy } from './healthKitTypes';
import { copyWorkout, createWorkoutReader, readSamples } from './workoutReader';

const isRun = (proxy: WorkoutProxy) => proxy.workoutActivityType === WorkoutActivityType.running;

/** Workouts are native objects, which must be let go by hand. */
async function disposing<T>(proxies: readonly WorkoutProxy[], read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } finally {
    for (const proxy of proxies) proxy.dispose();
  }
}

export const createHealthKitAdapter = (library: HealthKitLibrary): HealthPort => ({
  needsPrompt: async () =>
    (await library.getRequestStatusForAuthorization({ toRead: READ_TYPES })) !== AuthorizationRequestStatus.unnecessary,

  async requestAccess() {
    await library.requestAuthorization({ toRead: READ_TYPES });
  },

  async readChanges(anchor, limit) {
    try {
      // No activity filter: deletions might not pass one.
      const page = await library.queryWorkoutSamplesWithAnchor({ anchor: anchor ?? undefined, limit });
      return await disposing(page.workouts, async () => ({
        runs: await Promise.all(page.workouts.filter(isRun).map(copyWorkout)),
        workoutCount: page.workouts.length,
        deletedIds: page.deletedSamples.map(({ uuid }) => uuid),
        anchor: page.newAnchor,
      }));
    } catch (error) {
      if (anchor !== null && isBadAnchor(error)) return null;
      throw error;
    }
  },

  async hasWorkouts() {
    const proxies = await library.queryWorkoutSamples({ limit: 1 });
    return disposing(proxies, async () => proxies.length > 0);
  },

  async listWorkouts(knownIds) {
    const proxies = await library.queryWorkoutSamples({ limit: 0, ascending: true });
    return disposing(proxies, async () => {
      const ids = proxies.map(({ uuid }) => uuid);
      const unknown = proxies.filter((proxy, index) => !knownIds.has(ids[index]) && isRun(proxy));
      return {
        ids: new Set(ids),
        oldestStartMs: proxies.find(({ startDate }) => startDate.getTime() >= 0)?.startDate.getTime() ?? null,
        unknownRuns: await Promise.all(unknown.map(copyWorkout)),
      };
    });
  },

  async withWorkout(id, read) {
    const proxies = await library.queryWorkoutSamples({ filter: { uuid: id }, limit: 1 });
    // The library drops a uuid filter that it cannot parse, and then answers with another workout.
    const proxy = proxies.find(({ uuid }) => uuid === id);
    return disposing(proxies, async () => (proxy ? read(createWorkoutReader(library, proxy)) : null));
  },

  async oldestSampleMs(kind) {
    const sources = await readSamples(library, kind, 1);
    return sources.length > 0 ? sources[0].series.startMs[0] : null;
  },

  watchWorkouts(onChange) {
    const subscription = library.subscribeToChanges(WORKOUT_TYPE, () => onChange());
    // A refusal costs only freshness: the sync on each foreground finds the same workouts.
    library.enableBackgroundDelivery(WORKOUT_TYPE, UpdateFrequency.immediate).catch(() => undefined);
    return () => void subscription.remove();
  },
});
