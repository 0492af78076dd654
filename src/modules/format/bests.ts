import { partition } from 'ramda';
import type { Effort, NewBest, NoBestReason, Performance } from '../../interfaces/bests';
import type { Coverage } from '../../interfaces/coverage';
import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import type { BestDistance } from '../../interfaces/summary';
import type { Trend } from '../../interfaces/trends';
import { isWhole, latestOf, soFar } from './coverage';
import { formatLongMonth } from './dates';
import { formatClock, formatRoundDistance, inWords, paceMeasure, type Measure } from './measures';
import { ESTIMATE_SIGN } from './runDetail';
import { secPerKmOf } from './units';
import { dotted, formatList, sentences, t } from './words';

/** Race distances keep their names in miles too. */
export const distanceTitle = (distance: BestDistance): string =>
  ({
    '1k': t('1 km'),
    mile: t('Mile'),
    '5k': t('5 km'),
    '10k': t('10 km'),
    half: t('Half marathon'),
    full: t('Marathon'),
  })[distance];

/** As within a sentence. */
export const distanceName = (distance: BestDistance): string =>
  ({
    '1k': t('1 km'),
    mile: t('mile'),
    '5k': t('5 km'),
    '10k': t('10 km'),
    half: t('half marathon'),
    full: t('marathon'),
  })[distance];

export const ordinal = (rank: number): string =>
  t('{rank, selectordinal, one {#st} two {#nd} few {#rd} other {#th}}', { rank });

/** The place, and among what. */
export function formatRank(rank: number, of: number, coverage: Coverage): string {
  const [latest, place] = [coverage.latestRuns, ordinal(rank)];
  if (of === 1)
    return soFar(
      latest === null ? t('The only one timed') : t('The only one of your latest {latest}', { latest }),
      coverage,
    );
  if (rank === 1)
    return soFar(
      latest === null ? t('Fastest of {of, number}', { of }) : t('Fastest of your latest {latest}', { latest }),
      coverage,
    );
  return soFar(
    latest === null
      ? t('{place} fastest of {of, number}', { place, of })
      : t('{place} fastest of your latest {latest}', { place, latest }),
    coverage,
  );
}

/** What a time is from, unless that is distance samples all the way. */
function formatSource({ run, isEstimate, isOfficial, basis }: Performance): string | null {
  if (isOfficial) return t('Official');
  if (run.recording.userEntered) return t('Typed in');
  if (!isEstimate) return null;
  if (basis === null) return t('From the run’s total');
  return basis === 'track' ? t('From GPS') : t('Estimated');
}

const isGuess = ({ run, isEstimate, isOfficial }: Performance) =>
  isEstimate && !isOfficial && !run.recording.userEntered;

/** The source of several estimates in a list, which says it once and gives their times a sign. */
export function sharedSource(efforts: readonly Performance[]): string | null {
  const sources = efforts.filter(isGuess).map(formatSource);
  return sources.find((source, index) => sources.indexOf(source) < index) ?? null;
}

export function formatSharedSource(efforts: readonly Performance[]): string | null {
  const source = sharedSource(efforts);
  return source && `${ESTIMATE_SIGN} ${source}`;
}

export const effortMeasure = (effort: Performance, saidOnce: string | null): Measure => [
  {
    value:
      (saidOnce !== null && formatSource(effort) === saidOnce ? ESTIMATE_SIGN : '') + formatClock(effort.durationSec),
  },
];

/** Why an effort may be less exact, or slower, than it looks. */
export function effortMarks(effort: Performance, saidOnce: string | null = null): string {
  const { run, hasPause, isOfficial, isDownhill } = effort;
  const source = formatSource(effort);
  if (isOfficial || run.recording.userEntered) return dotted(source);
  return dotted(
    run.isIndoor && t('Treadmill'),
    isDownhill && t('Downhill'),
    source !== saidOnce && source,
    hasPause && t('With stops'),
  );
}

const listTimes = (efforts: readonly Effort[]) =>
  formatList(
    efforts.map(({ distance, durationSec }) =>
      t('{distance} in {time}', { distance: distanceName(distance), time: formatClock(durationSec) }),
    ),
  );

/** "New 5 km best: 23:41.", and what it is the best of. */
export function formatNewBest(best: NewBest, { latestRuns: latest }: Coverage): string {
  const [distance, time] = [distanceName(best.distance), formatClock(best.durationSec)];
  const where = best.run.isIndoor ? 'treadmill' : best.isOutdoorsOnly ? 'outdoors' : 'anywhere';
  return latest === null
    ? t(
        '{where, select, treadmill {New {distance} best, on the treadmill} outdoors {New outdoor {distance} best} other {New {distance} best}}: {time}.',
        { where, distance, time },
      )
    : t(
        '{where, select, treadmill {Best {distance} of your latest {latest} runs, on the treadmill} outdoors {Best outdoor {distance} of your latest {latest} runs} other {Best {distance} of your latest {latest} runs}}: {time}.',
        { where, distance, latest, time },
      );
}

export function formatNewBests([longest, ...others]: readonly NewBest[], coverage: Coverage): string {
  const [own, elsewhere] = partition(({ run }) => run.id === longest.run.id, others);
  const runs = new Set(elsewhere.map(({ run }) => run.id)).size;
  return sentences(
    formatNewBest(longest, coverage),
    own.length > 0 && t('Also {times}.', { times: listTimes(own) }),
    runs > 0 &&
      t('{runs, plural, one {In another run} other {In other runs}}: {times}.', { runs, times: listTimes(elsewhere) }),
  );
}

export function formatHeldBests(held: readonly BestDistance[], coverage: Coverage): string {
  const [latest, distances] = [coverage.latestRuns, formatList(held.map(distanceName))];
  return soFar(
    latest === null
      ? t('Best {distances}', { distances })
      : t('Best {distances} of your latest {latest}', { distances, latest }),
    coverage,
  );
}

export const formatNoBest = (reason: NoBestReason, coverage: Coverage): string =>
  ({
    pending: t('None so far'),
    doubtful: t('Only in a run that looks too fast'),
    leftOut: t('Left out of bests'),
    noSamples: t('No distance samples to time'),
    noRun: t('No run this long can be timed'),
    locked: t('Runs this long are locked'),
    notCounted: t('No run is counted'),
    notInLatest: t('None in your latest {latest} runs', { latest: latestOf(coverage) }),
    notRun: t('Not run yet'),
  })[reason];

/** "4:36/km, over 10 km". */
export const untimedMeasure = (run: Run, units: Units): Measure =>
  inWords(paceMeasure(secPerKmOf(run), units), (pace) =>
    t('{pace}, over {distance}', { pace, distance: formatRoundDistance(run.distanceM, units) }),
  );

/** How the best has fallen. Null where the first is not known. */
export function formatProgress({ points }: Trend, efforts: number, coverage: Coverage): string | null {
  if (!isWhole(coverage)) return null;
  if (points.length === 1) return efforts === 1 ? t('The only one timed') : t('Your first timed one still stands');
  const gainSec = Math.round(points[0].value) - Math.round(points[points.length - 1].value);
  return t('{gain} faster than in {month}', { gain: formatClock(gainSec), month: formatLongMonth(points[0].day) });
}
