import type { RunWindow } from '../../../interfaces/run';
import type { Series, Track } from '../../../interfaces/samples';
import { append, emptySeries, joined } from '../samples/series';
import { stepLengthsM, stretchesOf } from '../tracks/geometry';

/** Samples that overlap, recut into steps that do not. Each sample still spreads evenly over its own time. */
export function flatten({ startMs, endMs, value }: Series): Series {
  const changes = value.flatMap((amountM, index) => {
    const spanMs = endMs[index] - startMs[index];
    if (spanMs === 0) return [{ atMs: startMs[index], speed: 0, jumpM: amountM, opens: 0 }];
    return [
      { atMs: startMs[index], speed: amountM / spanMs, jumpM: 0, opens: 1 },
      { atMs: endMs[index], speed: -amountM / spanMs, jumpM: 0, opens: -1 },
    ];
  });
  const steps = emptySeries();
  let speed = 0;
  let open = 0;
  let reachedMs = 0;
  for (const change of changes.sort((a, b) => a.atMs - b.atMs)) {
    if (open > 0) append(steps, reachedMs, change.atMs, Math.max(0, speed) * (change.atMs - reachedMs));
    if (change.jumpM > 0) append(steps, change.atMs, change.atMs, change.jumpM);
    speed += change.speed;
    open += change.opens;
    reachedMs = change.atMs;
  }
  return steps;
}

/** The track as distance samples. Nothing is counted across a pause. */
export function trackSteps(track: Track, run: RunWindow): Series {
  const stretches = stretchesOf(track, run);
  const lengthsM = stepLengthsM(track);
  const cut = (column: number[], shift: number) =>
    joined(stretches.map(({ first, last }) => column.slice(first + shift, last + shift)));
  return { startMs: cut(track.timeMs, 0), endMs: cut(track.timeMs, 1), value: cut(lengthsM, 1) };
}
