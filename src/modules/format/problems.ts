import type { News, Problem } from '../../interfaces/problems';
import { formatClock, formatDistance, formatRoundDistance } from './measures';
import { formatPurchase } from './messages';
import { formatNumber, formatShortNumber } from './numbers';
import { t } from './words';

export function formatProblem(problem: Problem): string {
  switch (problem.cause) {
    case 'notSaved':
      return t('This couldn’t be saved. Check that the phone has free space, and try again.');
    case 'notifyFailed':
      return t('The phone didn’t answer the request to notify. Try again.');
    case 'noName':
      return t('Enter a name.');
    case 'noDate':
      return t('Choose a date.');
    case 'noDistance':
      return t('Enter a distance.');
    case 'notANumber':
      return t('Enter a number, such as 12 or {example}.', { example: formatNumber(12.5, 1) });
    case 'negative':
      return t('A distance can’t be negative.');
    case 'zeroLimit':
      return t('Enter a limit above zero, or leave it empty.');
    case 'smallGoal':
      return t('Enter a distance of 1 or more.');
    case 'notATime':
      return t('Enter a time, such as 45:00 or 1:05:30.');
    case 'tooLittleLeft':
      return t('A run needs at least 200 m and a minute.');
    case 'impossiblePace':
      return t('Nobody runs at that pace. Check the distance and the time.');
    case 'needsBoth':
      return t('Enter both the official distance and the time.');
    case 'pastDay':
      return t('That day has passed. Choose today or later.');
    case 'farDay':
      return t('Choose a day within the next two years.');
    case 'beatsWorldBest':
      return t('That would beat the world’s best for this distance.');
    case 'raceDistance':
      return t('Enter a distance from {least} to {most}.', {
        least: formatRoundDistance(problem.leastM, 'km'),
        most: formatRoundDistance(problem.mostM, 'km'),
      });
    case 'endsBeforeStart':
      return t('The end must come after the start.');
    case 'pastTheEnd':
      return t('The run ends at {time}.', { time: formatClock(problem.endSec) });
    case 'farFromRun':
      return t('That is far from the run’s {distance}.', {
        distance: formatDistance(problem.distanceM, problem.units),
      });
    case 'farFromTime':
      return t('That is far from the run’s time of {time}.', { time: formatClock(problem.durationSec) });
    case 'tooLong':
      return t('Use at most {most, number} characters.', { most: problem.most });
    case 'tooFar':
      return t('Enter at most {most, number} {units}.', { most: problem.most, units: problem.units });
    case 'ambiguous': {
      const [{ typed, whole }, decimal] = [problem, formatShortNumber(problem.decimal, 2)];
      return whole === null
        ? t('“{typed}” can be read in two ways. Type {decimal}.', { typed, decimal })
        : t('“{typed}” can be read in two ways. Type {whole}, or {decimal}.', { typed, whole, decimal });
    }
    case 'bpmRange':
      return t('Enter a whole number in the range {least}–{most}.', { least: problem.least, most: problem.most });
    case 'zoneRange':
      return t('Z{zone} needs a whole number in the range {least}–{most}.', {
        zone: problem.zone,
        least: problem.least,
        most: problem.most,
      });
    case 'zoneOrder':
      return t('Z{zone} must start above Z{below}, which starts at {bpm}.', {
        zone: problem.zone,
        below: problem.zone - 1,
        bpm: problem.belowBpm,
      });
    case 'nameTaken':
      return problem.holder
        ? t('Another route has the name “{name}”. Choose a new one, or merge the two.', { name: problem.name })
        : t('“{name}” is kept for the route with that number.', { name: problem.name });
  }
}

export function formatNews(news: News): string {
  switch (news.cause) {
    case 'purchase':
      return formatPurchase(news.outcome);
    case 'runLocked':
      return t('That run is locked, as it is not among your latest {latest}.', { latest: news.freeRuns });
    case 'runHidden':
      return t('Health no longer shows that run.');
    case 'runDeleted':
      return t('That run is no longer in Health.');
    case 'runUnmeasured':
      return t('That run has no distance now, so it is in no total.');
    case 'routeDeleted':
      return t('The route was deleted.');
    case 'routeEmpty':
      return t('That route has no runs to show any more.');
    case 'notifyBlocked':
      return t('Notifications are blocked in system settings.');
    default:
      return formatProblem(news);
  }
}
