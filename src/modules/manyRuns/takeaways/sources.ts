import { equals } from 'ramda';
import type { Horizon } from '../../../interfaces/analysis';
import type { Run } from '../../../interfaces/run';

/** Newest first. */
export interface TakeawaySources {
  readonly visible: readonly Run[];
  readonly inTrends: readonly Run[];
  readonly horizon: Horizon;
}

/** A takeaway on totals must agree with them, and yet rest on no doubtful run. So it is told only if those make no difference. */
export function ifUndoubted<Told>(
  { visible, inTrends, horizon }: TakeawaySources,
  tell: (runs: readonly Run[], horizon: Horizon) => Told | null,
): Told | null {
  const told = tell(inTrends, horizon);
  return inTrends === visible || equals(told, tell(visible, horizon)) ? told : null;
}
