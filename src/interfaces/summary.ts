import type { Part } from './corrections';
import type { CurveBasis } from './curve';
import type { ReadState } from './details';
import type { SteadyMinutes } from './fitness';
import type { SessionSummary } from './laps';
import type { TimeByBpm } from './samples';

export interface FormFigures {
  readonly cadenceSpm: number | null;
  readonly strideLengthM: number | null;
  readonly groundContactMs: number | null;
  readonly powerW: number | null;
}

export type BestDistance = '1k' | 'mile' | '5k' | '10k' | 'half' | 'full';

/** A run's fastest time over each distance that it covers. */
export type EffortsSec = Partial<Record<BestDistance, number>>;

export interface RunEfforts {
  readonly effortsSec: EffortsSec;
  /** Those that are not timed from distance samples all the way. */
  readonly estimatedEfforts: readonly BestDistance[];
  /** Those whose clock runs through a pause. */
  readonly pausedEfforts: readonly BestDistance[];
  /** Their times on the level, where the run has hills or the effort is downhill. */
  readonly levelEffortsSec: EffortsSec;
  /** Those that drop over 10 m per km. */
  readonly downhillEfforts: readonly BestDistance[];
  /** It was not run on foot, and so has none. */
  readonly beatsWorldBest: boolean;
}

/** Fifty points spread evenly along a track, in whole metres from the first. */
export interface Signature {
  readonly latitude: number;
  readonly longitude: number;
  readonly eastM: readonly number[];
  readonly southM: readonly number[];
  /** About how far the runner had gone when the track began. */
  readonly lateM: number;
  /** The distance of the run over that track, and never a typed one. */
  readonly lengthM: number;
}

/** What of a summary changes the list of runs. It is loaded before the first screen, and outlasts its version. */
export interface SummaryHead {
  readonly part: Part | null;
  /** The workout's own heart rate is a few stray readings, whatever its statistic says. */
  readonly hasStrayHr: boolean;
}

/** All that the tabs need of a run's samples. */
export interface Summary extends SummaryHead, RunEfforts {
  readonly avgHr: number | null;
  readonly timeByBpm: TimeByBpm;
  /** The time by bpm is from minutes or longer samples. */
  readonly isHrEstimate: boolean;
  /** Null without a curve of distance, or of heart rate. */
  readonly steady: SteadyMinutes | null;
  readonly form: FormFigures;
  /** What jumps have added to the run's distance. */
  readonly lostM: number;
  /** Null without a usable curve, when only the whole run can be an effort. */
  readonly effortBasis: CurveBasis | null;
  /** As the track shows them. The workout's own climb stands above this. */
  readonly climbM: number | null;
  readonly levelDistanceM: number | null;
  /** Null unless it is an interval session. */
  readonly session: SessionSummary | null;
  /** Of the track before any correction, so that correcting one run moves no other. */
  readonly signature: Signature | null;
  /** Of the track as corrected. Null where that is the same. */
  readonly trimmedSignature: Signature | null;
}

/** A run's summary, and what the pass still has to do for that run. */
export interface SummaryRecord {
  /** Null when it is of another version, or damaged. */
  readonly summary: Summary | null;
  /** Null where it changes nothing. */
  readonly head: SummaryHead | null;
  /** Of the recording's fields and the corrections that went into the summary. */
  readonly runFingerprint: number;
  /** The least finished state among the run's kinds of detail. */
  readonly state: ReadState;
  /** When it was last read and found without samples or track. Null if it lacks neither. */
  readonly lackingAtMs: number | null;
}

export type SummaryRecords = ReadonlyMap<string, SummaryRecord>;
