import { equals, sortBy } from 'ramda';
import type { PeerComparison } from '../../../interfaces/comparison';
import type { Run } from '../../../interfaces/run';
import { addDays } from '../../basics/calendar/days';
import { medianInPlace } from '../../basics/maths/median';
import { fairPaceOf, isGradeAdjusted } from '../../oneRun/hills/fairPace';
import { MIN_RUNS_PER_WINDOW } from '../../oneRun/workout/limits';
import { runsWithin } from '../volume/totals';

const PEER_DAYS = 90;
const PEER_LENGTH_TOLERANCE = 0.2;
/** A heart rate that differs by less says nothing of the intensity. */
const MIN_INTENSITY_BPM = 8;
const MOST_ALIKE = 3;

/** The runs of the 90 days before. */
export const runsBefore = (run: Run, newestFirst: readonly Run[]): Run[] =>
  runsWithin(newestFirst, { from: addDays(run.day, -PEER_DAYS), to: run.day }).filter(
    (other) => other.startMs < run.startMs,
  );

function alikeAmong(runs: readonly Run[], run: Run): Run[] {
  const isAsLong = (other: Run) => Math.abs(other.distanceM - run.distanceM) <= run.distanceM * PEER_LENGTH_TOLERANCE;
  return runs.filter((other) => other.id !== run.id && isAsLong(other) && equals(other.kinds, run.kinds));
}

function typicalOf(runs: readonly Run[], valueOf: (run: Run) => number | null): number | null {
  const values = runs.flatMap((run) => valueOf(run) ?? []);
  return values.length < MIN_RUNS_PER_WINDOW ? null : medianInPlace(values);
}

/** The heart rate accounts for a pace if it moved the same way, by at least half as large a share. */
function intensityOf(fasterShare: number, higherBpm: number, typicalBpm: number): PeerComparison['intensity'] {
  if (Math.abs(higherBpm) < MIN_INTENSITY_BPM || fasterShare * higherBpm < 0) return null;
  if (Math.abs(higherBpm / typicalBpm) < Math.abs(fasterShare) / 2) return null;
  return higherBpm < 0 ? 'easy' : 'hard';
}

/** Null with too few peers, and for a session, whose whole pace mostly tells how it recovered. */
export function compareWithPeers(run: Run, paced: readonly Run[]): PeerComparison | null {
  const peers = alikeAmong(runsBefore(run, paced), run);
  const [pace, typicalPace] = [fairPaceOf(run), typicalOf(peers, fairPaceOf)];
  if (pace === null || typicalPace === null || run.kinds.includes('intervals')) return null;
  const compared = { gainSecPerKm: typicalPace - pace, isGradeAdjusted: isGradeAdjusted(run) };
  const [bpm, typicalBpm] = [run.avgHr, typicalOf(peers, ({ avgHr }) => avgHr)];
  if (bpm === null || typicalBpm === null) return { ...compared, higherBpm: null, intensity: null };
  const higherBpm = bpm - typicalBpm;
  return { ...compared, higherBpm, intensity: intensityOf(compared.gainSecPerKm / typicalPace, higherBpm, typicalBpm) };
}

/** Of its kind and length, those nearest in time. Newest first. */
export function mostAlike(run: Run, paced: readonly Run[]): Run[] {
  const nearest = sortBy((other) => Math.abs(other.startMs - run.startMs), alikeAmong(paced, run));
  return nearest.slice(0, MOST_ALIKE).sort((a, b) => b.startMs - a.startMs);
}
