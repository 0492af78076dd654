import type { EntriesLoss } from '../../interfaces/entries';
import { formatCount, formatList } from './measures';
import { FAILURE_MESSAGES } from './messages';

export const ENTRIES_UNREADABLE = `Your shoes, routes, notes, goals and choices couldn’t be loaded. ${FAILURE_MESSAGES.storage}`;

export const ENTRIES_BEHIND =
  'Your newest runs couldn’t be saved to their routes, so those may show too little. Check that the phone has free space.';

export function formatLoss({ wasSetAside, rows }: EntriesLoss): string {
  if (wasSetAside) {
    return 'The file with your shoes, names, notes, goals and choices was damaged. What could be read is kept, so check them. Your runs are not affected.';
  }
  const counts = {
    shoe: rows.shoes,
    route: rows.routes,
    'run note': rows.labels,
    goal: rows.goals,
    'run setting': rows.runEntries,
  };
  const lost = Object.entries(counts).filter(([, count]) => count > 0);
  return `The app’s record of ${formatList(lost.map(([noun, count]) => formatCount(count, noun)))} was damaged, and is lost. Everything else is kept.`;
}
