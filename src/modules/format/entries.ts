import type { EntriesLoss } from '../../interfaces/entries';
import { formatList, t } from './words';

export const entriesUnreadable = (): string =>
  t(
    'Your shoes, routes, notes and goals couldn’t be loaded. Check that the phone has free space and the app is up to date.',
  );

export const entriesBehind = (): string =>
  t('Your newest runs couldn’t be saved to their routes. Check that the phone has free space.');

export function formatLoss({ wasSetAside, rows }: EntriesLoss): string {
  if (wasSetAside)
    return t(
      'The file with your shoes, names, notes and goals was damaged. The app kept what it could read, so check them. Your runs are safe.',
    );
  const lost = [
    rows.shoes > 0 && t('{count, plural, one {# shoe} other {# shoes}}', { count: rows.shoes }),
    rows.routes > 0 && t('{count, plural, one {# route} other {# routes}}', { count: rows.routes }),
    rows.labels > 0 && t('{count, plural, one {# note} other {# notes}}', { count: rows.labels }),
    rows.goals > 0 && t('{count, plural, one {# goal} other {# goals}}', { count: rows.goals }),
    rows.races > 0 && t('your next race'),
    rows.runEntries > 0 &&
      t('{count, plural, one {# choice about a run} other {# choices about runs}}', { count: rows.runEntries }),
  ];
  return t('Lost to a damaged file: {things}. Everything else is kept.', {
    things: formatList(lost.filter((each) => each !== false)),
  });
}
