import type { Correction } from '../../../interfaces/corrections';
import type { StoredDetail } from '../../../interfaces/details';
import type { Recording } from '../../../interfaces/recording';
import type { Summary, SummaryHead, SummaryRecord } from '../../../interfaces/summary';
import { effortsOf } from '../efforts/efforts';
import { hasHeartRate } from '../heartRate/heartRate';
import { steadyMinutesOf } from '../heartRate/steadyMinutes';
import { lapsOf } from '../laps/laps';
import { sessionOf, summariseSession } from '../laps/session';
import { signatureOf } from '../tracks/signature';
import { analyse } from './analyse';
import { formFiguresOf } from './form';

/** Raise it whenever `summarise` gives another answer. Older summaries are then made again from the stored detail. */
export const SUMMARY_VERSION = 8;

/** A statistic can come from a few stray readings, which only all the samples show. */
const hasOnlyStrays = ({ records, heartRate }: StoredDetail, recording: Recording) =>
  Boolean(records.heartRate?.isOwn) && !hasHeartRate(heartRate, recording);

export function summarise(recording: Recording, correction: Correction, stored: StoredDetail): Summary {
  const analysis = analyse(recording, correction, stored);
  const { run, detail, heartRate, curve, lostM, hills, part, uncorrected, unscaled } = analysis;
  const session = sessionOf(analysis, lapsOf(analysis));
  return {
    part,
    hasStrayHr: heartRate.avgHr === null && hasOnlyStrays(stored, recording),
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
    signature: signatureOf(uncorrected),
    trimmedSignature: unscaled === uncorrected ? null : signatureOf(unscaled),
  };
}

export const headOf = ({ part, hasStrayHr }: SummaryHead): SummaryHead | null =>
  part || hasStrayHr ? { part, hasStrayHr } : null;

/** Every kind has been read, and the summary is of this version. */
export const isSummarised = (record: SummaryRecord | undefined): boolean =>
  record !== undefined && record.summary !== null && record.state !== 'due';
