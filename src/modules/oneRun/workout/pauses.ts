import type { PauseEvent, Workout } from '../../../interfaces/health';
import type { Interval } from '../../../interfaces/run';
import { movingTimeMs } from './movingTime';

function pairUp(events: readonly PauseEvent[], { startMs, endMs }: Interval): Interval[] {
  const timesOf = (type: PauseEvent['type']) =>
    new Set(events.filter((event) => event.type === type).map(({ atMs }) => atMs));
  const pauseTimes = timesOf('pause');
  const resumeTimes = timesOf('resume');
  const times = [...pauseTimes, ...resumeTimes]
    // A pause and a resume at one instant cancel out, whichever is listed first.
    .filter((atMs) => atMs <= endMs && pauseTimes.has(atMs) !== resumeTimes.has(atMs))
    .sort((a, b) => a - b);

  const pauses: Interval[] = [];
  let pausedAtMs: number | null = null;
  for (const atMs of times) {
    if (pauseTimes.has(atMs)) {
      pausedAtMs ??= Math.max(atMs, startMs);
    } else if (pausedAtMs !== null) {
      pauses.push({ startMs: pausedAtMs, endMs: atMs });
      pausedAtMs = null;
    }
  }
  if (pausedAtMs !== null) pauses.push({ startMs: pausedAtMs, endMs });
  return pauses.filter((pause) => pause.endMs > pause.startMs);
}

export function unite(intervals: Interval[]): Interval[] {
  const united: Interval[] = [];
  for (const interval of intervals.sort((a, b) => a.startMs - b.startMs)) {
    const last = united[united.length - 1];
    if (!last || interval.startMs > last.endMs) united.push(interval);
    else united[united.length - 1] = { startMs: last.startMs, endMs: Math.max(last.endMs, interval.endMs) };
  }
  return united;
}

/** Some apps stop their timer for a motion pause and some do not; the duration tells which. */
export function findPauses(workout: Workout): Interval[] {
  const { startMs, endMs, durationSec, events } = workout;
  if (events.length === 0) return [];
  const pausesBy = (byMotion: boolean) =>
    pairUp(
      events.filter((event) => event.byMotion === byMotion),
      workout,
    );
  const missMs = (pauses: Interval[]) => Math.abs(movingTimeMs({ startMs, endMs, pauses }) - durationSec * 1000);
  const manual = pausesBy(false);
  const withMotion = unite([...manual, ...pausesBy(true)]);
  return missMs(withMotion) < missMs(manual) ? withMotion : manual;
}
