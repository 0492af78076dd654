import type { DetailKind } from '../../../interfaces/details';
import type { HealthPort } from '../../../interfaces/health';
import { logFailure } from '../../basics/failures/failureOf';
import { DETAIL_KINDS } from '../../oneRun/summary/kinds';

/** The kinds of which Health shows nothing. One that cannot be asked about stays as it was `before`, or counts as hidden. */
export async function findHiddenKinds(health: HealthPort, before: readonly string[] | null): Promise<DetailKind[]> {
  const isShown = await Promise.all(
    DETAIL_KINDS.map((kind) =>
      health.shows(kind).catch((error: unknown) => {
        logFailure(`asking whether Health shows ${kind}`, error);
        return before !== null && !before.includes(kind);
      }),
    ),
  );
  return DETAIL_KINDS.filter((_, index) => !isShown[index]);
}
