import { mean, sum } from 'ramda';
import type { RunSpan } from '../../../interfaces/curve';
import type { StoredDetail } from '../../../interfaces/details';
import type { Interval } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import { firstAtLeast } from '../../basics/maths/firstAtLeast';
import { onMovingClock } from '../samples/movingClock';

export type HoleKind = 'ran' | 'stood' | 'unknown';

const MIN_STEPS_PER_MS = 100 / 60_000;

/** A heart that stays above this share of its rate in the minute before is still at work. */
const HELD_SHARE = 0.92;
const BEFORE_MS = 60_000;

/** The values of the samples that lie wholly in the stretch. */
function valuesIn({ startMs, endMs, value }: Series, stretch: Interval): number[] {
  const first = firstAtLeast(startMs, stretch.startMs, 0);
  return value.slice(first, firstAtLeast(endMs, stretch.endMs + 1, first));
}

/** Tells whether the runner went on through a hole in a treadmill's distance, by the steps or else the heart rate. */
export function holeJudge(run: RunSpan, detail: StoredDetail): (hole: Interval) => HoleKind {
  const steps = onMovingClock(detail.steps, 'steps', run);
  const heartRate = onMovingClock(detail.heartRate, 'heartRate', run);
  return ({ startMs, endMs }) => {
    if (sum(valuesIn(steps, { startMs, endMs })) >= (endMs - startMs) * MIN_STEPS_PER_MS) return 'ran';
    const before = valuesIn(heartRate, { startMs: startMs - BEFORE_MS, endMs: startMs });
    // The heart takes a while to fall.
    const during = valuesIn(heartRate, { startMs: (startMs + endMs) / 2, endMs });
    if (before.length === 0 || during.length === 0) return 'unknown';
    return mean(during) >= mean(before) * HELD_SHARE ? 'ran' : 'stood';
  };
}
