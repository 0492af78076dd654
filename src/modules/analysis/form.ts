import { sum } from 'ramda';
import type { FormFigures, StoredDetail } from '../../interfaces/details';
import type { RunWindow } from '../../interfaces/run';
import type { Series } from '../../interfaces/samples';
import { movingTimeMs } from '../runs/pauses';
import { onMovingClock } from '../samples/movingClock';
import { coveredMs } from '../samples/series';

const MIN_CADENCE_SPM = 100;
const MAX_CADENCE_SPM = 250;
const MIN_STEP_COVERAGE = 0.5;

function cadenceSpm(steps: Series, run: RunWindow): number | null {
  const moving = onMovingClock(steps, 'steps', run);
  const movingMs = movingTimeMs(run);
  const steppingMs = coveredMs(moving, 0, movingMs, 0);
  if (steppingMs < movingMs * MIN_STEP_COVERAGE) return null;
  const cadence = (sum(moving.value) * 60_000) / steppingMs;
  return cadence >= MIN_CADENCE_SPM && cadence <= MAX_CADENCE_SPM ? cadence : null;
}

export const formFiguresOf = (run: RunWindow, { records, steps }: StoredDetail): FormFigures => ({
  cadenceSpm: cadenceSpm(steps, run),
  strideLengthM: records.strideLength?.average ?? null,
  groundContactMs: records.groundContactTime?.average ?? null,
  powerW: records.power?.average ?? null,
});
