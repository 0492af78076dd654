import type { Effort } from '../../../interfaces/bests';
import type { RememberedRun, RunEntry } from '../../../interfaces/entries';
import type { EntriesLog, Readings, RunLog } from '../../../interfaces/pipeline';
import type { Run } from '../../../interfaces/run';
import type { SummaryRecord, SummaryRecords } from '../../../interfaces/summary';
import { DAY_MS } from '../../basics/calendar/days';
import { effortsOfRun, fastestRuns } from '../../manyRuns/bests/rankings';
import { isSummarised } from '../../oneRun/summary/summarise';
import type { SyncState } from '../../storage/cache/syncState';
import { ARRIVAL, arrivalRows, isNews } from '../arrivals/arrivalStates';

/** How long a new phone waits for its history. */
const LONGEST_HOLD_MS = 3 * DAY_MS;

export interface Judging {
  readonly runs: RunLog;
  readonly entries: EntriesLog;
  readonly readings: Readings;
  readonly remembered: readonly RememberedRun[];
  readonly syncState: SyncState;
  readonly nowMs: number;
}

export interface Verdict {
  /** Longest first. */
  readonly bests: readonly Effort[];
  /** They keep the runs from being judged again. */
  readonly runEntries: readonly RunEntry[];
}

const hasCurve = (record: SummaryRecord | undefined) => Boolean(record?.summary?.effortBasis);

/** A curve from samples needs no track, which is read only in the foreground. */
function isTimed({ id }: Run, { records, failures }: Readings): boolean {
  return isSummarised(records.get(id)) || hasCurve(records.get(id)) || failures.has(id);
}

const mayGainCurve = (record: SummaryRecord | undefined) => !hasCurve(record) && record?.lackingAtMs !== null;

/** On a new phone, the entries name runs that have not arrived yet, or whose samples have not. */
function awaitsHistory({ runs, entries, readings, remembered, syncState, nowMs }: Judging): boolean {
  if (!syncState.isRestored || nowMs >= syncState.firstSyncMs + LONGEST_HOLD_MS) return false;
  if (runs.visible.some(({ id }) => mayGainCurve(readings.records.get(id)))) return true;
  const deletedIds = new Set(remembered.filter(({ deletedAtMs }) => deletedAtMs !== null).map(({ id }) => id));
  return [...entries.byRun('arrival').keys()].some((id) => !runs.countedFor(id) && !deletedIds.has(id));
}

function awaitingRuns({ runs, entries }: Judging): Run[] {
  const found = new Set<Run>();
  entries.byRun('arrival').forEach((state, runId) => {
    const run = state === ARRIVAL.done ? null : runs.countedFor(runId);
    if (run) found.add(run);
  });
  return [...found];
}

/** Faster than that of every other run, locked ones too, with an earlier one to beat. */
function isNewBest({ run, distance, durationSec }: Effort, eligible: readonly Run[], records: SummaryRecords): boolean {
  const [best, ...others] = fastestRuns(distance, eligible, records);
  if (best !== run || !others.some(({ startMs }) => startMs < run.startMs)) return false;
  const runnerUpSec = records.get(others[0].id)?.summary?.effortsSec[distance] ?? 0;
  return Math.round(runnerUpSec) > Math.round(durationSec);
}

function judge(run: Run, eligible: readonly Run[], { runs, entries, readings: { records }, nowMs }: Judging) {
  const states = runs.recordingsOf(run).map(({ id }) => entries.byRun('arrival').get(id));
  const record = records.get(run.id);
  const mayHoldBest = isNews(run, nowMs) && runs.isVisible(run) && !run.correction && eligible.includes(run);
  if (!record || !mayHoldBest || states.includes(ARRIVAL.done)) return { bests: [], state: ARRIVAL.done };

  const efforts = hasCurve(record) || states.includes(ARRIVAL.new) ? effortsOfRun(run, record.summary) : [];
  const bests = efforts.filter((effort) => isNewBest(effort, eligible, records));
  return { bests, state: bests.length === 0 && !hasCurve(record) ? ARRIVAL.lacksCurve : ARRIVAL.done };
}

/** The last step: it finds the new bests among the runs that have arrived. It waits while the true bests are unknown. */
export function judgeArrivals(judging: Judging): Verdict {
  const { runs, readings } = judging;
  const awaiting = awaitingRuns(judging);
  const isReady = awaiting.length > 0 && runs.visible.every((run) => isTimed(run, readings));
  if (!isReady || awaitsHistory(judging)) return { bests: [], runEntries: [] };

  const eligible = runs.counted.filter((run) => !runs.isSetAside(run));
  const verdicts = awaiting.map((run) => ({ run, ...judge(run, eligible, judging) }));
  return {
    bests: verdicts.flatMap(({ bests }) => bests).sort((a, b) => b.distanceM - a.distanceM),
    runEntries: verdicts.flatMap(({ run, state }) => arrivalRows(runs.recordingsOf(run), state)),
  };
}
