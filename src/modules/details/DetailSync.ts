import { Mutex } from 'async-mutex';
import { equals } from 'ramda';
import type { DetailKind } from '../../interfaces/details';
import type { Ports } from '../../interfaces/ports';
import type { Run } from '../../interfaces/run';
import type { DetailRepository } from '../database/DetailRepository';
import { readEach } from '../health/failures';
import { mayStillArrive } from '../runs/limits';
import { mergeDetail } from './mergeDetail';
import { readDetail } from './readDetail';

export const DETAIL_KINDS: readonly DetailKind[] = [
  'distance',
  'heartRate',
  'steps',
  'strideLength',
  'groundContactTime',
  'power',
  'route',
];

/** Copies samples and routes from Health to the database, one run at a time. */
export class DetailSync {
  private readonly queue = new Mutex();

  constructor(
    private readonly ports: Pick<Ports, 'health' | 'clock' | 'system'>,
    private readonly details: DetailRepository,
  ) {}

  /** Reads those of the kinds that are not settled. Resolves to the ones that it saved. */
  refresh(run: Run, kinds: readonly DetailKind[]): Promise<DetailKind[]> {
    return this.queue.runExclusive(async () => {
      const { health, clock, system } = this.ports;
      const records = await this.details.records(run.id);
      const open = kinds.filter((kind) => records[kind]?.state !== 'settled');
      if (open.length === 0) return [];

      const context = { durationSec: run.durationSec, isRecent: mayStillArrive(run, clock.nowMs()) };
      const saved: DetailKind[] = [];
      await health.withWorkout(run.id, (reader) =>
        readEach(open, async (kind) => {
          // The library crashes the app if a route read fails, as it would once the phone is locked.
          if (kind === 'route' && !system.isForeground()) return;
          const update = mergeDetail(kind, await readDetail(reader, kind, run), records[kind], context);
          if (equals(update.record, records[kind])) return;
          await this.details.save(run.id, kind, update);
          saved.push(kind);
        }),
      );
      return saved;
    });
  }

  /** The runs whose heart rate is yet to be read, and those worth another look. Both keep their order. */
  async heartRateWork(runs: readonly Run[]): Promise<{ unread: Run[]; provisional: Run[] }> {
    const records = await this.details.heartRateRecords();
    const inState = (state: string) => runs.filter(({ id }) => (records.get(id)?.state ?? 'due') === state);
    const provisional = inState('provisional');
    // One query rules out every run from before the first watch, and all of them while heart rate is not allowed.
    const oldestMs = provisional.length > 0 ? await this.ports.health.oldestSampleMs('heartRate') : null;
    return {
      unread: inState('due'),
      provisional: provisional.filter(({ endMs }) => oldestMs !== null && endMs >= oldestMs),
    };
  }
}
