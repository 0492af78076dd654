import { condense } from './condense';
import { generateDaily, unfitness } from './generatedDaily';
import type { Ground } from './generatedGround';
import { generateRun, uuidOf, type RunPlan } from './generatedRun';
import { seededRandom } from './random';
import type { History, HistoryEntry, RecordedWorkout } from './types';

const HOUR_MS = 3600 * 1000;
const DAY_MS = 24 * HOUR_MS;
const LONGEST_HISTORY_MS = 3650 * DAY_MS;
const USUAL_GAP_MS = 2.4 * DAY_MS;
const CONDENSED_AFTER_MS = 90 * DAY_MS;

/** Each run has this many serial numbers, for itself and the workouts beside it. */
const SERIALS_PER_RUN = 3;

/** The more often listed, the more often run. */
export const FAVOURITES: readonly { readonly ground: Ground; readonly distanceM: number }[] = [
  ...Array(4).fill({ ground: 11, distanceM: 5200 }),
  ...Array(3).fill({ ground: 22, distanceM: 7400 }),
  ...Array(2).fill({ ground: 33, distanceM: 10_300 }),
  ...Array(2).fill({ ground: 'athleticsTrack', distanceM: 5100 }),
  { ground: 44, distanceM: 15_200 },
];

const ONE_OFF_SHARE = 0.25;
const INDOOR_SHARE = 0.1;

type Random = ReturnType<typeof seededRandom>;

const withoutSamples = (workout: RecordedWorkout): HistoryEntry => ({ workout, samples: () => [], route: () => [] });

function planGround(
  age: number,
  random: Random,
): Pick<RunPlan, 'ground' | 'distanceM' | 'indoor' | 'isHilly' | 'reps'> {
  const kind = random();
  if (age % 400 === 230) return { distanceM: 42_400 };
  if (age % 60 === 17) return { distanceM: Math.round(random(21_200, 22_500)) };
  if (age % 14 === 5) return { distanceM: 11_000 + (age % 9) * 500, isHilly: true };
  if (age % 14 === 2) return { distanceM: 8400, reps: { repSec: 180, recoverySec: 90, hasSteps: age % 28 === 2 } };
  if (kind < ONE_OFF_SHARE) return { distanceM: Math.round(random(4000, 18_000)) };
  if (kind > 1 - INDOOR_SHARE && age > 0) return { distanceM: Math.round(random(4500, 9000)), indoor: true };
  const { ground, distanceM } = FAVOURITES[Math.floor(random(0, FAVOURITES.length))];
  return { ground, distanceM: Math.round(distanceM * random(0.99, 1.01)) };
}

function planRun(age: number, yearsAgo: number, random: Random): Omit<RunPlan, 'serial' | 'startMs'> {
  const ground = planGround(age, random);
  const isFast = ground.ground === 'athleticsTrack' || random() > 0.92;
  const fitnessSecPerKm = 305 + 55 * unfitness(yearsAgo);
  const paceSecPerKm =
    fitnessSecPerKm * (isFast ? 0.92 : ground.isHilly ? 1.3 : 1) * (ground.distanceM / 8000) ** 0.05 + random(-8, 8);
  return {
    ...ground,
    durationSec: Math.round((paceSecPerKm * ground.distanceM) / 1000),
    heartRate: (isFast ? 160 : 141) + Math.min(yearsAgo, 3) * 2 + random(-6, 6),
    pauseSec: random() < 0.3 && !ground.reps ? Math.round(random(20, 180)) : 0,
  };
}

/** On the same day, at an hour when people run: mornings mostly, later at weekends, and some evenings. */
function atUsualHour(timeMs: number, utcOffsetMs: number, random: Random): number {
  const midnightMs = Math.floor((timeMs + utcOffsetMs) / DAY_MS) * DAY_MS;
  const isWeekend = [0, 6].includes(new Date(midnightMs).getUTCDay());
  const hour = isWeekend ? random(8, 10.5) : random() < 0.7 ? random(6, 7.6) : random(17.5, 19.5);
  return midnightMs - utcOffsetMs + hour * HOUR_MS;
}

/** Coldest at New Year. */
const temperatureAt = (timeMs: number) => 11 - 9 * Math.cos((2 * Math.PI * timeMs) / (365.25 * DAY_MS));

interface Options {
  readonly runs: number;
  readonly endMs: number;
  readonly seed?: number;
  /** Of the time zone in which the runs keep their usual hours. */
  readonly utcOffsetMs?: number;
}

/** A seeded history of exactly `runs` counted runs within ten years, with the mess of a real one. It ends by `endMs`. */
export function generateHistory({ runs, endMs, seed = 1, utcOffsetMs = 0 }: Options): History {
  const random = seededRandom(seed);
  const gapMs = Math.min(USUAL_GAP_MS, LONGEST_HISTORY_MS / runs);
  const entries: HistoryEntry[] = [];
  for (let age = 0; age < runs; age++) {
    const agoMs = (age + (age > 0 ? random(-0.1, 0.1) : 0)) * gapMs;
    const serial = seed * 2 ** 20 + age * SERIALS_PER_RUN;
    const plan = planRun(age, agoMs / (365 * DAY_MS), random);
    const evenStartMs = endMs - agoMs - (plan.durationSec + (plan.pauseSec ?? 0)) * 1000;
    // Closer together, two runs could fall on one hour.
    const startMs = age > 0 && gapMs > 1.5 * DAY_MS ? atUsualHour(evenStartMs, utcOffsetMs, random) : evenStartMs;
    const run = generateRun({
      ...plan,
      temperatureC: plan.indoor ? undefined : temperatureAt(startMs),
      serial,
      startMs: Math.round(startMs),
    });
    const { workout } = run;

    const isTypedIn = age % 37 === 11;
    const typedIn = { ...workout, source: 'Health', userEntered: true, elevationGainM: null };
    entries.push(isTypedIn ? withoutSamples(typedIn) : agoMs > CONDENSED_AFTER_MS ? condense(run) : run);
    if (age % 25 === 7) {
      const copy = {
        uuid: uuidOf(serial + 1),
        start: workout.start + 4000,
        distanceM: plan.distanceM + 20,
        source: 'Phone app',
      };
      entries.push(withoutSamples({ ...workout, ...copy }));
    }
    if (age % 6 === 3) {
      const walk = {
        uuid: uuidOf(serial + 2),
        start: workout.end,
        end: workout.end + 600_000,
        durationSec: 600,
        distanceM: 800,
      };
      entries.push(withoutSamples({ ...walk, activityType: 'walking', source: workout.source }));
    }
  }
  return {
    entries: entries.reverse(),
    daily: generateDaily(runs > 0 ? Math.ceil((runs * gapMs) / DAY_MS) : 0, endMs, seed),
  };
}
