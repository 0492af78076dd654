import type { StoredDetail } from '../../../interfaces/details';
import type { Run } from '../../../interfaces/run';
import type { Summary, SummaryRecord } from '../../../interfaces/summary';
import { effortsOf } from '../efforts/efforts';
import { signatureOf } from '../tracks/signature';
import { movingTimeMs } from '../workout/movingTime';
import { analyse } from './analyse';
import { formFiguresOf } from './form';

/** Raise it whenever `summarise` gives another answer. Older summaries are then made again from the stored detail. */
export const SUMMARY_VERSION = 3;

/** Changes with the run's own fields that go into a summary, as when late samples lengthen it. */
export const fingerprintOf = (run: Run): number => run.distanceM + run.durationSec + movingTimeMs(run);

export function summarise(run: Run, detail: StoredDetail): Summary {
  const analysis = analyse(run, detail);
  const { heartRate, curve, lostM } = analysis;
  return {
    avgHr: heartRate.avgHr,
    timeByBpm: heartRate.course?.timeByBpm ?? { bpm: [], timeMs: [] },
    isHrEstimate: heartRate.course?.isEstimate ?? false,
    form: formFiguresOf(analysis.run, detail),
    lostM,
    ...effortsOf(analysis),
    effortBasis: typeof curve === 'string' ? null : curve.basis,
    signature: signatureOf(detail.track, run),
  };
}

/** Every kind has been read, and the summary is of this version. */
export const isSummarised = (record: SummaryRecord | undefined): boolean =>
  record !== undefined && record.summary !== null && record.state !== 'due';
