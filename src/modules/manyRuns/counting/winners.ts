import type { Duplicates, Recording } from '../../../interfaces/recording';
import type { TimedDistance } from '../../../interfaces/run';
import { MIN_DISTANCE_M, MIN_UNMEASURED_SEC } from '../../oneRun/workout/limits';
import { isTooFast } from '../../oneRun/workout/pace';
import { figuresOf, findRivals } from './duplicates';

const isFarEnough = ({ distanceM }: Recording) => distanceM !== null && distanceM >= MIN_DISTANCE_M;

/** One without any distance is listed, so that the runner can type it. */
const isListed = (each: Recording) =>
  isFarEnough(each) || (each.distanceM === null && each.durationSec >= MIN_UNMEASURED_SEC);

/** The other recording has missed a part of the run. One that is only farther is more likely to be wrong. */
const holdsMore = (own: TimedDistance, other: TimedDistance) =>
  own.distanceM > other.distanceM * 1.1 && own.durationSec > other.durationSec * 1.05;

/** Times the other's speed, and in m/s: a watch that caught only the walk to the start must not beat the run. */
const RIDE = { speedRatio: 1.5, leastSpeed: 4 };

/** What it holds more was a ride home. */
function gainedByRiding(own: TimedDistance, other: TimedDistance): boolean {
  const speed = (own.distanceM - other.distanceM) / (own.durationSec - other.durationSec);
  const otherSpeed = other.distanceM / other.durationSec;
  return otherSpeed > 0 && speed > Math.max(RIDE.leastSpeed, otherSpeed * RIDE.speedRatio);
}

const isFuller = (own: TimedDistance, other: TimedDistance) =>
  holdsMore(own, other) ? !gainedByRiding(own, other) : holdsMore(other, own) && gainedByRiding(other, own);

/** The recordings that have a duplicate, so that their own heart rate may decide which one counts. */
export const contestedRecordings = (newestFirst: readonly Recording[]): Recording[] => [
  ...findRivals(newestFirst.filter(isFarEnough)).keys(),
];

export interface Preferences {
  readonly isChosen: (recording: Recording) => boolean;
  readonly hasOwnHr: (recording: Recording) => boolean;
}

export function findWinners(newestFirst: readonly Recording[], { isChosen, hasOwnHr }: Preferences): Duplicates {
  const byPrecedence = (a: Recording, b: Recording) =>
    Number(isChosen(b)) - Number(isChosen(a)) ||
    Number(isFarEnough(b)) - Number(isFarEnough(a)) ||
    Number(isTooFast(figuresOf(a))) - Number(isTooFast(figuresOf(b)));
  const winnerFirst = (a: Recording, b: Recording) =>
    byPrecedence(a, b) ||
    Number(hasOwnHr(b)) - Number(hasOwnHr(a)) ||
    figuresOf(b).distanceM - figuresOf(a).distanceM ||
    b.durationSec - a.durationSec ||
    (a.id < b.id ? -1 : 1);
  const outdoes = (a: Recording, b: Recording) =>
    byPrecedence(a, b) < 0 || (byPrecedence(a, b) === 0 && isFuller(figuresOf(a), figuresOf(b)));

  const recordings = newestFirst.filter(isListed);
  const rivals = findRivals(recordings);
  const beaten = new Set<Recording>();
  const losers = new Map<string, Recording[]>();
  // A may hold more than B, and B beat C on heart rate, which no sort can order. So a run that is outdone waits a round.
  for (let waiting = [...rivals.keys()].sort(winnerFirst), lastCount = 0; waiting.length > 0;) {
    const round = waiting;
    // Three can outdo one another in a circle.
    const isStuck = round.length === lastCount;
    lastCount = round.length;
    waiting = [];
    for (const run of round) {
      if (beaten.has(run)) continue;
      const remaining = (rivals.get(run) ?? []).filter((rival) => !beaten.has(rival));
      if (!isStuck && remaining.some((rival) => outdoes(rival, run))) {
        waiting.push(run);
        continue;
      }
      for (const rival of remaining) beaten.add(rival);
      if (remaining.length > 0) losers.set(run.id, remaining.sort(winnerFirst));
    }
  }
  const winners = beaten.size === 0 ? recordings : recordings.filter((each) => !beaten.has(each));
  return { recordings, winners, losers, rivals };
}
