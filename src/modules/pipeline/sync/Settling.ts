import { equals } from 'ramda';
import type { Ports } from '../../../interfaces/ports';
import type { StoredRun } from '../../../interfaces/run';
import { readEach } from '../../basics/failures/readEach';
import { contestedRuns } from '../../manyRuns/counting/countedRuns';
import { AT_NEXT_SYNC, isDue } from '../../oneRun/workout/rereading';
import type { Cache } from '../../storage/cache/openCache';
import type { RunRevision } from '../../storage/cache/RunRepository';
import { readTimesOf } from '../readTimes';
import { settleDistance, settleOwnHr } from './settleRun';

type Settle = typeof settleDistance;

/** The only sample reads of a sync: for runs without a total, and for runs that have a duplicate. */
export class Settling {
  constructor(
    private readonly ports: Pick<Ports, 'health' | 'clock'>,
    private readonly cache: Cache,
  ) {}

  async settleDue(): Promise<void> {
    const { runs, failedReads } = this.cache;
    const nowMs = this.ports.clock.nowMs();
    const dueAmong = (candidates: readonly StoredRun[], field: 'nextDistanceReadMs' | 'nextOwnHrReadMs') =>
      candidates.filter((run) => isDue(run[field], nowMs) && !failedReads.isGivenUp(run.id));
    const steps = [
      async () => this.revisit(dueAmong(await runs.all(), 'nextDistanceReadMs'), settleDistance),
      async () => this.revisit(dueAmong(contestedRuns(await runs.all()), 'nextOwnHrReadMs'), settleOwnHr),
    ];
    await readEach(steps, (step) => step());
  }

  /** Sums the samples of a run without a total again. */
  renewDistance(run: StoredRun): Promise<void> {
    return this.revisit([run], settleDistance);
  }

  /** Health has begun to show this kind, so what was settled without it is open again. */
  async reopen(kind: 'distance' | 'heartRate'): Promise<void> {
    const field = kind === 'distance' ? 'nextDistanceReadMs' : 'nextOwnHrReadMs';
    const settled = (await this.cache.runs.all()).filter(
      (run) => !(kind === 'distance' ? run.hasTotal : run.hasOwnHr) && !isDue(run[field], AT_NEXT_SYNC),
    );
    await this.cache.runs.revise(settled.map(({ id }) => ({ id, [field]: AT_NEXT_SYNC })));
  }

  private async revisit(runs: readonly StoredRun[], settle: Settle): Promise<void> {
    if (runs.length === 0) return;
    const { health, clock } = this.ports;
    const times = await readTimesOf(this.cache, clock);
    const revisions: RunRevision[] = [];
    try {
      await readEach(runs, async (run) => {
        const read = () => health.withWorkout(run.id, (reader) => settle(run, reader, times));
        const fields = await this.cache.failedReads.watch(run.id, read);
        if (fields && !equals({ ...run, ...fields }, run)) revisions.push({ id: run.id, ...fields });
      });
    } finally {
      await this.cache.runs.revise(revisions);
    }
  }
}
