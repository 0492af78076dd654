import { equals } from 'ramda';
import type { DetailKind } from '../../../interfaces/details';
import type { HealthPort } from '../../../interfaces/health';
import { logFailure } from '../../basics/failures/failureOf';
import { DETAIL_KINDS } from '../../oneRun/summary/kinds';
import type { Sources } from '../sources';

/** The kinds of which Health shows nothing. One that cannot be asked about stays as it was `before`, or counts as hidden. */
async function findHiddenKinds(health: HealthPort, before: readonly string[] | null): Promise<DetailKind[]> {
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

/** Runs that were read while Health hid a kind are read again once it shows it. */
export async function noticeShownKinds({ health, cache }: Sources): Promise<void> {
  const before = (await cache.runs.state()).hiddenKinds;
  const hiddenKinds = await findHiddenKinds(health, before);
  if (equals<readonly string[] | null>(hiddenKinds, before)) return;
  const shown = DETAIL_KINDS.filter((kind) => before?.includes(kind) && !hiddenKinds.includes(kind));
  for (const kind of shown) await cache.summaries.markDue(kind);
  const settled = (await cache.runs.all()).filter(({ settledAtMs }) => settledAtMs !== null);
  const unsettled = shown.includes('distance') || shown.includes('heartRate') ? settled : [];
  await cache.runs.commit({ runs: unsettled.map((run) => ({ ...run, settledAtMs: null })), state: { hiddenKinds } });
}
