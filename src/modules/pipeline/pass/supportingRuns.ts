import type { Readings, RunLog } from '../../../interfaces/pipeline';
import type { RouteOrigin } from '../../../interfaces/routes';
import type { Run } from '../../../interfaces/run';
import { firstShapeOf, shapeStateOf } from '../../manyRuns/routes/origins';

interface Input {
  readonly runs: RunLog;
  readonly origins: readonly RouteOrigin[];
  readonly readings: Readings;
}

/** For a visible run without a track, the other recordings of it. */
function trackLenders({ runs, readings: { records } }: Input): Run[] {
  const lenders: Run[] = [];
  for (const run of runs.visible) {
    const recordings = runs.recordingsOf(run);
    if (recordings.length === 1 || firstShapeOf(recordings, records)) continue;
    lenders.push(...recordings.slice(1).filter(({ userEntered, isIndoor }) => !userEntered && !isIndoor));
  }
  return lenders;
}

/** Workouts that are not visible themselves, but that a route rests on, or whose trim a shoe needs. The pass reads them last. */
export function supportingRuns(input: Input): Run[] {
  const { origins, readings } = input;
  const givers = origins.flatMap((origin) => {
    const shape = shapeStateOf(origin, readings);
    return shape.state === 'pending' ? [shape.next] : [];
  });
  const corrected = input.runs.counted.filter(({ correction }) => correction);
  return [...new Set([...trackLenders(input), ...givers, ...corrected])];
}
