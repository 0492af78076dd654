import type { Effort } from '../../../interfaces/bests';
import type { RunEntry } from '../../../interfaces/entries';
import type { Readings } from '../../../interfaces/pipeline';
import type { Run } from '../../../interfaces/run';
import type { SummaryRecord } from '../../../interfaces/summary';
import { effortsOfRun } from '../../manyRuns/bests/rankings';
import { isSummarised } from '../../oneRun/summary/summarise';
import { ARRIVAL, isNews } from '../arrivals/arrivalStates';
import { awaitsHolder, holderChanges, type Judging, type TimedRun } from './holders';

export interface Verdict {
  /** Longest first. */
  readonly bests: readonly Effort[];
  /** They keep the runs from being judged again. */
  readonly runEntries: readonly RunEntry[];
}

/** A curve from samples needs no track, which is read only in the foreground. */
function isTimed({ id }: Run, readings: Readings, record: SummaryRecord | undefined): boolean {
  return isSummarised(record) || Boolean(record?.summary?.effortBasis) || readings.isGivenUp(id);
}

/** Every summarised run that may hold a best, locked ones too. */
function timedRuns({ runs, entries, readings: { records } }: Judging): TimedRun[] {
  const leftOut = entries.byRun('leftOut');
  const timed: TimedRun[] = [];
  for (const run of runs.counted) {
    const summary = records.get(run.id)?.summary;
    if (summary && !leftOut.get(run.id)) timed.push({ run, summary });
  }
  return timed;
}

function awaitingRuns({ runs, entries }: Judging): Run[] {
  const found = new Set<Run>();
  entries.byRun('arrival').forEach((state, runId) => {
    const run = state === ARRIVAL.done ? null : runs.countedFor(runId);
    if (run) found.add(run);
  });
  return [...found];
}

/** Faster than every other in whole seconds, with an earlier one to beat. */
function isNewBest({ run, distance, durationSec }: Effort, timed: readonly TimedRun[]): boolean {
  let hasEarlier = false;
  for (const other of timed) {
    const otherSec = other.summary.effortsSec[distance];
    if (otherSec === undefined || other.run === run) continue;
    if (Math.round(otherSec) <= Math.round(durationSec)) return false;
    hasEarlier ||= other.run.startMs < run.startMs;
  }
  return hasEarlier;
}

function judge(run: Run, timed: readonly TimedRun[], { runs, entries, readings, times }: Judging) {
  const states = runs.recordingsOf(run).map(({ id }) => entries.byRun('arrival').get(id));
  const record = readings.records.get(run.id);
  const mayHoldBest =
    !states.includes(ARRIVAL.done) && isNews(run, times.nowMs) && runs.isVisible(run) && !runs.entryOf('leftOut', run);
  if (!mayHoldBest || !record) return { bests: [], state: ARRIVAL.done };

  const hasCurve = Boolean(record.summary?.effortBasis);
  const efforts = hasCurve || states.includes(ARRIVAL.new) ? effortsOfRun(run, record.summary) : [];
  const bests = efforts.filter((effort) => isNewBest(effort, timed));
  const mayImprove = bests.length === 0 && !hasCurve && record.nextReadMs !== null;
  return { bests, state: mayImprove ? ARRIVAL.lacksCurve : ARRIVAL.done };
}

/** The last step: it finds the new bests among the runs that have arrived. It waits while the true bests are unknown. */
export function judgeArrivals(judging: Judging): Verdict {
  const { runs, entries, readings } = judging;
  const { records } = readings;
  const isReady = runs.visible.length > 0 && runs.visible.every((run) => isTimed(run, readings, records.get(run.id)));
  if (!isReady || awaitsHolder(judging)) return { bests: [], runEntries: [] };

  const timed = timedRuns(judging);
  const bests: Effort[] = [];
  const runEntries = holderChanges(timed, judging);
  for (const run of awaitingRuns(judging)) {
    const verdict = judge(run, timed, judging);
    const rows = runs.entriesFor('arrival', run, verdict.state);
    bests.push(...verdict.bests);
    runEntries.push(...rows.filter(({ runId, value }) => entries.byRun('arrival').get(runId) !== value));
  }
  return { bests: bests.sort((a, b) => b.distanceM - a.distanceM), runEntries };
}
