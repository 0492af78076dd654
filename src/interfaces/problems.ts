import type { PurchaseOutcome } from './purchases';
import type { Route } from './routes';
import type { Units } from './settings';

/** Why something was not saved. The screen puts it into words. */
export type Problem =
  | {
      readonly cause:
        | 'notSaved'
        | 'notifyFailed'
        | 'noName'
        | 'noDate'
        | 'noDistance'
        | 'notANumber'
        | 'negative'
        | 'zeroLimit'
        | 'smallGoal'
        | 'notATime'
        | 'tooLittleLeft'
        | 'impossiblePace'
        | 'needsBoth'
        | 'pastDay'
        | 'farDay'
        | 'beatsWorldBest';
    }
  | { readonly cause: 'endsBeforeStart' }
  | { readonly cause: 'pastTheEnd'; readonly endSec: number }
  | { readonly cause: 'farFromRun'; readonly distanceM: number; readonly units: Units }
  | { readonly cause: 'farFromTime'; readonly durationSec: number }
  | { readonly cause: 'raceDistance'; readonly leastM: number; readonly mostM: number }
  | { readonly cause: 'tooLong'; readonly most: number }
  | { readonly cause: 'tooFar'; readonly most: number; readonly units: Units }
  | { readonly cause: 'ambiguous'; readonly typed: string; readonly whole: number | null; readonly decimal: number }
  | { readonly cause: 'bpmRange'; readonly least: number; readonly most: number }
  | { readonly cause: 'zoneRange'; readonly zone: number; readonly least: number; readonly most: number }
  | { readonly cause: 'zoneOrder'; readonly zone: number; readonly belowBpm: number }
  | { readonly cause: 'nameTaken'; readonly name: string; readonly holder: Route | null };

/** Resolves to null once the change is saved. */
export type Saving = Promise<Problem | null>;

export type Parsed<Value> =
  { readonly value: Value; readonly error?: undefined } | { readonly value?: undefined; readonly error: Problem };

/** What a passing notice tells of. */
export type News =
  | Problem
  | { readonly cause: 'purchase'; readonly outcome: PurchaseOutcome }
  | { readonly cause: 'runLocked'; readonly freeRuns: number }
  | { readonly cause: 'runHidden' | 'runDeleted' | 'runUnmeasured' | 'routeDeleted' | 'routeEmpty' | 'notifyBlocked' };
