import type { StoredDetail } from '../../../interfaces/details';
import type { RunWindow } from '../../../interfaces/run';
import type { Series } from '../../../interfaces/samples';
import type { FormFigures } from '../../../interfaces/summary';
import { onMovingClock } from '../samples/movingClock';
import { coveredMs, withoutRows } from '../samples/series';
import { movingTimeMs, runningTimeMs } from '../workout/movingTime';

const MIN_CADENCE_SPM = 100;
const MAX_CADENCE_SPM = 250;
const MIN_STEP_COVERAGE = 0.5;

/** A sample that lies further outside the run holds the steps of a walk too. */
const MAX_OUTSIDE_SHARE = 0.1;

function insideRun(steps: Series, run: RunWindow): Series {
  const { startMs, endMs } = steps;
  const outside = [] as number[];
  for (let index = 0, { startMs: fromMs, endMs: toMs } = run; index < startMs.length; index++) {
    const start = startMs[index];
    const end = endMs[index];
    if (start >= fromMs && end <= toMs) continue;
    if (Math.max(0, fromMs - start) + Math.max(0, end - toMs) > (end - start) * MAX_OUTSIDE_SHARE) outside.push(index);
  }
  return withoutRows(steps, outside);
}

function cadenceSpm(steps: Series, run: RunWindow): number | null {
  const moving = onMovingClock(insideRun(steps, run), 'steps', run);
  const steppingMs = coveredMs(moving, 0, movingTimeMs(run), 0);
  if (steppingMs < runningTimeMs(run) * MIN_STEP_COVERAGE) return null;
  let count = 0;
  for (let index = 0; index < moving.value.length; index++) count += moving.value[index];
  const cadence = (count * 60_000) / steppingMs;
  return cadence >= MIN_CADENCE_SPM && cadence <= MAX_CADENCE_SPM ? cadence : null;
}

export const formFiguresOf = (run: RunWindow, { records, steps }: StoredDetail): FormFigures => ({
  cadenceSpm: cadenceSpm(steps, run),
  strideLengthM: records.strideLength?.average ?? null,
  groundContactMs: records.groundContactTime?.average ?? null,
  powerW: records.power?.average ?? null,
});
