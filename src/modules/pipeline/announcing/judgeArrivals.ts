import type { NewBest } from '../../../interfaces/bests';
import type { RememberedRun, RunEntry } from '../../../interfaces/entries';
import type { EntriesLog, Readings, RecordingLog, RunLog } from '../../../interfaces/pipeline';
import type { Run } from '../../../interfaces/run';
import type { SummaryRecord } from '../../../interfaces/summary';
import { DAY_MS } from '../../basics/calendar/days';
import { newBestsOf } from '../../manyRuns/bests/newBests';
import { mayEnter, onlyFor } from '../../manyRuns/counting/standing';
import { NO_CORRECTION } from '../../oneRun/corrections/kinds';
import { isSummarised } from '../../oneRun/summary/summarise';
import type { SyncState } from '../../storage/cache/syncState';
import { ARRIVAL, arrivalRows, isNews } from '../arrivals/arrivalStates';

/** How long a new phone waits for its history. */
const LONGEST_HOLD_MS = 3 * DAY_MS;

export interface Judging {
  readonly recordings: RecordingLog;
  readonly runs: RunLog;
  readonly entries: EntriesLog;
  readonly readings: Readings;
  readonly remembered: readonly RememberedRun[];
  readonly syncState: SyncState;
  readonly nowMs: number;
}

export interface Judgement {
  /** Longest first. */
  readonly bests: readonly NewBest[];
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
function awaitsHistory({ recordings, runs, entries, readings, remembered, syncState, nowMs }: Judging): boolean {
  if (!syncState.isRestored || nowMs >= syncState.firstSyncMs + LONGEST_HOLD_MS) return false;
  if (runs.visible.some(({ id }) => mayGainCurve(readings.records.get(id)))) return true;
  const deletedIds = new Set(remembered.filter(({ deletedAtMs }) => deletedAtMs !== null).map(({ id }) => id));
  return [...entries.byRun('arrival').keys()].some((id) => !recordings.winnerFor(id) && !deletedIds.has(id));
}

function awaitingRuns({ runs, entries }: Judging): Run[] {
  const found = new Set<Run>();
  entries.byRun('arrival').forEach((state, runId) => {
    const run = state === ARRIVAL.done ? null : runs.find(runId);
    if (run) found.add(run);
  });
  return [...found];
}

function judge(run: Run, { recordings, runs, entries, readings: { records }, nowMs }: Judging) {
  const states = recordings.recordingsOf(run).map(({ id }) => entries.byRun('arrival').get(id));
  const record = records.get(run.id);
  const isCorrected = run.correction !== NO_CORRECTION || run.official !== null;
  const mayHoldBest = isNews(run.recording, nowMs) && runs.isVisible(run) && !isCorrected && mayEnter(run, 'records');
  if (!record || !mayHoldBest || states.includes(ARRIVAL.done)) return { bests: [], state: ARRIVAL.done };
  const bests = hasCurve(record) || states.includes(ARRIVAL.new) ? newBestsOf(run, onlyFor('records', runs.all)) : [];
  return { bests, state: bests.length === 0 && !hasCurve(record) ? ARRIVAL.lacksCurve : ARRIVAL.done };
}

/** The last step: it finds the new bests among the runs that have arrived. It waits while the true bests are unknown. */
export function judgeArrivals(judging: Judging): Judgement {
  const { recordings, runs, readings } = judging;
  const awaiting = awaitingRuns(judging);
  const isReady = awaiting.length > 0 && runs.visible.every((run) => isTimed(run, readings));
  if (!isReady || awaitsHistory(judging)) return { bests: [], runEntries: [] };

  const verdicts = awaiting.map((run) => ({ run, ...judge(run, judging) }));
  return {
    bests: verdicts.flatMap(({ bests }) => bests).sort((a, b) => b.distanceM - a.distanceM),
    runEntries: verdicts.flatMap(({ run, state }) => arrivalRows(recordings.recordingsOf(run), state)),
  };
}
