import { makeAutoObservable } from 'mobx';

/** One message for the runner that belongs to no screen, as when a screen has closed or a save has failed. */
export class NoticeStore {
  message: string | null = null;

  constructor() {
    makeAutoObservable(this);
  }

  show(message: string): void {
    this.message = message;
  }

  dismiss(): void {
    this.message = null;
  }

  /** Shows why a save failed. Resolves to whether it went through. */
  async ifFailed(saving: Promise<string | null>): Promise<boolean> {
    const failure = await saving;
    if (failure !== null) this.show(failure);
    return failure === null;
  }
}
