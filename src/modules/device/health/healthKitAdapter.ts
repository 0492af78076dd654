import {
  AuthorizationRequestStatus,
  UpdateFrequency,
  WorkoutActivityType,
  type WorkoutQueryOptions,
} from '@kingstinct/react-native-healthkit/types';
import type { HealthPort } from '../../../interfaces/health';
import type { Clock } from '../../../interfaces/ports';
import { logFailure } from '../../basics/failures/failureOf';
import { copyWorkout } from './copyWorkout';
import { HealthCalls, toHealthError } from './HealthCalls';
import {
  DAILY_QUANTITIES,
  QUANTITIES,
  READ_TYPES,
  TRACK_TYPE,
  WORKOUT_TYPE,
  type HealthKitLibrary,
  type WorkoutProxy,
} from './healthKitTypes';
import { createWorkoutReader } from './workoutReader';

const BAD_ANCHOR = /Invalid base64 string|Error recreating HKQueryAnchor/;

const isRun = (proxy: WorkoutProxy) => proxy.workoutActivityType === WorkoutActivityType.running;

/** Workouts are native objects, which must be let go by hand. */
const dispose = (proxies: readonly WorkoutProxy[]) => proxies.forEach((proxy) => proxy.dispose());

async function nullOnBadAnchor<T>(anchor: string | null, read: () => Promise<T>): Promise<T | null> {
  try {
    return await read();
  } catch (error) {
    if (anchor === null || !BAD_ANCHOR.test(String(error))) throw error;
    logFailure('resuming from an anchor', error);
    return null;
  }
}

export function createHealthKitAdapter(library: HealthKitLibrary, clock: Clock): HealthPort {
  const calls = new HealthCalls(library, clock);
  const copyAll = (proxies: readonly WorkoutProxy[]) => Promise.all(proxies.map((proxy) => copyWorkout(calls, proxy)));

  async function withWorkouts<T>(options: WorkoutQueryOptions, read: (proxies: readonly WorkoutProxy[]) => Promise<T>) {
    const proxies = await calls.ask(() => library.queryWorkoutSamples(options), dispose);
    return read(proxies).finally(() => dispose(proxies));
  }

  return {
    get samplesRead() {
      return calls.samplesRead;
    },

    async needsPrompt(scope) {
      const status = await calls.ask(() => library.getRequestStatusForAuthorization({ toRead: READ_TYPES[scope] }));
      return status !== AuthorizationRequestStatus.unnecessary;
    },

    // Without a time limit, as the runner may take any time over the prompt.
    async requestAccess() {
      await library.requestAuthorization({ toRead: Object.values(READ_TYPES).flat() }).catch((cause: unknown) => {
        throw toHealthError(cause);
      });
    },

    readChanges: (anchor, limit) =>
      nullOnBadAnchor(anchor, async () => {
        // No activity filter: deletions might not pass one.
        const { workouts, deletedSamples, newAnchor } = await calls.ask(
          () => library.queryWorkoutSamplesWithAnchor({ anchor: anchor ?? undefined, limit }),
          (late) => dispose(late.workouts),
        );
        return {
          runs: await copyAll(workouts.filter(isRun)).finally(() => dispose(workouts)),
          addedCount: workouts.length,
          deletedIds: deletedSamples.map(({ uuid }) => uuid),
          anchor: newAnchor,
        };
      }),

    readDailyChanges: (kind, anchor, limit) =>
      nullOnBadAnchor(anchor, async () => {
        const { identifier, unit } = DAILY_QUANTITIES[kind];
        const page = await calls.ask(() =>
          library.queryQuantitySamplesWithAnchor(identifier, { anchor: anchor ?? undefined, limit, unit }),
        );
        calls.samplesRead += page.samples.length;
        return {
          samples: page.samples.map(({ uuid, startDate, endDate, quantity, sourceRevision }) => ({
            id: uuid,
            startMs: startDate.getTime(),
            endMs: endDate.getTime(),
            value: quantity,
            sourceId: sourceRevision.source.bundleIdentifier,
          })),
          addedCount: page.samples.length,
          deletedIds: page.deletedSamples.map(({ uuid }) => uuid),
          anchor: page.newAnchor,
        };
      }),

    oldestWorkoutMs: () =>
      withWorkouts(
        { filter: { date: { startDate: new Date(0) } }, limit: 1, ascending: true },
        async ([oldest]) => oldest?.startDate.getTime() ?? null,
      ),

    // Only runs, as every workout that is listed is held in memory at once.
    listRuns: (knownIds) =>
      withWorkouts({ filter: { workoutActivityType: WorkoutActivityType.running }, limit: 0 }, async (proxies) => {
        const ids = proxies.map(({ uuid }) => uuid);
        return { ids: new Set(ids), unknownRuns: await copyAll(proxies.filter((_, at) => !knownIds.has(ids[at]))) };
      }),

    withWorkout: (id, read) =>
      withWorkouts({ filter: { uuid: id }, limit: 1 }, async ([proxy]) =>
        // The library drops a uuid filter that it cannot parse, and then answers with another workout.
        proxy?.uuid === id ? read(createWorkoutReader(calls, proxy)) : null,
      ),

    async shows(kind) {
      // Asking for the sources reads no sample, and also works for tracks.
      const sources = await calls.ask(() =>
        library.querySources(kind === 'track' ? TRACK_TYPE : QUANTITIES[kind].identifier),
      );
      return sources.length > 0;
    },

    watchWorkouts(onChange) {
      const subscription = library.subscribeToChanges(WORKOUT_TYPE, () => onChange());
      // A refusal costs only freshness: the sync on each foreground finds the same workouts.
      library
        .enableBackgroundDelivery(WORKOUT_TYPE, UpdateFrequency.immediate)
        .catch((error: unknown) => logFailure('asking for background delivery', error));
      return () => void subscription.remove();
    },
  };
}
