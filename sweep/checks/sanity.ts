import { sum } from 'ramda';
import { effortsOfRun } from '../../src/modules/manyRuns/bests/rankings';
import type { RootStore } from '../../src/stores/RootStore';
import { nameOf, type Fail } from '../scene';
import type { Sentences } from '../sentences';

// No figure is NaN, negative or over its whole. No sentence has a broken plural, a zero gap or a rank above its count.

const MAY_BE_NEGATIVE = ['aheadSec', 'changeSecPerKm'];

export function checkNumbers(shown: unknown, fail: Fail): void {
  JSON.stringify(shown, (key, value: unknown) => {
    const isBad =
      typeof value === 'number' && (!Number.isFinite(value) || (value < 0 && !MAY_BE_NEGATIVE.includes(key)));
    if (isBad) fail(`${key} is ${value}`);
    return value;
  });
}

function expectWithin(fail: Fail, what: string, part: number | null | undefined, whole: number): void {
  if ((part ?? 0) > whole + 0.01) fail(`${what} is ${part}, of ${whole}`);
}

export function checkWholes({ review, runs, habits, paceHeart }: RootStore, fail: Fail): void {
  for (const year of review.years) {
    const { totals, longest, biggestMonth, biggestWeek } = review.of(year);
    expectWithin(fail, `the longest run of ${year}`, longest?.distanceM, totals.distanceM);
    expectWithin(fail, `the biggest month of ${year}`, biggestMonth?.distanceM, totals.distanceM);
    expectWithin(fail, `the biggest week of ${year}`, biggestWeek?.distanceM, totals.distanceM);
  }
  expectWithin(fail, 'the streak', habits.frequency.streakWeeks, habits.frequency.longestStreakWeeks);
  expectWithin(fail, 'the runs in zones', paceHeart.zoneTime.coveredRuns, paceHeart.zoneTime.runs);
  for (const run of runs.visible) {
    const elapsedSec = Math.max(run.durationSec, (run.endMs - run.startMs) / 1000);
    // A run that is up to 2 % short is scaled up.
    for (const { distance, durationSec, isOfficial } of effortsOfRun(run))
      if (!isOfficial) expectWithin(fail, `the ${distance} of ${nameOf(run)}`, durationSec, elapsedSec * 1.021);
    expectWithin(
      fail,
      `the time in zones of ${nameOf(run)}`,
      sum(run.summary?.timeByBpm.timeMs ?? []) / 1000,
      elapsedSec,
    );
    expectWithin(fail, `what jumps added to ${nameOf(run)}`, run.summary?.lostM, run.distanceM);
  }
}

const BROKEN: Readonly<Record<string, RegExp>> = {
  'a missing value': /NaN|undefined|null|Infinity|[{}]/,
  'a broken plural':
    /(?<![\d.,:])1 (\w+ )?(runs|days|weeks|months|reps)\b|(?<![\d.,:+])([02-9]|\d\d+) (run|day|week|month|rep)\b/i,
  'a zero gap':
    /(?<![\d.,:])0([.:]0+)? ?(%|[\w/]+) (ahead|behind|faster|slower|higher|lower|longer|shorter|more|less|above|below)|(Up|Down|by) 0 ?[%s]/,
};

export function checkSentences(sentences: Sentences, fail: Fail): void {
  for (const [place, text] of sentences) {
    for (const [fault, pattern] of Object.entries(BROKEN))
      if (pattern.test(text)) fail(`${place} has ${fault}: "${text}"`);
    const [, rank, count] =
      /(\d+)(?:st|nd|rd|th) fastest.*? of (?:your latest )?(\d+)/.exec(text.replace(/,/g, '')) ?? [];
    if (Number(rank) > Number(count)) fail(`${place} has a rank above its count: "${text}"`);
  }
}
