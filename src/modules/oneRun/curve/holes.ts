import { sum } from 'ramda';
import type { Interval } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { MAX_GAP_MS } from '../samples/limits';
import { append, emptySeries } from '../samples/series';
import type { Hole, Survey } from './survey';

/** A track that moves slower through a hole shows a standstill, and its own jitter. */
const MAX_JITTER_M_PER_MS = 0.0005;

/** What the track has of a curve's holes. */
export interface TrackPatch {
  readonly steps: Series;
  readonly lengthM: number;
  /** The holes in which it shows movement. */
  readonly holes: readonly Interval[];
}

export const NO_PATCH: TrackPatch = { steps: emptySeries(), lengthM: 0, holes: [] };

/** `track` is on the moving clock. Its own holes stay holes. */
export function patchFrom(track: Series, holes: readonly Hole[]): TrackPatch {
  const steps = emptySeries();
  const moved: Interval[] = [];
  let first = 0;
  for (const hole of holes) {
    const from = steps.value.length;
    while (track.endMs[first] <= hole.startMs) first++;
    for (let index = first; track.startMs[index] < hole.endMs; index++) {
      const spanMs = track.endMs[index] - track.startMs[index];
      if (spanMs === 0 || spanMs > MAX_GAP_MS) continue;
      const startMs = Math.max(track.startMs[index], hole.startMs);
      const endMs = Math.min(track.endMs[index], hole.endMs);
      append(steps, startMs, endMs, (track.value[index] * (endMs - startMs)) / spanMs);
    }
    const shownMs = sum(steps.endMs.slice(from)) - sum(steps.startMs.slice(from));
    if (sum(steps.value.slice(from)) > shownMs * MAX_JITTER_M_PER_MS)
      moved.push({ startMs: hole.startMs, endMs: hole.endMs });
    else steps.value.fill(0, from);
  }
  return { steps, lengthM: sum(steps.value), holes: moved };
}

/** The steps with that share of the patch's distance in their holes. */
export function withPatch(steps: Series, { steps: patch }: TrackPatch, share: number): Series {
  const patched = emptySeries();
  for (let index = 0, next = 0; index <= steps.value.length; index++) {
    for (; patch.startMs[next] < (steps.startMs[index] ?? Infinity); next++) {
      append(patched, patch.startMs[next], patch.endMs[next], patch.value[next] * share);
    }
    if (index < steps.value.length) append(patched, steps.startMs[index], steps.endMs[index], steps.value[index]);
  }
  return patched;
}

/** The distance that this speed would add to a hole. */
export const roomOf = ({ index, startMs, endMs, isStep }: Hole, steps: Series, speed: number): number =>
  Math.max(0, (endMs - startMs) * speed - (isStep ? steps.value[index] : 0));

/** Gives each hole the same share of its room. At the run's ends, what is not needed is a standstill. */
export function withGuesses({ steps, holes }: Survey, speed: number, share: number): Series {
  const filled = emptySeries();
  const count = steps.value.length;
  for (let index = 0, next = 0; index <= count; index++) {
    let addedM = 0;
    for (; holes[next]?.index === index; next++) {
      const { startMs, endMs, isStep } = holes[next];
      const guessedM = roomOf(holes[next], steps, speed) * share;
      const idleMs = (endMs - startMs) * (1 - share);
      if (isStep) addedM = guessedM;
      else append(filled, index === 0 ? startMs + idleMs : startMs, index === count ? endMs - idleMs : endMs, guessedM);
    }
    if (index < count) append(filled, steps.startMs[index], steps.endMs[index], steps.value[index] + addedM);
  }
  return filled;
}
