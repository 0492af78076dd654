import { makeAutoObservable, observableRef } from 'mobx';
import type { Clock } from '../interfaces/ports';

const SHOWN_MS = 8000;

interface Notice {
  readonly message: string;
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
  show(message: string, isTrue = () => true): void {
    this.dismiss();
    this.latest = { message, isTrue };
    this.cancelTimer = this.clock.after(SHOWN_MS, () => this.dismiss());
  }

  dismiss(): void {
    this.cancelTimer?.();
    this.latest = null;
  }

  /** Shows why a save failed. Resolves to whether it went through. */
  async ifFailed(saving: Promise<string | null>): Promise<boolean> {
    const failure = await saving;
    if (failure !== null) this.show(failure);
    return failure === null;
  }
}
