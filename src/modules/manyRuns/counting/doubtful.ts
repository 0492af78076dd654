import type { Doubt, Run, TimedDistance } from '../../../interfaces/run';
import type { Summary } from '../../../interfaces/summary';
import { medianInPlace } from '../../basics/maths/median';
import { beatsWorldBest } from '../../oneRun/efforts/efforts';
import { equivalentSec, hasPace, isTooFast } from '../../oneRun/workout/pace';
import { figuresOf } from './duplicates';

const MIN_DISTANCE_M = 1000;
const NEIGHBOURS = { most: 60, least: 10 };
const FAST_PERCENTILE = 0.9;

/** Times the speed of the runner's fast runs: from here a run is doubtful, and from there if it also came too easily. */
const TOO_FAST = 1.5;
const TOO_EASY = { speed: 1.2, perBeat: 1.7, leastSec: 600 };

/** A run that is well faster than those around it. Its heart rate may clear it. */
interface Suspect {
  readonly run: Run;
  readonly speedRatio: number;
  readonly neighbours: readonly Run[];
}

/** The places of the runs nearest in time. Null as soon as too many are faster than `speed` for it to be above their 90th percentile. */
function slowerNeighbours(
  place: number,
  runs: readonly Run[],
  speeds: readonly number[],
  speed: number,
): number[] | null {
  const places: number[] = [];
  const { startMs } = runs[place];
  for (let later = place - 1, earlier = place + 1, faster = 0; places.length < NEIGHBOURS.most;) {
    if (later < 0 && earlier >= runs.length) break;
    const takesLater =
      earlier >= runs.length || (later >= 0 && runs[later].startMs - startMs <= startMs - runs[earlier].startMs);
    const next = takesLater ? later-- : earlier++;
    if (speeds[next] >= speed && ++faster > NEIGHBOURS.most * (1 - FAST_PERCENTILE) + 1) return null;
    places.push(next);
  }
  return places;
}

function percentile(values: number[], share: number): number {
  const place = (values.sort((a, b) => a - b).length - 1) * share;
  const [low, high] = [values[Math.floor(place)], values[Math.ceil(place)]];
  return low + (high - low) * (place % 1);
}

const speedOf = (figures: TimedDistance) => 1 / equivalentSec(figures, MIN_DISTANCE_M);

const knownSpeeds = new WeakMap<Run, { readonly own: number; readonly recorded: number }>();

/** Adjusted for length. Each correction asks for all of them again. */
function speedsOf(run: Run) {
  let speeds = knownSpeeds.get(run);
  if (!speeds) knownSpeeds.set(run, (speeds = { own: speedOf(run), recorded: speedOf(figuresOf(run.recording)) }));
  return speeds;
}

function suspectsAmong(newestFirst: readonly Run[]): Suspect[] {
  const runs = newestFirst.filter((run) => run.distanceM >= MIN_DISTANCE_M && hasPace(run));
  if (runs.length <= NEIGHBOURS.least) return [];
  // As recorded, so that correcting one run casts no doubt on another.
  const speeds = runs.map((run) => speedsOf(run).recorded);
  const suspects: Suspect[] = [];
  runs.forEach((run, place) => {
    const places = slowerNeighbours(place, runs, speeds, speedsOf(run).own / TOO_EASY.speed);
    if (!places) return;
    const speedRatio =
      speedsOf(run).own /
      percentile(
        places.map((other) => speeds[other]),
        FAST_PERCENTILE,
      );
    if (speedRatio >= TOO_EASY.speed)
      suspects.push({ run, speedRatio, neighbours: places.map((other) => runs[other]) });
  });
  return suspects;
}

function isUnusual({ run, speedRatio, neighbours }: Suspect): boolean {
  if (speedRatio > TOO_FAST) return true;
  const perBeatOf = ({ avgHr, distanceM, durationSec }: Run) => (avgHr ? [distanceM / (avgHr * durationSec)] : []);
  const [[own], usual] = [perBeatOf(run), neighbours.flatMap(perBeatOf)];
  return run.durationSec >= TOO_EASY.leastSec && usual.length > 0 && own > medianInPlace(usual) * TOO_EASY.perBeat;
}

/** Those that are too fast to be the runner's own, as rides and broken recordings are. */
export const unusuallyFast = (newestFirst: readonly Run[]): Set<Run> =>
  new Set(
    suspectsAmong(newestFirst)
      .filter(isUnusual)
      .map(({ run }) => run),
  );

/** Until a run is summarised, its average stands for its efforts. */
export function doubtOf(figures: TimedDistance, summary: Summary | null, isUnusualForRunner: boolean): Doubt | null {
  if (isTooFast(figures) || (summary ? summary.beatsWorldBest : beatsWorldBest(figures))) return 'impossible';
  return isUnusualForRunner ? 'unusual' : null;
}
