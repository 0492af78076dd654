import { makeAutoObservable, observableRef } from 'mobx';
import type { Clock } from '../../interfaces/ports';
import type { News, Saving } from '../../interfaces/problems';

const SHOWN_MS = 8000;

interface Notice {
  readonly news: News;
  readonly isTrue: () => boolean;
}

/** One passing message, as when a screen has closed or a save has failed. */
export class NoticeStore {
  private latest: Notice | null = null;
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly clock: Clock) {
    makeAutoObservable<this, 'clock' | 'latest' | 'cancelTimer'>(this, {
      clock: false,
      cancelTimer: false,
      latest: observableRef,
    });
  }

  get current(): Notice | null {
    return this.latest?.isTrue() ? this.latest : null;
  }

  /** It goes after a while, or as soon as it stops being true. */
  show(news: News, isTrue = () => true): void {
    this.dismiss();
    this.latest = { news, isTrue };
    this.cancelTimer = this.clock.after(SHOWN_MS, () => this.dismiss());
  }

  dismiss(): void {
    this.cancelTimer?.();
    this.latest = null;
  }

  /** Shows why a save failed. Resolves to whether it went through. */
  async ifFailed(saving: Saving): Promise<boolean> {
    const failure = await saving;
    if (failure !== null) this.show(failure);
    return failure === null;
  }
}
