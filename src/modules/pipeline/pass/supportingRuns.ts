import type { Readings, RecordingLog, RunLog } from '../../../interfaces/pipeline';
import type { Recording } from '../../../interfaces/recording';
import type { RouteOrigin } from '../../../interfaces/routes';
import { firstShapeOf, shapeStateOf } from '../../manyRuns/routes/origins';
import { NO_CORRECTION } from '../../oneRun/corrections/kinds';

interface Input {
  readonly recordings: RecordingLog;
  readonly runs: RunLog;
  readonly origins: readonly RouteOrigin[];
  readonly readings: Readings;
}

/** For a visible run without a track, the other recordings of it. */
function trackLenders({ recordings: log, runs, readings: { records } }: Input): Recording[] {
  const lenders: Recording[] = [];
  for (const run of runs.visible) {
    const recordings = log.recordingsOf(run);
    if (recordings.length === 1 || firstShapeOf(recordings, records)) continue;
    lenders.push(...recordings.slice(1).filter(({ userEntered, isIndoor }) => !userEntered && !isIndoor));
  }
  return lenders;
}

/** Workouts that are not visible themselves, but that a route rests on, or whose trim a shoe needs. The pass reads them last. */
export function supportingRuns(input: Input): Recording[] {
  const { origins, readings } = input;
  const givers = origins.flatMap((origin) => {
    const shape = shapeStateOf(origin, readings);
    return shape.state === 'pending' ? [shape.next] : [];
  });
  const corrected = input.runs.all
    .filter(({ correction }) => correction !== NO_CORRECTION)
    .map(({ recording }) => recording);
  return [...new Set([...trackLenders(input), ...givers, ...corrected])];
}
