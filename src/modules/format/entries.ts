import type { EntriesLoss } from '../../interfaces/entries';
import { formatCount } from './measures';
import { FAILURE_MESSAGES } from './messages';

export const ENTRIES_UNREADABLE = `Your shoes, routes and choices couldn’t be loaded. ${FAILURE_MESSAGES.storage}`;

export const ENTRIES_BEHIND =
  'Your newest runs couldn’t be saved to their shoes and routes, so those may show too little. Check that the phone has free space.';

export function formatLoss({ wasSetAside, routes, shoes }: EntriesLoss): string {
  if (wasSetAside) {
    return 'The file with your shoes, route names and choices was damaged. What could be read is kept, so check them. Your runs are not affected.';
  }
  const lost = [shoes > 0 && formatCount(shoes, 'shoe'), routes > 0 && formatCount(routes, 'route')];
  return `The app’s record of ${lost.filter(Boolean).join(' and ')} was damaged, and is lost. Everything else is kept.`;
}
