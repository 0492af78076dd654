/** Runs a task one at a time. Requests made while it runs share one more run after it. */
export class SingleFlight {
  private flight: Promise<void> | null = null;
  private requested = false;

  constructor(private readonly task: () => Promise<void>) {}

  get isBusy(): boolean {
    return this.flight !== null;
  }

  request(): Promise<void> {
    this.requested = true;
    // Starts on the next tick, so that a request from inside the task finds the flight set.
    this.flight ??= Promise.resolve().then(() => this.drain());
    return this.flight;
  }

  async idle(): Promise<void> {
    await this.flight;
  }

  private async drain(): Promise<void> {
    try {
      while (this.requested) {
        this.requested = false;
        await this.task();
      }
    } finally {
      this.flight = null;
    }
  }
}
