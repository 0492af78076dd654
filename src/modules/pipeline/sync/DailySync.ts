import type { DailyKind, DailyReading } from '../../../interfaces/daily';
import type { Ports } from '../../../interfaces/ports';
import { readEach } from '../../basics/failures/readEach';
import { DailyRepository } from '../../storage/cache/DailyRepository';
import { syncDaily } from './syncDaily';

const KINDS: readonly DailyKind[] = ['vo2max', 'restingHr'];

/** Where the daily figures are shown. */
export interface DailyView {
  showReadings(kind: DailyKind, readings: readonly DailyReading[]): void;
  showPrompt(isDue: boolean): void;
}

/** VO₂max and resting heart rate, which have anchors and a permission of their own. */
export class DailySync {
  private readonly readings = new Map<DailyKind, readonly DailyReading[]>();
  private resyncIsDue = false;

  constructor(
    private readonly ports: Pick<Ports, 'health' | 'system'>,
    private readonly repository: DailyRepository,
    private readonly view: DailyView,
  ) {}

  requestResync(): void {
    this.resyncIsDue = true;
  }

  async showStored(): Promise<void> {
    for (const kind of KINDS) if (!this.readings.has(kind)) await this.load(kind);
  }

  async run(): Promise<void> {
    const { ports, repository } = this;
    if (this.resyncIsDue) for (const kind of KINDS) await repository.commit(kind, { anchor: null });
    this.resyncIsDue = false;
    const promptIsDue = await ports.health.needsPrompt('daily');
    this.view.showPrompt(promptIsDue);
    await readEach(promptIsDue ? [] : KINDS, async (kind) => {
      const stored = this.readings.get(kind) ?? [];
      // Forgotten meanwhile, as a failure may leave some pages saved.
      this.readings.delete(kind);
      if (await syncDaily(kind, stored, { ...ports, repository })) await this.load(kind);
      else this.readings.set(kind, stored);
    });
  }

  private async load(kind: DailyKind): Promise<void> {
    const readings = await this.repository.readings(kind);
    this.readings.set(kind, readings);
    this.view.showReadings(kind, readings);
  }
}
