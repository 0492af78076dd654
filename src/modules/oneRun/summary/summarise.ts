import type { RunAnalysis } from '../../../interfaces/curve';
import type { Summary, SummaryRecord } from '../../../interfaces/summary';
import { effortsOf } from '../efforts/efforts';
import { steadyMinutesOf } from '../heartRate/steadyMinutes';
import { lapsOf } from '../laps/laps';
import { sessionOf, summariseSession } from '../laps/session';
import { signatureOf } from '../tracks/signature';
import { formFiguresOf } from './form';

/** Raise it whenever `summarise` gives another answer. Older summaries are then made again from the stored detail. */
export const SUMMARY_VERSION = 6;

export function summarise(analysis: RunAnalysis): Summary {
  const { run, detail, heartRate, curve, lostM, hills } = analysis;
  const session = sessionOf(analysis, lapsOf(analysis));
  return {
    avgHr: heartRate.avgHr,
    timeByBpm: heartRate.course?.timeByBpm ?? { bpm: [], timeMs: [] },
    isHrEstimate: heartRate.course?.isEstimate ?? false,
    steady: steadyMinutesOf(analysis),
    form: formFiguresOf(run, detail),
    lostM,
    ...effortsOf(analysis),
    effortBasis: typeof curve === 'string' ? null : curve.basis,
    climbM: hills?.climbM ?? null,
    levelDistanceM: hills?.level?.distanceM.at(-1) ?? null,
    session: session && summariseSession(session),
    signature: signatureOf(detail.track, run),
  };
}

/** Every kind has been read, and the summary is of this version. */
export const isSummarised = (record: SummaryRecord | undefined): boolean =>
  record !== undefined && record.summary !== null && record.state !== 'due';
