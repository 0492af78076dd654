import type { AnchoredPage } from '../../../interfaces/health';

/**
 * Hands `take` each page of changes since the anchor. `read` gives null for an anchor that Health cannot decode.
 * Resolves to whether the pages began at the very start.
 */
export async function readPages<Page extends AnchoredPage>(
  savedAnchor: string | null,
  read: (anchor: string | null) => Promise<Page | null>,
  take: (page: Page, anchorToKeep: string | null) => Promise<void>,
): Promise<boolean> {
  let hasSeenAny = savedAnchor !== null;
  for (let anchor = savedAnchor; ;) {
    const page = await read(anchor);
    if (page === null) return readPages(null, read, take);
    // An empty page may be denied access, and its anchor would skip all that it hides.
    if (page.addedCount + page.deletedIds.length === 0) break;
    hasSeenAny ||= page.addedCount > 0;
    await take(page, hasSeenAny ? page.anchor : null);
    if (page.anchor === anchor) break;
    anchor = page.anchor;
  }
  return savedAnchor === null;
}
