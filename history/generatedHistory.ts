import { generateRun, uuidOf, type RunPlan } from './generatedRun';
import { seededRandom } from './random';
import type { History, HistoryEntry, RecordedWorkout } from './types';

const DAY_MS = 24 * 3600 * 1000;
const LONGEST_HISTORY_MS = 3650 * DAY_MS;
const USUAL_GAP_MS = 2.4 * DAY_MS;

/** Each run has this many serial numbers, for itself and the workouts beside it. */
const SERIALS_PER_RUN = 3;

const withoutSamples = (workout: RecordedWorkout): HistoryEntry => ({ workout, samples: () => [], route: () => [] });

function planRun(serial: number, startMs: number, yearsAgo: number, random: ReturnType<typeof seededRandom>): RunPlan {
  const kind = random();
  const isLong = kind < 0.2;
  const isFast = kind > 0.8;
  const season = 1 + 0.2 * Math.sin(2 * Math.PI * yearsAgo + 1);
  const distanceM = Math.round(season * (isLong ? random(12_000, 19_000) : random(4500, 9000)));
  const fitnessSecPerKm = 305 + 55 * (1 - Math.exp(-yearsAgo / 1.5));
  const paceSecPerKm = fitnessSecPerKm * (isFast ? 0.92 : 1) * (distanceM / 8000) ** 0.05 + random(-8, 8);
  return {
    serial,
    startMs,
    distanceM,
    durationSec: Math.round((paceSecPerKm * distanceM) / 1000),
    heartRate: (isFast ? 162 : 141) + Math.min(yearsAgo, 3) * 2 + random(-6, 6),
    pauseSec: random() < 0.3 ? Math.round(random(20, 180)) : 0,
    indoor: random() < 0.1,
  };
}

/** A seeded history of exactly `runs` counted runs within ten years, with the mess of a real one. It ends by `endMs`. */
export function generateHistory({ runs, endMs, seed = 1 }: { runs: number; endMs: number; seed?: number }): History {
  const random = seededRandom(seed);
  const gapMs = Math.min(USUAL_GAP_MS, LONGEST_HISTORY_MS / runs);
  const entries: HistoryEntry[] = [];
  for (let age = 0; age < runs; age++) {
    const agoMs = (age + (age > 0 ? random(-0.2, 0.2) : 0)) * gapMs;
    const serial = seed * 2 ** 20 + age * SERIALS_PER_RUN;
    const plan = planRun(serial, 0, agoMs / (365 * DAY_MS), random);
    const run = generateRun({
      ...plan,
      startMs: Math.round(endMs - agoMs - (plan.durationSec + (plan.pauseSec ?? 0)) * 1000),
    });
    const { workout } = run;

    const isTypedIn = age % 37 === 11;
    entries.push(isTypedIn ? withoutSamples({ ...workout, source: 'Health', userEntered: true }) : run);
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
  return { entries: entries.reverse() };
}
