import type { StoredDetail } from '../../../interfaces/details';
import type { Run } from '../../../interfaces/run';
import type { Summary, SummaryRecord } from '../../../interfaces/summary';
import { chooseCurve } from '../curve/chooseCurve';
import { effortsOf } from '../efforts/efforts';
import { heartRateOf } from '../heartRate/heartRate';
import { signatureOf } from '../tracks/signature';
import { movingTimeMs } from '../workout/movingTime';
import { formFiguresOf } from './form';

/** Raise it whenever `summarise` gives another answer. Older summaries are then made again from the stored detail. */
export const SUMMARY_VERSION = 1;

/** Changes with the run's own fields that go into a summary, as when late samples lengthen it. */
export const fingerprintOf = (run: Run): number => run.distanceM + run.durationSec + movingTimeMs(run);

export function summarise(run: Run, detail: StoredDetail): Summary {
  const heartRate = heartRateOf(detail.heartRate, run);
  const hasOnlyStrays = heartRate === null && detail.heartRate.value.length > 0;
  const chosen = chooseCurve(run, detail);
  const curve = typeof chosen === 'string' ? null : chosen;
  return {
    avgHr: hasOnlyStrays ? null : (detail.records.heartRate?.average ?? heartRate?.meanBpm ?? null),
    timeByBpm: heartRate?.timeByBpm ?? { bpm: [], timeMs: [] },
    form: formFiguresOf(run, detail),
    effortsSec: effortsOf(run, curve),
    effortBasis: curve?.basis ?? null,
    signature: signatureOf(detail.track, run),
  };
}

/** Every kind has been read, and the summary is of this version. */
export const isSummarised = (record: SummaryRecord | undefined): boolean =>
  record !== undefined && record.summary !== null && record.state !== 'due';
