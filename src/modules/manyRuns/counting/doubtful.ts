import type { Doubt, Run, TimedDistance } from '../../../interfaces/run';
import type { Summary } from '../../../interfaces/summary';
import { DAY_MS } from '../../basics/calendar/days';
import { medianInPlace } from '../../basics/maths/median';
import { secPerKmOf } from '../../format/units';
import { beatsWorldBest } from '../../oneRun/efforts/efforts';
import { equivalentSec, hasPace, isTooFast } from '../../oneRun/workout/pace';
import { figuresOf } from './duplicates';

/** Anybody may run a shorter or a slower one. */
const SUSPECT = { leastM: 1000, underSecPerKm: 300 };

const NEIGHBOURS = { most: 60, least: 10, withinMs: 365 * DAY_MS };

/** Times the yardstick. */
const TOO_EASY = { speed: 1.4, perBeat: 1.7 };
const TOO_FAST = 1.7;

const adjustedSpeedOf = (figures: TimedDistance) => 1 / equivalentSec(figures, SUSPECT.leastM);

const perBeatOf = ({ distanceM, durationSec }: TimedDistance, bpm: number | null) =>
  bpm ? [distanceM / (bpm * durationSec)] : [];

const recordedSpeeds = new WeakMap<Run, number>();

/** As recorded, so that correcting one run casts no doubt on another. Zero for one that is no part of a yardstick. */
function recordedSpeedOf(run: Run): number {
  let speed = recordedSpeeds.get(run);
  if (speed === undefined) {
    const figures = figuresOf(run.recording);
    const isPlain = figures.distanceM >= SUSPECT.leastM && hasPace(figures) && !run.kinds.includes('hilly');
    recordedSpeeds.set(run, (speed = isPlain ? adjustedSpeedOf(figures) : 0));
  }
  return speed;
}

function isFarFaster(run: Run, neighbours: readonly Run[]): boolean {
  if (neighbours.length < NEIGHBOURS.least) return false;
  const ratio = adjustedSpeedOf(run) / medianInPlace(neighbours.map(recordedSpeedOf));
  const [own] = perBeatOf(run, run.avgHr);
  const usual = neighbours.flatMap(({ recording, avgHr }) => perBeatOf(figuresOf(recording), recording.avgHr ?? avgHr));
  if (!own || usual.length === 0) return ratio >= TOO_FAST;
  return ratio >= TOO_EASY.speed && own >= medianInPlace(usual) * TOO_EASY.perBeat;
}

/** Whether over half of these speeds are above that one, and so their median. Most runs are cleared by this alone. */
function areMostlyAbove(speed: number, speeds: readonly number[], from: number, to: number): boolean {
  let lacking = ((to - from) >> 1) + 2;
  for (let index = from; index < to; index++) if (speeds[index] > speed && --lacking === 0) return true;
  return false;
}

/** Those that are too fast to be the runner's own, as rides and broken recordings are. */
export function unusuallyFast(newestFirst: readonly Run[]): Set<Run> {
  const suspects = newestFirst.filter(
    (run) => run.distanceM >= SUSPECT.leastM && secPerKmOf(run) < SUSPECT.underSecPerKm,
  );
  const pool = suspects.length === 0 ? [] : newestFirst.filter((run) => recordedSpeedOf(run) > 0);
  const speeds = pool.map(recordedSpeedOf);
  const unusual = new Set<Run>();
  // The nearest runs lie side by side, with the suspect among them, and move along with it.
  const size = NEIGHBOURS.most + 1;
  let nearest = 0;
  for (const run of suspects) {
    const apartMs = (index: number) => pool[index].startMs - run.startMs;
    while (nearest + size < pool.length && apartMs(nearest) > -apartMs(nearest + size)) nearest++;
    let [from, to] = [nearest, Math.min(pool.length, nearest + size)];
    while (from < to && apartMs(from) > NEIGHBOURS.withinMs) from++;
    while (from < to && apartMs(to - 1) < -NEIGHBOURS.withinMs) to--;
    if (areMostlyAbove(adjustedSpeedOf(run) / TOO_EASY.speed, speeds, from, to)) continue;
    const neighbours = pool.slice(from, to).filter((other) => other !== run);
    if (isFarFaster(run, neighbours)) unusual.add(run);
  }
  return unusual;
}

/** Until a run is summarised, its average stands for its efforts. */
export function doubtOf(figures: TimedDistance, summary: Summary | null, isUnusualForRunner: boolean): Doubt | null {
  if (isTooFast(figures) || (summary ? summary.beatsWorldBest : beatsWorldBest(figures))) return 'impossible';
  return isUnusualForRunner ? 'unusual' : null;
}
